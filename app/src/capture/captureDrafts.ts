// Every unsaved capture has a file of its own. Home reads them ahead, so that Type opens with its text.
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { MediaRef } from '@core/records';
import { mediaPath } from '@/journal/mediaPaths';
import { perScope, storePerScope, useScope, useScoped, type Scope } from '@/journal/scope';
import { isDiskFull, logFailure, logged } from '@/platform/log';
import { releaseTake } from '@/platform/recording/takes';
import { keepMediaFile, mediaFileUri, removeMediaFile } from '@/platform/storage/mediaFiles';
import { queueTranscription } from '@/recording/transcription/queue';
import {
  beginning,
  hasContent,
  mediaOf,
  storedDraftSchema,
  takesOf,
  withTakes,
  type CaptureDraft,
  type DraftTake,
} from './draft';
import { MODES } from './modes';

/** By id. Null until they have been read. */
type Drafts = Readonly<Record<string, CaptureDraft>> | null;

export const captureDraftsOf = storePerScope<Drafts>(null);

/** Latest first. */
export const unsavedIn = (drafts: Drafts): CaptureDraft[] =>
  Object.values(drafts ?? {})
    .filter((draft) => !draft.isClosed && hasContent(draft))
    .sort((a, b) => b.began.at - a.began.at);

/** A draft as it is now. One that has never been changed is not in the store. */
export const latest = (scope: Scope, draft: CaptureDraft): CaptureDraft =>
  captureDraftsOf(scope).getState()?.[draft.id] ?? draft;

function remember(scope: Scope, draft: CaptureDraft): void {
  captureDraftsOf(scope).setState({ [draft.id]: draft });
}

/** Removes the files that a draft had, but for those in `kept` or in the memory that it became. */
async function removeUnused(scope: Scope, draft: CaptureDraft, kept: MediaRef[]): Promise<void> {
  const missingFrom = (refs: MediaRef[]) => (ref: MediaRef) =>
    !refs.some(({ id }) => id === ref.id);
  const dropped = mediaOf(draft).filter(missingFrom(kept));
  if (dropped.length === 0) return;
  for (const { recording, cacheUri } of takesOf(draft))
    if (cacheUri && recording && dropped.includes(recording)) releaseTake(cacheUri);
  // Another browser tab may have saved it.
  const saved = (await scope.journal.memory(draft.id))?.mediaRefs ?? [];
  for (const ref of dropped.filter(missingFrom(saved)))
    await removeMediaFile(mediaPath(scope.journal, ref));
}

/** It never fails. A change that the device refuses stays on screen, with the draft marked. */
export async function changeDraft(
  scope: Scope,
  draft: CaptureDraft,
  fields: Partial<CaptureDraft>,
): Promise<void> {
  const before = latest(scope, draft);
  if (before.isClosed) return;
  const hasBegun = before.isDayChosen || hasContent(before);
  const after = { ...before, ...(!hasBegun && { began: beginning(new Date()) }), ...fields };
  remember(scope, after);
  if (!hasContent(before) && !hasContent(after)) return;
  const isTyping = shallow(before, { ...after, words: before.words, isTyped: before.isTyped });
  const stored = hasContent(after) ? after : null;
  const isRefused = await scope.drafts[isTyping ? 'keep' : 'store'](
    after.file,
    storedDraftSchema,
    stored,
  ).then(() => false, logged('keep a draft', true));
  const now = latest(scope, draft);
  if (isRefused !== Boolean(now.isRefused)) remember(scope, { ...now, isRefused });
  await removeUnused(scope, before, mediaOf(now)).catch(logged('remove a take'));
}

/** Home stops naming it at once. `eraseDraft` can then wait until the screen has changed. */
export function closeDraft(scope: Scope, draft: CaptureDraft): void {
  remember(scope, { ...draft, isClosed: true });
}

/** Erases a draft that has been saved or handed on, with those of its files that are not `kept`. */
export async function eraseDraft(
  scope: Scope,
  draft: CaptureDraft,
  kept: MediaRef[],
): Promise<void> {
  if (draft.recording && draft.words === null) await queueTranscription(scope, draft.id);
  await scope.drafts.store(draft.file, storedDraftSchema, null);
  await removeUnused(scope, draft, kept);
}

/** For a take that the app was killed, or the disk too full, to copy. Its words outlast its file. */
async function rescue({ journal }: Scope, take: DraftTake): Promise<DraftTake> {
  if (!take.recording || !take.cacheUri) return take;
  const path = mediaPath(journal, take.recording);
  try {
    if (!(await mediaFileUri(path))) await keepMediaFile(path, take.cacheUri);
    return { ...take, cacheUri: null };
  } catch (error) {
    logFailure('rescue a take', error);
    return isDiskFull(error) ? take : { ...take, recording: null, cacheUri: null };
  }
}

async function readUnsaved(scope: Scope, file: string): Promise<CaptureDraft | null> {
  const mode = MODES.find((each) => file.startsWith(`daily-${each}`));
  const stored = mode && (await scope.drafts.read(file, storedDraftSchema));
  if (!stored) return null;
  const draft = { ...stored, mode, file };
  if (await scope.journal.entry('memory', draft.id)) {
    // The app was killed between saving the memory and erasing its draft.
    await eraseDraft(scope, draft, []);
    return null;
  }
  const takes = await Promise.all(takesOf(draft).map((take) => rescue(scope, take)));
  return { ...draft, ...withTakes(takes.filter(({ recording, words }) => recording || words)) };
}

export const loadCaptureDrafts = perScope(async (scope) => {
  const files = await scope.drafts.names().catch(logged('list the drafts', []));
  const drafts = await Promise.all(
    files.map((file) => readUnsaved(scope, file).catch(logged('read a draft', null))),
  );
  const found = drafts.flatMap((draft) => (draft ? [[draft.id, draft] as const] : []));
  captureDraftsOf(scope).setState(Object.fromEntries(found), true);
});

export function useDraftsLoaded(): boolean {
  const scope = useScope();
  useEffect(() => void loadCaptureDrafts(scope), [scope]);
  return useScoped(captureDraftsOf, (drafts) => drafts !== null);
}
