// Signs that float over the figures. They give their own light, so night leaves them bright.
import { outlined } from '../figures/ink';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { stillProp, type PropArt } from './propArt';

const WHITE = glow(0xffffff);

/** Two signs that climb and sway, one after the other. */
function rising(name: string, drawings: string[], colours: number[]): PropArt {
  const steps = 8;
  const paint = (): Pixels[] =>
    paintFrames(steps, 22, 24, (frame, step) => {
      drawings.forEach((drawing, index) => {
        const age = (step + (index * steps) / 2) % steps;
        const x = 2 + index * 9 + [0, 1, 2, 1][age % 4]!;
        frame.stamp(x, 16 - age * 2, rowsOf(drawing), { a: glow(colours[index]!), w: WHITE });
      });
    }).map(outlined);
  return { name, frameMs: 180, paint };
}

const HEART = '.aa.aa. awaaaaa aaaaaaa .aaaaa. ..aaa.. ...a...';
export const HEARTS = rising('hearts', [HEART, HEART], [0xff5d7a, 0xff8fb0]);

export const NOTES = rising(
  'notes',
  [
    '..aa. ..aaa ..a.a ..a.. aaa.. aaa.. aa...',
    '.aaaaaa .aaaaaa .a....a .a....a .a....a aa...aa aa...aa',
  ],
  [0xffd23f, 0x6fe3ff],
);

const SLEEP_SIGNS = [
  { x: 1, y: 15, drawing: 'wwww ..w. .w.. wwww' },
  { x: 5, y: 8, drawing: 'wwwww ...w. ..w.. .w... wwwww' },
  { x: 11, y: 1, drawing: 'wwwwww ....w. ...w.. ..w... .w.... wwwwww' },
];

export const SNORES: PropArt = {
  name: 'snores',
  frameMs: 500,
  paint: () =>
    paintFrames(4, 18, 20, (frame, step) => {
      for (const { x, y, drawing } of SLEEP_SIGNS.slice(0, step + 1)) {
        frame.stamp(x, y, rowsOf(drawing), { w: WHITE });
      }
    }).map(outlined),
};

/** A comic strip's star, for where two hands meet. */
function star(radius: number, turn: number): Pixels {
  const picture = new Pixels(23, 23);
  for (let y = -10; y <= 10; y++) {
    for (let x = -10; x <= 10; x++) {
      const spike = Math.abs((((Math.atan2(y, x) / Math.PI) * 4 + 8 + turn) % 1) - 0.5) * 2;
      const share = Math.hypot(x, y) / (radius * (0.55 + 0.45 * spike));
      if (share <= 1) picture.dot(11 + x, 11 + y, share < 0.6 ? WHITE : glow(0xffd23f));
    }
  }
  return outlined(picture);
}

export const BURST: PropArt = {
  name: 'burst',
  frameMs: 200,
  paint: () => [star(10.5, 0), star(9.5, 0.5)],
};

export const STARTLE = stillProp('startle', () =>
  outlined(
    new Pixels(13, 17)
      .oval(6, 7, 5, 6, WHITE)
      .rect(2, 12, 3, 2, WHITE)
      .dot(1, 14, WHITE)
      .rect(5, 3, 3, 5, glow(0xe8434f))
      .rect(5, 9, 3, 2, glow(0xe8434f)),
  ),
);
