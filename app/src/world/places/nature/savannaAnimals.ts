import type { Mover } from '../place';
import { flipbook, paintFrames, sprite, stand } from '../terrain/drawing';

const GIRAFFE_COAT = {
  y: 0xfad47a,
  o: 0xb8652f,
  s: 0xd49a4e,
  m: 0x7a4028,
  k: 0x3f2a2c,
  c: 0xfff0cc,
};

const GIRAFFE_HEAD = `
  .....k.k...|.....k.k...|.....k.k.s.
  .....s.s...|.....s.s...|.....s.sss.
  ....yyyy.ss|....yyyy.ss|....yyyys..
  ...yykyyys.|...yykyyys.|...yysyyy..
  .cyyyyyyom.|.cyyyyyyom.|.cyyyyyyom.
  kccyysyyom.|kccyysyyom.|kccyysyyom.
  .ssss.syym.|...ss.syym.|.ssss.syym.
  ......soym.|.ss...soym.|......soym.`;

const GIRAFFE_BODY = `
  ......sooym...............
  ......syyym...............
  ......syoom...............
  .......yoom...............
  .......syyym..............
  .......sooym..............
  .......sooym..............
  .......syyyom.............
  .......syoyom.............
  ........yoyym.............
  ........syyoom............
  ........soyoom............
  ........soyyyym...........
  ........syyooyym..........
  ........syyooyoym.........
  ........soyyyyooyyy.......
  .......syoyooyyyyooyyy....
  .......syyyooyooyooyooy...
  .......sooyyyyooyyyyooys..
  .......sooyooyyyyooyyyys..
  .......syyyooyooyooyoos.s.
  ........syyyyyooyyyyoos.s.
  ........syossssssssyyys.s.
  ........syomm....mmsyos.s.
  ........sy.mm....mm.yys.k.
  ........sy.mm....mm..ys.k.
  ........so.ms....ms..os...
  ........sy.ms.....ms.ys...
  ........yy.ss.....ss.yy...
  ........sy..s.....s...y...
  .........y..s.....s...y...
  .........y..s.....s...y...
  .........c..s.....s...c...
  .........c..s.....s...c...
  ........kk.kk....kk..kk...`;

/** Chews, then blinks and flicks an ear. */
export const giraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 42,
  frameMs: 420,
  alive: true,
  frames: () => {
    const heads = flipbook(GIRAFFE_HEAD, GIRAFFE_COAT);
    return paintFrames(6, 26, 43, (frame, step) => {
      stand(frame, 0, 42, GIRAFFE_BODY, GIRAFFE_COAT);
      frame.draw(0, 0, heads[step === 5 ? 2 : step % 2]!);
    });
  },
});

const SMALL_GIRAFFE = `
  ..m........|...........
  .yys.......|..m........
  syyo.......|.yys.......
  ..yo.......|syyo.......
  ..oy.......|..oy.......
  ..yo.......|..yo.......
  ..yyo......|..yyo......
  ...oy......|...oy......
  ...yoyy....|...yoyy....
  ...oyoyoy..|...oyoyoy..
  ...yoyoyos.|...yoyoyosm
  ...ysssyo.m|...ysssyo..
  ...ym..my..|...ym..my..
  ...om..mo..|...om..mo..
  ...ym..my..|...ym..my..
  ...kk..kk..|...kk..kk..`;

export const smallGiraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 15,
  frameMs: 900,
  alive: true,
  frames: () => flipbook(SMALL_GIRAFFE, GIRAFFE_COAT),
});

const HIDE = { L: 0xbdb8c4, b: 0x9793a8, s: 0x726e8c, k: 0x4a4664, w: 0xfffaf0 };

const ELEPHANT = `
  ......LLLLL..ssLLL....
  ...LLLLbbbbLsLLsbLL...
  ..LLbbbbbbbsLbbbsbbL..
  .sLbbbbbbbbsbbbbsbkb..
  s.bbbbbbbbbsbbbbsbbbb.
  s.bbbbbbbbbksbbsbbbbb.
  k.bbbbbbbbbbkssksswbb.
  ..bbbbbbbbbbbkks..swww
  ..sbbbssssssbbbs...bs.`;

const ELEPHANT_LEGS = `
  ..sbbkksssskbbs....bs.|..sbbbkssskkbbbs...bs.
  ..bbs.kk..kk.bbs...bs.|...bbsk....kbbs....bs.
  .bbs..kk..kk.bbs...sbb|...bbsk....kbbs...sb..
  .LLs..kk..kk.LLs......|...LLsk....kLLs.......`;

const CALF = `
  ..LLLLsLL..|..LLLLsLL.b
  .LbbbsbskL.|.LbbbsbskLb
  sbbbbksbbbb|sbbbbksbbb.
  .bbssbbs..b|.bbssbbs...
  .bsk.kbs..s|..bk.bk....
  .bs...bs...|..bk.bk....`;

/** A mother and her calf on the move. */
export const elephants = (x: number, foot: number): Mover => ({
  x,
  y: foot - 12,
  frameMs: 480,
  drift: 2,
  alive: true,
  frames: () => {
    const [legs, calf] = [flipbook(ELEPHANT_LEGS, HIDE), flipbook(CALF, HIDE)];
    return paintFrames(2, 35, 13, (frame, step) => {
      frame.draw(13, 0, sprite(ELEPHANT, HIDE)).draw(13, 9, legs[step]!).draw(0, 7, calf[step]!);
    });
  },
});

const ZEBRA = `
  ...kk..........|...............
  ..wwkk.........|...............
  .wkwwkk........|...............
  kwwkwwk........|...............
  kk.wkwkwkwkwk..|....kkkwkwkwk..
  ...kwwkwkwkwwkk|...kwwkwkwkwwkk
  ....wkwwkwwkkw.|.kkwkwwwkwwkkwk
  ....wkmmmmmwwk.|.wwk.wkmmmmwwk.
  ....km.....mkw.|.kw..km....mkw.
  ....wk.....k.k.|.ww..wk....k.k.
  ....kk.....k.k.|.kk..kk....k.k.`;

export const zebra = (x: number, foot: number): Mover => ({
  x,
  y: foot - 10,
  frameMs: 1500 + x * 3,
  alive: true,
  frames: () => flipbook(ZEBRA, { w: 0xfffaf0, m: 0xc9c6d4, k: 0x3a3450 }),
});
