// The horn and the peaks around it.
import type { Season } from '@core/seasons';
import type { Tile } from '../Tile';
import { massif, MOONLIT_RANGE, type RangeTones } from './massif';

const SUNLIT: RangeTones = {
  rock: [0xb0acd8, 0x8488c4, 0x5868b0, 0x404c94],
  snow: [0xfffcf4, 0xd4dcf8, 0x8ca4e4, 0x7080c8],
  haze: 0x98c4ec,
};
const SNOW_LINE: Record<Season, number> = { spring: 39, summer: 34, autumn: 37, winter: 44 };

// prettier-ignore
const stageRange = massif([
  { ridge: [150, 62, 168, 46, 178, 38, 184, 37, 196, 46, 216, 62], spine: [37, 182, 48, 179, 74, 186] },
  { ridge: [112, 66, 130, 42, 138, 32, 146, 21, 150, 20, 156, 30, 163, 35, 172, 50, 190, 66], spine: [20, 149, 30, 146, 42, 151, 74, 142] },
  { ridge: [180, 68, 200, 46, 210, 36, 216, 24, 224, 17, 232, 16, 238, 25, 248, 31, 258, 44, 280, 62], spine: [16, 228, 28, 224, 40, 230, 74, 220] },
  { ridge: [-26, 60, -6, 40, 4, 34, 11, 25, 16, 23, 22, 26, 29, 17, 35, 11, 39, 4, 42, 1, 44, 1, 50, 6, 55, 14, 61, 18, 66, 24, 73, 22, 78, 25, 88, 38, 112, 62], spine: [2, 42, 9, 43, 16, 47, 24, 42, 33, 48, 45, 43, 58, 50, 74, 44] },
], 74);

// prettier-ignore
const stripRange = massif([
  { ridge: [60, 28, 84, 14, 90, 12, 112, 28], spine: [13, 89, 20, 87, 34, 90] },
  { ridge: [150, 28, 176, 17, 182, 16, 206, 28], spine: [17, 181, 34, 178] },
  { ridge: [104, 29, 124, 14, 136, 6, 140, 6, 148, 15, 170, 29], spine: [7, 138, 15, 136, 34, 140] },
  { ridge: [190, 29, 210, 15, 222, 7, 228, 8, 240, 18, 266, 28], spine: [8, 224, 18, 222, 34, 226] },
  { ridge: [8, 29, 28, 17, 38, 10, 43, 3, 44, 3, 49, 10, 57, 16, 82, 29], spine: [4, 43, 10, 44, 18, 42, 34, 46] },
], 34);

export function highPeaks(tile: Tile): void {
  stageRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season]);
}

export function lowPeaks(tile: Tile): void {
  stripRange(tile, tile.night ? MOONLIT_RANGE : SUNLIT, SNOW_LINE[tile.season] * 0.48);
}
