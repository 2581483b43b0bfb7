import { join } from 'node:path';
import { STARTING_LOOK, type PlaceId } from '@core/looks';
import { seededRandom } from '@core/random';
import { clipsDuring, pathOf, timingOf } from '@/world/chapter/excerpts';
import { ACTIVITY_NAMES, type Actor, type Cue, type Halt, type Role } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { drawPerson } from '@/world/figures/drawPerson';
import { drawPet } from '@/world/figures/drawPet';
import type { PetPose } from '@/world/figures/petPoses';
import type { PersonPose } from '@/world/figures/poses';
import { randomLook } from '@/world/figures/randomLook';
import type { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { drawLayers } from '@/world/places/paintLayer';
import { STAGE } from '@/world/places/place';
import { pointsOf, valueAt, type Key } from '@/world/render/timeline';
import { drawSky } from '@/world/sky/planSky';
import { contactSheet, writePng } from './sheet';

const FRAMES = 6;
const CROPPED_SKY = 30;

interface Cutout {
  picture: Pixels;
  keys: Key[];
  depth: number;
}

const frameAt = (elapsed: number, frameMs: number): number => Math.floor(elapsed / frameMs);

function actorAt(actor: Actor, time: number): Cutout[] {
  const { role } = actor;
  return clipsDuring(actor, [time, time]).map((clip) => {
    const frame = frameAt(time - clip.startAt, timingOf(role, clip.pose).frameMs);
    const figure =
      role.species === 'human'
        ? drawPerson(role.look, role.hat, clip.pose as PersonPose, frame)
        : drawPet(role.look, clip.pose as PetPose, frame);
    const picture = clip.facing === 'left' ? figure.mirrored() : figure;
    return { picture, keys: pathOf([clip]), depth: clip.depth };
  });
}

function cueAt({ art, from, keys, depth }: Cue, time: number): Cutout[] {
  if (valueAt(pointsOf(keys, 'opacity'), time, 0) < 0.5) return [];
  const frames = art.paint();
  return [{ picture: frames[frameAt(time - from, art.frameMs) % frames.length]!, keys, depth }];
}

function sampleCompany(people: number, pets: number): Role[] {
  const random = seededRandom(5);
  const friends = Array.from({ length: people }, (_, index): Role => {
    return { id: `${index}`, name: null, species: 'human', look: randomLook(random), hat: 'none' };
  });
  const animals: Role[] = [
    { id: 'dog', name: null, species: 'dog', look: { shape: 'retriever', coat: 'golden' } },
    { id: 'cat', name: null, species: 'cat', look: { shape: 'shorthair', coat: 'grey' } },
  ];
  return [...friends, ...animals.slice(0, pets)];
}

/** The moment that stands for an activity, and then the whole of it at even steps. */
function filmStrip(activity: Halt['activity'], company: Role[], place: PlaceId): Pixels[] {
  const { width, height } = STAGE;
  const { actors, cues, stops, endAt } = planWalk({
    avatar: { id: 'avatar', name: null, species: 'human', look: STARTING_LOOK, hat: 'beanie' },
    halts: [{ month: 1, company, activity, stayMs: 0 }],
    width,
    startX: 0,
    ending: 'stay',
  });
  const sky = drawSky({ light: 'day', progress: 0.6, moonPhase: 0 }, width, height);
  const backdrop = drawLayers(sky, PLACE_ART[place].stage, false, 120);
  const times = Array.from({ length: FRAMES - 1 }, (_, step) => (endAt * (step + 1)) / FRAMES);
  return [stops[0]!.stillAt, ...times].map((time) => {
    const stage = backdrop.crop(0, 0, width, height);
    const cutouts = [
      ...cues.flatMap((cue) => cueAt(cue, time)),
      ...actors.flatMap((actor) => actorAt(actor, time)),
    ];
    for (const { picture, keys } of cutouts.sort((a, b) => a.depth - b.depth)) {
      const [x, y] = (['x', 'y'] as const).map((axis) => valueAt(pointsOf(keys, axis), time, 1));
      stage.draw(x! - (picture.width >> 1), y! - picture.height + 1, picture);
    }
    return stage.crop(0, CROPPED_SKY, width, height - CROPPED_SKY);
  });
}

/** Each activity with a small company and with the largest, and all of them on one sheet. */
export function writeActivitySheets(folder: string): void {
  const overview = [...ACTIVITY_NAMES, 'movingDay' as const].map((activity) => {
    const small = filmStrip(activity, sampleCompany(2, 1), 'lakeCabin');
    const large = filmStrip(activity, sampleCompany(5, 2), 'beach');
    writePng(join(folder, 'activities', `${activity}.png`), contactSheet([small, large]), 2);
    return [small[0]!, large[0]!];
  });
  const rows = [0, 2, 4, 6, 8, 10].map((first) => overview.slice(first, first + 2).flat());
  writePng(join(folder, 'activities.png'), contactSheet(rows), 3);
}
