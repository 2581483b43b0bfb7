// Props for bad weather and bad news. Those that a heavy memory can show are still.
import { rowsOf } from '../../places/terrain/drawing';
import { EMBLEM_ROWS } from '../emblem';
import { PAINTS } from '../paints';
import { airy, drawn, solid, table } from './kit';
import type { PropArt } from '../../props/propArt';

const { k, d, s, e, w, r, R, o, c, b, B, N } = PAINTS;

/** The canopy leans back over the head, from a hand at the side. */
function umbrella(name: string, cloth: number, shade: number): PropArt {
  return solid(name, [29, 30], (canvas) => {
    canvas.line(16, 9, 24, 27, s);
    for (let row = 0; row < 9; row++) {
      const reach = Math.round(14.4 * Math.sqrt(1 - ((8 - row) / 8.6) ** 2));
      canvas.rect(14 - reach, row + 1, reach * 2 + 1, 1, cloth);
      for (const side of [-1, 1]) canvas.dot(14 + side * Math.round(reach * 0.4), row + 1, shade);
    }
    for (const x of [0, 7, 14, 21, 28]) canvas.rect(x - 1, 10, 3, 1, shade);
    canvas.dot(14, 0, s);
  });
}

export const RED_UMBRELLA = umbrella('red umbrella', r, R);
export const BLUE_UMBRELLA = umbrella('blue umbrella', b, B);

export const PUDDLE = airy('puddle', [27, 7], (puddle) => {
  puddle.oval(13, 3, 13, 3, 0x6f9fd0).rect(6, 2, 6, 1, c).rect(15, 4, 5, 1, c);
});

export const SNOWMAN = solid('snowman', [25, 30], (snowman) => {
  snowman.line(0, 12, 6, 17, N).line(24, 12, 18, 17, N);
  snowman.oval(12, 22, 8, 7, e).oval(11, 21, 7, 7, w).oval(12, 10, 5, 5, e).oval(11, 10, 4, 4, w);
  snowman.rect(9, 0, 7, 5, k).rect(7, 5, 11, 1, k).rect(9, 4, 7, 1, r);
  snowman.rect(7, 14, 11, 2, r).rect(14, 16, 2, 4, R).dot(10, 9, k).dot(14, 9, k);
  snowman.rect(9, 11, 4, 1, o).dot(11, 19, k).dot(11, 23, k);
});

export const SNOWDRIFT = airy('snowdrift', [67, 11], (drift) => {
  drift.oval(33, 5, 33, 5, e).oval(32, 4, 31, 4, w);
});

export const BLOWN_UMBRELLA = solid(
  'blown umbrella',
  [20, 20],
  (canvas, step) => {
    const ribs = [0, 1, 2, 3].map((rib) => [7 + rib * 4, rib * rib + ((rib + step) % 2)] as const);
    for (let spread = 0; spread <= 12; spread++)
      canvas.line(8, 11, 7 + spread, (spread / 4) ** 2 + 1, r);
    for (const [x, y] of ribs) canvas.line(8, 11, x, y, R);
    canvas.line(0, 19, 8, 11, s);
  },
  [2, 120],
);

export const MEDICINE = solid('medicine', [29, 25], (canvas) => {
  table(canvas, 15).stamp(0, 0, rowsOf(EMBLEM_ROWS.illness), PAINTS);
  canvas.stamp(
    18,
    6,
    rowsOf(
      '...ww.... ..wwww... ..wwew... ...ww.... bbbbbbbbB bcbcbcbcB bbbbbbbbB bbbbbbbbB BBBBBBBBB',
    ),
    PAINTS,
  );
});

export const CANDLES = solid('candles', [23, 19], (shrine) => {
  shrine.rect(0, 16, 23, 3, d).rect(0, 16, 23, 1, s);
  for (const [x, top] of [
    [3, 9],
    [10, 4],
    [17, 10],
  ] as const) {
    shrine.rect(x, top, 3, 16 - top, PAINTS.f).rect(x, top, 1, 16 - top, w);
    shrine.stamp(x, top - 4, rowsOf('.+. +*+ +*+ .k.'), PAINTS);
  }
});

export const LILIES = drawn(
  'lilies',
  'w.w..w.w.... wyw.wwyw.... .wwggww.gg.. ..wywgggkggg ..w.w..gg...',
);

export const GRUMBLE = drawn(
  'grumble',
  '...dddd.dd... .dddkdddddd.. ddkddkddkkddd dddkkddkddkdd .dddddyyddddd ......yy..... .....yyy..... ......y......',
);
