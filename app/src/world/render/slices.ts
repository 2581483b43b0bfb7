// Turns pixels into SVG path data: one path per colour, made of merged rectangles.
import { CLEAR, toHex, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

/** Android keeps a bitmap for each Svg, so a wide picture is cut up and shown only in part. */
const SLICE_WIDTH = 64;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A part of a picture, trimmed to what is painted. Its paths use the picture's coordinates. */
export interface Slice extends Box {
  /** Each outline is relative, so that a move before it puts it anywhere. */
  paths: { fill: string; outline: string }[];
  rectangles: number;
}

export function boxAround(boxes: readonly Box[]): Box {
  let [x, y, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const box of boxes) {
    x = Math.min(x, box.x);
    y = Math.min(y, box.y);
    right = Math.max(right, box.x + box.width);
    bottom = Math.max(bottom, box.y + box.height);
  }
  return { x, y, width: right - x, height: bottom - y };
}

function rectanglesOf(picture: Pixels, fromX: number): Map<Colour, Box[]> {
  const width = Math.min(SLICE_WIDTH, picture.width - fromX);
  const { cells, height } = picture.crop(fromX, 0, width, picture.height);
  const rectangles = new Map<Colour, Box[]>();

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
      if (!rectangles.has(colour)) rectangles.set(colour, []);
      rectangles.get(colour)!.push({ x: fromX + x, y, width: across, height: down });
      x += across - 1;
    }
  }
  return rectangles;
}

function outlineOf(rectangles: readonly Box[]): string {
  return rectangles
    .map(({ x, y, width, height }, at) => {
      const before = rectangles[at - 1];
      return `m${x - (before?.x ?? 0)} ${y - (before?.y ?? 0)}h${width}v${height}h-${width}z`;
    })
    .join('');
}

const traced = new WeakMap<Pixels, Slice[]>();

/** Remembered for as long as the picture lives, so it must not be drawn on afterwards. */
export function slicesOf(picture: Pixels): Slice[] {
  let slices = traced.get(picture);
  if (!slices) {
    slices = [];
    for (let x = 0; x < picture.width; x += SLICE_WIDTH) {
      const colours = [...rectanglesOf(picture, x)];
      if (colours.length === 0) continue;
      slices.push({
        ...boxAround(colours.map(([, rectangles]) => boxAround(rectangles))),
        rectangles: colours.reduce((sum, [, boxes]) => sum + boxes.length, 0),
        paths: colours.map(([colour, boxes]) => ({
          fill: toHex(colour),
          outline: outlineOf(boxes),
        })),
      });
    }
    traced.set(picture, slices);
  }
  return slices;
}
