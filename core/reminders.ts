import { addDays, localDay, localInstant, type Day } from './days';

/** iOS keeps 64 waiting notifications, and time capsules need their share. */
const DAYS_AHEAD = 30;

/** When the local clock shows this day and `HH:mm`. */
export function dueAt({ day, time }: { day: Day; time: string }): Date {
  return localInstant(day, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** A repeating alarm could not skip a captured day, so each day has a reminder of its own. */
export function reminderDays(now: Date, time: string, isNeedless: (day: Day) => boolean): Day[] {
  const first = dueAt({ day: localDay(now), time }) > now ? 0 : 1;
  return Array.from({ length: DAYS_AHEAD }, (_, at) => addDays(localDay(now), first + at)).filter(
    (day) => !isNeedless(day),
  );
}

/** A time as it is typed. `half` is null on a 24-hour clock. */
export interface ClockFace {
  hour: string;
  minute: string;
  half: 'am' | 'pm' | null;
}

export function clockFaceOf(time: string, uses24Hours: boolean): ClockFace {
  const [hour, minute] = time.split(':') as [string, string];
  if (uses24Hours) return { hour, minute, half: null };
  return { hour: String(Number(hour) % 12 || 12), minute, half: Number(hour) < 12 ? 'am' : 'pm' };
}

/** An Arabic or Persian keypad types digits of its own, whose codes end in their value. */
function readNumber(typed: string): number {
  const digits = typed
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** `HH:mm`, or null where no clock shows that. An hour such as 0 or 21 overrules `half`. */
export function readClockFace({ hour, minute, half }: ClockFace): string | null {
  const [hours, minutes] = [readNumber(hour), readNumber(minute.trim() || '0')];
  if (!(hours < 24 && minutes < 60)) return null;
  const needsHalf = half && hours >= 1 && hours <= 12;
  const ofDay = needsHalf ? (hours % 12) + (half === 'pm' ? 12 : 0) : hours;
  return [ofDay, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}
