// The ball, and the comic-strip signs of a game. They give their own light.
import { outlined } from '../figures/ink';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { flipbook, paintFrames, sprite } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const PAINTS = {
  w: glow(0xffffff),
  y: glow(0xffd23f),
  o: glow(0xff8a2a),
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

export const TRAIL_DOT = stillProp('trail dot', () =>
  sprite('.kk. kwwk kwwk .kk.', { w: glow(0xeaff70), k: glow(0x4c7038) }),
);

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

/** Points down at whoever is chasing. */
export const IT_BADGE = stillProp('it badge', () =>
  framed(
    sprite(
      `
      .rrrrrrrrrrr.
      rrwwrwwwwwwrr
      rrwwrrrwwrrrr
      rrwwrrrwwrrrr
      rrwwrrrwwrrrr
      rrwwrrrwwrrrr
      .ddddrrrdddd.
      .....drd.....
      ......d......`,
      PAINTS,
    ),
  ),
);

export const TAG_SHOUT = stillProp('tag shout', () =>
  framed(
    sprite(
      `
      ...............wwww..ww
      ........wwww..ww..ww.ww
      wwwwww.ww..ww.yy.....yy
      wwwwww.yy..yy.yy.yyy.yy
      ..yy...yyyyyy.yy..yy.oo
      ..yy...yyyyyy.oo..oo...
      ..yy...oo..oo..oooo..oo
      ..oo...oo..oo........oo
      ..oo...................`,
      PAINTS,
    ),
  ),
);

/** For a hand that lands on a back. */
export const SPARK: PropArt = {
  name: 'spark',
  frameMs: 160,
  paint: () =>
    flipbook(
      `
      ....y....|....y....
      .y..y..y.|....y....
      ..yywyy..|...ywy...
      ..ywwwy..|..ywwwy..
      yywwwwwyy|yywwwwwyy
      ..ywwwy..|..ywwwy..
      ..yywyy..|...ywy...
      .y..y..y.|....y....
      ....y....|....y....`,
      PAINTS,
    ).map(framed),
};

/** Stands over a paw that meets a palm. */
export const TWINKLE: PropArt = {
  name: 'twinkle',
  frameMs: 200,
  paint: () =>
    flipbook(
      `
      ...y...|.......
      ...y...|...y...
      ..ywy..|..ywy..
      yywwwyy|.ywwwy.
      ..ywy..|..ywy..
      ...y...|...y...
      ...y...|.......`,
      PAINTS,
    ).map(framed),
};

/** Lies behind two palms, which meet at its middle. */
export const SLAP: PropArt = {
  name: 'slap',
  frameMs: 140,
  paint: () =>
    paintFrames(2, 21, 21, (frame, step) => {
      for (let row = -9; row <= 9; row++) {
        for (let column = -9; column <= 9; column++) {
          const turn = (Math.atan2(row, column) / Math.PI) * 4 + 8 + step / 2;
          const share = Math.hypot(column, row) / (5.6 + 7.4 * Math.abs((turn % 1) - 0.5));
          if (share <= 1) frame.dot(10 + column, 10 + row, share < 0.74 ? PAINTS.w : PAINTS.y);
        }
      }
    }).map(outlined),
};

/** Kicked up behind someone who runs to the right. */
export const DUST: PropArt = {
  name: 'dust',
  frameMs: 140,
  paint: () =>
    flipbook(
      `
      ........ww....|.......www....
      ...ww..wwww...|.ww...wwwww...
      ..wwwd.wwwwd.w|.dd...wwwwd.ww
      ...dd.wwwwddww|....ww.wddwwww
      w......dddd.dd|....dd..d..ddd`,
      { w: 0xffffff, d: 0xb8a8a8 },
    ),
};
