import { moonPhaseAt, skyAt } from '@core/sky';

const at = (hour, minute) => skyAt(new Date(2027, 0, 6, hour, minute, 59));

test.each([
  [0, 0, 'night'],
  [5, 59, 'night'],
  [6, 0, 'dawn'],
  [6, 59, 'dawn'],
  [7, 0, 'day'],
  [18, 59, 'day'],
  [19, 0, 'dusk'],
  [19, 59, 'dusk'],
  [20, 0, 'night'],
])('at %i:%i local time it is %s', (hour, minute, light) => {
  expect(at(hour, minute).light).toBe(light);
});

test('the sun and the moon are each halfway at the middle of their watch', () => {
  expect([at(6, 0), at(13, 0), at(20, 0), at(1, 0)].map((sky) => sky.progress)).toEqual([
    0, 0.5, 0, 0.5,
  ]);
});

test('the sky stays the same within a quarter of an hour', () => {
  expect(at(9, 15)).toEqual(at(9, 29));
  expect(at(9, 29)).not.toEqual(at(9, 30));
});

// An eclipse of the sun needs a new moon, and an eclipse of the moon a full one.
test.each([
  ['1999-08-11T11:03Z', 0],
  ['2017-08-21T18:26Z', 0],
  ['2024-04-08T18:17Z', 0],
  ['2027-08-02T10:07Z', 0],
  ['2018-07-27T20:22Z', 0.5],
  ['2022-11-08T10:59Z', 0.5],
  ['2025-03-14T06:59Z', 0.5],
])('at the eclipse of %s the moon is within a day of phase %d', (instant, phase) => {
  const apart = Math.abs(moonPhaseAt(new Date(instant)) - phase);
  expect(Math.min(apart, 1 - apart) * 29.53).toBeLessThan(1);
});
