import fc from 'fast-check';
import { AGES } from '@core/ages';
import {
  BODIES,
  EXTRAS,
  GLASSES,
  HAIR_COLOURS,
  HAIR_STYLES,
  HATS,
  OUTFIT_COLOURS,
  OUTFITS,
  SKINS,
  STARTING_LOOK,
  type Hat,
  type Look,
} from '@core/looks';
import { lookSchema } from '@core/lookSchemas';
import { seededRandom } from '@core/random';
import { drawPerson, headCorner } from '@/world/figures/drawPerson';
import { PERSON_FRAME, PERSON_POSES, type PersonPose } from '@/world/figures/poses';
import { randomLook } from '@/world/figures/randomLook';
import { brightnessOf, SKIN_TONES, TRIM } from '@/world/figures/tones';
import { CLEAR } from '@/world/pixels/colour';
import { lamplit } from '@/world/pixels/light';
import { distinct, framesOf, isClipped, paintedColumns } from './figureChecks';

type Dressed = Look & { hat: Hat; age: (typeof AGES)[number] };

const POSES = Object.keys(PERSON_POSES) as PersonPose[];
const PLAIN: Dressed = { ...STARTING_LOOK, hat: 'none', age: 'grown' };
const PARTS = {
  body: BODIES,
  skin: SKINS,
  hair: HAIR_STYLES,
  hairColour: HAIR_COLOURS,
  outfit: OUTFITS,
  outfitColour: OUTFIT_COLOURS,
  glasses: GLASSES,
  extras: [[], ...EXTRAS.map((extra) => [extra]), EXTRAS],
  hat: HATS,
  age: AGES,
};
const choicesOf = (part: string) =>
  PARTS[part as keyof typeof PARTS].map((choice) => ({ [part]: choice }));
const draw = (look: Dressed, pose: PersonPose = 'idle', frame = 0) =>
  drawPerson(look, look.hat, pose, frame, look.age);

function faultIn(look: Dressed, pose: PersonPose, frame: number) {
  const figure = draw(look, pose, frame);
  if (isClipped(figure)) return 'clipped';
  if (look.extras.includes('sunglasses')) return undefined;
  const [x, y] = headCorner(pose, frame, look.age);
  const showsEye = (left: number) =>
    figure.crop(x + left, y + 16, 4, 2).cells.filter((colour) => colour === TRIM.e).length >= 2;
  return showsEye(8) && showsEye(13) ? undefined : 'an eye is hidden';
}

const EVERY_FRAME = POSES.flatMap((pose) =>
  framesOf(PERSON_POSES[pose]).map((frame) => [pose, frame] as const),
);

describe('people stay inside the frame with both eyes in sight', () => {
  const faultsOf = (looks: Dressed[], frames: (index: number) => typeof EVERY_FRAME) =>
    looks.flatMap((look, index) =>
      frames(index).flatMap(([pose, frame]) => {
        const fault = faultIn(look, pose, frame);
        return fault ? [`${fault} in ${pose} ${frame}: ${JSON.stringify(look)}`] : [];
      }),
    );

  test.each(['body', 'hair', 'outfit', 'glasses', 'extras', 'hat', 'age'])(
    'with each %s in every frame',
    (part) => {
      const looks = choicesOf(part).map((choice) => ({ ...PLAIN, ...choice }));
      expect(faultsOf(looks, () => EVERY_FRAME)).toEqual([]);
    },
  );

  test('with every pair of parts', () => {
    const parts = Object.keys(PARTS);
    const looks = parts.flatMap((first, index) =>
      parts
        .slice(index + 1)
        .flatMap((second) =>
          choicesOf(first).flatMap((one) =>
            choicesOf(second).map((other) => ({ ...PLAIN, ...one, ...other })),
          ),
        ),
    );
    expect(faultsOf(looks, (index) => [EVERY_FRAME[index % EVERY_FRAME.length]!])).toEqual([]);
  });

  test('with the broadest back in every frame', () => {
    const look: Dressed = { ...PLAIN, body: 'broad', extras: ['backpack'] };
    expect(faultsOf([look], () => EVERY_FRAME)).toEqual([]);
  });

  test('with every hat on every hair at the top of a jump', () => {
    const looks = HATS.flatMap((hat) => HAIR_STYLES.map((hair) => ({ ...PLAIN, hat, hair })));
    expect(faultsOf(looks, () => [['jump', 2]])).toEqual([]);
  });

  test('with any mix of parts', () => {
    const looks = fc.record({
      ...Object.fromEntries(
        Object.entries(PARTS).map(([part, choices]) => [
          part,
          fc.constantFrom<unknown>(...choices),
        ]),
      ),
      extras: fc.subarray([...EXTRAS]),
    });
    fc.assert(
      fc.property(looks, fc.constantFrom(...EVERY_FRAME), (look, [pose, frame]) => {
        expect(faultIn(look as Dressed, pose, frame)).toBeUndefined();
      }),
      { seed: 3, numRuns: 500 },
    );
  });
});

