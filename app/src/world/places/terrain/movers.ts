// Small living things that suit many places.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Colour } from '../../pixels/colour';
import type { Mover } from '../place';
import { flipbook, paintFrames } from './drawing';

export const UNFROZEN: readonly Season[] = ['spring', 'summer', 'autumn'];

/** Puffs that climb `rise` rows from a chimney whose mouth is at `x`, `y`. */
export function smoke(x: number, y: number, rise: number): Mover {
  const puffs = Math.max(3, Math.round(rise / 4));
  return {
    x: x - 4,
    y: y - rise - 3,
    frameMs: 220,
    frames: (night) =>
      paintFrames(6, 20, rise + 3, (frame, step) => {
        const [light, shade] = night ? [glow(0x6f78a8), glow(0x4f588c)] : [0xf4f6fb, 0xc3cde0];
        for (let puff = puffs - 1; puff >= 0; puff--) {
          const age = (puff + step / 6) / puffs;
          const size = Math.round(Math.sin(age ** 1.2 * Math.PI) * Math.min(1.7, rise / 10) + 0.2);
          const left = 4 + Math.round(age * age * rise * 0.55 + Math.sin(age * 9) * 1.4);
          const top = rise + 2 - Math.round(age * rise);
          frame.oval(left, top, size + (age > 0.3 ? 1 : 0), size, shade);
          if (size > 0) frame.oval(left + 1, top - 1, size, size - 1, light);
        }
      }),
  };
}

/** A swarm 40 wide that is out on warm nights. */
export function fireflies(x: number, y: number, height: number): Mover {
  return {
    x,
    y,
    frameMs: 320,
    seasons: ['spring', 'summer'],
    frames: (night) =>
      paintFrames(night ? 6 : 0, 40, height, (frame, step) => {
        const random = seededRandom(x);
        for (let fly = 0; fly < height / 3; fly++) {
          const phase = (step + fly) % 6;
          const left = between(random, 3, 36) + [0, 1, 2, 2, 1, 0][phase]!;
          const top = between(random, 2, height - 2) - [0, 0, 1, 1, 1, 0][phase]!;
          if (phase === 2) {
            frame
              .rect(left - 1, top, 3, 1, glow(0x7d9a3c))
              .rect(left, top - 1, 1, 3, glow(0x7d9a3c));
          }
          if (phase < 5) frame.dot(left, top, glow(phase % 4 ? 0xf4ff9a : 0x9db84a));
        }
      }),
  };
}

const FLOCK = `
  kk.......kk...........|......................|......................
  .kkk...kkk............|..kk...kk.............|......................
  ...kk.kk..............|.kkkk.kkkk............|...kk.kk..............
  ....kkk...............|k...kkk...k...........|.kkkkkkkkk............
  .....k........kk...kk.|.....k................|kk...k...kk..k.......k
  .............k..kkk..k|...............kkkkk..|..............kk...kk.
  .................k....|..............kk.k.kk.|................kkk...
  ......................|.............k.......k|.................k....`;

/** Two birds crossing by day. */
export function birds(x: number, y: number, colour: Colour): Mover {
  return {
    x,
    y,
    frameMs: 200,
    drift: 5,
    frames: (night) => (night ? [] : flipbook(FLOCK, { k: colour })),
  };
}

const FLAMES = `
  ...r...|....r..|..r....
  ...rr..|.r.....|..rr.r.
  ..ror..|...rr..|..ror..
  .rooor.|..roor.|.roor..
  .royor.|.royor.|.royyr.
  roywyor|roywyor|roywyor
  .oywyo.|.oywyo.|.oywyo.
  bBbbbBb|bBbbbBb|bBbbbBb`;

export function campfire(x: number, foot: number): Mover {
  const palette = {
    r: glow(0xe8502e),
    o: glow(0xff9433),
    y: glow(0xffd84d),
    w: glow(0xfff7cf),
    b: glow(0x5a3528),
    B: glow(0x8a5a3a),
  };
  return { x: x - 3, y: foot - 7, frameMs: 150, frames: () => flipbook(FLAMES, palette) };
}
