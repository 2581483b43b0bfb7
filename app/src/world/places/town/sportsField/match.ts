// A winger who is chased across the pitch, and a keeper who waits for the shot.
import type { Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { FLOODLIT } from './floodlights';
import { CLUB, HAIR, SKINS } from './paints';

const RUN = `
  .......aaaa..|.............
  ......aaaaaa.|......aaaa...
  ......aafkf..|.....aaaaaa..
  ......affff..|.....aafkf...
  .......fff...|.....affff...
  ..ffjjjjj..f.|......fff....
  .f...jjjjjff.|....jjjjj....
  .....jjjj....|...fjjjjj....
  ....jjjj.....|...ffjjjff...
  ....nnnnn....|....nnnn.....
  k..fnn.nff...|....nnnnf....
  kWWf.....W...|..kWWf.ff....
  .........W...|..k...W......
  .........kk..|......kk.....`;

const KEEPER = `
  ....aaa....|...........
  ...aaaaa...|....aaa....
  WW.fkfkf.WW|...aaaaa...
  WW.fffff.WW|...fkfkf...
  .jj.fff.jj.|WW.fffff.WW
  ..jjjjjjj..|WWjjjjjjjWW
  ....jjj....|....jjj....
  ...nnnnn...|...nnnnn...
  ...f...f...|..ff...ff..
  ..WW...WW..|..WW...WW..`;

const BALL = '.WW. WkWW WWWk .kW.';
const SHADOW = 0x2c6844;

const inKit = (drawing: string, shirt: Colour, shorts: Colour, looks: 0 | 1 | 2): Pixels[] =>
  flipbook(drawing, { ...CLUB, j: shirt, n: shorts, f: SKINS[looks], a: HAIR[2 - looks]! }).map(
    (pose) => outlined(pose, CLUB.k, 1),
  );

export const keeper = (middle: number, foot: number): Mover => ({
  x: middle - 6,
  y: foot - 11,
  frameMs: 420,
  frames: (night) => inKit(KEEPER, CLUB.o, CLUB.W, 0).map((pose) => under(FLOODLIT, night, pose)),
});

export const breakaway = (x: number, foot: number): Mover => ({
  x,
  y: foot - 20,
  frameMs: 170,
  drift: -10,
  frames: (night, season) => {
    const [winger, chaser] = [inKit(RUN, CLUB.y, CLUB.b, 1), inKit(RUN, CLUB.r, CLUB.W, 1)];
    // Winter's ball is orange.
    const ball = outlined(
      sprite(BALL, season === 'winter' ? { ...CLUB, W: CLUB.o } : CLUB),
      CLUB.k,
      1,
    );
    return paintFrames(4, 40, 22, (frame, step) => {
      const lead = [1, 0, 1, 3][step]!;
      frame
        .oval(14, 20, 6, 1, SHADOW)
        .oval(31, 16, 6, 1, SHADOW)
        .oval(lead + 2, 20, 2, 1, SHADOW)
        .draw(24, 1, chaser[step % 2]!.mirrored())
        .draw(7, 5, winger[step % 2]!.mirrored())
        .draw(lead, 15, ball);
    }).map((frame) => under(FLOODLIT, night, frame));
  },
});