test.each(Object.keys(PARTS))('every %s looks different', (part) => {
  const figures = choicesOf(part).map((choice) => draw({ ...PLAIN, ...choice }));
  expect(distinct(figures)).toBe(figures.length);
});

test.each(['baby', 'child'] as const)(
  'a %s is smaller, and still shows each hair, hat and colour',
  (age) => {
    const painted = (look: Dressed) => draw(look).cells.filter((colour) => colour !== CLEAR).length;
    expect(painted({ ...PLAIN, age })).toBeLessThan(painted(PLAIN) * 0.85);
    for (const part of ['hair', 'hat', 'outfit', 'outfitColour']) {
      const figures = choicesOf(part).map((choice) => draw({ ...PLAIN, age, ...choice }));
      expect(distinct(figures)).toBe(figures.length);
    }
  },
);

test('hair styles can still be told apart under a hat', () => {
  expect(distinct(HAIR_STYLES.map((hair) => draw({ ...PLAIN, hair, hat: 'beanie' })))).toBe(
    HAIR_STYLES.length,
  );
});

test.each(POSES)('%s moves', (pose) => {
  expect(
    distinct(framesOf(PERSON_POSES[pose]).map((frame) => draw(PLAIN, pose, frame))),
  ).toBeGreaterThan(1);
});

test.each([
  ['walk', 8],
  ['conga', 8],
  ['run', 4],
] as const)('a planted foot does not slide in the %s', (pose, plantedSteps) => {
  const { pixelsPerFrame } = PERSON_POSES[pose];
  for (const body of BODIES) {
    const sole = (frame: number) =>
      paintedColumns(draw({ ...PLAIN, body }, pose, frame), PERSON_FRAME.height - 1);
    const keepsItsPlace = (frame: number) =>
      sole(frame).filter((x) => sole(frame + 1).includes(x - pixelsPerFrame)).length === 4;
    expect(framesOf(PERSON_POSES[pose]).filter(keepsItsPlace)).toHaveLength(plantedSteps);
  }
});

test('a high five reaches the front edge on every body', () => {
  for (const body of BODIES) {
    expect(paintedColumns(draw({ ...PLAIN, body }, 'highFive', 2), 11)).toContain(
      PERSON_FRAME.width - 1,
    );
  }
});

test.each(SKINS)('eyes and mouth stand out from %s skin at night', (skin) => {
  const { base, lips } = SKIN_TONES[skin];
  for (const feature of [TRIM.e!, lips]) {
    expect(brightnessOf(lamplit(base)) - brightnessOf(lamplit(feature))).toBeGreaterThan(35);
  }
});

test('random looks are valid, varied and repeatable', () => {
  const looksFrom = (seed: number) => {
    const random = seededRandom(seed);
    return Array.from({ length: 300 }, () => lookSchema.parse(randomLook(random)));
  };
  const looks = looksFrom(1);
  expect(looksFrom(1)).toEqual(looks);
  expect(new Set(looks.map(({ hair }) => hair)).size).toBe(HAIR_STYLES.length);
  expect(new Set(looks.map(({ skin }) => skin)).size).toBe(SKINS.length);
});
