// The files that a year can be saved as. They are made a frame at a time, so the screen stays alive.
import { encodePng, GifWriter } from './encode';
import { groupPhoto } from './groupPhoto';
import type { KeptYear } from './tableau';
import { LOOP, yearLoop } from './yearLoop';

/** Compressing is most of the time that a loop takes, and grows with the square of its scale. */
const SCALES = { loop: 2, photo: 6 };

export interface Keepsake {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** A picture of the same type that does not move. */
  still: Uint8Array;
}

/** Yields the share that is done. */
export type Making = Generator<number, Keepsake>;

export function* makeLoop(kept: KeptYear, withHardDays: boolean): Making {
  const loop = new GifWriter(SCALES.loop, LOOP.frameMs);
  const still = new GifWriter(SCALES.loop, LOOP.frameMs);
  let done = 0;
  for (const frame of yearLoop(kept, withHardDays)) {
    loop.add(frame);
    if (done === LOOP.frames / 2) still.add(frame);
    yield ++done / LOOP.frames;
  }
  return {
    name: `my-${kept.story.year}.gif`,
    mimeType: 'image/gif',
    bytes: loop.finish(),
    still: still.finish(),
  };
}

export function* makeGroupPhoto(kept: KeptYear): Making {
  const print = groupPhoto(kept);
  yield 0.5;
  const bytes = encodePng(print, SCALES.photo);
  const name = `group-photo-${kept.story.year}.png`;
  return { name, mimeType: 'image/png', bytes, still: bytes };
}
