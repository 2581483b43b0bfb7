// Shrubs and hedges. Each has a seed of its own.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../pixels/colour';

import { GRASS } from '../terrain/ground';
import { along } from '../terrain/land';
import { BLOSSOM, isWinter, MAPLE, SNOW, tinted, turf } from '../terrain/seasonal';
import { foliage } from '../terrain/trees';
import type { Tile } from '../Tile';
import { shadeOval } from '../terrain/shapes';

const OAK: Ramp = { light: 0xbce060, base: 0x68b448, shade: 0x388850, deep: 0x205850 };
export const BOX: Ramp = { light: 0x7cc058, base: 0x44944c, shade: 0x286c4c, deep: 0x1a4848 };
export const WOOD: Ramp = { light: 0xc89058, base: 0x94603c, shade: 0x643e38, deep: 0x3c2834 };
const SNOWED_BOX: Ramp = { light: SNOW.light, base: SNOW.shade, shade: 0x386878, deep: 0x24445c };

/** A cherry's, in each season that has any. */
export const CHERRY_LEAVES: Partial<Record<Season, Ramp>> = {
  spring: BLOSSOM,
  summer: OAK,
  autumn: MAPLE,
};

/** Autumn's gold would turn to mud under the moon. */
export const lawnTones = (tile: Tile): Ramp =>
  tile.night && tile.season === 'autumn' ? tinted(GRASS, 0x98808c, 0.55) : turf(tile, GRASS);

const boxIn = ({ season }: Tile): Ramp =>
  season === 'winter' ? SNOWED_BOX : season === 'autumn' ? tinted(BOX, 0x786828, 0.4) : BOX;

export function shrub(tile: Tile, x: number, foot: number, radius: number, blossom?: Colour): void {
  const rise = Math.round(radius * 0.7);
  shadeOval(tile, [x - 2, foot + 1, radius + 1, 1]);
  foliage(tile, seededRandom(x), x, foot - rise, radius, rise, boxIn(tile));
  if (!blossom || tile.season === 'autumn' || isWinter(tile)) return;
  for (let head = 0; head < radius; head++) {
    const out = Math.sqrt((head + 0.5) / radius) * 0.85;
    const left = x + Math.cos(head * 2.4) * out * radius;
    const top = foot - rise - 1 + Math.sin(head * 2.4) * out * rise;
    tile.rect(left, top, 2, 2, blossom).dot(left + 1, top, mix(blossom, 0xffffff, 0.6));
  }
}

/** A clipped evergreen hedge all along the tile. */
export function hedge(tile: Tile, top: number, foot: number): void {
  const random = seededRandom(top);
  const {
    light: cap,
    base: body,
    shade: under,
  } = isWinter(tile) ? { ...SNOWED_BOX, base: 0x487488 } : boxIn(tile);
  tile.rect(0, top + 1, tile.width, foot - top, body).rect(0, foot - 3, tile.width, 4, under);
  along(random, [4, 7], (x) => {
    tile.oval(x, top + between(random, 1, 2), 3, 1, cap);
    tile.oval(x, foot - between(random, 2, 4), 2, 1, under);
    const y = top + between(random, 5, 7);
    tile.dot(x - 1, y - 1, under).rect(x, y, 2, 1, under);
  });
}
