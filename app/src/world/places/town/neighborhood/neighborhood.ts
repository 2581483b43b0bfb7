import { between, pickOne, type Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover, Place } from '../../place';
import { bush, leafyTree, treeLine } from '../../terrain/broadleaves';
import { flipbook, paintFrames, stand } from '../../terrain/drawing';
import { flowers, GRASS, lawn } from '../../terrain/ground';
import { along, hills, rolling } from '../../terrain/land';
import { LAMP, moonRim, stringLights } from '../../terrain/lights';
import { fireflies, smoke } from '../../terrain/movers';
import { overhead, passerBy } from '../../terrain/passersBy';
import { isWinter, litter, turf, turfColour } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import type { Tile } from '../../Tile';
import { gable } from '../masonry';
import { IRON, lampPost, paving } from '../street';
import {
  gabledHouse,
  HOUSE_FOOT,
  porchHouse,
  treeHouse,
  TRIM,
  TRIM_SHADE,
  turretHouse,
} from './houses';
import { smallHouse } from './miniatures';

const PAVEMENT = 0xdcd4c8;
const PROPS = {
  W: TRIM,
  s: TRIM_SHADE,
  k: IRON,
  r: 0xe4503c,
  R: 0xa83440,
  b: 0x3f84d8,
  B: 0x2c5ca8,
  y: 0xffcd3c,
  p: 0xff8fab,
  d: 0x8a5a3a,
};

const WATER_TOWER = `
  ......s......
  ...lllllss...
  .lllllllssss.
  llllllllsssss
  rrrrrrrrrrrrr
  llllllllsssss
  .lllllllssss.
  ..sslllssss..
  ..s...s...s..
  ..s...s...s..
  ..sssssssss..
  ..ss..s..ss..
  .s..s.s.s..s.
  .s...sss...s.
  .sssssssssss.
  .s....s....s.
  s.....s.....s
  s.....s.....s
  s.....s.....s`;

const MAILBOX = `
  ......rr.
  ......rr.
  .bbbbbkB.
  bbbbbbkBB
  bWWbbbBBB
  BBBBBBBBB
  ....dd...
  ....dd...
  ....dd...
  ....dd...
  ....dd...
  ....dd...
  ....dd...`;

const WAGON = `
  .....yyy.......k
  ....yybyy.....k.
  rrrrrrrrrrrr.k..
  rrWWWWWWWrrRk...
  RRRRRRRRRRRR....
  .kWk....kWk.....
  .kkk....kkk.....`;

const KITE = `
  .......r...|........r..
  ......rry..|.......rry.
  .....rrryy.|......rrryy
  .....bbbWW.|......bbbWW
  ......bbW..|.......bbW.
  ......bW...|.......bW..
  ......W....|......W....
  .....W.....|......W....
  ...pW......|.....pW....
  ..W........|....W......
  .yW........|..yW.......
  W..........|.W.........`;

function paintHillside(tile: Tile, night: boolean, random: Random, y: number, size: number): void {
  const ridge = rolling(random, y, size * 1.5, 2);
  if (size > 2)
    stand(tile, 66, ridge(72) + 1, WATER_TOWER, {
      l: 0xe4f0f8,
      s: 0xa4bcdc,
      r: night ? glow(0xc85a6a) : 0xe0a0a4,
    });
  hills(tile, ridge, y + size * 7, turfColour(tile, 0xb8dcbc), turfColour(tile, 0x98c8b4));
  along(random, [size * 3, size * 5], (x) => {
    const top = ridge(x) + between(random, 1, size * 2);
    tile.oval(x + size * 2 + 1, top + 1, size >> 1, size >> 1, 0x7cb4a4);
    tile.rect(x, top, size + 2, size - 1, 0xf2ecdc);
    gable(
      tile,
      { x: x - 1, top: top - size + 1, width: size + 4, height: size - 1 },
      pickOne(random, [0xd0948c, 0x8c9cc0]),
      [],
    );
    tile.rect(x + 2, top + (size >> 2), size >> 1, 1, night ? LAMP : 0x8c9cc0);
  });
}

function paintGardens(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [HOUSE_FOOT - 2, 97]);
  litter(tile, 70, [HOUSE_FOOT + 1, 94]);
  leafyTree(tile, 248, 86, 44);
  leafyTree(tile, 164, 87, 56);
  leafyTree(tile, 72, 84, 54);
  gabledHouse(tile, night, 6);
  porchHouse(tile, night, 84);
  turretHouse(tile, night, 190);
  treeHouse(tile, night, 156, 54);
  for (const x of [143, 192, 226]) bush(tile, x, HOUSE_FOOT + 2, 5, GRASS);
  if (night) {
    stringLights(tile, night, 140, 60, 157, 57);
    stringLights(tile, night, 172, 57, 190, 58);
    stringLights(tile, night, 6, 54, 27, 54);
    stringLights(tile, night, 27, 54, 48, 54);
    moonRim(tile, 70);
  }
}

