// Turns pixels into SVG path data: one path per colour, made of merged rectangles.
import { CLEAR, toHex, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

/** Android keeps a bitmap for each Svg, so none is wider than a chapter's stage. */
const SLICE_WIDTH = 130;

/** A part of a picture, trimmed to what is painted. Its paths use the picture's coordinates. */
export interface Slice {
  x: number;
  y: number;
  width: number;
  height: number;
  paths: { fill: string; outline: string }[];
}

function traceSlice(picture: Pixels, fromX: number): Slice | null {
  const width = Math.min(SLICE_WIDTH, picture.width - fromX);
  const { cells, height } = picture.crop(fromX, 0, width, picture.height);
  const outlines = new Map<Colour, string[]>();
  let [left, top, right, bottom] = [width, height, 0, 0];

  const isRun = (start: number, length: number, colour: Colour): boolean => {
    for (let step = 0; step < length; step++) if (cells[start + step] !== colour) return false;
    return true;
  };

  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const start = y * width + x;
      const colour = cells[start]!;
      if (colour === CLEAR) continue;
      let across = 1;
      while (x + across < width && cells[start + across] === colour) across++;
      let down = 1;
      for (; y + down < height && isRun(start + down * width, across, colour); down++) {
        cells.fill(CLEAR, start + down * width, start + down * width + across);
      }
      if (!outlines.has(colour)) outlines.set(colour, []);
      outlines.get(colour)!.push(`M${fromX + x} ${y}h${across}v${down}h-${across}z`);
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + across);
      bottom = Math.max(bottom, y + down);
      x += across - 1;
    }
  }
  if (outlines.size === 0) return null;
  const paths = [...outlines].map(([colour, parts]) => ({
    fill: toHex(colour),
    outline: parts.join(''),
  }));
  return { x: fromX + left, y: top, width: right - left, height: bottom - top, paths };
}

const traced = new WeakMap<Pixels, Slice[]>();

/** Remembered for as long as the picture lives, so it must not be drawn on afterwards. */
export function slicesOf(picture: Pixels): Slice[] {
  let slices = traced.get(picture);
  if (!slices) {
    slices = [];
    for (let x = 0; x < picture.width; x += SLICE_WIDTH) {
      const slice = traceSlice(picture, x);
      if (slice) slices.push(slice);
    }
    traced.set(picture, slices);
  }
  return slices;
}
