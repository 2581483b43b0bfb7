import fc from 'fast-check';
import { castIn } from '@core/chapters';
import { addDays, monthNumberOf } from '@core/days';
import { placeIn } from '@core/homes';
import { PLACES, STARTING_LOOK } from '@core/looks';
import { buildMemory, compareMemories, isSealed } from '@core/memories';
import { canDo } from '@/world/activities/catalogue';
import { avatarRole, ROOM, Turns } from '@/world/chapter/company';
import { episodesOf, slidesOf } from '@/world/chapter/episodes';
import { clipsDuring, timingOf } from '@/world/chapter/excerpts';
import { itineraryOf } from '@/world/chapter/itinerary';
import { ACTIVITY_NAMES } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { readingsOf } from '@/world/chapter/readings';
import { MOST_SIGNPOSTS } from '@/world/chapter/signposts';
import { valueAt } from '@/world/render/timeline';

const YEAR = 2021;
const avatar = avatarRole({ id: 'avatar', look: STARTING_LOOK, hatsByYear: {} }, YEAR);
const check = (arbitrary, property) =>
  fc.assert(fc.property(arbitrary, property), { seed: 4, numRuns: 120 });

const personOf = ([kind, start, length], index) => ({
  id: `person-${index}`,
  name: `Person ${index}`,
  kind,
  look: ['dog', 'cat'].includes(kind) ? { shape: 'spitz', coat: 'grey' } : STARTING_LOOK,
  startDate: addDays(`${YEAR}-01-01`, start),
  endDate: length === null ? null : addDays(`${YEAR}-01-01`, start + length),
  ended: length !== null,
});
const memoryOf = ([day, sealed], index) => {
  const date = addDays(`${YEAR}-01-01`, day);
  const content = sealed ? { kind: 'capsule' } : { kind: 'text', body: `Memory ${index}` };
  return buildMemory({ id: `m-${index}`, date, createdOn: date, ...content }, new Date(0));
};

const kinds = fc.constantFrom('partner', 'family', 'friend', 'coworker', 'dog', 'cat');
const people = fc
  .array(fc.tuple(kinds, fc.integer({ min: -400, max: 400 }), fc.option(fc.nat(500))), {
    maxLength: 25,
    size: 'max',
  })
  .map((all) => all.map(personOf));
const memories = fc
  .constantFrom(2, 10, 400)
  .chain((maxLength) =>
    fc.array(
      fc.tuple(
        fc.nat(364),
        fc.nat(9).map((roll) => roll === 9),
      ),
      { maxLength, size: 'max' },
    ),
  )
  .map((all) => all.map(memoryOf).sort(compareMemories));
const stories = fc.record({
  year: fc.constant(YEAR),
  today: fc.constant('2027-01-06'),
  people: fc.oneof(
    people,
    people.map((all) => all.slice(0, 3)),
  ),
  memories,
});

const walkOf = (halts, width = 130) =>
  planWalk({ avatar, halts, width, startX: 40, ending: 'walkOn' });
const ids = (all) => all.map(({ id }) => id);
const signposted = (halts) => halts.flatMap(({ signpost }) => signpost?.memories ?? []);

/** Every clip whose feet move at another pace than the ground under them. */
function slidingClips({ actors, camera }) {
  const ground = camera.keys.map(({ at, x }) => ({ at, value: x }));
  return actors.flatMap(({ role, clips }) =>
    clips.filter(({ from, to, pose, facing, x, y, toX, toY }) => {
      // A leap or a step straight up or down the stage has no pace to keep.
      if (to === Infinity || (y !== toY && (x === toX || pose === 'pounce'))) return false;
      const { pixelsPerFrame, frameMs } = timingOf(role, pose);
      const covered = toX - x + valueAt(ground, to, 0) - valueAt(ground, from, 0);
      const paced = ((facing === 'left' ? -1 : 1) * (to - from) * pixelsPerFrame) / frameMs;
      return Math.abs(covered - paced) > 1;
    }),
  );
}

