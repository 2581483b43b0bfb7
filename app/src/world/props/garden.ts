// Butterflies, and the flowers that draw them.
import { outlined } from '../figures/ink';
import { CLEAR, glow, mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import type { GroundKind } from '../places/surroundings';
import { flipbook, rowsOf } from '../places/terrain/drawing';
import { INK, stillProp, type PropArt } from './propArt';

const WINGS = `
  ...............|...............|...............
  .aaa..k.k..aaa.|......k.k......|.aaa..k.k..aaa.
  .awaa..k..aawa.|...aa..k..aa...|.awaa..k..aawa.
  .aabba.k.abbaa.|...awa.k.awa...|.aabba.k.abbaa.
  ..abbbakabbba..|...abbakabba...|..abbbakabbba..
  ...aaaakaaaa...|....aaakaaa....|...aaaakaaaa...
  ...dbbakabbd...|....dbakabd....|...dbbakabbd...
  ...dwd.k.dwd...|....dd.k.dd....|...dwd.k.dwd...
  ....d.....d....|...............|....d.....d....
  ...............|...............|...............`;

/** The first is the one that the pets chase, in a blue that shows against every coat. */
export const BUTTERFLIES: PropArt[] = [0x2cb4ff, 0xff5cb0, 0xff9020, 0xffdc30].map(
  (colour, index) => ({
    name: `butterfly ${index}`,
    frameMs: 110 + index * 15,
    paint: () =>
      flipbook(WINGS, {
        a: glow(colour),
        b: glow(mix(colour, 0xffffff, 0.6)),
        d: glow(mix(colour, 0x50209c, 0.25)),
        w: glow(0xffffff),
        k: INK,
      }).map(outlined),
  }),
);

const DAISY = rowsOf('.pPp. ppypP .ppp.');
const CUP = rowsOf('p.P.P ppPPP .ppP.');
const SPIKE = rowsOf('..P.. ..pP. .pP.. ..pP. .ppP.');

interface Planting {
  name: string;
  leaves: [light: Colour, base: Colour, shade: Colour];
  blooms: [rows: string[], colour: Colour][];
  /** For ground on which nothing grows. */
  isBoxed?: boolean;
}

const MEADOW: Planting = {
  name: 'flowers',
  leaves: [0x9cdc64, 0x54b050, 0x2c7c4c],
  blooms: [
    [DAISY, 0xfff4f0],
    [CUP, 0xf04858],
    [SPIKE, 0x9c6cf0],
    [DAISY, 0xff8cc0],
  ],
};
const PLANTER: Planting = { ...MEADOW, name: 'planter', isBoxed: true };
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
  [10, 11],
  [16, 8],
  [22, 12],
  [28, 8],
  [34, 11],
  [40, 7],
] as const;
const BED = { width: 45, height: 22, box: 5 };

function paintBed({ leaves: [light, base, shade], blooms, isBoxed }: Planting): Pixels {
  const bed = new Pixels(BED.width, BED.height);
  const soil = BED.height - 2 - (isBoxed ? BED.box - 1 : 0);
  for (const [x, height] of STEMS) {
    bed.oval(x, soil - 1, 3, 1 + (height >> 2), shade).rect(x, soil - height, 1, height, base);
    bed.stamp(x - 3, soil - 4, ['l.....l', 'bl...lb', '.bl.lb.', '..b.b..'], { l: light, b: base });
  }
  bed.rect(0, soil + 1, BED.width, BED.height, CLEAR);
  STEMS.forEach(([x, height], index) => {
    const [rows, colour] = blooms[index % blooms.length]!;
    const petals = { p: colour, P: mix(colour, 0xffffff, 0.4), y: 0xffd23f };
    bed.stamp(x - 2, soil - height - 2, rows, petals);
  });
  if (!isBoxed) return bed;
  const box = new Pixels(BED.width, BED.box + 2).rect(2, 1, BED.width - 4, BED.box, 0xa86840);
  box.rect(1, 1, BED.width - 2, 1, 0xe0a468).rect(2, 2, BED.width - 4, 1, 0x7c4834);
  for (let x = 8; x < BED.width - 4; x += 7) box.rect(x, 3, 1, BED.box - 2, 0x7c4834);
  return bed.draw(0, BED.height - box.height, outlined(box));
}

export function flowerBedOn(ground: GroundKind): PropArt {
  const planting = PLANTINGS[ground];
  return stillProp(planting.name, () => paintBed(planting));
}
