import { CLEAR, glow } from '../../pixels/colour';
import { rowsOf } from '../../places/terrain/drawing';
import { drawBalloons } from '../../props/balloons';
import { FESTIVE, stillProp } from '../../props/propArt';
import { EMBLEM_ROWS } from '../emblem';
import { PAINTS } from '../paints';
import { airy, drawn, solid, table, wheel } from './kit';

const { k, d, s, e, w, r, R, p, P, y, Y, g, G, c, b, B, v, f, t, n, N } = PAINTS;

export const FLOWER_ARCH = solid('flower arch', [41, 33], (arch) => {
  const spots = Array.from({ length: 17 }, (_, at): [number, number] => {
    const angle = (Math.max(0, Math.min(10, at - 3)) / 10) * Math.PI;
    const drop = 5 * Math.max(0, 3 - at, at - 13);
    return [Math.round(20 - 18 * Math.cos(angle)), Math.round(15 - 13 * Math.sin(angle)) + drop];
  });
  spots.forEach(([x, top]) => arch.oval(x, top, 2, 3, g).dot(x + 1, top + 2, G));
  spots.forEach(([x, top], at) => arch.oval(x, top, 1, 1, [w, p, w, P][at % 4]!).dot(x, top, y));
});

export const WEDDING_CAKE = solid('wedding cake', [19, 27], (cake) => {
  cake.rect(0, 19, 19, 8, p).rect(0, 19, 19, 1, w);
  for (let x = 2; x < 19; x += 4) cake.rect(x, 22, 1, 5, P);
  [0, 1, 2].forEach((tier) => {
    const [left, top, width] = [6 - tier * 2, 5 + tier * 5, 7 + tier * 4];
    cake.rect(left, top, width, 5 - (tier >> 1), w).rect(left + width - 1, top, 1, 4, e);
    for (let x = 1; x < width; x += 2) cake.dot(left + x, top + 2, P);
    if (tier < 2) cake.rect(left, top + 4, width, 1, s);
  });
  cake.stamp(7, 0, rowsOf('rr.rr rrrrr .rrr. ..r.. ..y..'), PAINTS);
});

export const PRAM = solid(
  'pram',
  [25, 25],
  (pram, step) => {
    pram.oval(16, 10 + step, 8, 9, b).rect(0, 0, 15, 12, CLEAR);
    pram.line(15, 11 + step, 20, 4 + step, B).line(15, 11 + step, 23, 8 + step, B);
    pram.oval(11, 9 + step, 3, 3, f).stamp(9, 6 + step, rowsOf('.nn.. ..... k..k. .PP..'), PAINTS);
    pram
      .rect(4, 12 + step, 21, 5, b)
      .rect(6, 17 + step, 17, 2, B)
      .rect(4, 11 + step, 21, 2, w);
    pram.line(4, 11 + step, 1, 8 + step, d).rect(0, 8 + step, 2, 1, d);
    for (const x of [8, 20]) wheel(pram, x, 21, 3, 0);
  },
  [2, 700],
);

export const CAKE_TABLE = solid(
  'cake table',
  [24, 25],
  (canvas, step) => {
    const flames = step ? { ...PAINTS, '*': PAINTS['+'], '+': PAINTS['*'] } : PAINTS;
    const rows = rowsOf(EMBLEM_ROWS.birthday).filter((_, row) => row !== 2);
    table(canvas, 15).stamp(3, 1, rows, flames);
  },
  [2, 240],
);

export const PRESENT = drawn(
  'present',
  '.yy...yy. ..yyyyy.. vvvvyvvvv VVVVYVVVV .vvvyvvV. .vvvyvvV. .vvvyvvV. .vvvyvvV.',
);

export const BALLOONS = stillProp('balloons', () => drawBalloons(0));

export const PETALS = airy(
  'petals',
  [68, 32],
  (canvas, step) => {
    for (let piece = 0; piece < 22; piece++) {
      const turned = (step + piece) % 2;
      const top = (piece * 13 + step * 4) % 32;
      canvas.rect(piece * 3 + turned, top, 2 - turned, 1 + turned, glow(FESTIVE[piece % 5]!));
    }
  },
  [8, 170],
);

export const TOSSED_CAP = solid(
  'tossed cap',
  [16, 20],
  (canvas, step) => {
    const rows = rowsOf(EMBLEM_ROWS.graduation).slice(0, 12);
    canvas.stamp(0, [8, 4, 1, 0, 1, 4][step]!, rows, PAINTS);
  },
  [6, 160],
);

export const DIPLOMA = drawn('diploma', 'fww www www rrr wwr wwe wwe wwe eee');

export const LECTERN = solid('lectern', [17, 22], (canvas) => {
  canvas.rect(2, 6, 13, 14, n).rect(0, 4, 17, 3, t).rect(1, 20, 15, 2, N);
  canvas.rect(4, 7, 9, 9, B).rect(6, 16, 5, 1, B).rect(10, 1, 1, 3, d).rect(8, 0, 3, 2, k);
  canvas.stamp(6, 9, rowsOf('..y.. yyyyy .yyy. .y.y.'), PAINTS);
});

