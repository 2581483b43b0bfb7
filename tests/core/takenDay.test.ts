import fc from 'fast-check';
import { photoDay, videoDay } from '@core/takenDay';
import { movieMadeAt, withExif } from '../fakes/mediaBytes';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const reader = (bytes) => async (offset, length) => bytes.subarray(offset, offset + length);

test.each([false, true])('a photo keeps its camera’s day (little-endian: %s)', async (little) => {
  expect(await photoDay(reader(withExif(JPEG, '2024:03:09 23:30:00', little)))).toBe('2024-03-09');
  expect(await photoDay(reader(withExif(JPEG, '2024:03:10 00:30:00', little)))).toBe('2024-03-10');
});

test('a video is read on the local calendar', async () => {
  expect(await videoDay(reader(movieMadeAt(new Date(2024, 2, 9, 23, 30))))).toBe('2024-03-09');
  expect(await videoDay(reader(movieMadeAt(new Date(2024, 2, 10, 0, 30))))).toBe('2024-03-10');
});

test('a file that knows no time has no day', async () => {
  expect(await photoDay(reader(JPEG))).toBeNull();
  expect(await photoDay(reader(withExif(JPEG, '0000:00:00 00:00:00')))).toBeNull();
  expect(await videoDay(reader(movieMadeAt(new Date(Date.UTC(1904, 0, 1)))))).toBeNull();
  expect(await videoDay(reader(Buffer.alloc(100)))).toBeNull();
});

test('a file that is cut off gives its day or none', async () => {
  const photo = withExif(JPEG, '2024:03:19 12:00:00');
  const movie = movieMadeAt(new Date(2024, 2, 19, 12));
  await fc.assert(
    fc.asyncProperty(fc.nat(110), async (cut) => {
      expect(['2024-03-19', null]).toContain(await photoDay(reader(photo.subarray(0, cut))));
      expect(['2024-03-19', null]).toContain(await videoDay(reader(movie.subarray(0, -cut))));
    }),
    { seed: 9, numRuns: 400 },
  );
});
