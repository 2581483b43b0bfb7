// A stream that leaves a notch in a mossy cliff, breaks on a ledge, and falls again into a pool.
import { between, seededRandom } from '@core/random';
import { CLEAR, glow, mix, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { paintFrames } from '../terrain/drawing';
import { castLight, ELECTRIC } from '../terrain/lampLight';
import { UNFROZEN } from '../terrain/movers';
import { isWinter } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { gorgeRock, LIP, rockOf } from './gorgeRock';
import { crag, MOSS } from './undergrowth';

type Waters = readonly [foam: Colour, pale: Colour, blue: Colour, deep: Colour];
const SUNLIT: Waters = [0xffffff, 0xb8f0f8, 0x68cce8, 0x2c94c0];
const MOONLIT: Waters = [glow(0xc8e4fc), glow(0x80b8e8), glow(0x4c84c8), glow(0x2c549c)];
const ICE: Waters = [0xffffff, 0xc4ecfc, 0x80c4f0, 0x3c70bc];

const watersOf = (tile: Tile): Waters => (tile.night ? MOONLIT : isWinter(tile) ? ICE : SUNLIT);

/** `x` is the middle of the water. All other measures are shares of the drop. */
export interface Falls {
  x: number;
  top: number;
  foot: number;
}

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
  const [wide, rows] = [Math.round((foot - top) * 0.48), Math.round((foot - top) * 0.11)];
  const middle = foot + rows - 1;
  const [rim, body] = isWinter(tile) ? [blue, pale] : [deep, blue];
  tile.oval(x, middle, wide + 1, rows + 1, rockOf(tile).deep).oval(x, middle, wide, rows, rim);
  tile.oval(x, middle - 1, Math.round(wide * 0.7), rows - 1, body);
  for (let row = 2; row < rows * 2 - 1; row += 2) {
    const half = wide * 0.55 - row * 0.9;
    if (isWinter(tile))
      tile.line(x + row * 5 - 16, foot + 3, x + row * 5 - 22, foot + rows + 1, white);
    else tile.rect(x - half + (row % 4) - 1, foot + row, half * 2, 1, row < 3 ? white : pale);
  }
}

function fallingWater(tile: Tile, falls: Falls, [, pale, blue, deep]: Waters): void {
  for (const [from, to, aside, narrow, wide] of sheetsOf(falls)) {
    const random = seededRandom(to);
    for (let column = -Math.round(wide); column <= wide; column++) {
      const out = Math.max(0, (Math.abs(column) - narrow + 1) / (wide - narrow + 1.5));
      const [lip, strand] = [Math.round(from + (to - from) * out ** 2.5 * 0.8), random()];
      const [left, top, length] = [falls.x + aside + column, falls.top + lip, to - lip];
      // The water pales as it falls and takes in air.
      const clear = Math.round(length * (0.3 + strand * 0.6 - column / wide / 5));
      tile
        .rect(left, top, 1, length, pale)
        .rect(left, top, 1, clear, blue)
        .rect(left, top, 1, clear * (column < 0 ? 0.5 : 0.25), deep)
        .rect(left, top, 1, 1 + strand ** 2 * length * 0.12, pale);
    }
  }
}

/** Tiers of icicles that each hang over the next, from a cornice of snow. */
function frozenWater(tile: Tile, falls: Falls, [white, pale, blue, deep]: Waters): void {
  const random = seededRandom(falls.x);
  const girth = falls.foot - falls.top > 30 ? 5 : 3;
  for (const [from, to, aside, , wide] of sheetsOf(falls)) {
    const [x, fall, reach] = [falls.x + aside, to - from, Math.round(wide)];
    tile.rect(x - reach + 1, falls.top + from, reach * 2 - 1, fall, deep);
    for (const down of fall > 20 ? [0.5, 0] : [0]) {
      const top = falls.top + from + Math.round(fall * down);
      for (let left = x - reach - (down ? 2 : 0); left < x + reach - 1; left += girth) {
        const length = fall * (fall > 20 ? 0.34 + random() * 0.2 : 0.55 + random() * 0.4);
        for (let row = 0; row < length; row++) {
          const width = Math.ceil(girth * (1 - row / length));
          const start = left + ((girth - width) >> 1);
          tile.rect(start, top + row, width, 1, pale);
          if (width > 2) tile.dot(start, top + row, blue).dot(start + width - 2, top + row, white);
        }
        tile.oval(left + (girth >> 1), top - between(random, 0, 1), girth >> 1, 1, white);
      }
    }
  }
}

/** Billows of mist that thin as they climb the rock on either side of the water. */
function mist(tile: Tile, { x, top, foot }: Falls, veil: Colour): void {
  const drop = foot - top;
  const known = new Map<Colour, Colour>();
  for (const reach of [0.62, 0.42]) {
    const half = Math.round(drop * reach);
    for (let column = -half; column <= half; column++) {
      const billow = Math.abs(Math.sin((column + half) / 3)) * drop * 0.06;
      const height = Math.sqrt(1 - (column / half) ** 2) * half * 0.36 + billow;
      for (let y = foot - Math.round(height); y < foot + 1; y++) {
        const colour = tile.at(x + column, y);
        if (colour === CLEAR) continue;
        if (!known.has(colour)) known.set(colour, mix(colour, veil, 0.4));
        tile.dot(x + column, y, known.get(colour)!);
      }
    }
  }
}

/** The rock, the pool and the body of the water, which in winter hangs as ice. */
export function cliff(tile: Tile, falls: Falls): void {
  const { x, top, foot } = falls;
  const drop = foot - top;
  const size = drop / LIP.drop;
  const waters = watersOf(tile);
  tile.draw(x - Math.round(LIP.x * size), top - Math.round(LIP.top * size), gorgeRock(tile, size));
  if (!isWinter(tile)) mist(tile, falls, 0xe0f8fc);
  pool(tile, falls, waters);
  (isWinter(tile) ? frozenWater : fallingWater)(tile, falls, waters);
  if (size >= 1) crag(tile, [x - 30, foot, 11, 8], rockOf(tile), MOSS);
  if (tile.night)
    castLight(tile, {
      x,
      y: foot - drop * 0.3,
      radiusX: drop * 0.85,
      strength: 0.7,
      glare: ELECTRIC,
    });
}

/** The pool's outflow, which winds off behind the near bank. */
export function brook(tile: Tile, { x, foot }: Falls): void {
  const [white, pale, blue, deep] = watersOf(tile);
  for (let row = 0; row < 10; row++) {
    const [left, y, width] = [x - 10 + Math.sin(row / 2) * 3 - row, foot + 8 + row, 14 + row];
    if (row > 1) tile.rect(left - 2, y, width + 3, 1, rockOf(tile).deep).dot(left - 1, y, deep);
    tile.rect(left, y, width, 1, isWinter(tile) ? pale : blue);
    if (row % 2) tile.rect(left + 2 + ((row * 5) % 7), y, 6, 1, row < 4 ? white : pale);
  }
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
