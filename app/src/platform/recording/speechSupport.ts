// Which language is listened for, and whether this device can do that by itself.
import { getLocales } from 'expo-localization';
import { nearestModel, type SpeechModel } from '@core/speechLanguages';
import { logged } from '../log';
import { keyValues } from '../storage/keyValues';
import { mayRecognize, speechModels } from './speechModels';

const CHOICE_KEY = 'speech-language';

export type SpeechSupport = 'ready' | 'needsMicrophone' | 'downloadable' | 'downloading' | 'absent';

export interface SpeechSetUp {
  support: SpeechSupport;
  /** The model's tag. Null where there is none to be had. */
  language: string | null;
}

/** Null follows the device's language. */
export const chosenLanguage = (): Promise<string | null> =>
  keyValues.get(CHOICE_KEY).catch(logged('read the speech language', null));

export const chooseLanguage = (tag: string | null): Promise<void> =>
  tag ? keyValues.set(CHOICE_KEY, tag) : keyValues.remove(CHOICE_KEY);

export async function checkSpeech(): Promise<SpeechSetUp> {
  const chosen = await chosenLanguage();
  const wanted = chosen ?? getLocales()[0].languageTag;
  const models = await speechModels(wanted).catch(logged<SpeechModel[]>('list speech models', []));
  const model = models.find(({ tag }) => tag === chosen) ?? nearestModel(wanted, models);
  if (!model) return { support: 'absent', language: null };
  if (model.state !== 'installed') return { support: model.state, language: model.tag };
  return { support: (await mayRecognize()) ? 'ready' : 'needsMicrophone', language: model.tag };
}

/** The only tag that a recognizer may be started with. Null where it must not be started. */
export async function readyLanguage(): Promise<string | null> {
  const { support, language } = await checkSpeech();
  return support === 'ready' ? language : null;
}
