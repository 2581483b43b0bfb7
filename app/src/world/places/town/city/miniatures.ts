// The high street as the strip shows it.
import type { Random } from '@core/random';
import { glow, type Ramp } from '../../../pixels/colour';
import { leafyTree } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { paneColour } from '../lighting';
import { awning, IRON } from '../street';

import { BRASS, BRICK, CREAM, LILAC, OCHRE, RED, shopColours, SLATE, TEAL } from './facades';
import { NEON_BLUE, NEON_PINK } from './signs';

const FOOT = 36;
const ASPHALT = 0x807c98;

const CINEMA = `
  .............Y.............
  ............YYY............
  ...........YrrrY...........
  ........lllYrWrYlll........
  ........TTTYrrrYTTT........
  ....llllccsYrWrYcclllll....
  ....TTTTccsYrrrYccTTTTT....
  llllscccccsYrWrYcccccclllll
  TTTTscTcccsYrrrYccccTccTTTT
  scccscTcccsYrWrYccccTcccccl
  scTcscTcccsYrrrYccccTcccTcl
  scTcscTcccsYrWrYccccTcccTcl
  rWrWrWrWrWrWrWrWrWrWrWrWrWr
  rrWWWWWWWWWWWWWWWWWWWWWWWrr
  rrWWkkWkWkkWkkWkkkWkkWWWWrr
  rrWWWWWWWWWWWWWWWWWWWWWWWrr
  rWrWrWrWrWrWrWrWrWrWrWrWrWr
  sssssskkkkkkkkkkkkkkkssssss
  scbbcckGGkGGkyykGGkGGkcppcl
  scbwcckGGkGGkGGkGGkGGkcwpcl
  scbbcckggkggkrrkggkggkcppcl
  TTTTTTkggkggkrrkggkggkTTTTT`;

type House = readonly [x: number, top: number, bays: number, wall: Ramp, roof?: 'tank' | 'mansard'];

const HOUSES: House[] = [
  [2, 20, 4, BRICK, 'tank'],
  [20, 24, 3, TEAL],
  [77, 24, 4, OCHRE, 'mansard'],
  [95, 20, 3, LILAC],
  [109, 24, 4, BRICK],
  [143, 20, 4, TEAL, 'tank'],
  [161, 24, 4, CREAM, 'mansard'],
  [196, 24, 3, LILAC, 'mansard'],
  [210, 20, 4, OCHRE],
  [228, 24, 3, BRICK],
];

function house(tile: Tile, random: Random, [x, top, bays, wall, roof]: House): void {
  const width = bays * 4 + 2;
  const slate = roofing(tile, SLATE);
  tile
    .rect(x, top, width, FOOT - top, wall.base)
    .rect(x + width - 1, top, 1, FOOT - top, wall.light);
  tile.rect(x, top, width, 1, wall.shade).rect(x - 1, top - 1, width + 2, 1, CREAM.light);
  if (roof === 'mansard')
    tile.rect(x, top - 3, width, 2, slate.base).rect(x + 1, top - 5, width - 2, 2, slate.light);
  if (roof === 'tank')
    stand(tile, x + 4, top - 2, '..k.. kkkkk sswww sswww k.k.k', {
      k: IRON,
      w: OCHRE.shade,
      s: OCHRE.deep,
    });
  for (let y = top + 2; y < 28; y += 4)
    for (let bay = x + 2; bay < x + width - 2; bay += 4)
      tile
        .rect(bay, y, 2, 2, paneColour(SLATE.shade, tile.night, random, 0.7))
        .rect(bay, y + 2, 2, 1, wall.light);
  const { g, r, w, y } = shopColours(tile.night);
  tile.rect(x + 1, 32, width - 6, 3, g!).rect(x + width - 4, 32, 2, 4, IRON);
  [r, w, y].forEach((goods, at) => tile.rect(x + 2 + at * 2, 34, 1, 1, goods!));
  awning(tile, tile.night, x, 30, width, 2, wall === BRICK ? TEAL.base : RED.base);
}

export function paintSmallStreet(tile: Tile, night: boolean, random: Random): void {
  tile.rect(0, FOOT - 2, tile.width, 3, CREAM.shade).rect(0, FOOT + 1, tile.width, 3, ASPHALT);
  shade(tile, 0, FOOT + 1, tile.width);
  for (const x of [41, 135, 187, 249]) leafyTree(tile, x, FOOT, 15);
  for (const spec of HOUSES) house(tile, random, spec);
  stand(tile, 49, FOOT - 1, CINEMA, {
    ...shopColours(night),
    l: CREAM.light,
    c: CREAM.base,
    s: CREAM.shade,
    r: night ? glow(RED.base) : RED.base,
    T: night ? NEON_BLUE : TEAL.base,
    Y: night ? NEON_PINK : BRASS,
    W: night ? LAMP_CORE : CREAM.light,
    G: night ? LAMP : 0xe8a060,
  });
  if (night) castLight(tile, { x: 62, y: 33, radiusX: 26, radiusY: 10 });
}
