// The horn, the peaks around it and the cable car that climbs one of them.
import type { Season } from '@core/seasons';
import { glow } from '../../pixels/colour';
import { stand } from '../terrain/drawing';
import type { Tile } from '../Tile';
import { GONDOLA, STATION, villagePalette } from './alpineBuildings';
import { massif, MOONLIT_RANGE, type RangeTones } from './massif';

const SUNLIT: RangeTones = {
  rock: [0xb0acd8, 0x8488c4, 0x5868b0, 0x404c94],
  snow: [0xfffcf4, 0xd4dcf8, 0x8ca4e4, 0x7080c8],
  haze: 0x98c4ec,
};
const SNOW_LINE: Record<Season, number> = { spring: 33, summer: 28, autumn: 31, winter: 40 };

// prettier-ignore
const stageRange = massif([
  { ridge: [70, 62, 92, 44, 104, 42, 116, 34, 122, 32, 130, 38, 150, 60], spine: [32, 121, 40, 119, 48, 123, 74, 118] },
  { ridge: [150, 62, 168, 46, 178, 38, 184, 37, 196, 46, 216, 62], spine: [37, 182, 48, 179, 74, 186] },
  { ridge: [112, 66, 130, 42, 138, 32, 146, 21, 150, 20, 156, 30, 163, 35, 172, 50, 190, 66], spine: [20, 149, 30, 146, 42, 151, 74, 142] },
  { ridge: [180, 68, 200, 46, 210, 36, 216, 24, 224, 17, 232, 16, 238, 25, 248, 31, 258, 44, 280, 62], spine: [16, 228, 28, 224, 40, 230, 74, 220] },
  { ridge: [-24, 62, -2, 44, 8, 40, 15, 33, 23, 30, 29, 22, 34, 16, 37, 9, 39, 4, 40, 4, 45, 9, 50, 17, 56, 22, 61, 29, 68, 32, 74, 33, 84, 43, 108, 64], spine: [5, 39, 12, 41, 18, 44, 25, 41, 34, 46, 46, 39, 58, 46, 74, 40] },
], 74);

// prettier-ignore
const stripRange = massif([
  { ridge: [60, 28, 84, 14, 90, 12, 112, 28], spine: [13, 89, 20, 87, 34, 90] },
  { ridge: [150, 28, 176, 17, 182, 16, 206, 28], spine: [17, 181, 34, 178] },
  { ridge: [104, 29, 124, 14, 136, 6, 140, 6, 148, 15, 170, 29], spine: [7, 138, 15, 136, 34, 140] },
  { ridge: [190, 29, 210, 15, 222, 7, 228, 8, 240, 18, 266, 28], spine: [8, 224, 18, 222, 34, 226] },
  { ridge: [8, 29, 28, 17, 38, 10, 43, 3, 44, 3, 49, 10, 57, 16, 82, 29], spine: [4, 43, 10, 44, 18, 42, 34, 46] },
], 34);

/** It climbs from the valley to a station whose door is at `x`, `y`. */
function cableCar(tile: Tile, x: number, y: number): void {
  const palette = villagePalette(tile);
  const steel = tile.night ? glow(0x9cb0e8) : 0x343858;
  const cable = (out: number): number => Math.round(y + out * 0.62 - out ** 2 * 0.0012);
  for (let out = 0; out < 90; out++) tile.dot(x - out, cable(out), steel);
  stand(tile, x - 2, y + 4, STATION, palette);
  stand(tile, x - 32, cable(26) + 14, GONDOLA, palette);
}

export function highPeaks(tile: Tile): void {
  stageRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season]);
  cableCar(tile, 222, 19);
}

export function lowPeaks(tile: Tile): void {
  stripRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season] * 0.48);
}
