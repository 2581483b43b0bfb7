import type { Pixels } from '../../pixels/Pixels';
import { paintFrames } from '../../places/terrain/drawing';
import { stillProp, type PropArt } from '../../props/propArt';
import { inked, painted, PAINTS } from '../paints';

type Painter = (canvas: Pixels, step: number) => void;
type Size = [width: number, height: number];
type Loop = [frames: number, frameMs: number];

const STILL: Loop = [1, 1000];

/** Light, water and smoke, which have no outline. */
export function airy(name: string, size: Size, paint: Painter, loop = STILL): PropArt {
  return { name, frameMs: loop[1], paint: () => paintFrames(loop[0], ...size, paint) };
}

export function solid(name: string, size: Size, paint: Painter, loop = STILL): PropArt {
  const art = airy(name, size, paint, loop);
  return { ...art, paint: () => art.paint().map(inked) };
}

export const drawn = (name: string, rows: string): PropArt => stillProp(name, () => painted(rows));

/** A wooden table that fills the canvas from row `top` down. */
export function table(canvas: Pixels, top: number): Pixels {
  const { width, height } = canvas;
  for (const x of [2, width - 4]) canvas.rect(x, top, 2, height - top, PAINTS.N);
  return canvas.rect(0, top, width, 1, PAINTS.t).rect(0, top + 1, width, 2, PAINTS.n);
}

export function wheel(canvas: Pixels, x: number, y: number, radius: number, step: number): void {
  const turn = step % 2;
  canvas.oval(x, y, radius, radius, PAINTS.k).oval(x, y, radius - 2, radius - 2, PAINTS.e);
  canvas.rect(x - 1 + turn, y - turn, 3 - turn * 2, 1 + turn * 2, PAINTS.d);
}

export const STEAM = airy(
  'steam',
  [11, 9],
  (canvas, step) => {
    for (let y = 0; y < 9; y++) {
      const sway = [0, 1, 1, 0][(y + step) % 4]!;
      for (const x of [0, 4, 8]) if ((y + step + x) % 4) canvas.rect(x + sway, y, 2, 1, PAINTS.w);
    }
  },
  [4, 220],
);
