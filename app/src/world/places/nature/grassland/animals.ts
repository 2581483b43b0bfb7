import { glow } from '../../../pixels/colour';
import { lamplit } from '../../../pixels/light';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { carve, edged } from '../../terrain/carving';

/** The animals are the sight here, so night dims them no more than it does people. */
export const inCampLight = (night: boolean, animal: Pixels): Pixels =>
  under((colour) => glow(lamplit(colour)), night, animal);

const GIRAFFE_COAT = {
  y: 0xffdc84,
  o: 0xb85c28,
  s: 0xd89c50,
  m: 0x7a4028,
  k: 0x3f2a2c,
  c: 0xfff4dc,
};

const GIRAFFE_HEAD = `
  ......k..k.....|......k..k.....|......k..k..ss.
  ......s..s.....|......s..s.....|......s..s.scs.
  .....syyyy..sss|.....syyyy..sss|.....syyyy.scs.
  ....syyyyyysccs|....syyyyyysccs|....syyyyyyss..
  ...syykcyyyss..|...syykcyyyss..|...syyyyyyym...
  .ssyyykkyyoym..|.ssyyykkyyoym..|.ssyyykkyyoym..
  sccyyyyyyyoym..|sccyyyyyyyoym..|sccyyyyyyyoym..
  skccyyyyyyyym..|skccyyyyyyyym..|skccyyyyyyyym..
  sccmmysssyoom..|.mmmmysssyoom..|sccmmysssyoom..
  .ssss...syoom..|.sccs...syoom..|.ssss...syoom..`;

const GIRAFFE_BODY = `
  34,58
  s 16,38 20,38 19,48 20,57 18,57 17,48
  s 24,38 28,38 26,47 27,57 25,57 24,47
  y 8,9 13,9 15,18 19,26 24,29 29,31 32,34 32,40 31,43 32,48 32,57 30,57 29,48 26,41 22,42 17,41 16,43 15,57 13,57 12,48 13,46 12,41 10,36 11,30 9,19
  s+ 8,9 9,9 10,19 12,30 12,36 14,40 13,57 8,57
  s+ 16,39 22,40 27,39 30,48 26,48 16,43
  m/ 13,9 15,17 19,25 22,27
  m/ 32,34 33,38 33,43
  k# 13,56 2,2 18,56 2,2 25,56 2,2 30,56 2,2 33,43 1,3`;

function giraffeBody(): Pixels {
  const body = carve(GIRAFFE_BODY, GIRAFFE_COAT);
  const isCoat = (x: number, y: number): boolean => body.at(x, y) === GIRAFFE_COAT.y;
  for (let y = 11; y < 45; y += 4)
    for (let x = 7 + ((y >> 1) & 2); x < 32; x += 4)
      for (let cell = 0; cell < 9; cell++) {
        const [left, top] = [x + (cell % 3), y + Math.floor(cell / 3) + ((x >> 2) & 1)];
        const isChipped = cell === [0, 2, 6, 8][((x + y * 3) % 7) & 3];
        if (!isChipped && isCoat(left, top)) body.dot(left, top, GIRAFFE_COAT.o);
      }
  return edged(body, 0x6c3424);
}

