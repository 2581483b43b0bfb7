// A grandstand whose crowd does the wave, with a bench along its front for the party.
import { pickOne, seededRandom } from '@core/random';
import { outlined } from '../figures/ink';
import { HAIR_TONES, SKIN_TONES } from '../figures/tones';
import type { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { FESTIVE, INK, type PropArt } from './propArt';

const [WIDTH, HEIGHT] = [124, 76];
const [FRAMES, FRAME_MS] = [12, 200];
const CREST = { leadMs: 560, msPerPixel: 13, halfWidthMs: 420 };
const PASS_MS = FRAMES * FRAME_MS;

/** `x` counts from the middle of the stand, and the time from the start of a pass. */
const crestAt = (x: number): number => CREST.leadMs + (x + 50) * CREST.msPerPixel;
export const STAND_WAVE = { passMs: PASS_MS, crestAt };

const SEATED = rowsOf('..hhh.. .hhhhh. .heses. ..sss.. .ccccc. .ccccc. .ccccc.');
const ARMS_UP = rowsOf(
  's.....s c.....c c.hhh.c chhhhhc chesesc c.sss.c .ccccc. .ccccc. .ccccc. .ppppp. .pp.pp. .pp.pp. .pp.pp.',
);
const TIERS = [26, 40];

function paintStand(stand: Pixels, step: number): void {
  stand.rect(1, 14, WIDTH - 2, 52, 0x394a7a);
  const random = seededRandom(3);
  TIERS.forEach((floor, tier) => {
    for (let x = 3 + tier * 4; x < WIDTH - 8; x += 8) {
      const colours = {
        h: pickOne(random, Object.values(HAIR_TONES).slice(1, 6)).base,
        s: pickOne(random, Object.values(SKIN_TONES)).base,
        c: pickOne(random, [0xe8434f, 0xfffaf0, 0xffd23f]),
        p: 0x8fa8e0,
        e: INK,
      };
      const away = Math.abs((step + 0.5) * FRAME_MS - crestAt(x + 3 - WIDTH / 2));
      const rise = 1 - away / CREST.halfWidthMs;
      if (rise > 0) stand.stamp(x, floor - 9 - Math.round(rise * 5), ARMS_UP, colours);
      else stand.stamp(x, floor - SEATED.length, SEATED, colours);
    }
    stand.rect(1, floor, WIDTH - 2, 4, 0x2f7fd0).rect(1, floor, WIDTH - 2, 1, 0x7cc0f8);
  });
  [2, 41, 81, 120].forEach((x, flag) => {
    stand.rect(x, 1, 1, 13, 0xd5dbe8);
    for (let row = 0; row < 5; row++) {
      const length = 7 - 3 * Math.abs(row - 2) + ((step + flag) % 2);
      stand.rect(flag < 2 ? x + 1 : x - length, 1 + row, length, 1, FESTIVE[flag]!);
    }
  });
  stand.rect(1, 66, WIDTH - 2, 6, 0x2f7fd0).rect(1, 66, WIDTH - 2, 4, 0x7cc0f8);
  for (const x of [4, 42, 80, 118]) stand.rect(x, 72, 2, 3, 0x9aa3c0);
}

export const STAND: PropArt = {
  name: 'stand',
  frameMs: FRAME_MS,
  paint: () => paintFrames(FRAMES, WIDTH, HEIGHT, paintStand).map(outlined),
};
