import type { Day, Month } from './days';
import type { CapsuleDigest, DayBits, JournalIndex, Milestone, MonthDigest } from './journalIndex';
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

export const hasDay = (bits: DayBits, dayOfMonth: number): boolean =>
  ((bits >> (dayOfMonth - 1)) & 1) === 1;

export function daysIn(month: Month, bits: DayBits): Day[] {
  const days: Day[] = [];
  for (let day = 1; bits >>> (day - 1); day++) {
    if (hasDay(bits, day)) days.push(`${month}-${String(day).padStart(2, '0')}`);
  }
  return days;
}
