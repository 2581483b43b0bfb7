import fc from 'fast-check';
import { castIn, chapterYears, lastDayOf } from '@core/chapters';
import { addDays, yearOf } from '@core/days';
import { hatIn } from '@core/hats';
import { movesOf, placeIn } from '@core/homes';
import { HATS, STARTING_LOOK } from '@core/looks';
import { storyOf } from '@core/story/readYear';
import {
  quotationOf,
  runFrom,
  someDays,
  unwrittenYears,
  writtenYear,
} from '@/world/chapter/episodes';
import {
  check,
  ids,
  memoryOf,
  personOf,
  slidingClips,
  tellingFrom,
  tellings,
  walkOf,
  YEAR,
} from './walks';

const TODAY = '2027-01-06';
const home = (place, startYear, endYear = null) => ({
  id: `${startYear}`,
  place,
  startYear,
  endYear,
  confirmed: true,
});

const lifeOf = ({ people = [], residences = [], hatsByYear = {}, today = TODAY }) => ({
  avatar: { id: 'avatar', look: STARTING_LOOK, hatsByYear },
  homes: { currentPlace: 'city', residences },
  people,
  today,
  zone: 'Europe/London',
});

/** Every episode from the year at `index` on, as the screen asks for them. */
function episodesOf(life, memories = [], index = 0) {
  const months = memories.map(({ date }) => date.slice(0, 7));
  const years = chapterYears({ ...life, months }, yearOf(life.today));
  const written = new Set(months.map(yearOf));
  const episodes = [];
  for (let at = index; at < years.length;) {
    const run = runFrom(years, at, written);
    const story = storyOf({ year: run[0], memories, people: life.people });
    episodes.push(written.has(run[0]) ? writtenYear(life, story) : unwrittenYears(life, run));
    at += run.length;
  }
  return { years, episodes };
}

const dayOffset = fc.integer({ min: -6000, max: 2190 });
const lives = fc
  .record({
    people: fc.array(
      fc.record({
        kind: fc.constantFrom('family', 'friend', 'dog'),
        start: dayOffset,
        length: fc.option(fc.nat(2000)),
        inMemory: fc.boolean(),
      }),
      { maxLength: 9 },
    ),
    memories: fc.array(fc.record({ day: dayOffset, tone: fc.constantFrom('plain', 'heavy') }), {
      maxLength: 8,
    }),
    starts: fc.uniqueArray(fc.integer({ min: 2005, max: 2027 }), { maxLength: 4 }),
    lengths: fc.array(fc.nat(8), { minLength: 4, maxLength: 4 }),
    hats: fc.array(fc.tuple(fc.integer({ min: 2005, max: 2027 }), fc.constantFrom(...HATS))),
  })
  .map(({ people, memories, starts, lengths, hats }) => {
    const residences = [...starts].sort().map((start, at, all) => {
      const end = Math.min(start + lengths[at], (all[at + 1] ?? 2028) - 1);
      return home(['beach', 'forest'][at % 2], start, end);
    });
    const life = lifeOf({
      people: people.map(personOf),
      residences,
      hatsByYear: Object.fromEntries(hats),
    });
    return { life, memories: memories.map(memoryOf) };
  });

test('every year is played, in order, with its own hat, people and place', () => {
  check(lives, ({ life, memories }) => {
    const { years, episodes } = episodesOf(life, memories);
    const slides = episodes.flat();
    const days = slides.map(({ day }) => day);
    expect(days).toEqual([...days].sort());
    const titles = slides.filter(({ card }) => card === 'title');
    expect([...new Set(titles.map(({ day }) => yearOf(day)))]).toEqual(years);
    expect(slides.filter(({ card }) => card === 'today')).toEqual([slides.at(-1)]);
    for (const { day, avatar, backdrop } of slides) {
      expect([avatar.hat, backdrop.place]).toEqual([
        hatIn(life.avatar, yearOf(day)),
        placeIn(life.homes, yearOf(day)),
      ]);
    }
    for (const year of years) {
      const cast = ids(castIn(life.people, year).filter(({ startDate }) => startDate <= TODAY));
      const seen = slides
        .filter(({ day }) => yearOf(day) === year)
        .flatMap(({ company }) => ids(company));
      // More than the stage holds take turns.
      if (cast.length <= 2) expect(new Set(seen)).toEqual(new Set(cast));
    }
  });
});

