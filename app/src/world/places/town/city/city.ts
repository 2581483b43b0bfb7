import type { Random } from '@core/random';
import type { Place } from '../../place';
import { overhead } from '../../terrain/passersBy';
import type { Tile } from '../../Tile';
import { flagstones, groundShadow } from '../grounds';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { lampPost } from '../street';

import { avenue } from './avenue';
import { cafe, hotel, tenement } from './buildings';
import { cinema, marqueeBulbs } from './cinema';
import { CREAM, STREET_LEVEL } from './facades';
import { landmarkTower } from './landmarkTower';
import { metro } from './metro';
import { paintSmallStreet } from './miniatures';
import { paintPavement, SLABS } from './pavement';
import { cafeTable, paintSetts, pigeons } from './square';
import { SMALL_TAXI, SMALL_TRAM, vehicle } from './traffic';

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

/** The houses shade the square, and the sun comes through the gaps between them. */
function shadeSquare(tile: Tile): void {
  groundShadow(tile, 73, STREET_LEVEL, 92, 6);
  groundShadow(tile, 211, STREET_LEVEL, 78, 6);
}

function paintStreet(tile: Tile): void {
  paintSetts(tile);
  avenue(tile);
  shadeSquare(tile);
  metro(tile);
  hotel(tile);
  tenement(tile);
  cafe(tile);
  cinema(tile);
  cafeTable(tile, 139);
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
      movers: [marqueeBulbs, pigeons],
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
