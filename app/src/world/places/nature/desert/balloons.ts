import { glow } from '../../../pixels/colour';
import { stand } from '../../terrain/drawing';
import type { Tile } from '../../Tile';

const BALLOON = `
  ...abbaA...
  .cabbaabAA.
  ccdbaaabbAA
  ccdbaaabbAA
  ccdbaaabbAA
  ccdbaaabbaA
  .cdbaaabba.
  .ccdaaabaa.
  ..cdaaaba..
  ...cdaba...
  ....cfa....
  ....k.k....
  ....kkk....`;

const SILKS = [
  [50, 48, { a: 0x3cb0c8, A: 0x88e0e0, c: 0x3478a8 }],
  [10, 30, { a: 0xe868a0, A: 0xffa8c0, c: 0xa84888 }],
  [140, 30, { a: 0x8c70d8, A: 0xc0a8f8, c: 0x6450a8 }],
] as const;

/** Autumn's gathering of balloons. By night their burners light them from within. */
export function fiesta(tile: Tile): void {
  for (const [x, foot, silk] of SILKS) {
    const paints = Object.entries({ ...silk, b: 0xffe8b0, d: 0xd8b098, f: 0xffc83c });
    const lit = paints.map(
      ([letter, colour]) => [letter, tile.night ? glow(colour) : colour] as const,
    );
    stand(tile, x, foot, BALLOON, { ...Object.fromEntries(lit), k: 0x80585c });
  }
}
