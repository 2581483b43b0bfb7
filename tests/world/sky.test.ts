import { skyAt } from '@core/sky';
import { SKY_PALETTES } from '@/world/sky/palettes';
import { planSky } from '@/world/sky/planSky';

const SIZES = [
  [195, 44],
  [130, 120],
  [130, 281],
];

test.each(SIZES)(
  'a %i by %i sky is painted all over, with its sun or moon in view',
  (width, height) => {
    for (let hour = 0; hour < 24; hour++) {
      const { backdrop, disc } = planSky(skyAt(new Date(2027, 0, 6, hour, 45)), width, height);
      expect(backdrop.cells.includes(-1)).toBe(false);
      expect(disc.y - disc.radius).toBeGreaterThanOrEqual(0);
      expect(disc.x + disc.radius).toBeLessThan(width);
    }
  },
);

test('the sun climbs until midday and then sinks', () => {
  const [dawn, morning, noon, evening] = [6, 9, 13, 19].map(
    (hour) => planSky(skyAt(new Date(2027, 0, 6, hour)), 130, 120).disc.y,
  );
  expect(morning).toBeLessThan(dawn);
  expect(noon).toBeLessThan(morning);
  expect(evening).toBeGreaterThan(noon);
});

test.each([
  [0, false, false],
  [0.25, false, true],
  [0.5, true, true],
  [0.75, true, false],
])(
  'at phase %d the moon is lit on the left: %s, and on the right: %s',
  (moonPhase, left, right) => {
    const { backdrop, disc } = planSky({ light: 'night', progress: 0.5, moonPhase }, 130, 120);
    const isLit = (x) => Object.values(SKY_PALETTES.night.disc).includes(backdrop.at(x, disc.y));
    expect([isLit(disc.x - 5), isLit(disc.x + 5)]).toEqual([left, right]);
  },
);
