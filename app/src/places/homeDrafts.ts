// Earlier homes as they are being typed, and what stands in the way of saving them.
import { z } from 'zod';
import { placeSchema } from '@core/looks';
import { idSchema, type Residence } from '@core/records';

const homeDraftSchema = z.object({
  id: idSchema,
  place: placeSchema,
  start: z.string(),
  end: z.string(),
});
export const placesDraftSchema = z.object({
  currentPlace: placeSchema,
  homes: z.array(homeDraftSchema),
});

export type HomeDraft = z.infer<typeof homeDraftSchema>;
export type PlacesDraft = z.infer<typeof placesDraftSchema>;

export interface YearRange {
  earliest: number;
  latest: number;
}

export type YearProblem = 'missing' | 'notAYear' | 'tooEarly' | 'future' | 'beforeStart';
export type DraftProblems = { start?: YearProblem; end?: YearProblem };

export function toDraft({ id, place, startYear, endYear }: Residence): HomeDraft {
  return { id, place, start: String(startYear), end: String(endYear ?? '') };
}

/** Keyboards for Chinese and Japanese may type wide digits. */
const tidied = (typed: string): string => typed.normalize('NFKC').trim();

function readYear(typed: string, { earliest, latest }: YearRange): number | YearProblem {
  const digits = tidied(typed);
  if (digits === '') return 'missing';
  if (!/^\d{4}$/.test(digits)) return 'notAYear';
  const year = Number(digits);
  if (year < earliest) return 'tooEarly';
  return year > latest ? 'future' : year;
}

export function readDraft(
  { id, place, ...typed }: HomeDraft,
  range: YearRange,
): { residence?: Residence; problems: DraftProblems } {
  const startYear = readYear(typed.start, range);
  const endYear = tidied(typed.end) === '' ? null : readYear(typed.end, range);
  if (typeof startYear === 'string' || typeof endYear === 'string') {
    const problemIn = (year: typeof endYear): YearProblem | undefined =>
      typeof year === 'string' ? year : undefined;
    return { problems: { start: problemIn(startYear), end: problemIn(endYear) } };
  }
  if (endYear !== null && endYear < startYear) return { problems: { end: 'beforeStart' } };
  return { residence: { id, place, startYear, endYear }, problems: {} };
}

export function withReplaced(
  homes: HomeDraft[],
  id: string,
  replacements: HomeDraft[],
): HomeDraft[] {
  return homes.flatMap((home) => (home.id === id ? replacements : home));
}
