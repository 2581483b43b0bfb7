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

const SEATED = rowsOf('.hhhhh. hhhhhhh hsesesh .sssss. ..sss.. .ccccc. ccccccc scccccs');
const ARMS_UP = rowsOf(`
  s.......s
  c.hhhhh.c
  chhhhhhhc
  chseseshc
  c.sssss.c
  cc.ses.cc
  .ccccccc.
  ..ccccc..
  ..ccccc..
  ..ppppp..
  ..pp.pp..
  ..pp.pp..
  ..pp.pp..
  ..pp.pp..`);
const TIERS = [29, 43];
const [WALL, SHADED_WALL, SEAT, SEAT_LIGHT] = [0xc4dcf4, 0x9cb8e4, 0x3f8ce0, 0x7cc0f8];
const [UNDER_CANOPY, DEEP_SHADE] = [0x7c98d4, 0x5c70b0];
const [CANVAS, STRIPE] = [0xfffaf0, 0xe8434f];

function paintCanopy(stand: Pixels): void {
  for (let x = 1; x < WIDTH - 1; x++) {
    const [across, cloth] = [(x + 2) % 8, ((x + 2) >> 3) % 2 ? CANVAS : STRIPE];
    const top = 8 + Math.max(0, 3 - Math.min(x - 1, WIDTH - 2 - x));
    stand.rect(x, top, 1, (across === 0 || across === 7 ? 13 : 14) - top, cloth);
  }
}

function paintFrontRow(stand: Pixels): void {
  for (let x = 4; x < WIDTH - 10; x += 13) {
    stand.rect(x + 1, 54, 10, 1, SEAT_LIGHT).rect(x, 55, 12, 10, SEAT_LIGHT);
    stand.rect(x, 64, 12, 3, SEAT).rect(x + 5, 67, 2, 3, SHADED_WALL);
  }
  stand.rect(1, 70, WIDTH - 2, 5, SEAT).rect(1, 70, WIDTH - 2, 1, CANVAS);
  for (let x = 3; x < WIDTH - 8; x += 8) {
    const colours = { f: (x >> 3) % 2 ? 0xffd23f : STRIPE };
    stand.stamp(x, 71, ['fffffff', '.fffff.', '..fff..', '...f...'], colours);
  }
}

function paintStand(stand: Pixels, step: number): void {
  stand.rect(2, 12, WIDTH - 4, 58, WALL).rect(2, 12, WIDTH - 4, 5, SHADED_WALL);
  stand.rect(2, 12, WIDTH - 4, 34, UNDER_CANOPY).rect(2, 12, WIDTH - 4, 5, DEEP_SHADE);
  paintFrontRow(stand);
  const random = seededRandom(3);
  TIERS.forEach((floor, tier) => {
    for (let x = 4 + tier * 4; x < WIDTH - 10; x += 9) {
      const colours = {
        h: pickOne(random, Object.values(HAIR_TONES).slice(0, 6)).base,
        s: pickOne(random, Object.values(SKIN_TONES)).light,
        c: pickOne(random, [STRIPE, STRIPE, 0xffd23f, CANVAS]),
        p: 0x394a7a,
        e: INK,
      };
      stand.rect(x, floor - 7, 7, 1, SEAT_LIGHT).rect(x - 1, floor - 6, 8, 6, SEAT_LIGHT);
      const away = Math.abs((step + 0.5) * FRAME_MS - crestAt(x + 3 - WIDTH / 2));
      const rise = 1 - away / CREST.halfWidthMs;
      if (rise > 0) stand.stamp(x - 1, floor - 11 - Math.round(rise * 3), ARMS_UP, colours);
      else stand.stamp(x, floor - SEATED.length, SEATED, colours);
    }
    stand.rect(1, floor, WIDTH - 2, 3, SEAT).rect(1, floor, WIDTH - 2, 1, CANVAS);
  });
  paintCanopy(stand);
  [6, 41, 81, 117].forEach((x, flag) => {
    stand.rect(x, 1, 1, 7, 0xd5dbe8);
    for (let row = 0; row < 5; row++) {
      const length = 7 - 3 * Math.abs(row - 2) + ((step + flag) % 2);
      stand.rect(flag < 2 ? x + 1 : x - length, 1 + row, length, 1, FESTIVE[flag]!);
    }
  });
}

export const STAND: PropArt = {
  name: 'stand',
  frameMs: FRAME_MS,
  paint: () => paintFrames(FRAMES, WIDTH, HEIGHT, paintStand).map(outlined),
};
