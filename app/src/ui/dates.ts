// Days are formatted in UTC, so that no time zone can shift them.
import { DateTime } from 'luxon';
import { addDays, yearOf, type Day } from '@core/days';
import { t } from '@/strings';

const format = (day: Day, pattern: string): string =>
  DateTime.fromISO(day, { zone: 'utc', locale: 'en-US' }).toFormat(pattern);

/** Jan 4, 2027 */
export const formatDay = (day: Day): string => format(day, 'LLL d, yyyy');
/** Jan 4 */
export const formatShortDay = (day: Day): string => format(day, 'LLL d');
/** Jan */
export const formatShortMonth = (day: Day): string => format(day, 'LLL');
/** Monday, January 4, 2027 */
export const formatLongDay = (day: Day): string => format(day, 'cccc, LLLL d, yyyy');
export const formatWeekday = (day: Day): string => format(day, 'cccc');
/** `month` is 1 for January. */
export const formatMonthName = (month: number): string =>
  format(`2000-${String(month).padStart(2, '0')}-01`, 'LLLL');

export function formatRecentDay(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (day === addDays(today, -1)) return t('common.yesterday');
  return format(day, yearOf(day) === yearOf(today) ? 'ccc, LLL d' : 'ccc, LLL d, yyyy');
}

/** 0:20 */
export function formatDuration(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
