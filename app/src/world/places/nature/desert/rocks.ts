// Sandstone, lit from the right.
import type { Season } from '@core/seasons';
import { CLEAR, glow, type Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { SNOW } from '../../terrain/seasonal';
import { carve, lettered } from '../../terrain/carving';

export const RED_ROCK: Record<Season, Ramp> = {
  spring: { light: 0xfcac74, base: 0xe07858, shade: 0xa8506c, deep: 0x743c68 },
  summer: { light: 0xffb86c, base: 0xe87c48, shade: 0xb0505c, deep: 0x7c3c5c },
  autumn: { light: 0xfc9c54, base: 0xd45c40, shade: 0x943c58, deep: 0x603054 },
  winter: { light: 0xf0a488, base: 0xc87070, shade: 0x885080, deep: 0x5c4070 },
};

/** Under the moon, whatever the season. */
export const MOONLIT_ROCK: Ramp = {
  light: glow(0xa87cac),
  base: glow(0x784c80),
  shade: glow(0x4c3268),
  deep: glow(0x2c2450),
};

const MOONLIT_EDGE = glow(0xd4c8f4);

export const ARCH = `
  74,60
  b 0,60 3,54 8,51 10,45 12,43 11,36 10,31 13,27 13,21 17,17 18,12 24,6 31,3 36,1 47,0 54,3 60,8 62,13 64,15 64,24 62,29 60,33 61,38 64,42 64,48 65,53 67,56 68,60
  s+ 0,60 0,0 27,0 25,8 22,13 22,19 18,23 19,29 16,32 18,38 18,45 15,50 16,54 10,57 8,60
  d+ 0,60 0,30 12,28 13,34 14,44 11,50 9,54 3,58
  l+ 28,0 74,0 74,30 61,28 61,17 58,13 56,8 50,5 43,4 36,5 30,6
  l+ 61,37 74,40 74,60 66,57 64,52 61,48 62,43
  l+ 28,24 30,30 30,55 22,55 25,49 24,44 26,39 24,33 25,28
  s+ 27,26 29,18 35,12 43,9 50,10 55,15 58,22 57,30 57,36 58,43 56,49 58,54 54,57 40,57 40,30
  d+ 31,21 36,15 43,12 49,13 53,17 55,23 55,34 54,42 52,48 51,55 40,55
  . 28,54 29,47 28,42 29,37 28,31 30,25 33,20 38,16 44,15 49,17 52,22 52,29 53,34 52,40 49,45 49,50 46,54
  l/ 22,54 47,54
  l/ 30,55 44,55
  s/ 38,4 37,8 39,10
  d/ 21,14 20,19
  s/ 22,36 21,42 22,47
  . 0,60 0,58 6,59 14,60
  . 24,60 30,58 44,58 50,60
  . 62,60 74,58 74,60`;

export const BUTTE = `
  78,42
  b 0,42 9,36 13,32 20,26 21,8 23,4 27,4 28,1 44,0 47,2 48,9 50,11 50,24 54,24 54,11 55,7 57,7 58,13 59,26 66,33 70,35 78,42
  s+ 0,42 0,0 29,0 30,10 29,26 25,32 26,35 18,42
  s+ 34,5 36,4 37,14 36,27 33,26 34,15
  s+ 40,9 42,5 42,25 40,27
  s+ 52,6 56,6 56,26 52,26
  s+ 36,28 37,34 34,42 28,42 32,34
  s+ 52,26 53,34 56,42 48,42 49,33
  l+ 29,0 50,0 51,25 46,26 45,12 44,4 30,3
  l+ 57,7 60,7 78,42 68,42 62,34 58,27
  l+ 42,28 45,28 47,38 43,34
  l/ 32,6 32,18
  l/ 38,6 39,16
  d+ 19,27 21,7 23,6 23,25
  d/ 26,8 26,24
  d/ 34,12 34,25
  d/ 21,26 29,27
  s/ 30,27 58,26`;

export const SPIRES = `
  48,30
  b 0,30 7,25 11,19 12,6 14,3 17,3 18,9 20,10 21,1 27,0 29,3 29,12 32,12 33,7 36,7 37,19 42,25 48,30
  s+ 0,30 0,0 15,0 15,19 11,30
  s+ 18,8 21,0 23,0 23,19 21,26 17,20
  s+ 29,11 34,6 34,19 31,24 29,19
  l+ 26,0 30,0 29,18 27,17
  l+ 35,6 48,6 48,30 41,30 36,20
  d/ 20,11 20,19
  s/ 12,20 36,20`;

export const FAR_MESA = `
  64,18
  b 0,18 8,13 10,5 12,3 30,3 31,5 40,5 41,11 45,11 46,1 48,0 49,11 56,14 64,18
  s+ 0,18 0,0 16,0 17,11 12,18
  s+ 22,6 24,5 24,12 21,17
  s+ 32,7 34,6 35,12 31,16
  s+ 44,0 47,0 47,12 43,16
  l/ 17,3 29,3
  l/ 31,5 39,5 40,10`;

export const BOULDERS = `
  24,11
  s 0,11 1,5 5,1 12,0 16,3 17,6 21,5 24,8 24,11
  b+ 6,0 17,0 17,6 14,10 9,9 8,4
  l+ 6,0 17,0 16,4 10,3
  b+ 19,5 24,5 24,10 19,10
  l/ 20,5 23,7
  d+ 0,6 3,8 8,10 15,10 17,6 18,10 24,10 24,11 0,11`;

/** Beds of softer stone, which weather into broken lines across the faces. */
function stratify(rock: Pixels, { light, base, shade, deep }: Ramp): void {
  const darker = new Map([
    [light, base],
    [base, shade],
    [shade, deep],
  ]);
  for (let bed = 7; bed < rock.height - 2; bed += 4 + (bed % 3)) {
    for (let x = 0; x < rock.width; x++) {
      if ((x + bed * 5) % 17 < 6) continue;
      const y = bed + (((x + bed) >> 3) & 1);
      const colour = darker.get(rock.at(x, y));
      if (colour !== undefined) rock.dot(x, y, colour);
    }
  }
}

/** A dusting on whatever faces the sky. */
function dust(rock: Pixels): void {
  for (let x = 1; x < rock.width - 1; x++) {
    let top = 0;
    while (top < rock.height && rock.at(x, top) === CLEAR) top++;
    const isLedge = rock.at(x - 1, top + 1) !== CLEAR && rock.at(x + 1, top + 1) !== CLEAR;
    if (isLedge && top < rock.height * 0.7)
      rock
        .rect(x, top, 1, x % 5 < 3 ? 3 : 2, SNOW.shade)
        .rect(x, top, 1, x % 5 < 3 ? 2 : 1, SNOW.light);
  }
}

/** The moon catches the edges that face up and to the right. */
function silver(rock: Pixels): void {
  for (let y = rock.height - 8; y >= 0; y--)
    for (let x = 0; x < rock.width; x++)
      if (rock.at(x, y) === MOONLIT_ROCK.light && rock.at(x + 1, y - 1) === CLEAR)
        rock.dot(x, y, MOONLIT_EDGE);
}

export function sandstone(drawing: string, tones: Ramp, season: Season, size = 1): Pixels {
  const rock = carve(drawing, lettered(tones), size);
  if (size > 0.6) stratify(rock, tones);
  if (season === 'winter') dust(rock);
  if (tones === MOONLIT_ROCK) silver(rock);
  return rock;
}
