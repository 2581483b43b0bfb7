import { seededRandom } from '@core/random';
import { MOTIFS } from '@core/story/vocabulary';
import { canDo } from '@/world/activities/catalogue';
import { ROOM, roleOf } from '@/world/chapter/company';
import { ACTIVITY_NAMES } from '@/world/chapter/plan';
import { headCorner } from '@/world/figures/drawPerson';
import { drawRole, timingOf } from '@/world/figures/drawRole';
import { randomLook } from '@/world/figures/randomLook';
import { CLEAR } from '@/world/pixels/colour';
import { frameIndex } from '@/world/render/film';
import { isFirelit, warmed } from '@/world/stage/firelight';
import { figuresAt } from '@/world/stage/onStage';
import { paintStage, stageFilm } from '@/world/stage/stageFilm';
import { avatar, personOf, slidingClips, walkOf, YEAR } from './walks';

const SETTING = {
  place: 'beach',
  year: YEAR,
  hemisphere: 'north',
  width: 130,
  height: 120,
  sky: { light: 'day', progress: 0.5, moonPhase: 0 },
};
const day = `${YEAR}-07-01`;

function companyOf(people: number, pets: number, seed = 1) {
  const random = seededRandom(seed);
  const kinds = [...Array(people).fill('friend'), ...['dog', 'cat'].slice(0, pets)];
  return kinds.map((kind, at) => {
    const person = personOf({ kind, birthYear: at === seed ? YEAR - 7 : null }, at);
    return roleOf(kind === 'friend' ? { ...person, look: randomLook(random) } : person, YEAR);
  });
}

/** Half of the widest head. */
const MARGIN = 10;
const inView = (walk, time: number) =>
  figuresAt(walk, time).filter(({ x }) => x >= MARGIN && x <= SETTING.width - MARGIN);
const IN_TURNS = ['tag', 'fetch', 'highFives', 'butterflies'];
/** The stage's edge may cut whoever passes through the wings. Other tests see that everyone is shown. */
const isOffStage = (walk, { x }) =>
  [...IN_TURNS, 'congaLine'].includes(walk.stops[0].activity) &&
  (x < MARGIN || x > SETTING.width - MARGIN);

/** Those who have less than four fifths of the pixels around their eyes and mouth in the picture. */
function hiddenFaces(walk, time: number) {
  const stage = paintStage({ walk, ...SETTING }, time);
  const onStage = figuresAt(walk, time).filter((figure) => !isOffStage(walk, figure));
  return onStage.flatMap(({ role, pose, facing, elapsed, x, y }) => {
    const { frames, frameMs } = timingOf(role, pose);
    const frame = frameIndex(elapsed, frameMs, frames);
    const figure = drawRole(role, pose, frame);
    const [headX, headY] = role.species === 'human' ? headCorner(pose, frame, role.age) : [];
    const [left, top, width, height] =
      role.species === 'human'
        ? [headX + 9, headY + 16, 7, 4]
        : [15, pose === 'sleep' ? 12 : 5, 7, 6];
    const inLight = (colour) => (isFirelit(walk, time) ? warmed(colour) : colour);
    let [painted, seen] = [0, 0];
    for (let row = top; row < top + height; row++) {
      for (let column = left; column < left + width; column++) {
        if (figure.at(column, row) === CLEAR) continue;
        const across = facing === 'left' ? figure.width - 1 - column : column;
        painted++;
        seen += Number(
          stage.at(x - figure.width / 2 + across, y - figure.height + 1 + row) ===
            inLight(figure.at(column, row)),
        );
      }
    }
    return seen < 0.8 * painted ? `${role.id} in ${pose} at ${x}, ${y}` : [];
  });
}

const signpost = { kind: 'text', memories: [] };
const HALTS = [
  ...[...ACTIVITY_NAMES, 'movingDay'].map((activity) => ({ activity })),
  { stayMs: 1000 },
  { arrivals: ['person-1', 'person-5'] },
  { farewells: ['person-0', 'person-1', 'person-2'] },
  ...['bright', 'plain', 'heavy'].flatMap((tone) =>
    [[], ['person-2', 'person-3']].map((named) => ({ signpost, tone, named, stayMs: 3000 })),
  ),
  ...MOTIFS.map((motif, at) => ({
    signpost,
    motif,
    tone: 'plain',
    named: at % 2 ? ['person-1'] : [],
    stayMs: 3000,
  })),
];

