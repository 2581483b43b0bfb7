import type { Random } from '@core/random';
import { mix } from '../../../pixels/colour';
import type { Place } from '../../place';
import { overhead } from '../../terrain/passersBy';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { flagstones, groundShadow } from '../grounds';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { IRON_LIGHT, lampPost } from '../street';
import { resident } from '../townsfolk';

import { ASPHALT, avenue } from './avenue';
import { cafe, hotel, metro, tenement } from './buildings';
import { cinema, marqueeBulbs } from './cinema';
import { CREAM, STREET_LEVEL } from './facades';
import { landmarkTower } from './landmarkTower';
import { paintSmallStreet } from './miniatures';
import { paintPavement, SLABS } from './pavement';
import { SALOON, SCOOTER, SMALL_CAR, SMALL_TRAM, TRAM, VAN, vehicle } from './traffic';

const TOWERS: Tower[] = [
  { x: 170, top: 38, width: 13, wall: 0x7090c8, crown: 'flat' },
  { x: 184, top: 38, width: 13, wall: 0xc8c0dc, crown: 'dome' },
  { x: 240, top: 14, width: 13, wall: 0x4a90c0, crown: 'slant' },
];

const SMALL_TOWERS: Tower[] = [
  { x: 14, top: 12, width: 7, wall: 0x8f9cd0, crown: 'flat' },
  { x: 36, top: 10, width: 9, wall: 0xc8c0dc, crown: 'spire' },
  { x: 80, top: 11, width: 8, wall: 0x4a90c0, crown: 'slant' },
  { x: 114, top: 12, width: 7, wall: 0xc0a8c8, crown: 'mast' },
  { x: 130, top: 15, width: 9, wall: 0xc8c0dc, crown: 'dome' },
  { x: 166, top: 13, width: 8, wall: 0x4a90c0, crown: 'slant' },
  { x: 232, top: 11, width: 9, wall: 0x8f9cd0, crown: 'spire' },
];

function paintRoad(tile: Tile): void {
  const kerb = STREET_LEVEL + 3;
  tile.rect(0, STREET_LEVEL, tile.width, 3, isWinter(tile) ? SNOW.base : SLABS.base);
  tile.rect(0, kerb, tile.width, 1, SLABS.deep).rect(0, kerb + 1, tile.width, 10, ASPHALT);
  for (const y of [kerb + 4, kerb + 7])
    tile
      .rect(0, y, tile.width, 1, mix(ASPHALT, CREAM.light, 0.35))
      .rect(0, y + 1, tile.width, 1, IRON_LIGHT);
  groundShadow(tile, 73, STREET_LEVEL, 92, 2);
  groundShadow(tile, 211, STREET_LEVEL, 78, 2);
}

function paintStreet(tile: Tile): void {
  paintRoad(tile);
  avenue(tile);
  metro(tile);
  hotel(tile);
  tenement(tile);
  cafe(tile);
  cinema(tile);
  resident(tile, 83, 79, 'skirted', 1);
  resident(tile, 89, 79, 'child', 2);
  resident(tile, 109, 79, 'standing', 4, -1);
  resident(tile, 184, 79, 'strolling', 0);
}

const distance =
  (base: number, heights: [number, number], widths: [number, number]) =>
  (tile: Tile, night: boolean, random: Random): void =>
    hazyTowers(tile, night, random, { base, heights, widths, colour: 0xb0cced });

export const city: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: distance(70, [24, 42], [8, 14]),
      passersBy: overhead(13, ['helicopter', 'airliner', 'geese']).map((flier) => ({
        ...flier,
        x: 130,
      })),
    },
    {
      speed: 0.25,
      paint: (tile, night, random) => {
        skyscrapers(tile, night, random, { towers: TOWERS, base: 70, haze: 0.4 });
        landmarkTower(tile, 53, 70);
      },
    },
    {
      speed: 0.5,
      paint: paintStreet,
      movers: [marqueeBulbs, vehicle(TRAM, 1, 87, -12)],
      passersBy: [SALOON, VAN, SCOOTER].map((car, at) => vehicle(car, 130 + at, 89, 22 - at * 2)),
    },
    { speed: 1, paint: paintPavement },
  ],
  strip: [
    { speed: 0.125, paint: distance(35, [11, 19], [6, 9]) },
    {
      speed: 0.25,
      paint: (tile, night, random) =>
        skyscrapers(tile, night, random, { towers: SMALL_TOWERS, base: 35, haze: 0.4 }),
    },
    {
      speed: 0.5,
      paint: paintSmallStreet,
      movers: [vehicle(SMALL_TRAM, 120, 38, -10), vehicle(SMALL_CAR, 20, 38, 20)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        flagstones(tile, random, { top: 40, courses: [2, 3], slab: 16, tones: SLABS });
        tile.rect(0, 39, tile.width, 1, CREAM.light);
        for (const x of [34, 106, 180]) lampPost(tile, night, x, 40, 16);
      },
    },
  ],
};
