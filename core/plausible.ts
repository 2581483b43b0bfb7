// Which dates are more likely a slip of the finger, or a wrong clock, than the truth.
import { monthOf, yearOf, type Day, type Month } from './days';

const EARLIEST_USUAL_YEAR = 1900;
const LIFETIME = 100;
/** A clock is doubted when it is more years than this from every sign of the present. */
const MOST_YEARS_AWAY = 4;

/** A journal that goes back further than usual, such as an ancestor's, allows a lifetime before it. */
export function earliestPlausibleYear(months: Iterable<Month>): number {
  const [first] = months;
  const year = first ? yearOf(first) : Infinity;
  return year < EARLIEST_USUAL_YEAR ? year - LIFETIME : EARLIEST_USUAL_YEAR;
}

interface Known {
  /** The months that hold a memory, oldest first. */
  months: readonly Month[];
  /** When the account was made, by the server's clock. */
  joined: Day;
}

/** What to ask about before a memory is dated `day`. A month with a memory was asked about already. */
export function doubtAbout(
  day: Day,
  today: Day,
  { months, joined }: Known,
): 'clock' | 'year' | null {
  if (months.includes(monthOf(day))) return null;
  const latest = Math.max(yearOf(joined), yearOf(months.at(-1) ?? joined));
  const isClockOff =
    yearOf(today) < yearOf(joined) - MOST_YEARS_AWAY || yearOf(today) > latest + MOST_YEARS_AWAY;
  if (isClockOff && yearOf(day) === yearOf(today)) return 'clock';
  return yearOf(day) < earliestPlausibleYear(months) ? 'year' : null;
}
