// How the year shows where no snow falls.
import { seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../pixels/colour';
import { boughs } from '../terrain/broadleaves';
import { stand } from '../terrain/drawing';
import { blooms, flowerBeds, tuft } from '../terrain/ground';
import type { Span } from '../terrain/land';
import { LAMP, LAMP_CORE } from '../terrain/lights';
import { BLOSSOM, GINKGO, isWinter, tinted } from '../terrain/seasonal';
import { BARK, foliage } from '../terrain/trees';
import type { Tile } from '../Tile';

/** The light of each season: bleaching in summer, amber in autumn and cold in winter. */
const CASTS: Record<Season, [Colour, number]> = {
  spring: [0xffffff, 0],
  summer: [0xfff4b0, 0.26],
  autumn: [0xe0702c, 0.2],
  winter: [0xa8a8dc, 0.36],
};
export const inSeason = (tile: Tile, tones: Ramp): Ramp => tinted(tones, ...CASTS[tile.season]);

export const SAND: Ramp = { light: 0xfbdcae, base: 0xf3c583, shade: 0xe0a468, deep: 0xc4845c };
const POPPIES = [0xffa02c, 0xffe04a, 0xe060c0, 0x9c7cf0];
const SAGE: Ramp = { light: 0xc4dc8c, base: 0x8cbc70, shade: 0x5c9468, deep: 0x44705c };

/** Scrub that greens after the winter's rain, turns gold in autumn, and is twigs in between. */
export function scrub(tile: Tile, x: number, foot: number, radius: number): void {
  const rise = Math.round(radius * 0.6);
  if (tile.season === 'summer' || isWinter(tile))
    tuft(tile, x, foot, rise + 2, inSeason(tile, SAND).deep);
  else
    foliage(
      tile,
      seededRandom(x),
      x,
      foot - rise,
      radius,
      rise,
      tile.season === 'spring' ? SAGE : GINKGO,
    );
}

const WILLOW = { spring: BLOSSOM, summer: SAGE, autumn: GINKGO };

export function desertWillow(tile: Tile, x: number, foot: number, height: number): void {
  const radius = Math.round(height * 0.32);
  const y = foot - height + radius;
  tile.rect(x - (height >> 5), y, 1 + (height >> 4), foot - y, BARK.shade);
  if (tile.season === 'winter') boughs(tile, x, y, radius, radius, false);
  else foliage(tile, seededRandom(x), x, y, radius + 1, radius, WILLOW[tile.season]);
}

/** For a few weeks of spring, the sand is a carpet of flowers. */
export function superbloom(tile: Tile, drifts: number, rows: Span): void {
  if (tile.season !== 'spring') return;
  flowerBeds(tile, drifts >> 1, rows, POPPIES);
  blooms(tile, drifts >> 1, rows, POPPIES);
}

/** Candles in paper bags, set out along a wall for the long nights. */
export function luminarias(
  tile: Tile,
  night: boolean,
  from: number,
  to: number,
  foot: number,
): void {
  const bag = night ? { a: LAMP, b: LAMP_CORE } : { a: 0xc88c50, b: 0xffe0a0 };
  for (let x = from; x < to && isWinter(tile); x += 7) stand(tile, x, foot, 'aaa aba aba', bag);
}
