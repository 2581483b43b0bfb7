// A recording becomes a draft, with a file of the journal's own, before anyone taps Save.
import type { MediaRef } from '@core/records';
import { mediaPath } from '@/journal/mediaPaths';
import { currentJournal } from '@/journal/store';
import { newId } from '@/platform/ids';
import { keepMediaFile, removeMediaFile } from '@/platform/storage/mediaFiles';
import { releaseTake } from '@/platform/recording/takes';
import type { Take } from '@/platform/recording/types';
import { blankDraft, setCaptureDraft, useCaptureDrafts, type CaptureDraft } from '../captureDrafts';

export type RecordingMode = 'speak' | 'film';
/** `whole` is false for what there is so far of a recording that still runs. */
export type KeepTake = (take: Take, seconds: number, whole: boolean) => Promise<void>;

export function recordedRef(id: string, { mimeType }: Take, seconds: number): MediaRef {
  return {
    id,
    source: 'recorded',
    type: mimeType.startsWith('video/') ? 'video' : 'audio',
    mimeType,
    localId: null,
    installId: null,
    cloudKey: null,
    durationSec: Math.round(seconds * 10) / 10,
  };
}

/** On a full disk it fails, and the draft still holds the recording for another try. */
export async function moveOutOfCache(mode: RecordingMode): Promise<CaptureDraft | null> {
  const { recording, cacheUri } = useCaptureDrafts.getState()[mode] ?? {};
  if (recording && cacheUri) {
    await keepMediaFile(mediaPath(currentJournal(), recording), cacheUri);
    const draft = useCaptureDrafts.getState()[mode];
    if (draft?.cacheUri === cacheUri) await setCaptureDraft(mode, { ...draft, cacheUri: null });
    releaseTake(cacheUri);
  }
  return useCaptureDrafts.getState()[mode];
}

async function replaceDraft(mode: RecordingMode, draft: CaptureDraft | null): Promise<void> {
  const journal = currentJournal();
  const before = useCaptureDrafts.getState()[mode];
  await setCaptureDraft(mode, draft);
  if (before?.cacheUri) releaseTake(before.cacheUri);
  if (!before?.recording || before.id === draft?.id) return;
  // Another browser tab may have saved it.
  if (!(await journal.memory(before.id)))
    await removeMediaFile(mediaPath(journal, before.recording));
}

export const discardRecording = (mode: RecordingMode): Promise<void> => replaceDraft(mode, null);

/** For one recording. The take before it stays until there is something to put in its place. */
export function draftKeeper(mode: RecordingMode): KeepTake {
  const blank = blankDraft();
  const mediaId = newId();
  return async (take, seconds) => {
    const recording = recordedRef(mediaId, take, seconds);
    await replaceDraft(mode, { ...blank, recording, words: take.words, cacheUri: take.uri });
    await moveOutOfCache(mode);
  };
}
