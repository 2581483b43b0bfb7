// Years and rough days as people type them.
import { type Day } from './days';
import { readTypedDay } from './dayInput';

export interface YearRange {
  earliest: number;
  latest: number;
}

export type YearProblem = 'missing' | 'notAYear' | 'tooEarly' | 'future';

/** Keyboards for Chinese and Japanese may type wide digits. */
const tidied = (typed: string): string => typed.normalize('NFKC').trim();

export function readYear(typed: string, { earliest, latest }: YearRange): number | YearProblem {
  const digits = tidied(typed);
  if (digits === '') return 'missing';
  if (!/^\d{4}$/.test(digits)) return 'notAYear';
  const year = Number(digits);
  if (year < earliest) return 'tooEarly';
  return year > latest ? 'future' : year;
}

export const readOptionalYear = (typed: string, range: YearRange): number | YearProblem | null =>
  tidied(typed) === '' ? null : readYear(typed, range);

/** A year or a month will do too: its first day, or its last that is not after `today`. */
export function readRoughDay(typed: string, edge: 'first' | 'last', today: Day): Day | null {
  const [, year, month] = /^(\d{4})(?:[-/. ]+(\d\d?))?$/.exec(tidied(typed)) ?? [];
  if (!year) return readTypedDay(tidied(typed));
  const first = readTypedDay(`${year}-${month ?? 1}-1`);
  if (!first || edge === 'first' || first > today) return first;
  const last = [31, 30, 29, 28]
    .map((day) => readTypedDay(`${year}-${month ?? 12}-${day}`))
    .find(Boolean)!;
  return last > today ? today : last;
}
