import { pickOne, type Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { paintFrames, rowsOf } from '../../terrain/drawing';
import { LAMP } from '../../terrain/lights';
import { isWinter, turfColour } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { BEACON } from '../lighting';
import { IRON, IRON_LIGHT } from '../street';

export const CHALK = 0xfffcf2;
export const HOME = 0x2f6fd0;
export const AWAY = 0xe4503c;
export const GOLD = 0xffcd3c;
export const STEEL = 0xaab6d0;
const NAVY = 0x28427e;
const SKINS = [0xf6cfa8, 0xe0a878, 0xa86c44];
const HAIR = [IRON, 0x8a5638, GOLD];
const SEATS = 0x4c5888;

/** Sitting, cheering, and holding up a scarf. `c` is their team's colour. */
const FANS = [
  '..... .hhh. .sss. .sss. ccccc ccccc',
  's...s shhhs csssc .sss. .cWc. .ccc.',
  'cWcWc shhhs csssc .sss. .ccc. .ccc.',
].map(rowsOf);
const SMALL_FANS = ['.. ss cc', '.. ss cc', 'cW ss cc'].map(rowsOf);

interface Stand {
  x: number;
  foot: number;
  width: number;
  tiers: number;
  /** 2 on the stage, and 1 on the strip. */
  seat: 1 | 2;
}

/** Returns the row of its top. */
export function terrace(
  tile: Tile,
  random: Random,
  { x, foot, width, tiers, seat }: Stand,
): number {
  const [rise, gap, fans] = seat === 2 ? [7, 6, FANS] : [3, 3, SMALL_FANS];
  for (let tier = tiers - 1; tier >= 0; tier--) {
    const y = foot - (tier + 1) * rise;
    tile.rect(x, y, width, rise, SEATS);
    for (let column = 2 + (tier % 2) * (gap >> 1); column < width - gap; column += gap) {
      const shirt = column < width * 0.36 ? 0x5ca8f0 : AWAY;
      const [skin, hair, fan] = [
        pickOne(random, SKINS),
        pickOne(random, HAIR),
        pickOne(random, [fans[0]!, fans[0]!, fans[0]!, ...fans]),
      ];
      // In the cold, hats in the team's colour.
      if (random() < 0.96)
        tile.stamp(x + column, y, fan, {
          s: skin,
          h: isWinter(tile) ? shirt : hair,
          c: shirt,
          W: CHALK,
        });
    }
    if (seat === 2) tile.rect(x, y + rise - 1, width, 1, IRON_LIGHT);
  }
  const top = foot - tiers * rise;
  tile.rect(x, top, 1, foot - top, CHALK).rect(x + width - 1, top, 1, foot - top, STEEL);
  return top;
}

/** A terrace under a roof of striped tents, each with a flagpole. */
export function grandstand(tile: Tile, night: boolean, random: Random, stand: Stand): void {
  const { x, width, seat } = stand;
  const eaves = terrace(tile, random, stand) - seat * 2;
  const bay = width / 3;
  tile.rect(x, eaves, width, seat * 2, IRON);
  for (let left = x; left < x + width; left += bay) {
    const middle = left + (bay >> 1);
    for (let row = 0; row < seat * 4; row++) {
      const reach = Math.round((bay / 2 + 1) * ((row + 1) / (seat * 4)) ** 1.6);
      const y = eaves - seat * 4 + row;
      tile.rect(middle - reach, y, reach + 1, 1, CHALK).rect(middle + 1, y, reach, 1, STEEL);
      tile.rect(middle - (reach >> 2), y, (reach >> 2) * 2 + 1, 1, HOME);
    }
    tile.rect(middle, eaves - seat * 8, 1, seat * 4, IRON_LIGHT);
    for (let row = 0; row <= seat && left !== x + bay; row++)
      tile.rect(middle + 1, eaves - seat * 8 + row, (row + 1) * 2, 1, GOLD);

    if (night)
      for (const share of [0.25, 0.7])
        tile.rect(left + bay * share, eaves + seat + 1, seat + 1, 1, LAMP);
  }
  for (let column = -2; column < width + 2; column++) {
    tile.rect(
      x + column,
      eaves,
      1,
      column % 3 === 0 ? seat - 1 || 1 : seat,
      Math.floor(column / 3) % 2 ? GOLD : HOME,
    );
  }
}

export function floodlight(
  tile: Tile,
  night: boolean,
  x: number,
  top: number,
  foot: number,
  bulb: 1 | 2,
): void {
  const [width, height] = [(bulb + 1) * 4 + 1, (bulb + 1) * 2 + 1];
  const left = x - (width >> 1);
  if (night && bulb === 2)
    tile
      .oval(x, top + 3, 12, 8, glow(0x344878))
      .oval(x, top + 3, 9, 6, glow(0x5c7cb8))
      .rect(x - 16, top + 3, 33, 1, glow(0x8cb0e8));
  tile
    .rect(x, top, 1, foot - top, STEEL)
    .rect(x + 1, top + 1, bulb - 1, foot - top - 1, IRON_LIGHT);
  tile.rect(left, top, width, height, night ? glow(0xb8d4ff) : IRON_LIGHT);
  for (let lamp = 0; lamp < 8; lamp++) {
    tile.rect(
      left + 1 + (lamp % 4) * (bulb + 1),
      top + 1 + (lamp >> 2) * (bulb + 1),
      bulb,
      bulb,
      glow(0xffffff),
    );
  }
}

/** Open at the front, with the grass showing through its net. */
export function goal(tile: Tile, x: number, foot: number, width: number, height: number): void {
  const top = foot - height;
  const depth = height >> 2;
  const [net, shadow] = isWinter(tile)
    ? [0x6878a8, 0xb4c4e8]
    : [0xdcf0dc, turfColour(tile, 0x3c9048)];
  const [left, right, back] = [x + depth + 1, x + width - depth - 2, foot - depth - 1];
  for (let row = 0; row <= depth; row++)
    tile.rect(left - row, back + row, right - left + 1 + row * 2, 1, shadow);
  for (let column = left; column <= right; column += 3) tile.rect(column, top, 1, back - top, net);
  for (let y = back; y > top + 1; y -= 3) {
    tile.rect(left, y, right - left, 1, net);
    const drop = Math.round((depth * (y - top)) / (back - top));
    tile.line(left, y, x, y + drop, net).line(right, y, x + width - 1, y + drop, net);
  }
  tile
    .rect(x - 1, top - 1, width + 2, 1, NAVY)
    .rect(x - 1, top, 1, height, NAVY)
    .rect(x + width, top, 1, height, NAVY);
  const post = height > 10 ? 2 : 1;
  tile
    .rect(x, top, width, post, CHALK)
    .rect(x, top, post, height, CHALK)
    .rect(x + width - post, top, post, height, CHALK);
}

export function hoardings(tile: Tile, y: number, height: number): void {
  tile.rect(0, y, tile.width, height, HOME);
  for (let x = 0; x < tile.width; x += 32)
    tile.rect(x + 6, y + 1, 14, height >> 1, x % 64 ? GOLD : CHALK);
  tile.rect(0, y + height, tile.width, 1, NAVY);
}

const SCORE = rowsOf(`
  nnn......n.
  ..n..c..nn.
  nnn......n.
  n....c...n.
  nnn.....nnn`);

/** 38 by 24, on two legs. */
export function scoreboard(tile: Tile, x: number, top: number, foot: number): void {
  for (const leg of [6, 30]) tile.rect(x + leg, top + 4, 2, foot - top - 4, IRON_LIGHT);
  tile.oval(x + 19, top, 6, 5, HOME).oval(x + 19, top - 1, 3, 3, CHALK);
  tile.stamp(x + 16, top - 4, ['...k...', '', 'k..k..k', '..kkk..', '...k...', '.k...k.'], {
    k: IRON,
  });
  tile
    .rect(x, top + 3, 38, 21, HOME)
    .rect(x, top + 3, 38, 1, GOLD)
    .rect(x + 2, top + 5, 34, 17, IRON);
  SCORE.forEach((row, y) =>
    [...row].forEach((letter, column) => {
      if (letter !== '.')
        tile.rect(x + 8 + column * 2, top + 7 + y * 2, 2, 2, letter === 'n' ? LAMP : BEACON);
    }),
  );
}

export function smallScoreboard(tile: Tile, x: number, top: number, foot: number): void {
  for (const leg of [3, 13]) tile.rect(x + leg, top, 1, foot - top, IRON_LIGHT);
  tile
    .rect(x, top, 17, 11, HOME)
    .rect(x + 1, top + 1, 15, 9, IRON)
    .stamp(x + 3, top + 2, SCORE, { n: LAMP, c: BEACON });
}

/** The lights that run along the foot of a scoreboard. */
export function ticker(x: number, y: number, width: number): Mover {
  const frames = (): Pixels[] =>
    paintFrames(4, width, 1, (frame, step) => {
      for (let column = -step; column < width; column += 4)
        frame.rect(column, 0, 2, 1, glow(0x6cf0a0));
    });
  return { x, y, frameMs: 200, frames };
}
