import { join } from 'node:path';
import { PLACES, STARTING_LOOK, STARTING_PLACE, type PlaceId } from '@core/looks';
import { skyAt, type SkyState } from '@core/sky';
import { drawPerson } from '@/world/figures/drawPerson';
import { lamplit } from '@/world/pixels/light';
import type { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { drawLayers } from '@/world/places/paintLayer';
import { STAGE, STRIP, TILE_WIDTH } from '@/world/places/place';
import { drawSky } from '@/world/sky/planSky';
import { contactSheet, writePng } from './sheet';

const DAY: SkyState = { light: 'day', progress: 0.6, moonPhase: 0 };
const NIGHT: SkyState = { light: 'night', progress: 0.6, moonPhase: 0.18 };
const SIZES = { stage: { ...STAGE, feet: STAGE.walkBottom - 5 }, strip: STRIP };

function drawPlace(
  place: PlaceId,
  size: keyof typeof SIZES,
  sky: SkyState,
  width: number,
  fromX = 0,
): Pixels {
  const { height, feet } = SIZES[size];
  const night = sky.light === 'night';
  const walker = drawPerson(STARTING_LOOK, 'beanie', 'walk', 0);
  return drawLayers(drawSky(sky, width, height), PLACE_ART[place][size], night, fromX).draw(
    8,
    feet - walker.height + 1,
    night ? walker.recoloured(lamplit) : walker,
  );
}

const drawPreview = (place: PlaceId, sky: SkyState): Pixels =>
  drawPlace(place, 'stage', sky, STAGE.width, PLACE_ART[place].previewX);

function inRows(pictures: Pixels[], perRow: number): Pixels[][] {
  return Array.from({ length: Math.ceil(pictures.length / perRow) }, (_, row) =>
    pictures.slice(row * perRow, (row + 1) * perRow),
  );
}

/** Every place, each above its own night. */
export function writePlacesOverview(path: string): void {
  const [days, nights] = [DAY, NIGHT].map((sky) =>
    inRows(
      PLACES.map((place) => drawPreview(place, sky)),
      7,
    ),
  );
  writePng(path, contactSheet(days!.flatMap((row, index) => [row, nights![index]!])), 2);
}

export function writePlaceSheets(folder: string): void {
  writePlacesOverview(join(folder, 'places.png'));
  for (const place of PLACES) {
    const rows = (['stage', 'strip'] as const).map((size) =>
      [DAY, NIGHT].map((sky) => drawPlace(place, size, sky, TILE_WIDTH)),
    );
    writePng(join(folder, 'places', `${place}.png`), contactSheet(rows), 3);
  }

  const hours = [6, 8, 13, 17, 19, 22].map((hour) => skyAt(new Date(2000, 0, 1, hour, 30)));
  const moons = [0, 0.12, 0.25, 0.5, 0.75, 0.88].map((moonPhase) => ({ ...NIGHT, moonPhase }));
  const skies = [hours, moons].map((row) => row.map((sky) => drawPreview(STARTING_PLACE, sky)));
  writePng(join(folder, 'skies.png'), contactSheet(skies), 2);
}
