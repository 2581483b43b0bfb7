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
  for (let y = 0; y < pixels.height; y += 2) {
    const reach = Math.round((moon.radius * (0.3 + random() * 0.5) + y / 5) * (0.5 + fullness / 2));
    const middle = (WIDTH >> 1) + between(random, -2, 2);
    pixels.rect(middle - reach, y, reach * 2, 1, glow(0x5f7cc0));
    pixels.rect(middle - (reach >> 1), y, reach, 1, glow(y < 8 ? 0xfbf0c4 : 0xc9d6f5));
  }
  return { pixels, x: moon.x - (WIDTH >> 1), y: top };
}
