import { glow } from '../../pixels/colour';
import { rowsOf } from '../../places/terrain/drawing';
import { FESTIVE } from '../../props/propArt';
import { EMBLEM_ROWS } from '../emblem';
import { PAINTS } from '../paints';
import { drawn, solid, table } from './kit';

const { k, d, s, e, w, r, R, P, o, y, l, g, G, c, b, B, v, f, t, n, N } = PAINTS;

export const STOVE = solid(
  'stove',
  [20, 22],
  (stove, step) => {
    stove.rect(4, 1, 12, 7, r).rect(2, 2, 16, 1, k).rect(3, 0, 14, 2, R).rect(5, 3, 1, 4, PAINTS.p);
    for (let x = 5; x < 15; x++) stove.dot(x, 8, (x + step) % 2 ? PAINTS['+'] : PAINTS['*']);
    stove.rect(0, 9, 20, 13, w).rect(0, 9, 20, 1, d).rect(19, 10, 1, 12, e).rect(3, 14, 14, 6, k);
    stove.rect(5, 16, 10, 3, PAINTS['+']);
    for (const x of [3, 7, 11, 15]) stove.rect(x, 11, 2, 2, d);
  },
  [2, 200],
);

export const DINNER_TABLE = solid('dinner table', [27, 23], (canvas) => {
  table(canvas, 12);
  for (let check = 0; check < 27; check++) {
    canvas.rect((check % 9) * 3, 12 + Math.floor(check / 9) * 2, 3, 2, check % 2 ? w : r);
  }
  for (const x of [1, 17])
    canvas.stamp(x, 8, rowsOf('...rr.... ..yrrgy.. .yyyYyyy. wwwwwwwww'), PAINTS);
  canvas.stamp(12, 1, rowsOf('.*. .+. .w. .w. .w. .G. .G. GgG GgG GgG GGG'), PAINTS);
});

export const CHAIR = solid('chair', [15, 17], (chair) => {
  chair.rect(0, 0, 2, 17, n).rect(12, 11, 2, 6, N).rect(0, 10, 15, 2, t);
});

export const CAFE_TABLE = solid('cafe table', [21, 22], (canvas) => {
  canvas.rect(9, 12, 2, 9, d).rect(5, 20, 10, 2, d).rect(0, 11, 21, 2, t);
  canvas.stamp(3, 1, rowsOf(EMBLEM_ROWS.coffee).slice(5), PAINTS);
});

export const BARREL = solid('barrel', [19, 26], (barrel) => {
  barrel.rect(3, 13, 13, 13, n).rect(2, 16, 15, 7, n).rect(5, 13, 1, 13, t).rect(12, 13, 1, 13, N);
  barrel.rect(2, 16, 15, 1, d).rect(2, 22, 15, 1, d).rect(0, 12, 19, 2, t);
  barrel.rect(4, 0, 2, 4, G).rect(3, 4, 4, 8, G).rect(3, 6, 4, 3, f).rect(4, 0, 2, 1, r);
  barrel.rect(10, 6, 5, 6, y).rect(9, 4, 7, 2, w).rect(15, 7, 2, 3, e);
});

export const GUITAR = drawn(
  'guitar',
  `................kk ..............NNkk .ooo.oo.....NNN... oooooooo.NNNN..... ooNokkNNNN........
   ooNokkoo.......... OoooooOO.......... .OOOO.............`,
);

export const SCREEN = solid(
  'screen',
  [34, 31],
  (screen, step) => {
    screen.rect(0, 0, 34, 26, R).rect(0, 0, 34, 3, r).rect(0, 26, 34, 5, k);
    for (const x of [1, 32]) screen.rect(x, 3, 1, 23, r);
    screen.rect(4, 4, 26, 20, glow(0x27306e)).oval(23, 10, 3, 3, PAINTS['*']);
    for (const x of [6, 11, 15, 27]) screen.dot(x, 6 + ((x * 5) % 16), glow(w));
    const rocket = { w: glow(w), r: glow(r), b: glow(b), '+': PAINTS['+'] };
    screen.stamp(5 + step * 3, 17 - step, rowsOf('.r...... ++wwbwr. +.wwwwrr .r......'), rocket);
  },
  [6, 300],
);

export const POPCORN = drawn('popcorn', '.fyfwf. fwffyfw rwrwrwr rwrwrwr rwrwrwr .wrwrw. .wrwrw.');

