import { eveningBefore, localDay } from '@core/days';
import { daySchema } from '@core/dayInput';
import type { Scope } from '@/journal/scope';
import type { Routes } from '@/ui/navigation';
import { captureDraftsOf, unsavedIn } from './captureDrafts';
import { blankDraft, dateOf, dayFields, type CaptureDraft } from './draft';
import { questionNow } from './questions';

/**
 * The draft that the route names, else the latest of its mode and day, else a blank one. A blank
 * one keeps the question, and any day that was chosen, from the mode that the user has just left.
 */
export function openDraft(
  scope: Scope,
  { mode = 'type', day: asked, draft: id }: Routes['Daily'] = {},
  left?: CaptureDraft,
): CaptureDraft {
  const now = new Date();
  const today = localDay(now);
  const chosen = left && (left.missedDay ?? (left.isDayChosen ? left.began.day : null));
  const day = daySchema.safeParse(left ? chosen : asked).data;
  const unsaved = unsavedIn(captureDraftsOf(scope).getState()).filter((one) => one.mode === mode);
  const found =
    unsaved.find((draft) => draft.id === id) ??
    unsaved.find((draft) => (day ? dateOf(draft, today) === day : !draft.missedDay));
  if (found) return found;

  const blank = { ...blankDraft(mode, now), ...dayFields(day ?? today, now) };
  if (left) return { ...blank, question: left.question };
  const { overview } = scope.contents.getState();
  // The questions ask about today.
  const question = blank.missedDay ? null : questionNow(today, eveningBefore(now), overview);
  return { ...blank, question };
}
