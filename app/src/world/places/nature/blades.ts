import type { Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';

/** From the back forward: how far each blade leans and how high it reaches, and its tone. */
const FAN = [
  [-0.95, 0.5, 'deep'],
  [-0.55, 0.85, 'deep'],
  [0.1, 0.8, 'deep'],
  [0.95, 0.55, 'shade'],
  [-0.2, 1, 'shade'],
  [0.6, 0.85, 'base'],
  [0.22, 1, 'base'],
] as const;

/** A fan of pointed leaves, lit from the right: a tussock, or with more `girth` an agave. */
export function blades(
  tile: Pixels,
  x: number,
  foot: number,
  height: number,
  tones: Ramp,
  girth = 2,
): void {
  for (const [lean, reach, tone] of FAN) {
    const length = Math.round(height * reach);
    for (let row = 0; row < length; row++) {
      const share = row / length;
      const left = Math.round(x + lean * (2 + height * 0.7 * share * (0.4 + share * 0.6)));
      const width = Math.ceil(girth * (1 - share));
      const isSunlit = tone === 'base' && share > 0.6;
      tile.rect(left, foot - row, width, 1, isSunlit ? tones.light : tones[tone]);
    }
  }
}
