// Turns the lines of another journal's export, `{ date, body, title? }`, into memories.
import { DateTime } from 'luxon';
import { checksumOf } from '../checksum';
import { localDay, readTypedDay, type Day } from '../days';
import { LIMITS } from '../limits';
import { buildMemory } from '../memories';
import type { Memory } from '../records';

export type DiaryFault =
  'notObject' | 'noDate' | 'badDate' | 'futureDate' | 'noBody' | 'badTitle' | 'textTooLong';

/** With the month spelled out, either order is plain. With numbers alone, only year first is. */
const SPELLED_DATES = ['d MMMM yyyy', 'd MMM yyyy', 'MMMM d yyyy', 'MMM d yyyy'];

/** The day as it is written: a time or an offset after it moves nothing. */
function readDate(date: string): Day | null {
  const written = date.trim().replace(/[T ]\d\d?:\d\d.*$/, '');
  const day = readTypedDay(written);
  if (day) return day;
  const words = written.replace(/[\s,.-]+/g, ' ');
  const spelled = SPELLED_DATES.map((format) =>
    DateTime.fromFormat(words, format, { zone: 'utc', locale: 'en-US' }),
  );
  return readTypedDay(spelled.find(({ isValid }) => isValid)?.toISODate() ?? '');
}

function fieldsOf(line: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(line).map(([name, value]) => [name.trim().toLowerCase(), value]),
  );
}

/** Ids follow from the content, so that importing a file again, on any device, adds nothing. */
export function diaryReader(now: Date): (line: unknown) => Memory | DiaryFault {
  const today = localDay(now);
  const timesSeen = new Map<string, number>();
  let position = 0;
  return (line) => {
    if (typeof line !== 'object' || line === null || Array.isArray(line)) return 'notObject';
    const fields = fieldsOf(line);
    const { body } = fields;
    const title = fields.title ?? '';
    if (fields.date === undefined || fields.date === null) return 'noDate';
    const date =
      typeof fields.date === 'string' && fields.date.length < 100 ? readDate(fields.date) : null;
    if (!date) return 'badDate';
    if (date > today) return 'futureDate';
    if (typeof title !== 'string') return 'badTitle';
    if (typeof body !== 'string' || !(body.trim() || title.trim())) return 'noBody';
    if (body.length > LIMITS.body || title.length > LIMITS.title) return 'textTooLong';

    const content = `${date}-${[checksumOf(body, 0), checksumOf(title, body.length)].map((sum) => sum.toString(36)).join('-')}`;
    const repeat = timesSeen.get(content) ?? 0;
    timesSeen.set(content, repeat + 1);
    // A millisecond apart, entries of one day keep the order that the file gave them.
    const createdAt = new Date(now.getTime() - LIMITS.importLines + position++);
    return buildMemory(
      { id: `${content}-${repeat}`, kind: 'text', date, createdOn: today, title, body },
      createdAt,
    );
  };
}
