import { outlined } from '../figures/ink';
import { CLEAR, glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames } from '../places/terrain/drawing';
import { FESTIVE, INK, stillProp, type PropArt } from './propArt';

const BEAT_MS = 400;

export const DANCE_FLOOR: PropArt = {
  name: 'dance floor',
  frameMs: BEAT_MS,
  paint: () =>
    paintFrames(2, 121, 25, (frame, step) => {
      frame.rect(0, 0, 121, 25, INK);
      for (let row = 0; row < 4; row++) {
        for (let column = 0; column < 10; column++) {
          const colour = FESTIVE[(column + row * 2) % FESTIVE.length]!;
          const isLit = (column + row + step) % 2 === 0;
          frame.rect(1 + column * 12, 1 + row * 6, 11, 5, isLit ? glow(colour) : 0x4a3a78);
        }
      }
    }),
};

const FACETS = [0xffffff, 0xb9c6e8, 0x7f8cc0, 0xdfe8ff].map(glow);

const GLINTS = [
  [4, 5],
  [26, 13],
  [25, 4],
] as const;
const RAYS = [0x8450c8, 0xa870e0, 0x8450c8, 0xf088c8].map(glow);

/** Rays that fan out from the mirror ball. They are pale enough for dark hair to show. */
function backcloth(): Pixels {
  const cloth = new Pixels(108, 58);
  cloth.cells.forEach((_, offset) => {
    const angle = Math.atan2(Math.floor(offset / cloth.width) - 12, (offset % cloth.width) - 54);
    cloth.cells[offset] = RAYS[Math.round((angle / Math.PI + 1) * 12 + 1) % RAYS.length]!;
  });
  return cloth;
}

/** Two towers and a beam with lamps, from which a backcloth and the mirror ball hang. */
export const LIGHTING_RIG: PropArt = {
  name: 'lighting rig',
  frameMs: BEAT_MS,
  paint: () => {
    const cloth = backcloth();
    return paintFrames(2, 118, 64, (rig, step) => {
      const [steel, brace] = [0xc9d0e4, 0x6d7490];
      rig.draw(5, 5, cloth);
      for (const x of [1, 113])
        rig
          .rect(x, 1, 4, 62, brace)
          .rect(x, 1, 1, 62, steel)
          .rect(x + 3, 1, 1, 62, steel);
      rig.rect(1, 1, 116, 4, brace).rect(1, 1, 116, 1, steel).rect(1, 4, 116, 1, steel);
      for (let along = 2; along < 116; along += 4) rig.rect(along, 2, 1, 2, steel);
      rig.rect(59, 5, 1, 4, steel);
      [14, 32, 81, 99].forEach((x, lamp) => {
        rig.rect(x, 5, 6, 4, 0x3c3a52).rect(x, 9, 6, 2, glow(FESTIVE[(lamp + step * 2) % 5]!));
      });
    }).map(outlined);
  },
};

export const MIRROR_BALL: PropArt = {
  name: 'mirror ball',
  frameMs: BEAT_MS / 2,
  paint: () =>
    paintFrames(3, 31, 19, (frame, step) => {
      const ball = new Pixels(19, 19).oval(9, 9, 8, 8, 0);
      ball.cells.forEach((colour, offset) => {
        const [x, y] = [(offset % 19) >> 1, Math.floor(offset / 19) >> 1];
        if (colour !== CLEAR) ball.cells[offset] = FACETS[(x + y * 3 + step + ((x * y) % 3)) % 4]!;
      });
      const [x, y] = GLINTS[step]!;
      frame.draw(6, 0, outlined(ball));
      frame
        .rect(x - 3, y, 7, 1, FACETS[0]!)
        .rect(x, y - 3, 1, 7, FACETS[0]!)
        .rect(x - 1, y - 1, 3, 3, FACETS[0]!);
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

export const BUNTING = stillProp('bunting', () => {
  const [width, height] = [125, 54];
  const string = new Pixels(width, height);
  const sag = (x: number): number => 3 + Math.round(7 * Math.sin((x / (width - 1)) * Math.PI));
  for (let x = 2; x < width - 2; x++) string.dot(x, sag(x), 0xfffaf0);
  for (let flag = 0; flag < 11; flag++) {
    const colour = FESTIVE[flag % FESTIVE.length]!;
    [2, 4, 6, 8, 9, 8, 6, 4, 2].forEach((length, column) => {
      const x = flag * 10 + 8 + column;
      string.rect(x, sag(x) + 1, 1, length, column < 6 ? colour : mix(colour, INK, 0.2));
    });
  }
  for (const x of [1, width - 3]) {
    for (let y = 1; y < height - 1; y++)
      string.rect(x, y, 2, 1, y % 6 < 3 ? 0xfffaf0 : FESTIVE[0]!);
  }
  return outlined(string);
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
