// Browsers send speech to their maker unless told `processLocally`, so only those that know it count.
import { isSameLanguage, type SpeechModel } from '@core/speechLanguages';
import { browserRecognizer } from './browserRecognizer';

/** A browser cannot list its languages, so it is asked about these, and about the one wanted. */
const LIKELY = (
  'ar-SA da-DK de-DE en-US en-GB es-ES es-US fr-FR hi-IN id-ID it-IT ja-JP ko-KR nl-NL pl-PL ' +
  'pt-BR ru-RU sv-SE th-TH tr-TR uk-UA vi-VN zh-CN zh-TW'
).split(' ');

/** Those of one language, or else all. */
export async function speechModels(like?: string): Promise<SpeechModel[]> {
  const tags = like ? [like, ...LIKELY.filter((tag) => isSameLanguage(tag, like))] : LIKELY;
  const models = [...new Set(tags)].map(async (tag): Promise<SpeechModel[]> => {
    const answer = await browserRecognizer()?.available?.({ langs: [tag], processLocally: true });
    if (!answer || answer === 'unavailable') return [];
    return [{ tag, state: answer === 'available' ? 'installed' : answer }];
  });
  return (await Promise.all(models)).flat();
}

export async function downloadModel(tag: string): Promise<void> {
  if (!(await browserRecognizer()!.install({ langs: [tag], processLocally: true })))
    throw new Error('The browser could not fetch its speech model');
}

export const mayRecognize = async (): Promise<boolean> => true;
