// Decides, with the user where it is not plain, on which day picked media goes.
import { type Day } from '@core/days';
import { readTypedDay } from '@core/dayInput';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { ask } from '@/ui/messages';
import { isChanged, type EditorDraft } from './editorDrafts';
import { byDayTaken } from './picks';

export interface Placement {
  /** For the memory in the editor. */
  here: readonly PickedMedia[];
  /** The day that the memory moves to, if it does. */
  moveTo?: Day;
  /** For a new memory on each of these days. */
  elsewhere?: Map<Day, PickedMedia[]>;
  /** Nothing says when any of it was taken. */
  undated?: boolean;
}

export const isBlank = (draft: EditorDraft): boolean => !draft.memoryId && !isChanged(draft);

/** Null if the user backs out. */
export async function place(
  picks: readonly PickedMedia[],
  draft: EditorDraft,
  today: Day,
): Promise<Placement | null> {
  const days = byDayTaken(picks, today);
  const [first] = days.keys();
  const date = readTypedDay(draft.form.date);
  if (!first) return { here: picks, undated: true };
  if (days.size === 1 && first === date) return { here: picks };
  if (days.size === 1 && isBlank(draft)) return { here: picks, moveTo: first };

  const keep = { label: t('memories.place.keepHere'), answer: 'keep' } as const;
  const day = formatDay(first);
  const answer = await ask(
    days.size === 1
      ? {
          title: t('memories.place.otherDay', { day }),
          message: t('memories.place.otherDayMessage'),
          choices: [
            keep,
            { label: t('memories.place.newMemory'), answer: 'split' },
            { label: t('memories.place.move'), answer: 'move' },
          ],
        }
      : {
          title: t('memories.place.severalDays', { count: days.size }),
          message: t('memories.place.severalDaysMessage', {
            first: day,
            last: formatDay([...days.keys()].at(-1)!),
          }),
          choices: [keep, { label: t('memories.place.each'), answer: 'split' }],
        },
  );
  if (answer === null) return null;
  if (answer !== 'split') return { here: picks, moveTo: answer === 'move' ? first : undefined };
  if (date && !isBlank(draft)) days.delete(date);
  return { here: picks.filter(({ takenOn }) => !takenOn || !days.has(takenOn)), elsewhere: days };
}
