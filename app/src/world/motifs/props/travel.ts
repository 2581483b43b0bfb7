import { CLEAR } from '../../pixels/colour';
import { rowsOf } from '../../places/terrain/drawing';
import { PAINTS } from '../paints';
import { airy, drawn, solid, wheel } from './kit';

const { k, d, s, e, w, r, R, o, O, y, Y, l, g, G, c, b, B, f, t, n, N } = PAINTS;

export const SUITCASE = drawn(
  'suitcase',
  `..11111.. ..1...1.. ..1...1.. ..1...1.. ooooooooO oyooOoooO oyooOowwO oyooOobbO
   ooooOoooO ooooOoooO oggoOoooO ooooOoooO OOOOOOOOO .k.....k.`,
);

export const AIRLINER = solid('airliner', [46, 19], (plane) => {
  for (let row = 0; row < 8; row++) plane.rect(1 + (row >> 1), row, 4 + (row >> 1), 1, r);
  plane.oval(24, 10, 21, 4, e).oval(24, 9, 21, 3, w).rect(6, 11, 37, 1, b).rect(39, 7, 4, 2, B);
  for (let x = 13; x < 37; x += 3) plane.rect(x, 8, 2, 2, B);
  for (let row = 0; row < 7; row++) plane.rect(21 - row, 12 + row, 10 - row, 1, row ? b : c);
});

export const TRAIN = solid(
  'train',
  [50, 32],
  (train, step) => {
    train.rect(1, 6, 15, 19, r).rect(0, 4, 18, 2, k).rect(4, 9, 9, 7, c).rect(1, 19, 15, 1, y);
    train.rect(16, 13, 29, 12, g).rect(16, 14, 29, 2, l).rect(16, 22, 29, 3, G);
    for (const x of [23, 33]) train.rect(x, 13, 1, 12, y);
    train.oval(27, 12, 2, 2, y).rect(38, 7, 4, 6, k).rect(37, 5, 6, 2, d).rect(45, 15, 2, 9, k);
    train.rect(47, 17, 1, 3, PAINTS['*']).rect(0, 24, 48, 2, k).rect(45, 26, 4, 3, r);
    train.oval(38 - step * 5, 2, 2 + step, 2, w);
    wheel(train, 9, 26, 5, step);
    for (const x of [22, 31, 40]) wheel(train, x, 28, 3, step);
  },
  [2, 300],
);

export const RAILS = airy('rails', [68, 3], (rails) => {
  for (let x = 1; x < 68; x += 5) rails.rect(x, 1, 3, 2, N);
  rails.rect(0, 0, 68, 1, s);
});

/** Open-topped, so that those who sit in it can be seen. */
export const CAR = solid(
  'car',
  [64, 27],
  (car, step) => {
    car.rect(1, 5, 9, 7, t).rect(3, 5, 1, 7, N).rect(7, 5, 1, 7, N).rect(2, 1, 7, 4, b);
    for (let row = 0; row < 10; row++) car.rect(47 + (row >> 1), 3 + row, 2, 1, c);
    car.rect(1, 12, 58, 3, r).rect(0, 14, 63, 8, r).rect(0, 20, 63, 2, R).rect(2, 15, 58, 1, w);
    car.rect(24, 12, 1, 9, R).rect(43, 12, 1, 9, R).rect(27, 17, 3, 1, e);
    car.rect(61, 15, 2, 3, PAINTS['*']).rect(59, 20, 5, 2, e).rect(0, 20, 3, 2, e);
    for (const x of [13, 51]) wheel(car, x, 22, 4, step);
  },
  [2, 140],
);

export const SURF = airy(
  'surf',
  [69, 17],
  (shore, step) => {
    const reach = [0, 1, 2, 1][step]!;
    shore
      .oval(34, 8, 34, 8, 0xf6dfa4)
      .oval(48, 8, 18 + reach, 7, w)
      .oval(49, 8, 17 + reach, 6, b);
    for (let wave = 0; wave < 5; wave++)
      shore.rect(38 + ((wave * 9) % 22) + reach, 4 + wave * 2, 5, 1, c);
  },
  [4, 350],
);

export const SANDCASTLE = drawn(
  'sandcastle',
  `.......1rr..... .......1r...... .......1....... .....f.f.f..... .....fffft..... .....ffNft.....
   f.f..fffft..f.f fft..fffft..fft ffffffffffffftt fNfffffffffffNt ffffffNNNfffftt ffffffNNNfffttt`,
);

export const SWIM_RING = solid('swim ring', [25, 9], (ring) => {
  ring.oval(12, 4, 12, 4, r).rect(5, 0, 4, 9, w).rect(16, 0, 4, 9, w).oval(12, 0, 9, 2, CLEAR);
});

