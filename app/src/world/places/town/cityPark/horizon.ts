// What stands beyond the lake: apartment towers and the big wheel.
import type { Random } from '@core/random';
import { CLEAR, glow, mix, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { fill } from '../../terrain/shapes';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';
import { CREAM, GOLD, SCARLET } from './paints';

/** Its middle, its wall, and the half-width and top row of each storey block, from the street up. */
interface SteppedTower {
  x: number;
  wall: Colour;
  blocks: readonly (readonly [reach: number, top: number])[];
  /** The height of a copper roof. */
  spire?: number;
}

export const SKYLINE: SteppedTower[] = [
  {
    x: 12,
    wall: 0xa4b8e0,
    blocks: [
      [7, 36],
      [5, 30],
    ],
  },
  {
    x: 31,
    wall: 0xdcc4bc,
    blocks: [
      [9, 38],
      [7, 23],
      [5, 16],
      [3, 12],
    ],
    spire: 6,
  },
  {
    x: 49,
    wall: 0xd0a4b0,
    blocks: [
      [8, 41],
      [6, 31],
      [4, 27],
    ],
    spire: 4,
  },
  { x: 68, wall: 0xa4b8e0, blocks: [[6, 42]] },
  {
    x: 122,
    wall: 0xa4b8e0,
    blocks: [
      [7, 40],
      [4, 35],
    ],
  },
  {
    x: 194,
    wall: 0xdcc4bc,
    blocks: [
      [7, 46],
      [5, 40],
    ],
  },
];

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

/** The trestle under a hub at `x`, `y`, and the platform where riders board. */
export function wheelStand(tile: Tile, x: number, y: number, foot: number): void {
  const [spread, girth] = [Math.round((foot - y) * 0.36), foot - y > 20 ? 3 : 1];
  const tones = tile.night
    ? [0x504890, 0xe0d4f4, 0xa898d8].map(glow)
    : [0x50588c, CREAM.light, CREAM.shade];
  for (const side of [-1, 1])
    for (let strand = 0; strand < girth; strand++) {
      const left = x + strand - (girth >> 1);
      tile.line(left, y, left + side * spread, foot - 1, tones[girth > 1 ? strand : 1]!);
    }
  const [left, width] = [x - spread - girth, (spread + girth) * 2 + 1];
  tile
    .rect(left, foot - girth, width, girth + 1, SCARLET.shade)
    .rect(left, foot - girth, width, 1, CREAM.light);
  if (girth === 1) return;
  for (let bulb = 2; bulb < width; bulb += 4)
    tile.dot(left + bulb, foot - 1, tile.night ? LAMP : GOLD.base);
}

const CABINS = {
  large: ['...k...', '.rrrrr.', 'rrrrrrr', 'kgggggk', 'kgggggk', 'yyyyyyy', 'yyyyyyy', '.kkkkk.'],
  small: ['', '..rrr..', '..yyy..'],
};
const SPOKES = 8;

/** It looks the same once each spoke has reached the next, so a few frames make it spin. */
export function bigWheel(x: number, y: number, radius: number): Mover {
  const middle = radius + 3;
  const cabin = radius > 12 ? CABINS.large : CABINS.small;
  const frames = (night: boolean): Pixels[] =>
    paintFrames(5, middle * 2 + 1, middle * 2 + 5, (frame, step) => {
      const [rim, strut] = night ? [glow(0xf890c8), glow(0x7060b8)] : [SCARLET.shade, 0x6870a8];
      const paints = night
        ? { r: rim, y: AMBER, g: LAMP_CORE, k: strut }
        : { r: SCARLET.base, y: GOLD.base, g: 0xb8e4f8, k: strut };
      for (const ring of radius > 12 ? [radius, radius >> 1] : [radius])
        frame.oval(middle, middle, ring, ring, rim).oval(middle, middle, ring - 1, ring - 1, CLEAR);
      const tips = Array.from({ length: SPOKES }, (_, spoke): [number, number] => {
        const turn = ((spoke + step / 5) / SPOKES) * 2 * Math.PI;
        return [
          Math.round(middle + Math.cos(turn) * radius),
          Math.round(middle + Math.sin(turn) * radius),
        ];
      });
      for (const tip of tips) frame.line(middle, middle, ...tip, strut);
      for (const [left, top] of tips) frame.stamp(left - 3, top, cabin, paints);
      frame.oval(middle, middle, radius >> 3, radius >> 3, paints.r).dot(middle, middle, paints.y);
    });
  return { x: x - middle, y: y - middle, frameMs: 460, frames };
}
