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
  ....RRR...
  ..RRrroR..
  .RrrrrooRk
  RRRRrrrrRk
  .LLLLLL..k
  ...LL....k
  .........k
  ........k.
  ........k.
  .......k..
  .......k..
  .....RRrrR`;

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

export const PRINTER = `
  .......WWWWWW.......
  ......WWsssW........
  .....iiiiiiiiiiiiii.
  ....imsssssssssssssi
  ....imWWWWWWWeEEeWgi
  ....imWWWWWWWWWWWWWi
  WWWWimkkkkkkkkkWWWWi
  iiiiimWWWWWWWWkWWWWi
  ....imsssssssssssssi
  ....iiiiiiiiiiiiiiii
  ....imWWWWWWWWWWWWWi
  ....imWWWWiiiiWWWWWi
  ....imsssssssssssssi
  ....imWWWWWWWWWWWWWi
  ....imWWWWiiiiWWWWWi
  ....imsssssssssssssi
  ....iiiiiiiiiiiiiiii
  .....kk..........kk.`;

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

export const CAT = `
  o......l.......|o......l.......|o......l.......
  op....pl.......|op....pl.......|op....pl.......
  oooddool.......|oooddool.......|oooddool.......
  oooooool....WW.|oooooool.....WW|oooooool.......
  okooookl....oo.|okooookl.....oo|oooooool...WW..
  okoWWokl.....ol|okoWWokl.....ol|kkoWWokk....ol.
  oWWppWWl.....dd|oWWppWWl.....dd|oWWppWWl.....dd
  .oWWWWo......ol|.oWWWWo......ol|.oWWWWo......ol
  .dttyttol....dd|.dttyttol....dd|.dttyttol....dd
  .oWWWooddl...ol|.oWWWooddl...ol|.oWWWooddl...ol
  .oWWWoooool.ool|.oWWWoooool.ool|.oWWWoooool.ool
  .ooWooodddlooo.|.ooWooodddlooo.|.ooWooodddlooo.
  .oodoodoooooo..|.oodoodoooooo..|.oodoodoooooo..
  .WWdWWdWWoo....|.WWdWWdWWoo....|.WWdWWdWWoo....`;
