// Recognizers list a few regions of each language, and do not all call it by the same name.

export interface SpeechModel {
  tag: string;
  state: 'installed' | 'downloadable' | 'downloading';
}

/** Android calls Mandarin `cmn`, and keeps some retired codes. */
const SAME_AS: Record<string, string> = { cmn: 'zh', in: 'id', iw: 'he', no: 'nb', tl: 'fil' };

/** Regions that sound most alike, the likeliest first. The first group stands in for any other. */
const ACCENTS: Record<string, string[][]> = {
  en: [
    ['US', 'CA', 'PH'],
    ['AU', 'NZ'],
    ['IN', 'PK', 'BD', 'LK'],
    ['GB', 'IE', 'AU', 'NZ', 'ZA', 'IN', 'SG', 'HK', 'NG', 'KE'],
  ],
  es: [
    ['US', 'MX', '419', 'CO', 'CL', 'AR'],
    ['ES', 'GQ'],
  ],
  pt: [['BR'], ['PT', 'AO', 'MZ']],
  zh: [['CN', 'SG'], ['TW']],
};

interface Parts {
  language: string;
  /** Empty where the tag names none. */
  region: string;
  isTraditional: boolean;
}

export function partsOf(tag: string): Parts {
  const [code = '', ...rest] = tag.split(/[-_]/);
  const region = rest.find((part) => /^([A-Z]{2}|\d{3})$/i.test(part))?.toUpperCase() ?? '';
  // Apple's `zh-HK` is Cantonese, which Android calls `yue`.
  const isCantonese = code === 'zh' && (region === 'HK' || region === 'MO');
  return {
    language: isCantonese ? 'yue' : (SAME_AS[code] ?? code),
    region,
    isTraditional: rest.includes('Hant'),
  };
}

export const isSameLanguage = (a: string, b: string): boolean =>
  partsOf(a).language === partsOf(b).language;

/** Regions to try, best first. A language's home often has its code, as in `de-DE`. */
function regionsFor({ language, region, isTraditional }: Parts): string[] {
  const own = language === 'zh' && isTraditional ? 'TW' : region;
  const groups = ACCENTS[language] ?? [];
  const alike = groups.filter((group) => group.includes(own));
  return [own, ...alike.flat(), ...groups.flat(), language.toUpperCase()];
}

/** A model of that language, installed if one is, and otherwise one to download. */
export function nearestModel(wanted: string, models: SpeechModel[]): SpeechModel | undefined {
  const regions = regionsFor(partsOf(wanted));
  function distance({ tag, state }: SpeechModel): number {
    const rank = regions.indexOf(partsOf(tag).region);
    return (rank < 0 ? regions.length : rank) + (state === 'installed' ? 0 : regions.length + 1);
  }
  return models
    .filter(({ tag }) => isSameLanguage(tag, wanted))
    .sort((a, b) => distance(a) - distance(b))[0];
}