export const BOOKCASE = solid('bookcase', [23, 30], (shelves) => {
  shelves.rect(0, 0, 23, 30, n).rect(0, 0, 23, 1, t);
  for (let shelf = 0; shelf < 3; shelf++) {
    shelves.rect(2, 2 + shelf * 9, 19, 7, N);
    for (let book = 0; book < 6; book++) {
      const short = (book * 3 + shelf) % 4 === 0 ? 2 : book % 2;
      const [x, top] = [3 + book * 3, 2 + shelf * 9 + short];
      shelves.rect(x, top, 2, 7 - short, [r, b, y, g, f, v][(book + shelf * 2) % 6]!);
    }
  }
});

export const CONSOLE = solid(
  'console',
  [25, 27],
  (set, step) => {
    table(set, 19).rect(8, 23, 9, 3, e).dot(10, 24, r).rect(1, 0, 23, 17, d).rect(10, 17, 5, 2, d);
    set.rect(3, 2, 19, 13, glow(0x1d2350)).rect(11, 10 - (step % 4) * 2, 1, 2, glow(w));
    const invader = rowsOf('.l...l. ..lll.. .l.l.l. lllllll l.l.l.l');
    set.stamp(5 + [0, 2, 4, 6, 8, 6, 4, 2][step]!, 3, invader, { l: glow(l) });
    set.rect(9, 13, 5, 1, glow(c)).dot(11, 12, glow(c));
  },
  [8, 200],
);

export const GAMEPAD = drawn('gamepad', 'eeeeeee ekeeere ee...ee');

export const EASEL = solid(
  'easel',
  [21, 31],
  (easel, step) => {
    easel.line(9, 0, 2, 30, t).line(11, 0, 18, 30, t).rect(1, 2, 19, 17, w).rect(0, 19, 21, 2, n);
    easel.rect(3, 4, 15, 13, c);
    if (step > 0) easel.oval(8, 14, 5, 2, g).rect(3, 15, 15, 2, g);
    if (step > 1) easel.oval(14, 7, 2, 2, y);
    if (step > 2) easel.stamp(5, 8, rowsOf('..r.. .rrr. rrrrr .fNf. .fNf.'), PAINTS);
  },
  [6, 600],
);

export const FLOWER_BED = solid(
  'flower bed',
  [29, 23],
  (bed, step) => {
    [P, y, v, o].forEach((petals, at) => {
      const [x, top] = [4 + at * 7, 3 + (at % 2) * 4 + Math.max(0, 3 - step) * 2];
      bed
        .rect(x, top, 1, 18 - top, g)
        .rect(x - 2, top + 5, 2, 1, l)
        .rect(x + 1, top + 4, 2, 1, l);
      bed.oval(x, top, Math.min(2, step), Math.min(2, step), petals).dot(x, top, step ? N : l);
    });
    bed.rect(0, 17, 29, 6, n).rect(1, 17, 27, 1, N).rect(0, 18, 29, 1, t);
  },
  [10, 400],
);

export const WATERING_CAN = drawn(
  'watering can',
  '..11........ .1..1....ss. 1ssssd..ss.3 1sessd.ss..3 1sessdss..3. .ssssd.....3 .ddddd....3.',
);

export const WORK_DESK = solid(
  'work desk',
  [29, 26],
  (desk, step) => {
    table(desk, 16).rect(19, 19, 8, 7, n).rect(22, 21, 2, 1, y).rect(0, 15, 8, 1, e);
    desk.rect(7, 0, 17, 13, d).rect(14, 13, 3, 3, d).rect(8, 1, 15, 11, PAINTS['~']);
    for (let bar = 0; bar <= step; bar++) {
      desk.rect(10 + bar * 3, 8 - bar * 2, 2, 3 + bar * 2, glow([b, o, g, FESTIVE[0]!][bar]!));
    }
    desk.rect(25, 12, 3, 4, r);
  },
  [4, 600],
);

export const BED = solid('bed', [38, 18], (bed) => {
  bed.rect(0, 0, 3, 18, n).rect(35, 6, 3, 12, n).rect(3, 13, 32, 3, N).rect(3, 11, 32, 2, w);
  bed.rect(0, 0, 3, 1, t).rect(35, 6, 3, 1, t);
});

export const BEDSIDE_LAMP = solid('bedside lamp', [11, 21], (canvas) => {
  canvas.rect(0, 11, 11, 10, n).rect(0, 11, 11, 1, t).rect(4, 15, 3, 1, y).rect(5, 6, 1, 5, B);
  canvas.rect(3, 0, 5, 3, PAINTS['*']).rect(2, 3, 7, 3, PAINTS['*']).rect(3, 10, 5, 1, s);
});
