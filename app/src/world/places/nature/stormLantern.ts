import { sprite } from '../terrain/drawing';
import { castLight, halo, patchOfLight } from '../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../terrain/lights';
import type { Tile } from '../Tile';

const LANTERN = '..k.. .kkk. kkkkk .gGg. gGGGg gGGGg .ggg. kkkkk';
const IRON = 0x3f2a2c;

/** Its `top` hangs on a cord from row `hook`, if that is higher, and it lights the `ground` below. */
export function stormLantern(
  tile: Tile,
  x: number,
  [hook, top, ground]: readonly [number, number, number],
): void {
  const panes = tile.night ? { g: LAMP, G: LAMP_CORE } : { g: 0xe89444, G: 0xffe8b0 };
  tile.rect(x, hook, 1, top - hook, IRON).draw(x - 2, top, sprite(LANTERN, { k: IRON, ...panes }));
  if (!tile.night) return;
  halo(tile, x, top + 4, 9);
  castLight(tile, { x, y: ground - 10, radiusX: 30, radiusY: 30, strength: 0.6, air: 0.3 });
  patchOfLight(tile, { x, ground, reach: 19, housing: 'globe' });
}
