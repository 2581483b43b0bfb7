import { clockFaceOf, readClockFace } from '@core/reminders';

test.each([
  ['12', '30', 'am', '00:30'],
  ['12', '30', 'pm', '12:30'],
  ['09', '', 'am', '09:00'],
  ['09', '5', 'pm', '21:05'],
  ['21', '15', 'am', '21:15'],
  ['0', '00', 'pm', '00:00'],
  ['12', '00', null, '12:00'],
  ['۲۱', '٣٠', null, '21:30'],
  ['24', '00', null, null],
  ['7', '60', 'am', null],
  ['', '30', 'am', null],
  ['-1', '00', null, null],
  ['7.', '00', 'pm', null],
])('%s:%s %s is %s', (hour, minute, half, time) => {
  expect(readClockFace({ hour, minute, half })).toBe(time);
});

test('every minute of the day reads back as itself, on both clocks', () => {
  const times = Array.from({ length: 1440 }, (_, minute) =>
    new Date(minute * 60_000).toISOString().slice(11, 16),
  );
  for (const uses24Hours of [true, false])
    expect(times.map((time) => readClockFace(clockFaceOf(time, uses24Hours)))).toEqual(times);
});
