// One unsaved capture per mode. Home reads them ahead, so that Type opens with its text in place.
import { useEffect } from 'react';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { daySchema, localDay } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { mediaRefSchema, memoryIdSchema } from '@core/records';
import { mediaPath } from '@/journal/mediaPaths';
import { perScope, storePerScope, useScope, useScoped, type Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { logged } from '@/platform/log';
import { keepMediaFile, mediaFileUri } from '@/platform/storage/mediaFiles';
import { queueTranscription } from '@/recording/transcription/queue';
import type { CaptureMode } from '@/ui/navigation';
import { MODES } from './modes';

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

export const captureDraftsOf = storePerScope<Drafts & { loaded: boolean }>({
  loaded: false,
  speak: null,
  film: null,
  type: null,
});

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
export function setCaptureDraft(
  scope: Scope,
  mode: CaptureMode,
  draft: CaptureDraft | null,
): Promise<void> {
  const before = captureDraftsOf(scope).getState()[mode];
  const onlyWordsChanged = shallow(before, draft && { ...draft, words: before?.words ?? null });
  captureDraftsOf(scope).setState({ [mode]: draft });
  const written = onlyWordsChanged
    ? scope.drafts.keep(fileName(mode), draftSchema, draft)
    : scope.drafts.store(fileName(mode), draftSchema, draft);
  // The draft is still on screen, and Save reports a full disk.
  return written.catch(logged('keep a draft'));
}

export async function eraseSavedDraft(
  scope: Scope,
  mode: CaptureMode,
  draft: CaptureDraft,
): Promise<void> {
  captureDraftsOf(scope).setState({ [mode]: null });
  if (draft.recording && draft.words === null) await queueTranscription(scope, draft.id);
  await scope.drafts.store(fileName(mode), draftSchema, null);
}

async function readUnsaved(scope: Scope, mode: CaptureMode): Promise<CaptureDraft | null> {
  const { journal, drafts } = scope;
  const draft = await drafts.read(fileName(mode), draftSchema);
  if (!draft) return null;
  if (await journal.entry('memory', draft.id)) {
    // The app was killed between saving the memory and erasing its draft.
    await eraseSavedDraft(scope, mode, draft);
    return null;
  }
  if (!draft.recording || !draft.cacheUri) return draft;
  const path = mediaPath(journal, draft.recording);
  if (!(await mediaFileUri(path))) await keepMediaFile(path, draft.cacheUri);
  return { ...draft, cacheUri: null };
}

export const loadCaptureDrafts = perScope(async (scope) => {
  const [speak, film, type] = await Promise.all(
    MODES.map((mode) => readUnsaved(scope, mode).catch(logged('read a draft', null))),
  );
  captureDraftsOf(scope).setState({ loaded: true, speak, film, type });
});

export function useDraftsLoaded(): boolean {
  const scope = useScope();
  useEffect(() => void loadCaptureDrafts(scope), [scope]);
  return useScoped(captureDraftsOf, (drafts) => drafts.loaded);
}
