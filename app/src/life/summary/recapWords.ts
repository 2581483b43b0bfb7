import type { PlaceId } from '@core/looks';
import type { Recap } from '@core/recap/recap';
import { t } from '@/strings';
import { formatMonthName } from '@/ui/dates';

const NAMES_LISTED = 6;
const ARRIVAL_MONTHS_LISTED = 3;

function listOf(items: string[]): string {
  if (items.length < 2) return items.join('');
  return t('summary.and', { some: items.slice(0, -1).join(', '), last: items.at(-1)! });
}

function namesOf(names: string[]): string {
  const others = names.length - NAMES_LISTED;
  return listOf(
    others > 1 ? [...names.slice(0, NAMES_LISTED), t('summary.others', { count: others })] : names,
  );
}

const thePlace = (place: PlaceId): string =>
  t('summary.the', { place: t(`places.names.${place}`).toLowerCase() });

function describeMove({ move }: Recap): string | null {
  if (!move) return null;
  const at = t(`summary.at.${move.to}`);
  if (!move.from) return t('summary.settled', { at });
  if (move.from === move.to) return t('summary.movedNearby', { at });
  return t('summary.movedAway', { from: thePlace(move.from), to: thePlace(move.to) });
}

function describeArrivals({ arrivals }: Recap): string | null {
  if (arrivals.length === 0) return null;
  // January is also what a year typed on its own is stored as, so it is never named.
  if (arrivals.length > ARRIVAL_MONTHS_LISTED || arrivals[0]!.month === 1) {
    return t('summary.manyArrived', { names: namesOf(arrivals.flatMap(({ names }) => names)) });
  }
  const parts = arrivals.map(({ month, names }, at) =>
    t(at === 0 ? 'summary.arrival' : 'summary.laterArrival', {
      names: namesOf(names),
      month: formatMonthName(month),
    }),
  );
  return `${parts.join(', ')}.`;
}

/** Such as "Lake cabin · 107 memories · with Ada and Biscuit". */
export function factsLine(place: PlaceId, count: number, cast: string[]): string {
  const company = cast.length > 0 ? [t('summary.with', { names: namesOf(cast) })] : [];
  return [t(`places.names.${place}`), t('common.memories', { count }), ...company].join(' · ');
}

export function recapText(recap: Recap, place: PlaceId, cast: string[]): string {
  const { fullest, lines, count } = recap;
  const sentences = [
    describeMove(recap),
    describeArrivals(recap),
    fullest &&
      t('summary.fullest', { month: formatMonthName(fullest.month), count: fullest.count }),
    ...lines.map((text) => t('common.quoted', { text })),
    count > 0 && lines.length === 0 && t('summary.wordless', { count }),
  ].filter(Boolean);
  if (sentences.length > 0) return sentences.join(' ');
  const at = t(`summary.at.${place}`);
  return cast.length > 0
    ? t('summary.company', { at, names: namesOf(cast) })
    : t('summary.alone', { at });
}
