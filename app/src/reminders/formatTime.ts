import { DateTime } from 'luxon';

/** `HH:mm` as the device's locale writes it. */
export const formatTime = (time: string): string =>
  DateTime.fromISO(time, { zone: 'utc' }).toLocaleString(DateTime.TIME_SIMPLE);

export const uses24Hours = (): boolean => formatTime('13:00').includes('13');
