// Streak history, ranks and badges, all derived from the memories and never stored.
import { addDays, dayNumber, type Day } from './days';
import type { Milestone } from './journalIndex';
import { daysIn, type Overview } from './overview';
import { RANKS, type Rank } from './streaks';

const FIRSTS = [
  'text',
  'voice',
  'video',
  'photo',
  'song',
  'capsule',
] as const satisfies Milestone[];
const STREAKS = { streak3: 3, streak7: 7, streak30: 30, streak100: 100, streak365: 365 } as const;

export type BadgeId = (typeof FIRSTS)[number] | keyof typeof STREAKS | 'lookBack' | 'everyMonth';

export interface Achievements {
  bestStreak: number;
  ranks: (Rank & { earnedOn: Day | undefined })[];
  badges: { id: BadgeId; earnedOn: Day | undefined }[];
}

/** The day on which a streak of each length was first reached, by length less one. */
function streakRecords({ months }: Overview): Day[] {
  const records: Day[] = [];
  let [length, previous] = [0, NaN];
  for (const day of [...months].flatMap(([month, { captured }]) => daysIn(month, captured))) {
    const number = dayNumber(day);
    length = number === previous + 1 ? length + 1 : 1;
    previous = number;
    if (length > records.length) records.push(day);
  }
  return records;
}

/** For each day with a memory, the day on which it first had one. */
function writtenOn({ months }: Overview): Map<Day, Day> {
  const written = new Map<Day, Day>();
  const note = (day: Day, madeOn: Day): void =>
    void (madeOn < (written.get(day) ?? '~') && written.set(day, madeOn));
  for (const [month, { captured, backdated }] of months) {
    for (const day of daysIn(month, captured)) note(day, day);
    for (const [madeOn, bits] of Object.entries(backdated))
      for (const day of daysIn(month, bits)) note(day, madeOn);
  }
  return written;
}

const earliest = (days: Day[]): Day | undefined =>
  days.reduce<Day | undefined>((first, day) => (!first || day < first ? day : first), undefined);

function firstFullYear(written: Map<Day, Day>): Day | undefined {
  const years = new Map<string, Map<string, Day>>();
  for (const [day, madeOn] of written) {
    const months = years.get(day.slice(0, 4)) ?? new Map<string, Day>();
    years.set(day.slice(0, 4), months);
    if (madeOn < (months.get(day.slice(5, 7)) ?? '~')) months.set(day.slice(5, 7), madeOn);
  }
  return earliest(
    [...years.values()]
      .filter((months) => months.size === 12)
      .map((months) => [...months.values()].sort().at(-1)!),
  );
}

export function achievementsOf(overview: Overview): Achievements {
  const streaks = streakRecords(overview);
  const written = writtenOn(overview);
  const countReachedOn = [...written.values()].sort();
  return {
    bestStreak: streaks.length,
    ranks: RANKS.map((rank) => ({ ...rank, earnedOn: countReachedOn[Math.max(0, rank.days - 1)] })),
    badges: [
      ...FIRSTS.map((id) => ({ id, earnedOn: overview.firsts[id] })),
      ...Object.entries(STREAKS).map(([id, length]) => ({
        id: id as BadgeId,
        earnedOn: streaks[length - 1],
      })),
      {
        id: 'lookBack',
        earnedOn: earliest(
          [...written].filter(([day, madeOn]) => day < madeOn).map(([, madeOn]) => madeOn),
        ),
      },
      { id: 'everyMonth', earnedOn: firstFullYear(written) },
    ],
  };
}

/** Those earned today or yesterday, the greatest first. An older one, as after a restore, is no news. */
export function newlyEarned(overview: Overview, today: Day): (BadgeId | Rank['id'])[] {
  const { ranks, badges } = achievementsOf(overview);
  const since = addDays(today, -1);
  return [...badges, ...ranks.filter(({ days }) => days > 0)]
    .flatMap(({ id, earnedOn }) => (earnedOn && earnedOn >= since ? id : []))
    .reverse();
}
