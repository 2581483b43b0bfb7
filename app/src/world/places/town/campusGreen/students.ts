// What the students do in the quad in each season.
import type { Season } from '@core/seasons';
import type { Palette } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { contactShade } from '../../terrain/daylight';
import { paintFrames, rowsOf, sprite, stand } from '../../terrain/drawing';
import { GINKGO, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { standOutlined } from '../grounds';
import { GILT, MAROON } from './stonework';

const COLOURS: Palette = {
  k: 0x282c58,
  K: 0x3c50b0,
  h: 0x583030,
  f: 0xf8c8a0,
  F: 0xb87850,
  y: GILT,
  m: MAROON,
  n: 0x5888e0,
  w: SNOW.light,
  s: SNOW.shade,
  S: SNOW.deep,
  r: 0xe4503c,
  b: 0x8c5838,
  l: GINKGO.base,
  o: MAPLE.base,
  O: MAPLE.shade,
  d: MAPLE.deep,
};

const LEAPING_GRADUATE = `
  f..........f
  K...hhhh..KK
  KK.hhhhhh.KK
  KK.hhffff.Kn
  .KKhfkfkfKn.
  .KKKffffKKn.
  ..KKywwyKn..
  ...KyKKyn...
  ...KyKKyn...
  ...KKKKKn...
  ..kKKKKKnn..
  .kkKKkKKKnn.
  .kkKKkKKKKn.
  ...f....f...
  ..kk....kk..
  ............`;

const WAVING_GRADUATE = `
  ....kkk....w
  .kkkkkkkkk.w
  ...kkkkk.y.r
  ...FFFhh.y.F
  ...kFkFh..Kn
  ...FFFFh.KKn
  ....FFh.KKn.
  ...ywwyKKn..
  ..KyKKyKn...
  .KKyKKyn....
  .KkKKKKn....
  .FkKKKKn....
  ..kKKkKKn...
  ..kKKkKKn...
  ...F...F....
  ..kk..kk....`;

const CYCLIST = `
  ........hhh......
  .......hhhff.....
  .......hhfff.....
  .....yy.hff......
  ....yyyrrr.......
  ....yyrrrrrr.....
  .....rrrr..rff...
  .....nnn....kk...
  .....nnnnn..m....
  ..kkk.mnnnmmmkk..
  .k...m..nn.mkm.k.
  k...m.k.n.mk..m.k
  k..mmmmmkk.k..m.k
  k.....k....k....k
  .k...k......k..k.
  ..kkk........kk..`;

const RAKER = `
  ..........hhhh..
  .........hhhhhh.
  .........fffhhh.
  .........kfffhh.
  .........ffffh..
  ........b.yyyy..
  .......fnnnnnyy.
  ......b..nnnnKy.
  ......fnnnnnnK..
  .....b...nnnKK..
  ....b....kkkkk..
  ....b...kk..kk..
  ...b....kk..kk..
  bbbbb...kk...kk.
  b.b.b..bbb..bbb.`;

const LEAF_PILE = `
  .....oll.l....
  ...Ooollooll..
  ..OOoolooolll.
  .OOOooOOoloool
  ddOOOOdOOooOoo
  .ddddOddOOOdO.`;

const SNOW_SCHOLAR = `
  ....KKKKK....
  ..kkkKKKKKK..
  ....kkkkk.y..
  ...sswwwwwy..
  ...skwwkww...
  .oooowwwww...
  ...sswwwww...
  ....sswww....
  ...mmymmym...
  ..Ssswwwmmw..
  .Sssswkwyyww.
  .Ssswwwwmmww.
  .Ssswwkwwwww.
  .SSsswwwwwww.
  .SSssswwwwws.
  ..SSSssssss..`;

function onPath(tile: Tile, x: number, foot: number, drawing: string): void {
  const half = rowsOf(drawing)[0]!.length >> 1;
  contactShade(tile, x, foot, half + 1);
  stand(tile, x - half, foot, drawing, COLOURS);
}

/** A ride to a lecture, graduation, raking, then a snowman with a degree. All go in at night. */
export const LAWN_EVENTS: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    if (!tile.night) onPath(tile, 108, 89, CYCLIST);
  },
  summer: (tile) => {
    if (tile.night) return;
    onPath(tile, 100, 89, LEAPING_GRADUATE);
    onPath(tile, 116, 89, WAVING_GRADUATE);
  },
  autumn: (tile) => {
    if (tile.night) return;
    onPath(tile, 100, 89, LEAF_PILE);
    onPath(tile, 114, 89, RAKER);
  },
  winter: (tile) => {
    contactShade(tile, 107, 92, 7);
    standOutlined(tile, 108, 92, sprite(SNOW_SCHOLAR, COLOURS));
  },
};

const CAP = rowsOf('..KKK.. kkkkkkk ..kkk.y');
const CAP_HEIGHTS = [2, 1, 0, 0, 1, 2];

export const tossedCaps: Mover = {
  x: 97,
  y: 69,
  frameMs: 180,
  seasons: ['summer'],
  frames: (night) =>
    night
      ? []
      : paintFrames(CAP_HEIGHTS.length, 7, 5, (frame, step) =>
          frame.stamp(0, CAP_HEIGHTS[step]!, CAP, COLOURS),
        ),
};
