import fc from 'fast-check';
import { planting, walkedBy, waving } from '@/world/strip/pauses';
import { plantingOf } from '@/world/strip/planting';
import { stripFilm } from '@/world/strip/stripFilm';
import { figuresAt } from '@/world/stage/onStage';
import { visibleIn } from '@/world/render/film';
import { avatar, check, memoryOf, personOf, YEAR } from './walks';

const ROOM = { x: 70, width: 195 };
const START = { from: 1000, walkedMs: 1000 };
const people = [{}, { kind: 'dog' }, { length: 10 }].map(personOf);

const pauseFor = (memory) =>
  planting(START, plantingOf(memoryOf({ day: 50, ...memory }, 0), people), ROOM);
const posesIn = ({ poses, passers }) =>
  [...poses, ...passers.flatMap(({ clips }) => clips)].map(({ pose }) => pose);

function filmOf(pauses) {
  const sky = { light: 'day', progress: 0.5, moonPhase: 0 };
  const setting = { place: 'city', year: YEAR, hemisphere: 'north', season: 'winter', sky };
  const film = stripFilm({ ...setting, ...ROOM, height: 44, avatar, pauses });
  return (time) => visibleIn({ ...ROOM, height: 44 }, film(time));
}

it('plants the memory’s emblem, while those who are named and still there come by', () => {
  const pause = pauseFor({ who: [0, 1, 2], motif: 'birthday', tone: 'bright', starred: true });
  expect(pause.post.face).toEqual({ kind: 'text', motif: 'birthday', quiet: false, starred: true });
  const met = figuresAt({ actors: pause.passers }, pause.stillAt);
  expect(met.map(({ role, pose }) => [role.name, pose])).toEqual([
    ['Ada', 'wave'],
    ['Bo', 'sit'],
  ]);
  const count = (time, name) =>
    filmOf([pause])(time).filter(({ id }) => id.startsWith(name)).length;
  expect([0, pause.stillAt, 30_000].map((time) => count(time, 'walker'))).toEqual([1, 3, 1]);
  expect([0, pause.stillAt, 30_000].map((time) => count(time, 'post'))).toEqual([0, 1, 0]);
});

it('is quiet for a heavy memory, and brings nobody by for a loss', () => {
  const ill = pauseFor({ who: [0, 1], motif: 'illness', tone: 'heavy' });
  expect(new Set(posesIn(ill))).toEqual(
    new Set(['kneel', 'bow', 'stride', 'trudge', 'walk', 'sit']),
  );
  expect(pauseFor({ who: [0], motif: 'loss' }).passers).toEqual([]);
});

it('walks on from where it stopped, also once earlier pauses are forgotten', () => {
  check(fc.array(fc.nat(5000), { minLength: 1 }), (gaps) => {
    const pauses = [];
    for (const gap of gaps) {
      const from = (pauses.at(-1)?.to ?? 0) + gap;
      pauses.push(waving({ from, walkedMs: walkedBy(pauses, from) }));
    }
    const { from, to } = pauses.at(-1);
    const walked = gaps.reduce((sum, gap) => sum + gap);
    expect([from, to, to + 70].map((time) => walkedBy(pauses.slice(-1), time))).toEqual([
      walked,
      walked,
      walked + 70,
    ]);
  });
});
