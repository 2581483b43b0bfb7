import { useState } from 'react';
import { yearOf } from '@core/days';
import { findOverlap, type Overlap } from '@core/homes';
import { LIMITS } from '@core/limits';
import { stayingAt } from '@core/moves';
import { withOptional } from '@core/optionalFields';
import { earliestPlausibleYear } from '@core/plausible';
import type { Homes, Residence } from '@core/records';
import type { YearRange } from '@core/typedTime';
import { saveEdit, useEdit, type Edit } from '@/journal/edits';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { inform } from '@/ui/messages';
import { askAboutMove } from './askAboutMove';
import { agreedHomes, PLACES_DRAFT, placesDraftSchema } from './placesDraft';
import { chosenAbode, formOf, readDraft, type HomeDraft, type PlacesForm } from './placesForm';

export interface Places {
  edit: Edit<PlacesForm>;
  saved: PlacesForm;
  range: YearRange;
  /** The homes whose years can be read, and the first whose years cannot. */
  residences: Residence[];
  unfinished: HomeDraft | undefined;
  overlap: Overlap | undefined;
  saveTried: boolean;
  changeHomes: (homes: HomeDraft[]) => void;
  /** Leaving a saved place first asks whether that was a move. */
  save: () => Promise<'saved' | 'faulty' | 'stopped'>;
}

export function usePlaces(): Places {
  const { journal } = useScope();
  const stored = useJournal((state) => state.homes);
  const usual = useJournal(({ overview }) => earliestPlausibleYear(overview.months.keys()));
  const thisYear = yearOf(useToday());
  const agreed = agreedHomes(stored);
  const saved = formOf(agreed);
  const edit = useEdit(PLACES_DRAFT, placesDraftSchema, saved);
  const [saveTried, setSaveTried] = useState(false);

  const { form } = edit;
  const known = stored?.residences ?? [];
  const range = {
    earliest: Math.min(usual, ...known.map(({ startYear }) => startYear)),
    latest: thisYear,
  };
  const residences = form.homes.flatMap(
    (home) =>
      readDraft(
        home,
        range,
        known.find(({ id }) => id === home.id),
      ).residence ?? [],
  );
  const unfinished = form.homes.find((home) => !residences.some(({ id }) => id === home.id));
  const overlap = findOverlap(residences, thisYear);

  async function save(): ReturnType<Places['save']> {
    setSaveTried(true);
    if (unfinished || overlap) return 'faulty';
    const entered = withOptional<Homes>(
      {
        id: 'homes',
        currentPlace: form.currentPlace,
        ...agreed,
        residences: [...residences].sort((a, b) => a.startYear - b.startYear),
      },
      { formerPlaces: form.formerPlaces },
    );
    const chosen = chosenAbode(form);
    const homes =
      entered.currentPlace === chosen.place
        ? stayingAt(entered, chosen, newId)
        : await askAboutMove(entered, chosen, thisYear);
    if (!homes) return 'stopped';
    if (homes.residences.length > LIMITS.residences) {
      await inform(t('places.earlier'), t('places.tooMany', { limit: LIMITS.residences }));
      return 'stopped';
    }
    await edit.save(() => saveEdit(journal, 'homes', stored, homes));
    return 'saved';
  }

  function changeHomes(homes: HomeDraft[]): void {
    if (homes.length !== form.homes.length) setSaveTried(false);
    edit.change({ homes });
  }

  return { edit, saved, range, residences, unfinished, overlap, saveTried, changeHomes, save };
}
