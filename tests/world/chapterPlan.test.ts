import fc from 'fast-check';
import { castBetween, castIn } from '@core/chapters';
import { dayNumber, monthNumberOf } from '@core/days';
import { canDo } from '@/world/activities/catalogue';
import { ROOM } from '@/world/chapter/company';
import { LANES } from '@/world/chapter/formations';
import { companyAt } from '@/world/chapter/interludes';
import { itineraryOf, openingMonth, settingOut, STOPS } from '@/world/chapter/itinerary';
import { readingsOf, spotAt, starRisesAt, stopAt, timeOfSpot } from '@/world/chapter/readings';
import { captionOf } from '@/world/chapter/signposts';
import { figuresAt, postsAt } from '@/world/stage/onStage';
import {
  avatar,
  check,
  dayOf,
  ids,
  slidingClips,
  tellingFrom,
  tellings,
  walkOf,
  YEAR,
} from './walks';

const chapterOf = (telling) => walkOf(itineraryOf(telling));
const signposted = (halts) => halts.flatMap(({ signpost }) => signpost?.memories ?? []);
const clipsIn = ({ actors }, from, to) =>
  actors.flatMap(({ role, clips }) =>
    clips
      .filter((clip) => clip.from < to - 1 && clip.to > from + 1)
      .map((clip) => ({ ...clip, id: role.id })),
  );
const posesOf = (walk, { from, to }, id) =>
  clipsIn(walk, from, to).flatMap((clip) => (clip.id === id ? clip.pose : []));

const FESTIVE_POSES = ['cheer', 'clap', 'dance', 'conga', 'jump', 'highFive', 'smile'];
const FESTIVE_PROPS = /balloon|confetti|firework|bunting/i;

describe('a chapter', () => {
  it('has each memory that may be told on one signpost, in order, and none that is sealed or left out', () => {
    check(tellings, (telling) => {
      const halts = itineraryOf(telling);
      const open = telling.memories.filter(({ kind, leftOut }) => kind !== 'capsule' && !leftOut);
      expect(ids(signposted(halts)).sort()).toEqual(ids(open).sort());
      const days = halts.map(({ day }) => day);
      expect(days).toEqual([...days].sort());
      expect(days.at(-1)).toMatch(`${YEAR}-12`);
    });
  });

  it('stops at the weighty memories, and passes the rest without breaking step', () => {
    check(tellings, (telling) => {
      const walk = chapterOf(telling);
      const stopped = walk.stops.filter(({ signpost, stayMs }) => signpost && stayMs > 0);
      const { picks, memories } = telling.story;
      expect(stopped.length).toBeLessThanOrEqual(STOPS.most);
      expect(stopped.length).toBeGreaterThanOrEqual(Math.min(STOPS.usual, memories.length));
      expect(signposted(stopped)).toEqual(
        expect.arrayContaining(picks.map(({ memory }) => memory)),
      );
      const passed = walk.stops.filter(({ signpost, stayMs }) => signpost && stayMs === 0);
      expect(passed.filter(({ arriveAt, to }) => to > arriveAt)).toEqual([]);
    });
  });

  it('shows all of the year’s cast, and nobody on a day outside their dates', () => {
    check(tellings, (telling) => {
      const walk = chapterOf(telling);
      const seen = new Set(walk.actors.map(({ role }) => role.id));
      expect(seen).toEqual(new Set(ids([avatar, ...castIn(telling.people, YEAR)])));
      for (const { day, from, to, stillAt } of walk.stops) {
        const present = ids([avatar, ...castBetween(telling.people, day, day)]);
        const shown = [...clipsIn(walk, from, to), ...companyAt(walk, stillAt, telling.people)];
        expect(ids(shown).filter((id) => !present.includes(id))).toEqual([]);
      }
    });
  });

  it('has the people that a memory names on stage, unless they have gone', () => {
    check(tellings, (telling) => {
      const walk = chapterOf(telling);
      const gone: string[] = [];
      for (const { signpost, stayMs, day, stillAt, farewells = [] } of walk.stops) {
        gone.push(...farewells);
        if (!signpost || stayMs === 0) continue;
        const due = ids(castBetween(telling.people, day, day)).filter(
          (id) => signpost.told.who.includes(id) && !gone.includes(id),
        );
        const shown = figuresAt(walk, stillAt).filter(({ x }) => x > 0 && x < 130);
        expect(shown.map(({ role }) => role.id)).toEqual(expect.arrayContaining(due));
      }
    });
  });

  it('has nothing festive at a heavy memory, beside it, or in the fortnight after a loss', () => {
    check(tellings, (telling) => {
      const walk = chapterOf(telling);
      const heavy = telling.story.memories.filter(({ tone }) => tone === 'heavy');
      const eventful = walk.stops.filter(
        (stop) => stop.signpost || stop.activity || stop.arrivals || stop.farewells,
      );
      const isHeavy = (memory) => heavy.some((told) => told.memory === memory);
      eventful.forEach((stop, at) => {
        const isNear = heavy.some(({ memory, motif }) => {
          const since = dayNumber(stop.day) - dayNumber(memory.date);
          return since >= -2 && since <= (motif === 'loss' ? 14 : 2);
        });
        const beside = [
          eventful[at - 1]?.signpost?.memories.at(-1),
          stop.signpost?.memories[0],
          eventful[at + 1]?.signpost?.memories[0],
        ];
        if (!isNear && !beside.some(isHeavy)) return;
        expect(stop.activity).toBeUndefined();
        const clips = clipsIn(walk, stop.arriveAt, stop.to);
        const props = walk.cues.filter(({ from, to }) => from < stop.to && to > stop.arriveAt);
        expect(clips.filter(({ pose }) => FESTIVE_POSES.includes(pose))).toEqual([]);
        expect(props.map(({ art }) => art.name).filter((name) => FESTIVE_PROPS.test(name))).toEqual(
          [],
        );
        if (stop.tone !== 'heavy') return;
        expect(
          clips.filter(
            ({ pose, toY, depth }) =>
              ['run', 'wave'].includes(pose) || (pose === 'sit' && toY !== depth),
          ),
        ).toEqual([]);
      });
    });
  });

  it('holds only activities that the company can do, and none twice', () => {
    check(tellings, (telling) => {
      const doing = itineraryOf(telling).filter(({ activity }) => activity);
      expect(doing.filter(({ activity, company }) => !canDo(activity, company))).toEqual([]);
      expect(new Set(doing.map(({ activity }) => activity)).size).toBe(doing.length);
    });
  });

  it('lets no feet slide, nobody be in two places, and nobody stop on another halt’s signpost', () => {
    check(tellings, (telling) => {
      const walk = chapterOf(telling);
      expect(slidingClips(walk)).toEqual([]);
      for (const { clips } of walk.actors) {
        expect(clips.filter(({ from }, at) => from < (clips[at - 1]?.to ?? 0) - 0.01)).toEqual([]);
      }
      walk.stops.forEach(({ stillAt, arriveAt, to }, at) => {
        if (to === arriveAt) return;
        const figures = figuresAt(walk, stillAt);
        const others = postsAt(walk, stillAt, 130).filter(({ index }) => index !== at);
        expect(others.filter((post) => figures.some(({ x }) => Math.abs(x - post.x) < 9))).toEqual(
          [],
        );
      });
    });
  });
});

