// Whoever happens to go by. Each place lists a few, and a year has one from each list.
import type { Colour } from '../../pixels/colour';
import type { Mover } from '../place';
import { flipbook, rowsOf } from './drawing';
import { FLIERS } from './fliers';
import { LAMP } from './lights';
import { birds } from './movers';

const PALETTE = {
  k: 0x30344e,
  w: 0xfffaf0,
  m: 0xb8c0d8,
  r: 0xe4503c,
  q: 0xa83440,
  y: 0xffcd3c,
  b: 0x3f84d8,
  t: 0x38b0a0,
  o: 0xf08434,
  s: 0xe8b48c,
  S: 0x9a6440,
  D: 0x543430,
  c: 0xd8a468,
  H: 0x5c74a8,
  L: LAMP,
};

const DRAWINGS = {
  ...FLIERS,
  cyclist: `
    .......rr.....|.......rr.....
    .......ss.....|.......ss.....
    .....ttt......|.....ttt......
    ....tttts.....|....tttts.....
    ....kk...mL...|....kk...mL...
    .kkk.kk..kkk..|.kkk.k...kkk..
    k..rrrkrr.m.k.|k..rrkrrr.m.k.
    k...k.k.k...k.|k...kk..k...k.
    .kkk.....kkk..|.kkk.....kkk..`,
  runner: `
    ...kk..|...kk..
    ...SS..|...SS..
    .Syyy.S|..yyy..
    S.yyyS.|..ySS..
    ..yyy..|..yyy..
    ..bbb..|..bbb..
    wSS..S.|..SS...
    .....S.|.wSS...
    .....ww|...ww..`,
  dogWalker: `
    .SS...........|.SS...........
    .ss...........|.ss...........
    rrrr..........|rrrr..........
    rrrrs.........|rrrrs.........
    rrrr.mm.......|rrrr.mm.......
    qqqq...mmm.cS.|qqqq...mmm.cS.
    .kk...c...ccck|.kk.......ccck
    k..k...ccccc..|.kk...cccccc..
    k..k...c...c..|.kk.....c.c...`,
  fox: `
    ..........k.k.|..........k.k.
    wo........ooo.|..........ooo.
    .ooo.oooooooko|.oooooooooooko
    ...oooooooowww|wooo.ooooowww.
    .....oo..oo...|.....oo..oo...
    ....k......k..|......k..k....`,
  hare: `
    .....c.c.|....cc...
    .....c.c.|......cc.
    .....cck.|w.cccccck
    ..cccccc.|.cccccww.
    wccccww..|SS.....S.
    .SSS.S...|.........`,
  rider: `
    ......SSS.......|......SSS.......
    .....SSSSS......|.....SSSSS......
    .......s....k...|.......s....k...
    ......bbb..kSS..|......bbb..kSS..
    ......bbbskSSSS.|......bbbskSSSS.
    .kSSSrrkrSSS..S.|.kSSSrrkrSSS..S.
    k.SSSSSkSSSS....|kkSSSSSkSSSS....
    k.SSSSSSSSS.....|..SSSSSSSSS.....
    ..S.S....S.S....|...SS....SS.....
    .k...k..k...k...|...kk....kk.....`,
  ostrich: `
    .......sky|.......sky
    .......s..|.......s..
    .......s..|.......s..
    ww.kkk.s..|.w.kkk.s..
    .wkkkkkk..|wwkkkkkk..
    ..kwwkk...|..kwwkk...
    ...s.s....|....s.....
    ..s...s...|....s.....
    .s....ss..|....ss....`,
  skater: `
    ......rw.|.....rw..
    ......ss.|.....ss..
    ..y.yyy..|..yyyy...
    ...bbbb..|....bbbb.
    kk.bbb.b.|...bbb...
    m.kkk....|...kk....
    ....k....|..k..k...
    ....mmm..|.mm..mmm.`,
  canoe: `
    .....SS.....yy....|.....SS.....yy....
    .....ss.....SS....|.....ss..c..SS..c.
    ....tttc...bbbc...|....tttsc..bbbSc..
    rr..ttt.c..bbb.crr|rr..tttc...bbbc.rL
    .rrrrrrrrcrrrrrrc.|.rrrrrcrrrrrrcrrr.
    w.qqqqqqqqqqqqqq.w|.wqqqqqqqqqqqqqqw.`,
};

const PACES: Record<keyof typeof DRAWINGS, [drift: number, frameMs: number]> = {
  balloon: [2, 1000],
  biplane: [9, 260],
  geese: [6, 380],
  airliner: [8, 1000],
  helicopter: [7, 160],
  paraglider: [3, 1000],
  eagle: [5, 700],
  cyclist: [20, 220],
  runner: [15, 200],
  dogWalker: [-5, 340],
  fox: [-10, 220],
  hare: [14, 260],
  rider: [-6, 340],
  ostrich: [16, 220],
  skater: [9, 520],
  canoe: [3, 620],
};

/** These have no lamps to fly by. */
const DAY_FLIERS: readonly string[] = ['balloon', 'biplane', 'geese', 'paraglider', 'eagle'];

export function passerBy(who: keyof typeof DRAWINGS, x: number, foot: number): Mover {
  const [drift, frameMs] = PACES[who];
  const top = foot - rowsOf(DRAWINGS[who]).length + 1;
  return {
    x,
    // A flier is either whole on a short stage, or above it.
    y: foot < 0 ? top : Math.max(2, top),
    drift,
    frameMs,
    alive: true,
    frames: (night) =>
      night && DAY_FLIERS.includes(who)
        ? []
        : flipbook(DRAWINGS[who], PALETTE).map((frame) => (drift < 0 ? frame.mirrored() : frame)),
  };
}

export const passing = (foot: number, ...who: (keyof typeof DRAWINGS)[]): Mover[] =>
  who.map((one, index) => passerBy(one, 40 + index * 70, foot));

type Flier = keyof typeof FLIERS;

/** Four take turns, so that with three on the ground no pair comes back for twelve years. */
export const overhead = (
  foot: number,
  fliers: readonly [Flier, Flier, Flier],
  birdColour: Colour = 0xffffff,
): Mover[] => [
  ...fliers.map((flier, index) => passerBy(flier, [56, 68, 82][index]!, foot)),
  birds(70, foot < 0 ? foot - 6 : Math.max(2, foot - 8), birdColour),
];
