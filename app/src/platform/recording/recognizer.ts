// The phone has one recognizer, whose events do not say which session they belong to.
import { AppState, Platform } from 'react-native';
import {
  ExpoSpeechRecognitionModule as Speech,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import { logFailure, logged } from '../log';

/** Android records on until its last result, and may never send one. */
const LAST_RESULT_MS = Platform.OS === 'ios' ? 3000 : 700;
/** iOS sends no `end` after some errors. */
const END_MS = 2000;

export interface Heard {
  words: string;
  /** The recorded audio, if it was asked for. */
  uri: string | null;
  error: ExpoSpeechRecognitionErrorCode | null;
}

interface Session {
  stop(): void;
  abort(): void;
  heard: Promise<Heard>;
}

interface Listeners {
  onWords?(words: string): void;
  onLevel?(level: number): void;
}

/** `lang` comes from `readyLanguage`. With any other, iOS may send the audio to Apple. */
type Options = ExpoSpeechRecognitionOptions & { lang: string };

function begin(options: Options, listeners: Listeners): Session {
  const result: Heard = { words: '', uri: null, error: null };
  const timers: ReturnType<typeof setTimeout>[] = [];
  let settled = '';
  let over = false;
  let aborted = false;
  let resolve: (heard: Heard) => void;
  const heard = new Promise<Heard>((done) => (resolve = done));
  const subscriptions = [
    Speech.addListener('result', ({ results, isFinal }) => {
      const phrase = results[0]?.transcript.trim();
      if (!phrase) return;
      result.words = `${settled} ${phrase}`.trim();
      if (isFinal) settled = result.words;
      listeners.onWords?.(result.words);
    }),
    Speech.addListener('volumechange', ({ value }) =>
      listeners.onLevel?.(Math.min(1, Math.max(0, (value + 2) / 12))),
    ),
    Speech.addListener('audioend', ({ uri }) => (result.uri = uri)),
    Speech.addListener('error', ({ error, message }) => {
      result.error ??= error;
      if (error !== 'aborted') logFailure('recognise speech', { code: error, message });
      timers.push(setTimeout(end, END_MS));
    }),
    Speech.addListener('end', end),
    // No timer runs in Android's background, and only the session's end finishes its file.
    AppState.addEventListener('change', (state) => state === 'background' && abort()),
  ];
  function end(): void {
    over = true;
    for (const subscription of subscriptions) subscription.remove();
    timers.forEach(clearTimeout);
    resolve(result);
  }
  function abort(): void {
    if (over || aborted) return;
    aborted = true;
    timers.push(setTimeout(end, END_MS));
    Speech.abort();
  }
  Speech.start({
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    androidIntentOptions: { EXTRA_MASK_OFFENSIVE_WORDS: false },
    ...options,
    requiresOnDeviceRecognition: true,
  });
  return {
    heard,
    abort,
    stop() {
      if (over || AppState.currentState === 'background') return abort();
      timers.push(setTimeout(abort, LAST_RESULT_MS));
      Speech.stop();
    },
  };
}

let latest: Promise<Session | null> = Promise.resolve(null);

/** Begins once the session before it has ended. */
export function recognize(options: Options, listeners: Listeners = {}): Promise<Session> {
  const session = latest.then((before) => before?.heard).then(() => begin(options, listeners));
  latest = session.catch(logged('start the recognizer', null));
  return session;
}