it('greets on the first day, and sees off on the last', () => {
  const walk = chapterOf(tellingFrom([{ start: 40, length: 100 }], [{ day: 39 }, { day: 141 }]));
  const [arrival, farewell] = ['arrivals', 'farewells'].map((key) =>
    walk.stops.find((stop) => stop[key]),
  );
  expect([arrival.day, farewell.day]).toEqual([dayOf(40), dayOf(140)]);
  expect(posesOf(walk, arrival, 'person-0')).toContain('wave');
  expect(posesOf(walk, farewell, 'person-0')).toContain('wave');
});

it('parts quietly from someone who has died, before the news of it', () => {
  const news = { day: 100, who: [0], motif: 'loss', tone: 'heavy' };
  const walk = chapterOf(tellingFrom([{ length: 600, inMemory: true }, {}], [news]));
  const [, farewell, loss] = walk.stops;
  expect(posesOf(walk, farewell, 'person-0')).toContain('farewell');
  expect(posesOf(walk, farewell, 'avatar')).toContain('bow');
  expect(posesOf(walk, loss, 'person-0')).toEqual([]);
  expect(figuresAt(walk, loss.stillAt).map(({ y }) => y)).toEqual([LANES.middle, LANES.middle]);
});

it('has a picnic at the picnic, and none on a walk home in the snow', () => {
  const activitiesAfter = (motif) =>
    itineraryOf(tellingFrom([{}], [{ day: 9, who: [0], motif, tone: 'plain' }])).flatMap(
      ({ activity }) => activity ?? [],
    );
  expect(activitiesAfter('picnic')).toEqual(['picnic']);
  expect(activitiesAfter('snow')).toEqual([]);
  expect(itineraryOf(tellingFrom([], [{ day: 9, motif: 'snow' }]))[1].weather).toBe('snow');
});

