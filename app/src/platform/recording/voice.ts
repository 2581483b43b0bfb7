// The microphone has one owner: the recognizer, which also writes the audio, or else a recorder.
import { Platform } from 'react-native';
import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { logged } from '../log';
import { recognize, type Heard } from './recognizer';
import { readyLanguage } from './speechSupport';
import { releaseTake } from './takes';
import { levelOfDecibels, type Recording, type Take, type VoiceListeners } from './types';

const LEVEL_MS = 100;
/** A recognizer that is switched off or broken fails within this time. */
const FALSE_START_MS = 1500;

/** Returns a function that puts iOS's audio session back, and lets another app's music go on. */
function borrowAudioSession(): () => Promise<void> {
  const before = Speech.getAudioSessionCategoryAndOptionsIOS();
  return async () => {
    if (Platform.OS !== 'ios') return;
    Speech.setCategoryIOS(before);
    Speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  };
}

async function recordOnly({ onLevel }: VoiceListeners): Promise<Recording> {
  const preset = RecordingPresets.HIGH_QUALITY;
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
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

async function recordAndRecognize(lang: string, listeners: VoiceListeners): Promise<Recording> {
  const session = await recognize(
    {
      lang,
      // The library's own choice is `measurement`, in which takes and their playback are faint.
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
        mode: 'default',
      },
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
  const language = await readyLanguage();
  const restore = borrowAudioSession();
  // A failure here must not cost the recording.
  const handBack = (): Promise<void> => restore().catch(logged('hand the audio session back'));
  try {
    const { stop, finished } = await (language
      ? recordAndRecognize(language, listeners)
      : recordOnly(listeners));
    return { stop, finished: finished.finally(handBack) };
  } catch (error) {
    await handBack();
    throw error;
  }
}