describe('a chapter', () => {
  it('has every readable memory on exactly one signpost, in order, and nothing else', () => {
    check(stories, (story) => {
      const halts = itineraryOf(story);
      expect(ids(signposted(halts))).toEqual(ids(story.memories.filter((m) => !isSealed(m))));
      const signposts = halts.filter(({ signpost }) => signpost);
      expect(signposts.length).toBeLessThanOrEqual(MOST_SIGNPOSTS);
      for (const { month, signpost } of signposts) {
        expect(signpost.memories.every(({ date }) => monthNumberOf(date) === month)).toBe(true);
      }
    });
  });

  it('shows all of the year’s cast, each only in their months, and never too many', () => {
    check(stories, (story) => {
      const halts = itineraryOf(story);
      const seen = new Set(halts.flatMap(({ company }) => ids(company)));
      expect(seen).toEqual(new Set(ids(castIn(story.people, YEAR))));
      for (const { month, company } of halts) {
        const present = ids(castIn(story.people, YEAR, month, month));
        expect(ids(company).filter((id) => !present.includes(id))).toEqual([]);
        expect(company.length).toBeLessThanOrEqual(ROOM.people + ROOM.pets);
      }
      expect(halts.at(-1).month).toBe(12);
    });
  });

  it('holds only activities that the company can do, and none twice', () => {
    check(stories, (story) => {
      const doing = itineraryOf(story).filter(({ activity }) => activity);
      expect(doing.length).toBeGreaterThan(0);
      expect(doing.filter(({ activity, company }) => !canDo(activity, company))).toEqual([]);
      expect(new Set(doing.map(({ activity }) => activity)).size).toBe(doing.length);
    });
  });

  it('opens with its first signpost in view and read out, whatever its date', () => {
    check(stories, (story) => {
      const walk = walkOf(itineraryOf(story), 122);
      const first = walk.stops.find(({ signpost }) => signpost);
      fc.pre(!!first);
      expect(first.cameraX).toBe(walk.camera.keys[0].x);
      expect(walk.signpostX).toBeLessThan(122 - 8);
      expect(readingsOf(walk)[0]).toMatchObject({ from: 0, signpost: first.signpost });
    });
  });

  it('has just the company on stage in each still, and lets no feet slide', () => {
    check(stories, (story) => {
      const walk = walkOf(itineraryOf(story));
      expect(slidingClips(walk)).toEqual([]);
      for (const { stillAt, company } of walk.stops) {
        const shown = walk.actors.flatMap((actor) =>
          clipsDuring(actor, [stillAt, stillAt]).map(() => actor.role),
        );
        expect(ids(shown).sort()).toEqual(ids([avatar, ...company]).sort());
      }
    });
  });

  it('ends this year at the present month', () => {
    const halts = itineraryOf({ year: YEAR, today: `${YEAR}-04-10`, people: [], memories: [] });
    expect(halts.at(-1).month).toBe(4);
  });

  it('does other things in other years', () => {
    const cast = ['partner', 'friend', 'dog'].map((kind, at) => personOf([kind, -9, null], at));
    const openers = Array.from({ length: 10 }, (_, at) => {
      const story = { year: YEAR + at, today: '2040-01-01', people: cast, memories: [] };
      return itineraryOf(story).find(({ activity }) => activity).activity;
    });
    expect(new Set(openers)).toEqual(new Set(ACTIVITY_NAMES));
  });
});

describe.each(ACTIVITY_NAMES)('%s', (activity) => {
  it('plays with props and without sliding, for every company that can do it', () => {
    for (let humans = 0; humans <= ROOM.people; humans++) {
      for (let pets = 0; pets <= ROOM.pets; pets++) {
        const cast = [...Array(humans).fill('friend'), ...Array(pets).fill('cat')];
        const company = new Turns().next(
          cast.map((kind, at) => personOf([kind, 0, null], at)),
          false,
        );
        if (!canDo(activity, company)) continue;
        const walk = walkOf([{ month: 1, company, activity, stayMs: 0 }]);
        const { stillAt, to } = walk.stops[0];
        expect(slidingClips(walk)).toEqual([]);
        expect(walk.cues.some((cue) => cue.from < stillAt && stillAt < cue.to)).toBe(true);
        expect(to).toBeLessThan(16_000);
      }
    }
  });
});

it('allows no conga alone and no fetch without a pet', () => {
  const friends = new Turns().next(
    [0, 1].map((at) => personOf(['friend', 0, null], at)),
    false,
  );
  expect(ACTIVITY_NAMES.filter((activity) => canDo(activity, []))).toEqual(['picnic']);
  expect(ACTIVITY_NAMES.filter((activity) => !canDo(activity, friends))).toEqual([
    'fetch',
    'butterflies',
    'campfireNap',
  ]);
});

describe('Play my life', () => {
  it('covers every year once, in its place, and moves whenever the place changes', () => {
    const lives = fc.array(fc.tuple(fc.constantFrom(...PLACES.slice(0, 2)), fc.boolean()), {
      minLength: 1,
    });
    check(lives, (life) => {
      const years = life.map((_, at) => 2000 + at);
      const residences = life.map(([place], at) => ({
        place,
        startYear: years[at],
        endYear: years[at],
      }));
      const homes = { currentPlace: 'city', residences };
      const written = new Set(years.filter((_, at) => life[at][1]));
      const episodes = episodesOf([...years, 2100], written, homes, years.at(-1));
      const spans = episodes.map(({ firstYear, year }) =>
        years.filter((y) => firstYear <= y && y <= year),
      );
      expect(spans.flat()).toEqual(years);
      episodes.forEach(({ place, movesTo }, at) => {
        expect(spans[at].every((year) => placeIn(homes, year) === place)).toBe(true);
        expect(spans[at].length === 1 || !spans[at].some((year) => written.has(year))).toBe(true);
        expect(movesTo ?? place).toBe(episodes[at + 1]?.place ?? place);
      });
    });
  });

  it('shows a few readable memories, an activity that suits, and the summary', () => {
    check(stories, (story) => {
      const slides = slidesOf(story, true);
      const shown = signposted(slides);
      expect(shown).toHaveLength(Math.min(3, story.memories.filter((m) => !isSealed(m)).length));
      expect(shown.some(isSealed)).toBe(false);
      const middle = shown.length > 0 ? [...shown.map(() => 'memory'), 'summary'] : [];
      const cards = slides.map(({ card }) => card);
      expect(cards.filter((card) => card !== 'activity')).toEqual(['title', ...middle, 'moving']);
      expect(cards.includes('activity')).toBe(shown.length > 0);
      const months = slides.map(({ month }) => month);
      expect(months).toEqual([...months].sort((a, b) => a - b));
      const doing = slides.find(({ card }) => card === 'activity');
      expect(!doing || canDo(doing.activity, doing.company)).toBe(true);
      expect(slidingClips(walkOf(slides))).toEqual([]);
    });
  });

  it('ends at today, and passes an empty year in a few seconds', () => {
    const empty = { year: YEAR, today: '2027-01-06', people: [], memories: [] };
    expect(slidesOf({ ...empty, year: 2027 }, false).at(-1).card).toBe('today');
    expect(walkOf(slidesOf(empty, false)).stops.at(-1).to).toBeLessThan(4000);
  });
});
