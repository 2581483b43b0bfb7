// A recording becomes a draft, with a file of the journal's own, before anyone taps Save.
import { mediaPath } from '@/journal/mediaPaths';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { keepMediaFile, removeMediaFile } from '@/platform/storage/mediaFiles';
import { releaseTake } from '@/platform/recording/takes';
import { recordedRef, type KeepTake } from '@/recording/runRecording';
import { blankDraft, captureDraftsOf, setCaptureDraft, type CaptureDraft } from './captureDrafts';

export type RecordingMode = 'speak' | 'film';

/** On a full disk it fails, and the draft still holds the recording for another try. */
export async function moveOutOfCache(
  scope: Scope,
  mode: RecordingMode,
): Promise<CaptureDraft | null> {
  const { recording, cacheUri } = captureDraftsOf(scope).getState()[mode] ?? {};
  if (recording && cacheUri) {
    await keepMediaFile(mediaPath(scope.journal, recording), cacheUri);
    const draft = captureDraftsOf(scope).getState()[mode];
    if (draft?.cacheUri === cacheUri)
      await setCaptureDraft(scope, mode, { ...draft, cacheUri: null });
    releaseTake(cacheUri);
  }
  return captureDraftsOf(scope).getState()[mode];
}

async function replaceDraft(
  scope: Scope,
  mode: RecordingMode,
  draft: CaptureDraft | null,
): Promise<void> {
  const { journal } = scope;
  const before = captureDraftsOf(scope).getState()[mode];
  await setCaptureDraft(scope, mode, draft);
  if (before?.cacheUri) releaseTake(before.cacheUri);
  if (!before?.recording || before.id === draft?.id) return;
  // Another browser tab may have saved it.
  if (!(await journal.memory(before.id)))
    await removeMediaFile(mediaPath(journal, before.recording));
}

export const discardRecording = (scope: Scope, mode: RecordingMode): Promise<void> =>
  replaceDraft(scope, mode, null);

/** For one recording. The take before it stays until there is something to put in its place. */
export function draftKeeper(scope: Scope, mode: RecordingMode): KeepTake {
  const blank = blankDraft();
  const mediaId = newId();
  return async (take, seconds) => {
    const recording = recordedRef(mediaId, take, seconds);
    await replaceDraft(scope, mode, { ...blank, recording, words: take.words, cacheUri: take.uri });
    await moveOutOfCache(scope, mode);
  };
}
