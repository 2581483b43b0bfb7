import { between, type Random } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import { shade } from '../terrain/daylight';
import { along, type Span } from '../terrain/land';
import { isWinter, SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';

const PLANKS: Ramp = { light: 0xe8c898, base: 0xd4ac7c, shade: 0xb08864, deep: 0x6c4c48 };
const FROSTED: Ramp = { light: 0xc8c0cc, base: 0xb0a4b8, shade: 0x8c80a0, deep: 0x585078 };
const PLANK_WIDTH = 8;

/** A walk of slanting planks, raised a little over ground that is already painted. */
export function boardwalk(tile: Tile, random: Random, [top, bottom]: Span): void {
  const wood = isWinter(tile) ? FROSTED : PLANKS;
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
  along(random, [12, 26], (x) => {
    const y = random() < 0.6 ? top : bottom;
    const reach = between(random, 7, 15);
    tile.oval(x - 1, y + 1, reach, rows >> 2, SNOW.shade).oval(x, y, reach, rows >> 2, SNOW.light);
  });
}
