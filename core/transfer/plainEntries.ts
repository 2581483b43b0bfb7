// Entries that are a date and some words: a table's rows, Daylio's among them, or JSON objects.
import { localDay, localInstant, type Day } from '../days';
import { LIMITS } from '../limits';
import { buildMemory } from '../memories';
import { FIELD_NAMES, plainName } from './fieldNames';
import { faultOfDate, idMaker, isTooLong, type Outcome } from './foreignMemory';
import { fromDaylioNote } from './plainText';
import type { Fields } from './rows';
import { isWrittenDate, timeIn } from './writtenDates';

/** Which of a file's fields hold what, by their plain names. */
export interface Layout {
  date: string;
  texts: string[];
  hasMoods: boolean;
}

export const withPlainNames = (fields: Fields): Fields =>
  Object.fromEntries(Object.entries(fields).map(([name, value]) => [plainName(name), value]));

export const isBlank = (value: unknown): boolean =>
  value === undefined || value === null || value === '';
const firstOf = (fields: Fields, names: string[]): unknown =>
  names.map((name) => fields[name]).find((value) => !isBlank(value));

/** Spaces, or a script that has none. */
const isProse = (value: unknown): boolean =>
  typeof value === 'string' &&
  /\p{L}.? \S|[\u0e00-\u0eff\u3040-\u9fff]/u.test(value.slice(0, 200)) &&
  !isWrittenDate(value);

/** By the fields' names where it knows them, and else by what they hold. Undefined if neither tells. */
export function layoutOf(sample: Fields[]): Layout | undefined {
  const names = [...new Set(sample.flatMap(Object.keys))];
  const mostly = (test: (value: unknown) => boolean): string[] =>
    names.filter((name) => {
      const values = sample.map((fields) => fields[name]).filter((value) => !isBlank(value));
      return values.filter(test).length * 2 >= Math.max(1, values.length);
    });
  const has = (known: string[]): string[] => known.filter((name) => names.includes(name));

  const [named, dated] = [has(FIELD_NAMES.date), mostly(isWrittenDate)];
  // A "Day" column may hold weekdays or a count, beside the one that holds the dates.
  const date =
    named.find((name) => name.endsWith('date') || dated.includes(name)) ?? dated[0] ?? named[0];
  const hasMoods = has(['mood', 'activities']).length === 2;
  const isTitled = has(FIELD_NAMES.title).length > 0;
  const texts =
    has(FIELD_NAMES.text).length > 0
      ? FIELD_NAMES.text
      : mostly(isProse).filter(
          (name) =>
            ![...FIELD_NAMES.title, ...FIELD_NAMES.time, 'mood', 'activities'].includes(name),
        );
  return date && (texts.length > 0 || isTitled || hasMoods) ? { date, texts, hasMoods } : undefined;
}

/** Old Daylio files, and some spreadsheets, keep the year in a column of its own. */
export function writtenDateOf(fields: Fields, layout: Layout): unknown {
  const date = fields[layout.date];
  const { year, month } = fields;
  if (isBlank(date) || isBlank(year) || isWrittenDate(date)) return date;
  return [year, layout.date === 'day' ? month : '', date].join(' ');
}

const asText = (value: unknown): string | undefined =>
  typeof value === 'number' ? String(value) : typeof value === 'string' ? value : undefined;

function bodyOf(fields: Fields, { texts, hasMoods }: Layout): string {
  const parts = texts.map((name) => asText(fields[name]) ?? '');
  const words =
    asText(fields.body) || [...new Set(parts.filter((part) => part.trim()))].join('\n\n');
  if (!hasMoods) return words;
  const activities = [fields.activities]
    .flat()
    .flatMap((listed) => asText(listed)?.split('|') ?? []);
  const done = activities.map((activity) => activity.trim()).filter(Boolean);
  return (
    fromDaylioNote(words) || [asText(fields.mood), done.join(', ')].filter(Boolean).join(' · ')
  );
}

export function plainEntryReader(
  layout: Layout,
  now: Date,
): (fields: Fields, date: Day) => Outcome {
  const today = localDay(now);
  const idFor = idMaker();
  let position = 0;
  return (fields, date) => {
    const [title, body] = [
      asText(firstOf(fields, FIELD_NAMES.title) ?? ''),
      bodyOf(fields, layout),
    ];
    const fault = faultOfDate(date, today);
    if (fault) return { fault };
    if (title === undefined) return { fault: 'badTitle' };
    if (!body.trim() && !title.trim()) return { fault: 'noBody' };
    if (isTooLong(title, body)) return { fault: 'textTooLong' };

    // Entries of one day keep the order of their times, or else the order of the file.
    const time = timeIn(fields.time) ?? timeIn(fields[layout.date]);
    position++;
    const createdAt = time
      ? localInstant(date, ...time).getTime() + (position % 60_000)
      : now.getTime() - LIMITS.importLines + position;
    const id = idFor(date, title, body);
    const value = buildMemory(
      { id, kind: 'text', date, createdOn: today, title: title.trim(), body: body.trim() },
      new Date(createdAt),
    );
    return { arrival: { type: 'memory', id, value, origin: 'diary' } };
  };
}
