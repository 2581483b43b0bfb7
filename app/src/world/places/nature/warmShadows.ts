import { mix, type Ramp } from '../../pixels/colour';
import { inShade } from '../terrain/daylight';
import { relight } from '../terrain/lights';
import type { Tile } from '../Tile';

/** Sand lights its own shadows, so by day they are warmer than those on other ground. */
export function warmShadows(tile: Tile, { light, base, shade, deep }: Ramp): void {
  if (tile.night) return;
  const cold = [light, base, shade].map(inShade);
  const warm = mix(shade, deep, 0.5);
  relight(tile, (colour) => (cold.includes(colour) ? warm : colour));
}
