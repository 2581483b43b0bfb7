import type { Mover } from '../../place';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { UNFROZEN } from '../../terrain/movers';
import { beachPalette } from './props';

const GULLS = `
  K...........K..........|.......................
  .nw.......wn...........|.......................
  ..nww...wwn............|...nwww.wwwn...........
  ....nwwwn..............|.Knn.nwwwn.nnK.........
  .....mwy...............|......mwy.....K.......K
  ................nww.wwn|...............nw...wn.
  ...............K..nwn.K|.................nwn...`;

export const gulls = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 420,
  drift: 4,
  frames: (night) => (night ? [] : flipbook(GULLS, beachPalette(night))),
});

const CRAB = `
  rr.....rr|.r.....r.
  r..k.k..r|rr.k.k.rr
  .rrrrRRr.|.rrrrRRr.
  ..qrrrq..|.qqrrrqq.
  .q.q.q.q.|..q...q..`;

export const crab = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 240,
  drift: -3,
  alive: true,
  seasons: UNFROZEN,
  frames: (night) => flipbook(CRAB, beachPalette(night)),
});

const DOLPHIN = `
  ......KK.......
  .....KKKNNN....
  ...KKKNNNNNNN..
  ..KKNNmwwwNkNN.
  .KKNww..Kwwwmnn
  .KNw....K......
  KKw............
  K.K............`;
const SPLASH = 'w..w..w .wwwww.';

/** Leaps clear of the water on row `foot`, and dives. */
export const dolphin = (x: number, foot: number): Mover => ({
  x,
  y: foot - 10,
  frameMs: 260,
  drift: 7,
  alive: true,
  frames: (night) => {
    const [body, splash] = [DOLPHIN, SPLASH].map((drawing) => sprite(drawing, beachPalette(night)));
    return paintFrames(6, 17, 11, (frame, step) => {
      frame.draw(2, [1, 0, 3, 8, 11, 6][step]!, body!).draw(step === 3 ? 9 : 0, 9, splash!);
    });
  },
});