export const OFFICE = solid('office', [29, 32], (office) => {
  office.rect(1, 0, 27, 32, s).rect(0, 0, 29, 2, e).rect(26, 2, 2, 30, d);
  for (let pane = 0; pane < 8; pane++) {
    office.rect(3 + (pane % 4) * 6, 4 + (pane >> 2) * 6, 4, 4, pane % 3 ? c : PAINTS['*']);
  }
  office.rect(7, 19, 15, 13, B).rect(8, 20, 6, 12, c).rect(15, 20, 6, 12, c).rect(5, 16, 19, 3, r);
  office.rect(12, 25, 1, 3, y).rect(16, 25, 1, 3, y);
});

export const BRIEFCASE = drawn(
  'briefcase',
  '...1111... ...1..1... tttttttttt nnnnnnnnnN NNyNNNNyNN nnnnnnnnnN nnnnnnnnnN',
);

export const BLACKBOARD = solid('blackboard', [29, 29], (board) => {
  for (const x of [3, 24]) board.rect(x, 16, 2, 13, N);
  board.rect(0, 0, 29, 17, t).rect(2, 2, 25, 13, G);
  const sum = `
    ww.......ww.......yy.
    ..w..w.....w.www....y
    .w..www...w........y.
    w....w...w...www.....
    www......www.......y.`;
  board.stamp(4, 4, rowsOf(sum), PAINTS).rect(4, 11, 12, 1, PAINTS.l);
});

export const EXAM_DESK = solid(
  'exam desk',
  [19, 16],
  (desk, step) => {
    table(desk, 6).rect(2, 3, 11, 3, w).rect(4, 4, 4, 1, s).rect(14, 3, 4, 3, r).dot(16, 2, g);
    desk.line(6 + step, 4, 3 + step, 0, y);
  },
  [2, 180],
);

export const BOXES = solid('boxes', [26, 30], (pile) => {
  for (const [x, top] of [
    [0, 20],
    [13, 20],
    [2, 10],
  ] as const) {
    pile
      .rect(x, top, 13, 10, n)
      .rect(x, top, 12, 9, t)
      .rect(x + 5, top, 2, 4, f);
    pile.rect(x + 1, top + 6, 3, 1, N);
  }
  pile.stamp(
    5,
    1,
    rowsOf('.g.l.g. .gglgg. ..ggg.. l.gGg.l .ggGgg. .ooooO. .ooooO. ..ooO.. ..ooO..'),
    PAINTS,
  );
  pile.rect(20, 10, 1, 9, d).rect(18, 19, 5, 1, d).rect(18, 4, 5, 3, y).rect(17, 7, 7, 3, y);
});

export const PET_HOUSE = solid('pet house', [27, 26], (house) => {
  for (let row = 0; row < 26; row++) {
    const reach = Math.min(10, row);
    house.rect(13 - reach, row, reach * 2 + 1, 1, row % 4 === 1 ? n : t);
    if (row > 11) continue;
    for (const side of [-1, 1]) house.rect(12 + side * (row + 1), row, 3, 2, side < 0 ? r : R);
  }
  house.rect(12, 0, 3, 2, r).oval(13, 19, 5, 5, N).rect(8, 19, 11, 7, N).rect(8, 24, 11, 2, p);
  house.stamp(10, 6, rowsOf('.ww.ww. w.....w ..www.. .wwwww. .ww.ww.'), PAINTS);
});

export const PET_BOWL = drawn('pet bowl', '..ntnnt... .bbbbbbbb. .bwbbbwbB. bbbwwwbbbB bbwbbbwbBB');

export const BENCH = solid('bench', [50, 17], (bench) => {
  for (const x of [3, 45]) bench.rect(x, 0, 2, 17, d);
  for (const top of [1, 5]) bench.rect(0, top, 50, 2, t).rect(0, top + 2, 50, 1, n);
  bench.rect(0, 10, 50, 2, t).rect(0, 12, 50, 1, N);
});

export const ROSES = drawn(
  'roses',
  '.rr.PP. rRrrPpP .rPrrP. .grRrg. ..ggg.. ..wgw.. ...w... ...w...',
);

export const FIREWORK = airy(
  'firework',
  [25, 25],
  (sky, step) => {
    const colour = glow([y, P, v][Math.floor(step / 4)]!);
    const reach = 3 + (step % 4) * 3;
    for (let ray = 0; ray < 12; ray++) {
      const [across, down] = [Math.cos((ray * Math.PI) / 6), Math.sin((ray * Math.PI) / 6)];
      for (let radius = Math.max(1, reach - 5); radius <= reach; radius++) {
        const [x, top] = [Math.round(12 + across * radius), Math.round(12 + down * radius)];
        sky.dot(x, top, radius === reach ? glow(w) : colour);
      }
    }
  },
  [12, 150],
);

export const LANTERNS = solid('lanterns', [66, 33], (canvas) => {
  for (const x of [0, 65]) canvas.rect(x, 0, 1, 33, t);
  for (let x = 1; x < 65; x++) {
    const sag = Math.round(4 * Math.sin((x / 65) * Math.PI));
    canvas.dot(x, sag, Y);
    if (x % 11 !== 5) continue;
    const colour = glow(FESTIVE[Math.floor(x / 11) % FESTIVE.length]!);
    canvas
      .oval(x, sag + 5, 3, 3, colour)
      .rect(x, sag + 3, 1, 5, PAINTS['*'])
      .dot(x, sag + 1, k);
  }
});
