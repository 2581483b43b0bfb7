import type { Contents, Friend } from '@core/api/sharing';
import { t } from '@/strings';

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Safe inside a sentence: a name can never turn the words around it. */
export function nameOf({ name, code }: Friend): string {
  const plain = name.replace(DIRECTION_CONTROLS, '').trim();
  if (!plain) return t('friends.unnamed', { code });
  return RIGHT_TO_LEFT.test(plain) ? `\u2068${plain}\u2069` : plain;
}

/** Such as "Comes with a song, 3 photos". */
export function describeContents({ song, photos, videos, voices }: Contents): string {
  const parts = [
    song && t('friends.contents.song'),
    photos > 0 && t('friends.contents.photos', { count: photos }),
    videos > 0 && t('friends.contents.videos', { count: videos }),
    voices > 0 && t('friends.contents.voices', { count: voices }),
  ].filter(Boolean);
  if (parts.length === 0) return t('friends.contents.none');
  return t('friends.contents.list', { parts: parts.join(', ') });
}

export const byName = (a: Friend, b: Friend): number => a.name.localeCompare(b.name);
