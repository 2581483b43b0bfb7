import fc from 'fast-check';
import { CLEAR } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { TILE_WIDTH } from '@/world/places/place';
import { boundedCache } from '@/world/render/boundedCache';
import { endlessWalk, layerShift } from '@/world/render/camera';
import { slicesOf } from '@/world/render/slices';
import { pointsOf, shownDuring, stretchesOf, valueAt } from '@/world/render/timeline';

const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 });

test('the traced paths paint every pixel once, in its colour and inside its slice', () => {
  const anyRect = fc.tuple(
    fc.nat(299),
    fc.nat(9),
    fc.nat(200),
    fc.nat(6),
    fc.integer({ min: CLEAR, max: 3 }),
  );
  check(
    fc.property(fc.array(anyRect), (rects) => {
      const picture = new Pixels(300, 10);
      for (const rect of rects) picture.rect(...rect);
      const repainted = new Pixels(300, 10);
      let area = 0;
      for (const slice of slicesOf(picture)) {
        expect(slice.width).toBeLessThanOrEqual(128);
        const window = new Pixels(slice.width, slice.height);
        for (const { fill, outline } of slice.paths) {
          let [x, y] = [0, 0];
          for (const match of outline.matchAll(/m(-?\d+) (\d+)h(\d+)v(\d+)h-\3z/g)) {
            const [across, down, width, height] = match.slice(1).map(Number);
            [x, y] = [x + across, y + down];
            window.rect(x - slice.x, y - slice.y, width, height, parseInt(fill.slice(1), 16));
            area += width * height;
          }
        }
        repainted.draw(slice.x, slice.y, window);
      }
      expect(repainted.cells.join()).toBe(picture.cells.join());
      expect(area).toBe(picture.cells.filter((colour) => colour !== CLEAR).length);
    }),
  );
});

/** Walks, holds, jumps and backward moves. */
const anyCamera = fc
  .array(fc.tuple(fc.nat(5), fc.oneof(fc.constant(0), fc.integer({ min: -700, max: 700 }))), {
    minLength: 1,
  })
  .map((legs) => {
    const keys = [{ at: 0, x: 40 }];
    for (const [seconds, distance] of [...legs, [1, 0]]) {
      keys.push({ at: keys.at(-1).at + seconds * 1000, x: keys.at(-1).x + distance });
    }
    return { keys };
  });
const anyShare = fc.integer({ min: 1, max: 9972 }).map((part) => part / 9973);

test('a layer never slides past its tile, and shows the ground that the camera is on', () => {
  check(
    fc.property(anyCamera, anyShare, (camera, share) => {
      const time = camera.keys.at(-1).at * share;
      const shift = valueAt(layerShift(camera, 1), time, 1);
      expect(shift).toBeLessThanOrEqual(0);
      expect(shift).toBeGreaterThanOrEqual(-TILE_WIDTH);
      expect(Math.abs((valueAt(pointsOf(camera.keys, 'x'), time, 1) + shift) % TILE_WIDTH)).toBe(0);
    }),
  );
});

test('keyframes, played as CSS plays them, show the same whole pixels as a stopped clock', () => {
  check(
    fc.property(anyCamera, anyShare, ({ keys }, share) => {
      const points = pointsOf(keys, 'x');
      const duration = keys.at(-1).at;
      const stretches = stretchesOf(points, duration, 1);
      const offsets = stretches.map(({ offset }) => offset);
      expect(offsets).toEqual([...new Set(offsets)].sort((a, b) => a - b));
      expect([offsets[0], offsets.at(-1)]).toEqual([0, 1]);

      const next = offsets.findIndex((offset) => offset > share);
      const [from, to] = [stretches[next - 1], stretches[next]];
      const step = Math.floor(((share - from.offset) / (to.offset - from.offset)) * from.steps);
      const shown = from.value + ((to.value - from.value) * step) / from.steps;
      expect(Number.isInteger(shown)).toBe(true);
      expect(Math.abs(shown - valueAt(points, duration * share, 1))).toBeLessThanOrEqual(1);
    }),
  );
});

test.each([0.125, 0.25, 0.5, 1])('an endless walk loops unseen at speed %d', (speed) => {
  const shift = layerShift(endlessWalk(16), speed);
  expect([shift[0].value, shift.at(-1).value]).toEqual([0, -TILE_WIDTH]);
});

test('something shows only during its spans', () => {
  const points = pointsOf(
    shownDuring([
      [0, 100],
      [300, Infinity],
    ]),
    'opacity',
  );
  expect([0, 99, 100, 299, 300, 9999].map((time) => valueAt(points, time, 0))).toEqual([
    1, 1, 0, 0, 1, 1,
  ]);
});

test('a cache forgets what was used longest ago', () => {
  const cache = boundedCache(2);
  const made = [];
  for (const key of 'abacab') cache(key, () => made.push(key));
  expect(made.join('')).toBe('abcb');
});
