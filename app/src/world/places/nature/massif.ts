// Mountains with drawn skylines. Their relief is worked out once, and each season only colours it.
import { between, seededRandom, type Random } from '@core/random';
import { CLEAR, glow, mix, type Colour } from '../../pixels/colour';
import { Pixels } from '../../pixels/Pixels';
import { TILE_WIDTH } from '../place';
import type { Tile } from '../Tile';
import { through, type Corners } from '../terrain/contours';

export interface Summit {
  /** Its skyline, as columns and rows. */
  ridge: Corners;
  /** The edge between its shaded and sunlit faces, as rows and columns. */
  spine: Corners;
}

/** A colour for each facing, in the order of the constants below. */
type Facings = readonly [Colour, Colour, Colour, Colour];
const [SUNLIT, SLANTED, SHADED, SUNKEN] = [0, 1, 2, 3];
/** How much further down the snow reaches on each facing. Sunken rock is too steep to hold it. */
const SNOW_REACH = [0, 6, 3, -28];

export interface RangeTones {
  rock: Facings;
  snow: Facings;
  /** The air in the valley, which the foot of the range fades into. */
  haze: Colour;
}

export const MOONLIT_RANGE: RangeTones = {
  rock: [glow(0x4c5c9c), glow(0x3a4888), glow(0x2a3470), glow(0x20285c)],
  snow: [glow(0xc0d4fa), glow(0x8ca0dc), glow(0x5c6eb4), glow(0x46549c)],
  haze: glow(0x4460a4),
};

/** A zigzag wedge of `facing` that falls from `x`, `y`, over the `face` that it lies on. */
function gully(
  relief: Pixels,
  random: Random,
  [x, y, rows]: readonly [number, number, number],
  lean: number,
  [face, facing]: readonly [number, number],
): void {
  let [edge, pace] = [x, lean];
  for (let row = 0; row < rows; row++) {
    if (row % 3 === 0) pace = lean * (row % 6 ? 0.1 : 1.6) + random() * 0.6 - 0.3;
    edge += pace;
    const width = 1 + Math.min(row * 0.42, (rows - row) * 0.8);
    for (let column = 0; column < width; column++)
      if (relief.at(edge - column, y + row) === face) relief.dot(edge - column, y + row, facing);
  }
}

function carve(relief: Pixels, { ridge, spine }: Summit): void {
  const random = seededRandom(ridge[0]! + 500);
  const [skyline, edge] = [through(ridge, 1.2), through(spine, 1.5)];
  const [left, right, top, foot] = [ridge[0]!, ridge.at(-2)!, spine[0]!, relief.height];
  const summit = edge(top);
  for (let y = top - 1, from = summit, to = summit; y < foot; y++) {
    const lip = to;
    while (from > left && skyline(from - 1) <= y) from--;
    while (to < right && skyline(to + 1) <= y) to++;
    relief.rect(from, y, edge(y) - from, 1, SHADED).rect(edge(y), y, to - edge(y), 1, SUNLIT);
    // A darker edge keeps sunlit snow apart from a cloud behind it.
    relief.rect(lip, y, to - lip + 1, 1, SHADED);
  }
  for (let y = top + 4; y < foot - 8; y += between(random, 7, 11)) {
    const rows = between(random, 9, 13) + ((y - top) >> 2);
    gully(relief, random, [edge(y) + 2, y, rows], 0.6, [SUNLIT, SLANTED]);
    gully(relief, random, [edge(y) - 1, y + 2, rows], -0.6, [SHADED, SUNKEN]);
  }
  for (let x = left + 6; x < right - 4; x += between(random, 5, 9)) {
    const start = [x, skyline(x) + between(random, 1, 4), between(random, 10, 22)] as const;
    if (x > summit) gully(relief, random, start, 0.3, [SUNLIT, SLANTED]);
    else gully(relief, random, start, -0.35, [SHADED, SUNKEN]);
  }
}

/** Gives the painter of `summits`, listed from far to near, which stand on row `foot`. */
export function massif(
  summits: readonly Summit[],
  foot: number,
): (tile: Tile, tones: RangeTones, snowLine: number) => void {
  let relief: Pixels | undefined;
  return ({ cells, night }, { rock, snow, haze }, snowLine) => {
    if (!relief) {
      relief = new Pixels(TILE_WIDTH, foot, true);
      for (const summit of summits) carve(relief, summit);
    }
    const facings = relief.cells;
    const ragged = through([0, snowLine, TILE_WIDTH, snowLine], foot / 16);
    const edges = Array.from({ length: TILE_WIDTH }, (_, x) => ragged(x));
    for (let y = 0; y < foot; y++) {
      const thickness = Math.max(0, Math.floor((y / foot - 0.62) * 14)) * 0.1;
      const hazed = (colour: Colour): Colour =>
        night ? glow(mix(colour, haze, thickness)) : mix(colour, haze, thickness);
      const [bare, white] = [rock.map(hazed), snow.map(hazed)];
      for (let x = 0, offset = y * TILE_WIDTH; x < TILE_WIDTH; x++, offset++) {
        const facing = facings[offset]!;
        if (facing !== CLEAR)
          cells[offset] = (y < edges[x]! + SNOW_REACH[facing]! ? white : bare)[facing]!;
      }
    }
  };
}
