import type { PoseTiming } from '@/world/figures/poses';
import { brightnessOf } from '@/world/figures/tones';
import { CLEAR } from '@/world/pixels/colour';
import type { Pixels } from '@/world/pixels/Pixels';

const BRIGHTEST_OUTLINE = 80;

export const framesOf = ({ frames }: PoseTiming) => [...Array(frames).keys()];

export const distinct = (figures: Pixels[]) =>
  new Set(figures.map(({ cells }) => cells.join())).size;

export const paintedColumns = (figure: Pixels, y: number) =>
  [...Array(figure.width).keys()].filter((x) => figure.at(x, y) !== CLEAR);

/** Only the dark outline may touch the frame's edge. */
export function isClipped({ cells, width, height }: Pixels) {
  const isFill = (offset: number) =>
    cells[offset] !== CLEAR && brightnessOf(cells[offset]!) > BRIGHTEST_OUTLINE;
  return (
    [...Array(width).keys()].some((x) => isFill(x) || isFill((height - 1) * width + x)) ||
    [...Array(height).keys()].some((y) => isFill(y * width) || isFill(y * width + width - 1))
  );
}
