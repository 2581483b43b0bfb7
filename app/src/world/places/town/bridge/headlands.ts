// The land at each end of the bridge.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, ramp, type Colour, type Ramp } from '../../../pixels/colour';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight, halo } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, SNOW, tinted } from '../../terrain/seasonal';
import { pine } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { harbourColours, LIGHTHOUSE } from './harbour';
import { CONCRETE } from './span';

const ROCK: Ramp = { light: 0xe8bc90, base: 0xb88c78, shade: 0x7c6480, deep: 0x504868 };
const SLOPES: Record<Season, Ramp> = {
  spring: { light: 0xc0e470, base: 0x84c458, shade: 0x4c9460, deep: 0x347060 },
  summer: { light: 0xa8d060, base: 0x68ac50, shade: 0x3c8058, deep: 0x286050 },
  autumn: { light: 0xf8cc68, base: 0xd89c48, shade: 0x9c6c54, deep: 0x704c50 },
  winter: { ...SNOW, shade: 0xa8bce4 },
};

/** Its middle, top and foot, and half its width at the foot. */
type Spur = readonly [x: number, top: number, foot: number, reach: number];

/** A hill, or with a low `roundness` a crag, lit on the right of a ridge that wanders down it. */
function spur(tile: Tile, [x, top, foot, reach]: Spur, tones: Ramp, roundness: number): void {
  const random = seededRandom(x + top);
  let [ridge, ledge] = [0, 0];
  for (let y = top; y < foot; y++) {
    if (y % 2) [ridge, ledge] = [ridge + between(random, -2, 1), between(random, 0, 1)];
    const half = Math.round(reach * ((y - top + 1) / (foot - top)) ** (1 - roundness)) + ledge;
    const split = Math.max(-half, ridge * Math.ceil(reach / 16));
    const sunny = Math.round(half * 0.5) + ridge + ledge * 2;
    tile
      .rect(x - half, y, half * 2, 1, tones.shade)
      .rect(x + split, y, half - split, 1, tones.base);
    tile.rect(x + Math.max(split, sunny), y, Math.ceil(half * 0.5), 1, tones.light);
    if (roundness < 0.5 && y > foot - 3)
      tile.rect(x - half, y, half * 2, 1, y === foot - 1 ? tones.deep : tones.shade);
  }
}

export function farHeadland(tile: Tile, spurs: readonly Spur[]): void {
  spurs.forEach((hill, at) => {
    spur(
      tile,
      hill,
      tinted(SLOPES[tile.season], isWinter(tile) ? 0x6c7cb8 : 0x9cbce4, 0.55 - at * 0.1),
      0.5,
    );
    const [x, , foot, reach] = hill;
    tile.rect(x - reach, foot - 1, reach * 2, 1, tinted(ROCK, 0x9cbce4, 0.4).shade);
    for (let house = x - reach + 5; house < x + reach - 5; house += 7) {
      const y = foot - 3 - (Math.abs(house) % 3);
      if (tile.at(house, y - 1) !== CLEAR && tile.night) tile.dot(house, y, LAMP);
    }
  });
}

export function bluff(tile: Tile, hills: readonly Spur[], crags: readonly Spur[]): void {
  for (const hill of hills) spur(tile, hill, SLOPES[tile.season], 0.58);
  for (const crag of crags) {
    const [x, , foot, reach] = crag;
    spur(tile, crag, ROCK, 0.45);
    tile
      .rect(x - reach - 2, foot, reach + 1, 1, SNOW.base)
      .rect(x + 2, foot, reach + 1, 1, SNOW.base);
  }
}

const HOUSE = `
  ....L....
  ...kLL...
  ..kkwLL..
  .kkwgwLL.
  kkwwwwwLL
  .sssssss.
  .sgwwgwl.
  .sgwwgwl.
  .swwwwwl.
  .sgwwdwl.
  .sgwwdwl.`;

function paintedHouse(tile: Tile, x: number, foot: number, paint: Colour): void {
  const { light: l, base: w, shade: s, deep: d } = ramp(paint);
  const roof = isWinter(tile) ? { k: SNOW.shade, L: SNOW.light } : { k: 0x4c4c78, L: 0x8488b0 };
  shade(tile, x - 2, foot - 3, 9, 5);
  stand(tile, x, foot, HOUSE, { ...roof, l, w, s, d, g: tile.night ? LAMP : 0x3c5888 });
  if (tile.night) castLight(tile, { x: x + 4, y: foot - 2, radiusX: 10, strength: 0.45 });
}

/** The stone gate through which the deck comes ashore. */
function gate(tile: Tile, x: number, top: number, foot: number): void {
  const { light, base, shade: dim, deep } = CONCRETE;
  tile
    .rect(x, top, 12, foot - top, base)
    .rect(x, top, 4, foot - top, dim)
    .rect(x + 11, top, 1, foot - top, light);
  tile.rect(x + 2, top - 2, 8, 2, base).rect(x + 2, top - 2, 3, 2, dim);
  for (const y of [top, top + 16]) tile.rect(x - 1, y, 14, 1, light).rect(x, y + 1, 12, 1, dim);
  for (const y of [top + 5, top + 21])
    tile.rect(x + 6, y + 1, 4, 7, deep).rect(x + 7, y, 2, 1, deep);
  if (tile.night)
    castLight(tile, { x: x + 6, y: top + 12, radiusX: 16, radiusY: 24, strength: 0.7 });
}

function beacon(tile: Tile, x: number, y: number): void {
  halo(tile, x, y, 12);

  castLight(tile, { x, y: y + 12, radiusX: 20, strength: 0.5 });
}

/** The stage's near headland, with its houses, its lighthouse and in spring its poppies. */
export function lighthousePoint(tile: Tile): void {
  pine(tile, 158, 46, 22);
  pine(tile, 167, 48, 17);
  bluff(
    tile,
    [
      [160, 42, 76, 26],
      [190, 56, 77, 22],
    ],
    [],
  );
  gate(tile, 138, 33, 70);
  [0xf8a0b0, 0xffd878, 0x80d0c0].forEach((paint, at) =>
    paintedHouse(tile, 154 + at * 9, 53 + at * 4, paint),
  );
  stand(tile, 193, 58, LIGHTHOUSE, harbourColours(tile.night));
  if (tile.night) beacon(tile, 196, 41);
  bluff(
    tile,
    [],
    [
      [143, 63, 79, 12],
      [186, 68, 79, 12],
      [203, 64, 79, 10],
      [159, 68, 81, 11],
      [174, 73, 81, 8],
      [130, 76, 80, 4],
    ],
  );
  const random = seededRandom(5);
  for (let drift = 0; tile.season === 'spring' && drift < 16; drift++)
    tile.rect(
      between(random, 155, 194),
      between(random, 63, 66),
      2,
      1,
      drift % 3 ? 0xff8c30 : 0xb090f0,
    );
}
