// A stream that falls from a notch in a cliff, breaks on a ledge, and falls again into a pool.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { paintFrames } from '../terrain/drawing';
import { boulder } from '../terrain/land';
import { isWinter, turf } from '../terrain/seasonal';
import { ICE } from '../terrain/water';
import type { Tile } from '../Tile';

const CRAG: Ramp = { light: 0xbcc4b8, base: 0x8e9ca0, shade: 0x667888, deep: 0x44546c };
export const MOSS: Ramp = { light: 0x7fb34c, base: 0x55a548, shade: 0x2f7a48, deep: 0x1c5042 };

/** `x` is the middle of the water. All other measures are shares of the drop. */
export interface Falls {
  x: number;
  top: number;
  foot: number;
}

export function cliff(tile: Tile, { x, top, foot }: Falls): void {
  const random = seededRandom(x);
  const drop = foot - top;
  const course = Math.max(3, Math.round(drop / 7));
  const moss = turf(tile, MOSS);
  tile.rect(x - drop * 0.3, top + 1, drop * 0.6, drop, CRAG.deep);
  for (let y = top - (course >> 1); y < foot; y += course) {
    for (const side of [-1, 1]) {
      const reach = drop * 0.42 + (y - top) * 0.4 + between(random, -2, 2);
      for (let out = Math.round(drop * 0.1 + Math.max(0, y - top) * 0.16); out < reach;) {
        const width = between(random, course, course * 2);
        const [left, head] = [side < 0 ? x - out - width : x + out + 1, y + between(random, -1, 1)];
        tile.rect(left, head + 1, width, course + 1, CRAG.deep);
        tile.rect(left, head + 1, width - 1, course - 1, CRAG.shade);
        tile.rect(left, head + 1, width * 0.6, course - 2, side < 0 ? CRAG.base : CRAG.shade);
        tile.rect(left + 1, head, width - 2, 1, side < 0 ? CRAG.light : CRAG.base);
        const [mossy, hang] = [random() < 0.45 || y < top, between(random, 1, course - 1)];
        if (mossy)
          tile
            .rect(left, head - 1, width - 1, 2, moss.base)
            .rect(left + 1, head - 1, width >> 1, 1, moss.light)
            .rect(left + 2, head + 1, 1, hang, moss.shade);
        out += width;
      }
    }
  }
  const [wide, deep] = [Math.round(drop * 0.62), Math.round(drop / 11)];
  const [rim, pool] = isWinter(tile) ? [ICE[0]!, ICE[2]!] : [0x8fdcf0, 0x3fa4d4];
  tile.oval(x, foot + 1, wide, deep, pool).oval(x, foot, wide >> 1, deep - 1, rim);
  for (const side of [-1, 1]) boulder(tile, x + side * (wide - 1), foot + deep, deep + 1, CRAG);
}

/** In winter it hangs as ice, and keeps still. */
export function waterfall({ x, top, foot }: Falls): Mover {
  const drop = foot - top;
  const [middle, ledge] = [Math.round(drop * 0.42), Math.round(drop * 0.42)];
  // Each sheet of water: its first and last row, and half its width at each.
  const sheets = [
    [ledge, drop, drop * 0.17, drop * 0.27],
    [0, ledge, drop * 0.09, drop * 0.13],
  ] as const;
  const frames = (night: boolean, season: Season): Pixels[] => {
    const frozen = season === 'winter';
    const [white, pale, blue] = night
      ? [glow(0xc4e0f8), glow(0x7caae0), glow(0x4a78bc)]
      : [0xffffff, 0xb4ecfa, frozen ? 0x8cc4ec : 0x5cc0e8];
    return paintFrames(frozen ? 1 : 4, middle * 2 + 1, drop + 3, (frame, step) => {
      for (const [from, to, narrow, wide] of sheets) {
        for (let row = from; row < to; row++) {
          const fallen = (row - from) / (to - from);
          const half =
            Math.round(narrow + (wide - narrow) * Math.sqrt(fallen)) - (row === from ? 1 : 0);
          for (let column = -half; column <= half; column++) {
            const strand = Math.round((column / (half + 1)) * wide * 0.8) + 40;
            const beat = (row + strand * strand * 5 + 16 - step * 4) % 16;
            const icicle = 0.55 + ((column * column * 7 + column + 9) % 5) / 9;
            if (frozen && fallen > icicle) continue;
            const streak = frozen ? column % 3 === 0 : beat < 2 + fallen * 6;
            const lit = Math.abs(column) === half || strand % 3 === 0;
            frame.dot(middle + column, row, row === from + 1 || streak ? white : lit ? pale : blue);
          }
        }
        const size = drop > 20 ? 2 : 1;
        for (let puff = -Math.round(wide) - 1; puff <= wide + 2 && !frozen; puff += size + 1) {
          const heave = (puff + step + 40) % 4;
          frame
            .oval(middle + puff, to, size, size - 1, pale)
            .oval(middle + puff, to - 1 - (heave >> 1), size, heave ? size - 1 : size, white);
        }
      }
    });
  };
  return { x: x - middle, y: top, frameMs: 130, frames };
}
