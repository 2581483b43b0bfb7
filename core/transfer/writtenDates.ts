// Dates as people and their programs write them. A time or an offset after one moves nothing.
import { Info } from 'luxon';
import { localDay, toDay, type Day } from '../days';
import { fold } from '../search';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** One day where the date is plain. Otherwise the real day that each order would give. */
export type Readings = Day | Partial<Record<DateOrder, Day>>;

const LONGEST_DATE = 100;
const DAY_MS = 86_400_000;
/** A spreadsheet counts days from the end of 1899. */
const SERIAL_OF_1970 = 25_569;
const TIME = /(?:t|\b)(\d\d?)(?::(\d\d)(?::\d\d(?:[.,]\d+)?)?\s*(?:([ap])\.?m\b)?|\s*([ap])\.?m\b)/;
/** What may follow a time: an offset, or a zone's name. */
const ZONE =
  /^\.?\s*(?:z\b|(?:utc|gmt)?\s*[+-]\d\d?:?(?:\d\d)?\b|[a-z]{1,3}[tc]\b)?(?:\s*[([].*[)\]])?/;
const FILLERS = new Set('st nd rd th er of the at on de 年 月 日 년 월 일'.split(' '));

let names: { months: string[][]; weekdays: string[] } | undefined;

/** In English, and in the device's language. */
function calendarNames(): NonNullable<typeof names> {
  const languages = [{ locale: 'en' }, {}];
  names ??= {
    months: languages.map((language) =>
      Info.monthsFormat('long', { ...language, outputCalendar: 'gregory' }).map(fold),
    ),
    weekdays: languages.flatMap((language) => Info.weekdays('long', language).map(fold)),
  };
  return names;
}

const abbreviates = (word: string, name: string): boolean =>
  word.length >= 3 && name.startsWith(word);

/** 0 if it names no month, or several. */
function monthNamed(word: string): number {
  const matching = calendarNames()
    .months.map((months) => months.flatMap((name, at) => (abbreviates(word, name) ? at + 1 : [])))
    .find(({ length }) => length === 1);
  return matching?.[0] ?? 0;
}

function realDay(year: string, month: string | number, day: string, thisYear: number): Day | null {
  if ((year.length !== 2 && year.length !== 4) || day.length > 2) return null;
  const inCentury = thisYear - ((thisYear - Number(year)) % 100);
  const parts = [year.length === 2 ? inCentury : Number(year), Number(month), Number(day)] as const;
  const date = new Date(Date.UTC(parts[0], parts[1] - 1, parts[2]));
  const isReal = date.getUTCMonth() === parts[1] - 1 && date.getUTCDate() === parts[2];
  return isReal && parts[0] >= 1000 ? toDay(...parts) : null;
}

/** A number alone is `20240309`, a spreadsheet's serial day, or seconds or milliseconds since 1970. */
function readNumber(digits: string, thisYear: number): Day | null {
  const whole = digits.split(/[.,]/)[0]!;
  const number = Number(whole);
  if (whole.length === 8)
    return realDay(whole.slice(0, 4), whole.slice(4, 6), whole.slice(6), thisYear);
  if (whole.length === 5)
    return new Date((number - SERIAL_OF_1970) * DAY_MS).toISOString().slice(0, 10);
  if (whole.length === 10) return localDay(new Date(number * 1000));
  return whole.length === 12 || whole.length === 13 ? localDay(new Date(number)) : null;
}

function readNumbers([a, b, c]: [string, string, string], thisYear: number): Readings | null {
  if (a.length === 4) return realDay(a, b, c, thisYear);
  const mayBeYearFirst = a.length === 2 && Number(a) <= thisYear % 100;
  const days = [
    realDay(c, b, a, thisYear),
    realDay(c, a, b, thisYear),
    mayBeYearFirst ? realDay(a, b, c, thisYear) : null,
  ];
  const real = DATE_ORDERS.flatMap((order, at) => (days[at] ? [[order, days[at]]] : []));
  return real.length > 0 ? Object.fromEntries(real) : null;
}

function withoutTime(text: string): string {
  const time = TIME.exec(text);
  if (!time) return text;
  return `${text.slice(0, time.index)} ${text.slice(time.index + time[0].length).replace(ZONE, '')}`;
}

/** Null if it is no real day. A year of two digits is the latest such up to `thisYear`. */
export function readingsOf(written: unknown, thisYear: number): Readings | null {
  if (typeof written !== 'string' && typeof written !== 'number') return null;
  if (String(written).length > LONGEST_DATE) return null;
  const text = withoutTime(fold(String(written))).trim();
  if (/^\d+([.,]\d+)?$/.test(text)) return readNumber(text, thisYear);

  const numbers = text.match(/\d+/g) ?? [];
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).filter((word) => !FILLERS.has(word));
  const month = words.map(monthNamed).findLast(Boolean);
  const isKnown = (word: string): boolean =>
    monthNamed(word) > 0 || calendarNames().weekdays.some((name) => abbreviates(word, name));
  if (!words.every(isKnown)) return null;
  if (!month) return numbers.length === 3 ? readNumbers(numbers as never, thisYear) : null;
  if (numbers.length !== 2) return null;
  const [day, year] = numbers[0]!.length === 4 ? numbers.reverse() : numbers;
  return realDay(year!, month, day!, thisYear);
}

/** For telling a column of dates from others, so a bare number does not count. */
export const isWrittenDate = (value: unknown): boolean =>
  typeof value === 'string' && Number.isNaN(Number(value)) && readingsOf(value, 2000) !== null;

/** The hour and minute in a date or a time, if it has them. */
export function timeIn(written: unknown): [hour: number, minute: number] | undefined {
  if (typeof written !== 'string' || written.length > LONGEST_DATE) return undefined;
  const [, hour, minute = 0, half, halfAlone] = TIME.exec(fold(written)) ?? [];
  if (!hour) return undefined;
  const meridiem = half ?? halfAlone;
  return [
    meridiem ? (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hour),
    Number(minute),
  ];
}

/** The day, if every order that gives one agrees on it. */
export function onlyDay(readings: Readings): Day | undefined {
  if (typeof readings === 'string') return readings;
  const [first, ...others] = Object.values(readings);
  return others.every((day) => day === first) ? first : undefined;
}

/** The orders under which every one of a file's dates is a real day. */
export function ordersLeft(
  orders: readonly DateOrder[],
  readings: Readings | null,
): readonly DateOrder[] {
  if (readings === null || typeof readings === 'string') return orders;
  return orders.filter((order) => readings[order]);
}
