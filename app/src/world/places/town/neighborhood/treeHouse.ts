// The tree house, and the bough that holds the swing.
import { seededRandom } from '@core/random';
import { crownOf, limb } from '../../gardens/greatTree';
import { WOOD } from '../../gardens/plants';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import { moved } from '../../terrain/shapes';
import { foliage } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { TREE_HOUSE } from './joinery';
import { BLUE, SHINGLES, streetPaints } from './paints';

function spray(tile: Tile, x: number, y: number, radius: number): void {
  const leaves = crownOf(tile);
  if (leaves) foliage(tile, seededRandom(x), x, y, radius, radius - 2, leaves);
}

/** It leaves the trunk at `x`, `y`, and levels out to the left. */
export function swingBough(tile: Tile, x: number, y: number): void {
  limb(tile, moved(x, y, [0, 0, -6, -7, -23, -6]), 6);
  limb(tile, moved(x, y, [-17, -6, -21, -7, -24, -12]), 2);
  spray(tile, x - 22, y - 11, 6);
}

/** It sits in the fork of a trunk at `x`, with its floor on row `deck` and rungs down to `foot`. */
export function treeHouse(tile: Tile, night: boolean, x: number, deck: number, foot: number): void {
  const roof = roofing(tile, BLUE);
  limb(tile, moved(x, deck, [2, 13, 10, 9, 14, 0]), 5);
  limb(tile, moved(x, deck, [-2, 8, -7, 5, -10, 0]), 4);
  shade(tile, x - 6, deck + 1, 13, 3);
  stand(tile, x - 19, deck, TREE_HOUSE, {
    ...streetPaints(night),
    R: roof.light,
    r: roof.base,
    q: roof.shade,
    Q: SHINGLES.deep,
  });
  spray(tile, x - 20, deck - 6, 7);
  spray(tile, x + 20, deck - 7, 7);
  for (let y = deck + 5; y < foot - 2; y += 4)
    tile.rect(x - 1, y, 4, 1, 0xf0c888).rect(x - 1, y + 1, 4, 1, WOOD.deep);
  if (!night) return;
  for (let bulb = -16; bulb < 17; bulb += 4) tile.rect(x + bulb, deck + 1, 1, 2, LAMP);
  castLight(tile, { x, y: deck - 5, radiusX: 28, radiusY: 20, strength: 1 });
  castLight(tile, { x, y: deck + 12, radiusX: 14, radiusY: 24, strength: 0.7 });
}