it('shows every face of six people and two pets, whatever they do', () => {
  const faults = HALTS.flatMap((halt) =>
    [1, 2, 3].flatMap((seed) => {
      const company = companyOf(ROOM.people, ROOM.pets, seed);
      const walk = walkOf([{ day, company, stayMs: 0, ...halt }], {
        avatar: { ...avatar, hat: 'straw' },
      });
      return hiddenFaces(walk, walk.stops[0].stillAt).map(
        (fault) => `${fault}: ${JSON.stringify({ ...halt, signpost: undefined })}`,
      );
    }),
  );
  expect(faults).toEqual([]);
});

it.each(ACTIVITY_NAMES)(
  'plays %s with everyone, and no sliding, for every company that can do it',
  (activity) => {
    for (let people = 0; people <= ROOM.people; people++) {
      for (let pets = 0; pets <= ROOM.pets; pets++) {
        const company = companyOf(people, pets);
        if (!canDo(activity, company)) continue;
        const walk = walkOf([{ day, company, activity, stayMs: 0 }]);
        const { stillAt, to } = walk.stops[0];
        expect(slidingClips(walk)).toEqual([]);
        if (IN_TURNS.includes(activity)) {
          expect(inView(walk, stillAt).map(({ role }) => role.id)).toContain(avatar.id);
          expect(inView(walk, to - 1)).toHaveLength(1 + company.length);
        } else expect(figuresAt(walk, stillAt)).toHaveLength(1 + company.length);
        expect(
          hiddenFaces(walk, stillAt).map((fault) => `${fault} of ${people} and ${pets}`),
        ).toEqual([]);
        expect(to).toBeLessThan(16_000);
      }
    }
  },
);

const GLANCE_MS = 130;

it.each(ACTIVITY_NAMES)('shows every face of the largest company all through %s', (activity) => {
  const faults = [1, 2, 3].flatMap((seed) => {
    const company = companyOf(ROOM.people, ROOM.pets, seed);
    const walk = walkOf([{ day, company, activity, stayMs: 0 }]);
    const { arriveAt, to } = walk.stops[0];
    const times = Array.from(
      { length: (to - arriveAt) / GLANCE_MS },
      (_, glance) => arriveAt + glance * GLANCE_MS,
    );
    return times.flatMap((time) =>
      hiddenFaces(walk, time).map((fault) => `${fault} at ${time} ms with seed ${seed}`),
    );
  });
  expect(faults).toEqual([]);
});

it.each(IN_TURNS)('gives everyone a turn at %s, with at most four people in view', (activity) => {
  const [openingMs, reunionMs, turnMs] = [1000, 1700, 1400];
  for (let people = 0; people <= ROOM.people; people++) {
    for (let pets = 0; pets <= ROOM.pets; pets++) {
      const company = companyOf(people, pets);
      if (!canDo(activity, company)) continue;
      const walk = walkOf([{ day, company, activity, stayMs: 0 }]);
      const { arriveAt, to } = walk.stops[0];
      const seenMs = new Map([avatar, ...company].map(({ id }) => [id, 0]));
      for (let time = arriveAt + openingMs; time < to - reunionMs / 2; time += 50) {
        const seen = inView(walk, time).map(({ role }) => role);
        for (const { id } of seen) seenMs.set(id, seenMs.get(id) + 50);
        if (time < to - reunionMs)
          expect(seen.filter(({ species }) => species === 'human').length).toBeLessThan(5);
      }
      expect([...seenMs].filter(([, ms]) => ms < turnMs)).toEqual([]);
    }
  }
});

