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
  [70, 36, { a: 0x3cb0c8, A: 0x88e0e0, c: 0x3478a8 }],
  [108, 30, { a: 0xe868a0, A: 0xffa8c0, c: 0xa84888 }],
] as const;

/** Autumn's gathering of balloons, which land at dusk. */
export function fiesta(tile: Tile): void {
  if (tile.season !== 'autumn' || tile.night) return;
  for (const [x, foot, silk] of SILKS)
    stand(tile, x, foot, BALLOON, { ...silk, b: 0xffe8b0, d: 0xd8b098, f: 0xffc83c, k: 0x80585c });
}
