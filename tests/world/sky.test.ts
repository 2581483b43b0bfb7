import { PLACES } from '@core/looks';
import { SEASONS } from '@core/seasons';
import { skyAt } from '@core/sky';
import { channels, CLEAR } from '@/world/pixels/colour';
import { sceneryOf } from '@/world/places/scenery';
import { moonRoad } from '@/world/sky/moonRoad';
import { SKY_PALETTES } from '@/world/sky/palettes';
import { planSky } from '@/world/sky/planSky';
import { turnsOf } from '@/world/stage/climate';
import { paintStage } from '@/world/stage/stageFilm';
import { walkOf, YEAR } from './walks';

const HERE = { place: 'beach', hemisphere: 'north', season: 'summer' } as const;
const at = (hour, minute = 0) => skyAt(new Date(2027, 0, 6, hour, minute));
const nightOf = (moonPhase, progress = 0.5) => ({ light: 'night', progress, moonPhase }) as const;

test.each([
  [195, 44],
  [130, 120],
  [130, 281],
])('a %i by %i sky is washed all over, with its sun or moon in view', (width, height) => {
  for (let hour = 0; hour < 24; hour++) {
    const place = PLACES[hour % PLACES.length];
    const { wash, disc } = planSky(at(hour, 45), width, height, { ...HERE, place });
    expect(wash.filter((colour) => colour >= 0)).toHaveLength(height);
    expect(disc.y - disc.radius).toBeGreaterThanOrEqual(0);
    expect(disc.x + disc.radius).toBeLessThan(width);
  }
});

test('the sun climbs until midday and then sinks', () => {
  const [dawn, morning, noon, evening] = [6, 9, 13, 19].map(
    (hour) => planSky(at(hour), 130, 120, HERE).disc.y,
  );
  expect(morning).toBeLessThan(dawn);
  expect(noon).toBeLessThan(morning);
  expect(evening).toBeGreaterThan(noon);
});

test.each([
  [0, 'north', false, false],
  [0.25, 'north', false, true],
  [0.25, 'south', true, false],
  [0.5, 'north', true, true],
  [0.75, 'north', true, false],
  [0.75, 'south', false, true],
] as const)(
  'at phase %d in the %s, the moon is lit on the left: %s, and on the right: %s',
  (phase, hemisphere, left, right) => {
    const { luminary, disc } = planSky(nightOf(phase), 130, 120, { ...HERE, hemisphere });
    const { pixels, x, y } = luminary;
    const isLit = (offset) =>
      Object.values(SKY_PALETTES.night.disc).includes(pixels.at(disc.x + offset - x, disc.y - y));
    expect([isLit(-5), isLit(5)]).toEqual([left, right]);
  },
);

test.each([13, 23])('at %i:00 no two places have the same sky', (hour) => {
  const skies = PLACES.map((place) => planSky(at(hour), 130, 185, { ...HERE, place }).wash.join());
  expect(new Set(skies).size).toBe(PLACES.length);
});

test.each([13, 23])('at %i:00 each season has its own colours and its own sun or moon', (hour) => {
  const skies = SEASONS.map((season) => planSky(at(hour), 130, 185, { ...HERE, season }));
  expect(new Set(skies.map(({ wash }) => wash.join())).size).toBe(SEASONS.length);
  const middles = skies.map(({ luminary }) => luminary.pixels.cells.join());
  expect(new Set(middles).size).toBe(SEASONS.length);
});

test('the sky turns with the walk, a little in each frame', () => {
  const walk = walkOf(
    ['08-20', '09-10'].map((day) => ({ day: `${YEAR}-${day}`, company: [], stayMs: 2000 })),
  );
  const staging = { ...HERE, walk, year: YEAR, sky: at(13), width: 130, height: 185 };
  const { from } = turnsOf(walk, 'north')[1];
  const blues = Array.from(
    { length: 14 },
    (_, step) => channels(paintStage(staging, from + (step - 1) * 100).at(0, 0))[2],
  );
  const whole = Math.abs(blues.at(-1) - blues[0]);
  const steps = blues.slice(1).map((blue, step) => Math.abs(blue - blues[step]));
  expect(whole).toBeGreaterThan(20);
  expect(Math.max(...steps)).toBeLessThan(whole / 4);
});

test.each([0, -1])('layer %i takes the colours of dawn and dusk', (layer) => {
  const tiles = ([undefined, 'dawn', 'dusk'] as const).map((twilight) =>
    sceneryOf('beach', 'stage', { season: 'summer', night: false, twilight, year: YEAR })
      .layers.at(layer)
      .tile.cells.join(),
  );
  expect(new Set(tiles).size).toBe(3);
});

test.each(SEASONS)('the %s night leaves the upper left to the memorial star', (season) => {
  for (const place of ['neighborhood', 'sportsField', 'cityPark'] as const) {
    const { pixels, y } = planSky(at(23), 130, 243, { ...HERE, place, season }).sight;
    expect(pixels.crop(0, -y, 38, 90).cells.every((colour) => colour === CLEAR)).toBe(true);
  }
});

test('the moon is mirrored straight below itself, unless it is new', () => {
  const roadOf = (sky) => moonRoad(sky, planSky(sky, 130, 120, HERE).disc, [60, 80]);
  for (const sky of [nightOf(0.5, 0.1), nightOf(0.3, 0.9)]) {
    const { pixels, x } = roadOf(sky);
    expect(x + (pixels.width >> 1)).toBe(planSky(sky, 130, 120, HERE).disc.x);
  }
  expect(roadOf(nightOf(0))).toBeUndefined();
  expect(roadOf(at(13))).toBeUndefined();
});
