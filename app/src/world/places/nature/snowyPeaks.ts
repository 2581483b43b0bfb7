import { between, seededRandom } from '@core/random';
import { glow, type Colour } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Layer, Mover, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { flipbook, stand } from '../terrain/drawing';
import { flowerBeds, flowers, GRASS, meadow, STONE, verge } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { along, boulder, hills, rolling, streaks, type Contour } from '../terrain/land';
import { glass, lanternPost, moonRim, stringLights, under, wallGlow } from '../terrain/lights';
import { MOONLIT_SNOW, mountainRange, type MountainTones } from '../terrain/mountains';
import { smoke, UNFROZEN } from '../terrain/movers';
import { overhead, passerBy, passing } from '../terrain/passersBy';
import { GINKGO, isWinter, SNOW, turf, turfColour } from '../terrain/seasonal';
import { seasonProps } from '../terrain/seasonProps';
import { pine, pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { COW, farmPalette } from './farmLandmarks';
import {
  alpinePalette,
  chalet,
  CHAPEL,
  GONDOLA,
  HAMLET,
  igloo,
  SKIER,
  SKIS,
  SLED,
  SMALL_CHALET,
  SMALL_GONDOLA,
} from './snowyLandmarks';

const FAR_RANGE: MountainTones = {
  rock: [0xc4d6f2, 0xc4d6f2, 0xaec3ea, 0xaec3ea],
  snow: [0xe8f1fc, 0xe8f1fc, 0xc4d6f2, 0xc4d6f2],
};
const SUNLIT: MountainTones = {
  rock: [0xb4bcd4, 0x949cbe, 0x646c9c, 0x7c88b4],
  snow: [0xffffff, 0xc9d6ee, 0x8799cc, 0xa9bfe8],
};
const MOONLIT: MountainTones = {
  ...SUNLIT,
  snow: MOONLIT_SNOW,
};
const SPRUCE = { light: 0x3f8a7c, base: 0x2c6b6c, shade: 0x22505e, deep: 0x1b3a4a };
const CROCUSES = [0xb79bf5, 0xff8fc0, 0xffd94a, 0x8f7cf0];
const STEEL = 0x4a5478;
const RIM = 0x8fa5e0;

const travelling = (drawing: string, x: number, y: number, drift: number): Mover => ({
  x,
  y,
  drift,
  frameMs: 600,
  alive: true,
  frames: (night) => flipbook(drawing, alpinePalette(night, 'winter')),
});

function cableway(tile: Tile, cable: number, foot: number, pylons: number[]): void {
  tile.rect(0, cable, tile.width, 1, 0x7c88b0);
  const spread = Math.round((foot - cable) / 9);
  for (const x of pylons) {
    tile.rect(x - spread, cable - 1, spread * 2 + 1, 1, STEEL);
    for (const side of [-1, 1]) tile.line(x, cable - 2, x + side * spread, foot, STEEL);
    for (let y = cable + 9; y < foot; y += 5) {
      const reach = Math.round((spread * (y - cable)) / (foot - cable));
      tile.rect(x - reach, y, reach * 2 + 1, 1, STEEL);
    }
    tile.dot(x, cable - 3, glow(0xff6b5a));
  }
}

/** A cable that sags from the valley up to a station on the peak at `x`. */
function summitLift(tile: Tile, night: boolean, x: number): void {
  for (let out = 0; out < 76; out++) {
    const y = Math.round(28 + out * 0.84 - out ** 2 * 0.0034);
    tile.dot(x - out, y, night ? glow(RIM) : 0x30344e);
  }
  const station = [
    '..rrrrrrr..',
    'rrrrrrrrrrr',
    '.kwwwwwwwk.',
    '.kggwggwgk.',
    '.kwwwwwwwk.',
    'kkkkkkkkkkk',
    '..k.k..k...',
    '...k...k...',
  ];
  tile.stamp(x - 2, 24, station, { r: 0xd8483c, w: 0xfff3dc, k: STEEL, ...glass(night) });
}

/** Larches stand among the spruces, and turn gold in autumn. */
function conifer(tile: Tile, x: number, foot: number, height: number): void {
  pine(tile, x, foot, height, tile.season === 'autumn' && x % 3 !== 1 ? GINKGO : SPRUCE);
}

/** A slope of pasture. Its last snow lies in patches until summer. */
function alp(tile: Tile, contour: Contour, bottom: number, light: Colour, base: Colour): void {
  hills(tile, contour, bottom, turfColour(tile, light), turfColour(tile, base));
  if (tile.season !== 'spring') return;
  const random = seededRandom(bottom);
  along(random, [18, 40], (x) => {
    const [y, reach] = [contour(x) + between(random, 3, 5), between(random, 5, 10)];
    tile.oval(x + 1, y + 1, reach, 1, SNOW.shade).oval(x, y, reach, 1, SNOW.light);
  });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      mountainRange(
        tile,
        random,
        [
          [4, 38, 1.1, 16],
          [100, 36, 1, 18],
          [146, 40, 1.2, 14],
          [232, 35, 1, 16],
        ],
        78,
        FAR_RANGE,
      );
      mountainRange(
        tile,
        random,
        [
          [22, 28, 0.9, 20],
          [92, 30, 1, 18],
          [56, 4, 0.66, 34],
          [126, 38, 1.1, 14],
          [214, 27, 0.9, 20],
          [178, 10, 0.74, 30],
        ],
        80,
        night ? MOONLIT : SUNLIT,
      );
      for (const x of [56, 180]) summitLift(tile, night, x);
    },
    movers: [travelling(GONDOLA, 21, 50, 0), travelling(GONDOLA, 145, 50, 0)],
    passersBy: overhead(14, ['eagle', 'paraglider', 'helicopter'], 0x4a5478),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 74, 3, 4), 82, [3, 7], 0x56789e, 0x7d9cbc);
      alp(tile, rolling(random, 75, 3, 3), 90, 0xa0cc90, 0x78a888);
      if (night) moonRim(tile, 48, RIM);
      for (const [x, foot] of [
        [22, 77],
        [42, 75],
        [150, 77],
        [196, 76],
      ] as const)
        stand(tile, x, foot, HAMLET, alpinePalette(night, tile.season));
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const slope = rolling(random, 81, 2, 3);
      alp(tile, slope, 96, 0xb0dc74, 0x88c064);
      streaks(tile, random, 26, [85, 92], [5, 14], [turfColour(tile, 0x68a85c)]);
      if (tile.season === 'spring') flowerBeds(tile, 22, [85, 90], CROCUSES);
      stand(tile, 176, 80, CHAPEL, alpinePalette(night, tile.season));
      if (night) moonRim(tile, 86, RIM);
      along(random, [16, 44], (x) => conifer(tile, x, slope(x) + 2, between(random, 10, 15)));
    },
    passersBy: [
      { ...travelling(SKIER, 30, 82, 14), seasons: ['winter'] },
      ...passing(89, 'hare', 'dogWalker'),
      { ...passerBy('cyclist', 30, 89), seasons: UNFROZEN },
    ],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = alpinePalette(night, tile.season);
      meadow(tile, random);
      verge(tile, random, 3);
      for (const y of [95, 116]) {
        flowers(tile, 5, [y, y + 2]);
        if (tile.season === 'spring') flowerBeds(tile, 12, [y, y + 2], CROCUSES);
      }
      for (const [x, height] of [
        [2, 32],
        [132, 50],
        [146, 34],
        [232, 40],
        [244, 26],
      ] as const) {
        tile.oval(x + 3, 97, height >> 2, 1, turf(tile, GRASS).shade);
        conifer(tile, x, 96, height);
      }
      for (const x of [214]) leafyTree(tile, x, 94, 30);
      chalet(tile, night, 92, 96);
      if (isWinter(tile)) {
        igloo(tile, night, 198, 96, 17);
        seasonProps(tile, 98, [28]);
        stand(tile, 160, 97, SKIS, palette);
        stand(tile, 176, 99, SLED, palette);
      } else {
        for (const x of [32, 196])
          tile.draw(x, 87, under(starlit, night, flipbook(COW, farmPalette(night))[x >> 7]!));
      }
      for (const [x, foot, size] of [
        [18, 97, 3],
        [218, 97, 4],
        [70, 119, 3],
        [200, 119, 2],
      ] as const)
        boulder(tile, x, foot, size, STONE);
      if (night) moonRim(tile, 88, RIM);
      lanternPost(tile, night, 170, 97, 28);
      if (night) {
        for (const [x, slant] of [
          [74, -0.6],
          [101, 0.6],
        ] as const)
          spillOfLight(tile, { x, width: 9, sill: 90, rows: [98, 111], slant, barred: true });
        wallGlow(tile, 92, 71, 22, 11);
        if (isWinter(tile)) spillOfLight(tile, { x: 192, width: 9, sill: 96, rows: [97, 106] });
      }
      for (const x of [67, 92]) stringLights(tile, night, x, 77, x + 25, 77);
    },
    movers: [smoke(108, 50, 18)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      mountainRange(
        tile,
        random,
        [
          [8, 18, 1.2, 8],
          [92, 17, 1.2, 8],
          [150, 18, 1.3, 8],
          [214, 16, 1.2, 8],
        ],
        34,
        FAR_RANGE,
      );
      mountainRange(
        tile,
        random,
        [
          [64, 17, 1, 8],
          [42, 10, 0.85, 13],
          [120, 13, 1, 10],
          [182, 11, 0.9, 12],
          [238, 15, 1.1, 9],
        ],
        34,
        night ? MOONLIT : SUNLIT,
      );
    },
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      pineLine(tile, random, rolling(random, 32, 1.5, 5), 36, [2, 4], 0x56789e, 0x7d9cbc);
      cableway(tile, 19, 33, [14, 142]);
      alp(tile, rolling(random, 33, 1.5, 4), 39, 0xa0cc90, 0x78a888);
    },
    movers: [travelling(SMALL_GONDOLA, 78, 19, 4), travelling(SMALL_GONDOLA, 206, 19, 4)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = alpinePalette(night, tile.season);
      meadow(tile, random);
      if (tile.season === 'spring') flowerBeds(tile, 12, [36, 37], CROCUSES);
      for (const [x, height] of [
        [24, 18],
        [32, 12],
        [114, 20],
        [190, 16],
        [232, 19],
      ] as const)
        conifer(tile, x, 37, height);
      for (const x of [78, 146]) leafyTree(tile, x, 37, 14);
      stand(tile, 90, 37, SMALL_CHALET, palette);
      if (isWinter(tile)) igloo(tile, night, 210, 37, 8);
      seasonProps(tile, 38, [58, 160]);
      if (!night) return;
      moonRim(tile, 34, RIM);
      for (const x of [94, 103])
        spillOfLight(tile, { x, width: 4, sill: 37, rows: [38, 43], slant: (x - 98) / 8 });
    },
    movers: [smoke(105, 26, 10)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 8 };
