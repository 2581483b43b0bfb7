// An unsaved capture, and the rules for its day and its takes.
import { z } from 'zod';
import { eveningBefore, localDay, type Day } from '@core/days';
import { daySchema } from '@core/dayInput';
import { memoryIdFor } from '@core/memories';
import { mediaRefSchema, memoryIdSchema, type MediaRef } from '@core/records';
import { newId } from '@/platform/ids';
import type { CaptureMode } from '@/ui/navigation';

const takeSchema = z.object({
  /** The day that it counts for, and the instant at which it was made. */
  began: z.object({ day: daySchema, at: z.number() }),
  /** What was typed or said. Null for a recording that is yet to be transcribed. */
  words: z.string().nullable(),
  recording: mediaRefSchema.nullable(),
  /** Where the recording is until the journal has a file of its own. */
  cacheUri: z.string().nullable(),
  /** The words were typed, not heard. */
  isTyped: z.boolean().default(false),
});

/** The take that Save would keep, and all that goes with it. */
export const storedDraftSchema = takeSchema.extend({
  /** The memory that it will become, so that saving it twice makes one. */
  id: memoryIdSchema,
  /** The user picked `began.day`, so it does not follow the clock. */
  isDayChosen: z.boolean().default(false),
  /** The earlier day that it fills in, without counting for the streak. */
  missedDay: daySchema.nullable().default(null),
  question: z.string().nullable().default(null),
  photos: z.array(mediaRefSchema).default([]),
  /** A retake replaces nothing until Save. */
  otherTakes: z.array(takeSchema).default([]),
});

export type DraftTake = z.infer<typeof takeSchema>;
export type CaptureDraft = z.infer<typeof storedDraftSchema> & {
  mode: CaptureMode;
  /** The name under which it is stored. */
  file: string;
  /** The device would not store its last change. */
  isRefused?: boolean;
  /** It has been saved or handed on, though its screen may still be sliding away. */
  isClosed?: boolean;
};
type DayFields = Pick<CaptureDraft, 'began' | 'isDayChosen' | 'missedDay'>;

export const NO_CONTENT = {
  words: null,
  recording: null,
  cacheUri: null,
  isTyped: false,
  photos: [],
  otherTakes: [],
} satisfies Partial<CaptureDraft>;

export const beginning = (now: Date): DraftTake['began'] => ({
  day: localDay(now),
  at: now.getTime(),
});

/** A capture counts for today, or for the evening before until 04:00. Any other day is filled in. */
export function dayFields(day: Day, now: Date): DayFields {
  const began = beginning(now);
  if (day === eveningBefore(now))
    return { began: { ...began, day }, isDayChosen: true, missedDay: null };
  return { began, isDayChosen: false, missedDay: day < began.day ? day : null };
}

export function blankDraft(mode: CaptureMode, now = new Date()): CaptureDraft {
  const today = localDay(now);
  const id = memoryIdFor(today, newId());
  const file = `daily-${mode}-${id}`;
  return { id, mode, file, question: null, ...dayFields(today, now), ...NO_CONTENT };
}

export function takesOf({ otherTakes, ...current }: CaptureDraft): DraftTake[] {
  const { began, words, recording, cacheUri, isTyped } = current;
  return [{ began, words, recording, cacheUri, isTyped }, ...otherTakes].filter(
    (take) => take.recording || take.words?.trim(),
  );
}

/** The first becomes the one that Save would keep. */
export const withTakes = ([current, ...otherTakes]: DraftTake[]): Partial<CaptureDraft> => ({
  ...(current ?? { words: null, recording: null, cacheUri: null }),
  otherTakes,
});

export const hasContent = (draft: CaptureDraft): boolean =>
  draft.photos.length > 0 || takesOf(draft).length > 0;

export const mediaOf = (draft: CaptureDraft): MediaRef[] => [
  ...takesOf(draft).flatMap(({ recording }) => recording ?? []),
  ...draft.photos,
];

/** Whether all of it would come back after the app is killed. */
export const isKept = (draft: CaptureDraft): boolean =>
  !draft.isRefused && takesOf(draft).every(({ cacheUri }) => cacheUri === null);

/** The day that its memory will have. One that is still blank has not begun yet. */
export const dateOf = (draft: CaptureDraft, today: Day): Day =>
  draft.missedDay ?? (draft.isDayChosen || hasContent(draft) ? draft.began.day : today);

export function movedTo(draft: CaptureDraft, day: Day, now: Date): Partial<CaptureDraft> {
  const fields = dayFields(day, now);
  const moved = ({ at }: DraftTake['began']): DraftTake['began'] => ({ day: fields.began.day, at });
  return {
    ...fields,
    began: moved(draft.began),
    otherTakes: draft.otherTakes.map((take) => ({ ...take, began: moved(take.began) })),
  };
}

/**
 * Adds a take, or what there is of it so far. Only one that the user finished steps in front of an
 * earlier one. A retake in the small hours still belongs to the evening.
 */
export function withNewTake(
  draft: CaptureDraft,
  take: DraftTake,
  isFinished: boolean,
): Partial<CaptureDraft> {
  const [last, ...older] = takesOf(draft).filter(
    ({ recording }) => recording?.id !== take.recording?.id,
  );
  const keepsDay = draft.isDayChosen || last?.began.day === eveningBefore(new Date(take.began.at));
  const added = {
    ...take,
    ...(keepsDay && { began: { ...take.began, day: draft.began.day } }),
    ...(take.words === null && last?.isTyped && { words: last.words, isTyped: true }),
  };
  if (!last) return withTakes([added]);
  return withTakes(isFinished ? [added, last, ...older] : [last, added, ...older]);
}

export function withNextTake(draft: CaptureDraft): Partial<CaptureDraft> {
  const takes = takesOf(draft);
  return withTakes([...takes.slice(1), ...takes.slice(0, 1)]);
}
