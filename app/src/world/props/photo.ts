// A camera on a timer, and the instant print that it makes of the stage.
import { outlined } from '../figures/ink';
import { CLEAR, glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const WHITE = glow(0xffffff);

/** Turned to the left, so that its lens stands out past its body. */
const CAMERA = rowsOf(`
  ........yyysd......
  ........yyysd..rr..
  ....ssssssssssssddd
  ...kkkkssssssLLsddd
  ..kssssktttttLLtTTT
  .kskkksdktttttttTTT
  kskwcbksdkttttttTTT
  kskccbksdkttttttTTT
  kskbbbksdkttttttTTT
  .kskkksdktttttttTTT
  ..kssssksssssssdddd
  ...kkkkdddddddddddd`);

export const TRIPOD: PropArt = {
  name: 'tripod',
  frameMs: 300,
  paint: () =>
    paintFrames(2, 21, 33, (frame, step) => {
      frame.rect(12, 15, 1, 14, 0x8f5a2e);
      for (const footX of [6, 18]) frame.line(footX < 12 ? 11 : 13, 15, footX, 31, 0xe0a45c);
      frame.rect(10, 13, 5, 3, 0x6d7490).stamp(1, 1, CAMERA, {
        k: INK,
        s: 0xf0f2fa,
        d: 0xa8b0cc,
        t: 0x585474,
        T: 0x3c3a52,
        w: 0xffffff,
        y: glow(0xfff1a0),
        r: 0xe8434f,
        c: 0x6fc8f4,
        b: 0x2f6fc0,
        L: step ? 0xb03848 : glow(0xff5050),
      });
    }).map(outlined),
};

const DIGITS = [
  'kkkk. ...kk ...kk .kkk. ...kk ...kk kkkk.',
  'kkkk. ...kk ...kk .kkk. kk... kk... kkkkk',
  '..kk. .kkk. ..kk. ..kk. ..kk. ..kk. .kkkk',
];

/** Each in a bubble that points down at the camera. */
export const COUNTDOWN = DIGITS.map((digit, index) =>
  stillProp(`countdown ${index}`, () =>
    outlined(
      new Pixels(15, 17)
        .oval(7, 7, 6, 6, WHITE)
        .stamp(6, 14, ['www', '.w.'], { w: WHITE })
        .stamp(5, 4, rowsOf(digit), { k: glow(0xe8434f) }),
    ),
  ),
);

function starburst(radius: number): Pixels {
  const star = new Pixels(27, 27);
  for (let y = -13; y <= 13; y++) {
    for (let x = -13; x <= 13; x++) {
      const upright = Math.sqrt(Math.abs(x)) + Math.sqrt(Math.abs(y));
      const slanted = Math.sqrt(Math.abs(x + y)) + Math.sqrt(Math.abs(x - y));
      const share = Math.min(upright, slanted) / Math.sqrt(radius);
      if (share < 1.14) star.dot(13 + x, 13 + y, share < 0.95 ? WHITE : glow(0xffb830));
    }
  }
  return star;
}

export const BULB_FLASH: PropArt = {
  name: 'bulb flash',
  frameMs: 150,
  paint: () => [starburst(13), starburst(10)],
};

/** The flash bleaches the land, but not the sitters or the whole screen. */
export const GLARE: PropArt = {
  ...stillProp('glare', () => new Pixels(1, 400).rect(0, 0, 1, 400, WHITE)),
  opacity: 0.3,
};

export const FLASH_HALOS = [30, 19].map((radius): PropArt => {
  const halo = (): Pixels => new Pixels(61, 61).oval(30, 30, radius, radius, glow(0xfff8d8));
  return { ...stillProp(`flash halo ${radius}`, halo), opacity: 0.55 };
});

/** Its bottom row lies on the stage's. */
const PRINT = { height: 84, top: 4, side: 4, foot: 8, below: 3, margin: 2 };
const PAPER = { front: glow(0xfffdf5), edge: glow(0xb8b0c4), shadow: glow(0x181430) };
const HEART = rowsOf('.r.r. rrrrr rrrrr .rrr. ..r..');
const HEART_COLOURS = [0xffb03f, 0xff5d7a, 0x3fb8e0].map(glow);

export interface Snapshot {
  /** The print's border, through which the sitters show. */
  border: PropArt;
  /** Dims the stage around the print, and the sky over that. */
  around: PropArt;
  above: PropArt;
}

const SHADE = { colour: glow(0x1c1850), opacity: 0.7, width: 200, skyRows: 280 };

export function snapshot(width: number): Snapshot {
  const { height, top, side, foot, below, margin } = PRINT;
  const tall = height - top - below;
  const border = stillProp(`snapshot ${width}`, () => {
    const print = new Pixels(width + 2 * margin, height);
    const [left, across, down] = [margin + side, width - 2 * side, tall - side - foot];
    print
      .rect(0, top + 2, width, tall, PAPER.shadow)
      .rect(margin, top + tall, width, 1, PAPER.edge);
    print.rect(margin, top, width, tall, PAPER.front).rect(left, top + side, across, down, CLEAR);
    HEART_COLOURS.forEach((r, heart) =>
      print.stamp(print.width / 2 - 10 + heart * 8, top + tall - foot + 2, HEART, { r }),
    );
    return print.rect(print.width / 2 - 9, top - 2, 18, 5, glow(0xffd98a));
  });
  const around = stillProp(`around snapshot ${width}`, () =>
    new Pixels(SHADE.width, height)
      .rect(0, 0, SHADE.width, height, SHADE.colour)
      .rect((SHADE.width - width) / 2, top, width, tall, CLEAR),
  );
  const above = stillProp('above snapshot', () =>
    new Pixels(1, SHADE.skyRows + height).rect(0, 0, 1, SHADE.skyRows, SHADE.colour),
  );
  const { opacity } = SHADE;
  return { border, around: { ...around, opacity }, above: { ...above, opacity } };
}
