import type { PetLook } from '@core/looks';
import { CLEAR } from '../pixels/colour';
import { Pixels, type Palette } from '../pixels/Pixels';
import { CATS } from './cats';
import { COAT_ART, type Coat } from './coats';
import { DOGS } from './dogs';
import { outlined, overlay } from './ink';
import { PET_FRAME, PET_POSES, type PetPose } from './petPoses';
import type { PetPart, PetShape } from './petShape';
import type { Point } from './sprite';
import { lettered, TRIM } from './tones';

const SHAPES: Record<PetLook['shape'], PetShape> = { ...DOGS, ...CATS };
const PAW_ROW = PET_FRAME.height - 2;

type Paw = readonly [forward: number, lift: number];

interface Gait {
  /** The near paw, then the far one. */
  fore: readonly [Paw, Paw];
  hind: readonly [Paw, Paw];
  /** How far the hips and the shoulders drop. */
  dip: readonly [hind: number, fore: number];
}

const TROT: Paw[] = [
  [2, 0],
  [0, 0],
  [-2, 0],
  [0, 1],
];
const bound = (fore: Paw, hind: Paw, dip: Gait['dip']): Gait => ({
  fore: [fore, fore],
  hind: [hind, hind],
  dip,
});

const WALK = TROT.map((paw, frame): Gait => {
  const opposite = TROT[(frame + 2) % 4]!;
  return { fore: [paw, opposite], hind: [opposite, paw], dip: frame % 2 ? [-1, -1] : [0, 0] };
});

const GAITS: Record<Exclude<PetPose, 'sit' | 'paw' | 'beg' | 'sleep'>, Gait[]> = {
  walk: WALK,
  stride: WALK,
  run: [
    bound([5, 0], [-4, 3], [-1, 0]),
    bound([2, 0], [-3, 3], [-2, 1]),
    bound([-3, 0], [3, 0], [0, 0]),
    bound([6, 3], [-4, 0], [0, -1]),
  ],
  pounce: [
    bound([3, 0], [0, 0], [0, 3]),
    bound([3, 0], [0, 0], [-1, 3]),
    bound([6, 5], [-3, 0], [1, -1]),
    bound([4, 0], [-3, 3], [-2, 1]),
  ],
};

function paletteOf({ fur, pale, eye = TRIM.e! }: Coat, pose: PetPose): Palette {
  const asleep = pose === 'sleep';
  const lid = eye === TRIM.e ? eye : pale[0];
  return {
    ...TRIM,
    ...lettered('FfgG', fur),
    b: pale[0],
    B: pale[1],
    n: TRIM.e!,
    p: 0xf294a0,
    t: asleep || pose === 'walk' || pose === 'stride' ? pale[1] : 0xf0687c,
    ...(asleep ? { o: fur.base, i: lid, e: lid, l: lid } : { o: eye, i: eye, l: fur.base }),
  };
}

/** Of a seated pet: the row of its shoulders, and the columns that its forelegs stand in. */
const SHOULDER_ROW = 13;
const FORELEGS = 5;

/** A foreleg held out from the shoulder at column `x`, with its pad showing. */
function raisedLeg(x: number, [forward, lift]: Paw, palette: Palette): Pixels {
  const leg = new Pixels(PET_FRAME.width, PET_FRAME.height);
  const [pawX, pawY] = [x + forward, SHOULDER_ROW - lift];
  leg.line(x, SHOULDER_ROW + 1, pawX, pawY + 1, palette.g!);
  leg.line(x, SHOULDER_ROW, pawX, pawY, palette.f!);
  return leg.stamp(pawX, pawY - 1, ['bb', 'bp', 'bB'], palette);
}

