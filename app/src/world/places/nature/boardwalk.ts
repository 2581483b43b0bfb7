import { between, type Random } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import { shade } from '../terrain/daylight';
import { along, type Span } from '../terrain/land';
import { isWinter, SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';

const PLANKS: Ramp = { light: 0xe8c08c, base: 0xd8a874, shade: 0xa87858, deep: 0x604044 };
/** Swept, and dark with the damp, so that it stands out from the snow. */
const WET_PLANKS: Ramp = { light: 0xc8946c, base: 0xb07c5c, shade: 0x845850, deep: 0x4c3448 };
const PLANK_WIDTH = 8;

/** A walk of slanting planks, raised a little over ground that is already painted. */
export function boardwalk(tile: Tile, random: Random, [top, bottom]: Span): void {
  const wood = isWinter(tile) ? WET_PLANKS : PLANKS;
  const rows = bottom - top;
  for (let x = 0; x < tile.width; x += PLANK_WIDTH) {
    const [tone, first] = [random() < 0.35 ? wood.light : wood.base, random() < 0.3 ? 1 : 0];
    const grain = between(random, 2, rows);
    for (let row = first; row < rows; row++) {
      const left = x - row;
      tile.rect(left, top + row, PLANK_WIDTH, 1, tone).dot(left, top + row, wood.shade);
      if (row >= grain && row < grain + 3)
        tile.dot(left + 4, top + row, tone === wood.light ? wood.base : wood.light);
    }
    tile
      .rect(x - rows + 1, bottom, PLANK_WIDTH, 1, wood.shade)
      .dot(x - rows + 1, bottom, wood.deep);
  }
  tile.rect(0, bottom + 1, tile.width, 1, wood.deep);
  shade(tile, 0, bottom + 2, tile.width);
  if (!isWinter(tile)) return;
  const depth = rows > 6 ? 1 : 0;
  along(random, [12, 26], (x) => {
    const reach = between(random, 5, 12);
    tile.oval(x - 1, top, reach, depth, SNOW.deep).oval(x, top - 1, reach + 1, depth, SNOW.light);
  });
}
