// Butterflies, and the flowers that draw them.
import { outlined } from '../figures/ink';
import { glow, mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import type { GroundKind } from '../places/surroundings';
import { flipbook, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const WINGS = `
  .............|.............
  .aaa.....aaa.|..aa.....aa..
  .awaa...aawa.|..awa...awa..
  .aabbakabbaa.|..abbakabba..
  ..abbakabba..|...abakaba...
  ...aaakaaa...|....aakaa....
  ..dbbakabbd..|...dbakabd...
  ..dwd...dwd..|...dd...dd...
  ...d.....d...|.............
  .............|.............`;

function butterflyOf(colour: Colour, frameMs: number): PropArt {
  const paint = (): Pixels[] => {
    const [open, folded] = flipbook(WINGS, {
      a: glow(colour),
      b: glow(mix(colour, 0xffffff, 0.6)),
      d: glow(mix(colour, 0x50209c, 0.25)),
      w: glow(0xffffff),
      k: INK,
    }).map(outlined);
    return [open!, open!, folded!];
  };
  return { name: `butterfly ${colour}`, frameMs, paint };
}

/** The one that the pets chase, in a pink that shows against every coat and ground. */
export const QUARRY = butterflyOf(0xff48a8, 90);
export const BYSTANDERS = [butterflyOf(0xffd020, 80), butterflyOf(0xa8e4ff, 95)];

const DAISY = rowsOf('.pPP. ppyPP ppypp .ppp.');
const CUP = rowsOf('p.P.P ppPPP pppPP .ppP.');
const SPIKE = rowsOf('..P.. ..pP. .pP.. ..pP. .ppP.');

interface Planting {
  name: string;
  leaves: [light: Colour, base: Colour, shade: Colour];
  blooms: [rows: string[], colour: Colour][];
  /** For ground on which nothing grows. */
  isPotted?: boolean;
}

const MEADOW: Planting = {
  name: 'flowers',
  leaves: [0x9cdc64, 0x54b050, 0x2c7c4c],
  blooms: [
    [DAISY, 0xfff4f0],
    [CUP, 0xf04858],
    [SPIKE, 0x9c6cf0],
  ],
};
const PLANTER: Planting = { ...MEADOW, name: 'planter', isPotted: true };
const PLANTINGS: Record<GroundKind, Planting> = {
  grass: MEADOW,
  paving: PLANTER,
  boards: PLANTER,
  floor: PLANTER,
  sand: {
    name: 'dune flowers',
    leaves: [0xb4d884, 0x6cac6c, 0x40806c],
    blooms: [
      [DAISY, 0xf8609c],
      [CUP, 0xffa030],
      [DAISY, 0xffffff],
    ],
  },
  snow: {
    name: 'crocuses',
    leaves: [0xffffff, 0x4c9470, 0x2c6460],
    blooms: [
      [CUP, 0x9060e0],
      [CUP, 0xffc830],
    ],
  },
};

/** The column of each stem, and how tall it is. */
const STEMS = [
  [4, 7],
  [9, 10],
  [14, 6],
] as const;
const TUFT = rowsOf(`
  ......l....l.....
  l.....bl..lb....l
  bl..s.bb.sbb.s.lb
  .bl.ssbbssbsss.b.
  ..bbsssbssbssbb..
  ....sssssssss....`);
const CLUMP = { width: 19, height: 22, pot: 6 };

function paintClump({ leaves: [light, base, shade], blooms, isPotted }: Planting): Pixels {
  const clump = new Pixels(CLUMP.width, CLUMP.height);
  const soil = CLUMP.height - 2 - (isPotted ? CLUMP.pot : 0);
  clump.stamp(1, soil - TUFT.length + 1, TUFT, { l: light, b: base, s: shade });
  STEMS.forEach(([x, height], index) => {
    const [rows, colour] = blooms[index % blooms.length]!;
    clump.rect(x, soil - height, 1, height, base);
    clump.stamp(x - 2, soil - height - 3, rows, {
      p: colour,
      P: mix(colour, 0xffffff, 0.4),
      y: 0xffd23f,
    });
  });
  if (isPotted) {
    clump.rect(4, soil + 1, 11, CLUMP.pot, 0xc8663c).rect(4, soil + 1, 3, CLUMP.pot, 0x9c4838);
    clump.rect(3, soil + 1, 13, 2, 0xe88a58);
  }
  return outlined(clump);
}

export function flowersOn(ground: GroundKind): PropArt {
  const planting = PLANTINGS[ground];
  return stillProp(planting.name, () => paintClump(planting));
}
