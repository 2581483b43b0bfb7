// What stands about the office, in the letters of `paints.ts`.

export const SWIVEL_CHAIR = `
  ...UUUUUUU...
  ..UuuuuvvvU..
  ..UuuuuuuvU..
  ..UuuuuuuuU..
  i.UUuuuuuuU.i
  i..UUUUUUU..i
  ii....i....ii
  .UuuuuiuuvvU.
  ..UUUUUUUUU..
  ......m......
  ......m......
  ..UUUUUUUUU..
  .UU...U...UU.`;

export const DESK_LAMP = `
  .......Yy.....
  ....YYYyyyy...
  ...Y..YyyyyW..
  ..Y..YYyyyyyW.
  .Y...YYYYyyyy.
  yy....LLLLLL..
  .Y......LL....
  .Y............
  .Y............
  .Y............
  .Y............
  .Y............
  .Y............
  .Y............
  dYy...........
  ddYy..........`;

export const PENDANT = `
  .......Y.......
  ......YyY......
  ....TTTTttT....
  ..TTTTTTtttcT..
  .TTTTTTTTttttT.
  TTTTTTTTTTttttT
  YYYYYYYYYyyyyyy
  .....LLLLL.....
  ......LLL......`;

export const COFFEE_MACHINE = `
  ..kkkkkkkkkkkkk..
  .kRrrrrrrrrrooRk.
  .kRrWWrrrrrrrork.
  .kRrWkrrErLrrrrk.
  .kRRRRRRRRRRRRRk.
  .kmsssssssssWWsk.
  .kRiiikkkkkDDDDD.
  .kRmmmmiiimmmmRk.
  .kRmmmmmDmmmmmRk.
  .kRmmmmmDmmmmmRk.
  .kRmmmWWWWWWWmRk.
  .kRmmmsWWWWmWmRk.
  .kRmmmsWWWWWmmRk.
  .kRmmmmsWWmmmmRk.
  kmsssssssssssWWsk`;

export const MUG = 'aaaW.. aaaaaa aaaa.a aaaaa.';

export const BINDERS = `
  BbbRrrYyyTtt.......
  BbbRrrYyyTtt.......
  BWWRWWYWWTWW.......
  BWWRWWYWWTWW.dwwwww
  BbbRrrYyyTtt.dddddd
  BbbRrrYyyTtt.dwWWww
  BkbRkrYkyTkt.dwwwww
  BbbRrrYyyTtt.dwwwww`;

export const WATER_COOLER = `
  ..BBBBBBB..
  .BcccccWcB.
  .BbccccWcB.
  .BBbbbbbbB.
  .BbbbbbcbB.
  .BbbbbbcbB.
  .BBbbbbbbB.
  .BbbbbbcbB.
  ..BbbbbbB..
  ...BBbBB...
  .iiiiiiiii.
  imsWWWWWWWi
  imsWWWWWWWi
  imsiriibiWi
  imsiiiiiiWi
  imsiiWWiiWi
  imsiiWWiiWi
  imsmmmmmmWi
  imsWWWWWWWi
  imsWWWWWWWi
  imsWssssWWi
  imsWWWWWWWi
  imsWssssWWi
  imssssssssi
  kkkkkkkkkkk`;

export const MONSTERA = `
  .........hgGG.........
  ........hggGGG........
  ..hgGG..hgh.GG..gGG...
  .hggGGG.hggGgG.hgGGG..
  hgg.gGG..hgggh.hggGGG.
  hgggGg.G..hgh.hgg.Gg.G
  h.hgggGG...h..hgggGgGG
  ..hgh.gh...h...hgggg.g
  ...hhh.hh..h..hhhghh..
  .....gGGGh.h.h..hh....
  ....hggGGGhhh.gGGG....
  ...hgg.gGGGh.hggGGG...
  ...hgggGg.Gh.hg.gGGG..
  ...h.hgggGhhhhgggG.G..
  .....hgh.h.h..hhgggh..
  ......hh..hh....hhh...
  ..........hh..........
  ......DDDDDDDDDD......
  ......Rrroooooll......
  .......RRrrrrrr.......
  .......RrooooWo.......
  .......Rroooooo.......
  ........Rroooo........
  ........RRrrrr........`;

export const NEAR_LEAF = `
  ............gggg
  ........gggghhkg
  ......gghhhhhkhh
  ....gghhhhhkkhh.
  ...ghhhhhkkhhhh.
  ..ghhhhkkhhhhh..
  ..ghhhkhhhhhk...
  .ghhkkhhhhkk....
  .ghkhhhhkk......
  .hkhhkkk........
  kkkk............`;

export const UPRIGHT_LEAF = `
  ....g...
  ...hg...
  ..hhhg..
  .hhkhhg.
  .hhkhhg.
  hhhkhhhg
  hhhkhhhg
  hhhkhhhg
  khhkhhhg
  .hhkhhh.
  .khkhhh.
  ..kkhh..
  ...kk...`;

/** Asleep, but for its tail. */
export const CAT = `
  o.....l........|o.....l........
  op...pl..llll..|op...pl.lllll..
  ooodooldododoll|ooodooldododoll
  ooooooldododool|ooooooldododool
  kkoookkdooooool|kkoookkdooooool
  ooWpWoodddddool|ooWpWoodWWddool
  .WWWWWddWWoooo.|.WWWWWdddooooo.`;

/** For `carve`. */
export const SOFA = `
  44,19
  d# 3,16 2,3 39,16 2,3
  Y# 4,0 36,12 3,1 38,11
  y# 5,1 16,8 23,1 16,8
  Y# 0,6 5,10 39,6 5,10 4,10 36,6
  l# 5,10 16,1 23,10 16,1 1,6 3,1 40,6 3,1
  y# 5,11 16,2 23,11 16,2 1,7 3,6 40,7 3,6
  w# 0,15 44,1 5,9 34,1
  R 6,3 13,2 14,10 6,10
  r 8,4 13,3 13,9 8,9
  T 31,2 38,3 38,10 30,10
  t 33,3 38,4 37,9 32,9`;
