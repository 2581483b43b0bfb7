import { join } from 'node:path';
import { STARTING_LOOK } from '@core/looks';
import { buildMemory } from '@core/memories';
import { seededRandom } from '@core/random';
import { MOTIFS, type Motif, type Tone } from '@core/story/vocabulary';
import type { Role } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { signpostOf } from '@/world/chapter/signposts';
import { randomLook } from '@/world/figures/randomLook';
import { sceneOf } from '@/world/motifs/catalogue';
import { KIND_EMBLEMS } from '@/world/motifs/emblems/kinds';
import { drawMemorySignpost, type SignpostFace } from '@/world/motifs/signpost';
import type { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { paintStage } from '@/world/stage/stageFilm';
import { contactSheet, writePng } from './sheet';

const DAY = '2021-06-15';
const CROPPED_SKY = 44;
const SCENES_A_SHEET = 16;
const HARD_DAYS: Motif[] = ['illness', 'loss', 'parting', 'quarrel'];

const inRows = <T>(all: T[], length: number): T[][] =>
  Array.from({ length: Math.ceil(all.length / length) }, (_, row) =>
    all.slice(row * length, (row + 1) * length),
  );

/** A scene with the avatar, someone who is named, an onlooker and a dog. */
function staged(motif: Motif, tone: Tone, seed: number): Pixels {
  const random = seededRandom(seed);
  const company: Role[] = [
    ...['named', 'onlooker'].map((id): Role => {
      return { id, name: id, species: 'human', look: randomLook(random), hat: 'none' };
    }),
    { id: 'dog', name: 'dog', species: 'dog', look: { shape: 'retriever', coat: 'golden' } },
  ];
  const memory = buildMemory({ id: motif, kind: 'text', date: DAY, createdOn: DAY }, new Date(0));
  const signpost = signpostOf([
    { memory, who: [], motif, tone, weight: 1, isEvent: false, sentence: '' },
  ]);
  const { weather } = sceneOf(motif, tone);
  const walk = planWalk({
    avatar: { id: 'avatar', name: null, species: 'human', look: STARTING_LOOK, hat: 'beanie' },
    halts: [{ day: DAY, company, signpost, motif, tone, weather, named: ['named'], stayMs: 4000 }],
    width: STAGE.width,
    startX: 0,
    ending: 'stay',
  });
  const sky = { light: 'day', progress: 0.6, moonPhase: 0 } as const;
  const where = { place: 'grassland', hemisphere: 'north', year: 2021, sky, ...STAGE } as const;
  const stage = paintStage({ walk, ...where }, walk.stops[0]!.stillAt);
  return stage.crop(0, CROPPED_SKY, STAGE.width, STAGE.height - CROPPED_SKY);
}

/** Without labels, in the order of `MOTIFS`: each should be plain to a stranger. */
export function writeEmblems(path: string): void {
  const kinds = Object.keys(KIND_EMBLEMS) as SignpostFace['kind'][];
  const faces: SignpostFace[] = [
    ...MOTIFS.map((motif): SignpostFace => ({ kind: 'text', motif, quiet: false })),
    ...kinds.map((kind) => ({ kind, motif: null, quiet: false })),
    ...HARD_DAYS.map((motif): SignpostFace => ({ kind: 'text', motif, quiet: true })),
  ];
  const boards = faces.map((face) => drawMemorySignpost(face).crop(0, 0, 26, 30));
  writePng(path, contactSheet(inRows(boards, 14)), 3);
}

export function writeMotifSheets(folder: string): void {
  writeEmblems(join(folder, 'emblems.png'));
  const scenes = [
    ...MOTIFS.map((motif, at) => staged(motif, HARD_DAYS.includes(motif) ? 'heavy' : 'bright', at)),
    staged('wedding', 'heavy', 0),
    staged('rain', 'heavy', 1),
  ];
  inRows(scenes, SCENES_A_SHEET).forEach((some, sheet) => {
    writePng(join(folder, 'scenes', `${sheet + 1}.png`), contactSheet(inRows(some, 4)), 3);
  });
}
