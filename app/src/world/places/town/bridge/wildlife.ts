// The animals of the bay.
import type { Palette } from '../../../pixels/Pixels';
import { sprite, stand } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { standOutlined } from '../grounds';

const COATS: Palette = {
  k: 0x241830,
  O: 0x584458,
  o: 0x886c70,
  l: 0xb8a098,
  c: 0xe8d8c8,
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

/** Far out, so it is no wider than a pier of the bridge. */
const FLUKES = `
  .nN.......nN.
  .nnnN...nnnN.
  ..nnnnNnnnN..
  .W..nnnnN..W.
  .....nnN.....
  ..W..nnN..W..
  .WWWWnnnWWWW.
  WW..WWWWW..WW
  ..ss.....ss..`;

export function whale(tile: Tile, x: number, foot: number): void {
  stand(tile, x, foot, FLUKES, { ...COATS, n: 0x2c4478, N: 0x5878b0 });
}

const PELICAN = `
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

export function pelican(tile: Tile, x: number, foot: number): void {
  standOutlined(tile, x, foot, sprite(PELICAN, COATS));
}

export function seaLion(tile: Tile, x: number, foot: number): void {
  standOutlined(tile, x, foot, sprite(SEA_LION, COATS));
}