/** One frame of a dog or cat facing right. Frames past the pose's last wrap round. */
export function drawPet(look: PetLook, pose: PetPose, frame: number): Pixels {
  const step = frame % PET_POSES[pose].frames;
  const shape = SHAPES[look.shape];
  const coat = COAT_ART[look.coat];
  const palette = paletteOf(coat, pose);
  const marked = coat.markings && { ...palette, ...lettered('FfgG', coat.markings.fur) };

  const paint = (
    part: PetPart,
    [right, down]: Point,
    sag: (x: number) => number = () => 0,
  ): Pixels => {
    const layer = new Pixels(PET_FRAME.width, PET_FRAME.height);
    const kind = part === shape.head ? 'head' : 'body';
    part.rows.forEach((letters, row) =>
      [...letters].forEach((letter, column) => {
        const colour = (marked && coat.markings?.at(kind, column, row) ? marked : palette)[letter];
        const x = part.left + column + right;
        const y = part.top + row + down + sag(x);
        if (colour !== undefined && y <= PAW_ROW) layer.dot(x, y, colour);
      }),
    );
    return layer;
  };

  if (pose === 'sleep') {
    const { body, head } = shape.asleep;
    const pet = paint(body, [0, 0]);
    if (step === 1) pet.draw(0, 0, paint({ ...body, rows: body.rows.slice(0, 3) }, [0, -1]));
    overlay(pet, paint(shape.head, head));
    return outlined(pet);
  }

  const tail = shape.tails[step % 2]!;
  if (pose === 'sit') {
    const { body, head } = shape.seated;
    const pet = paint(tail, shape.seated.tail).draw(0, 0, paint(body, [0, 0]));
    return outlined(pet.draw(0, 0, paint(shape.head, [head[0], head[1] + (step > 1 ? 1 : 0)])));
  }

  if (pose === 'paw' || pose === 'beg') {
    const { body, head } = shape.seated;
    const chest = body.left + Math.max(...body.rows.map(({ length }) => length));
    const pet = paint(tail, shape.seated.tail).draw(0, 0, paint(body, [0, 0]));
    if (pose === 'beg') {
      pet.rect(chest - FORELEGS, SHOULDER_ROW + 3, FORELEGS, PAW_ROW, CLEAR);
      pet.draw(0, 0, raisedLeg(chest - 2, [4, step ? -1 : 2], palette));
    }
    pet.draw(0, 0, paint(shape.head, [head[0] - 1, head[1]]));
    const reach: Paw = pose === 'paw' ? [28 - chest, 3 + step] : [5, step ? 2 : -1];
    overlay(pet, raisedLeg(chest - 4, reach, palette));
    return outlined(pet);
  }

  const { legs } = shape;
  const gait = GAITS[pose][step]!;
  const [hindDip, foreDip] = gait.dip.map((dip) => Math.min(dip, PAW_ROW - legs.top)) as [
    number,
    number,
  ];
  const sag = (x: number): number =>
    Math.round(
      hindDip +
        (foreDip - hindDip) * Math.max(0, Math.min(1, (x - legs.hind) / (legs.fore - legs.hind))),
    );
  const pet = new Pixels(PET_FRAME.width, PET_FRAME.height);
  const addLeg = (x: number, [forward, lift]: Paw, fur: string, paw: string): void => {
    for (let column = x; column < x + legs.thickness; column++) {
      pet.line(column, legs.top + sag(x) - 1, column + forward, PAW_ROW - lift, palette[fur]!);
    }
    pet.rect(x + forward, PAW_ROW - lift, Math.max(2, legs.thickness), 1, palette[paw]!);
  };

  addLeg(legs.hind + 2, gait.hind[1], 'g', 'B');
  addLeg(legs.fore + 2, gait.fore[1], 'g', 'B');
  pet
    .draw(0, 0, paint(tail, [0, Math.max(hindDip, 1 - tail.top)]))
    .draw(0, 0, paint(shape.trunk, [0, 0], sag));
  addLeg(legs.hind, gait.hind[0], 'f', 'b');
  addLeg(legs.fore, gait.fore[0], 'f', 'b');
  return outlined(pet.draw(0, 0, paint(shape.head, [0, foreDip])));
}
