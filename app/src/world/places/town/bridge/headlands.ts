// The land at each end of the bridge.
import type { Season } from '@core/seasons';
import { glow, mix, ramp, type Colour, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { carve, lettered } from '../../terrain/carving';
import { shade } from '../../terrain/daylight';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight, COLD, halo } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { moonlitLeaves } from '../../terrain/nightfall';
import { isWinter, SNOW, tinted } from '../../terrain/seasonal';
import { pine } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { harbourColours, LIGHTHOUSE } from './harbour';
import { CONCRETE } from './span';

const ROCK: Ramp = { light: 0xf0c498, base: 0xbc8c78, shade: 0x7c6480, deep: 0x4c4468 };
const MOONLIT_ROCK: Ramp = {
  light: glow(0x7c88c0),
  base: glow(0x484c88),
  shade: glow(0x2c2c60),
  deep: glow(0x181c44),
};
const SLOPES: Record<Season, Ramp> = {
  spring: { light: 0xc0e470, base: 0x84c458, shade: 0x4c9460, deep: 0x347060 },
  summer: { light: 0xa8d060, base: 0x68ac50, shade: 0x3c8058, deep: 0x286050 },
  autumn: { light: 0xf8cc68, base: 0xd89c48, shade: 0x9c6c54, deep: 0x704c50 },
  winter: { ...SNOW, shade: 0xa8bce4 },
};

/** Rock is `l`, `b`, `s` and `d`, turf is the same in capitals, and `f` is surf. */
export function landColours(tile: Tile, haze = 0): Palette {
  const turf = tinted(SLOPES[tile.season], 0x8cacdc, haze);
  const { light, base, shade: dim, deep } = tile.night ? moonlitLeaves(turf) : turf;
  const rock = tile.night ? MOONLIT_ROCK : tinted(ROCK, 0x8cacdc, haze);
  return { ...lettered(rock), L: light, B: base, S: dim, D: deep, f: SNOW.base };
}

const FAR_HEADLAND = `
  56,36
  S 0,33 4,27 9,24 15,14 20,10 23,4 28,1 33,2 36,6 41,8 45,14 47,20 51,25 53,33
  B+ 27,0 42,0 56,30 44,29 40,22 35,19 33,13 29,9
  L+ 30,0 36,3 37,9 34,7
  L+ 38,5 46,10 48,19 44,17 41,12
  L+ 47,20 54,24 53,29 49,26
  S+ 35,8 38,9 42,18 46,22 41,22 37,15
  B+ 14,13 20,9 21,15 25,21 17,20 12,22
  D+ 0,33 8,26 11,28 17,25 24,27 30,24 36,29 44,33
  b 24,35 27,32 35,31 43,31 47,29 52,30 55,35
  s 4,35 8,32 15,31 21,32 27,31 31,31 30,35
  l 48,29 52,30 54,34 50,33
  s 41,31 45,31 46,34 40,34
  d# 3,34 52,1
  f# 8,35 12,1 27,35 9,1 42,35 14,1`;

/** Its foot is on row `foot`, and the bridge comes ashore on column `x`. */
export function farHeadland(tile: Tile, x: number, foot: number, size: number): void {
  const land = carve(FAR_HEADLAND, landColours(tile, 0.3), size);
  tile.draw(x - Math.round(38 * size), foot - land.height, land);
}

const POINT = `
  94,46
  b 1,44 5,39 9,37 11,29 22,24 80,24 84,28 84,34 88,37 92,44
  s 1,44 5,39 9,37 11,29 15,28 14,36 11,44
  l 20,28 25,28 26,35 22,38 21,33
  s 26,28 35,28 33,36 29,44 22,44 26,37
  l 39,31 45,31 47,39 43,42 42,36
  s 47,30 58,28 55,36 52,44 45,44 48,39
  l 62,27 67,27 68,35 64,37
  s 68,27 75,27 73,36 70,44 64,44 69,36
  l 79,25 84,28 84,34 88,37 90,42 84,39 80,33
  d/ 27,31 27,36 24,41
  d/ 49,32 49,39 47,42
  d/ 70,29 70,36 67,41
  s/ 14,37 20,38
  s/ 34,38 41,39
  s/ 56,37 62,38
  s/ 75,34 80,35
  s 30,45 33,41 38,40 42,45
  l 37,40 40,41 43,45 38,44
  s 72,45 75,40 79,39 83,45
  l 78,39 81,40 84,45 80,44
  D 22,14 36,9 60,23 81,24 82,27 75,29 68,28 60,31 53,31 45,34 37,32 29,32 22,28
  S 22,10 28,6 37,5 46,9 55,16 62,21 80,22 83,26 75,27 68,26 60,29 53,29 45,32 37,30 29,30 22,26
  B 30,6 37,5 46,9 55,16 62,21 80,22 83,26 75,26 68,25 60,28 53,27 45,30 38,27 31,22
  L 40,6 46,9 55,16 62,21 80,22 83,26 76,24 66,24 60,26 56,23 48,14
  L 40,25 50,25 46,28
  d# 2,43 28,1 43,43 29,1 84,43 8,1
  f# 0,44 12,1 17,44 13,1 28,45 17,1 44,44 9,1 58,44 14,1 70,45 17,1 85,44 9,1`;

