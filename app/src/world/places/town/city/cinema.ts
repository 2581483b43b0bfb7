// The picture palace, whose blade and marquee light the street.
import type { Season } from '@core/seasons';
import { glow, type Colour } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { shade } from '../../terrain/daylight';
import { paintFrames, rowsOf, sprite } from '../../terrain/drawing';
import { castLight, NEON, spillOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

import { BRASS, CREAM, RED, shopColours, STREET_LEVEL, TEAL } from './facades';
import { letter, NEON_BLUE, NEON_PINK } from './signs';
import { redCarpet } from './square';

const [LEFT, WIDTH] = [73, 51];
const MIDDLE = LEFT + (WIDTH >> 1);
const MARQUEE = 42;

/** Each season shows another film. */
const POSTERS: Record<Season, string> = {
  spring: 'ppppp prprp rrrrr rrrrr prrrp pprpp ppppp pwwwp',
  summer: 'bbbyy bbbyy bkbbb bkkbb tkkkt ttttt ttttt twwwt',
  autumn: 'kkkkk kwwwk wkwkw wwwww wwwww wkwkw kkkkk kyyyk',
  winter: 'bbybb bbtbb btttb bbtbb ttttt bbnbb wwwww wrrrw',
};

/** The left half of the way in: a fanlight over glazed doors. */
const DOORS = `
  .........yyyy
  ......yyyGGGy
  ....yyGGyGGGy
  ...yGGGGGyGGy
  ..yGyyGGGGyGy
  ..yGGGyyyGGyy
  .yggggggyyyyy
  .yyyyyyyyyyyy
  .ykkkkkykkkkk
  .ykGGGkykGGGk
  .ykGGgkykGGgk
  .ykGggkykGggk
  .ykgggkykgggk
  .ykgggkykgggk
  .ykgggkykggyk
  .ykkkkkykkkyk
  .ykrrrkykrrrk
  .ykrrrkykrrrk
  .ykkkkkykkkkk`;

function paintWalls(tile: Tile): void {
  const tube = tile.night ? NEON_BLUE : TEAL.base;
  [27, 21, 15].forEach((top, step) => {
    const [x, width] = [LEFT + step * 8, WIDTH - step * 16];
    if (step) shade(tile, x - 2, top + 6, 2, MARQUEE - top);
    tile.rect(x, top, width, STREET_LEVEL - top, CREAM.base).rect(x, top, width, 1, CREAM.light);
    tile.rect(x + width - 1, top, 1, MARQUEE - top, CREAM.light);
    tile.rect(x, top + 1, 1, MARQUEE - top, CREAM.shade).rect(x, top + 2, width, 1, tube);
    for (let column = 1; column < width; column += 2) tile.dot(x + column, top + 3, TEAL.light);
  });
  for (const [offset, top] of [
    [2, 33],
    [10, 27],
    [WIDTH - 13, 27],
    [WIDTH - 5, 33],
  ] as const) {
    const x = LEFT + offset;
    tile.rect(x, top, 3, MARQUEE - top, TEAL.shade).dot(x + 1, top - 1, TEAL.shade);
    tile.rect(x + 1, top + 1, 1, MARQUEE - top, tile.night ? NEON_BLUE : TEAL.light);
    for (let y = top + 4; y < MARQUEE; y += 5) tile.rect(x, y, 3, 1, BRASS);
  }
}

function paintBlade(tile: Tile): void {
  const { night } = tile;
  const rim = night ? NEON_PINK : BRASS;
  shade(tile, MIDDLE - 9, 15, 4, MARQUEE - 15);
  if (night)
    castLight(tile, { x: MIDDLE, y: 27, radiusX: 26, strength: 0.8, glare: NEON, air: 0.3 });
  tile.rect(MIDDLE - 5, 11, 11, 30, rim).rect(MIDDLE - 4, 9, 9, 2, rim);
  tile.rect(MIDDLE - 2, 7, 5, 2, rim).rect(MIDDLE, 3, 1, 4, rim);
  const board = night ? glow(RED.deep) : RED.base;
  tile.rect(MIDDLE - 4, 12, 9, 29, board).rect(MIDDLE - 3, 10, 7, 2, board);
  if (!night) tile.rect(MIDDLE - 4, 12, 1, 29, RED.shade).rect(MIDDLE + 4, 12, 1, 29, RED.light);
  [...'ROXY'].forEach((character, place) =>
    letter(tile, MIDDLE, 13 + place * 7, character, night ? LAMP_CORE : CREAM.light),
  );
}

function paintLobby(tile: Tile): void {
  const colours = shopColours(tile.night);
  const top = MARQUEE + 12;
  tile.rect(LEFT, STREET_LEVEL - 4, WIDTH, 4, TEAL.shade).rect(LEFT, 72, WIDTH, 1, BRASS);
  tile.rect(LEFT + 10, top, WIDTH - 20, STREET_LEVEL - top, RED.deep);
  shade(tile, LEFT, top, WIDTH, 3);
  const doors = sprite(
    DOORS,
    tile.night ? { ...colours, y: glow(0xb86838) } : { ...colours, G: 0xffd890, g: 0xe09060 },
  );
  const lintel = STREET_LEVEL - doors.height;
  tile.draw(MIDDLE - 12, lintel, doors).draw(MIDDLE, lintel, doors.mirrored());
  for (const x of [LEFT + 2, LEFT + WIDTH - 9])
    tile
      .rect(x, top + 6, 7, 10, colours.y!)
      .stamp(x + 1, top + 7, rowsOf(POSTERS[tile.season]), colours);
}

function paintMarquee(tile: Tile): void {
  const lit = (colour: Colour): Colour => (tile.night ? glow(colour) : colour);
  tile.rect(LEFT + 3, MARQUEE - 1, WIDTH - 6, 1, isWinter(tile) ? lit(SNOW.light) : lit(BRASS));
  tile.rect(LEFT - 1, MARQUEE, WIDTH + 2, 13, lit(RED.base));
  tile.rect(LEFT - 1, MARQUEE, WIDTH + 2, 1, lit(isWinter(tile) ? SNOW.light : RED.light));
  tile.rect(LEFT - 1, MARQUEE + 12, WIDTH + 2, 1, lit(RED.deep));
  tile.rect(LEFT + 3, MARQUEE + 3, WIDTH - 6, 7, tile.night ? LAMP_CORE : CREAM.light);
  letter(tile, MIDDLE, MARQUEE + 4, 'CINEMA', lit(RED.deep));
  for (const x of [LEFT + 5, LEFT + WIDTH - 10])
    tile.stamp(x, MARQUEE + 4, ['..y..', 'yyyyy', '.yyy.', '.y.y.'], { y: lit(0xf0a030) });
}

export function cinema(tile: Tile): void {
  paintWalls(tile);
  paintLobby(tile);
  paintMarquee(tile);
  paintBlade(tile);
  redCarpet(tile, MIDDLE);
  if (!tile.night) return;
  castLight(tile, { x: MIDDLE, y: 60, radiusX: 36, radiusY: 20, strength: 0.8 });
  spillOfLight(tile, {
    x: LEFT + 8,
    width: WIDTH - 16,
    sill: STREET_LEVEL,
    rows: [STREET_LEVEL, 98],
    slant: 0,
  });
}

export const marqueeBulbs: Mover = {
  x: LEFT,
  y: MARQUEE + 1,
  frameMs: 220,
  frames: (night) =>
    paintFrames(3, WIDTH, 11, (frame, turn) => {
      const bulb = night ? LAMP_CORE : LAMP;
      for (let x = turn; x < WIDTH; x += 3) frame.dot(x, 0, bulb).dot(WIDTH - 1 - x, 10, bulb);
      for (let y = 2 + turn; y < 9; y += 3) frame.dot(0, 10 - y, bulb).dot(WIDTH - 1, y, bulb);
    }),
};
