import { between, seededRandom } from '@core/random';
import type { SkyState } from '@core/sky';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import type { Disc } from './discs';

const WIDTH = 33;

/**
 * The moon's road on a layer's `water`, widening as it comes nearer. It stays under the moon while
 * the water slides by. `y` counts as the water's rows do.
 */
export function moonRoad(
  { light, moonPhase }: SkyState,
  moon: Disc,
  [top, bottom]: readonly [number, number],
): { pixels: Pixels; x: number; y: number } | undefined {
  const fullness = Math.sin(moonPhase * Math.PI);
  if (light !== 'night' || fullness < 0.15) return undefined;
  const pixels = new Pixels(WIDTH, bottom - top);
  const random = seededRandom(top);
  for (let y = 0; y < pixels.height; y++) {
    const nearness = y / pixels.height;
    const reach = (moon.radius * 0.45 + y / 3.5) * (0.5 + fullness / 2);
    // One sheet of light at the far shore, which breaks into sparks as it comes nearer.
    for (let spark = y % 2 ? 1 : 2; spark > 0; spark--) {
      const out = (random() - random()) * Math.min(11, reach) * (0.3 + nearness);
      const length = Math.max(1, Math.round(between(random, 2, 7) - Math.abs(out) * 0.4));
      const left = Math.round((WIDTH - length) / 2 + out);
      pixels.rect(left - 1, y, length + 2, 1, glow(0x5f7cc0));
      if (y % 2 === 0) pixels.rect(left, y, length, 1, glow(nearness < 0.4 ? 0xfbf0c4 : 0xc9d6f5));
    }
  }
  return { pixels, x: moon.x - (WIDTH >> 1), y: top };
}
