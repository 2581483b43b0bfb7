import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { setDown } from '../../gardens/props';
import type { Mover } from '../../place';
import { carve, lettered } from '../../terrain/carving';
import { paintFrames, stand } from '../../terrain/drawing';
import { castLight, ELECTRIC } from '../../terrain/lampLight';
import { UNFROZEN } from '../../terrain/movers';
import { isWinter, SNOW } from '../../terrain/seasonal';
import { ICE } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { SANDSTONE } from './paints';

const ICICLES = [
  [-12, 7],
  [-8, 4],
  [6, 4],
  [10, 8],
] as const;

const FOUNTAIN = `
  43,37
  d@ 21,32 21,4
  s@ 21,31 21,4
  s# 0,28 43,4
  b+ 12,28 40,28 40,34 30,35 12,35
  s# 18,32 1,4 27,32 1,4 35,31 1,4
  l@ 21,28 21,4
  s@ 21,28 18,3
  w@ 21,29 17,2
  f# 7,29 5,1 29,28 5,1 16,31 9,1
  K 19,20 24,20 24,26 27,29 16,29 19,26
  t+ 21,23 24,23 24,26 26,29 21,29
  t 9,17 34,17 32,20 26,23 17,23 11,20
  K 9,17 15,17 16,20 22,23 17,23 11,20
  K/ 20,18 20,20 22,22
  K/ 27,18 26,21
  T/ 31,18 29,20
  t# 20,2 3,15
  K# 20,2 1,15
  t@ 21,13 2,1
  T# 22,12 1,2 22,2 1,3
  t 15,6 28,6 25,10 18,10
  K 15,6 19,6 21,10 18,10
  c# 9,16 25,2 15,6 13,1`;

const SMALL_FOUNTAIN = `
  ........t........
  ......ccccc......
  .......KtT.......
  ........t........
  ........t........
  ....ccccccccc....
  .....KKttttT.....
  .......KtT.......
  .lllwwwKtTwwflll.
  lllllllllllllllll
  dssssbbbbbbbbbbbs
  .ddddddddddddddd.`;

/** Two bowls over a round basin. Its water is the `fountainSpray` mover. */
export function fountain(tile: Tile, night: boolean, x: number, foot: number, size: 2 | 5): void {
  const isFrozen = isWinter(tile);
  const paints = {
    ...lettered(SANDSTONE),
    K: SANDSTONE.shade,
    t: SANDSTONE.base,
    T: SANDSTONE.light,
    c: isFrozen ? SNOW.light : SANDSTONE.light,
    w: isFrozen ? ICE[2]! : night ? glow(0x48b8e0) : 0x48a4dc,
    f: night && !isFrozen ? glow(0xb8e8f8) : 0xd0f0fc,
  };
  if (size > 2) setDown(tile, x - 22, foot + 1, carve(FOUNTAIN, paints));
  else stand(tile, x - 8, foot - 1, SMALL_FOUNTAIN, paints);
  if (isFrozen && size > 2)
    for (const [across, length] of ICICLES)
      tile
        .rect(x + across, foot - 18, 1, length, SNOW.light)
        .rect(x + across + 1, foot - 18, 1, length >> 1, SNOW.shade);
  if (night)
    castLight(tile, {
      x,
      y: foot - size * 4,
      radiusX: size * 5,
      radiusY: size * 7,
      strength: 1,
      glare: ELECTRIC,
    });
}

export function fountainSpray(x: number, foot: number, size: 2 | 5): Mover {
  const [reach, height] = [size * 4, size * 9];
  // Each stream: where it leaves the stone, how far it reaches, and how it rises and falls.
  const streams = [
    { from: 0, y: size * 2, out: size * 1.6, lift: size * 1.8, drop: size * 3 },
    { from: size * 2 + 1, y: size * 5 + 1, out: size, lift: size * 0.2, drop: size * 2.6 },
  ];
  const frames = (night: boolean): Pixels[] =>
    paintFrames(4, reach * 2 + 1, height, (frame, step) => {
      const [bright, soft] = night ? [glow(0xe8ffff), glow(0x58d8f0)] : [0xffffff, 0x9cdcf8];
      for (const { from, y, out, lift, drop } of streams) {
        const beads = Math.round((lift * 2 + drop) * 1.3);
        for (let bead = 0; bead <= beads; bead++) {
          const [flown, beat] = [bead / beads, (bead + 4 - step) % 4];
          if (beat === 0 && flown > 0.4) continue;
          const across = Math.round(from + out * flown ** 0.8);
          const row = Math.round(y - (lift * 4 + drop * 0.6) * flown * (1 - flown) + drop * flown);
          for (const side of [-1, 1])
            frame.dot(reach + side * across, row, beat === 1 ? soft : bright);
          if (bead === beads && step % 2)
            frame
              .rect(reach - across - 1, y + drop, 3, 1, bright)
              .rect(reach + across - 1, y + drop, 3, 1, bright);
        }
      }
    });
  return { x: x - reach, y: foot - height, frameMs: 130, seasons: UNFROZEN, frames };
}
