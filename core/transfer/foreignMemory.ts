// What the entries of every other journal have in common on their way to being memories.
import { checksumOf } from '../checksum';
import { yearOf, type Day } from '../days';
import { LIMITS } from '../limits';
import type { Arrival } from './archiveLayout';
import type { Fault } from './rows';

/** An earlier year is a slip of the finger or another calendar's, such as the Persian 1402. */
const EARLIEST_YEAR = 1600;

/** A part of an entry that did not arrive with it. */
export type Gap = 'photo' | 'video' | 'audio' | 'attachment' | 'timeZone' | 'creationDate';

export type Outcome =
  { arrival: Arrival; gaps?: Gap[] } | { fault: Fault; date?: Day; gaps?: Gap[] };

export function faultOfDate(date: Day, today: Day): Fault | undefined {
  return date > today ? 'futureDate' : yearOf(date) < EARLIEST_YEAR ? 'earlyDate' : undefined;
}

export const isTooLong = (title: string, body: string): boolean =>
  body.length > LIMITS.body || title.length > LIMITS.title;

/** Ids follow from the content, so that importing a file again, on any device, adds nothing. */
export function idMaker(): (date: Day, title: string, body: string) => string {
  const timesSeen = new Map<string, number>();
  return (date, title, body) => {
    const sums = [checksumOf(body, 0), checksumOf(title, body.length)];
    const content = [date, ...sums.map((sum) => sum.toString(36))].join('-');
    const repeat = timesSeen.get(content) ?? 0;
    timesSeen.set(content, repeat + 1);
    return `${content}-${repeat}`;
  };
}
