import { join } from 'node:path';
import { toDay } from '@core/days';
import { PLACES, STARTING_LOOK, STARTING_PLACE, type PlaceId } from '@core/looks';
import { SEASONS, type Season } from '@core/seasons';
import { skyAt, type SkyState } from '@core/sky';
import { planWalk } from '@/world/chapter/planWalk';
import type { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { STAGE, STRIP, TILE_WIDTH } from '@/world/places/place';
import { drawPostcard } from '@/world/places/postcard';
import { openingX } from '@/world/places/scenery';
import type { Surroundings } from '@/world/stage/land';
import { paintStage } from '@/world/stage/stageFilm';
import { contactSheet, writePng } from './sheet';

const DAY: SkyState = { light: 'day', progress: 0.6, moonPhase: 0 };
const NIGHT: SkyState = { light: 'night', progress: 0.6, moonPhase: 0.3 };
const MONTHS: Record<Season, number> = { spring: 4, summer: 7, autumn: 10, winter: 1 };
/** The stage as it is on a phone. */
const TALL = 185;

const viewOf = (place: PlaceId, sky: SkyState, changes?: Partial<Surroundings>): Surroundings => ({
  place,
  sky,
  hemisphere: 'north',
  year: 2024,
  width: STAGE.width,
  height: STAGE.height,
  ...changes,
});

function drawWalk(
  view: Surroundings,
  season: Season,
  startX = PLACE_ART[view.place].previewX,
): Pixels {
  const walk = planWalk({
    avatar: { id: 'avatar', name: null, species: 'human', look: STARTING_LOOK, hat: 'beanie' },
    halts: [{ day: toDay(2020, MONTHS[season], 1), company: [], stayMs: 1000 }],
    width: view.width,
    startX,
    ending: 'stay',
  });
  return paintStage({ ...view, walk }, 0);
}

/** Every place, with its four seasons side by side. Two of them are by night. */
export function writePlacesOverview(path: string): void {
  const pictures = PLACES.map((place, index) =>
    SEASONS.map((season, at) =>
      drawWalk(viewOf(place, (index >> 1) % 4 === at ? NIGHT : DAY), season),
    ),
  );
  const rows = pictures.flatMap((left, index) =>
    index % 2 ? [] : [[...left, ...pictures[index + 1]!]],
  );
  writePng(path, contactSheet(rows), 2);
}

/** The seasons across: on a phone's stage, along the whole tile, and as the strip. */
export function placeSheet(place: PlaceId): Pixels {
  const eachSeason = (draw: (season: Season, sky: SkyState) => Pixels): Pixels[][] =>
    [DAY, NIGHT].map((sky) => SEASONS.map((season) => draw(season, sky)));
  const strip = { width: TILE_WIDTH, height: STRIP.height };
  return contactSheet([
    eachSeason((season, sky) =>
      drawWalk(viewOf(place, sky, { height: TALL, width: 127 }), season),
    ).flat(),
    ...eachSeason((season, sky) =>
      drawPostcard(viewOf(place, sky, { width: TILE_WIDTH }), season, 'stage', 0),
    ),
    ...eachSeason((season, sky) => drawPostcard(viewOf(place, sky, strip), season, 'strip', 0)),
  ]);
}

export function writePlaceSheets(folder: string): void {
  writePlacesOverview(join(folder, 'places.png'));
  for (const place of PLACES)
    writePng(join(folder, 'places', `${place}.png`), placeSheet(place), 2);

  const hours = [6, 8, 13, 17, 19, 22].map((hour) =>
    viewOf(STARTING_PLACE, skyAt(new Date(2000, 0, 1, hour, 30)), { height: TALL }),
  );
  const moons = (['north', 'south'] as const).map((hemisphere) =>
    [0, 0.12, 0.25, 0.5, 0.75, 0.88].map((moonPhase) =>
      viewOf('lakeCabin', { ...NIGHT, moonPhase }, { hemisphere }),
    ),
  );
  const skies = [hours, ...moons].map((row) => row.map((view) => drawPostcard(view, 'summer')));
  writePng(join(folder, 'skies.png'), contactSheet(skies), 2);

  const openings = PLACES.map((place) =>
    [2020, 2021, 2022, 2023, 2024, 2025].map((year) =>
      drawWalk(viewOf(place, DAY, { year }), 'winter', openingX(year)),
    ),
  );
  writePng(join(folder, 'years.png'), contactSheet(openings), 2);
}
