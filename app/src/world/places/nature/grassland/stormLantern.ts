import { sprite } from '../../terrain/drawing';
import { castLight, halo, patchOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';

const LANTERN = '..k.. .kkk. kkkkk .gGg. gGGGg gGGGg .ggg. kkkkk';
const IRON = 0x3f2a2c;

/** Hangs on a cord from row `hook` to row `top`, and lights all the way down to the `ground`. */
export function stormLantern(
  tile: Tile,
  x: number,
  [hook, top, ground]: readonly [number, number, number],
): void {
  const panes = tile.night ? { g: LAMP, G: LAMP_CORE } : { g: 0xe89444, G: 0xffe8b0 };
  tile.rect(x, hook, 1, top - hook, IRON).draw(x - 2, top, sprite(LANTERN, { k: IRON, ...panes }));
  if (!tile.night) return;
  halo(tile, x, top + 4, 9);
  castLight(tile, { x, y: ground - 10, radiusX: 26, radiusY: 28, strength: 0.55, air: 0.3 });
  patchOfLight(tile, { x, ground, reach: 19, housing: 'globe' });
}