it.each(IN_TURNS)('walks on from %s with everyone', (activity) => {
  const company = companyOf(ROOM.people, ROOM.pets);
  const walk = walkOf([
    { day, company, activity, stayMs: 0 },
    { day, company, stayMs: 1000 },
  ]);
  expect(slidingClips(walk)).toEqual([]);
  for (let time = walk.stops[0].to; time < walk.stops[1].to; time += GLANCE_MS)
    expect(figuresAt(walk, time).filter(({ x }) => x > 0 && x < SETTING.width)).toHaveLength(8);
});

it('leaves the near ground clear of haze, so that lamplight shows on it', () => {
  const walk = walkOf([{ day, company: companyOf(1, 0), activity: 'tag', stayMs: 0 }]);
  const hazed = { ...walk, cues: walk.cues.filter(({ art }) => art.name.startsWith('haze')) };
  const rowsOf = (shown, top: number) =>
    paintStage({ walk: shown, ...SETTING }, walk.stops[0].stillAt).crop(0, top, 130, 20).cells;
  expect(rowsOf(hazed, 70)).not.toEqual(rowsOf({ ...walk, cues: [] }, 70));
  expect(rowsOf(hazed, 100)).toEqual(rowsOf({ ...walk, cues: [] }, 100));
});

it.each(['tag', 'fetch', 'highFives', 'butterflies', 'campfireNap'])(
  'shows the face of a baby at %s, wherever it walked in the line',
  (activity) => {
    const faults = [0, 1, 2, 3, 4].flatMap((rank) => {
      const company = companyOf(ROOM.people, ROOM.pets, 9).map((role, at) =>
        at === rank ? { ...role, age: 'baby' } : role,
      );
      const walk = walkOf([{ day, company, activity, stayMs: 0 }]);
      const { stillAt, to } = walk.stops[0];
      const times = Array.from({ length: 12 }, (_, step) => stillAt + ((to - stillAt) * step) / 12);
      return times.flatMap((time) => hiddenFaces(walk, time));
    });
    expect(faults).toEqual([]);
  },
);

it('brings night to a campfire by day, and lifts it straight into the next season', () => {
  const company = companyOf(1, 1);
  const walk = walkOf([
    { day, company, activity: 'campfireNap', stayMs: 0 },
    { day: `${YEAR}-12-20`, company, stayMs: 1000 },
  ]);
  const film = stageFilm({ walk, ...SETTING });
  const landsAt = (time: number) =>
    film(time).flatMap(({ id }) => (id.endsWith(' wash') ? id.replace(' wash', '') : []));
  const { stillAt, to } = walk.stops[0];
  expect([0, stillAt, to, to + 400].map(landsAt)).toEqual([
    ['summer'],
    ['dusk summer'],
    ['winter', 'dusk summer'],
    ['winter'],
  ]);
});

it('warms the party only while the campfire burns', () => {
  const walk = walkOf([{ day, company: companyOf(1, 1), activity: 'campfireNap', stayMs: 0 }]);
  const times = [0, walk.stops[0].stillAt, walk.endAt];
  expect(times.map((time) => isFirelit(walk, time))).toEqual([false, true, false]);
});

it('allows no conga alone and no fetch without a pet', () => {
  expect(ACTIVITY_NAMES.filter((activity) => canDo(activity, []))).toEqual(['picnic']);
  expect(ACTIVITY_NAMES.filter((activity) => !canDo(activity, companyOf(2, 0)))).toEqual([
    'fetch',
    'butterflies',
    'campfireNap',
  ]);
});

it.each([
  ['butterflies', 'forest', 'flowers', 'planter'],
  ['butterflies', 'desert', 'dune flowers', 'flowers'],
  ['campfireNap', 'city', 'fire bowl', 'tent'],
  ['campfireNap', 'office', 'camp lantern', 'bonfire'],
  ['butterflies', 'city', 'planter', 'flowers'],
  ['picnic', 'beach', 'basket', 'dusk'],
])('gives %s in the %s props that suit it', (activity, place, brought, absent) => {
  const { cues } = walkOf([{ day, company: companyOf(0, 1), activity, stayMs: 0 }], { place });
  const props = cues.map(({ art }) => art.name);
  expect(props).toContain(brought);
  expect(props).not.toContain(absent);
});
