// The crag that the forest's stream falls over.
import type { Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { carve, lettered } from '../terrain/carving';
import { isWinter, SNOW, turf } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { MOSS } from './undergrowth';

const WET_ROCK: Ramp = { light: 0xc0bca8, base: 0x848c94, shade: 0x526078, deep: 0x2c3450 };
/** Darker, so that ice and snow stand out from it. */
const FROZEN_ROCK: Ramp = { light: 0x9898c0, base: 0x646898, shade: 0x444878, deep: 0x282c54 };

export const rockOf = (tile: Tile): Ramp => (isWinter(tile) ? FROZEN_ROCK : WET_ROCK);

/** Each buttress is its shaded side, its sunlit face, its brightest edge and its moss. */
const CRAG = `
  84,62
  d 5,60 7,47 12,42 12,31 17,26 19,14 24,9 31,7 33,10 42,10 45,3 54,0 62,3 66,13 72,17 75,31 80,37 83,60
  s 20,15 24,10 31,8 32,13 31,28 18,27
  b 25,13 31,11 31,19 28,26 26,20
  l 29,12 31,11 31,17
  s 44,10 46,4 54,1 61,4 65,14 62,27 45,29 43,18
  b 51,7 61,5 65,14 61,24 55,27 53,17 50,14
  l 58,6 61,5 65,14 62,18 61,12
  d/ 48,11 47,17 49,22
  s/ 54,16 58,14 61,15
  d 58,22 65,15 72,18 75,33 57,38
  s 60,23 65,17 71,19 74,32 70,38 59,36
  b 65,21 71,20 74,31 69,36 66,29
  l 69,21 71,20 74,30 72,29
  d 12,31 18,26 27,28 26,48 10,46
  s 14,32 18,28 26,30 24,46 13,44
  b 19,33 25,31 24,39 21,45 20,39
  d 43,30 50,25 59,28 64,40 60,54 44,54
  s 45,31 50,27 58,29 62,40 59,53 46,52
  b 51,33 58,31 62,40 58,50 54,51 54,41
  l 56,32 58,31 62,40 59,42 59,37
  d/ 49,37 50,43 48,48
  d 61,44 67,35 77,35 81,42 83,60 60,60
  s 63,44 68,37 76,36 80,42 82,58 62,58
  b 70,42 78,39 80,43 82,57 75,57 73,48
  l 76,41 78,39 80,43 81,52 78,48
  s/ 74,49 78,50
  d 5,60 7,48 13,43 21,45 24,60
  s 7,59 8,49 13,45 20,46 22,59
  b 14,49 20,47 22,58 17,58
  u 18,16 23,9 31,6 33,10 31,13 27,13 25,18 23,15 21,21
  v 19,14 23,9 31,6 33,9 27,11 24,15 22,13
  V 23,9 31,6 33,9 27,9 24,11
  u 42,11 45,3 54,-1 63,3 62,7 57,6 55,10 52,8 49,14 47,9
  v 43,8 45,3 54,-1 63,3 61,5 56,4 54,7 51,6 48,10 46,7
  V 47,2 54,-1 63,3 59,4 54,2 50,4
  u 59,24 64,16 72,16 73,21 68,21 66,26 64,22 61,28
  v 60,21 64,16 72,16 73,19 67,19 65,22 63,20
  V 64,16 72,16 73,19 68,18
  u 11,33 17,26 26,27 27,31 22,32 20,37 18,33 15,39 14,34
  v 12,31 17,26 26,27 27,30 21,30 19,33 17,31 14,34
  V 17,26 26,27 27,29 20,28
  u 44,32 49,25 58,27 60,32 55,32 53,36 51,32 48,37 47,32
  v 45,30 49,25 58,27 60,30 54,30 52,33 50,30
  V 49,25 58,27 60,30 53,28
  u 61,46 66,36 77,34 80,40 74,41 71,46 69,42 66,49 64,44
  v 62,42 66,36 77,34 80,38 73,39 70,43 68,40 65,44
  V 67,36 77,34 80,38 74,37 69,38
  u 6,51 8,46 13,42 21,44 22,48 16,48 13,52 11,49
  v 7,48 13,42 21,44 22,46 15,46 12,49
  V 13,42 21,44 22,46 15,44`;

/** The water's lip and foot in the full-sized crag, and the column of its middle. */
export const LIP = { x: 34, top: 9, drop: 50 } as const;

export function gorgeRock(tile: Tile, size: number): Pixels {
  const { light, base, shade } = isWinter(tile) ? { ...SNOW, shade: SNOW.deep } : turf(tile, MOSS);
  const rock = lettered(rockOf(tile));
  return carve(CRAG, { ...rock, V: light, v: base, u: shade }, size);
}
