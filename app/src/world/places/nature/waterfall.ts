// A stream that falls from a notch in a cliff, breaks on a ledge, and falls again into a pool.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { bush } from '../terrain/broadleaves';
import { paintFrames } from '../terrain/drawing';
import { boulder } from '../terrain/land';
import { isWinter, turf } from '../terrain/seasonal';
import { ICE } from '../terrain/water';
import type { Tile } from '../Tile';

const CRAG: Ramp = { light: 0xbcc4b8, base: 0x8e9ca0, shade: 0x667888, deep: 0x44546c };
/** Wet and dark, so that ice and snow stand out from it. */
const WINTER_CRAG: Ramp = { light: 0x686c94, base: 0x545880, shade: 0x44486c, deep: 0x343858 };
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
  const rock = isWinter(tile) ? WINTER_CRAG : CRAG;
  const moss = turf(tile, MOSS);
  tile.rect(x - drop * 0.3, top + 1, drop * 0.6, drop, rock.deep);
  // Buttresses of rock, from the tall ones at the back to the low ones in front.
  for (let y = top - (course >> 1); y < foot - 2; y += course + between(random, 1, course >> 1)) {
    for (const side of [-1, 1]) {
      const reach = drop * (0.5 + random() * 0.25);
      for (let out = Math.round(drop * 0.1 + Math.max(0, y - top) * 0.17); out < reach;) {
        const width = between(random, course, course * 2);
        const left = side < 0 ? x - out - width : x + out + 1;
        const head =
          y + between(random, -course >> 1, course >> 1) + Math.round(out ** 2 / (drop * 2));
        const [mossy, peak] = [
          random() < (isWinter(tile) ? 0.22 : 0.6),
          between(random, 1, width >> 1),
        ];
        for (let column = 0; column < width; column++) {
          const crest = head + Math.floor(Math.abs(column - peak) ** 2 / (width * 1.2));
          const face =
            column === 0
              ? rock.light
              : column <= peak + 1
                ? rock.base
                : column < width - 2
                  ? rock.shade
                  : rock.deep;
          tile
            .rect(left + column, crest, 1, foot - crest, face)
            .dot(left + column, crest, rock.light);
          if (mossy && crest < foot)
            tile
              .rect(left + column, crest, 1, isWinter(tile) ? 2 : 1 + ((column * 5) % 3), moss.base)
              .dot(left + column, crest - 1, moss.light);
        }
        out += width - 1;
      }
    }
  }
  for (const [across, down] of [
    [-0.52, 0.3],
    [0.56, 0.5],
    [-0.62, 0.95],
  ] as const) {
    if (isWinter(tile)) break;
    bush(
      tile,
      x + Math.round(drop * across),
      top + Math.round(drop * down),
      Math.round(drop / 6),
      MOSS,
    );
  }
  const [wide, deep] = [Math.round(drop * 0.62), Math.round(drop / 11)];
  const [rim, pool] = isWinter(tile) ? [ICE[0]!, ICE[2]!] : [0x8fdcf0, 0x3fa4d4];
  tile.oval(x, foot + 1, wide, deep, pool).oval(x, foot, wide >> 1, deep - 1, rim);
  for (const side of [-1, 1]) boulder(tile, x + side * (wide - 1), foot + deep, deep + 1, rock);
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
      : [0xffffff, 0xb4ecfa, frozen ? 0x74d0f0 : 0x5cc0e8];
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
            const streak = frozen ? column % 5 === 0 && fallen < 0.5 : beat < 2 + fallen * 6;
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
