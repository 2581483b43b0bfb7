// The list is read directly, because `t` would translate all of it at every call.
import { dayNumber, monthOf, type Day } from '@core/days';
import { daysIn, type Overview } from '@core/overview';
import { isCaptured } from '@core/streaks';
import en from '@/strings/en';

const { questions } = en.capture;
/** The list begins with this many that anyone can answer without thinking. */
const EASY = 14;

function countFirstDays({ months }: Overview, before: Day): number {
  let count = 0;
  for (const [month, { captured }] of months) {
    if (count >= EASY) break;
    if (captured) count += daysIn(month, captured).filter((day) => day < before).length;
  }
  return count;
}

/** The easy ones in turn, and then one for each date. A day that is captured asks something new. */
export function questionFor(day: Day, overview: Overview): string {
  const earlier = countFirstDays(overview, day);
  const first = earlier < EASY ? earlier : dayNumber(day);
  const further = isCaptured(overview, day) ? EASY + overview.months.get(monthOf(day))!.count : 0;
  return questions.at((first + further) % questions.length)!;
}

/** In the small hours, the evening's question still stands if nobody has answered it. */
export const questionNow = (today: Day, evening: Day | null, overview: Overview): string =>
  questionFor(evening && !isCaptured(overview, evening) ? evening : today, overview);

export const questionAfter = (question: string): string =>
  questions[(questions.indexOf(question) + 1) % questions.length]!;
