import { CAT_SHAPES, COATS, DOG_SHAPES } from '@core/looks';
import { drawPet } from '@/world/figures/drawPet';
import { PET_POSES, type PetPose } from '@/world/figures/petPoses';
import { PERSON_POSES, type PoseTiming } from '@/world/figures/poses';
import { distinct, framesOf, isClipped, paintedColumns } from './figureChecks';

const SHAPES = [...DOG_SHAPES, ...CAT_SHAPES];
const POSES = Object.keys(PET_POSES) as PetPose[];

describe.each(SHAPES)('the %s', (shape) => {
  // A white coat shows any fur that reaches the edge.
  const draw = (pose: PetPose, frame: number) => drawPet({ shape, coat: 'white' }, pose, frame);
  const paws = (pose: PetPose, frame: number) =>
    paintedColumns(draw(pose, frame), draw(pose, frame).height - 1);

  test.each(POSES)('moves, on the ground and inside its frame, in the %s', (pose) => {
    const frames = framesOf(PET_POSES[pose]);
    expect(frames.filter((frame) => isClipped(draw(pose, frame)))).toEqual([]);
    expect(frames.filter((frame) => paws(pose, frame).length === 0)).toEqual([]);
    expect(distinct(frames.map((frame) => draw(pose, frame)))).toBeGreaterThan(1);
  });

  test('keeps a paw in place at every step of its walk', () => {
    for (const frame of framesOf(PET_POSES.walk)) {
      const next = paws('walk', frame + 1);
      const kept = paws('walk', frame).filter((x) =>
        next.includes(x - PET_POSES.walk.pixelsPerFrame),
      );
      expect(kept.length).toBeGreaterThanOrEqual(4);
    }
  });
});

test.each(POSES)('every shape and coat looks different in the %s', (pose) => {
  const pets = SHAPES.flatMap((shape) => COATS.map((coat) => drawPet({ shape, coat }, pose, 0)));
  expect(distinct(pets)).toBe(pets.length);
});

test('pets keep pace with people', () => {
  const speed = ({ pixelsPerFrame, frameMs }: PoseTiming) => (pixelsPerFrame * 1000) / frameMs;
  expect([PERSON_POSES.walk, PET_POSES.walk].map(speed)).toEqual([16, 16]);
  expect([PERSON_POSES.conga, PET_POSES.stride].map(speed)).toEqual([25, 25]);
  expect(speed(PET_POSES.run)).toBe(speed(PERSON_POSES.run));
});
