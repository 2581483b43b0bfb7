import { addDays, localDay, localInstant, type Day } from './days';

/** iOS keeps 64 waiting notifications, and time capsules need their share. */
const DAYS_AHEAD = 30;

/** When the local clock shows this day and `HH:mm`. */
export function dueAt({ day, time }: { day: Day; time: string }): Date {
  return localInstant(day, Number(time.slice(0, 2)), Number(time.slice(3)));
}

/** A repeating alarm could not skip a captured day, so each day has a reminder of its own. */
export function reminderDays(now: Date, time: string, isCaptured: (day: Day) => boolean): Day[] {
  const first = dueAt({ day: localDay(now), time }) > now ? 0 : 1;
  return Array.from({ length: DAYS_AHEAD }, (_, at) => addDays(localDay(now), first + at)).filter(
    (day) => !isCaptured(day),
  );
}
