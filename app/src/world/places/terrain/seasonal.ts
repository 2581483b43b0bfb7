// How materials turn with the year where winters are cold. Warm places choose their own colours.
import { between, pickOne, seededRandom } from '@core/random';
import { channels, CLEAR, mix, type Colour, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Tile } from '../Tile';
import { rolling, scatter, type Span } from './land';

export const SNOW: Ramp = { light: 0xffffff, base: 0xe8f1fc, shade: 0xc4d6f2, deep: 0x9db4e0 };
export const BLOSSOM: Ramp = { light: 0xffe6ee, base: 0xffb4cc, shade: 0xe686ae, deep: 0xac5c90 };
export const MAPLE: Ramp = { light: 0xffb84a, base: 0xf07c34, shade: 0xc84c38, deep: 0x86343e };
export const GINKGO: Ramp = { light: 0xffec80, base: 0xf6c43c, shade: 0xd6902e, deep: 0x966036 };
const NEW_LEAVES: Ramp = { light: 0xe4f58c, base: 0xaade62, shade: 0x72bc58, deep: 0x48905a };
const HOAR_FROST: Ramp = { light: 0xf4f6ff, base: 0x9c9cbc, shade: 0x74749c, deep: 0x585880 };
const HAZE = 0xb4cfe6;

export const isWinter = (tile: Tile): boolean => tile.season === 'winter';

export const tinted = (tones: Ramp, tint: Colour, share: number): Ramp => ({
  light: mix(tones.light, tint, share),
  base: mix(tones.base, tint, share),
  shade: mix(tones.shade, tint, share),
  deep: mix(tones.deep, tint, share),
});

/** Something green that covers the ground, given as it is in `summer`. */
export function turfColour({ season }: Tile, summer: Colour): Colour {
  if (season === 'summer') return summer;
  const [, green] = channels(summer);
  if (season === 'winter') return green > 205 ? SNOW.light : green > 170 ? SNOW.base : SNOW.shade;
  const [tint, share] = season === 'spring' ? [0xb4f078, 0.3] : [0xe0a040, 0.52];
  return mix(summer, mix(tint, 0x504038, Math.max(0, 200 - green) / 160), share);
}

export const turf = (tile: Tile, summer: Ramp): Ramp =>
  isWinter(tile)
    ? SNOW
    : {
        light: turfColour(tile, summer.light),
        base: turfColour(tile, summer.base),
        shade: turfColour(tile, summer.shade),
        deep: turfColour(tile, summer.deep),
      };

/** Leaves as they are in summer. With `haze`, from 0 to 1, they are far off. */
export type Leaves = Ramp & { haze?: number };

/** Neighbouring trees turn different colours, each by its `x`. */
export function leavesOf({ season }: Tile, summer: Leaves, x: number): Leaves {
  if (season === 'summer') return summer;
  const first = (x >> 1) % 3 !== 1;
  const tones = {
    spring: first === !summer.haze ? BLOSSOM : NEW_LEAVES,
    autumn: first ? MAPLE : GINKGO,
    winter: HOAR_FROST,
  }[season];
  return summer.haze ? { ...tinted(tones, HAZE, summer.haze), haze: summer.haze } : tones;
}

/** A roof's tones. Under snow only its eaves keep their colour. */
export const roofing = (tile: Tile, tones: Ramp): Ramp =>
  isWinter(tile) ? { ...SNOW, deep: tones.deep } : tones;

/** Lays snow on all that is open to the sky and thick enough to hold it. */
export function settleSnow(tile: Pixels): void {
  const { cells, width } = tile;
  const [first, clear] = [Math.max(width, tile.firstPainted()), CLEAR];
  // No snow settles below the last clear pixel, so the solid ground is passed over.
  const last = Math.min(cells.length - width * 3 - 1, cells.lastIndexOf(clear) + width);
  for (let offset = last; offset >= first; offset--) {
    if (cells[offset - width] !== clear || cells[offset] === clear) continue;
    if (cells[offset + width] === CLEAR || cells[offset + width * 2] === CLEAR) continue;
    if (cells[offset + width - 1] === CLEAR && cells[offset + width + 1] === CLEAR) continue;
    cells[offset] = SNOW.light;
    if (cells[offset + width * 3] !== CLEAR && offset % 7 < 5) cells[offset + width] = SNOW.base;
  }
}

/** Petals, fallen leaves or footprints, about `count` of them, over ground that is painted. */
export function litter(tile: Tile, count: number, rows: Span): void {
  const random = seededRandom(rows[0]);
  if (tile.season === 'summer') return;
  if (tile.season === 'winter') {
    scatter(random, count / 40, rows, (x, y) => {
      for (let step = 0; step < 6; step++) tile.rect(x + step * 4, y + (step % 2), 2, 1, SNOW.deep);
    });
    return;
  }
  const autumn = tile.season === 'autumn';
  const colours = autumn ? [MAPLE.base, MAPLE.shade, GINKGO.base] : [BLOSSOM.light, BLOSSOM.base];
  scatter(random, count / (autumn ? 6 : 9), rows, (x, y) => {
    for (let leaf = 0; leaf < 5; leaf++) {
      const [left, top] = [x + between(random, -5, 5), y + between(random, -1, 1)];
      tile.rect(left, top, autumn ? 2 : 1 + (leaf % 2), 1, pickOne(random, colours));
    }
  });
}

/** In winter, snow that was shovelled into a bank along row `y`. */
export function snowbank(tile: Tile, y: number, depth: number): void {
  if (!isWinter(tile)) return;
  const random = seededRandom(y);
  const [crest, foot] = [
    rolling(random, y, depth / 3, 9),
    rolling(random, y + depth, depth / 3, 7),
  ];
  for (let x = 0; x < tile.width; x++) {
    const [top, bottom] = [crest(x), foot(x)];
    tile.rect(x, top, 1, bottom - top, SNOW.light).dot(x, bottom, SNOW.shade);
  }
}
