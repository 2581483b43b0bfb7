import { execFileSync } from 'node:child_process';
import { PNG } from 'pngjs';
import { castBetween } from '@core/chapters';
import { STARTING_LOOK } from '@core/looks';
import { seasonOf } from '@core/seasons';
import { encodePng, GifWriter } from '@/life/keepsake/encode';
import { fullestDay } from '@/life/keepsake/groupPhoto';
import { MOMENTS, momentsOf } from '@/life/keepsake/moments';
import { LOOP, yearLoop } from '@/life/keepsake/yearLoop';
import { channels } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { check, ids, tellingFrom, tellings, YEAR } from './walks';

const keptOf = (telling) => ({
  ...telling,
  avatar: { id: 'avatar', look: STARTING_LOOK, hatsByYear: {} },
  place: 'forest',
  hemisphere: 'north',
});

const decoded = (file: Uint8Array) =>
  execFileSync(
    'ffmpeg',
    '-v error -i - -fps_mode passthrough -f rawvideo -pix_fmt rgb24 -'.split(' '),
    { input: file },
  );

const enlarged = (picture: Pixels, scale: number) =>
  Array.from({ length: picture.width * picture.height * scale ** 2 }, (_, at) => {
    const stride = picture.width * scale;
    return channels(picture.at((at % stride) / scale, Math.floor(at / stride) / scale));
  }).flat();

function gradient(colours: number): Pixels {
  const picture = new Pixels(20, 20);
  picture.cells.forEach((_, at) => (picture.cells[at] = 0x204000 + (at % colours) * 2));
  return picture;
}

test('a picture has every season, in order, and a hard day only when asked', () => {
  check(tellings, (telling) => {
    const moments = momentsOf(keptOf(telling), false);
    const days = moments.map(({ day }) => day);
    expect(days).toHaveLength(MOMENTS);
    expect(days).toEqual([...days].sort());
    expect(new Set(days.map((day) => seasonOf(day, 'north'))).size).toBe(4);
    expect(moments.filter(({ told }) => told?.tone === 'heavy')).toEqual([]);
  });
  const kept = keptOf(tellingFrom([], [{ day: 40, motif: 'loss', tone: 'heavy' }]));
  expect(momentsOf(kept, true).flatMap(({ told }) => told?.motif ?? [])).toEqual(['loss']);
});

test('a year that has just begun is pictured only as far as today', () => {
  const kept = keptOf(tellingFrom([{ start: 90 }], [{ day: 200 }], `${YEAR}-01-01`));
  expect(momentsOf(kept, true)).toEqual(Array(MOMENTS).fill({ day: `${YEAR}-01-01` }));
  expect(fullestDay(kept).company).toEqual([]);
});

test('the group photo has only people who were there on one day', () => {
  check(tellings, (telling) => {
    const { day, company } = fullestDay(keptOf(telling));
    expect(ids(company)).toEqual(ids(castBetween(telling.people, day, day)));
  });
  const overlapping = tellingFrom([{ start: 0, length: 60 }, { start: 50 }], []);
  expect(fullestDay(keptOf(overlapping)).company).toHaveLength(2);
});

test('the loop lasts about ten seconds, and no word or name changes a pixel of it', () => {
  const [plain, secret] = ['Cake.', 'A secret.'].map((body) => {
    const memory = { day: 70, body, title: body, motif: 'birthday', tone: 'plain' };
    return [...yearLoop(keptOf(tellingFrom([{ name: body }], [memory])), true)];
  });
  expect(Math.round((plain.length * LOOP.frameMs) / 1000)).toBe(10);
  const bytesOf = (frames) => Buffer.concat(frames.map(({ cells }) => Buffer.from(cells.buffer)));
  expect(bytesOf(plain).equals(bytesOf(secret))).toBe(true);
});

test('another program reads the files back as whole pixels, in their exact colours', () => {
  const frames = [gradient(3), gradient(256)];
  const gif = new GifWriter(3, 80);
  frames.forEach((frame) => gif.add(frame));
  expect([...decoded(gif.finish())]).toEqual(frames.flatMap((frame) => enlarged(frame, 3)));
  const { data } = PNG.sync.read(Buffer.from(encodePng(frames[1], 2)));
  expect([...data].filter((_, at) => at % 4 < 3)).toEqual(enlarged(frames[1], 2));
});

test('a frame with more colours than a GIF holds takes the nearest for the rarest', () => {
  const gif = new GifWriter(1, 80);
  gif.add(gradient(260));
  const wanted = enlarged(gradient(260), 1);
  const errors = [...decoded(gif.finish())].map((value, at) => Math.abs(value - wanted[at]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});