/** Chews, then blinks and flicks an ear. */
export const giraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 57,
  frameMs: 420,
  alive: true,
  frames: (night) => {
    const [body, heads] = [giraffeBody(), flipbook(GIRAFFE_HEAD, GIRAFFE_COAT)];
    return paintFrames(6, 34, 58, (frame, step) => {
      frame.draw(0, 0, body).draw(0, 0, heads[step === 5 ? 2 : step % 2]!);
    }).map((frame) => inCampLight(night, frame));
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

const HIDE = {
  l: 0xd4c8cc,
  b: 0x988c9c,
  s: 0x70647c,
  d: 0x4c4060,
  p: 0xc8a0b0,
  k: 0x28243c,
  w: 0xfffaf0,
};

const ELEPHANT = `
  34,24
  d# 7,17 4,7 19,16 4,8
  b 1,12 3,8 8,6 14,6 18,5 23,4 27,6 28,10 30,10 31,7 30,4 28,2 29,0 32,1 34,6 33,12 30,14 26,15 23,17 19,17 18,24 13,24 13,19 8,19 7,24 2,24 2,18
  s+ 0,10 3,12 5,16 13,17 16,15 26,14 34,12 34,16 20,18 16,24 13,24 13,19 5,19 4,24 0,24
  l/ 6,8 9,7 14,7
  l/ 22,5 25,6
  d 16,6 22,5 23,10 22,15 19,17 15,13 14,9
  b 17,6 22,5 23,10 22,14 19,15 16,12 16,8
  p 18,8 21,7 22,11 20,13 18,11
  k# 25,8 1,2
  d/ 1,11 0,14 0,17`;

/** She faces left, with her trunk raised. */
export const elephant = (): Pixels =>
  edged(carve(ELEPHANT, HIDE).mirrored(), HIDE.k)
    .line(7, 13, 5, 16, HIDE.w)
    .line(5, 16, 2, 16, HIDE.w);

export const smallElephant = (): Pixels => edged(carve(ELEPHANT, HIDE, 0.5), HIDE.d);

const SPRAY = [0xffffff, 0x9ce0f8];
const DUST = [0xf0b880, 0xc88458];

/** What a trunk at `x`, `y` blows over the back by day: water, or dust when the pool is low. */
export const shower = (x: number, y: number): Mover => ({
  x,
  y: y - 8,
  frameMs: 160,
  frames: (night, season) =>
    paintFrames(night ? 0 : 3, 21, 14, (frame, step) => {
      for (let out = step; out < 20; out += 3)
        for (const [jet, lift] of [6.5, 4].entries()) {
          const top = 8 - Math.sin(out / (5.6 - jet)) * lift;
          frame.rect(
            out,
            top,
            out < 12 ? 2 : 1,
            out > 4 ? 2 : 1,
            (season === 'winter' ? DUST : SPRAY)[jet]!,
          );
        }
    }),
});

const COATS = {
  w: 0xfffaf0,
  m: 0xc4c0d4,
  k: 0x302c44,
  y: 0xf8c868,
  s: 0xd89448,
  o: 0x7c4028,
  p: 0xff7c9c,
  P: 0xc83c6c,
};

const ZEBRA = `
  ..k.k...............
  ..wkkk..............
  .wwwkwk.............
  .wkwwkwk............
  wwwkwwkwk...........
  kkm.kwwkwwkwwkwwkw..
  kk..mkwkwwkwwkwkwwk.
  .....wkwwkwwkwwkwkwk
  .....kwwkwwkwwkwkwwk
  .....mwmkmmkmmkwwkmk`;
const ZEBRA_LEGS = `
  .....kk.m.....m.kk..|......kkm......mkk..
  .....w..k.....k..w..|......w.k......kw...
  ....k...m....m...k..|......k.m......mk...
  ....w....k...k....w.|......w.k......kw...
  ....k....k...k....k.|......k.k......kk...`;

export const zebra = (x: number, foot: number): Mover => ({
  x,
  y: foot - 14,
  frameMs: 420,
  drift: -3,
  alive: true,
  frames: () => {
    const [body, legs] = [sprite(ZEBRA, COATS), flipbook(ZEBRA_LEGS, COATS)];
    return paintFrames(2, 20, 15, (frame, step) => frame.draw(0, 0, body).draw(0, 10, legs[step]!));
  },
});

export const EGRET = `
  ..ww...
  yywk...
  ...w...
  ..ww...
  ..wwww.
  ..mwwwm
  ...mmm.
  ...k.k.`;

export const MEERKATS = `
  ..oss.......
  .osksk......
  ..sss.......
  .oosy...oss.
  .osyyo.osksk
  .osyy...sss.
  .osyy..oosy.
  .osyy..osyyo
  oossy..osyy.
  o.o.o.oo.oo.`;

export const FLAMINGO = `
  .pp....
  kwp....
  k.p....
  .p.....
  .p.ppp.
  .ppppPP
  ..pPP..
  ...P...
  ...PP..
  ...P...`;

export const LION = `
  ..oooo..............
  .oooooo.............
  oosyyooo............
  oykykyoo............
  oyyyyyooyyyyyyy.....
  owwkwsooyyyyyyyyy...
  .owwsoooyyyysyyyys..
  ..oooooyyyysyyyyss.o
  yyysyyyssssyyyssssso`;

export const LEOPARD = `
  .............o...o
  .............yyyyy
  ...syyyyyyy..kyyky
  .syyoyyoyyoysyyyyy
  syoyyyyyyyyysywoww
  yyyyoyssssyyo.www.
  y.ssy.....yy......
  o..yy.....yo......
  y..oy.....yy......
  o..ww.....ww......
  yo................
  .yo...............`;

export const wildlife = (drawing: string): Pixels => sprite(drawing, COATS);
