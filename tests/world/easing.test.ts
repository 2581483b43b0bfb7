import fc from 'fast-check';
import { asOneEasing } from '@/world/render/easing';
import { stretchesOf, valueAt } from '@/world/render/timeline';

/** CSS's `steps()` and `linear()`, as a browser reads them. */
function progressAt(easing, share) {
  const [, name, list] = /(\w+)\((.*)\)/.exec(easing);
  if (name === 'steps') return Math.floor(share * Number(list)) / Number(list);
  const stops = list.split(',').flatMap((stop) => {
    const [output, ...inputs] = stop.split(' ').map(parseFloat);
    return inputs.map((input) => ({ output, input: input / 100 }));
  });
  const at = stops.findLastIndex(({ input }) => input <= share);
  const [before, after] = [stops[at], stops[at + 1]];
  return (
    before.output +
    ((after.output - before.output) * (share - before.input)) / (after.input - before.input)
  );
}

test('as one easing, a motion is wherever its points say, at any time', () => {
  const legs = fc.array(fc.record({ ms: fc.nat(900), value: fc.integer({ min: -40, max: 40 }) }), {
    minLength: 1,
    maxLength: 6,
  });
  fc.assert(
    fc.property(legs, fc.constantFrom(0, 1), fc.nat(10_000), (planned, step, when) => {
      let at = 0;
      const points = [
        { at, value: 0 },
        ...planned.map(({ ms, value }) => ({ at: (at += ms), value })),
      ];
      fc.pre(at > 0);
      const time = (when % at) + Math.SQRT1_2 / 2;
      const { from, to, easing } = asOneEasing(stretchesOf(points, at, step));
      const shown = from + (to - from) * progressAt(easing, time / at);
      // A stretch that ends in a jump runs up to a quarter of a millisecond early.
      const allowed = [time, time + 0.25].map((instant) => valueAt(points, instant, step));
      expect(shown).toBeGreaterThan(Math.min(...allowed) - 1e-6);
      expect(shown).toBeLessThan(Math.max(...allowed) + 1e-6);
    }),
    { seed: 7, numRuns: 400 },
  );
});
