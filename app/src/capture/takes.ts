// A recording joins its draft, with a file of the journal's own, before anyone taps Save.
import { LIMITS } from '@core/limits';
import { mediaPath } from '@/journal/mediaPaths';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { releaseTake } from '@/platform/recording/takes';
import { keepMediaFile } from '@/platform/storage/mediaFiles';
import { recordedRef, type KeepTake } from '@/recording/runRecording';
import { changeDraft, latest } from './captureDrafts';
import { beginning, takesOf, withNewTake, withTakes, type CaptureDraft } from './draft';

/** Anything shorter that was broken off before a word was heard was opened by mistake. */
const SHORTEST_SECONDS = 2;

/** On a full disk it fails, and the draft still holds the recording for another try. */
export async function moveOutOfCache(
  scope: Scope,
  draft: CaptureDraft,
  mediaId = latest(scope, draft).recording?.id,
): Promise<void> {
  const { recording, cacheUri } =
    takesOf(latest(scope, draft)).find((take) => take.recording?.id === mediaId) ?? {};
  if (!recording || !cacheUri) return;
  await keepMediaFile(mediaPath(scope.journal, recording), cacheUri);
  const takes = takesOf(latest(scope, draft)).map((take) =>
    take.cacheUri === cacheUri ? { ...take, cacheUri: null } : take,
  );
  await changeDraft(scope, draft, withTakes(takes));
  releaseTake(cacheUri);
}

/** For one recording. `wasStopped` tells Stop and Save from Close, a call or leaving the app. */
export function takeKeeper(scope: Scope, draft: CaptureDraft, wasStopped: () => boolean): KeepTake {
  const began = beginning(new Date());
  const mediaId = newId();
  return async (take, seconds, whole) => {
    const isFinished = whole && (wasStopped() || seconds >= LIMITS.dailySeconds - 1);
    if (!isFinished && seconds < SHORTEST_SECONDS && !take.words) return releaseTake(take.uri);
    const before = latest(scope, draft);
    const soFar = takesOf(before).find(({ recording }) => recording?.id === mediaId);
    const recording = recordedRef(mediaId, take, seconds);
    const added = { began, words: take.words, recording, cacheUri: take.uri, isTyped: false };
    await changeDraft(scope, draft, withNewTake(before, added, isFinished));
    if (soFar?.cacheUri) releaseTake(soFar.cacheUri);
    await moveOutOfCache(scope, draft, mediaId);
  };
}