export const SUMMIT = solid(
  'summit',
  [39, 32],
  (peak, step) => {
    for (let row = 0; row < 25; row++) {
      const reach = Math.round(row * 0.75) + (row % 5 === 3 ? 1 : 0);
      const [lit, shaded] = row < 7 ? [w, e] : row < 20 ? [s, d] : [g, G];
      peak.rect(19 - reach, 7 + row, reach + 1, 1, lit).rect(20, 7 + row, reach, 1, shaded);
    }
    peak.line(12, 31, 24, 25, t).line(24, 25, 15, 20, t).line(15, 20, 20, 15, t);
    peak.rect(19, 0, 1, 7, N).rect(20, 0, 4, 3, r).rect(24, step, 2, 3, r);
  },
  [2, 350],
);

export const STAFF = solid('staff', [1, 22], (staff) => staff.rect(0, 0, 1, 22, t));
export const RUCKSACK = drawn(
  'rucksack',
  '.gggggg. .GGGGGG. .oooooo. oooooooO oOOyOOOO oooooooO oyyyyyoO oyyyyyoO .OOOOOO.',
);

export const FINISH_LINE = solid('finish line', [30, 33], (gate) => {
  for (const x of [0, 28]) gate.rect(x, 0, 2, 33, r);
  for (let square = 0; square < 39; square++) {
    gate.rect(2 + (square % 13) * 2, Math.floor(square / 13) * 2, 2, 2, square % 2 ? k : w);
  }
});

export const TRACK = airy(
  'track',
  [68, 11],
  (track, step) => {
    track.rect(0, 0, 68, 11, O).rect(0, 0, 68, 1, f).rect(0, 10, 68, 1, f);
    for (let x = -step * 3; x < 68; x += 12) track.rect(x, 5, 6, 1, f);
  },
  [4, 70],
);

export const BICYCLE = airy(
  'bicycle',
  [35, 21],
  (bike, step) => {
    for (const x of [6, 28]) {
      bike.oval(x, 14, 6, 6, k).oval(x, 14, 5, 5, d).oval(x, 14, 4, 4, CLEAR);
      const slant = step * 3;
      bike.line(x - 4 + step, 14 - slant, x + 4 - step, 14 + slant, e);
      bike.line(x - slant, 18 - step, x + slant, 10 + step, e);
    }
    for (const [drop, colour] of [
      [1, R],
      [0, r],
    ] as const) {
      bike.line(6, 14 + drop, 12, 7 + drop, colour).line(12, 7 + drop, 25, 6 + drop, colour);
      bike.line(6, 14 + drop, 16, 14 + drop, colour).line(16, 14 + drop, 25, 7 + drop, colour);
      bike.line(24 + drop, 2, 28 + drop, 14, colour);
    }
    bike.rect(20, 1, 6, 2, k).rect(9, 5, 7, 2, k);
  },
  [2, 130],
);

export const GOAL = airy('goal', [24, 26], (goal) => {
  for (let at = 3; at < 26; at += 3) goal.rect(at, 0, 1, 26, e).rect(0, at, 24, 1, e);
  goal.rect(0, 0, 24, 3, k).rect(0, 0, 3, 26, k).rect(21, 0, 3, 26, k);
  goal.rect(0, 0, 23, 2, w).rect(0, 0, 2, 26, w).rect(21, 0, 2, 26, w);
});

const FOOTBALL = rowsOf('..wkw.. .wwwww. kwwkwwk wwkkkww wwwkwwe .kwwek. ..wee..');

/** One frame for each of the kick's. */
export const KICKED_BALL = solid(
  'kicked ball',
  [40, 20],
  (canvas, step) => {
    const flown = Math.max(0, step - 1);
    canvas.stamp(flown * 5, 13 - [0, 6, 10, 12, 11, 7, 1][flown]!, FOOTBALL, PAINTS);
  },
  [8, 100],
);

export const BARBELL_RACK = solid('barbell rack', [31, 22], (rack) => {
  for (const x of [8, 21]) rack.rect(x, 5, 2, 17, d).rect(x - 2, 20, 6, 2, d);
  rack.rect(0, 5, 31, 2, e).rect(6, 13, 19, 3, r).rect(6, 15, 19, 1, R);
  for (const x of [3, 25]) rack.rect(x, 0, 3, 12, B).rect(x, 1, 1, 9, b);
  for (const x of [1, 28]) rack.rect(x, 2, 2, 8, k);
});

export const STALL = solid('stall', [31, 32], (stall) => {
  for (const x of [1, 28]) stall.rect(x, 6, 2, 16, t);
  for (let x = 0; x < 31; x++) stall.rect(x, 0, 1, x % 4 === 3 ? 6 : 7, (x >> 2) % 2 ? w : r);
  [r, l, o, y].forEach((fruit, at) =>
    stall.oval(6 + at * 6, 20, 2, 2, fruit).dot(5 + at * 6, 19, w),
  );
  stall.rect(0, 22, 31, 10, n).rect(0, 22, 31, 1, t).rect(0, 27, 31, 1, N).rect(12, 24, 7, 5, w);
  stall.rect(14, 26, 3, 1, Y);
});

export const BAGS = drawn(
  'bags',
  `..111...... .1...1.11.. PPPPPP1..1. PpPPPPbbbbb PpPwPPbcbbB PpPPPPbbybB PPPPPPbbbbB RRRRRRBBBBB`,
);
