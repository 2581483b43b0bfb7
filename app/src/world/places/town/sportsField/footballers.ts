// Players, each drawn as a head on limbs that run from joint to joint.
import { mix, ramp, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import { outlined } from '../../terrain/carving';
import { rowsOf } from '../../terrain/drawing';
import { CLUB, HAIR, SKINS } from './paints';

type Point = readonly [x: number, y: number];
/** An elbow and a hand, or a knee and a foot. */
type Limb = readonly [number, number, number, number];

/** Measured from the ground under the player, with y counted up. The far limb comes first. */
interface Pose {
  face: keyof typeof HEADS;
  head: Point;
  chest: Point;
  hips: Point;
  arms: readonly [Limb, Limb];
  legs: readonly [Limb, Limb];
}

const HEADS = {
  side: rowsOf('..aaAAa. .aaaaaAA aaaaaaaa aaaaffff aFffkfkf aFffkfkf .Fffffff ..FFfFf.'),
  front: rowsOf('..aaAA.. .aaaaAA. aaaaaaaa aaffffaa afkffkfa FfkffkfF .Ffffff. ..FRRf..'),
};

export const POSES = {
  runUp: {
    face: 'side',
    head: [2, 17],
    chest: [1, 11],
    hips: [-1, 7],
    arms: [
      [5, 9, 7, 12],
      [-4, 11, -5, 8],
    ],
    legs: [
      [-4, 4, -8, 5],
      [3, 6, 3, 1],
    ],
  },
  windUp: {
    face: 'side',
    head: [3, 17],
    chest: [2, 11],
    hips: [1, 7],
    arms: [
      [6, 12, 9, 13],
      [-3, 12, -6, 13],
    ],
    legs: [
      [3, 4, 3, 1],
      [-3, 5, -7, 8],
    ],
  },
  strike: {
    face: 'side',
    head: [-1, 17],
    chest: [0, 11],
    hips: [2, 7],
    arms: [
      [5, 12, 7, 14],
      [-5, 11, -8, 7],
    ],
    legs: [
      [1, 4, 0, 1],
      [7, 7, 11, 10],
    ],
  },
  ready: {
    face: 'front',
    head: [0, 15],
    chest: [0, 9],
    hips: [0, 6],
    arms: [
      [5, 8, 8, 10],
      [-5, 8, -8, 10],
    ],
    legs: [
      [4, 4, 4, 1],
      [-4, 4, -4, 1],
    ],
  },
  spring: {
    face: 'front',
    head: [5, 15],
    chest: [3, 10],
    hips: [0, 7],
    arms: [
      [9, 10, 12, 13],
      [-1, 14, 0, 19],
    ],
    legs: [
      [3, 4, 2, 1],
      [-3, 4, -6, 1],
    ],
  },
  dive: {
    face: 'front',
    head: [6, 16],
    chest: [4, 10],
    hips: [-1, 7],
    arms: [
      [11, 10, 16, 13],
      [10, 15, 15, 17],
    ],
    legs: [
      [-5, 5, -10, 3],
      [-6, 9, -11, 8],
    ],
  },
  point: {
    face: 'side',
    head: [0, 17],
    chest: [0, 11],
    hips: [0, 7],
    arms: [
      [5, 12, 10, 13],
      [-4, 9, -4, 7],
    ],
    legs: [
      [2, 4, 3, 1],
      [-1, 4, -3, 1],
    ],
  },
} satisfies Record<string, Pose>;

const BOOTS = 0x484468;
const KITS = {
  home: { shirt: CLUB.y, shorts: CLUB.b },
  keeper: { shirt: 0xff7cc0, shorts: CLUB.N, gloves: CLUB.W },
  referee: { shirt: 0x78d8f0, shorts: 0x3c446c },
};

export interface Player {
  kit: keyof typeof KITS;
  looks: 0 | 1 | 2;
  /** Faces left. */
  turned?: boolean;
}

/** Every pose is drawn on a picture of this size, standing at the middle of its last row. */
export const FIGURE = { width: 40, height: 25 } as const;

export function footballer({ kit, looks, turned }: Player, pose: Pose): Pixels {
  const outfit = KITS[kit];
  const [shirt, skin] = [ramp(outfit.shirt), SKINS[looks]];
  const tan = mix(skin, 0x903848, 0.25);
  const figure = new Pixels(FIGURE.width - 2, FIGURE.height - 2);
  const [middle, ground] = [figure.width / 2, figure.height - 1];
  /** Paints from `start` to `end` of the way between two joints. */
  const bone = (
    [x1, y1]: Point,
    [x2, y2]: Point,
    size: number,
    colour: Colour,
    start = 0,
    end = 1,
  ): void => {
    for (let step = 0; step <= 6; step++) {
      const share = start + ((end - start) * step) / 6;
      const [x, y] = [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
      figure.rect(
        Math.round(middle + x - size / 2),
        Math.round(ground - y - size / 2 + 1),
        size,
        size,
        colour,
      );
    }
  };
  const arm = (side: 0 | 1): void => {
    const [x, y, handX, handY] = pose.arms[side];
    const [elbow, hand]: [Point, Point] = [
      [x, y],
      [handX, handY],
    ];
    const sleeve = side ? shirt.base : shirt.shade;
    bone(elbow, hand, 2, 'gloves' in outfit ? sleeve : skin);
    bone([pose.chest[0], pose.chest[1] + 1], elbow, 2, sleeve, 0, 0.9);
    if ('gloves' in outfit) bone(hand, hand, 3, outfit.gloves);
  };
  arm(0);
  pose.legs.forEach(([x, y, footX, footY], side) => {
    bone(pose.hips, [x, y], 2, side ? skin : tan);
    bone([x, y], [footX, footY], 2, side ? CLUB.W : CLUB.s, 0.4);
    bone([x, y], [x, y], 2, side ? skin : tan);
    bone(pose.hips, [x, y], 3, outfit.shorts, 0, 0.55);
    figure.rect(middle + footX - 1, ground - footY, 3, 2, BOOTS);
  });
  bone(pose.hips, pose.hips, 4, outfit.shorts);
  bone(pose.chest, pose.hips, 5, shirt.shade, 0, 0.3);
  bone([pose.chest[0] + 0.6, pose.chest[1] + 0.6], pose.hips, 4, shirt.base, 0, 0.4);
  arm(1);
  const hair = HAIR[2 - looks]!;
  figure.stamp(middle + pose.head[0] - 4, ground - pose.head[1] - 3, HEADS[pose.face], {
    ...CLUB,
    a: hair,
    A: ramp(hair).light,
    f: skin,
    F: tan,
  });
  const drawn = outlined(figure, CLUB.k, 1);
  return turned ? drawn.mirrored() : drawn;
}
