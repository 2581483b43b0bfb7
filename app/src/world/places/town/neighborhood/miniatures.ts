// The houses as the strip shows them.
import { rowsOf } from '../../terrain/drawing';
import { glass } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { BLUE, BUTTER, GREEN_DOOR, ROSE, SHINGLES, TILES, TRIM, TRIM_SHADE } from './houses';

const SMALL_HOUSES = [
  `
  .........R..................
  .......RRrRR.cc.............
  .....RRrrWrrRRc.............
  ...RRrrWWbWWrrRR............
  .RRrrWWbbgbbWWrrRR..........
  RrrWWbbbbbbbbbWWrrR.........
  ..lllllllllllllBB...........
  ..bbGggbbbbGggbBB...........
  ..llgggllllggglBBrrrrrrrr...
  ..bbWWWbbbbWWWbBBrrrrrrrrr..
  ..lllllllllllllBBRRRRRRRRRR.
  ..bbdddbbbbGggbBBbbbbbbbbB..
  ..lldddllllggglBBbWWWWWWWB..
  ..bbdddbbbbWWWbBBbSSSSSSSB..
  ..lldddllllllllBBbWWWWWWWB..`,
  `
  ......cc................
  ....rrccrrrrrrrrrrrr....
  ...rrrrrrrrWWrrrrrrRR...
  ..rrrrrrrrWggWrrrrrRRR..
  .rrrrrrrrrWggWrrrrrrRRR.
  RRRRRRRRRRRRRRRRRRRRRRRR
  .WBBBBBBWBBBBBBWBBBBBBW.
  .WbGgggbWbdddbbWbGgggbW.
  .WlgggglWldddllWlgggglW.
  .WWWWWWWWbdddbbWWWWWWWW.
  .WlWlWlWWldddllWlWlWlWW.`,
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
  const top = roofing(tile, boards === BUTTER ? TILES : SHINGLES);
  tile.stamp(x, foot - rows.length, rows, {
    ...glass(night),
    W: TRIM,
    S: TRIM_SHADE,
    l: boards.light,
    b: boards.base,
    B: boards.shade,
    r: top.base,
    R: top.deep,
    c: TILES.shade,
    d: boards === BLUE ? TILES.base : GREEN_DOOR,
  });
}
