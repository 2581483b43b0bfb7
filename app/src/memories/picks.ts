// From what the picker gave to what a memory holds.
import type { Day } from '@core/days';
import { LIMITS } from '@core/limits';
import { buildMemory, kindOf, memoryIdFor } from '@core/memories';
import { mediaRefSchema, type MediaRef, type Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { usePreferences } from '@/journal/preferences';
import { newId } from '@/platform/ids';
import { keepMediaFile, removeMediaFile } from '@/platform/storage/mediaFiles';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { t } from '@/strings';

/** A reference, and the temporary file to copy for it unless it stays in the library. */
export interface Attachment {
  ref: MediaRef;
  uri: string;
}

export function attachmentOf({
  uri,
  type,
  mimeType,
  durationSec,
  libraryId,
}: PickedMedia): Attachment {
  const place = libraryId
    ? ({ source: 'library', installId: usePreferences.getState().installId } as const)
    : ({ source: 'copied', installId: null } as const);
  return {
    uri,
    ref: { id: newId(), type, mimeType, durationSec, localId: libraryId, cloudKey: null, ...place },
  };
}

/** Why it cannot be attached, if it cannot. */
export function refusalOf({ name, readable, bytes, mimeType }: PickedMedia): string | null {
  if (bytes > LIMITS.mediaBytes)
    return t('memories.errors.tooLarge', { name, limit: LIMITS.mediaBytes / 1024 ** 3 });
  const isMedia = readable && mediaRefSchema.shape.mimeType.safeParse(mimeType).success;
  return isMedia ? null : t('memories.errors.unreadable', { name });
}

/** Copies all that need it, or none. */
export async function keepFiles(
  journal: Journal,
  attachments: readonly Attachment[],
): Promise<void> {
  const copies = attachments.filter(({ ref }) => ref.source !== 'library');
  try {
    for (const { ref, uri } of copies) await keepMediaFile(mediaPath(journal, ref), uri);
  } catch (error) {
    await removeFiles(journal, copies);
    throw error;
  }
}

async function removeFiles(journal: Journal, attachments: readonly Attachment[]): Promise<void> {
  for (const { ref } of attachments) await removeMediaFile(mediaPath(journal, ref));
}

/** Oldest day first. A day still to come means that the camera's clock was wrong, so it is left out. */
export function byDayTaken(picks: readonly PickedMedia[], today: Day): Map<Day, PickedMedia[]> {
  const days = picks.flatMap(({ takenOn }) => (takenOn && takenOn <= today ? [takenOn] : []));
  return new Map(
    [...new Set(days)].sort().map((day) => [day, picks.filter(({ takenOn }) => takenOn === day)]),
  );
}

export async function saveAsMemory(
  journal: Journal,
  picks: readonly PickedMedia[],
  date: Day,
  today: Day,
): Promise<Memory> {
  const attachments = picks.map(attachmentOf);
  const mediaRefs = attachments.map(({ ref }) => ref);
  const id = memoryIdFor(date, newId());
  const memory = buildMemory(
    { id, kind: kindOf(mediaRefs), date, createdOn: today, mediaRefs },
    new Date(),
  );
  await keepFiles(journal, attachments);
  try {
    await journal.put('memory', memory);
  } catch (error) {
    await removeFiles(journal, attachments);
    throw error;
  }
  return memory;
}
