import { Directory, Paths } from 'expo-file-system';
import { extractAudio, type Sound } from './extractAudio';
import { recognize } from './recognizer';
import { readyLanguage } from './speechSupport';
import type { Transcriber } from './types';

const SPARE_MS = 30_000;

async function listenTo({ seconds, ...audioSource }: Sound, signal: AbortSignal): Promise<string> {
  const lang = await readyLanguage();
  if (!lang) throw new Error('No speech model on this device');
  const session = await recognize({ lang, audioSource });
  let cutShort = false;
  const abort = (): void => {
    cutShort = true;
    session.abort();
  };
  const timeout = setTimeout(abort, seconds * 2000 + SPARE_MS);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  const { words, error } = await session.heard;
  clearTimeout(timeout);
  signal.removeEventListener('abort', abort);
  if (cutShort || (error && error !== 'no-speech' && error !== 'speech-timeout'))
    throw new Error(error ?? 'aborted');
  return words;
}

export const transcriber: Transcriber = {
  async transcribe(uri, signal) {
    // One folder for all, so that what a kill left here goes too.
    const scratch = new Directory(Paths.cache, 'speech');
    scratch.create({ idempotent: true });
    try {
      const sound = await extractAudio(uri, scratch, signal);
      return sound ? await listenTo(sound, signal) : '';
    } finally {
      if (scratch.exists) scratch.delete();
    }
  },
};
