// The supporters, shoulder to shoulder.
import { between, pickOne, seededRandom } from '@core/random';
import { mix, type Colour } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { CLUB, HAIR, SKINS } from './paints';

const STEPS = { base: 0x4c60a8, shade: 0x38488c, deep: 0x283068 };
const HATS = [CLUB.r, CLUB.b, CLUB.N, CLUB.R];
const SHADOW = 0x3c4ca0;

/** `a` is hair, `f` skin, `j` a shirt, and `v` and `W` a scarf. Capitals are in shade. */
const SEATED =
  '...kkk... ..kaaak.. .kaaaaak. .kaffffk. .kfefefk. .kFffffk. .kkvWvkk. kJjjjvjjk kJjjjWjjk kJJjjjjjk';
const LONG_HAIRED =
  '...kkk... ..kaaak.. .kaaaaak. kaafffaak kafefefak kaFffffak kakJjjkak kJjjjjjjk kJjjjjjjk kJJjjjjjk';
const CHEERING =
  'f..kkk..f fkkaaakkf Jkaaaaakj Jkfffffkj Jkfefefkj JkFfRffkj kJjkkkjjk .kJjjjjk. .kJjjjjk. .kJjjjjk. .kJJjjjk.';
const IN_A_CAP =
  '...kkk... ..kjWjk.. .kjjWjjkk .kJJJJJJk .kfefefk. .kFffffk. .kkFFfkk. kJjjjjjjk kJjjjjjjk kJJjjjjjk';
const WITH_A_SCARF = `vvWWvWWvv vvWWvWWvv ${CHEERING}`;
const NEAR_FANS = [
  SEATED,
  SEATED,
  LONG_HAIRED,
  LONG_HAIRED,
  CHEERING,
  SEATED,
  IN_A_CAP,
  WITH_A_SCARF,
].map(rowsOf);
const FAR_FANS = ['.aa. .ff. Jjjj Jjj.', '.aa. .ff. Jjjj Jjj. Jjj.'].map(rowsOf);

export interface Block {
  x: number;
  foot: number;
  width: number;
  tiers: number;
  /** The first is the club's own colour. */
  shirts: readonly Colour[];
  /** Drawn at half the size. */
  far?: boolean;
}

export const HOME_SHIRTS = [0xffd040, 0x50a0f8, 0x50a0f8, 0xffd040];
export const AWAY_SHIRTS = [0xf05848, 0xf05848, 0xf4f0e8, 0xf05848];

export const topOf = ({ foot, tiers, far }: Block): number =>
  foot - tiers * (far ? 3 : 7) - (far ? 2 : 3);

/** How the fans of one tier look. Those in deep `gloom` are only shapes. */
function looksOf(tile: Tile, shirts: readonly Colour[], gloom: number): Palette[] {
  const dim = (colour: Colour, more = 0): Colour => mix(colour, SHADOW, Math.min(1, gloom + more));
  return Array.from({ length: 12 }, (_, at) => {
    const [skin, shirt] = [SKINS[at % 3]!, shirts[at % 4]!];
    // In the cold, everyone wears a woolly hat.
    const hair = isWinter(tile) ? HATS[at % 4]! : HAIR[(at + (at >> 2)) % 3]!;
    return {
      k: STEPS.deep,
      a: dim(hair),
      f: dim(skin),
      F: dim(skin, 0.15),
      e: gloom > 0.6 ? dim(skin) : STEPS.deep,
      R: dim(gloom > 0.6 ? skin : CLUB.R),
      j: dim(shirt),
      J: dim(shirt, 0.2),
      v: dim(shirts[0]!),
      W: dim(CLUB.W),
    };
  });
}

/** `glooms` say how deep in shade each tier sits, from the front. */
export function crowd(tile: Tile, block: Block, glooms: readonly number[]): void {
  const { x, foot, width, tiers, shirts, far } = block;
  const random = seededRandom(x + width + 3);
  const [rise, gap, fans] = far ? [3, 4, FAR_FANS] : [7, 9, NEAR_FANS];
  for (let tier = tiers - 1; tier >= 0; tier--) {
    const y = foot - tier * rise;
    const looks = looksOf(tile, shirts, glooms[tier]!);
    tile.rect(x, y - rise + 1, width, rise - 1, STEPS.shade);
    if (!far) tile.rect(x, y - 4, width, 1, STEPS.base);
    for (
      let left = (tier % 2) * (gap >> 1);
      left <= width - gap;
      left += gap - between(random, 0, 1)
    ) {
      const [fan, look] = [pickOne(random, fans), pickOne(random, looks)];
      if (random() < 0.1) left -= gap >> 1;
      else tile.stamp(x + left, y - fan.length + between(random, 0, 1), fan, look);
    }
  }
}
