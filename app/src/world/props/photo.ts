// A camera on a timer, and the instant print that it makes of the stage.
import { outlined } from '../figures/ink';
import { CLEAR, glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { fill } from '../places/terrain/shapes';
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

const RAYS = { across: 118, up: 62, count: 22, core: 0.24, width: 134, height: 94 };
/** From the middle of the rays' picture to the bulb. */
export const RAYS_OFFSET = RAYS.across - RAYS.width / 2;

/** Sheer, so that the place shows through the flash. */
export const FLASH_RAYS: PropArt = {
  ...stillProp('flash rays', () => {
    const { across, up, count, core, width, height } = RAYS;
    const rays = new Pixels(width, height);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const distance = Math.hypot((x - across) / across, (y - up) / up);
        const spoke = Math.abs(Math.cos((Math.atan2(y - up, x - across) * count) / 2));
        if (distance < core + (1 - core) * Math.min(1, 1.2 * spoke ** 3))
          rays.dot(x, y, distance < core ? WHITE : glow(0xfff6c8));
      }
    }
    return rays;
  }),
  opacity: 0.7,
};

export const FLASH_WASH: PropArt = {
  ...stillProp('flash wash', () => new Pixels(1, 400).rect(0, 0, 1, 400, WHITE)),
  opacity: 0.3,
};

/** Its bottom row lies on the stage's. */
const PRINT = { height: 86, top: 6, tall: 77, side: 4, foot: 8, margin: 8 };
/** The print underneath drops a pixel for each `run` across. */
const UNDER = { run: 12, shorter: 6 };
const PAPER = { front: glow(0xfffdf5), under: glow(0xe0d0bc), shadow: glow(0x8c7890) };
const TAPE = glow(0xffcf70);
const HEART = rowsOf('.r.r. rrrrr rrrrr .rrr. ..r..');
const HEART_COLOURS = [0xffb03f, 0xff5d7a, 0x3fb8e0].map(glow);
const SHADE = { colour: glow(0x241c50), opacity: 0.86, width: 200, skyRows: 280 };

/** Gives the land in a print the warmth of instant film. */
export const FILM_TINT: PropArt = {
  ...stillProp('film tint', () =>
    new Pixels(1, PRINT.height).rect(0, 0, 1, PRINT.height, glow(0xffc888)),
  ),
  opacity: 0.22,
};

export interface Snapshot {
  /** The print's border, through which the sitters show, on top of another print. */
  border: PropArt;
  /** Dims the stage around the print, and the sky over that. */
  around: PropArt;
  above: PropArt;
}

/** `way` is 1 or -1, for how the print underneath is turned. */
export function snapshot(width: number, way: number): Snapshot {
  const { height, top, tall, side, foot, margin } = PRINT;
  const border = stillProp(`snapshot ${width} ${way}`, () => {
    const pile = new Pixels(width + 2 * margin, height);
    const [middle, centre] = [pile.width / 2, top + (tall >> 1) - 1];
    const [x, y] = [width / 2, (tall - UNDER.shorter) / 2 + 2];
    const corners = [
      [-x, -y],
      [x, -y],
      [x, y],
      [-x, y],
    ] as const;
    const turned = corners.flatMap(([across, down]) => [
      middle + across - (way * down) / UNDER.run,
      centre + down + (way * across) / UNDER.run,
    ]);
    fill(pile, turned, PAPER.under);
    pile
      .rect(margin - 1, top + 1, width, tall, PAPER.shadow)
      .rect(margin, top, width, tall, PAPER.front);
    pile.rect(margin + side, top + side, width - 2 * side, tall - side - foot, CLEAR);
    HEART_COLOURS.forEach((r, heart) =>
      pile.stamp(middle - 10 + heart * 8, top + tall - foot + 2, HEART, { r }),
    );
    for (let row = 0; row < 6; row++)
      pile.rect(middle - 10 + (row % 2), top - 3 + row, 20, 1, TAPE);
    return pile;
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
