import { Platform } from 'react-native';
import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { newId } from '../ids';
import { extractAudio, type Sound } from './extractAudio';
import { deviceLanguage, recognize } from './recognizer';
import type { SpeechSupport, Transcriber } from './types';

/** Below Android 13, on-device recognition is only a preference. */
const FIRST_PRIVATE_ANDROID = 33;
const SPARE_MS = 30_000;

async function support(): Promise<SpeechSupport> {
  const tooOld = Platform.OS === 'android' && Platform.Version < FIRST_PRIVATE_ANDROID;
  // Where this is false, iOS would drop the on-device flag and send the audio to Apple.
  if (tooOld || !Speech.supportsOnDeviceRecognition()) return 'absent';
  const known = await Speech.getSupportedLocales({}).catch(() => null);
  const language = deviceLanguage();
  if (!known?.installedLocales.includes(language))
    return known?.locales.includes(language) ? 'downloadable' : 'absent';
  // Both systems want the microphone even to read a file.
  return (await Speech.getMicrophonePermissionsAsync()).granted ? 'ready' : 'needsMicrophone';
}

async function listenTo({ seconds, ...audioSource }: Sound, signal: AbortSignal): Promise<string> {
  const session = await recognize({ audioSource });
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
  support,
  async download() {
    await Speech.androidTriggerOfflineModelDownload({ locale: deviceLanguage() });
  },
  async transcribe(uri, signal) {
    const scratch = new File(Paths.cache, `speech-${newId()}.m4a`);
    try {
      const sound = await extractAudio(uri, scratch);
      return sound ? await listenTo(sound, signal) : '';
    } finally {
      if (scratch.exists) scratch.delete();
    }
  },
};
