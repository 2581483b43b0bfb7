// Contact sheets of what the party does, to judge the staging by.
import { join } from 'node:path';
import { STARTING_LOOK, type PlaceId } from '@core/looks';
import { seededRandom } from '@core/random';
import { MOTIFS } from '@core/story/vocabulary';
import { ACTIVITY_NAMES, type Halt, type Role } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { randomLook } from '@/world/figures/randomLook';
import type { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { paintStage } from '@/world/stage/stageFilm';
import { contactSheet, writePng } from './sheet';

const FRAMES = 6;
const CROPPED_SKY = 34;
const AVATAR: Role = {
  id: 'avatar',
  name: null,
  species: 'human',
  look: STARTING_LOOK,
  hat: 'beanie',
};

function sampleCompany(people: number, pets: number): Role[] {
  const random = seededRandom(5);
  const friends = Array.from({ length: people }, (_, index): Role => {
    const age = index === 3 ? 'child' : 'grown';
    return {
      id: `${index}`,
      name: null,
      species: 'human',
      look: randomLook(random),
      hat: 'none',
      age,
    };
  });
  const animals: Role[] = [
    { id: 'dog', name: null, species: 'dog', look: { shape: 'retriever', coat: 'golden' } },
    { id: 'cat', name: null, species: 'cat', look: { shape: 'shorthair', coat: 'grey' } },
  ];
  return [...friends, ...animals.slice(0, pets)];
}

/** The moment that stands for a halt, and then the whole of it in `steps`. */
function filmStrip(doing: Partial<Halt>, company: Role[], place: PlaceId, steps = 0): Pixels[] {
  const { width, height } = STAGE;
  const halts = [{ day: '2020-06-15', company, stayMs: 0, ...doing }];
  const walk = planWalk({ avatar: AVATAR, halts, width, startX: 0, ending: 'stay', place });
  const sky = { light: 'day', progress: 0.6, moonPhase: 0 } as const;
  const times = Array.from({ length: steps }, (_, step) => (walk.endAt * (step + 1)) / (steps + 1));
  return [walk.stops[0]!.stillAt, ...times].map((time) =>
    paintStage({ walk, place, year: 2020, hemisphere: 'north', sky, width, height }, time).crop(
      0,
      CROPPED_SKY,
      width,
      height - CROPPED_SKY,
    ),
  );
}

const inRows = (pictures: Pixels[], length: number): Pixels[][] =>
  Array.from({ length: Math.ceil(pictures.length / length) }, (_, row) =>
    pictures.slice(row * length, (row + 1) * length),
  );

const signpost: Halt['signpost'] = { kind: 'text', memories: [] };
const STOPS: Partial<Halt>[] = [
  { arrivals: ['1'] },
  { arrivals: ['dog'] },
  { farewells: ['0', '1'] },
  { farewells: ['1'], tone: 'heavy' },
  ...(['bright', 'plain', 'heavy'] as const).map((tone) => ({
    signpost,
    tone,
    named: ['0', '1'],
    stayMs: 3000,
  })),
  ...MOTIFS.map((motif, index): Partial<Halt> => {
    const tone = ['illness', 'loss', 'parting', 'quarrel'].includes(motif) ? 'heavy' : 'bright';
    return { signpost, motif, tone, named: ['1', '3', 'dog'].slice(0, index % 4), stayMs: 3000 };
  }),
];

type Activity = NonNullable<Halt['activity']>;

/** With a small company, and with the largest. */
const stripsOf = (activity: Activity): Pixels[][] => [
  filmStrip({ activity }, sampleCompany(2, 1), 'city', FRAMES - 1),
  filmStrip({ activity }, sampleCompany(5, 2), 'beach', FRAMES - 1),
];

export const activitySheet = (activity: Activity): Pixels => contactSheet(stripsOf(activity));

/** Each activity, and every kind of stop with the largest company. */
export function writeActivitySheets(folder: string): void {
  const overview = [...ACTIVITY_NAMES, 'movingDay' as const].flatMap((activity) => {
    const strips = stripsOf(activity);
    writePng(join(folder, 'activities', `${activity}.png`), contactSheet(strips), 2);
    return strips.map(([still]) => still!);
  });
  writePng(join(folder, 'activities.png'), contactSheet(inRows(overview, 4)), 3);
  const stops = STOPS.flatMap((stop) => filmStrip(stop, sampleCompany(5, 2), 'grassland'));
  writePng(join(folder, 'stops.png'), contactSheet(inRows(stops, 6)), 2);
}
