// The browser's own recognizer, always told to work on the device.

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

export interface Listening {
  /** Resolves once the last words are in, or without them after `patienceMs`. */
  finish(patienceMs: number): Promise<{ words: string; error: string | null }>;
}

export function listenToTrack(
  track: MediaStreamTrack,
  lang: string,
  onWords?: (words: string) => void,
): Listening {
  const recognition = new (browserRecognizer()!)();
  const heard = { words: '', error: null as string | null };
  let earlier = '';
  let finishing = false;
  Object.assign(recognition, {
    lang,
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
    async finish(patienceMs) {
      finishing = true;
      recognition.stop();
      await Promise.race([ended, new Promise((resolve) => setTimeout(resolve, patienceMs))]);
      const result = { ...heard };
      recognition.abort();
      return result;
    },
  };
}
