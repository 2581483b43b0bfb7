import { glow } from '../../pixels/colour';
import { sprite } from '../terrain/drawing';
import { castLight, halo, patchOfLight } from '../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../terrain/lights';
import type { Tile } from '../Tile';

const LANTERN = '..kkk.. ..k.k.. .kkkkk. kkkkkkk .kgGgk. .kGGGk. .kGGGk. .kgGgk. kkkkkkk';
const IRON = 0x3f2a2c;

/** Its `top` hangs on a cord from row `hook`, if that is higher, and it lights the `ground` below. */
export function stormLantern(
  tile: Tile,
  x: number,
  [hook, top, ground]: readonly [number, number, number],
): void {
  // Lamplight would bleach the frame.
  const iron = tile.night ? glow(IRON) : IRON;
  const panes = tile.night ? { g: LAMP, G: LAMP_CORE } : { g: 0xe89444, G: 0xffe8b0 };
  tile.rect(x, hook, 1, top - hook, iron).draw(x - 3, top, sprite(LANTERN, { k: iron, ...panes }));
  if (!tile.night) return;
  halo(tile, x, top + 5, 10);
  // The higher it hangs, the more air it lights.
  const fall = ground - top;
  castLight(tile, {
    x,
    y: ground - fall / 3,
    radiusX: 30,
    radiusY: fall,
    strength: 0.55,
    air: 0.3,
  });
  patchOfLight(tile, { x, ground, reach: 19, housing: 'globe' });
}
