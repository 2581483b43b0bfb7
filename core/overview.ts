import type { CapsuleDigest, DayBits, JournalIndex, Milestone, MonthDigest } from './journalIndex';
import { addDays, dayOfMonth, monthOf, yearOf, type Day, type Month } from './days';
import { compareText } from './memories';

/** The whole journal at a glance. */
export interface Overview {
  /** Every month with a memory or a capsule, oldest first. */
  months: ReadonlyMap<Month, MonthDigest>;
  firsts: Partial<Record<Milestone, Day>>;
  capsules: CapsuleDigest[];
  pending: number;
}

function combine(a: MonthDigest, b: MonthDigest): MonthDigest {
  const backdated = { ...a.backdated };
  for (const [day, bits] of Object.entries(b.backdated))
    backdated[day] = (backdated[day] ?? 0) | bits;
  return { count: a.count + b.count, captured: a.captured | b.captured, backdated };
}

export function overviewOf(index: JournalIndex): Overview {
  const months = new Map<Month, MonthDigest>();
  const firsts: Overview['firsts'] = {};
  const capsules: CapsuleDigest[] = [];
  let pending = 0;
  for (const file of Object.values(index)) {
    pending += file.pending;
    capsules.push(...file.capsules);
    for (const [month, digest] of Object.entries(file.months)) {
      const known = months.get(month);
      months.set(month, known ? combine(known, digest) : digest);
    }
    for (const [milestone, day] of Object.entries(file.firsts) as [Milestone, Day][]) {
      if (day < (firsts[milestone] ?? '~')) firsts[milestone] = day;
    }
  }
  return {
    months: new Map([...months].sort(([a], [b]) => compareText(a, b))),
    firsts,
    capsules,
    pending,
  };
}

/** Days with any memory other than a capsule. */
export function writtenDays({ captured, backdated }: MonthDigest): DayBits {
  return Object.values(backdated).reduce((all, bits) => all | bits, captured);
}

export const hasDay = (bits: DayBits, day: number): boolean => ((bits >> (day - 1)) & 1) === 1;

export function daysIn(month: Month, bits: DayBits): Day[] {
  const days: Day[] = [];
  for (let day = 1; bits >>> (day - 1); day++) {
    if (hasDay(bits, day)) days.push(`${month}-${String(day).padStart(2, '0')}`);
  }
  return days;
}

export function isWritten({ months }: Overview, day: Day): boolean {
  const digest = months.get(monthOf(day));
  return digest !== undefined && hasDay(writtenDays(digest), dayOfMonth(day));
}

/** Today's date in each earlier year that has a memory on it, latest first. */
export function anniversaries(overview: Overview, today: Day): Day[] {
  // In a year without it, February 29 comes round on the 28th.
  const isLastOfFebruary = addDays(today, 1).endsWith('03-01');
  const dates = new Set([...(isLastOfFebruary ? ['-29'] : []), today.slice(7)]);
  return [...overview.months.keys()]
    .filter((month) => yearOf(month) < yearOf(today) && month.endsWith(today.slice(4, 7)))
    .reverse()
    .flatMap((month) => [...dates].map((date) => month + date))
    .filter((day) => isWritten(overview, day));
}
