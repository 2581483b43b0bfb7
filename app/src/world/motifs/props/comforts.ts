import { rowsOf } from '../../places/terrain/drawing';
import { EMBLEM_ROWS } from '../emblem';
import { PAINTS } from '../paints';
import { airy, drawn, solid, table } from './kit';

const { w, r, b, y, Y, f, t, n, e } = PAINTS;

export const FOOTPATH = airy(
  'footpath',
  [69, 11],
  (path, step) => {
    path.oval(34, 5, 34, 5, t);
    for (let print = 0; print < 7; print++) {
      path.rect(10 + print * 8 - step * 2, 3 + (print % 2) * 3, 3, 2, n);
    }
  },
  [8, 125],
);

export const BONE = drawn('bone', 'ww......ww wwwwwwwwww .wwwwwwww. wweeeeeeww ee......ee');
export const YARN = drawn(
  'yarn',
  '..PPP..... .PpPPP.... PPPpPPR... PpPPpPR... .PpPPR.4.. ..RRR44.44',
);

export const KITCHEN_TABLE = solid('kitchen table', [25, 20], (canvas) => {
  table(canvas, 10).stamp(4, 0, rowsOf(EMBLEM_ROWS.meal).slice(4), PAINTS);
});

export const PARASOL = solid('parasol', [33, 31], (parasol) => {
  parasol.rect(16, 8, 1, 23, e);
  for (let row = 0; row < 9; row++) {
    const reach = Math.round(16 * Math.sqrt((row + 0.5) / 8.5));
    for (let x = -reach; x <= reach; x++) {
      parasol.dot(16 + x, row, Math.round((x / reach) * 2.4) % 2 ? w : row > 7 ? Y : y);
    }
  }
});

export const TOWEL = solid('towel', [62, 7], (towel) => {
  for (let x = 0; x < 62; x++) towel.rect(x, 0, 1, 7, [b, w, r, w][(x >> 2) % 4]!);
});

export const TEDDY = drawn(
  'teddy',
  'nn.....nn ntnnnnntn .nnnnnnn. .nknnnkn. .nnfkfnn. ..nfffn.. nnnrrrnnn n.ntttn.n ..ntttn.. .nnn.nnn.',
);

export const LEMONADE = solid('lemonade', [6, 9], (glass) => {
  glass.rect(0, 2, 5, 7, y).rect(0, 2, 5, 1, w).rect(1, 4, 1, 3, f).line(3, 3, 5, 0, r);
});
