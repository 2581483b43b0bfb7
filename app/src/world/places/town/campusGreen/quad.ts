// The lawn before the halls, with its paths and beds.
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { leafyTree } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { GRASS } from '../../terrain/ground';
import { isWinter, litter, SNOW, tinted, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { groundShadow } from '../grounds';
import { FOUNTAIN, fountain } from './fountain';
import { cloister, library } from './library';
import { GATE, oldHall } from './oldHall';
import { HALL_FOOT, LIMESTONE, PATH } from './stonework';
import { LAWN_EVENTS } from './students';

const LAWN_FOOT = 98;
const LIBRARY = 214;

/** A path that widens as it comes nearer. */
function drive(tile: Tile, x: number, narrowest: number, gravel: Colour): void {
  for (let y = HALL_FOOT; y < LAWN_FOOT; y++) {
    const half = narrowest + Math.round((y - HALL_FOOT) * 0.25);
    tile.rect(x - half - 1, y, half * 2 + 3, 1, isWinter(tile) ? SNOW.light : LIMESTONE.light);
    tile.rect(x - half, y, half * 2 + 1, 1, gravel);
    for (let out = (y * 5) % 9; y % 3 === 0 && out < half * 2 - 3; out += 9)
      tile.rect(x - half + out, y, 4, 1, mix(gravel, PATH.deep, 0.14));
  }
}

function paintLawn(tile: Tile): void {
  const grass = tile.season === 'autumn' ? tinted(GRASS, 0xd8b048, 0.35) : turf(tile, GRASS);
  const gravel = isWinter(tile) ? 0xc0c0e0 : PATH.base;
  for (let y = HALL_FOOT - 3; y < LAWN_FOOT; y++) {
    const sunlit = 0.6 - Math.floor((y - HALL_FOOT + 3) / 9) * 0.15;
    tile.rect(0, y, tile.width, 1, mix(grass.base, grass.light, sunlit));
    // The mower's stripes lean as the paving does.
    const stripe = mix(grass.base, grass.light, sunlit + 0.3);
    for (let x = 0; x < tile.width; x += 32) tile.rect(x - y * 2, y, 16, 1, stripe);
  }
  tile.rect(GATE, 84, FOUNTAIN.x - GATE, 7, isWinter(tile) ? SNOW.light : LIMESTONE.light);
  drive(tile, GATE, 5, gravel);
  drive(tile, LIBRARY, 4, gravel);
  tile.rect(GATE, 85, FOUNTAIN.x - GATE, 5, gravel);
  tile.oval(FOUNTAIN.x, FOUNTAIN.foot - 4, 27, 6, gravel);
  litter(tile, 36, [HALL_FOOT + 6, 93]);
  groundShadow(tile, 30, HALL_FOOT, 88, 5);
  groundShadow(tile, GATE - 22, HALL_FOOT + 5, 22, 8);
  groundShadow(tile, LIBRARY - 24, HALL_FOOT + 1, 46, 6);
  shade(tile, 118, HALL_FOOT - 1, 74, 2);
}

const BLOOMS: Record<Season, readonly [Colour, Colour]> = {
  spring: [0xff6880, 0xffe060],
  summer: [0xa888f0, 0xf0d8ff],
  autumn: [0xe85838, 0xffb838],
  winter: [SNOW.base, SNOW.light],
};

const BED = `
  ...ab...ab...ab....
  .abaagabaagabaagab.
  gaaggGaaggGaagggaag
  GgggGGgggGGggggGggg
  .GGGGGGGGGGGGGGGGG.`;

function flowerBed(tile: Tile, x: number): void {
  const [a, b] = BLOOMS[tile.season];
  stand(tile, x, HALL_FOOT + 2, BED, { g: GRASS.shade, G: GRASS.deep, a, b });
}

export function paintQuad(tile: Tile): void {
  leafyTree(tile, 144, HALL_FOOT - 4, 40);
  leafyTree(tile, 170, HALL_FOOT - 4, 30);
  paintLawn(tile);
  cloister(tile, 116, 9);
  oldHall(tile);
  library(tile, LIBRARY);
  flowerBed(tile, 234);
  fountain(tile);
  if (!isWinter(tile))
    [30, 40, 44, 42, 44, 36, 24].forEach((width, row) =>
      groundShadow(tile, 12 - row - (width >> 1), 85 + row, width, 1),
    );
  leafyTree(tile, 10, 87, 58);
  LAWN_EVENTS[tile.season](tile);
}
