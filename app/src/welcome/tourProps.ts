import { KIND_EMBLEMS } from '@/world/motifs/emblems/kinds';
import { inked, painted, PAINTS } from '@/world/motifs/paints';
import { drawn, solid, table } from '@/world/motifs/props/kit';
import { drawFace, drawMemorySignpost } from '@/world/motifs/signpost';
import { Pixels } from '@/world/pixels/Pixels';
import { stillProp, type PropArt } from '@/world/props/propArt';

export type Mode = 'voice' | 'video' | 'text';

const { w, e, s, k, n, N, t, y, Y, b, B, c, g, r } = PAINTS;

const PADLOCK = '..sss.. .s...s. .s...s. yyyyyyY yyykyyY yyykyyY yyyyyyY YYYYYYY';
const TIMER_STEPS = 10;
export const CAPTURE_MS = 1500;

export const signpostOfMode = (kind: Mode): PropArt =>
  stillProp(`tour post ${kind}`, () => drawMemorySignpost({ kind, motif: null, quiet: false }));

/** A speech bubble with the way of capturing, and a bar that runs out as the 20 seconds do. */
export function bubbleOfMode(kind: Mode): PropArt {
  const paint = (bubble: Pixels, step: number): void => {
    bubble.rect(1, 0, 22, 25, w).rect(0, 1, 24, 23, w).rect(6, 25, 4, 1, w).rect(6, 26, 2, 2, w);
    bubble.draw(3, 1, drawFace({ kind, motif: null, quiet: false }));
    bubble.rect(2, 20, 20, 3, e).rect(2, 20, 2 + step * 2, 3, r);
  };
  return solid(`tour bubble ${kind}`, [24, 28], paint, [TIMER_STEPS, CAPTURE_MS / TIMER_STEPS]);
}

export const LETTER = drawn('tour letter', KIND_EMBLEMS.capsule);
export const PAGE = drawn('tour page', 'wwwwww wbbbbw wwwwww wbbbww wwwwww wbbbbw wwwwww');

export const PRINT = solid('tour print', [12, 13], (print) => {
  print.rect(0, 0, 12, 13, w).rect(1, 1, 10, 9, c).rect(1, 7, 10, 3, g).rect(7, 2, 3, 3, y);
});

function chest(canvas: Pixels): Pixels {
  canvas.rect(0, 12, 26, 11, n).rect(0, 17, 26, 1, N).rect(0, 22, 26, 1, N);
  for (const x of [2, 22]) canvas.rect(x, 12, 2, 11, Y);
  return canvas;
}

export const OPEN_CHEST = solid('open chest', [26, 23], (canvas) => {
  chest(canvas).rect(1, 0, 24, 1, t).rect(0, 1, 26, 11, n).rect(2, 2, 22, 8, PAINTS.V);
  canvas.rect(1, 10, 24, 3, k);
});

export const LOCKED_CHEST = solid('locked chest', [26, 23], (canvas) => {
  chest(canvas)
    .rect(2, 5, 22, 1, t)
    .rect(1, 6, 24, 1, t)
    .rect(0, 7, 26, 4, n)
    .rect(0, 11, 26, 1, N);
  for (const x of [2, 22]) canvas.rect(x, 6, 2, 6, y);
  canvas.draw(8, 8, painted(PADLOCK));
});

export const JOURNAL_DESK = solid('journal desk', [22, 27], (canvas) => {
  const phone = new Pixels(9, 13).rect(0, 0, 9, 13, B).rect(1, 1, 7, 10, w).rect(3, 11, 3, 1, s);
  for (const row of [3, 5, 7]) phone.rect(2, row, row === 7 ? 3 : 5, 1, b);
  table(canvas, 15).draw(5, 0, inked(phone));
});

export const SAFE_CLOUD = solid('safe cloud', [37, 21], (cloud) => {
  cloud.oval(8, 14, 8, 6, e).oval(28, 14, 8, 6, e).rect(8, 14, 20, 7, e);
  cloud.oval(8, 13, 7, 5, w).oval(18, 9, 10, 9, w).oval(28, 13, 7, 5, w);
  cloud.draw(14, 6, painted(PADLOCK));
});