/** The near headland, with its left end on column `x`. */
export function nearHeadland(tile: Tile, x: number, foot: number, size: number): void {
  const land = carve(POINT, landColours(tile), size);
  tile.draw(x, foot - land.height, land);
}

const HOUSE = `
  .....L.....
  ....kWL....
  ...kWwWL...
  ..kWwgwWL..
  .kWwwgwwWL.
  kWWWWWWWWWL
  .dssssssss.
  .swgwwgggl.
  .swgwwgggl.
  .swWwwWWWl.
  .swwwwwwwl.
  .swddwgggl.
  .swddwgggl.
  .swddwWWWl.
  .dWWWsssss.`;

function paintedHouse(tile: Tile, x: number, foot: number, paint: Colour): void {
  const { light: l, base: w, shade: s, deep: d } = ramp(paint);
  const roof = isWinter(tile) ? { k: SNOW.shade, L: SNOW.light } : { k: 0x3c3c68, L: 0x686c9c };
  const g = tile.night ? LAMP : 0x3c5888;
  shade(tile, x - 2, foot - 3, 11, 5);
  stand(tile, x, foot, HOUSE, { ...roof, l, w, s, d, g, W: 0xfff8e8 });
}

/** The stepped pylon through which the deck comes ashore. */
function pylon(tile: Tile, x: number, top: number, foot: number): void {
  const { light, base, shade: dim, deep } = CONCRETE;
  [top, top + 3, top + 20].forEach((y, step) => {
    const [left, width] = [x + 2 - step, 9 + step * 2];
    tile.rect(left, y, width, foot - y, base).rect(left, y, 3 + step, foot - y, dim);
    tile.rect(left + width - 1, y, 1, foot - y, light).rect(left + 3, y, width - 3, 1, light);
  });
  tile.rect(x + 6, top + 7, 3, 10, tile.night ? LAMP : deep).rect(x + 7, top + 6, 1, 11, deep);
  for (const course of [24, 28]) tile.rect(x + 5, top + course, 7, 1, mix(base, dim, 0.5));
  tile.rect(x - 1, foot - 2, 15, 2, dim).rect(x + 5, foot - 2, 9, 1, light);
}

const POPPIES = rowsOf('.oo....yy..oo. oooo.oo...oooo .....oo.......');

/** The stage's near headland, with its houses, its lighthouse and in spring its poppies. */
export function lighthousePoint(tile: Tile): void {
  pine(tile, 159, 45, 24);
  pine(tile, 169, 47, 18);
  nearHeadland(tile, 126, 83, 1);
  pylon(tile, 138, 32, 68);
  [0xf890a8, 0xffd068, 0x68c8c0].forEach((paint, at) =>
    paintedHouse(tile, 152 + at * 11, 55 + at * 3, paint),
  );
  if (tile.season === 'spring')
    for (const x of [155, 168])
      tile.stamp(x, 61 + (x % 2 ? 0 : 2), POPPIES, { o: 0xff8c30, y: 0xffe060 });
  shade(tile, 188, 60, 12, 2);
  stand(tile, 193, 60, LIGHTHOUSE, harbourColours(tile.night));
  if (!tile.night) return;
  halo(tile, 198, 40, 8);
  castLight(tile, { x: 145, y: 60, radiusX: 13, radiusY: 30, strength: 0.65 });
  castLight(tile, { x: 199, y: 52, radiusX: 12, radiusY: 18, strength: 0.6, glare: COLD });
  castLight(tile, { x: 168, y: 54, radiusX: 26, radiusY: 14, strength: 0.35 });
}
