// A thumbnail is made when it is first wanted, and is removed with its media.
import type { MediaRef } from '@core/records';
import { localMediaFile, locateOnDevice, type MediaLocation } from '@/journal/localMedia';
import { locateMedia } from '@/journal/locateMedia';
import { mediaPath } from '@/journal/mediaPaths';
import type { Scope } from '@/journal/scope';
import { releaseTake } from '@/platform/recording/takes';
import { keepMediaFile, mediaFileUri, removeMediaFile } from '@/platform/storage/mediaFiles';
import { shrink } from '@/platform/thumbnails/shrink';
import { thumbnailPath } from '@/platform/thumbnails/thumbnail';

/** A camera's first frames are often dark. */
const FRAME_SECOND = 1;

type Lane = <T>(signal: AbortSignal, work: () => Promise<T>) => Promise<T | undefined>;

/** One at a time, passing over whatever has been scrolled away meanwhile. */
function openLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return (signal, work) => {
    const result = last.then(() => (signal.aborted ? undefined : work()));
    last = Promise.allSettled([result]);
    return result;
  };
}
const [downloading, shrinking] = [openLane(), openLane()];

async function findOriginal(
  scope: Scope,
  ref: MediaRef,
  signal: AbortSignal,
): Promise<MediaLocation | undefined> {
  const { journal } = scope;
  const found = await locateOnDevice(journal, ref);
  // A library video can be gigabytes, which is too much to fetch for one frame.
  const isSmall = ref.type === 'photo' || ref.source === 'recorded';
  if (!found.uri) return isSmall ? downloading(signal, () => locateMedia(scope, ref)) : found;
  return ref.type === 'video' ? localMediaFile(journal, ref) : found;
}

/** Of a photo or a video. Undefined where `signal` gave up before it was made. */
export async function thumbnailOf(
  scope: Scope,
  ref: MediaRef,
  signal: AbortSignal,
): Promise<MediaLocation | undefined> {
  const { journal } = scope;
  const path = thumbnailPath(mediaPath(journal, ref));
  async function kept(): Promise<MediaLocation | undefined> {
    const uri = await mediaFileUri(path);
    return uri ? { uri } : undefined;
  }
  async function make(uri: string): Promise<MediaLocation | undefined> {
    const second = ref.type === 'video' ? Math.min(FRAME_SECOND, (ref.durationSec ?? 0) / 2) : null;
    const made = await shrink({ uri, second });
    try {
      // Its memory may have been deleted meanwhile, and nothing would remove the file again.
      if (!signal.aborted) await keepMediaFile(path, made);
    } finally {
      releaseTake(made);
    }
    return kept();
  }

  if (ref.source === 'library' && !ref.cloudKey) {
    // What the user deleted from their library does not live on here.
    const { problem } = await locateOnDevice(journal, ref);
    if (problem === 'missing') await removeMediaFile(path);
    if (problem) return { problem };
  }
  const known = await kept();
  if (known) return known;
  const original = await findOriginal(scope, ref, signal);
  if (!original?.uri) return original;
  return shrinking(signal, async () => (await kept()) ?? make(original.uri));
}
