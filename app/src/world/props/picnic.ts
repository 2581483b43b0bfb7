import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf, sprite } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const GINGHAM = [0xfff6ea, 0xf8c4b4, 0xec8078];
const [HEM, FOLD] = [0xe0585c, 0xa83c50];

/** A checked cloth in perspective, with a hem. */
export function blanket(width: number): PropArt {
  return stillProp(`blanket ${width}`, () => {
    const courses = [2, 2, 3, 3, 3, 4, 4].flatMap((rows, course) =>
      Array<number>(rows).fill(course),
    );
    const columns = 2 * Math.round(width / 14) + 1;
    const cloth = new Pixels(width, courses.length + 5);
    [0, ...courses, 0].forEach((course, y) => {
      const inset = 1 + ((courses.length + 1 - y) >> 1);
      const across = width - 2 * inset;
      cloth.rect(inset, y + 1, across, 1, HEM);
      if (y === 0 || y > courses.length) return;
      for (let x = 2; x < across - 2; x++) {
        const column = Math.floor(((x - 1.5) * columns) / (across - 4));
        cloth.dot(inset + x, y + 1, GINGHAM[(column % 2) + (course % 2)]!);
      }
    });
    cloth.rect(1, courses.length + 3, width - 2, 1, FOLD);
    return outlined(cloth);
  });
}

const TURF = { light: 0x9cd868, base: 0x6cb84c, shade: 0x48944c };
const TUFT = rowsOf('..l.. l.b.l b.bsb sbbsb');
const DAISY = rowsOf('.w. wyw .w.');

/** A patch of grass, for where the ground is hard. */
export const LAWN = stillProp('lawn', () => {
  const [width, height] = [128, 33];
  const lawn = new Pixels(width, height);
  const colours = { l: TURF.light, b: TURF.base, s: TURF.shade, w: 0xfffaf0, y: 0xffd84d };
  const topAt = (x: number): number =>
    4 + Math.round(17 * Math.abs((2 * x) / (width - 1) - 1) ** 9);
  for (let x = 0; x < width; x++) {
    lawn.rect(x, topAt(x), 1, height, TURF.base).rect(x, topAt(x), 1, 2, TURF.light);
    for (let y = topAt(x) + 6 + ((x * 5) % 7); x % 4 === 0 && y < height; y += 9)
      lawn.rect(x, y, 1, 2, TURF.shade);
    lawn.rect(x, height - 3 - Number(x % 5 < 2), 1, 4, TURF.shade);
  }
  for (let x = 1; x < width - 4; x += 5 + (x % 3)) lawn.stamp(x, topAt(x + 2) - 2, TUFT, colours);
  for (const [x, y] of [
    [9, 12],
    [3, 21],
    [14, 8],
    [116, 10],
    [121, 19],
  ] as const)
    lawn.stamp(x, y, DAISY, colours);
  return lawn;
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
