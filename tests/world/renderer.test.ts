import fc from 'fast-check';
import { CLEAR } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';
import { slicesOf } from '@/world/render/slices';
import { keyframesOf } from '@/world/render/take';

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
        expect(slice.width).toBeLessThanOrEqual(64);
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

/** Walks, holds, jumps and fades, as runs of equal moves. */
const anyPlacings = fc
  .array(
    fc.record({
      steps: fc.integer({ min: 1, max: 5 }),
      ticks: fc.integer({ min: 1, max: 3 }),
      across: fc.integer({ min: -2, max: 2 }),
      down: fc.integer({ min: -1, max: 1 }),
      opacity: fc.constantFrom(0, 0.5, 1, 1, 1),
    }),
    { minLength: 1 },
  )
  .map((runs) => {
    let [x, y] = [0, 0];
    return runs.flatMap(({ steps, ticks, across, down, opacity }) =>
      Array.from({ length: steps }, () =>
        Array(ticks).fill({ x: (x += across), y: (y += down), opacity }),
      ).flat(),
    );
  });

test('keyframes, played as CSS plays them, give the placing of every tick', () => {
  check(
    fc.property(anyPlacings, (placings) => {
      const keyframes = keyframesOf(placings);
      const played = placings.map((_, tick) => {
        const at = keyframes.findLastIndex((keyframe) => keyframe.tick <= tick);
        const [from, to = { ...from, tick: Infinity }] = keyframes.slice(at);
        const step = Math.floor(((tick - from.tick) * from.steps) / (to.tick - from.tick));
        const along = (name) => from[name] + ((to[name] - from[name]) * step) / from.steps;
        return { x: along('x'), y: along('y'), opacity: along('opacity') };
      });
      expect(played).toEqual(placings);
    }),
  );
});
