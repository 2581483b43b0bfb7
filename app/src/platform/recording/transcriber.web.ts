import { listenToTrack } from './browserRecognizer';
import { readyLanguage } from './speechSupport';
import type { Transcriber } from './types';

/** Nobody is waiting, and a slow device hears the end of a clip well after it has played. */
const LAST_RESULT_MS = 30_000;

export const transcriber: Transcriber = {
  /** A browser's recognizer takes no files, so the sound is played to it unheard, in real time. */
  async transcribe(uri, signal) {
    const language = await readyLanguage();
    if (!language) throw new Error('No speech model on this device');
    signal.throwIfAborted();
    const context = new AudioContext();
    const player = new Audio(uri);
    const outlet = context.createMediaStreamDestination();
    context.createMediaElementSource(player).connect(outlet);
    const listening = listenToTrack(outlet.stream.getAudioTracks()[0]!, language);
    const failure = await new Promise<unknown>((resolve) => {
      player.onended = () => resolve(null);
      player.onerror = () => resolve(new Error(player.error?.message));
      signal.addEventListener('abort', () => resolve(signal.reason));
      player.play().catch(resolve);
    });
    player.pause();
    const { words, error } = await listening.finish(failure ? 0 : LAST_RESULT_MS);
    await context.close();
    if (failure ?? error) throw failure ?? new Error(error!);
    return words;
  },
};
