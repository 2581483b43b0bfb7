import { browserRecognizer, listenToTrack, localOptions } from './browserRecognizer';
import type { Transcriber } from './types';

const SUPPORT = {
  available: 'ready',
  downloadable: 'downloadable',
  downloading: 'downloading',
  unavailable: 'absent',
} as const;

export const transcriber: Transcriber = {
  async support() {
    const answer = await browserRecognizer()
      ?.available?.(localOptions())
      .catch(() => undefined);
    return SUPPORT[answer ?? 'unavailable'];
  },
  async download() {
    if (!(await browserRecognizer()!.install(localOptions())))
      throw new Error('The browser could not fetch its speech model');
  },
  /** A browser's recognizer takes no files, so the sound is played to it unheard, in real time. */
  async transcribe(uri, signal) {
    signal.throwIfAborted();
    const context = new AudioContext();
    const player = new Audio(uri);
    const outlet = context.createMediaStreamDestination();
    context.createMediaElementSource(player).connect(outlet);
    const listening = listenToTrack(outlet.stream.getAudioTracks()[0]!);
    const failure = await new Promise<unknown>((resolve) => {
      player.onended = () => resolve(null);
      player.onerror = () => resolve(new Error(player.error?.message));
      signal.addEventListener('abort', () => resolve(signal.reason));
      player.play().catch(resolve);
    });
    player.pause();
    const { words, error } = await listening.finish();
    await context.close();
    if (failure ?? error) throw failure ?? new Error(error!);
    return words;
  },
};
