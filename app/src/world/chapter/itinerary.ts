// The halts of a year: one for each signpost, and as few others as its people and activities need.
import { castIn } from '@core/chapters';
import { monthNumberOf, yearOf, type Day } from '@core/days';
import type { Memory, Person } from '@core/records';
import { chooseActivity } from '../activities/catalogue';
import { Turns } from './company';
import type { ActivityName, Halt } from './plan';
import { readableByMonth, signpostsByMonth } from './signposts';

export interface Year {
  year: number;
  today: Day;
  people: readonly Person[];
  /** Oldest first. */
  memories: readonly Memory[];
}

const STAY_MS = { first: 4000, memory: 2500, group: 1500, passing: 500 };
const HALTS_PER_TURN = 5;
const HALTS_PER_ACTIVITY = 7;

/** December, or in this year the present month, unless a memory is dated later. */
function lastMonthOf({ year, today, memories }: Year): number {
  if (year !== yearOf(today)) return 12;
  return Math.max(monthNumberOf(today), monthNumberOf(memories.at(-1)?.date ?? today));
}

const idsOf = (people: readonly Person[]): string => people.map(({ id }) => id).join();

function haltsOf(story: Year): Halt[] {
  const signposts = signpostsByMonth(readableByMonth(story.memories));
  const lastMonth = lastMonthOf(story);
  const casts = signposts.map((_, index) => castIn(story.people, story.year, index + 1, index + 1));
  const firstWritten = signposts.findIndex(({ length }) => length > 0);
  const turns = new Turns();
  const halts: Halt[] = [];

  for (let month = 1; month <= lastMonth; month++) {
    const present = casts[month - 1]!;
    const halt = (rest: Pick<Halt, 'signpost' | 'stayMs'>, change: boolean): void => {
      halts.push({ month, company: turns.next(present, change), ...rest });
    };
    for (const signpost of signposts[month - 1]!) {
      const isFirst = signpost === signposts[firstWritten]![0];
      const stayMs = STAY_MS[isFirst ? 'first' : signpost.kind === 'group' ? 'group' : 'memory'];
      halt({ signpost, stayMs }, halts.length % HALTS_PER_TURN === 0);
    }

    const differs = (cast: Person[]): boolean => idsOf(cast) !== idsOf(present);
    // The walk opens at the first signpost, if nobody came or went before it.
    const castChanges =
      month > 1
        ? differs(casts[month - 2]!)
        : firstWritten < 0 || casts.slice(0, firstWritten + 1).some(differs);
    if ((castChanges || month === lastMonth) && halts.at(-1)?.month !== month) {
      halt({ stayMs: STAY_MS.passing }, false);
    }

    const leaving = present.filter(
      (person) => month === lastMonth || !casts[month]!.includes(person),
    );
    while (!leaving.every(turns.hasWalked)) halt({ stayMs: STAY_MS.memory }, true);
  }
  return halts;
}

export function itineraryOf(story: Year): Halt[] {
  const halts = haltsOf(story);
  const firstRead = Math.max(
    0,
    halts.findIndex(({ signpost }) => signpost),
  );
  // The first activity comes early, since few people watch a whole year.
  const firstActivity = Math.min(firstRead + 2, halts.length - 1);
  const done: ActivityName[] = [];
  return halts.flatMap((halt, index) => {
    const since = index - firstActivity;
    const isDue = since >= 0 && (since % HALTS_PER_ACTIVITY === 0 || index === halts.length - 1);
    if (!isDue) return halt;
    const activity = chooseActivity(halt.company, story.year, done);
    if (!activity) return halt;
    done.push(activity);
    return [halt, { month: halt.month, company: halt.company, activity, stayMs: 0 }];
  });
}
