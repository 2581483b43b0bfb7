// The houses of the strip.
import { rowsOf, stand } from '../../terrain/drawing';
import { glass } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { BLUE, BUTTER, ROSE, SHINGLES, streetPaints, TILES, TRIM } from './paints';

const SMALL_HOUSES = [
  `
  ..................R.........
  .............cc.RRrRR.......
  .............cRRrrWrrRR.....
  ............RRrrWWbWWrrRR...
  ..........RRrrWWbbgbbWWrrRR.
  .........RrrWWbbbbbbbbbWWrrR
  ...........BBlllllllllllll..
  ...........BBbggGbbbbggGbb..
  ...rrrrrrrrBBlgggllllgggll..
  ..rrrrrrrrrBBbWWWbbbbWWWbb..
  .RRRRRRRRRRBBlllllllllllll..
  ..BbbbbbbbbBBbggGbbbbdddbb..
  ..BWWWWWWWbBBlggglllldddll..
  ..BSSSSSSSbBBbWWWbbbbdddbb..
  ..BWWWWWWWbBBlllllllldddll..`,
  `
  ................cc......
  ....rrrrrrrrrrrrccrr....
  ...RRrrrrrrWWrrrrrrrr...
  ..RRRrrrrrWggWrrrrrrrr..
  .RRRrrrrrrWggWrrrrrrrrr.
  RRRRRRRRRRRRRRRRRRRRRRRR
  .WBBBBBBWBBBBBBWBBBBBBW.
  .WbgggGbWbbdddbWbgggGbW.
  .WlgggglWlldddlWlgggglW.
  .WWWWWWWWbbdddbWWWWWWWW.
  .WWlWlWlWlldddlWWlWlWlW.`,
].map(rowsOf);

export function smallHouse(
  tile: Tile,
  night: boolean,
  x: number,
  foot: number,
  number: number,
): void {
  const rows = SMALL_HOUSES[number % 2]!;
  const boards = [BLUE, BUTTER, ROSE][number % 3]!;
  const top = roofing(tile, boards === BUTTER ? SHINGLES : TILES);
  tile.stamp(x, foot - rows.length, rows, {
    ...glass(night),
    W: TRIM.light,
    S: TRIM.shade,
    l: boards.light,
    b: boards.base,
    B: boards.shade,
    r: top.base,
    R: top.deep,
    c: TILES.shade,
    d: boards === BLUE ? TILES.base : SHINGLES.base,
  });
}

const SMALL_TREE_HOUSE = `
  ..ttTTTTT..
  .tttttTTTT.
  ..doOOOOO..
  ..doGgOkO..
  ..doggOkO..
  OOOOOOOOOOO
  .o.o.......
  .OOO.......`;

export function smallTreeHouse(tile: Tile, night: boolean, x: number, foot: number): void {
  stand(tile, x - 5, foot, SMALL_TREE_HOUSE, streetPaints(night));
}
