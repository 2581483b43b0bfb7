import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { carve, outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { nightCoat } from '../nightCoats';

const GIRAFFE_COAT = {
  y: 0xffdc84,
  o: 0xb85c28,
  s: 0xd89c50,
  O: 0xa87040,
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
  O 16,38 21,38 20,48 21,57 19,57 18,48
  O 23,38 28,38 25,47 26,57 24,57 23,47
  y 8,9 13,9 15,18 19,26 24,29 29,31 32,34 32,40 31,43 32,48 32,57 30,57 29,48 26,41 22,42 17,41 16,43 15,57 13,57 12,48 13,46 12,41 10,36 11,30 9,19
  s+ 8,9 9,9 10,19 12,30 12,36 14,40 13,57 8,57
  s+ 16,39 22,40 27,39 30,48 26,48 16,43
  m/ 13,9 15,17 19,25 22,27
  m/ 32,34 33,38 33,43
  m/ 11,44 11,48 12,51 12,55
  m/ 27,45 28,48 29,52 29,55
  s/ 15,44 15,48 14,55
  s/ 31,45 32,48 31,55
  k# 12,56 3,2 19,56 2,2 24,56 2,2 29,56 3,2 33,43 1,3`;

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
  return body;
}

/** Chews, then blinks and flicks an ear. */
export const giraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 58,
  frameMs: 420,
  alive: true,
  frames: (night) => {
    const [body, heads] = [giraffeBody(), flipbook(GIRAFFE_HEAD, GIRAFFE_COAT)];
    const [shut, open, blink] = heads.map((head) => {
      // An outline would make posts of its legs.
      const upper = outlined(body.crop(0, 0, 34, 43).draw(0, 0, head), 0x5c3028, 1);
      return new Pixels(36, 59)
        .draw(0, 0, nightCoat(upper, night))
        .draw(1, 42, body.crop(0, 41, 34, 17));
    });
    return [shut!, open!, shut!, open!, shut!, blink!];
  },
});

const SMALL_GIRAFFE = `
  ...m.m........|..............
  ..syys........|...m.m........
  .sykyys.......|..syys........
  scyyyo........|.sykyys.......
  .sssyym.......|scyyyo........
  ...soym.......|.sssoym.......
  ...syom.......|...syom.......
  ...syym.......|...syym.......
  ...soyym......|...soyym......
  ...syoom......|...syoom......
  ...syyyym.....|...syyyym.....
  ...sooyoyy....|...sooyoyy....
  ...syyyoyyoy..|...syyyoyyoy..
  ...syoyyyoyyy.|...syoyyyoyyy.
  ...soyyoyyyoym|...soyyoyyyoym
  ...ssyyoyoyyym|...ssyyoyoyyy.
  ....sysssssy.m|....sysssssy..
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....s..o.o..s.|....s..o.o..s.
  ....s..o.o..s.|....s..o.o..s.
  ....s..o.o..s.|....s..o.o..s.
  ....k..k.k..k.|....k..k.k..k.`;

export const smallGiraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 23,
  frameMs: 900,
  alive: true,
  frames: () => flipbook(SMALL_GIRAFFE, GIRAFFE_COAT),
});

const FAR_GIRAFFE = `
  .k......|.k......
  kkk.....|kkk.....
  ..k.....|..k.....
  ..k.....|..k.....
  ..kk....|..kk....
  ..kkk...|..kkk...
  ...kkkk.|...kkkk.
  ...kkkkk|...kkkkk
  ...k..k.|...k...k
  ...k..k.|..k....k
  ...k..k.|..k....k`;

/** Two giraffes in the haze, on their way to the rains. */
export const farGiraffes = (x: number, foot: number): Mover => ({
  x,
  y: foot - 11,
  frameMs: 520,
  drift: -1,
  seasons: ['summer', 'autumn', 'winter'],
  frames: (night) => {
    const strides = flipbook(FAR_GIRAFFE, { k: 0x6c7098 });
    return paintFrames(night ? 0 : 2, 19, 12, (frame, step) =>
      frame.draw(0, 0, strides[step]!).draw(10, 1, strides[1 - step]!),
    );
  },
});

const COATS = {
  w: 0xfffaf0,
  m: 0xc4c0d4,
  k: 0x302c44,
  y: 0xffd070,
  s: 0xdc9c48,
  o: 0x7c4028,
  O: 0xb86030,
  p: 0xff8ca8,
  P: 0xd84c7c,
};

export const EGRET = `
  ...ww....
  yywkw....
  ...ww....
  ...w.....
  ..wwwww..
  ..wwmwwww
  ...wmmmm.
  ....s.s..`;

export const MEERKAT = `
  ..sssyy...
  osssyyyo..
  oookyoko..
  .sooyoos..
  ..swkws...
  ...sww....
  ..sswwy...
  ..sOwOy...
  ..sowoy...
  ..sswwy...
  .sOswwyy..
  .ssswwyy.o
  .sOswwyy.s
  .ssssssyss
  .oo...oo..`;

export const FLAMINGO = `
  .pp......
  wkpp.....
  k..p.....
  ..pp.....
  .pp......
  .p..ppp..
  .pppppPPk
  ..ppPPP..
  ....P....
  ....PPP..
  ....P....
  ....P....`;

export const LION = `
  ....o.ooo.o.......................
  ...oOOOOOOOo......................
  ..oOOOOOOOOOo.....................
  .oOyyOOOOOyyOo....................
  .oOysyyyyysyOOo...................
  ooOOyyyyyyyOOOo...................
  oOOyykyyykyyOOoo..................
  oOOyykyyykyyOOOo..................
  ooOsyyoooyyyOOOoyyyyyyy...........
  oOOswwwowwwyOOosyyyyyyyyyy........
  .oOOswowowsOOOosyyyyyyyyyyy.......
  .ooOOswwwsOOOossyyyyssyyyyyy......
  ..ooOOOOOOOOossyyyysyyyyyyyy...oo.
  ...oooOOOOoossssssyOyyyyyyys...ooo
  .yyyyoooooyyyyysssOyyyysssss...s..
  wywyysssOwywyyssOOwywysssssssss...`;

/** Lies along a bough, which meets its belly on row 9. */
export const LEOPARD = `
  ....................oo.......oo
  ....................osyyyyyyyso
  .....................yyyoyoyyy.
  .......yyyyyy.......yyyyyyyyyyy
  .....yyyoyyyyyyyyyyOyykyyyyykyy
  ....yyyyyyyoyyoyyoyOsykyyyyykyy
  ..yyyyooyyyyyyyyyyyOsyywwowwyys
  .yoyyyyyyosyyoyyoyyyOsswowowss.
  yy.syoyyyysssssssyoyyOOswwwsyww
  oy.....syy.........syy.........
  yy.....soy.........syo.........
  yo.....syy.........syy.........
  yy.....syo.........soy.........
  oy.....syy.........syy.........
  yy.....www.........syy.........
  yo.................www.........
  yy.............................
  oy.............................
  .oo............................`;

export const wildlife = (drawing: string): Pixels => outlined(sprite(drawing, COATS), 0x38202c);
export const farWildlife = (drawing: string): Pixels => sprite(drawing, COATS);
