// The round library, and the cloister that leads to it.
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import { shade } from '../../terrain/daylight';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight, COLD, spillOfLight } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';
import { COPPER, HALL_FOOT, joinery, LIMESTONE, SLATE, stringCourse } from './stonework';

const HONEY: Ramp = { light: 0xffe4a8, base: 0xe8b878, shade: 0xb8886c, deep: 0x7c6070 };

/** Rows of something round, lit from the right. */
function drum(tile: Tile, x: number, y: number, radius: number, height: number, tones: Ramp): void {
  const from = (share: number, colour: Colour): void => {
    const left = Math.round(radius * share);
    tile.rect(x + left, y, radius - left + 1, height, colour);
  };
  from(-1, tones.deep);
  from(-0.82, tones.shade);
  from(-0.35, tones.base);
  from(0.3, tones.light);
  from(0.92, tones.base);
}

function ledge(tile: Tile, x: number, y: number, radius: number): void {
  shade(tile, x - radius, y + 2, radius * 2);
  drum(tile, x, y, radius + 1, 2, LIMESTONE);
  if (isWinter(tile)) drum(tile, x, y - 1, radius, 2, SNOW);
}

/** Arches round a drum, which narrow as they turn away. */
function arches(
  tile: Tile,
  x: number,
  y: number,
  radius: number,
  height: number,
  width: number,
): void {
  for (let bay = -2; bay <= 2; bay++) {
    const glass = joinery(tile.night && (height > 8 || (bay + y) % 2 === 0));
    const span = Math.max(1, Math.round(width * Math.cos(bay * 0.52)));
    const left = x + Math.round(Math.sin(bay * 0.52) * radius) - (span >> 1);
    tile.rect(left, y + 1, span, height - 1, glass.g!).rect(left, y + 1, span, 1, glass.d!);
    if (span > 2) tile.rect(left + 1, y, span - 2, 1, glass.d!).rect(left, y + 2, 1, 2, glass.G!);
    if (height > 8)
      tile.rect(left, y + 5, span, 1, HONEY.deep).rect(left, y + height, span, 1, LIMESTONE.light);
  }
}

const PORCH = `
  .......l.......
  .....sssll.....
  ...sssSSSlll...
  .sssSSSySSSlll.
  sssssssslllllll
  .DDDDDDDDDDDDS.
  .SsDnnnnnnnDsl.
  .SsDnkknkknDsl.
  .SsDnkknkknDsl.
  .SsDnkknkknDsl.
  .SsDnkknkknDsl.
  .SsDnkknkknDsl.
  .SsDnkknkknDsl.
  .sssssssllllll.
  SSSSSSSSSSSSsss`;

export function library(tile: Tile, x: number): void {
  stand(
    tile,
    x - 3,
    21,
    '...y... ...c... ..CcL.. .CCcLL. .Sslll. .SGsGl. .SgsGl. SSsslll',
    joinery(tile.night),
  );
  for (let row = 0; row < 14; row++) {
    const reach = Math.round(15 * Math.sqrt(1 - ((row + 0.5) / 14) ** 2));
    const tones = row > 8 ? roofing(tile, COPPER) : COPPER;
    drum(tile, x, 34 - row, reach, 1, tones);
    for (const rib of [-0.6, 0, 0.6])
      tile.dot(
        x + Math.round(reach * rib),
        34 - row,
        rib < 0 ? tones.deep : rib ? tones.base : tones.shade,
      );
  }
  drum(tile, x, 35, 15, 10, HONEY);
  arches(tile, x, 38, 14, 4, 3);
  ledge(tile, x, 35, 15);
  drum(tile, x, 45, 22, HALL_FOOT - 45, HONEY);
  for (let y = 64; y < HALL_FOOT; y += 3)
    drum(tile, x, y, 22, 1, {
      light: HONEY.base,
      base: HONEY.shade,
      shade: HONEY.deep,
      deep: HONEY.deep,
    });
  arches(tile, x, 49, 22, 10, 5);
  arches(tile, x, 65, 22, 5, 3);
  for (let bay = -2.5; bay < 3; bay++) {
    const column = x + Math.round(Math.sin(bay * 0.52) * 22);
    tile.rect(column - 1, 46, 1, 15, bay < 0 ? HONEY.deep : HONEY.shade);
    tile.rect(column, 42, 2, 19, bay < -1 ? LIMESTONE.shade : LIMESTONE.light);
  }
  for (const y of [45, 61]) ledge(tile, x, y, 22);
  drum(tile, x, HALL_FOOT, 25, 2, LIMESTONE);
  const hall = tile.night ? { k: LAMP, n: AMBER } : { k: 0x8c4838, n: 0x5c2c34 };
  stand(tile, x - 7, HALL_FOOT + 1, PORCH, { ...joinery(false), ...hall });
  if (!tile.night) return;
  spillOfLight(tile, { x: x - 3, width: 7, sill: HALL_FOOT, rows: [HALL_FOOT + 2, 90], slant: 0 });
  castLight(tile, { x, y: 58, radiusX: 30, radiusY: 32, strength: 0.65 });
  castLight(tile, { x: x + 3, y: 24, radiusX: 18, radiusY: 14, strength: 0.6, glare: COLD });
}

const ARCADE = rowsOf(`
  sssssssss
  sssDDDsss
  sSDkkkDsl
  sDkkhkkDl
  SkkkhkkkL
  SkkkkkkkL
  SkknnnnkL
  SknnnnnnL
  SknnnnnnL
  sllllllll
  SSSSSSSSS`);

export function cloister(tile: Tile, x: number, bays: number): void {
  const [top, width, slate] = [HALL_FOOT - 13, bays * 9, roofing(tile, SLATE)];
  tile
    .rect(x, top - 5, width, 5, slate.base)
    .rect(x, top - 5, width, 1, slate.light)
    .rect(x, top - 2, width, 1, slate.shade);
  stringCourse(tile, x, top - 1, width);
  const inside = tile.night
    ? { k: glow(0x603848), n: glow(0xb06848), h: LAMP }
    : { k: 0x504060, n: 0x806878, h: 0x302848 };
  for (let bay = 0; bay < bays; bay++)
    tile.stamp(x + bay * 9, top + 1, ARCADE, { ...joinery(false), L: LIMESTONE.light, ...inside });
}
