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
import { cafe, hotel, tenement } from './buildings';
import { cinema, marqueeBulbs } from './cinema';
import { CREAM, STREET_LEVEL } from './facades';
import { landmarkTower } from './landmarkTower';
import { metro } from './metro';
import { paintSmallStreet } from './miniatures';
import { paintPavement, SLABS } from './pavement';
import { SMALL_TAXI, SMALL_TRAM, TAXI, TRAM, VAN, vehicle } from './traffic';

const TOWERS: Tower[] = [
  { x: 25, top: 17, width: 12, wall: 0x7898d0, crown: 'flat' },
  { x: 115, top: 21, width: 13, wall: 0x90a0d8, crown: 'spire' },
  { x: 168, top: 33, width: 13, wall: 0x7090c8, crown: 'flat' },
  { x: 184, top: 37, width: 13, wall: 0xc8c0dc, crown: 'dome' },
  { x: 241, top: 13, width: 12, wall: 0x4a90c0, crown: 'mast' },
];

const SMALL_TOWERS: Tower[] = [
  { x: 14, top: 12, width: 7, wall: 0x8f9cd0, crown: 'flat' },
  { x: 36, top: 10, width: 9, wall: 0xc8c0dc, crown: 'spire' },
  { x: 80, top: 11, width: 8, wall: 0x4a90c0, crown: 'mast' },
  { x: 114, top: 12, width: 7, wall: 0xc0a8c8, crown: 'mast' },
  { x: 130, top: 15, width: 9, wall: 0xc8c0dc, crown: 'dome' },
  { x: 166, top: 13, width: 8, wall: 0x4a90c0, crown: 'flat' },
  { x: 232, top: 11, width: 9, wall: 0x8f9cd0, crown: 'spire' },
];

const FILM_FANS = { spring: 'bun', summer: 'blonde', autumn: 'ginger', winter: 'blonde' } as const;

function paintRoad(tile: Tile): void {
  const kerb = STREET_LEVEL + 3;
  tile.rect(0, STREET_LEVEL, tile.width, 3, isWinter(tile) ? SNOW.base : SLABS.base);
  tile.rect(0, kerb, tile.width, 1, SLABS.deep).rect(0, kerb + 1, tile.width, 10, ASPHALT);
  for (const y of [kerb + 4, kerb + 7])
    tile
      .rect(0, y, tile.width, 1, mix(ASPHALT, CREAM.light, 0.2))
      .rect(0, y + 1, tile.width, 1, IRON_LIGHT);
}

/** The houses shade the road, and the sun comes through the gaps between them. */
function shadeRoad(tile: Tile): void {
  groundShadow(tile, 73, STREET_LEVEL, 92, 8);
  groundShadow(tile, 211, STREET_LEVEL, 78, 8);
}

function paintStreet(tile: Tile): void {
  paintRoad(tile);
  avenue(tile);
  shadeRoad(tile);
  metro(tile);
  hotel(tile);
  tenement(tile);
  cafe(tile);
  cinema(tile);
  resident(tile, 87, 79, { look: FILM_FANS[tile.season], pose: 'popcorn' });
  resident(tile, 108, 79, { look: 'usher', pose: 'waving', facesLeft: true });
}

const distance =
  (base: number, heights: [number, number], widths: [number, number]) =>
  (tile: Tile, night: boolean, random: Random): void =>
    hazyTowers(tile, night, random, { base, heights, widths, colour: 0xb0cced });

export const city: Place = {
  previewX: 6,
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
      movers: [marqueeBulbs, vehicle(TRAM, 4, 88, -12)],
      passersBy: [TAXI, VAN].map((car, at) => vehicle(car, 136 + at, 89, 22 - at * 2)),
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
      movers: [vehicle(SMALL_TRAM, 120, 38, -10), vehicle(SMALL_TAXI, 20, 38, 20)],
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
