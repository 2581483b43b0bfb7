// The horn, the peaks around it and the cable car that climbs one of them.
import type { Season } from '@core/seasons';
import { glow } from '../../pixels/colour';
import { sprite, stand } from '../terrain/drawing';
import type { Tile } from '../Tile';
import { GONDOLA, STATION, villagePalette } from './alpineBuildings';
import { massif, MOONLIT_RANGE, type RangeTones } from './massif';

const SUNLIT: RangeTones = {
  rock: [0xb8b0c8, 0x908cb8, 0x6870a8, 0x505894],
  snow: [0xfffcf4, 0xd4d8f4, 0x8498dc, 0x7080c8],
  haze: 0xa4c8ec,
};
const SNOW_LINE: Record<Season, number> = { spring: 42, summer: 32, autumn: 37, winter: 56 };

// prettier-ignore
const stageRange = massif([
  { ridge: [70, 62, 92, 44, 104, 42, 116, 34, 122, 32, 130, 38, 150, 60], spine: [32, 121, 40, 119, 48, 123, 74, 118] },
  { ridge: [150, 62, 168, 46, 178, 38, 184, 37, 196, 46, 216, 62], spine: [37, 182, 48, 179, 74, 186] },
  { ridge: [112, 66, 130, 42, 138, 32, 146, 21, 150, 20, 156, 30, 163, 35, 172, 50, 190, 66], spine: [20, 149, 30, 146, 42, 151, 74, 142] },
  { ridge: [180, 68, 200, 46, 210, 36, 216, 24, 224, 17, 232, 16, 238, 25, 248, 31, 258, 44, 280, 62], spine: [16, 228, 28, 224, 40, 230, 74, 220] },
  { ridge: [-20, 66, 2, 47, 10, 43, 17, 35, 25, 30, 30, 21, 35, 15, 37, 7, 39, 1, 41, 1, 46, 6, 50, 14, 55, 20, 59, 29, 66, 33, 72, 35, 82, 45, 106, 66], spine: [1, 40, 9, 41, 16, 44, 24, 41, 34, 46, 46, 39, 58, 46, 74, 40] },
], 74);

// prettier-ignore
const stripRange = massif([
  { ridge: [60, 30, 84, 17, 90, 15, 112, 30], spine: [15, 89, 22, 87, 34, 90] },
  { ridge: [150, 30, 176, 18, 182, 17, 206, 30], spine: [17, 181, 34, 178] },
  { ridge: [104, 31, 124, 18, 136, 11, 140, 11, 148, 19, 170, 31], spine: [11, 138, 18, 136, 34, 140] },
  { ridge: [190, 31, 210, 19, 222, 12, 228, 13, 240, 21, 266, 30], spine: [12, 224, 20, 222, 34, 226] },
  { ridge: [10, 31, 30, 21, 39, 14, 41, 8, 45, 7, 48, 13, 56, 20, 80, 31], spine: [7, 43, 14, 44, 20, 42, 34, 46] },
], 34);

/** It climbs from the valley to a station whose door is at `x`, `y`. */
function cableCar(tile: Tile, x: number, y: number): void {
  const palette = villagePalette(tile);
  const steel = tile.night ? glow(0x9cb0e8) : 0x343858;
  const cable = (out: number): number => Math.round(y + out * 0.7 - out ** 2 * 0.002);
  for (let out = 0; out < 66; out++) tile.dot(x - out, cable(out), steel);
  for (const out of [32]) {
    const top = cable(out);
    tile.rect(x - out - 3, top, 7, 1, steel).rect(x - out - 1, top + 7, 3, 1, steel);
    for (const side of [-3, 3]) tile.line(x - out, top, x - out + side, top + 26, steel);
  }
  stand(tile, x - 2, y + 5, STATION, palette);
  tile.rect(x - 74, cable(65) + 2, 11, 12, palette.T!);
  tile.draw(x - 75, cable(65) - 4, sprite(STATION, palette).mirrored());
  for (const out of [17, 46]) stand(tile, x - out - 4, cable(out) + 8, GONDOLA, palette);
}

export function highPeaks(tile: Tile): void {
  stageRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season]);
  cableCar(tile, 222, 19);
}

export function lowPeaks(tile: Tile): void {
  stripRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season] / 2);
}
