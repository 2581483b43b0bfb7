import { ramp, type Colour } from '../../pixels/colour';
import type { Mover } from '../place';
import { paintFrames } from '../terrain/drawing';
import { under } from '../terrain/lights';
import { streetlit } from './lighting';

/** A pennant that flies from a pole whose tip is at `x`, `y`. */
export function flag(x: number, y: number, length: number, colour: Colour): Mover {
  const height = Math.round(length * 0.55);
  const cloth = ramp(colour);
  return {
    x: x + 1,
    y: y - 1,
    frameMs: 190,
    frames: (night) =>
      paintFrames(4, length, height + 2, (frame, step) => {
        for (let column = 0; column < length; column++) {
          const wave = Math.sin(column * 0.8 - (step * Math.PI) / 2);
          const taper = Math.floor((column / length) * (height / 2));
          const top = 1 + taper + Math.round(wave * Math.min(1, column / 4));
          frame.rect(column, top, 1, height - taper * 2, wave > 0.5 ? cloth.shade : cloth.base);
        }
      }).map((frame) => under(streetlit, night, frame)),
  };
}
