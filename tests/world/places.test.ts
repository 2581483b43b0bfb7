import { PLACES } from '@core/looks';
import { SEASONS } from '@core/seasons';
import { CLEAR, isGlowing } from '@/world/pixels/colour';
import { STAGE, STRIP, TILE_WIDTH } from '@/world/places/place';
import { drawPostcard } from '@/world/places/postcard';
import { openingX, sceneryOf } from '@/world/places/scenery';
import { groundOf } from '@/world/places/surroundings';
import { passerBy } from '@/world/places/terrain/passersBy';
import { SNOW } from '@/world/places/terrain/seasonal';
import { seasonalFall } from '@/world/weather/falls';

const SIZES = { stage: { ...STAGE, feet: STAGE.walkTop }, strip: STRIP };
const SCENES = PLACES.flatMap((place) => [
  [place, 'stage'],
  [place, 'strip'],
]);
const SETTINGS = SEASONS.flatMap((season) =>
  [false, true].map((night) => ({ season, night, year: 2024 })),
);

function postcard(place, size, season, year = 2024, groundX = 0) {
  const { width, height } = SIZES[size];
  const sky = { light: 'day', progress: 0.5, moonPhase: 0 } as const;
  return drawPostcard(
    { place, hemisphere: 'north', year, sky, width, height },
    season,
    size,
    groundX,
  );
}

/** The share of the pixels that differ. */
const unlike = (a, b) =>
  a.cells.filter((colour, at) => colour !== b.cells[at]).length / a.cells.length;

/** How many rows change colour between column `x` and the one before it. */
function changesAt({ cells, width }, x) {
  let changes = 0;
  for (let row = 0; row < cells.length; row += width) {
    if (cells[row + x] !== cells[row + ((x + width - 1) % width)]) changes++;
  }
  return changes;
}

describe.each(SCENES)('%s as a %s', (place, size) => {
  const { height, feet } = SIZES[size];

  test('has three depths or more, from far to the ground', () => {
    const speeds = sceneryOf(place, size, SETTINGS[0]).layers.map(({ speed }) => speed);
    expect(new Set(speeds).size).toBeGreaterThanOrEqual(3);
    expect(speeds).toEqual([...speeds].sort((a, b) => a - b));
    expect(speeds.at(-1)).toBe(1);
  });

  test.each(SETTINGS)('is whole in $season (night: $night)', (setting) => {
    const { layers, beams } = sceneryOf(place, size, setting);
    const ground = layers.at(-1).tile;
    expect(ground.crop(0, feet, TILE_WIDTH, height - feet).cells.includes(CLEAR)).toBe(false);

    for (const { tile } of layers) {
      const inside = Array.from({ length: TILE_WIDTH - 1 }, (_, x) => changesAt(tile, x + 1));
      expect(changesAt(tile, 0)).toBeLessThanOrEqual(Math.max(...inside));
    }

    const movers = layers.flatMap((layer) => layer.movers);
    const moves = movers.some(({ frames, drift }) => frames.length > (drift ? 0 : 1));
    expect(moves || !!seasonalFall(place, setting)).toBe(true);
    for (const { frames } of movers) {
      expect(new Set(frames.map((frame) => `${frame.width}x${frame.height}`)).size).toBe(1);
    }

    // Lamplight lies on the path, and reaches the legs of those who walk there.
    const lights = (picture) =>
      picture
        .crop(0, feet, TILE_WIDTH, 3)
        .cells.some((colour) => colour !== CLEAR && isGlowing(colour));
    expect(!!beams && lights(beams) && lights(ground)).toBe(setting.night);
  });

  test('looks different in each season', () => {
    const pictures = SEASONS.map((season) => postcard(place, size, season));
    pictures.forEach((picture, at) => {
      for (const other of pictures.slice(at + 1))
        expect(unlike(picture, other)).toBeGreaterThan(0.03);
    });
  });
});

test.each(PLACES)('the sky over the %s has other clouds in each season', (place) => {
  const skies = SEASONS.map((season) => {
    const { tile } = sceneryOf(place, 'stage', { season, night: false, year: 2024 }).layers[0];
    const high = tile.crop(0, 0, TILE_WIDTH, tile.height - STAGE.height + 30);
    return high.cells.map((colour) => Number(colour === CLEAR)).join('');
  });
  expect(new Set(skies).size).toBe(SEASONS.length);
});

test.each(['desert', 'grassland', 'beach', 'office'] as const)(
  'no snow lies in the %s',
  (place) => {
    const ground = sceneryOf(place, 'stage', {
      season: 'winter',
      night: false,
      year: 2024,
    }).layers.at(-1).tile;
    expect(ground.cells.includes(SNOW.base)).toBe(false);
    expect(groundOf(place, 'winter')).not.toBe('snow');
  },
);

test.each(['desert', 'grassland', 'beach'] as const)(
  'nothing falls on the %s in winter',
  (place) => {
    expect(seasonalFall(place, { season: 'winter', night: false })).toBeUndefined();
  },
);

test.each(PLACES)(
  'two years running in the %s open on other land and other passers-by',
  (place) => {
    for (const year of [1999, 2024, 2025]) {
      const [first, second] = [year, year + 1].map((one) =>
        postcard(place, 'stage', 'winter', one, openingX(one)),
      );
      expect(unlike(first, second)).toBeGreaterThan(0.3);
      const [early, late] = [year, year + 1].map((one) =>
        sceneryOf(place, 'stage', { season: 'winter', night: false, year: one }).layers.flatMap(
          ({ movers }) => movers.map(({ x, y, drift }) => [x, y, drift]),
        ),
      );
      expect(late).not.toEqual(early);
    }
  },
);

test.each([
  ['geese', false],
  ['balloon', false],
  ['airliner', true],
] as const)('the %s can be seen by day (by night: %s)', (flier, byNight) => {
  const { frames } = passerBy(flier, 0, 20);
  expect(frames(false, 'summer')).not.toHaveLength(0);
  expect(frames(true, 'summer').length > 0).toBe(byNight);
});

test('the office is one room from its floor to the top of a tall screen', () => {
  const { layers } = sceneryOf('office', 'stage', SETTINGS[0]);
  const { tile } = layers.find(({ indoors }) => indoors);
  expect(tile.height).toBeGreaterThan(200);
  expect(tile.crop(0, 0, 1, tile.height - STAGE.height + 90).cells.includes(CLEAR)).toBe(false);
});
