// The halls as the strip shows them.
import type { Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { paneColour } from '../lighting';
import { roof, wall } from '../masonry';
import { BRICK, joinery, LIMESTONE, SLATE } from './stonework';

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
  ..........y..........
  .........Ssl.........
  .......CCccLLL.......
  ......CCccLLLLc......
  .....CCCccLLLLcc.....
  .....CCCccccLLcc.....
  ....SSSssslllllll....
  .....SgSsgslglgl.....
  .....SgSsgslglgl.....
  SSSSssssssllllllllllS
  .DSSSSSSSSsssssssssS.
  .DgSSggSsgggslggllgs.
  .DgSSggSsgggslggllgs.
  .DgSSggSsgggslggllgs.
  SSSSssssssllllllllllS
  .DSSSSSSSSsssssssssS.
  .DgSSggSsgggslggllgs.
  .DgSSggSsgggslggllgs.
  SSSSssssssllllllllllS`);

const SMALL_WING = rowsOf(`
  .....l.....
  ....sbl....
  ...sbbbl...
  ..sbbgbbl..
  .sbbbbbbbl.
  sBbbbbbbbbl
  .Bbsssllbb.
  .Bbggsggbb.
  .Bbggsggbb.
  .Bbsssllbb.
  .Bbggsggbb.
  .Bbggsggbb.
  .Bbsssllbb.
  .SSSSSSSSS.`);

const SMALL_FOUNTAIN = `
  .....www.....
  ....w.w.w....
  ....w.c.w....
  ...CCccLLL...
  ..w..CcL..w..
  ..w...c...w..
  .swwwCcLwwwl.
  Sssssssllllll
  .DSSSSSSSSSs.`;

const miniature = (night: boolean): Palette => ({
  ...joinery(night),

  b: BRICK.base,
  B: BRICK.shade,
});

/** The old hall, with its tower on column `middle`. */
export function smallHall(tile: Tile, random: Random, middle: number, foot: number): void {
  const [x, width, colours] = [middle - 16, 33, miniature(tile.night)];
  roof(tile, { x: x - 1, top: foot - 13, width: width + 2, height: 4 }, 1, SLATE);
  wall(tile, { x, top: foot - 9, width, height: 9 }, BRICK, 'plain');
  for (const bay of [-12, -8, 7, 11])
    for (const y of [foot - 7, foot - 4])
      tile.rect(middle + bay, y, 2, 2, paneColour(SLATE.shade, tile.night, random, 0.75));
  for (const wing of [-23, 13])
    tile.stamp(middle + wing, foot - SMALL_WING.length, SMALL_WING, colours);
  const dial = tile.night ? LAMP_CORE : LIMESTONE.light;
  tile.stamp(middle - 4, foot - SMALL_TOWER.length, SMALL_TOWER, { ...colours, w: dial });
  if (tile.night) castLight(tile, { x: middle, y: foot - 8, radiusX: 18, strength: 0.6 });
}

export function smallLibrary(tile: Tile, x: number, foot: number): void {
  tile.stamp(x - 10, foot - SMALL_LIBRARY.length, SMALL_LIBRARY, joinery(tile.night));
}

export function smallFountain(tile: Tile, x: number, foot: number): void {
  const w = isWinter(tile) ? SNOW.shade : glow(0xa8e8f8);
  stand(tile, x - 6, foot, SMALL_FOUNTAIN, { ...joinery(false), w });
}
