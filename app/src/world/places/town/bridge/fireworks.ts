import { glow, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';

const STEPS = 8;
const RAYS = 12;

/** A shell `age` steps after it burst: its rays grow, then thin to falling sparks. */
function burst(
  frame: Pixels,
  x: number,
  y: number,
  size: number,
  age: number,
  colour: Colour,
): void {
  const reach = [0.3, 0.65, 0.9, 1, 1.05][age];
  if (reach === undefined) return;
  const [tail, drop] = [age > 3 ? 1 : 0.5, Math.max(0, age - 3)];
  for (let ray = 0; ray < RAYS; ray++) {
    const turn = (ray * 2 * Math.PI) / RAYS;
    const at = (share: number): [number, number] => [
      x + Math.round(Math.cos(turn) * size * reach * share),
      y + drop + Math.round(Math.sin(turn) * size * reach * share),
    ];
    frame.line(...at(tail), ...at(1), colour).dot(...at(1), LAMP_CORE);
  }
}

/** Two shells that take turns over the bay on summer nights. */
export const fireworks = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 260,
  seasons: ['summer'],
  frames: (night) =>
    paintFrames(night ? STEPS : 0, 30, 32, (frame, step) => {
      burst(frame, 18, 10, 9, (step + 3) % STEPS, glow(0xff78b0));
      burst(frame, 7, 24, 6, (step + 2) % STEPS, LAMP);
    }),
});
