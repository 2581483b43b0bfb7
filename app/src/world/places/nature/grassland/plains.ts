// The land: the volcano, the grass through the year, the waterhole and the rocks.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Ramp } from '../../../pixels/colour';
import { along, rolling, scatter, type Span } from '../../terrain/land';
import { tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { carve } from '../../terrain/carving';

/** The rains bring a flush of green that deepens, ripens to gold, and is straw by winter. */
const PLAINS: Record<Season, Ramp> = {
  spring: { light: 0xdcec84, base: 0xacd45c, shade: 0x74b04c, deep: 0x448050 },
  summer: { light: 0xb8d860, base: 0x80b848, shade: 0x509444, deep: 0x2c6444 },
  autumn: { light: 0xfcdc74, base: 0xe8b44c, shade: 0xc08838, deep: 0x845838 },
  winter: { light: 0xf8e8b0, base: 0xe4c884, shade: 0xb89060, deep: 0x785850 },
};

/** Dry grass would turn to mud by night, so the moon is given a silver one to light. */
export const grassOf = ({ season, night }: Tile): Ramp =>
  night && (season === 'autumn' || season === 'winter')
    ? tinted(PLAINS[season], 0xa8dcdc, 0.42)
    : PLAINS[season];

const RED_EARTH: Ramp = { light: 0xeca470, base: 0xd4845c, shade: 0xb06450, deep: 0x7c4844 };

/** Paler by night, so that lanterns show on it. */
export const earthOf = ({ night }: Tile): Ramp =>
  night ? tinted(RED_EARTH, 0xf0e0d8, 0.45) : RED_EARTH;

const VOLCANO = `
  180,46
  b 0,46 18,41 36,32 52,20 62,9 67,4 73,2 82,2 88,0 98,1 104,4 113,13 122,21 130,22 135,20 143,27 156,36 180,46
  s+ 0,46 0,0 80,0 78,12 81,18 74,27 75,33 64,46
  s+ 91,10 93,22 90,29 94,38 90,46 84,46 87,34 85,28 89,21
  s+ 103,13 111,26 111,33 119,44 109,40 106,32 106,24
  b+ 68,14 63,26 55,33 49,43 47,38 52,30 60,22
  l+ 100,2 108,2 123,20 125,29 116,23 109,14 102,10
  l+ 134,18 180,44 160,42 146,34 138,26
  l+ 94,11 99,22 99,30 103,38 97,32 96,23
  l+ 84,14 83,26 79,34 78,29
  W+ 56,0 114,0 111,11 107,9 108,15 102,9 99,11 96,9 95,16 91,9 87,11 84,9 81,15 78,10 72,12 68,17 70,10 64,13 56,14
  w+ 80,0 114,0 111,11 107,9 108,15 102,9 99,11 97,7 94,5 95,16 91,8 87,11 84,9 81,15 80,9 82,6
  w+ 71,2 77,1 75,6 70,9 72,5
  W/ 84,3 90,4 97,3
  b/ 86,13 85,19
  b/ 75,16 72,23 69,26
  s/ 98,14 101,20
  s/ 114,19 119,28 126,36
  f+ 0,46 20,40 40,38 50,40 62,37 72,39 84,36 98,39 110,37 124,40 140,38 180,46`;

export function volcano(tile: Tile, x: number, foot: number, size: number): void {
  const snow = tile.night ? { w: glow(0xb4c4f0), W: glow(0x7484c4) } : { w: 0xffffff, W: 0xd4dcfc };
  const picture = carve(
    VOLCANO,
    { l: 0x94a0d8, b: 0x7c88c8, s: 0x6470b4, f: 0x4c80a0, ...snow },
    size,
  );
  tile.draw(x, foot - picture.height, picture);
}

/** Long swathes of taller grass, each with a ragged, sunlit top. */
export function swathes(tile: Tile, random: Random, count: number, rows: Span, tones: Ramp): void {
  scatter(random, count, rows, (x, y) => {
    const reach = between(random, 7, 16);
    const tone = x % 3 ? tones.light : mix(tones.base, tones.shade, 0.6);
    tile.rect(x - reach, y, reach * 2, 1, tone).rect(x - reach + 5, y - 1, reach, 1, tone);
    for (let left = 5 - reach; left < reach - 2; left += between(random, 3, 8))
      tile.rect(x + left, y - 2, 2, 2, tone).dot(x + left + 2, y - 3, tone);
  });
}

/** The ragged edge of the long grass beside the track, whose foot is row `foot`. */
export function longGrass(tile: Tile, foot: number, height: number): void {
  const { base, shade } = grassOf(tile);
  const random = seededRandom(foot);
  const tips = mix(base, shade, 0.55);
  tile.rect(0, foot, tile.width, tile.height, shade);
  const swell = rolling(random, height * 0.6, height * 0.4, 7);
  for (let x = 0; x < tile.width; x++) {
    const rise = Math.max(1, swell(x) + Math.round(((x % 4) * between(random, 0, height)) / 5));
    tile.rect(x, foot - rise, 1, rise, shade).rect(x, foot - rise, 1, 1 + (rise >> 1), tips);
  }
}

const FULLNESS = { spring: 0.94, summer: 1, autumn: 0.86, winter: 0.66 };
const LAKE = [0x94a8e0, 0x98c8f0, 0xbce4fc];
const MOONLIT_LAKE = [0x40549c, 0x5474c0, 0x7494dc].map(glow);
const SALT = 0xf4e8d0;

/** A far lake whose far shore is row `top`. It shrinks from its salt rim as the year dries. */
export function lake(tile: Tile, x: number, top: number, reach: number, depth: number): void {
  const tones = tile.night ? MOONLIT_LAKE : LAKE;
  for (let row = 0; row <= depth; row++) {
    const half = reach * Math.sqrt(1 - ((row - depth * 0.45) / (depth * 0.6)) ** 2);
    const [middle, wet] = [
      x + Math.round(Math.sin(row * 0.9) * reach * 0.09),
      half * FULLNESS[tile.season],
    ];
    tile.rect(middle - half - 4, top + row, half * 2 + 8, 1, SALT);
    if (row < depth)
      tile.rect(
        middle - wet,
        top + row,
        wet * 2,
        1,
        tones[Math.floor((row * tones.length) / depth)]!,
      );
  }
}

const LILIES = [
  { p: 0xf8509c, P: 0xffd0e4 },
  { p: 0xfffaf0, P: 0xffc83c },
];

/** Dark tussocks along the foot of the scene, with lilies among them after the first rains. */
export function tussocks(tile: Tile, height: number): void {
  const random = seededRandom(height);
  const { light, base, shade, deep } = grassOf(tile);
  const near = {
    light: mix(light, base, 0.5),
    base: shade,
    shade: deep,
    deep: mix(deep, 0x201c38, 0.45),
  };
  tile.rect(0, tile.height - (height >> 2), tile.width, height, deep);
  along(random, [6, 11], (x) => {
    const size =
      Math.round(height * (0.7 + Math.sin((x * Math.PI) / 42.7) * 0.3)) + between(random, -1, 1);
    blades(tile, x, tile.height, size, near);
    if (tile.season === 'spring' && x % 3)
      tile.stamp(x, tile.height - size, height > 5 ? ['.p.', 'pPp', '.p.'] : ['p'], LILIES[x & 1]!);
  });
}
