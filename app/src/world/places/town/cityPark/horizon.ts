// What stands beyond the park's trees: apartment towers and the big wheel.
import type { Random } from '@core/random';
import { CLEAR, glow, mix, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { fill } from '../../terrain/shapes';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';
import { GOLD, TEAL } from './paints';

/** Its middle, its wall, and the half-width and top row of each storey block, from the street up. */
export interface SteppedTower {
  x: number;
  wall: Colour;
  blocks: readonly (readonly [reach: number, top: number])[];
  /** The height of a copper roof. */
  spire?: number;
}

export function steppedTower(
  tile: Tile,
  random: Random,
  base: number,
  { x, wall, blocks, spire }: SteppedTower,
): void {
  const face = tile.night ? mix(wall, 0x6868b8, 0.6) : wall;
  const [side, pane, ledge] = [
    mix(face, 0x5868b8, 0.5),
    mix(face, 0x6884c4, 0.4),
    mix(face, 0xfffcf0, 0.5),
  ];
  let bottom = base;
  for (const [reach, top] of blocks) {
    const flank = Math.ceil(reach * 0.6);
    tile
      .rect(x - reach, top, reach * 2 + 1, bottom - top, face)
      .rect(x - reach, top, flank, bottom - top, side);
    tile.rect(x - reach + flank, top, reach * 2 + 1 - flank, 1, ledge);
    for (let y = top + 2; y < bottom - 1; y += 3)
      for (let column = x - reach + flank + 1; column < x + reach; column += 2) {
        const isLit = random() < 0.34 && tile.night;
        tile.rect(column, y, 1, 2, isLit ? glow(0xd8ac70) : pane);
      }
    bottom = top;
  }
  if (!spire) return;
  const reach = blocks.at(-1)![0];
  const [lit, shaded] = tile.night ? [LAMP, AMBER] : [0x84c8bc, 0x589cac];
  fill(tile, [x - reach, bottom - 1, x, bottom - spire, x + reach, bottom - 1], (column) =>
    column < x ? shaded : lit,
  );
  tile.rect(x, bottom - spire - 3, 1, 3, shaded);
}

export function wheelLegs(tile: Tile, x: number, y: number, length: number): void {
  for (const side of [-1, 1])
    for (let thick = 0; thick < length / 20; thick++)
      tile.line(
        x + thick,
        y,
        x + thick + side * (length >> 2),
        y + length,
        tile.night ? glow(0x9888d8) : thick ? 0x8c9cd0 : 0x5c68a4,
      );
}

const CABINS = {
  large: ['..k..', '.rrr.', 'rgggr', 'rgggr', 'rrrrr', '.rrr.'],
  small: ['', '.rrr.', '.rrr.'],
};
const SPOKES = 10;

/** It looks the same once each spoke has reached the next, so a few frames make it spin. */
export function bigWheel(x: number, y: number, radius: number): Mover {
  const middle = radius + 3;
  const cabin = radius > 12 ? CABINS.large : CABINS.small;
  const frames = (night: boolean): Pixels[] =>
    paintFrames(4, middle * 2 + 1, middle * 2 + 4, (frame, step) => {
      const [rim, strut] = night ? [glow(0xf27ac0), glow(0x6860b8)] : [0xb83860, 0x7878b8];
      const paints = night
        ? { r: AMBER, g: LAMP_CORE, k: rim }
        : { r: GOLD.base, g: TEAL.shade, k: rim };
      for (const ring of radius > 12 ? [radius, radius - 4] : [radius])
        frame.oval(middle, middle, ring, ring, rim).oval(middle, middle, ring - 1, ring - 1, CLEAR);
      for (let spoke = 0; spoke < SPOKES; spoke++) {
        const turn = ((spoke + step / 4) / SPOKES) * 2 * Math.PI;
        const [left, top] = [
          Math.round(middle + Math.cos(turn) * radius),
          Math.round(middle + Math.sin(turn) * radius),
        ];
        frame.line(middle, middle, left, top, strut).stamp(left - 2, top, cabin, paints);
      }
      frame.oval(middle, middle, 1, 1, paints.r);
    });
  return { x: x - middle, y: y - middle, frameMs: 460, frames };
}
