// The supporters, in blocks of one colour so that they read as a crowd and not as noise.
import { seededRandom } from '@core/random';
import { mix, type Colour } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { CLUB, HAIR, SKINS } from './paints';

export const UNDER_COVER = 0x283470;
const SEATS = 0x3c509c;
export const TIER = 6;

/** `a` is hair, `f` skin and `j` a shirt, with `J` in shade. */
const SEATED = rowsOf('..aaa. .aaaaa .afffa ..fff. .Jjjjj .Jjjjj');
const CHEERING = rowsOf('..aaa. f.aaa.f jafffaj .Jfffj. ..Jjj. ..Jjj.');
const HATS = [CLUB.R, CLUB.N, CLUB.R];

export interface Block {
  x: number;
  foot: number;
  width: number;
  tiers: number;
  shirt: Colour;
}

/** Each tier sits deeper in shade than the one before it. */
export function crowd(tile: Tile, { x, foot, width, tiers, shirt }: Block): void {
  const random = seededRandom(x + width);
  for (let tier = 0; tier < tiers; tier++) {
    const y = foot - (tier + 1) * TIER;
    const dim = (colour: Colour, more = 0): Colour =>
      mix(colour, UNDER_COVER, Math.min(1, tier * tier * 0.05 + more));
    const looks = SKINS.map((skin, at): Palette => ({
      a: dim((isWinter(tile) ? HATS : HAIR)[at]!),
      f: dim(skin),
      j: dim(at ? shirt : mix(shirt, CLUB.W, 0.3)),
      J: dim(shirt, 0.25),
    }));
    tile.rect(x, y, width, TIER, dim(SEATS)).rect(x, y + 4, width, 2, dim(SEATS, 0.5));
    for (let left = (tier % 2) * 3 - 1; left <= width - 6; left += 6)
      tile.stamp(
        x + left,
        y,
        random() < 0.2 ? CHEERING : SEATED,
        looks[Math.floor(random() * looks.length)]!,
      );
  }
}
