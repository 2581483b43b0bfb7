// The farm's machines and small things, in the letters of `farmPaints`.
import type { Season } from '@core/seasons';

export const TRACTOR = `
  .bBBBBBBf.........
  ..K....K.....K....
  ..K....K.....K....
  ..Kd..KK.....K....
  .bBBBBBBfffffffff.
  bbkkkkbBBBBBBBBBBY
  .kkkkkkbBBwwwwwBB.
  kkkYYkkkbbKKKbbbb.
  kkyhhYkkKKKKKkkk..
  kkyhhykk....kkYkk.
  kkkyykkk....kkykk.
  .kkkkkk......kkk..`;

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

/** What stands under the apple tree. */
export const PRODUCE: Record<Season, string> = {
  spring: CHURNS,
  summer: BALES,
  autumn: PUMPKIN,
  winter: LOGS,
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
