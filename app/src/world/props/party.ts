import { outlined } from '../figures/ink';
import { CLEAR, glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, sprite } from '../places/terrain/drawing';
import { FESTIVE, INK, stillProp, type PropArt } from './propArt';

const BEAT_MS = 400;

export const DANCE_FLOOR: PropArt = {
  name: 'dance floor',
  frameMs: BEAT_MS,
  paint: () =>
    paintFrames(2, 109, 19, (frame, step) => {
      frame.rect(0, 0, 109, 19, INK);
      for (let row = 0; row < 3; row++) {
        for (let column = 0; column < 9; column++) {
          const colour = FESTIVE[(column + row * 2) % FESTIVE.length]!;
          const isLit = (column + row + step) % 2 === 0;
          frame.rect(1 + column * 12, 1 + row * 6, 11, 5, isLit ? glow(colour) : 0x4a3a78);
        }
      }
    }),
};

const FACETS = [0xffffff, 0xb9c6e8, 0x7f8cc0, 0xdfe8ff].map(glow);
/** Long enough to hang from above the tallest stage. */
export const CORD = stillProp('cord', () => new Pixels(1, 300).rect(0, 0, 1, 300, 0x8a90b0));

export const MIRROR_BALL: PropArt = {
  name: 'mirror ball',
  frameMs: BEAT_MS / 2,
  paint: () =>
    paintFrames(3, 61, 30, (frame, step) => {
      const ball = new Pixels(19, 19).oval(9, 9, 8, 8, 0);
      ball.cells.forEach((colour, offset) => {
        const [x, y] = [(offset % 19) >> 1, Math.floor(offset / 19) >> 1];
        if (colour !== CLEAR) ball.cells[offset] = FACETS[(x + y * 3 + step + ((x * y) % 3)) % 4]!;
      });
      for (let ray = 0; ray < 7; ray++) {
        const angle = ((ray + step / 3) / 6.7) * Math.PI;
        for (let radius = 12; radius < 29; radius += 4) {
          const [x, y] = [Math.cos(angle) * radius, Math.sin(angle) * radius * 0.7];
          frame.rect(30 + x, 9 + y, 2, 2, glow(FESTIVE[ray % FESTIVE.length]!));
        }
      }
      frame.draw(21, 0, outlined(ball));
    }),
};

export const SPEAKER: PropArt = {
  name: 'speaker',
  frameMs: BEAT_MS / 2,
  paint: () =>
    paintFrames(2, 15, 24, (frame, step) => {
      frame.rect(1, 1, 13, 22, 0x3c3a52).rect(1, 1, 13, 1, 0x6d7490);
      frame.oval(7, 6, 2, 2, 0x9aa3c0).dot(7, 6, INK);
      frame.oval(7, 16, 4 + step, 4 + step, 0x9aa3c0).oval(7, 16, 3 + step, 3 + step, INK);
      frame.oval(7, 16, 1, 1, glow(FESTIVE[0]!));
    }).map(outlined),
};

export function bleacher(width: number): PropArt {
  return stillProp(`bleacher ${width}`, () => {
    const stand = new Pixels(width, 26);
    for (let post = 0; post < 4; post++) {
      stand.rect(3 + Math.round((post * (width - 8)) / 3), 2, 2, 23, 0x9aa3c0);
    }
    for (const top of [3, 9]) stand.rect(1, top, width - 2, 3, 0x2f7fd0);
    stand.rect(1, 16, width - 2, 5, 0x2f7fd0).rect(1, 16, width - 2, 3, 0x7cc0f8);
    return outlined(stand);
  });
}

export const CREST = stillProp('crest', () =>
  outlined(
    sprite(
      `
      ............................
      .............wwwww..........
      ...........wwccwwwww........
      ..........wccccccwwww.......
      .........wccbbbw..www.......
      ........wccbbbw....w........
      .......wccbbbbw.............
      .....wwccbbbbbbw............
      ...wwcccbbbbbbbbww.....ww...
      .wwcccbbbbbbbbbbbbwwwwwccww.
      ............................`,
      { w: glow(0xffffff), c: glow(0x7fd8ff), b: glow(0x2f8fe0) },
    ),
  ),
);

export const BUNTING = stillProp('bunting', () => {
  const width = 192;
  const string = new Pixels(width, 18);
  const sag = (x: number): number => Math.round(9 * Math.sin(((x % 64) / 64) * Math.PI));
  for (let x = 0; x < width; x++) string.dot(x, sag(x), 0xfffaf0);
  for (let flag = 0; flag < width / 8; flag++) {
    const colour = FESTIVE[flag % FESTIVE.length]!;
    [2, 4, 6, 6, 4, 2].forEach((length, column) => {
      const x = flag * 8 + 1 + column;
      string.rect(x, sag(x) + 1, 1, length, column < 4 ? colour : mix(colour, INK, 0.25));
    });
  }
  return string;
});

export const MARACAS: PropArt = {
  name: 'maracas',
  frameMs: 250,
  paint: () =>
    flipbook(
      `
      ..........|..........
      ..rrr.....|..........
      .rwrrr....|.....rrr..
      .yyyyy....|....rwrrr.
      .rrrrr....|....yyyyy.
      ..rrr.....|....rrrrr.
      ....b.....|.....rrr..
      ....b.....|.....b....
      .....b....|....b.....
      ..........|..........`,
      { r: 0xe8434f, w: 0xffd0d0, y: 0xffd23f, b: 0xc98a45 },
    ).map(outlined),
};
