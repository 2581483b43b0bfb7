// The desert's floor through the year.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Ramp } from '../../../pixels/colour';
import { stand } from '../../terrain/drawing';
import { along, fillBelow, rolling, scatter, type Span } from '../../terrain/land';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { RED_ROCK } from './rocks';

/** Bleached in summer, amber in autumn and cold in winter. */
const SANDS: Record<Season, Ramp> = {
  spring: { light: 0xfcd8a0, base: 0xf0b47c, shade: 0xd8906c, deep: 0xb47078 },
  summer: { light: 0xffdc94, base: 0xf8c474, shade: 0xe49c5c, deep: 0xc07868 },
  autumn: { light: 0xf8c07c, base: 0xe89c5c, shade: 0xcc7854, deep: 0xa05860 },
  winter: { light: 0xf4d8c4, base: 0xe0b49c, shade: 0xc09090, deep: 0x94749c },
};

const MOONLIT_SAND: Ramp = { light: 0xe8d8e0, base: 0xd4bcc8, shade: 0xb49cb8, deep: 0x8470a0 };

/** Orange would turn to mud by night, so the moon is given a paler sand to light. */
export const sandOf = (tile: Tile): Ramp => (tile.night ? MOONLIT_SAND : SANDS[tile.season]);

/** Green after the winter's rain, straw in summer, then gold, and silver with frost. */
const SCRUB: Record<Season, Ramp> = {
  spring: { light: 0xc4dc7c, base: 0x7cac5c, shade: 0x4c8058, deep: 0x345450 },
  summer: { light: 0xe8d890, base: 0xa8a060, shade: 0x787450, deep: 0x545048 },
  autumn: { light: 0xffe060, base: 0xe8ac30, shade: 0x98743c, deep: 0x604840 },
  winter: { light: 0xffffff, base: 0xb0c0cc, shade: 0x74849c, deep: 0x4c5474 },
};

export const scrub = (tile: Tile, x: number, foot: number, height: number): void =>
  blades(tile, x, foot, height, SCRUB[tile.season]);

export type Dune = readonly [x: number, crest: number, reach: number];

/** A winding crest parts the sunlit slope from the shaded slip face on its left. */
export function dune(tile: Tile, [x, crest, reach]: Dune, foot: number): void {
  const sand = sandOf(tile);
  for (let y = crest; y < foot; y++) {
    const share = (y - crest + 1) / (foot - crest);
    const half = Math.round(reach * share);
    const ridge = Math.round((Math.sin(share * 4.4) * 0.16 + share * 0.1) * reach);
    const lee = Math.round(reach * share ** 0.7);
    tile.rect(x - lee, y, lee + ridge, 1, mix(sand.shade, sand.deep, 0.22));
    tile
      .rect(x + ridge, y, lee * 1.3 - ridge, 1, sand.base)
      .rect(x + ridge, y, 3 + half * 0.5, 1, sand.light);
  }
}

const POPPIES = [
  { base: 0xc894e4, light: 0xe4c0f8 },
  { base: 0xf478ac, light: 0xffb0cc },
  { base: 0xffa030, light: 0xffd850 },
] as const;

/** For a few weeks of spring, flowers lie over the sand in drifts: lilac, pink, and gold nearest. */
export function superbloom(tile: Tile, [top, bottom]: Span): void {
  // They close at dusk.
  if (tile.season !== 'spring' || tile.night) return;
  const random = seededRandom(top);
  const depth = Math.round((bottom - top) / 3);
  const leaves = mix(SCRUB.spring.base, SCRUB.spring.light, 0.4);
  fillBelow(tile, rolling(random, top + depth * 0.5, depth * 0.3, 3), bottom + 4, leaves);
  for (let rank = 0; rank < 3; rank++)
    along(random, [26, 40], (x) => {
      const { base, light } = POPPIES[Math.min(2, rank + (x % 3 ? 0 : 1))]!;
      const [reach, foot] = [between(random, 15, 22), top + depth * (rank + 1) - (x & 1)];
      for (let step = -reach; step < reach; step += 2) {
        const rise = Math.ceil(depth * (1 - (step / reach) ** 2)) + between(random, 0, 1);
        const left = x + rank * 11 + step;
        tile.rect(left, foot - rise, 2, rise, base).rect(left, foot, 2, 1, SCRUB.spring.base);
        if (step % 3) tile.rect(left, foot - rise + (step & 2 ? 0 : rise >> 1), 2, 1, light);
      }
    });
}

const POPPY = '..pP... .qpPpP. ppqypPP qqyyyp. .pqyqp. .qq.qq. ...e.e. .e.ee.. ..ee...';

/** Spring's nearest flowers, in clumps along the foot of the scene. */
export function poppies(tile: Tile, columns: readonly number[]): void {
  if (tile.season !== 'spring') return;
  for (const x of columns)
    POPPIES.forEach(({ base, light }, at) =>
      stand(tile, x + at * 6, tile.height - 1 + (((x + at * 2) % 3) - 1) * 2, POPPY, {
        p: base,
        P: light,
        q: mix(base, 0x782858, 0.4),
        y: 0xffe060,
        e: SCRUB.spring.shade,
      }),
    );
}

/** Hard ground from row `top` down, with a dusty track between two `track` rows. */
export function desertFloor(tile: Tile, random: Random, top: number, track: Span): void {
  const sand = sandOf(tile);
  const wander = (track[1] - track[0]) / 9;
  const [far, near] = [rolling(random, track[0], wander, 3), rolling(random, track[1], wander, 4)];
  fillBelow(tile, rolling(random, top, 1, 4), tile.height, sand.base);
  for (let x = 0; x < tile.width; x++) {
    tile.rect(x, far(x), 1, near(x) - far(x), sand.light);
    if (x % 32 < 25) tile.dot(x, far(x) - 1, sand.shade);
    if (wander < 1) continue;
    if ((x + 9) % 64 < 46) tile.dot(x, far(x) + 4, sand.base);
    if ((x + 40) % 64 < 52) tile.rect(x, near(x) - 4, 1, x % 16 < 9 ? 2 : 1, sand.base);
  }
  scatter(random, (track[1] - top) >> 1, [top + 3, track[1]], (x, y) =>
    tile
      .rect(x - 1, y, 4, 1, sand.shade)
      .rect(x + 1, y - 1, 2, 1, y < track[0] ? sand.light : sand.base),
  );
}

/** The broken rim of a wash, in shadow along the foot of the scene. */
export function ledge(tile: Tile, height: number): void {
  const random = seededRandom(height);
  const rock = RED_ROCK[tile.season];
  fillBelow(
    tile,
    rolling(random, tile.height - height * 0.8, 1, 5),
    tile.height,
    sandOf(tile).shade,
  );
  along(random, [8, 19], (x) => {
    const [rise, width] = [between(random, height >> 1, height - 1), between(random, 13, 22)];
    const top = tile.height - rise;
    for (let row = 0; row < rise; row++)
      tile.rect(
        x - Math.min(row, 3),
        top + row,
        width + Math.min(row, 2) * 2,
        1,
        row > 2 ? rock.deep : rock.shade,
      );
    tile.rect(x + 2, top, width - 2, 1, rock.base).rect(x + width - 4, top + 1, 6, 1, rock.base);
  });
}