function picketFence(tile: Tile, from: number, to: number, foot: number, height: number): void {
  const picket = height > 5 ? 2 : 1;
  for (const y of picket > 1 ? [foot - 2, foot - height + 3] : [foot - 2])
    tile.rect(from, y, to - from, 1, TRIM_SHADE);
  // Without their shadows, white pickets are lost in the snow.
  if (isWinter(tile))
    for (let x = from; x <= to; x += picket * 2)
      tile.rect(x + picket, foot - height + 1, 1, height, 0x7484b4);
  for (let x = from; x <= to; x += picket * 2)
    tile.rect(x, foot - height + 1, picket, height - 1, TRIM).dot(x, foot - height, TRIM);
}

const HOPSCOTCH = [
  [0, 2],
  [8, 2],
  [16, 0],
  [16, 5],
  [24, 2],
  [32, 0],
  [32, 5],
] as const;

function paintPavement(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [94, 118]);
  paving(tile, random, { top: 98, courses: [7, 8], slab: 32, colour: PAVEMENT });
  tile.rect(0, 117, tile.width, 1, TRIM_SHADE).rect(0, 118, tile.width, 2, 0x5c607c);
  if (!isWinter(tile))
    HOPSCOTCH.forEach(([across, down], square) => {
      const [x, y] = [124 + across, 101 + down];
      tile
        .rect(x, y, 8, 5, [0xf0a0b8, 0x94bce8, 0xf0cc70][square % 3]!)
        .rect(x + 1, y + 1, 6, 3, PAVEMENT);
    });
  for (const [from, to] of [
    [-36, 8],
    [136, 172],
  ] as const)
    picketFence(tile, from, to, 96, 9);
  flowers(tile, 10, [114, 115], [TRIM, PROPS.y, PROPS.p]);
  seasonProps(tile, 97, [206]);
  stand(tile, 30, 98, MAILBOX, PROPS);
  stand(tile, 190, 96, MAILBOX, { ...PROPS, b: PROPS.r, B: PROPS.R, r: PROPS.y });
  stand(tile, 138, 99, WAGON, PROPS);
  for (const x of [81, 180, 250]) lampPost(tile, night, x, 97, 32, 'hood');
}

function sprinkler(x: number, foot: number, height: number): Mover {
  const width = height * 2 + 1;
  const frames = (night: boolean): Pixels[] =>
    paintFrames(night ? 0 : 8, width, height + 1, (frame, step) => {
      const lean = Math.sin((step * Math.PI) / 4) * 0.5;
      for (const jet of [-0.45, 0, 0.45]) {
        for (let drop = 1; drop < height + 3; drop++) {
          if (drop > height / 2 && (drop + 8 - step) % 4 === 0) continue;
          const flight = drop / height;
          frame.dot(
            height + (lean + jet) * drop * 0.85,
            height - height * (1 - (flight * 1.3 - 1) ** 2),
            drop % 3 ? 0xd9f3ff : 0x7fd0f5,
          );
        }
      }
      frame.rect(height - 1, height, 3, 1, PROPS.y);
    });
  return { x: x - height, y: foot - height, frameMs: 170, seasons: ['summer'], frames };
}

const kite: Mover = {
  x: 112,
  y: 25,
  frameMs: 450,
  seasons: ['spring', 'autumn'],
  frames: (night) => (night ? [] : flipbook(KITE, PROPS)),
};

export const neighborhood: Place = {
  previewX: 6,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => paintHillside(tile, night, random, 55, 4),
      passersBy: overhead(18, ['airliner', 'geese', 'biplane']),
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 72, 6), movers: [kite] },
    {
      speed: 0.5,
      paint: paintGardens,
      movers: [smoke(95, 41, 14), fireflies(144, 62, 26)],
      passersBy: [
        passerBy('cyclist', 40, 93),
        passerBy('runner', 140, 93),
        passerBy('dogWalker', 180, 93),
      ],
    },
    { speed: 1, paint: paintPavement, movers: [sprinkler(154, 95, 14)] },
  ],
  strip: [
    {
      speed: 0.25,
      paint: (tile, night, random) => {
        paintHillside(tile, night, random, 22, 2);
        treeLine(tile, random, 32, 3);
      },
    },
    {
      speed: 0.5,
      paint: (tile, night, random) => {
        tile.rect(0, 35, tile.width, 4, turf(tile, GRASS).base);
        [4, 46, 88, 132, 172, 216].forEach((x, number) => {
          leafyTree(tile, x + 34, 35, 14 + (number % 3) * 3);
          smallHouse(tile, night, x, 36, number);
        });
      },
      movers: [smoke(53, 25, 9), smoke(186, 22, 9)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paving(tile, random, { top: 40, courses: [4], slab: 16, colour: PAVEMENT });
        tile.rect(0, 38, tile.width, 2, turf(tile, GRASS).shade);
        for (const x of [24, 110, 196]) {
          picketFence(tile, x, x + 22, 39, 4);
          tile.stamp(x + 28, 33, ['..r', 'bbb', 'BBB', '.d.', '.d.', '.d.', '.d.'], PROPS);
          seasonProps(tile, 39, [x + 36]);
          lampPost(tile, night, x + 50, 40, 14, 'hood');
        }
      },
      movers: [sprinkler(94, 39, 7)],
    },
  ],
};
