import fc from 'fast-check';
import { addDays } from '@core/days';
import { STARTING_LOOK } from '@core/looks';
import { buildMemory } from '@core/memories';
import { storyOf } from '@core/story/readYear';
import { MOTIFS } from '@core/story/vocabulary';
import { avatarRole } from '@/world/chapter/company';
import { planWalk } from '@/world/chapter/planWalk';
import { timingOf } from '@/world/figures/drawRole';
import { valueAt } from '@/world/render/timeline';

export const YEAR = 2021;
export const avatar = avatarRole({ id: 'avatar', look: STARTING_LOOK, hatsByYear: {} }, YEAR);
export const dayOf = (index: number) => addDays(`${YEAR}-01-01`, index);
export const ids = (all) => all.map(({ id }) => id);

const NAMES = 'Ada Bo Cleo Dev Eli Fay Gus Hana Ivo Jun Kit Lena Mo Nia Oz Pia Raj Sol'.split(' ');

export const personOf = ({ kind = 'friend', start = -500, length = null, ...rest }, index) => ({
  id: `person-${index}`,
  name: NAMES[index],
  kind,
  look: ['dog', 'cat'].includes(kind) ? { shape: 'spitz', coat: 'grey' } : STARTING_LOOK,
  startDate: dayOf(start),
  endDate: length === null ? null : dayOf(start + length),
  ended: length !== null,
  ...rest,
});

export function memoryOf({ day, sealed = false, who = [], ...rest }, index) {
  const date = dayOf(day);
  const body = `Out with ${who.map((at) => NAMES[at]).join(' and ')}.`;
  const content = sealed ? { kind: 'capsule' } : { kind: 'text', body };
  return {
    ...buildMemory({ id: `m-${index}`, date, createdOn: date, ...content }, new Date(0)),
    ...rest,
  };
}

export function tellingFrom(people, memories, today = '2027-01-06') {
  const sources = { year: YEAR, people: people.map(personOf), memories: memories.map(memoryOf) };
  return { ...sources, story: storyOf(sources), today };
}

const oneIn = (count: number) => fc.nat(count - 1).map((roll) => roll === count - 1);
const upTo = (lengths: number[], item) =>
  fc.constantFrom(...lengths).chain((maxLength) => fc.array(item, { maxLength, size: 'max' }));

const person = fc.record({
  kind: fc.constantFrom('partner', 'family', 'friend', 'coworker', 'dog', 'cat'),
  start: fc.oneof(fc.integer({ min: -400, max: 400 }), fc.constantFrom(0, 100)),
  length: fc.option(fc.oneof(fc.nat(500), fc.constantFrom(0, 100, 364)), { freq: 2 }),
  inMemory: oneIn(4),
  birthYear: fc.constantFrom(null, YEAR - 1, YEAR - 8),
});
const memory = fc.record({
  day: fc.oneof(fc.nat(364), fc.nat(364), fc.constantFrom(0, 100, 200)),
  sealed: oneIn(12),
  leftOut: oneIn(12),
  starred: oneIn(30),
  who: fc.array(fc.nat(NAMES.length - 1), { maxLength: 3 }),
  motif: fc.constantFrom('none', ...MOTIFS),
  tone: fc.nat(15).map((roll) => (roll === 15 ? 'heavy' : roll % 2 ? 'bright' : 'plain')),
});

export const tellings = fc
  .tuple(upTo([3, NAMES.length], person), upTo([2, 12, 40, 200], memory))
  .map(([people, memories]) => tellingFrom(people, memories));

export const check = (arbitrary, property) =>
  fc.assert(fc.property(arbitrary, property), { seed: 4, numRuns: 80 });

export const walkOf = (halts, rest = {}) =>
  planWalk({ avatar, halts, width: 130, startX: 40, ending: 'walkOn', ...rest });

/** Every clip whose feet move at another pace than the ground under them. */
export function slidingClips({ actors, camera, stops }) {
  const ground = camera.keys.map(({ at, x }) => ({ at, value: x }));
  // A scene may run or ride on the spot.
  const isInScene = (time) =>
    stops.some(({ motif, arriveAt, to }) => motif && arriveAt <= time && time < to);
  return actors.flatMap(({ role, clips }) =>
    clips.filter(({ from, to, pose, facing, x, y, toX, toY }) => {
      // A leap or a step straight up or down the stage has no pace to keep.
      if (to === Infinity || (y !== toY && (x === toX || ['pounce', 'leap'].includes(pose))))
        return false;
      const { pixelsPerFrame, frameMs } = timingOf(role, pose);
      const covered = toX - x + valueAt(ground, to, 0) - valueAt(ground, from, 0);
      const paced = ((facing === 'left' ? -1 : 1) * (to - from) * pixelsPerFrame) / frameMs;
      return Math.abs(covered - paced) > 1 && !(x === toX && isInScene(from));
    }),
  );
}
