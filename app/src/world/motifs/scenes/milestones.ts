import { HEARTS } from '../../props/effects';
import { BOX } from '../../props/moving';
import type { MILESTONE_EMBLEMS } from '../emblems/milestones';
import * as art from '../props/occasions';
import { air, back, front, part, type Script } from '../scene';

const CONFETTI = air(art.PETALS, 0, -8);
const graduate = (x: number): Script['avatar'] =>
  part('raise', x, front(art.DIPLOMA, 10, -14), air(art.TOSSED_CAP, -2, -28));

// The words seldom say whose day it was, so the props take the middle and nobody is cast as the bride.
export const MILESTONE_SCENES: Record<keyof typeof MILESTONE_EMBLEMS, Script> = {
  wedding: {
    avatar: part('toast', -25),
    named: part('toast', 25),
    props: [back(art.FLOWER_ARCH), back(art.WEDDING_CAKE, 0, 1)],
    festive: [CONFETTI, air(HEARTS, 24)],
  },
  baby: {
    avatar: part('hold', -21),
    named: part('idle', 24),
    props: [front(art.PRAM)],
    festive: [air(HEARTS, 24)],
  },
  birthday: {
    avatar: part('clap', -23),
    named: part('clap', 23),
    props: [back(art.CAKE_TABLE, 0, 0), front(art.PRESENT, 3, 5)],
    festive: [back(art.BALLOONS, 24, -28), CONFETTI],
  },
  graduation: {
    avatar: graduate(-23),
    named: graduate(23),
    props: [back(art.LECTERN)],
    festive: [CONFETTI],
  },
  newJob: {
    avatar: part('raise', -24, front(art.BRIEFCASE, -8, 0)),
    named: part('clap', 25),
    props: [back(art.OFFICE)],
    festive: [CONFETTI],
  },
  exam: {
    avatar: part('type', -24),
    named: part('read', 24),
    props: [back(art.BLACKBOARD, 6, -4), front(art.EXAM_DESK, -9)],
  },
  moving: {
    avatar: part('hold', -25, front(BOX, 8, -5)),
    named: part('hold', 26, front(BOX, 8, -5)),
    props: [back(art.BOXES, 0, -4)],
  },
  newPet: {
    avatar: part('kneel', -23),
    named: part('kneel', 24),
    props: [back(art.PET_HOUSE), front(art.PET_BOWL, -4, 6)],
    festive: [air(HEARTS, 24)],
  },
  love: {
    avatar: part('raise', -12, front(art.ROSES, 10, -13)),
    named: part('hold', 13),
    props: [back(art.BENCH, 0, -3), air(HEARTS, -24, -24)],
    festive: [air(HEARTS, 24, -28)],
  },
  festival: {
    avatar: part('dance', -14),
    named: part('dance', 14),
    props: [back(art.LANTERNS, 0, -6)],
    festive: [air(art.FIREWORK, -25, -42), air(art.FIREWORK, 24, -50)],
  },
};
