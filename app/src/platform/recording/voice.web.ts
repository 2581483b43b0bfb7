import { logged } from '../log';
import { listenToTrack } from './browserRecognizer';
import { closeStream, recordStream } from './browserRecorder';
import { readyLanguage } from './speechSupport';
import { levelOfDecibels, type Recording, type VoiceListeners } from './types';

const LEVEL_MS = 100;
const LAST_RESULT_MS = 1500;

/** Returns a function that stops it. */
function meter(stream: MediaStream, onLevel: VoiceListeners['onLevel']): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
    onLevel(levelOfDecibels(10 * Math.log10(power)));
  }, LEVEL_MS);
  return () => {
    clearInterval(timer);
    context.close().catch(logged('close the level meter'));
  };
}

export async function recordVoice({
  onLevel,
  onWords,
  onSoFar,
}: VoiceListeners): Promise<Recording> {
  const language = await readyLanguage();
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  try {
    let words: string | null = null;
    const listening = language
      ? listenToTrack(stream.getAudioTracks()[0]!, language, (heard) => onWords((words = heard)))
      : null;
    const { stop, finished } = recordStream(stream, (take) => onSoFar({ ...take, words }));
    const stopMeter = meter(stream, onLevel);
    const heard = Promise.allSettled([finished]).then(() => {
      const last = listening?.finish(LAST_RESULT_MS);
      stopMeter();
      closeStream(stream);
      return last;
    });
    return {
      stop,
      finished: Promise.all([finished, heard]).then(([take, last]) => ({
        ...take,
        words: last?.words || null,
      })),
    };
  } catch (error) {
    closeStream(stream);
    throw error;
  }
}
