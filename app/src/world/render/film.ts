// Everything that moves is a film: a pure function from a time to what is drawn where.
import { CLEAR, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';

/** A picture at its place, in whole art pixels from the scene's top left corner. */
export interface Cutout {
  /** The same in every frame for one thing, and unique within a frame. */
  id: string;
  /** The same object whenever it is the same picture, and never drawn on again. */
  pixels: Pixels;
  x: number;
  y: number;
  /** A whole number. Greater is nearer. */
  depth: number;
  opacity?: number;
  /** Repeats to fill the scene. One that is a single pixel wide is a wash of colour. */
  repeat?: 'across' | 'both';
  /** Seen too briefly for a phone to keep a texture of it. */
  glanced?: boolean;
  /** The address of a photo that covers the picture on a screen, but not in `paintFrame`. */
  photo?: string;
}

export type Film = (time: number) => Cutout[];

export interface Size {
  width: number;
  height: number;
}

/** A film is looked at 32 times a second, which is twice for each pixel of a walk. */
export const TICK_MS = 1000 / 32;

export const tickAt = (time: number): number => Math.floor(time / TICK_MS);

export const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** What can be seen of `cutouts`, from far to near. */
export function visibleIn({ width, height }: Size, cutouts: readonly Cutout[]): Cutout[] {
  const isSeen = ({ pixels, x, y, opacity, repeat }: Cutout): boolean =>
    opacity !== 0 &&
    (!!repeat || (x < width && y < height && x + pixels.width > 0 && y + pixels.height > 0));
  return cutouts.filter(isSeen).sort((a, b) => a.depth - b.depth || byId(a, b));
}

/** Where copies of something `length` long begin, if one is at `at` and they fill 0 to `room`. */
export function copiesOf(at: number, length: number, room: number): number[] {
  const first = at - Math.ceil(at / length) * length;
  return Array.from({ length: Math.ceil((room - first) / length) }, (_, n) => first + n * length);
}

function paintCopy(frame: Pixels, { pixels, opacity = 1 }: Cutout, x: number, y: number): void {
  const [left, right] = [Math.max(0, -x), Math.min(pixels.width, frame.width - x)];
  const bottom = Math.min(pixels.height, frame.height - y);
  const [from, to] = [pixels.cells, frame.cells];
  // The bundler looks an import up at each use, which here would be once a pixel.
  const [clear, blend] = [CLEAR, mix];
  for (let row = Math.max(0, -y); row < bottom; row++) {
    const [source, target] = [row * pixels.width, (y + row) * frame.width + x];
    for (let column = left; column < right; column++) {
      const colour = from[source + column]!;
      if (colour === clear) continue;
      const under = to[target + column]!;
      if (opacity === 1) to[target + column] = colour;
      else if (under !== clear) to[target + column] = blend(under, colour, opacity);
    }
  }
}

/** One moment of a film as a picture. */
export function paintFrame(cutouts: readonly Cutout[], width: number, height: number): Pixels {
  const frame = new Pixels(width, height);
  for (const cutout of visibleIn(frame, cutouts)) {
    const { pixels, x, y, repeat } = cutout;
    for (const top of repeat === 'both' ? copiesOf(y, pixels.height, height) : [y]) {
      for (const left of repeat ? copiesOf(x, pixels.width, width) : [x]) {
        paintCopy(frame, cutout, left, top);
      }
    }
  }
  return frame;
}

/** The frame of a loop that shows `elapsed` after it began, or would have before. */
export function frameIndex(elapsed: number, frameMs: number, count: number): number {
  return ((Math.floor(elapsed / frameMs) % count) + count) % count;
}

export const frameOf = (frames: readonly Pixels[], elapsed: number, frameMs: number): Pixels =>
  frames[frameIndex(elapsed, frameMs, frames.length)]!;

const serials = new WeakMap<Pixels, number>();
let lastSerial = 0;

/** A number that stands for one picture for as long as it lives. */
export function serialOf(pixels: Pixels): number {
  if (!serials.has(pixels)) serials.set(pixels, ++lastSerial);
  return serials.get(pixels)!;
}
