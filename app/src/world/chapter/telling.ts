// A year's memories, arrivals and farewells as halts, in the order of their days.
import { castIn, lastDayOf } from '@core/chapters';
import { dayNumber, monthOf, yearOf, type Day } from '@core/days';
import { compareText } from '@core/memories';
import type { Person } from '@core/records';
import type { ToldMemory, YearStory } from '@core/story/story';
import { sceneOf } from '../motifs/catalogue';
import { inCompanies, Turns } from './company';
import type { Halt } from './plan';
import { signpostOf } from './signposts';

export interface Telling {
  story: YearStory;
  people: readonly Person[];
  today: Day;
}

const STAY_MS = { memory: 3000, scene: 4000, heavy: 5000 };
const STOPS_PER_TURN = 4;
/** For how many days around a heavy memory nothing is festive, and for how many after a death. */
const QUIET_DAYS = { around: 2, afterLoss: 14 };

/** The order of things within one day. */
const TURN = { arrival: 0, memory: 1, quietFarewell: 2, heavyMemory: 3, farewell: 4 };

type Happening = { day: Day; turn: number } & ({ told: ToldMemory } | { people: Person[] });

/** Someone who has died is not on stage for the news of it. */
function leavesQuietly(person: Person, { memories }: YearStory): boolean {
  const lastDay = lastDayOf(person);
  return (
    !!person.inMemory ||
    memories.some(
      ({ memory, tone, who }) =>
        tone === 'heavy' && memory.date === lastDay && who.includes(person.id),
    )
  );
}

function comingsAndGoings({ story, people, today }: Telling): Happening[] {
  const groups = new Map<string, { day: Day; turn: number; people: Person[] }>();
  const add = (person: Person, day: Day | null, turn: number): void => {
    if (!day || yearOf(day) !== story.year || day > today) return;
    const group = groups.get(day + turn) ?? { day, turn, people: [] };
    groups.set(day + turn, group);
    group.people.push(person);
  };
  for (const person of castIn(people, story.year)) {
    const lastDay = lastDayOf(person);
    add(person, person.startDate, TURN.arrival);
    if (lastDay)
      add(person, lastDay, leavesQuietly(person, story) ? TURN.quietFarewell : TURN.farewell);
  }
  return [...groups.values()].flatMap((group) =>
    inCompanies(group.people).map((some) => ({ ...group, people: some })),
  );
}

const isHeavy = (halt: Halt | undefined): boolean => halt?.tone === 'heavy';

/** Marks the halts beside a heavy one, on the road or in the calendar, and takes their brightness. */
function hush(halts: Halt[], { memories }: YearStory): Halt[] {
  const quietDays = new Set<number>();
  const quieten = (day: Day, isLoss: boolean): void => {
    const at = dayNumber(day);
    const last = at + QUIET_DAYS[isLoss ? 'afterLoss' : 'around'];
    for (let quiet = at - QUIET_DAYS.around; quiet <= last; quiet++) quietDays.add(quiet);
  };
  for (const { memory, tone, motif } of memories) {
    if (tone === 'heavy') quieten(memory.date, motif === 'loss');
  }
  for (const halt of halts) if (halt.farewells && isHeavy(halt)) quieten(halt.day, true);
  return halts.map((halt, index) => {
    const hushed =
      [index - 1, index, index + 1].some((at) => isHeavy(halts[at])) ||
      quietDays.has(dayNumber(halt.day));
    return hushed ? { ...halt, hushed, tone: isHeavy(halt) ? 'heavy' : 'plain' } : halt;
  });
}

/** The party stops at the `chosen` memories, and passes the `lighter` ones a month at a time. */
export function tellingOf(
  telling: Telling,
  chosen: readonly ToldMemory[],
  turns = new Turns(),
  lighter: readonly ToldMemory[] = [],
): Halt[] {
  const { story } = telling;
  const [stopsAt, passes] = [new Set(chosen), new Set(lighter)];
  const happenings: Happening[] = [
    ...story.memories
      .filter((told) => stopsAt.has(told) || passes.has(told))
      .map((told) => ({
        told,
        day: told.memory.date,
        turn: told.tone === 'heavy' ? TURN.heavyMemory : TURN.memory,
      })),
    ...comingsAndGoings(telling),
  ].sort((a, b) => compareText(a.day, b.day) || a.turn - b.turn);

  const cast = castIn(telling.people, story.year);
  // Dates alone would show people before their greeting, and after their farewell, on that day.
  const away = new Set(
    happenings.flatMap((one) => (one.turn === TURN.arrival && 'people' in one ? one.people : [])),
  );
  const companyOn = (day: Day, wanted: string[] = [], change = false): Halt['company'] =>
    turns.on(
      cast.filter((person) => !away.has(person)),
      day,
      { wanted, change },
    );

  const halts: Halt[] = [];
  let passed: ToldMemory[] = [];
  let stops = 0;
  const signpostPassed = (): void => {
    if (passed.length === 0) return;
    const day = passed[0]!.memory.date;
    // Only the ends of a run are next to another halt.
    const tone = [passed[0]!, passed.at(-1)!].some((told) => told.tone === 'heavy')
      ? 'heavy'
      : 'plain';
    halts.push({ day, company: companyOn(day), signpost: signpostOf(passed), tone, stayMs: 0 });
    passed = [];
  };

  for (const happening of happenings) {
    const { day, turn } = happening;
    if ('told' in happening && !stopsAt.has(happening.told)) {
      if (!passed[0]?.memory.date.startsWith(monthOf(day))) signpostPassed();
      passed.push(happening.told);
      continue;
    }
    signpostPassed();
    if ('told' in happening) {
      const { who, motif, tone } = happening.told;
      const company = companyOn(day, who, ++stops % STOPS_PER_TURN === 0);
      halts.push({
        day,
        company,
        signpost: signpostOf([happening.told]),
        tone,
        motif,
        weather: motif ? sceneOf(motif, tone).weather : undefined,
        named: who.filter((id) => company.some((role) => role.id === id)),
        stayMs: STAY_MS[tone === 'heavy' ? 'heavy' : motif ? 'scene' : 'memory'],
      });
      continue;
    }
    const ids = happening.people.map(({ id }) => id);
    const arrives = turn === TURN.arrival;
    if (arrives) for (const person of happening.people) away.delete(person);
    halts.push({
      day,
      company: companyOn(day, ids),
      tone: turn === TURN.quietFarewell ? 'heavy' : 'plain',
      [arrives ? 'arrivals' : 'farewells']: ids,
      stayMs: 0,
    });
    if (!arrives) for (const person of happening.people) away.add(person);
  }
  signpostPassed();
  return hush(halts, story);
}
