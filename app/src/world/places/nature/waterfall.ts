// A stream that leaves a notch in a mossy cliff, breaks on a ledge, and falls again into a pool.
import { between, seededRandom } from '@core/random';
import { glow, type Colour, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { paintFrames } from '../terrain/drawing';
import { castLight, ELECTRIC } from '../terrain/lampLight';
import { UNFROZEN } from '../terrain/movers';
import { isWinter, tinted } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { crag, MOSS, type Block } from './undergrowth';

const WET_ROCK: Ramp = { light: 0xa8b4ac, base: 0x70848c, shade: 0x4a5c74, deep: 0x2c3854 };

/** Darker, so that ice and snow stand out from it. */
const FROZEN_ROCK: Ramp = { light: 0x7c88b0, base: 0x545c8c, shade: 0x3c4470, deep: 0x282c54 };

type Waters = readonly [foam: Colour, pale: Colour, blue: Colour, deep: Colour];
const SUNLIT: Waters = [0xffffff, 0xb8f0f8, 0x68cce8, 0x2c94c0];
const MOONLIT: Waters = [glow(0xc8e4fc), glow(0x80b8e8), glow(0x4c84c8), glow(0x2c549c)];

/** `x` is the middle of the water. All other measures are shares of the drop. */
export interface Falls {
  x: number;
  top: number;
  foot: number;
}

/** Blocks in fiftieths of the drop, from the lip's middle: those behind the water, and those before it. */
// prettier-ignore
const BEHIND: readonly Block[] = [
  [-17, -1, 17, 24], [7, -6, 22, 30], [22, 7, 16, 24], [-22, 13, 18, 22], [9, 18, 17, 18],
  [-12, 20, 25, 30], [22, 25, 21, 26], [-27, 30, 17, 21], [11, 35, 16, 16],
];
/** A small cliff has room for only two. */
const OUTCROP: readonly Block[] = [
  [-32, 10, 32, 42],
  [4, -2, 36, 54],
];
const BEFORE: readonly Block[] = [
  [-31, 45, 12, 9],
  [-21, 48, 7, 5],
  [31, 46, 14, 9],
];

/** Each sheet of water: its first and last row, its middle, and half its width at the top and bottom. */
function sheetsOf({ top, foot }: Falls): (readonly [number, number, number, number, number])[] {
  const drop = foot - top;
  const ledge = Math.round(drop * 0.38);
  return [
    [ledge, drop, -Math.round(drop * 0.02), drop * 0.16, drop * 0.22],
    [0, ledge, Math.round(drop * 0.06), drop * 0.09, drop * 0.11],
  ];
}

/** Spray that boils up where a sheet lands, highest in its middle. */
function foam(
  picture: Pixels,
  x: number,
  y: number,
  reach: number,
  step: number,
  [white, pale]: Waters,
): void {
  const random = seededRandom(step + 7);
  for (let puff = -reach - 2; puff <= reach + 2; puff += Math.max(2, reach * 0.36)) {
    const size = Math.round(reach * (0.14 + random() * 0.16));
    const [left, top] = [
      Math.round(x + puff),
      y - Math.round(random() * size * (1.4 - Math.abs(puff) / reach)),
    ];
    picture
      .oval(left, top + 1, size + 1, Math.max(0, size - 1), pale)
      .oval(left + 1, top, size, Math.max(0, size - 1), white);
    picture.dot(left + Math.sign(puff) * 3, top - size - between(random, 1, 3), white);
  }
}

function pool(tile: Tile, { x, top, foot }: Falls, [white, pale, blue, deep]: Waters): void {
  const random = seededRandom(x);
  const [wide, rows] = [Math.round((foot - top) * 0.76), Math.round((foot - top) * 0.16)];
  const middle = foot + rows - 2;
  tile.oval(x + 2, middle, wide + 1, rows + 1, WET_ROCK.deep).oval(x + 2, middle, wide, rows, deep);
  tile.oval(x, middle - 2, Math.round(wide * 0.62), rows - 2, blue);
  for (let row = 0; row < rows * 1.6; row += 2) {
    const half = wide * 0.3 - row * 0.6 - (row % 4);
    tile.rect(
      x - half + between(random, -2, 2),
      foot + row + 1,
      half * 2,
      1,
      row < 2 ? white : pale,
    );
    for (const side of [-1, 1])
      tile.rect(
        x + side * between(random, wide >> 1, wide - 8),
        foot + row + 1,
        4,
        1,
        row % 4 ? pale : blue,
      );
  }
}

/** The rock, the pool and the body of the water, which in winter hangs as ice. */
export function cliff(tile: Tile, falls: Falls): void {
  const { x, top, foot } = falls;
  const drop = foot - top;
  const waters = tile.night ? MOONLIT : SUNLIT;
  const [white, pale, blue, deep] = waters;
  const scaled = (fiftieths: number): number => Math.round((fiftieths * drop) / 50);
  const lay = ([left, down, width, height]: Block, rock: Ramp): void =>
    crag(
      tile,
      [x + scaled(left), top + scaled(down), Math.max(4, scaled(width)), scaled(height)],
      rock,
      MOSS,
    );
  tile.rect(x - scaled(12), top + 2, scaled(40), drop - 2, WET_ROCK.deep);
  const rock = isWinter(tile) ? FROZEN_ROCK : WET_ROCK;
  for (const block of drop > 30 ? BEHIND : OUTCROP)
    lay(block, block[1] < 10 ? tinted(rock, 0xa0c8d0, 0.2) : rock);
  pool(tile, falls, waters);
  for (const [from, to, aside, narrow, wide] of sheetsOf(falls)) {
    const random = seededRandom(to);
    for (let column = -Math.round(wide); column <= wide; column++) {
      const out = Math.max(0, (Math.abs(column) - narrow + 1) / (wide - narrow + 1.5));
      const [lip, strand] = [Math.round(from + (to - from) * out ** 2.5 * 0.8), random()];
      const [left, length] = [x + aside + column, to - lip];
      // The water pales as it falls and takes in air.
      const clear = Math.round(length * (0.2 + strand * 0.6 - column / wide / 5));
      tile
        .rect(left, top + lip, 1, length, pale)
        .rect(left, top + lip, 1, clear, blue)
        .rect(left, top + lip, 1, clear * (column < 0 ? 0.5 : 0.25), deep)
        .rect(left, top + lip, 1, 1 + strand ** 2 * drop * 0.07, pale);
      if (isWinter(tile) && column % 3 === 0)
        tile
          .rect(left, top + lip, 2, clear * 0.7, white)
          .rect(left, top + lip, 1, clear * 1.1, white);
    }
    if (isWinter(tile)) foam(tile, x + aside, top + to, wide, 0, waters);
  }
  for (const block of BEFORE) lay(block, rock);
  if (tile.night)
    castLight(tile, {
      x,
      y: foot - drop * 0.3,
      radiusX: drop * 0.85,
      strength: 0.55,
      glare: ELECTRIC,
    });
}

/** The streaks and foam that run over the body of the water. */
export function whiteWater(falls: Falls): Mover {
  const drop = falls.foot - falls.top;
  const middle = Math.round(drop * 0.36) + 3;
  const frames = (night: boolean): Pixels[] => {
    const waters = night ? MOONLIT : SUNLIT;
    return paintFrames(3, middle * 2 + 1, drop + 4, (frame, step) => {
      for (const [from, to, aside, narrow, wide] of sheetsOf(falls)) {
        for (let column = -Math.floor(narrow); column <= narrow; column += 3) {
          for (
            let y = from + ((column * column * 5 + column + step * 5) % 15);
            y < to - 2;
            y += 15
          ) {
            const spread = 1 + ((wide / narrow - 1) * (y - from)) / (to - from);
            frame.rect(
              middle + aside + Math.round(column * spread),
              y,
              1,
              Math.min(5, to - y),
              waters[0],
            );
          }
        }
        foam(frame, middle + aside, to, wide, step, waters);
      }
    });
  };
  return { x: falls.x - middle, y: falls.top, frameMs: 140, seasons: UNFROZEN, frames };
}
