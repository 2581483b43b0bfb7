// Contact sheets of every part of a person or pet, to judge the art by.
import { join } from 'node:path';
import { AGES } from '@core/ages';
import {
  BODIES,
  CAT_SHAPES,
  COATS,
  DOG_SHAPES,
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
import { pickOne, seededRandom } from '@core/random';
import { drawPerson } from '@/world/figures/drawPerson';
import { drawPet } from '@/world/figures/drawPet';
import { PET_POSES, type PetPose } from '@/world/figures/petPoses';
import { PERSON_POSES, type PersonPose } from '@/world/figures/poses';
import { randomLook } from '@/world/figures/randomLook';
import type { Colour } from '@/world/pixels/colour';
import { lamplit } from '@/world/pixels/light';
import type { Pixels } from '@/world/pixels/Pixels';
import { contactSheet, writePng } from './sheet';

const NIGHT_PAPER = 0x232b4e;
const POSES = Object.keys(PERSON_POSES) as PersonPose[];
const PET_SHAPES = [...DOG_SHAPES, ...CAT_SHAPES];

const upTo = (count: number): number[] => Array.from({ length: count }, (_, index) => index);
const nth = <T>(choices: readonly T[], index: number): T => choices[index % choices.length]!;
const standing = (parts: Partial<Look>, hat: Hat = 'none'): Pixels =>
  drawPerson({ ...STARTING_LOOK, ...parts }, hat, 'idle', 0);

const nthLook = (row: number): Look => ({
  body: nth(BODIES, row),
  skin: nth(SKINS, row),
  hair: nth(HAIR_STYLES, row),
  hairColour: nth(HAIR_COLOURS, row * 3),
  outfit: nth(OUTFITS, row),
  outfitColour: nth(OUTFIT_COLOURS, row),
  glasses: row % 2 ? 'none' : nth(GLASSES, row),
  extras: row % 2 ? [nth(EXTRAS, row >> 1)] : [],
});

const everyPartInEveryPose = (): Pixels[][] =>
  upTo(HAIR_STYLES.length).map((row) =>
    POSES.map((pose) => drawPerson(nthLook(row), nth(HATS, row), pose, 2)),
  );

function faces(): Pixels[][] {
  const variations: Partial<Look>[] = [
    ...GLASSES.map((glasses) => ({ glasses })),
    ...EXTRAS.map((extra) => ({ extras: [extra] })),
    { extras: [...EXTRAS] },
  ];
  return SKINS.map((skin) => variations.map((parts) => standing({ skin, ...parts })));
}

export function writeFigureSheets(folder: string): void {
  const write = (name: string, rows: Pixels[][], paper?: Colour): void =>
    writePng(join(folder, `${name}.png`), contactSheet(rows, paper), 4);
  const random = seededRandom(7);

  write(
    'people',
    upTo(6).map((row) =>
      upTo(12).map((frame) =>
        drawPerson(randomLook(random), row % 2 ? pickOne(random, HATS) : 'none', 'walk', frame),
      ),
    ),
  );
  const cycles = POSES.map((pose) => {
    const look = randomLook(random);
    return upTo(PERSON_POSES[pose].frames).map((frame) => drawPerson(look, 'none', pose, frame));
  }).flat();
  write(
    'poses',
    upTo(Math.ceil(cycles.length / 16)).map((row) => cycles.slice(row * 16, row * 16 + 16)),
  );
  write(
    'ages',
    (['idle', 'walk', 'wave'] as const).flatMap((pose, row) =>
      AGES.map((age) =>
        upTo(HAIR_STYLES.length).map((column) =>
          drawPerson(nthLook(column), row === 2 ? nth(HATS, column) : 'none', pose, column, age),
        ),
      ),
    ),
  );
  write('parts-in-poses', everyPartInEveryPose());
  write(
    'hair',
    HAIR_COLOURS.map((hairColour, row) =>
      HAIR_STYLES.map((hair) => standing({ hair, hairColour, skin: nth(SKINS, 7 + row * 3) })),
    ),
  );
  write(
    'hats',
    HAIR_STYLES.map((hair, row) =>
      HATS.map((hat) => standing({ hair, hairColour: nth(HAIR_COLOURS, row) }, hat)),
    ),
  );
  write(
    'outfits',
    OUTFIT_COLOURS.map((outfitColour, row) =>
      OUTFITS.map((outfit) => standing({ outfit, outfitColour, body: nth(BODIES, row) })),
    ),
  );
  write('faces-day', faces());
  write(
    'faces-night',
    faces().map((row) => row.map((figure) => figure.recoloured(lamplit))),
    NIGHT_PAPER,
  );
  write(
    'pet-coats',
    PET_SHAPES.map((shape) =>
      COATS.flatMap((coat) => [
        drawPet({ shape, coat }, 'walk', 0),
        drawPet({ shape, coat }, 'sit', 0),
      ]),
    ),
  );
  write(
    'pet-poses',
    PET_SHAPES.map((shape, row) =>
      (Object.keys(PET_POSES) as PetPose[]).flatMap((pose) =>
        upTo(PET_POSES[pose].frames).map((frame) =>
          drawPet({ shape, coat: nth(COATS, row * 4) }, pose, frame),
        ),
      ),
    ),
  );
}
