// The animals of the bay.
import type { Palette } from '../../../pixels/Pixels';
import { carve } from '../../terrain/carving';
import { sprite } from '../../terrain/drawing';
import type { Light } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { standOutlined } from '../grounds';
import { landColours } from './headlands';

const COATS: Palette = {
  k: 0x241830,
  O: 0x785048,
  o: 0xac8460,
  l: 0xe0bc88,
  c: 0xf8dcb0,
  W: 0xfffcf2,
  s: 0xb8c4e0,
  S: 0x8490b8,
  n: 0x446498,
  N: 0x88b0dc,
  y: 0xffc83c,
  p: 0xff9848,
  P: 0xd06830,
};

const SEA_LION = `
  ..............oll.....
  .............oolllccck
  .............ookolccc.
  ............Oookollc..
  ............Oooool....
  ............Ooooll....
  ...........OOooolll...
  ...........Oooolllcl..
  .........oooooolllcc..
  ......llllooooolllcc..
  O...llooooooOoolllcc..
  OO.oooooooooOooollc...
  .OOOooooooooOOoooll...
  OOOOOOOoooooOOoooOOo..
  O...OOOOOOOOOOOooo.ooo
  ..............Ooooo...`;

export const PUP = `
  ..sWWW.......
  .sWWWWW......
  .WkWWkWs.....
  .WWkWWWsWW..S
  ..WWWWsWWWssS
  ..sWWsssssSS.
  .SS.SSS......`;

const SKERRY = `
  40,8
  d 0,7 3,3 8,1 30,1 36,3 39,7
  s 4,3 8,1 30,1 36,3 38,6 29,6 26,4 18,5 12,4
  b 28,1 36,3 37,5 31,4
  f# 0,7 11,1 16,7 8,1 29,7 11,1`;

export const FLUKES = `
  nN...............nN
  nnNN...........nnNN
  .nnnNNN.....nnnNNN.
  .nnnnnNNN.nnnnnNNN.
  ..snnnnnnnnnnnnNs..
  ....ssnnnnnnNss....
  .......nnnnN.......
  ........nnN........
  ........nnN........
  .......nnnNN.......
  .......nnnnN.......`;

export const PELICAN = `
  ..........yyW......
  .........WWWWW.....
  ....pppppWkWWW.....
  .pppppppppWWWW.....
  pPyyyyyyyy.WWs.....
  ...yyyyyy..WWs.....
  .....yyy..WWs......
  .........WWs.......
  ........WWWssWW....
  ........WWWsWWWWss.
  ........WWWSsWsWsSk
  .........WWsSSSSkkk
  ..........sssss....
  ...........p.p.....
  ..........pp.pp....`;

export function animal(
  tile: Tile,
  x: number,
  foot: number,
  drawing: string,
  byNight?: Light,
): void {
  standOutlined(tile, x, foot, sprite(drawing, COATS), byNight);
}

/** A mother and her pup, hauled out on a rock. */
export function seaLions(tile: Tile, x: number, foot: number): void {
  tile.draw(x, foot - 7, carve(SKERRY, landColours(tile)));
  animal(tile, x + 13, foot - 3, SEA_LION);
  animal(tile, x + 31, foot - 4, PUP);
}
