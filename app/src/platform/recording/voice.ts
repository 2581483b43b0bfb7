// The microphone has one owner: the recognizer, which also writes the audio, or else a recorder.
import { Platform } from 'react-native';
import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { recognize, type Heard } from './recognizer';
import { releaseTake } from './takes';
import { transcriber } from './transcriber';
import { levelOfDecibels, type Recording, type Take, type VoiceListeners } from './types';

const LEVEL_MS = 100;
/** A recognizer that is switched off or broken fails within this time. */
const FALSE_START_MS = 1500;

/** iOS otherwise stays in its recording mode, and plays back faintly. */
const setRecordingMode = (allowsRecording: boolean): Promise<void> =>
  setAudioModeAsync({ allowsRecording, playsInSilentMode: true });

async function recordOnly({ onLevel }: VoiceListeners): Promise<Recording> {
  const preset = RecordingPresets.HIGH_QUALITY;
  await setRecordingMode(true);
  const recorder = new AudioModule.AudioRecorder({
    extension: preset.extension,
    sampleRate: preset.sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    ...(Platform.OS === 'ios' ? preset.ios : preset.android),
  });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    recorder.release();
    throw error;
  }
  const uri = recorder.uri!;
  let stop!: () => void;
  const stopped = new Promise<void>((resolve) => (stop = resolve));
  const meter = setInterval(() => {
    const { isRecording, metering } = recorder.getStatus();
    // A call pauses the recorder.
    if (isRecording) onLevel(levelOfDecibels(metering ?? -Infinity));
    else stop();
  }, LEVEL_MS);
  const finished = stopped.then(async () => {
    clearInterval(meter);
    await recorder.stop().finally(() => recorder.release());
    return { uri, mimeType: 'audio/mp4', words: null };
  });
  return { stop, finished };
}

async function recordAndRecognize(listeners: VoiceListeners): Promise<Recording> {
  const session = await recognize(
    {
      recordingOptions: {
        persist: true,
        outputSampleRate: 16_000,
        outputEncoding: 'pcmFormatInt16',
      },
      volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_MS },
    },
    listeners,
  );
  const began = Date.now();
  let running: Pick<Recording, 'stop'> = session;
  let stopped = false;
  async function finish({ uri, words, error }: Heard): Promise<Take> {
    const falseStart = error && error !== 'interrupted' && Date.now() - began < FALSE_START_MS;
    if (uri && (stopped || !falseStart))
      return { uri, mimeType: 'audio/wav', words: words || null };
    if (uri) releaseTake(uri);
    if (stopped || !falseStart) throw new Error(error ?? 'audio-capture');
    const plain = await recordOnly(listeners);
    running = plain;
    if (stopped) plain.stop();
    return plain.finished;
  }
  return {
    finished: session.heard.then(finish),
    stop() {
      stopped = true;
      running.stop();
    },
  };
}

export async function recordVoice(listeners: VoiceListeners): Promise<Recording> {
  const record = (await transcriber.support()) === 'ready' ? recordAndRecognize : recordOnly;
  const { stop, finished } = await record(listeners);
  // A failure to leave the mode must not cost the recording.
  return { stop, finished: finished.finally(() => setRecordingMode(false).catch(() => undefined)) };
}
