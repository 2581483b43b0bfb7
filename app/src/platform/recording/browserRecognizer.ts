// Browsers send speech to their maker unless told `processLocally`, so only those that know it count.

const LAST_RESULT_MS = 1500;

interface LocalOptions {
  langs: string[];
  processLocally: true;
}

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: (event: { results: Iterable<ArrayLike<{ transcript: string }>> }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(track: MediaStreamTrack): void;
  stop(): void;
  abort(): void;
}

interface Recognizer {
  new (): Recognition;
  available?(
    options: LocalOptions,
  ): Promise<'available' | 'downloadable' | 'downloading' | 'unavailable'>;
  install(options: LocalOptions): Promise<boolean>;
}

export const browserRecognizer = (): Recognizer | undefined =>
  (globalThis as { SpeechRecognition?: Recognizer }).SpeechRecognition;

export const localOptions = (): LocalOptions => ({
  langs: [navigator.language],
  processLocally: true,
});

export interface Listening {
  /** Resolves once the last words are in. */
  finish(): Promise<{ words: string; error: string | null }>;
}

export function listenToTrack(
  track: MediaStreamTrack,
  onWords?: (words: string) => void,
): Listening {
  const recognition = new (browserRecognizer()!)();
  const heard = { words: '', error: null as string | null };
  let earlier = '';
  let finishing = false;
  Object.assign(recognition, {
    lang: navigator.language,
    continuous: true,
    interimResults: true,
    processLocally: true,
  });
  recognition.onresult = ({ results }) => {
    const phrases = Array.from(results, (result) => result[0]!.transcript.trim());
    heard.words = [earlier, ...phrases].filter(Boolean).join(' ');
    onWords?.(heard.words);
  };
  let paused = false;
  recognition.onerror = ({ error }) => {
    if (error === 'no-speech') paused = true;
    else heard.error = error;
  };
  const ended = new Promise<void>((resolve) => {
    recognition.onend = () => {
      if (finishing || !paused) return resolve();
      // It gives up after a long pause, and the speaker may not have.
      paused = false;
      earlier = heard.words;
      recognition.start(track);
    };
  });
  recognition.start(track);
  return {
    async finish() {
      finishing = true;
      recognition.stop();
      await Promise.race([ended, new Promise((resolve) => setTimeout(resolve, LAST_RESULT_MS))]);
      const result = { ...heard };
      recognition.abort();
      return result;
    },
  };
}
