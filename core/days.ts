// A day is a calendar date, `YYYY-MM-DD`, with no time zone: travel and clock changes move nothing.

export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

const DAY_MS = 86_400_000;
/** The hour at which a late evening is over. */
const NIGHT_ENDS = 4;

export const yearOf = (day: Day | Month): number => Number(day.slice(0, 4));
export const monthOf = (day: Day): Month => day.slice(0, 7);
/** 1 for January. */
export const monthNumberOf = (day: Day | Month): number => Number(day.slice(5, 7));
export const dayOfMonth = (day: Day): number => Number(day.slice(8));

export function toDay(year: number, month: number, day: number): Day {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** The day that the device's calendar shows at this instant. */
export function localDay(instant: Date): Day {
  return toDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** The instant at which the device's clock shows this day and time. */
export function localInstant(day: Day, hour = 0, minute = 0): Date {
  return new Date(yearOf(day), monthNumberOf(day) - 1, dayOfMonth(day), hour, minute);
}

/** Days since 1970-01-01, for arithmetic. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;
const dayFromNumber = (number: number): Day => new Date(number * DAY_MS).toISOString().slice(0, 10);
export const addDays = (day: Day, count: number): Day => dayFromNumber(dayNumber(day) + count);

/** Until 04:00, the day whose evening it still is. */
export const eveningBefore = (now: Date): Day | null =>
  now.getHours() < NIGHT_ENDS ? addDays(localDay(now), -1) : null;

/** December 31, or `today` in a year that has not reached it. */
export const lastDayIn = (year: number, today: Day): Day =>
  year === yearOf(today) ? today : toDay(year, 12, 31);
