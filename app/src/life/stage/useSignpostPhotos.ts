import { useMemo } from 'react';
import { picturesOf } from '@core/memories';
import { RecentlyUsed } from '@core/RecentlyUsed';
import { useThumbnails } from '@/ui/media/useThumbnails';
import type { Walk } from '@/world/chapter/plan';
import type { Clock } from '@/world/render/clock';
import { leadOf, photoAt, type Photo, type Photos } from '@/world/stage/signposts';
import { useMoment } from './useMoment';

/** Photos are fetched this many at a time, a batch ahead of the party and one behind. */
const BATCH = 4;

/** The photos of the signposts near the party. */
export function useSignpostPhotos(walk: Walk, clock: Clock): Photos {
  const pictured = useMemo(
    () =>
      walk.stops.flatMap(({ signpost, from }) => {
        const memory = signpost && leadOf(signpost);
        const [picture] = memory ? picturesOf(memory) : [];
        return memory && picture ? { id: memory.id, picture, from } : [];
      }),
    [walk],
  );
  const turns = pictured.filter((_, at) => at > 0 && at % BATCH === 0).map(({ from }) => from);
  const time = useMoment(clock, turns);
  const batch = turns.filter((from) => from <= time).length;
  const near = pictured.slice(Math.max(0, batch - 1) * BATCH, (batch + 2) * BATCH);
  const thumbnails = useThumbnails(near.map(({ picture }) => picture));

  // A photo that stays in sight stays the same object, or it would blink as it loaded again.
  const known = useMemo(() => new RecentlyUsed<Photo>(4 * BATCH), []);
  return useMemo(() => {
    const photos = new Map<string, Photo>();
    for (const { id, picture } of pictured) {
      const uri = thumbnails.get(picture.id)?.uri;
      if (uri)
        photos.set(
          id,
          known.obtain(uri, () => photoAt(uri)),
        );
    }
    return photos;
  }, [pictured, thumbnails, known]);
}
