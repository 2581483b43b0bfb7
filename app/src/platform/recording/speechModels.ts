// The languages that this phone can recognise without sending speech anywhere.
import { Platform } from 'react-native';
import { requireOptionalNativeModule } from 'expo';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { isSameLanguage, type SpeechModel } from '@core/speechLanguages';

/** Below Android 13, on-device recognition is only a preference. */
const FIRST_PRIVATE_ANDROID = 33;

/** In app/modules. */
interface OnDeviceSpeech {
  supportedAmong(tags: string[]): Promise<string[]>;
}

/** The library calls every language installed, even those for which it would send audio to Apple. */
async function installedOnIos(tags: string[]): Promise<SpeechModel[]> {
  const module = requireOptionalNativeModule<OnDeviceSpeech>('OnDeviceSpeech');
  return ((await module?.supportedAmong(tags)) ?? []).map((tag) => ({ tag, state: 'installed' }));
}

/** Those of one language, or else all. */
export async function speechModels(like?: string): Promise<SpeechModel[]> {
  if (Platform.OS === 'android' && Platform.Version < FIRST_PRIVATE_ANDROID) return [];
  const { locales, installedLocales } = await Speech.getSupportedLocales({});
  const tags = locales.filter((tag) => !like || isSameLanguage(tag, like));
  if (Platform.OS === 'ios') return installedOnIos(tags);
  return tags.map((tag) => ({
    tag,
    state: installedLocales.includes(tag) ? 'installed' : 'downloadable',
  }));
}

export async function downloadModel(tag: string): Promise<void> {
  await Speech.androidTriggerOfflineModelDownload({ locale: tag });
}

/** Both systems want the microphone even to read a file. */
export const mayRecognize = async (): Promise<boolean> =>
  (await Speech.getMicrophonePermissionsAsync()).granted;
