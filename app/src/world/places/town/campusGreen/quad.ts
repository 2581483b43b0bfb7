// The lawn before the halls, and what the students do on it in each season.
import { seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { bush, leafyTree } from '../../terrain/broadleaves';
import { contactShade, shade } from '../../terrain/daylight';
import { flipbook, stand } from '../../terrain/drawing';
import { GRASS } from '../../terrain/ground';
import { castLight } from '../../terrain/lampLight';
import { scatter } from '../../terrain/land';
import { UNFROZEN } from '../../terrain/movers';
import { GINKGO, isWinter, litter, MAPLE, SNOW, tinted, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { groundShadow } from '../grounds';

import { resident } from '../townsfolk';
import { cloister, library } from './library';
import { GATE, oldHall } from './oldHall';
import { GILT, HALL_FOOT, joinery, LIMESTONE, PATH, SLATE } from './stonework';

const LAWN_FOOT = 98;

function paintLawn(tile: Tile): void {
  const grass = tile.season === 'autumn' ? tinted(GRASS, 0xd8b048, 0.35) : turf(tile, GRASS);
  const gravel = isWinter(tile) ? SNOW.shade : PATH.base;
  let y = HALL_FOOT - 3;
  for (let swath = 0; y < LAWN_FOOT; swath++) {
    const depth = 2 + (swath >> 1);
    tile.rect(
      0,
      y,
      tile.width,
      depth,
      mix(grass.base, grass.light, (swath % 2 ? 0.4 : 0.8) - swath * 0.05),
    );
    y += depth;
  }
  for (y = HALL_FOOT; y < LAWN_FOOT; y++) {
    const half = 5 + Math.round((y - HALL_FOOT) * 0.3);
    tile
      .rect(GATE - half - 1, y, half * 2 + 3, 1, grass.shade)
      .rect(GATE - half, y, half * 2 + 1, 1, gravel);
    for (let out = (y * 5) % 7; y % 2 && out < half * 2 - 2; out += 7)
      tile.rect(GATE - half + out, y, 3, 1, mix(gravel, PATH.deep, 0.18));
  }
  scatter(seededRandom(2), 46, [HALL_FOOT + 8, 94], (x, row) => {
    if (Math.abs(x - GATE) > 18)
      tile.stamp(x, row, ['x.x', '.x.'], { x: mix(grass.base, grass.shade, 0.7) });
  });
  litter(tile, 60, [HALL_FOOT + 4, 93]);
  groundShadow(tile, 30, HALL_FOOT, 96, 4);
  groundShadow(tile, GATE - 18, HALL_FOOT + 4, 19, 6);
  groundShadow(tile, 190, HALL_FOOT + 1, 46, 5);
  shade(tile, 126, HALL_FOOT - 1, 66, 2);
}

const BLOOMS: Record<Season, readonly [Colour, Colour]> = {
  spring: [0xff6880, 0xffe060],
  summer: [0xa888f0, 0xfff4e0],
  autumn: [0xe85838, 0xffb838],
  winter: [SNOW.light, SNOW.base],
};

/** Flower beds down both sides of the drive. */
function borders(tile: Tile): void {
  const [a, b] = BLOOMS[tile.season];
  const leaves = { g: isWinter(tile) ? SNOW.deep : GRASS.shade, G: GRASS.deep, a, b };
  for (const side of [-1, 1])
    for (let down = 4; down < 22; down += 3) {
      const x = GATE + side * (9 + Math.round(down * 0.3));
      stand(
        tile,
        x - 2,
        HALL_FOOT + down,
        down % 2 ? '.aa.. gaagb Ggggg .GGG.' : '..bb. agbbg Ggggg .GGG.',
        leaves,
      );
    }
}

const SNOW_SCHOLAR = `
  .kkkkkkk.
  ..kkkkky.
  ..swwww.y
  ..skwkw..
  ..swwooo.
  ..rrrrr..
  .sswwrww.
  ssswkrwww
  ssswwwwww
  dsswkwwww
  .dssssww.`;

const FOUNTAIN = `
  ..........Sl...........
  ......SSsssslllll......
  .......DSSssssll.......
  ..........Sl...........
  ....SSsssSSslllllll....
  .SSswwwwwSSslwwwwwwlll.
  SSwwwWWwwwwwwwwWWWwwwll
  SSsssswwwwwwwwwwwllllll
  DSSSssssssssllllllllsss
  .DDSSSSSSSSsssssssssss.
  ....DDDDSSSSSSSSSSS....`;

const JET = `
  ......w.w......|.......w.......
  .....w.w.w.....|.....ww.ww.....
  ....w..w..w....|....w..w..w....
  .......w.......|...w...w...w...
  ...w...w...w...|.......w.......
  ...............|...............
  .w...........w.|..w.........w..
  .w...........w.|...............
  ...............|.w...........w.
  w.............w|.w...........w.`;

export const fountainJet: Mover = {
  x: 157,
  y: 71,
  frameMs: 260,
  seasons: UNFROZEN,
  alive: true,
  frames: () => flipbook(JET, { w: 0xe8faff }),
};

/** Reading on the grass, graduation, the leaf pile, then a snowman with a degree. */
const EVENTS: Record<Season, (tile: Tile, x: number) => void> = {
  spring: (tile, x) => {
    for (let row = 0; row < 4; row++)
      tile.rect(x + 3 - row, 86 + row, 23, 1, row % 2 ? 0xfff0e0 : 0xf08090);
    resident(tile, x + 3, 87, 'reading', 1);
    resident(tile, x + 15, 87, 'reading', 2, -1);
  },
  summer: (tile, x) => {
    [90, 88, 90].forEach((foot, at) =>
      resident(tile, x + at * 9, foot, 'graduate', at + 1, at > 1 ? -1 : 1),
    );
  },
  autumn: (tile, x) => {
    tile
      .oval(x + 17, 88, 9, 1, MAPLE.deep)
      .oval(x + 17, 86, 7, 2, MAPLE.shade)
      .oval(x + 18, 85, 5, 2, MAPLE.base);
    tile.stamp(x + 13, 82, ['....yy....', '.y.....yy.', '....y.....', 'yy.....y..'], {
      y: GINKGO.light,
    });
    tile.line(x + 4, 83, x + 9, 88, 0x633f32).rect(x + 8, 88, 3, 1, 0x633f32);
    resident(tile, x, 88, 'standing', 1);
  },
  winter: (tile, x) => {
    groundShadow(tile, x + 12, 89, 8, 2);
    stand(tile, x + 12, 88, SNOW_SCHOLAR, {
      k: 0x302848,
      y: GILT,
      w: SNOW.light,
      s: SNOW.deep,
      d: SLATE.light,
      r: 0xe4503c,
      o: 0xf08434,
    });
    resident(tile, x + 3, 88, 'skirted', 1);
  },
};

export function paintQuad(tile: Tile): void {
  leafyTree(tile, 142, HALL_FOOT - 4, 40);
  leafyTree(tile, 168, HALL_FOOT - 4, 30);
  paintLawn(tile);
  cloister(tile, 125, 8);
  oldHall(tile);
  library(tile, 214);
  for (const x of [131, 192]) bush(tile, x, HALL_FOOT + 2, 4);
  borders(tile);
  groundShadow(tile, 152, 84, 22, 4);
  stand(tile, 153, 85, FOUNTAIN, {
    ...joinery(false),
    l: LIMESTONE.base,
    s: LIMESTONE.shade,
    S: LIMESTONE.deep,
    D: SLATE.shade,
    w: isWinter(tile) ? SNOW.shade : 0x58b4e0,
    W: SNOW.light,
  });
  if (!isWinter(tile)) contactShade(tile, 8, 87, 20);
  leafyTree(tile, 10, 88, 58);

  EVENTS[tile.season](tile, 98);
  resident(tile, GATE - 1, 87, 'strolling', 4);
  resident(tile, 200, 87, 'skirted', 0);
  resident(tile, 208, 87, 'standing', 2, -1);
  if (!tile.night) return;
  for (const x of [43, 114]) castLight(tile, { x, y: 77, radiusX: 26, radiusY: 19, strength: 0.5 });
  castLight(tile, { x: 164, y: 80, radiusX: 18, radiusY: 11, strength: 0.55 });
}
