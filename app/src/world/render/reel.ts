// The pictures of one moving thing, side by side in one Svg, to slide behind a window.
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Pixels } from '../pixels/Pixels';
import { serialOf } from './film';
import { boxAround, slicesOf, type Box, type Slice } from './slices';

/** Keeps the bitmap within the largest texture of an old phone. */
const WIDEST = 400;

export interface Reel {
  /** Around all that any of the pictures paints. */
  window: Box;
  sheet: Slice;
  /** Where each picture's window lies on the sheet. */
  cells: { x: number; y: number }[];
}

const reels = new RecentlyUsed<Reel>(48);

function lay(pictures: readonly Pixels[]): Reel {
  const window = boxAround(pictures.flatMap(slicesOf));
  const rows = Math.ceil(pictures.length / Math.max(1, Math.floor(WIDEST / window.width)));
  const columns = Math.ceil(pictures.length / rows);
  const outlines = new Map<string, string>();
  const cells = pictures.map((picture, index) => {
    const x = (index % columns) * window.width;
    const y = Math.floor(index / columns) * window.height;
    for (const { fill, outline } of slicesOf(picture).flatMap(({ paths }) => paths)) {
      outlines.set(fill, `${outlines.get(fill) ?? ''}M${x - window.x} ${y - window.y}${outline}`);
    }
    return { x, y };
  });
  const paths = [...outlines].map(([fill, outline]) => ({ fill, outline }));
  const rectangles = pictures.flatMap(slicesOf).reduce((sum, slice) => sum + slice.rectangles, 0);
  const [width, height] = [columns * window.width, rows * window.height];
  const sheet = { x: 0, y: 0, width, height, paths, rectangles };
  return { window, sheet, cells };
}

/** At least one of the pictures must have something painted on it. */
export const reelOf = (pictures: readonly Pixels[]): Reel =>
  reels.obtain(pictures.map(serialOf).join(), () => lay(pictures));
