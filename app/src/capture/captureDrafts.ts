// One unsaved capture per mode. Home reads them ahead, so that Type opens with its text in place.
import { useEffect } from 'react';
import { z } from 'zod';
import { create } from 'zustand';
import { daySchema, localDay } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { mediaRefSchema, memoryIdSchema } from '@core/records';
import { keepDraft, readDraft } from '@/journal/drafts';
import type { Journal } from '@/journal/Journal';
import { mediaPath } from '@/journal/mediaPaths';
import { useJournal } from '@/journal/store';
import { newId } from '@/platform/ids';
import { keepMediaFile, mediaFileUri } from '@/platform/storage/mediaFiles';
import type { CaptureMode } from '@/ui/navigation';
import { MODES } from './modes';
import { queueTranscription } from './transcription/queue';

const draftSchema = z.object({
  /** The memory that it will become, so that saving it twice makes one. */
  id: memoryIdSchema,
  began: z.object({ day: daySchema, at: z.number() }),
  /** What was typed or said. Null for a recording that is yet to be transcribed. */
  words: z.string().nullable(),
  recording: mediaRefSchema.nullable(),
  /** Where the recording is until the journal has a file of its own. */
  cacheUri: z.string().nullable(),
});
export type CaptureDraft = z.infer<typeof draftSchema>;

type Drafts = Record<CaptureMode, CaptureDraft | null>;

export const useCaptureDrafts = create<Drafts & { journal: Journal | null }>(() => ({
  journal: null,
  speak: null,
  film: null,
  type: null,
}));

const fileName = (mode: CaptureMode): string => `daily-${mode}`;

export function blankDraft(): CaptureDraft {
  const now = new Date();
  const day = localDay(now);
  return {
    id: memoryIdFor(day, newId()),
    began: { day, at: now.getTime() },
    words: null,
    recording: null,
    cacheUri: null,
  };
}

/** Null erases the draft. */
export function setCaptureDraft(mode: CaptureMode, draft: CaptureDraft | null): Promise<void> {
  useCaptureDrafts.setState({ [mode]: draft });
  // The draft is still on screen, and Save reports a full disk.
  return keepDraft(fileName(mode), draft).catch(() => undefined);
}

export async function eraseSavedDraft(mode: CaptureMode, draft: CaptureDraft): Promise<void> {
  useCaptureDrafts.setState({ [mode]: null });
  if (draft.recording && draft.words === null) await queueTranscription(draft.id);
  await keepDraft(fileName(mode), null);
}

async function readUnsaved(journal: Journal, mode: CaptureMode): Promise<CaptureDraft | null> {
  const draft = await readDraft(fileName(mode), draftSchema);
  if (!draft) return null;
  if (await journal.entry('memory', draft.id)) {
    // The app was killed between saving the memory and erasing its draft.
    await eraseSavedDraft(mode, draft);
    return null;
  }
  if (!draft.recording || !draft.cacheUri) return draft;
  const path = mediaPath(journal, draft.recording);
  if (!(await mediaFileUri(path))) await keepMediaFile(path, draft.cacheUri);
  return { ...draft, cacheUri: null };
}

let requested: Journal | null = null;

export async function loadCaptureDrafts(journal: Journal): Promise<void> {
  if (requested === journal) return;
  requested = journal;
  const [speak, film, type] = await Promise.all(
    MODES.map((mode) => readUnsaved(journal, mode).catch(() => null)),
  );
  if (requested === journal) useCaptureDrafts.setState({ journal, speak, film, type });
}

/** True once `useCaptureDrafts` holds the open journal's drafts. */
export function useDraftsLoaded(): boolean {
  const journal = useJournal((state) => state.journal);
  useEffect(() => {
    if (journal) void loadCaptureDrafts(journal);
  }, [journal]);
  return useCaptureDrafts((drafts) => journal !== null && drafts.journal === journal);
}
