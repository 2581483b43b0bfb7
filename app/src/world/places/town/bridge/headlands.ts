// The land at each end of the bridge.
import type { Season } from '@core/seasons';
import { glow, ramp, type Colour, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { bush } from '../../terrain/broadleaves';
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

const ROCK: Ramp = { light: 0xf0c498, base: 0xbc8c78, shade: 0x7c6480, deep: 0x4c4468 };
const MOONLIT_ROCK: Ramp = {
  light: glow(0x8c94cc),
  base: glow(0x585c98),
  shade: glow(0x383870),
  deep: glow(0x181c44),
};
const SLOPES: Record<Season, Ramp> = {
  spring: { light: 0xc0e470, base: 0x84c458, shade: 0x4c9460, deep: 0x347060 },
  summer: { light: 0xa8d060, base: 0x68ac50, shade: 0x3c8058, deep: 0x286050 },
  autumn: { light: 0xf8cc68, base: 0xd89c48, shade: 0x9c6c54, deep: 0x704c50 },
  winter: { ...SNOW, shade: 0xa8bce4 },
};

/** Rock is `l`, `b`, `s` and `d`, turf is the same in capitals, and `f` is surf. */
function landColours(tile: Tile, haze = 0): Palette {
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

const RIDGES = `
  92,44
  S 0,2 8,1 18,7 27,8 38,14 47,12 56,15 66,23 76,24 92,32 92,43 0,43
  B+ 8,0 30,7 38,14 44,24 34,21 26,14 17,11
  B+ 47,11 58,14 68,24 71,33 62,28 55,20
  B+ 76,23 92,31 92,38 83,32
  L+ 48,11 58,15 63,22 55,17
  D+ 30,36 44,30 52,34 60,32 72,38 84,37 92,40 92,43 30,43
  f# 60,43 14,1 78,43 9,1`;

/** The hills behind the near headland, which join it to the coast. */
export function mainland(tile: Tile, x: number, foot: number, size: number): void {
  const land = carve(RIDGES, landColours(tile, 0.55), size);
  tile.draw(x, foot - land.height, land);
}

const POINT = `
  106,64
  b 0,62 4,56 7,54 9,42 13,36 14,22 20,12 60,30 95,43 99,47 99,53 102,56 105,62
  s 0,62 4,56 7,54 9,42 13,36 14,22 20,12 22,30 18,42 16,52 12,62
  l 23,36 28,37 29,47 25,52 24,44
  s 29,37 38,40 36,52 32,62 23,62 29,50
  l 42,45 48,46 50,56 46,60 45,52
  s 50,46 61,46 58,54 55,62 48,62 51,56
  l 66,48 72,48 73,55 69,57
  s 73,47 86,47 82,55 79,62 70,62 74,56
  l 91,45 99,47 99,53 102,56 103,60 97,57 93,52
  d/ 30,41 30,50 26,58
  d/ 52,49 52,56 50,60
  d/ 75,49 75,56 72,60
  d/ 13,42 12,50 9,56
  s/ 17,52 23,53
  s/ 37,55 44,56
  s/ 87,54 96,55
  s 32,63 35,59 40,58 44,63
  l 39,58 42,59 45,63 40,62
  s 84,63 87,58 91,57 95,63
  l 90,57 93,58 96,63 92,62
  D 12,22 16,12 24,6 60,30 96,44 97,47 92,49 84,47 74,50 66,49 58,48 50,48 42,46 34,41 28,39 22,35 14,36
  S 12,19 15,11 21,5 30,2 39,3 48,9 56,18 66,25 76,34 86,40 95,41 98,45 92,47 84,45 74,48 66,47 58,46 50,46 42,44 34,39 28,36 22,32 14,30
  B 22,5 30,2 39,3 48,9 56,18 66,25 76,34 86,40 95,41 98,45 92,46 84,44 74,46 66,45 56,44 47,41 39,33 35,22 29,13
  L 31,2 39,3 48,9 56,18 66,25 76,34 86,40 95,41 98,45 94,44 82,43 73,38 62,29 52,23 45,15 38,10
  L 44,29 52,32 58,40 50,37
  d# 2,61 30,1 45,61 39,1 96,61 8,1
  f# 0,62 12,1 17,62 15,1 30,63 17,1 46,62 9,1 60,62 14,1 82,63 17,1 98,62 8,1`;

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

const PINES = [
  [146, 24, 11],
  [154, 24, 15],
  [162, 27, 15],
  [169, 33, 14],
  [177, 40, 13],
  [162, 41, 12],
] as const;

const POPPIES = rowsOf('.oo....yy..oo. oooo.oo...oooo .....oo.......');

/** The stage's near headland, with its houses, its lighthouse and in spring its poppies. */
export function lighthousePoint(tile: Tile): void {
  nearHeadland(tile, 124, 82, 1);
  for (const [x, foot, height] of PINES) pine(tile, x, foot, height);
  paintedHouse(tile, 167, 56, 0xf890a8);
  paintedHouse(tile, 180, 60, 0xffd068);
  for (const [x, foot] of [
    [163, 57],
    [177, 61],
    [194, 62],
  ] as const)
    bush(tile, x, foot, 4);
  if (tile.season === 'spring') tile.stamp(192, 54, POPPIES, { o: 0xff8c30, y: 0xffe060 });
  shade(tile, 201, 61, 12, 2);
  stand(tile, 206, 61, LIGHTHOUSE, harbourColours(tile.night));
  if (!tile.night) return;
  halo(tile, 211, 41, 8);
  castLight(tile, { x: 212, y: 53, radiusX: 12, radiusY: 18, strength: 0.6, glare: COLD });
  castLight(tile, { x: 178, y: 52, radiusX: 22, radiusY: 16, strength: 0.55 });
}
