// What stands about the office, in the letters of `paints.ts`.

export const MONITOR = `
  kkkkkkkkkkkkkkkkkk.
  keeeeeeeeeeeeeeeekyy
  keEEEeEEEEEeeeeeekyy
  keeeeeeeeeeeeeeeek..
  keeeEEEEeEEEEEeeekpp
  keeeeeeeeeeeeeeeekpp
  keeeEEeEEEEeeeeeek..
  keeeeeeeeeeeeeeeek..
  keEEEEeeeeeeeeeeek..
  keeeeeeeeeeeeeeeek..
  kkkkkkkkkkkkkkkkkk..
  ........ii..........
  ......iiiiii........`;

export const DESK_LAMP = `
  ...kkk...
  ..kyWykk.
  .kyyyyYks
  kyyyyYYks
  .LLLLLL.s
  ..LLLL..s
  ........s
  .......s.
  .......s.
  ......s..
  ....kkkkk`;

export const PENDANT = `
  .....Y.....
  ....kYk....
  ..kkTTtkk..
  .kTTTTtttk.
  kTTTTTTtttk
  YYYYYYyyyyy
  ...LLLLL...
  ....LLL....`;

export const FLOOR_LAMP = `
  ..LLLLL..
  ..lLLLL..
  .llLLLLL.
  .llLLLLL.
  YYYYyyyyy
  ....k..Y.
  ....k..Y.
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ....k....
  ...kYk...
  ..kYYyk..`;

export const ESPRESSO = `
  ...kkkkkkk...
  ..kRrrrrWrk..
  .kRrrWWWrrrk.
  .kRrrWkWrrrk.
  .kmsssssssWk.
  .kRk.kik.kRkk
  .kRk..D..kRk.
  .kRk.BBB.kRk.
  .kRk.BBBBkRk.
  .kRk.BB..kRk.
  kmsssssssssWk`;

export const MUGS = `
  .kkkk..kkkk..............
  .kWWk..kWWk..............
  kdDDdkkwYYwk.TTTT..RRRR..
  kDdWDkkYwWYk.TttTT.RrrRR.
  kdDDdkkwYYwk.TttTT.RrrRR.
  .kkkk..kkkk..TTTT..RRRR..
  wwwwwwwwwwwwwwwwwwwwwwwww
  DDDDDDDDDDDDDDDDDDDDDDDDD`;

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

export const NEAR_LEAVES = `
  ..............g.................
  .............hg.........gg......
  ..gg........hhgg......ghhg......
  ..hhggg.....hkhg.....ghhkh......
  ...hkhhgg..hhkhg....ghhkhh......
  ...hhkhhhg.hhkhhg..ghhkhh...ggg.
  ....hhkhhg.hhkhhg..hhkhh..gghhhg
  ggg..hhkhhg.hkhh..ghkhh.gghhkkh.
  hhhggghhkhh.hkhh..hkhh.ghhkkhh..
  .hkkhhhghkhhhkh.hhkhhhghkkhhh...`;

export const RADIATOR = `
  .sW.sW.sW.sW.sW.
  msWmsWmsWmsWmsWi
  msWkssksskssksW.
  msWkssksskssksW.
  msWkssksskssksW.
  msWkssksskssksW.
  msWkssksskssksW.
  mssmssmssmssmssi
  .mm.mm.mm.mm.mm.
  .k............k.`;

export const TROPHY = 'YyyyWyY Y.yyy.Y ..Yyy.. ...y... ..Yyy..';

export const BIN = `
  .W.sW.
  iWWWWi
  imimmi
  iimimi
  imimmi
  .iiii.`;

export const CAT = `
  .o..o....|.o..o....|.o..o....
  .oooo....|.oooo....|.oooo....
  ooooll...|ooooll...|ooooll...
  okookl...|okookl...|odoodl...
  .oWWo....|.oWWo....|.oWWo....
  .oWWol...|.oWWol...|.oWWol...
  .oWoodl..|.oWoodl..|.oWoodl..
  .ooooool.|.ooooool.|.ooooool.
  .ooooddl.|.ooooddl.|.ooooddl.
  .WoWoooo.|.WoWoooo.|.WoWoooo.
  ......oo.|......oo.|......oo.
  .......o.|......o..|.......o.
  .......d.|......d..|.......d.
  .......o.|.....o...|........o
  ......W..|....W....|........W`;
