import type { PetLook } from '@core/looks';
import { CLEAR } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { outlined, overlay } from './ink';
import { brushFor, PAW_ROW } from './petBrush';
import { PET_FRAME, PET_POSES, type PetPose } from './petPoses';
import { legOf, TRICKS, widthOf } from './petTricks';

type Trick = keyof typeof TRICKS;
const isTrick = (pose: PetPose): pose is Trick => pose in TRICKS;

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

const GALLOP = [
  bound([5, 0], [-4, 3], [-1, 0]),
  bound([2, 0], [-3, 3], [-2, 1]),
  bound([-3, 0], [3, 0], [0, 0]),
  bound([6, 3], [-4, 0], [0, -1]),
];

const GAITS: Record<Exclude<PetPose, 'sit' | 'paw' | 'beg' | 'sleep' | Trick>, Gait[]> = {
  walk: WALK,
  stride: WALK,
  run: GALLOP,
  chase: GALLOP,
  playBow: [bound([6, 0], [0, 0], [-2, 4]), bound([6, 0], [-1, 0], [-1, 4])],
  pounce: [
    bound([3, 0], [0, 0], [0, 3]),
    bound([3, 0], [0, 0], [-1, 3]),
    bound([6, 5], [-3, 0], [1, -1]),
    bound([4, 0], [-3, 3], [-2, 1]),
  ],
};

/** Of a seated pet: the row of its shoulders, and the columns that its forelegs stand in. */
const SHOULDER_ROW = 13;
const FORELEGS = 5;

/** One frame of a dog or cat facing right. Frames past the pose's last wrap round. */
export function drawPet(look: PetLook, pose: PetPose, frame: number): Pixels {
  const step = frame % PET_POSES[pose].frames;
  const brush = brushFor(look, pose);
  const { shape, palette, bend, paint } = brush;
  if (isTrick(pose)) return outlined(TRICKS[pose](brush, step));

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
    const chest = body.left + widthOf(body);
    const raisedLeg = (x: number, [forward, lift]: Paw): Pixels =>
      legOf(brush, [x, SHOULDER_ROW], [x + forward, SHOULDER_ROW - lift], { raised: true });
    const pet = paint(tail, shape.seated.tail).draw(0, 0, paint(body, [0, 0]));
    if (pose === 'beg') {
      pet.rect(chest - FORELEGS, SHOULDER_ROW + 3, FORELEGS, PAW_ROW, CLEAR);
      pet.draw(0, 0, raisedLeg(chest - 2, [4, step ? -1 : 2]));
    }
    pet.draw(0, 0, paint(shape.head, [head[0] - 1, head[1]]));
    const reach: Paw = pose === 'paw' ? [28 - chest, 3 + step] : [5, step ? 2 : -1];
    overlay(pet, raisedLeg(chest - 4, reach));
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
  pet.draw(0, 0, paint(tail, [0, Math.max(hindDip, 1 - tail.top)])).draw(
    0,
    0,
    bend(shape.trunk, (x, y) => [x, y + sag(x)]),
  );
  addLeg(legs.hind, gait.hind[0], 'f', 'b');
  addLeg(legs.fore, gait.fore[0], 'f', 'b');
  return outlined(pet.draw(0, 0, paint(shape.head, [0, foreDip])));
}