test('any year can be jumped to, and every episode can be walked without sliding', () => {
  check(fc.tuple(lives, fc.nat()), ([{ life, memories }, roll]) => {
    const { years } = episodesOf(life, memories);
    const [slides] = episodesOf(life, memories, roll % years.length).episodes;
    expect(yearOf(slides[0].day)).toBe(years[roll % years.length]);
    const walk = walkOf(slides);
    expect(walk.stops).toHaveLength(slides.length);
    expect(slidingClips(walk)).toEqual([]);
  });
});

test('nobody walks or is named after their last day, and only a stated move has a moving day', () => {
  check(lives, ({ life, memories }) => {
    const slides = episodesOf(life, memories).episodes.flat();
    for (const { day, company, people } of slides) {
      for (const id of ids([...company, ...people])) {
        const person = life.people.find((one) => one.id === id);
        expect(day <= (lastDayOf(person) ?? day)).toBe(true);
      }
    }
    expect(slides.flatMap(({ move }) => move ?? [])).toEqual(movesOf(life.homes));
  });
});

test('twenty unwritten years pass in one unbroken walk of 15 s, which slows for an arrival', () => {
  const residences = [home('beach', 2008, 2015)];
  const people = [personOf({ start: -9000 }, 0)];
  const years = Array.from({ length: 20 }, (_, at) => 2008 + at);
  const { stops } = walkOf(unwrittenYears(lifeOf({ residences, people }), years));
  expect(stops.at(-1).from).toBeGreaterThan(14_000);
  expect(stops.at(-1).from).toBeLessThanOrEqual(15_000);
  expect(stops.slice(0, -1).filter(({ arriveAt, to }) => to > arriveAt)).toEqual([]);
  // The city is only a backdrop from 2016, so there was no move.
  expect(stops.filter(({ activity }) => activity)).toEqual([]);

  const met = walkOf(unwrittenYears(lifeOf({ people: [personOf({ start: 40 }, 0)] }), years));
  expect(met.stops.filter(({ arriveAt, to }) => to > arriveAt).map(({ card }) => card)).toEqual([
    'hello',
    'today',
  ]);
});

test('a year shows its picks but the unticked, in exact words, with nothing festive by a heavy one', () => {
  check(tellings, ({ story, people }) => {
    const without = story.picks.filter((_, at) => at % 3 === 1).map(({ memory }) => memory.id);
    const slides = writtenYear(lifeOf({ people }), story, { without, alone: true });
    const shown = slides.flatMap(({ told }) => told ?? []);
    expect(new Set(shown)).toEqual(
      new Set(story.picks.filter(({ memory }) => !without.includes(memory.id))),
    );
    for (const told of shown) {
      expect(told.memory.leftOut).toBe(false);
      expect(told.memory.body).toContain(quotationOf(told));
    }
    slides.forEach(({ tone, activity, card, hushed }, at) => {
      if (!slides.slice(Math.max(0, at - 1), at + 2).some((near) => near.tone === 'heavy')) return;
      expect([tone === 'bright', !!activity, card === 'today' && !hushed]).toEqual([
        false,
        false,
        false,
      ]);
    });
  });
});

test('a slide lasts as long as its recording, up to 20 s', () => {
  const clip = (type, durationSec) => ({ mediaRefs: [{ type, durationSec }] });
  const { story } = tellingFrom(
    [],
    [
      { day: 10, ...clip('audio', 12) },
      { day: 90, ...clip('video', 300) },
    ],
  );
  const stays = writtenYear(lifeOf({}), story).flatMap(({ told, stayMs }) => (told ? stayMs : []));
  expect(stays).toEqual([12_000, 20_000]);
});

test('a week over New Year stops once a day, and greets only those who came in it', () => {
  const people = [personOf({ start: 100 }, 0), personOf({ start: 366 }, 1)];
  const memories = [{ day: 362 }, { day: 362, starred: true }, { day: 367 }].map(memoryOf);
  const stories = [YEAR, YEAR + 1].map((year) => storyOf({ year, memories, people }));
  const first = `${YEAR}-12-28`;
  const slides = someDays(lifeOf({ people }), stories, first, addDays(first, 6));
  expect(slides.map(({ card, told }) => told?.memory.id ?? card)).toEqual([
    'title',
    'm-1',
    'hello',
    'm-2',
    'today',
  ]);
});
