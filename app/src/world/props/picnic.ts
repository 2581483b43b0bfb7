import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { flipbook, sprite } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const GINGHAM = [0xfffaf0, 0xfcc4bc, 0xec7878];

export function blanket(width: number): PropArt {
  return stillProp(`blanket ${width}`, () => {
    const height = 23;
    const cloth = new Pixels(width, height + 2);
    for (let y = 0; y < height; y++) {
      const inset = 1 + Math.floor((height - 1 - y) / 3);
      for (let x = inset; x < width - inset; x++) {
        const column = Math.floor(((x - inset) * Math.round(width / 12) * 2) / (width - 2 * inset));
        cloth.dot(x, y + 1, GINGHAM[((column + 1) % 2) + ((Math.floor(y / 3) + 1) % 2)]!);
      }
    }
    return outlined(cloth);
  });
}

const PALETTE = {
  l: 0xf0c27a,
  b: 0xc98a45,
  d: 0x8f5a2e,
  w: 0xfffaf0,
  s: 0xcfd6e6,
  r: 0xe8434f,
  p: 0xff8a8a,
  g: 0x3f9a4a,
  G: 0xa6e07a,
  y: 0xffd84d,
  k: INK,
};

export const BASKET = stillProp('basket', () =>
  outlined(
    sprite(
      `
      ....................
      .......bbbbbb.......
      ......bd....db..ll..
      .....bd......dblbl..
      ..g..b........llb...
      ..g..b.......lbl....
      .ggg.b.rr.GG.llb....
      .gGg.brprrGGlbl.....
      .wrwrwrwlllllllllll.
      .rwrwrwdddddddddddd.
      ..rwrwlbblbblbblbd..
      ..brwbdbbdbbdbbdbd..
      ..lbrlbblbblbblbbd..
      ..bdbbdbbdbbdbbdbd..
      ...dddddddddddddd...
      ....................`,
      PALETTE,
    ),
  ),
);

export const SPREAD = stillProp('spread', () =>
  outlined(
    sprite(
      `
      ..........................
      .grrrrrrrrrg.......r......
      .gGrkrrrkrGg.....wwwww....
      ..gGrrkrrGg.....wpwpwpw...
      ...gGGGGGg......yyyyyyy...
      ....ggggg.....sswwwwwwwss.
      ..........................`,
      PALETTE,
    ),
  ),
);

export const ANTS: PropArt = {
  name: 'ants',
  frameMs: 160,
  paint: () => flipbook('kkk..kkk..kkk|kkk..kkk..kkk k.k...k...k.k|.k...k.k...k.', PALETTE),
};