it.each(['picnic', 'wedding', 'graduation'])(
  'keeps an activity to those who fit after a %s that names a crowd',
  (motif) => {
    const who = [...Array(9).keys()];
    const people = who.map(() => ({}));
    const halts = itineraryOf(tellingFrom(people, [{ day: 9, who, motif, tone: 'bright' }]));
    const at = halts.findIndex(({ activity }) => activity);
    expect(halts[at - 1].company).toHaveLength(who.length);
    expect(halts[at].company).toHaveLength(ROOM.people);
    expect(slidingClips(walkOf(halts))).toEqual([]);
  },
);

it('opens on the picture of its cover, with no signpost in sight', () => {
  check(tellings, (telling) => {
    const { people, story } = telling;
    const first = story.memories[0] && monthNumberOf(story.memories[0].memory.date);
    const cover = walkOf([settingOut(YEAR, openingMonth(YEAR, people, first), people)]);
    const walk = chapterOf(telling);
    const places = (shown) => figuresAt(shown, 0).map(({ role, x, y }) => [role.id, x, y]);
    expect(places(walk)).toEqual(places(cover));
    expect(walk.stops[0].day).toBe(cover.stops[0].day);
    expect(postsAt(walk, 0, 130)).toEqual([]);
  });
});

it('reads out the first memory within two seconds, and stays at this year’s newest', () => {
  const memories = [{ day: 3 }, { day: 40, motif: 'picnic', tone: 'bright' }];
  const walk = walkOf(itineraryOf(tellingFrom([], memories, dayOf(100))), { ending: 'stay' });
  const [first, newest] = readingsOf(walk);
  expect(first.from).toBeLessThan(2000);
  expect(newest.to).toBe(Infinity);
});

it('captions a short memory whole, and a long one with its own words', () => {
  const short = 'Rain all day. '.repeat(20).trim();
  const long = `${'Nothing much. '.repeat(30)}We got married today.`;
  const { story } = tellingFrom(
    [],
    [
      { day: 1, body: short },
      { day: 2, body: long },
    ],
  );
  expect(story.memories.map(captionOf)).toEqual([short, 'We got married today.']);
});

it('finds every spot again, and the next stop where its own has gone', () => {
  check(fc.tuple(tellings, fc.nat(999)), ([telling, share]) => {
    const walk = chapterOf(telling);
    const time = (walk.stops.at(-1).to * share) / 1000;
    expect(timeOfSpot(walk, spotAt(walk, time))).toBeCloseTo(time);
  });
  const [before, after] = [
    [3, 9, 20],
    [3, 20],
  ].map((days) =>
    chapterOf(
      tellingFrom(
        [],
        days.map((day) => ({ day })),
      ),
    ),
  );
  const spot = spotAt(before, before.stops[2].stillAt);
  expect(stopAt(after, timeOfSpot(after, spot)).day).toBe(dayOf(20));
});

it('gives someone in memory a star once they have gone, and never before', () => {
  check(tellings, (telling) => {
    const walk = chapterOf(telling);
    for (const { id, endDate } of telling.people.filter(({ ended }) => ended)) {
      const risesAt = starRisesAt(walk, id, endDate);
      if (endDate < `${YEAR}`) expect(risesAt).toBe(-Infinity);
      else if (endDate > `${YEAR + 1}`) expect(risesAt).toBe(Infinity);
      else {
        expect(stopAt(walk, risesAt).farewells).toContain(id);
        expect(ids(clipsIn(walk, risesAt + 1000, Infinity))).not.toContain(id);
      }
    }
  });
});

it('ends an unwritten year at the present month', () => {
  expect(chapterOf(tellingFrom([], [], `${YEAR}-04-10`)).stops.at(-1).month).toBe(4);
});

it('passes unwritten years in one unbroken walk, while the avatar grows up', () => {
  const halts = ['baby', 'child', 'child', 'grown'].map((age, at) => {
    return {
      day: `${2000 + at}-06-01`,
      avatar: { ...avatar, age },
      company: [],
      leg: 18,
      stayMs: 0,
    };
  });
  const walk = walkOf(halts);
  expect(
    walk.stops.map(({ stillAt }) => figuresAt(walk, stillAt).map(({ role }) => role.age)).slice(1),
  ).toEqual([['child'], ['child'], ['grown']]);
  expect(new Set(clipsIn(walk, 0, walk.endAt).map(({ pose }) => pose))).toEqual(
    new Set(['stride']),
  );
});
