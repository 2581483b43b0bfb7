// The ball, and the comic-strip signs of a game. They give their own light.
import { outlined } from '../figures/ink';
import type { Point } from '../figures/sprite';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, sprite } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const PAINTS = {
  w: glow(0xffffff),
  y: glow(0xffd23f),
  r: glow(0xe8364a),
  d: glow(0xb02040),
};

const framed = (picture: Pixels): Pixels =>
  outlined(new Pixels(picture.width + 2, picture.height + 2).draw(1, 1, picture));

/** The size of the one in a thrower's hand. */
export const BALL = stillProp('ball', () =>
  framed(
    sprite('.TTT. TwTTT TTwTg TTwgg .Tgg.', { ...PAINTS, T: glow(0xd8f03c), g: glow(0x8fc02a) }),
  ),
);

export const BALL_SHADOW: PropArt = {
  ...stillProp('ball shadow', () => sprite('.kkk. kkkkk', { k: INK })),
  opacity: 0.28,
};

const STREAK = { reach: 22, behindMs: 170, frameMs: 60 };
/** From the foot of a streak's picture up to the ball's foot. */
export const STREAK_DROP = STREAK.reach - 3;

/** The pale tail of a ball that is at `placeAt` each time from 0 to `ms`. It moves with the ball. */
export function streakOf(name: string, ms: number, placeAt: (time: number) => Point): PropArt {
  const { reach, behindMs, frameMs } = STREAK;
  const paint = (): Pixels[] =>
    paintFrames(Math.ceil(ms / frameMs), 2 * reach + 1, 2 * reach + 1, (frame, step) => {
      const now = (step + 0.5) * frameMs;
      const [x, y] = placeAt(now);
      for (let age = Math.min(now, behindMs); age > 0; age -= 5) {
        const [wasX, wasY] = placeAt(now - age);
        const size = Math.ceil(3.4 * (1 - age / behindMs));
        const corner = reach + 1 - size / 2;
        frame.rect(corner + wasX - x, corner + wasY - y, size, size, PAINTS.w);
      }
    });
  return { name, frameMs, paint };
}

export const HEART: PropArt = {
  name: 'heart',
  frameMs: 250,
  paint: () =>
    flipbook(
      `
      .rr.rr.|.......
      rwrrrrr|.rr.rr.
      rrrrrrr|rwrrrrr
      .rrrrd.|rrrrrrr
      ..rrd..|.rrrrd.
      ...d...|..rrd..
      .......|...d...`,
      PAINTS,
    ).map(framed),
};

export const TOUCH_STAR: PropArt = {
  name: 'touch star',
  frameMs: 140,
  paint: () =>
    flipbook(
      `
      .....y.....|...........
      .....y.....|.y...y...y.
      ..y.ywy.y..|..yy.y.yy..
      ...ywwwy...|..ywywywy..
      ..ywwwwwy..|...ywwwy...
      yywwwwwwwyy|.yywwwwwyy.
      ..ywwwwwy..|...ywwwy...
      ...ywwwy...|..ywywywy..
      ..y.ywy.y..|..yy.y.yy..
      .....y.....|.y...y...y.
      .....y.....|...........`,
      PAINTS,
    ).map(framed),
};

/** Half a star, which rises from the fingertips and leaves the hands in view. */
export const SLAP: PropArt = {
  name: 'slap',
  frameMs: 160,
  paint: () =>
    flipbook(
      `
      ...........y...........|...........y...........
      ..........yyy..........|..........yyy..........
      ....y.....ywy.....y....|...yy.....ywy.....yy...
      ....yyy..yywyy..yyy....|...yyyy..yywyy..yyyy...
      .....ywyyywwwyyywy.....|....yywyyywwwyyywyy....
      .....ywwwwwwwwwwwy.....|.....ywwwwwwwwwwwy.....
      ......ywwwwwwwwwy......|......ywwwwwwwwwy......
      .yyyyyywwwwwwwwwyyyyyy.|yyyyyyywwwwwwwwwyyyyyyy
      ...yywwwwwwwwwwwwwyy...|..yyywwwwwwwwwwwwwyyy..
      .....yyy..www..yyy.....|.....yyy..www..yyy.....
      ...........w...........|...........w...........`,
      PAINTS,
    ).map(framed),
};

/** Kicked up behind someone who runs to the right, under the lines of their speed. */
export const DUST: PropArt = {
  name: 'dust',
  frameMs: 140,
  paint: () =>
    flipbook(
      `
      .......wwwwwww..|.........wwwwww.
      ................|................
      ................|................
      ...wwwwwwww.....|.....wwwwwwwww..
      ................|................
      ................|................
      ........wwwww...|......wwwww.....
      ................|................
      ................|.....ww.........
      ......www.......|....wwww........
      .....wwwww......|.ww.wwwwd..ww...
      .ww..wwwwd.ww...|.wd.wwwdd.wwww..
      wwwd.wwwddwwwd..|.....ddd..wwwd..
      .dd...ddd..dd...|...........dd...`,
      { w: 0xffffff, d: 0xa898a8 },
    ),
};
