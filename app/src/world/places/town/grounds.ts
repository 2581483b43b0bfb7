// The ground of the grander places: dressed stone, what stands on it, and a hedge.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Pixels } from '../../pixels/Pixels';
import { outlined } from '../terrain/carving';
import { shade } from '../terrain/daylight';
import { rowsOf } from '../terrain/drawing';
import { along } from '../terrain/land';
import { under } from '../terrain/lights';
import { isWinter, SNOW, tinted } from '../terrain/seasonal';
import type { Tile } from '../Tile';

interface Flagstones {
  top: number;
  /** The height of each course, from far to near. */
  courses: readonly number[];
  /** Must divide the tile's width. */
  slab: 8 | 16 | 32 | 64;
  tones: Ramp;
}

/** Slabs of uneven colour with sunlit edges, which darken toward the viewer. */
export function flagstones(tile: Tile, random: Random, spec: Flagstones): void {
  const { top, courses, slab } = spec;
  const dry = isWinter(tile) ? tinted(spec.tones, 0xb4c4f0, 0.6) : spec.tones;
  let y = top;
  courses.forEach((height, course) => {
    const {
      light,
      base,
      shade: joint,
    } = tinted(dry, dry.deep, (course / courses.length) ** 2 * 0.6);
    const faces = [base, base, mix(base, light, 0.55), mix(base, joint, 0.3)];
    for (let x = (course * slab * 3) / 8 + 3, end = x + tile.width; x < end; x += slab) {
      const face = faces[between(random, 0, 3)]!;
      for (let row = 0; row < height - 1; row++)
        tile.rect(x - row, y + row, slab, 1, face).dot(x - row, y + row, joint);
      if (height > 3) tile.rect(x + (slab >> 1), y, slab >> 1, 1, light);
    }
    y += height;
    tile.rect(0, y - 1, tile.width, 1, joint);
  });
}

/** By day, a shadow on level ground. It leans left as it comes nearer, away from the sun. */
export function groundShadow(tile: Tile, x: number, y: number, width: number, rows: number): void {
  if (!tile.night) for (let row = 0; row < rows; row++) shade(tile, x - row * 2, y + row, width);
}

/** Outlines a picture as the walkers are, and stands its middle on column `x`. */
export function standOutlined(tile: Tile, x: number, foot: number, picture: Pixels): void {
  const inked = under(starlit, tile.night, outlined(picture, 0x241830, 0.8));
  tile.draw(x - (inked.width >> 1), foot - inked.height + 1, inked);
}

const SPRAYS = [
  '.....ll.l..... ...lbbllbll... ..bbbbbbbbll.. .bbsbbsbbbbbl. bsbssbssbsbbbb sdsdssdsdssbsb dddsdddddsdsds dddddddddddddd dddddddddddddd',
  '..l..l.... .bll.bll.. bbbbsbbbl. sbsbbsbbbl dsdssdssbs dddddddsdd dddddddddd',
].map(rowsOf);

const BOX: Ramp = { light: 0x5c9c50, base: 0x35744a, shade: 0x245446, deep: 0x18383c };
const HEDGES: Record<Season, readonly [leaves: Ramp, bloom: Colour]> = {
  spring: [{ ...BOX, light: 0x84b858 }, 0xffa8cc],
  summer: [BOX, 0xfff0c8],
  autumn: [{ light: 0xd8843c, base: 0x9c4838, shade: 0x68303c, deep: 0x3c2238 }, 0xffc040],
  winter: [BOX, 0xe4503c],
};

export function hedgeFringe(tile: Tile): void {
  const random = seededRandom(11);
  const [{ light: l, base: b, shade: s, deep: d }, bloom] = HEDGES[tile.season];
  tile.rect(0, 117, tile.width, 3, d);
  along(random, [7, 11], (x) => {
    const kind = between(random, 0, 1);
    const y = 113 + kind + Math.round(Math.sin((x * Math.PI) / 64 + 5.3) * 1.4);
    tile.stamp(
      x,
      y,
      SPRAYS[kind]!,
      isWinter(tile) ? { l: SNOW.light, b: SNOW.shade, s, d } : { l, b, s, d },
    );
    if (x % 3 === 0) tile.stamp(x + 3, y + 2, ['.x.', 'xox', '.x.'], { x: bloom, o: 0xffd050 });
  });
}
