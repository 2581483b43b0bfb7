// The halls as the strip shows them.
import type { Random } from '@core/random';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { floodlit, paneColour, tonesUnder } from '../lighting';
import { roof, wall } from '../masonry';
import { BRICK, COPPER, GLASS, joinery, LIMESTONE, SLATE } from './halls';

const SMALL_TOWER = rowsOf(`
  ....y....
  ....c....
  ....c....
  ...ccC...
  ..cccCC..
  .ccccCCC.
  ..skkkS..
  ..skykS..
  ssssssssS
  .bbwwwbB.
  .bwwkwwB.
  .bwwkkwB.
  .bwwwwwB.
  .bbwwwbB.
  ssssssssS
  .bbbbbbB.
  .sbbgbbS.
  .bbbgbbB.
  .sbbgbbS.
  .bbbbbbB.
  .sbbbbbS.
  .bbsssbB.
  .ssgggsS.
  .bsgggsB.
  .ssgggsS.
  .bsgggsB.`);

const SMALL_LIBRARY = rowsOf(`
  ...............s...............
  .............ccccC.............
  ...........ccllccCCC...........
  ..........ccllcccCCCC..........
  ..........cllccccCCCC..........
  .........sssssssssssSS.........
  ..........sgsgwwwgsgS..........
  ..........swwwssswwwS..........
  ........wwwssssssssswww........
  wwwwwwwwwwwwwwwwwwwwwwwwwwwwwww
  .sssssSSSSSSSSSSSSSSSSSSSssssS.
  .sggsSwsdwsdwsdddwsdwsdwsSsggS.
  .sggsSwsdwsdwsdddwsdwsdwsSsggS.
  .ssssSwsdwsdwsgggwsdwsdwsSsssS.
  .sggsSwsdwsdwsgggwsdwsdwsSsggS.
  .sggsSwsdwsdwsgggwsdwsdwsSsggS.
  .sssswwwwwwwwwwwwwwwwwwwwwsssS.
  .sssSSSSSSSSSSSSSSSSSSSSSSSssS.`);

function miniature(night: boolean): Palette {
  const [brick, stone] = [
    tonesUnder(floodlit, night, BRICK),
    tonesUnder(floodlit, night, LIMESTONE),
  ];
  return {
    ...joinery(stone.base, night ? LAMP : GLASS),
    S: stone.shade,
    d: stone.deep,
    w: stone.light,
    b: brick.base,
    B: brick.shade,
    l: COPPER.light,
    c: COPPER.base,
    C: COPPER.shade,
  };
}

export function smallHall(
  tile: Tile,
  night: boolean,
  random: Random,
  x: number,
  foot: number,
  bays: number,
): void {
  const width = bays * 4 + 2;
  roof(tile, { x: x - 1, top: foot - 14, width: width + 2, height: 4 }, 3, SLATE);
  wall(tile, { x, top: foot - 10, width, height: 10 }, BRICK, 'plain');
  for (let bay = 0; bay < bays; bay++) {
    for (const y of [foot - 8, foot - 4]) {
      tile
        .rect(x + 2 + bay * 4, y, 2, 2, paneColour(GLASS, night, random, 0.75))
        .rect(x + 2 + bay * 4, y + 2, 2, 1, LIMESTONE.base);
    }
  }
}

export function smallClockTower(tile: Tile, night: boolean, x: number, foot: number): void {
  tile.stamp(x - 4, foot - SMALL_TOWER.length, SMALL_TOWER, {
    ...miniature(night),
    w: night ? LAMP_CORE : LIMESTONE.light,
  });
}

export function smallLibrary(tile: Tile, night: boolean, x: number, foot: number): void {
  tile.stamp(x - 15, foot - SMALL_LIBRARY.length, SMALL_LIBRARY, miniature(night));
}
