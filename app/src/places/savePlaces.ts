import { yearOf } from '@core/days';
import { afterCorrection, afterMove } from '@core/homes';
import { LIMITS } from '@core/limits';
import type { PlaceId } from '@core/looks';
import type { Homes, Residence } from '@core/records';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { ask, inform } from '@/ui/messages';

/** The first year with a memory, a home or a person: where the chapters begin. */
export function firstYearOfLife(scope: Scope, residences: Residence[], thisYear: number): number {
  const { overview, people } = scope.contents.getState();
  const [firstMonth] = overview.months.keys();
  return Math.min(
    firstMonth ? yearOf(firstMonth) : thisYear,
    thisYear,
    ...residences.map((home) => home.startYear),
    ...people.map((person) => yearOf(person.startDate)),
  );
}

async function askWhy(
  scope: Scope,
  homes: Homes,
  place: PlaceId,
  thisYear: number,
): Promise<Homes | null> {
  const reason = await ask({
    title: t('places.moveQuestion'),
    message: t('places.moveExplained', {
      from: t(`places.names.${homes.currentPlace}`),
      to: t(`places.names.${place}`),
      year: thisYear,
    }),
    choices: [
      { label: t('common.cancel'), answer: null },
      { label: t('places.correcting'), answer: 'correcting' },
      { label: t('places.moved'), answer: 'moved' },
    ],
  });
  if (reason === null) return null;
  if (reason === 'correcting') return afterCorrection(homes, place);
  const firstYear = firstYearOfLife(scope, homes.residences, thisYear);
  return afterMove(homes, place, { firstYear, thisYear }, newId);
}

/** Resolves with whether it saved. Leaving a saved place first asks if that was a move. */
export async function savePlaces(
  scope: Scope,
  place: PlaceId,
  residences: Residence[],
  thisYear: number,
): Promise<boolean> {
  const entered: Homes = {
    id: 'homes',
    currentPlace: scope.contents.getState().homes?.currentPlace ?? place,
    residences: [...residences].sort((a, b) => a.startYear - b.startYear),
  };
  const homes =
    entered.currentPlace === place ? entered : await askWhy(scope, entered, place, thisYear);
  if (!homes) return false;
  if (homes.residences.length > LIMITS.residences) {
    await inform(t('places.earlier'), t('places.tooMany', { limit: LIMITS.residences }));
    return false;
  }
  await scope.journal.put('homes', homes);
  return true;
}
