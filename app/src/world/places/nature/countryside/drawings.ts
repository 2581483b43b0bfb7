// The farm's machines and small things, in the letters of `farmPaints`.
import type { Season } from '@core/seasons';

export const SCARECROW = `
  ......hyyYY........
  .....hyyyyYY.......
  .....qrrrrrr.......
  ..hhhyyyyyyYYY.....
  .....nmmmmmm....KK.
  ....ymkwwkwwy..KKwa
  ....ymwwawwwy.KKKK.
  .....mkwwwkw.KKkk..
  ......mkkkw....a...
  y.qrqrrhhhrrRrRRR.Y
  hyqrqrbBrrBBRrRrryY
  h.qqqqbBBBBBqqqqq.y
  ......bBBBBB.......
  ......bBYYBB.......
  ......bByYBB.......
  ......bBBBBB.......
  ......bB..bB.......
  ......bB..bB.......
  ......hydoyY.......
  ........do.........
  ........do.........
  ........do.........
  ........do.........
  ........do.........
  ........do.........`;

export const TRACTOR = `
  33,26
  k# 24,3 2,8 25,2 2,1 15,7 4,1 17,8 1,4
  S# 25,5 1,4
  K# 3,2 1,8 14,2 1,10 12,19 17,2
  w# 2,0 15,2
  n# 2,1 5,1
  d# 5,6 2,4 5,9 6,2
  B 12,12 18,10 30,10 32,12 32,19 12,19
  f/ 18,10 29,10 31,12
  w# 18,13 11,1
  b# 12,17 20,2 30,14 2,1
  K# 19,15 8,4
  S# 20,16 1,2 22,16 1,2 24,16 1,2
  Y# 31,12 2,2
  b@ 8,16 8,7
  B+ 6,8 16,8 18,16 8,14
  k@ 8,18 7,7 27,21 4,4
  K/ 9,12 12,13 14,16
  y@ 8,18 4,4 27,21 2,2
  Y@ 9,17 2,2
  h@ 8,18 1,1
  h# 27,21 1,1`;

export const SMALL_TRACTOR = `
  .wwwwww.......|.wwwwww.......
  .k....k...k...|.k....k...k...
  .k....k...k...|.k....k...k...
  bBBBBBBBBBBBBg|bBBBBBBBBBBBBg
  .kkkkbBBkBkBBB|.kkkkbBBkBkBBB
  kkYykkbbbbbbb.|kkyYkkbbbbbbb.
  kkyYkk....kYk.|kkYykk....kyk.
  .kkkk.....kkk.|.kkkk.....kkk.`;

const CHURNS = `
  .sSSw.......
  ..sS........
  .sSSw...sSSw
  KsSSwS...sS.
  KKssSS..sSSw
  KsSSwS.KsSSw
  KsSSwS.KKssS
  KsSSwS.KsSSw
  KKssSS.KsSSw`;

const BALES = `
  ..YYYYYYYY.
  .hyoyYyoYY.
  .hyoyyyoyy.
  .hhdhhhdhh.
  YYYYYYYYYYY
  hyoyYYyyoYY
  hyoyyyyyoyy
  hhdhhhhhdhh`;

const PUMPKIN = `
  .....uv....
  ..AaauaaY..
  .AaAaaaAaY.
  AAaAaaaAaaa
  AAaAaaaAaaa
  AAAAaaaAaaA
  .AAAAAAAAA.`;

const LOGS = `
  ....wwww....
  ...dOOdOO...
  .wwdOydOyww.
  .dOOdOOdOO..
  .dOydOydOyww
  dOOdOOdOOdOO
  dOydOydOydOy`;

/** What stands at the barn's corner. */
export const PRODUCE: Record<Season, string> = {
  spring: CHURNS,
  summer: BALES,
  autumn: PUMPKIN,
  winter: LOGS,
};

/** What grows in a row at the scarecrow's feet. */
export const SEEDLINGS: Partial<Record<Season, string>> = {
  spring: 'VV...VV .vV.Vv. ...v... ...u...',
  summer: '..vVV.. .vVVVV. uvVvVVv uuvvvvu .uuuuu.',
  autumn: '...u... .AaaaY. AaAaAaa AaAaAaa .AAAAA.',
};

export const SMALL_BARN = `
  ........k............
  .......nww...........
  .....SSSSSSSSw.......
  ...SSSSSSSwwwrwww....
  ..sssssswwrrrrrqqww..
  ..KsKsKswrrrwwwrrqw..
  .sssssswrrRrwgwrRrqw.
  .KsKsKswrrRrwYwrRrqw.
  KKKKKKwrrrRrrrrrRrrqw
  .kkkkkmwwwwwwwwwwwww.
  .qqqqqmwrrwkgggkwrrw.
  .qngnqmwwrwkgOgkwrww.
  .qnnnqmwrwwkgogkwwrw.
  .qqqqqmwwrwOOOOOwrww.
  .qqqqqmwrrwooooowrrw.
  ...NNNmwwwwdddddwwww.`;

export const SMALL_COTTAGE = `
  ..............qR....
  ..............nw....
  ....hyYYYYYYYYYYY...
  ...hhyhyhyhyhyhyhY..
  ..hhyYYYYkgkYYyYYYY.
  .hhhyYyYykgkyYYyYyY.
  hhhyyyyyyyyyyyyyyyyy
  ooohhhhhhhhhhhhhhhhh
  .Nndnnnnnnnnnnnnnnd.
  .nndwGgwwbBBwwGgwwd.
  .nndwggwwbBBwwggwwd.
  uvVdvpvpwbBBwvpvpwd.`;
