// Checks days and years that come from outside.
import { z } from 'zod';
import { toDay, yearOf, type Day } from './days';

const FIRST_YEAR = 1000;
const LAST_YEAR = 9999;

export const daySchema = z.iso.date().refine((day) => yearOf(day) >= FIRST_YEAR);
export const yearSchema = z.int().min(FIRST_YEAR).max(LAST_YEAR);

/** Reads a date typed year first, with any separator. Null if it is not a real date. */
export function readTypedDay(text: string): Day | null {
  const parts = /^(\d{4})(?:[-/. ]+(\d\d?)[-/. ]+(\d\d?)|(\d\d)(\d\d))$/.exec(text.trim());
  const [year, month, day] = parts?.slice(1).filter(Boolean).map(Number) ?? [];
  return (parts && daySchema.safeParse(toDay(year!, month!, day!)).data) ?? null;
}
