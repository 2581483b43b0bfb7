// The sample life's photos are drawn from its own chapters. So were the frames of film.webm, and
// voice.mp3 is synthetic speech.
import { readFileSync } from 'node:fs';
import { yearOf } from '@core/days';
import { placeIn } from '@core/homes';
import type { MediaRef, Memory } from '@core/records';
import { readMemory } from '@core/story/reading';
import { avatarRole, roleOf } from '@/world/chapter/company';
import { planWalk } from '@/world/chapter/planWalk';
import { signpostOf } from '@/world/chapter/signposts';
import type { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { openingX } from '@/world/places/scenery';
import { paintFrame } from '@/world/render/film';
import { stageFilm } from '@/world/stage/stageFilm';
import { encodePng } from '../art/sheet';
import type { SampleLife } from './sampleLife';

const RECORDINGS = { video: 'scripts/demo/film.webm', audio: 'scripts/demo/voice.mp3' };
const VIEW = { width: 84, height: 72 };

/** The memory's scene from close by, without its signpost. */
function snapshot({ avatar, homes, people }: SampleLife, memory: Memory): Pixels {
  const year = yearOf(memory.date);
  const { who, motif, tone } = readMemory(memory, people);
  const told = { memory, who, motif, tone, isEvent: false, weight: 0, sentence: '' };
  const company = people.filter(({ id }) => who.includes(id)).map((one) => roleOf(one, year));
  const setting = { place: placeIn(homes, year), hemisphere: 'north', year, ...STAGE } as const;
  const signpost = signpostOf([told]);
  const walk = planWalk({
    ...setting,
    avatar: avatarRole(avatar, year),
    halts: [{ day: memory.date, company, signpost, named: who, motif, tone, stayMs: 4000 }],
    startX: openingX(year),
    ending: 'stay',
  });
  const film = stageFilm({ ...setting, walk, sky: { light: 'day', progress: 0.6, moonPhase: 0 } });
  const cutouts = film(walk.stops[0]!.stillAt).filter(({ id }) => !id.startsWith('post '));
  const { width, height } = VIEW;
  const frame = paintFrame(cutouts, STAGE.width, STAGE.height);
  return frame.crop(STAGE.width - width, STAGE.height - height, width, height);
}

export function sampleFile(life: SampleLife, memory: Memory, { type }: MediaRef): Buffer {
  return type === 'photo' ? encodePng(snapshot(life, memory), 10) : readFileSync(RECORDINGS[type]);
}
