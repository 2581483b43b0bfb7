import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf, sprite } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const GINGHAM = [0xfff6ea, 0xf8c4b4, 0xec8078];
const [HEM, FOLD] = [0xe0585c, 0xa83c50];
const COURSES = [2, 3, 3, 3, 4, 4, 5].flatMap((rows, course) => Array<number>(rows).fill(course));

/** A checked cloth in perspective, rumpled by the ground under it. */
export function blanket(width: number): PropArt {
  return stillProp(`blanket ${width}`, () => {
    const columns = 2 * Math.round(width / 14) + 1;
    const depth = COURSES.length + 1;
    const cloth = new Pixels(width, depth + 5);
    for (let y = 0; y <= depth; y++) {
      const inset = Math.round((depth - y) * 0.3 + Math.sin(y / 4) * 0.6) + 1;
      const across = width - 2 * inset;
      for (let x = 0; x < across; x++) {
        const isHem = y === 0 || y === depth || x < 2 || x >= across - 2;
        const column = Math.floor(((x - 1.5) * columns) / (across - 4));
        const row = y + 1 + Math.round(Math.sin((inset + x + y) / 11) * (0.3 + (0.6 * y) / depth));
        cloth.rect(inset + x, row, 1, 3, FOLD);
        cloth.rect(
          inset + x,
          row,
          1,
          2,
          isHem ? HEM : GINGHAM[(column % 2) + (COURSES[y - 1]! % 2)]!,
        );
      }
    }
    return cloth;
  });
}

const TURF = { light: 0x8ccc5c, base: 0x74bc50, shade: 0x509c4c };
const HEDGE = { l: 0x6cb85c, b: 0x48945c, s: 0x347458, p: 0xffc0d0 };
const LEAVES = rowsOf('.ll. lbbl .ss.');
const GARDEN = { hedge: 14, lawn: 32, bush: 13 };

/** A mown lawn behind a hedge, from side to side of the stage, for where the ground is hard. */
export const garden = (stageWidth: number): PropArt =>
  stillProp(`garden ${stageWidth}`, () => {
    const [width, { hedge, lawn, bush }] = [stageWidth + 2, GARDEN];
    const picture = new Pixels(width, hedge + lawn).rect(0, hedge, width, lawn, TURF.base);
    for (let y = hedge + 5, rows = 3; y < hedge + lawn; y += 2 * rows++)
      picture.rect(0, y, width, rows, TURF.light);
    picture.rect(0, hedge - 6, width, 6, HEDGE.s).rect(0, hedge, width, 2, TURF.shade);
    for (let x = 2, rank = 0; x < width + bush; x += bush, rank++) {
      const y = 5 + ((rank * 2) % 3);
      picture.oval(x, y + 1, 8, 5, HEDGE.s).oval(x + 1, y - 1, 7, 4, HEDGE.l);
      picture.oval(x, y, 7, 4, HEDGE.b).stamp(x - 4, y - 1, LEAVES, HEDGE);
      picture.stamp(x + 1, y + 1, rank % 2 ? LEAVES : ['.p.', 'ppp', '.p.'], HEDGE);
    }
    return picture;
  });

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
      ...........................
      ...................r.......
      ...............wwwwwwwww...
      .grrrrrrrrrg...pwppwwpwp...
      .gGrkrrrkrGg...ddddddddd...
      ..gGrrkrrGg....ppppppppp...
      ...gGGGGGg.....ddddddddd...
      ....ggggg.....sswwwwwwwss..
      ...........................`,
      PALETTE,
    ),
  ),
);

export const LONG_SANDWICH = stillProp('long sandwich', () =>
  outlined(
    sprite(
      `
      .................
      ...llwllwllwll...
      ..bllllllllllll..
      .GgGrrGGyyGrrGgG.
      ..gyyrrgGgrrgyg..
      ..dbbbbbbbbbbbb..
      .................`,
      PALETTE,
    ),
  ),
);

/** Leans to the right, over whoever sits by its foot. */
export const PARASOL = stillProp('parasol', () => {
  const parasol = new Pixels(47, 52);
  for (const [x, colour] of [
    [0, PALETTE.b],
    [1, PALETTE.l],
  ] as const)
    parasol.line(22 + x, 12, 15 + x, 50, colour);
  const panels = [0x38b4b0, PALETTE.w, 0x288890, PALETTE.s];
  for (let x = -21; x <= 21; x++) {
    const rim = 15 + Math.round(x / 6);
    const rise = Math.round(12 * Math.sqrt(1 - (x / 21.5) ** 2));
    for (let up = -2; up < rise; up++) {
      const breadth = 21.5 * Math.sqrt(1 - (Math.max(0, up) / 12.2) ** 2);
      const along = Math.max(0, Math.min(4.99, (x / breadth + 1) * 2.5));
      if (up === -2 && Math.abs((along % 1) - 0.5) > 0.32) continue;
      parasol.dot(23 + x, rim - up, panels[(Math.floor(along) % 2) + (up < 0 ? 2 : 0)]!);
    }
  }
  return outlined(parasol.rect(24, 1, 2, 3, PALETTE.l));
});

export const ANTS: PropArt = {
  name: 'ants',
  frameMs: 160,
  paint: () =>
    paintFrames(2, 29, 3, (column, step) => {
      for (let ant = 0; ant < 5; ant++)
        column.stamp(ant * 6, 0, ['...k', 'kkkk', (ant + step) % 2 ? 'k.k' : '.k.k'], PALETTE);
    }),
};
