// The farm's animals and small things, in the letters of `farmPaints`.
import type { Season } from '@core/seasons';

export const COW = `
  .................y.....y..|.................y.....y..
  .................ywwKKKy..|.................ywwKKKy..
  ....nwwKKKKwwwwKKnwwwKKwKK|....nwwKKKKwwwwwKnwwwKKwK.
  ..nnwwwkkkKKwwwkpnwwwwwwpk|..nnwwwkkkKKwwwkknwwwwwwkk
  .nnwwwwkkkkkwwwwnnwkwwkw..|.nnwwwwkkkkkwwwwnnwkwwkw..
  n.nKKwwwkkkwwwwwmnwkwwkw..|n.nKKwwwkkkwwwwwmnwkwwkw..
  n.kkkKwwwwwwwKKKmnmwwwww..|n.kkkKwwwwwwwKKKmnmwwwww..
  n.kkkkwwwwwwkkkkKNpppppp..|k.kkkkwwwwwwkkkkKNpppppp..
  k.kkkmwwwwwwkkkkkNpqppqp..|k.kkkmwwwwwwkkkkkNpqppqp..
  k.nkmmmmmmmmmkkkmnNppppV..|..nkmmmmmmmmmkkkmnpppppp..
  ..nmmmnnnnnnnnnmmmn.yY..V.|..nmmmnnnnnnnnnmmmn.yYVV..
  ..nmmNNppppnnNNnmm..hy....|..nmmNNppppnnNNnmm..hy....
  ..nm.NN.p.p..NN.nw........|..nm.NN.p.p..NN.nw........
  ..nw.NN......NN.nw........|..nw.NN......NN.nw........
  ..kk.kk......kk.kk........|..kk.kk......kk.kk........`;

export const HENS = `
  .....rr...........rr.....|..................rr.....
  w....wky.........yko....d|w................yko....d
  ww..wwr...........roO..od|ww................roO..od
  nwwwwww...........oOOOOod|nwwwww............oOOOOod
  .nmnwwm....Yka....ooOdood|.nmnwwwrr.........ooOdood
  ..nmmm....YYY......doood.|..nmmmwkr..YYk.....doood.
  ...a.a.....a........a.a..|...a.a.y...a.a......a.a..`;

export const SHEEP = `
  .wwww..
  mwwwwKk
  nmmmmk.
  .k..k..`;

export const SCARECROW = `
  .......kddo.........
  .......kddo.........
  .......qrrr.........
  .....kkddddoo.......
  .......nmww.....kk..
  ......ynkwky....kkka
  .......nmww...kkkk..
  ........hh.....k.k..
  .h.qqrrqrrrRRrRRr.h.
  hhyqrqrbBrBBrrRrryhh
  .h.....bBBBB......h.
  .......bBYyB........
  .......bBBBB........
  .......bb.BB........
  .......bb.BB........
  .......yhdyY........
  .........do.........
  .........do.........
  .........do.........
  .........do.........`;

export const HAY_BALE = `
  ...hyYYYYY..
  .hhyyyYhhyY.
  hhyhyYhYYhyY
  hhhyyYhYhYhY
  ohyhyYhyYYhY
  ohhhhyyhhhyy
  .oohhhhyyyh.`;

export const TRACTOR = `
  .bBBBBB...n...|.bBBBBB..n....
  .k..h.k.......|.k..h.k...n...
  .k..p.k...k...|.k..p.k...k...
  .k.yy.k...k...|.k.yy.k...k...
  bBBBBBBBBBBBBg|bBBBBBBBBBBBBg
  .kkkkbBBkBkBBB|.kkkkbBBkBkBBB
  kkYykkbbbbbbb.|kkyYkkbbbbbbb.
  kkyYkk....kYk.|kkYykk....kyk.
  .kkkk.....kkk.|.kkkk.....kkk.`;

/** What waits at the barn's corner. */
export const PRODUCE: Record<Season, string> = {
  spring: `
    .sSS.......
    ..Sw...sSS.
    .sSwS...Sw.
    KsSSwS.sSwS
    KsSSwSKsSwS
    KKssSSKsSwS
    KsSSwSKKsSS
    KsSSwSKsSwS`,
  summer: `
    ..YYYYYYYY.
    .hyoyYyoYy.
    .hyoyyyoyy.
    .hhdhhhdhh.
    YYYYYYYYYYY
    hyoyYyyYoYy
    hyoyyyyyoyy
    hhdhhhhhdhh`,
  autumn: `
    ....uv.......
    ..AaaaaY.....
    .AaAaaAaY....
    AAaAaaAaa.v..
    AAaAaaAAAaaY.
    .AAAAaAAaAaaY
    ..AAAAAAaAaAa
    ........AAAA.`,
  winter: `
    ....wwww....
    ...dOOdOO...
    .wwdOydOyww.
    .dOOdOOdOO..
    .dOydOydOyww
    dOOdOOdOOdOO
    dOydOydOydOy`,
};

/** What grows in a row at the scarecrow's feet. */
export const SEEDLINGS: Partial<Record<Season, string>> = {
  spring: 'V...V .vVv. ..u..',
  summer: '.vVV. uvVvV uuvvv .uuu.',
  autumn: '..u.. AaaaY AaAaa .AAA.',
};

export const VILLAGE = `
  .........s.............
  .........s.............
  ........sSS............
  ........ngw............
  ..rRR...nwwrRRR...sSS..
  .qrrRR..nwqrrRRR.sssSS.
  .ngwgw..ngwngwgw.ngwgw.
  .nwwww..nwwnwwww.nwwww.`;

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

export const LANTERN = '..k.. .kkk. kgGgk kgGgk .kkk.';
