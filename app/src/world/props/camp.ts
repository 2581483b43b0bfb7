// What stands around a campfire. It is drawn for firelight.
import { outlined } from '../figures/ink';
import type { Point } from '../figures/sprite';
import { glow } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, sprite } from '../places/terrain/drawing';
import { stillProp, type PropArt } from './propArt';

const paintLog = (): Pixels =>
  outlined(
    sprite(
      `
      .......................
      ..eeLLLLLLLLLLLLLLLee..
      .eccebbbbddbbbbbbbecce.
      .ecoebddbbbbbbddbbeoce.
      .eccebbbbbddbbbbbbecce.
      ..eedddddddddddddddee..
      .......................`,
      { L: 0xb87440, b: 0x7c4830, d: 0x502c28, e: 0xc88c50, c: 0xf0c080, o: 0xa06438 },
    ),
  );

const SEATING = { width: 131, height: 30 };

/** A log at each of `feet`, which count from the middle of its bottom row. One picture takes fewer views. */
export function logSeats(feet: readonly Point[]): PropArt {
  return stillProp(`log seats ${feet.join()}`, () => {
    const { width, height } = SEATING;
    const [seats, log] = [new Pixels(width, height), paintLog()];
    for (const [x, y] of feet)
      seats.draw((width >> 1) + x - (log.width >> 1), height + y - log.height, log);
    return seats;
  });
}

const BROWNING = [0xfffaf0, 0xffd890, 0xe8a850, 0xc87830];

/** Held at its lower left end. The marshmallow, `length` on and `rise` up, browns over `ms`. */
export function toastingStick(length: number, rise: number, ms: number): PropArt {
  const paint = (): Pixels[] =>
    paintFrames(BROWNING.length, length + 5, rise + 5, (frame, step) => {
      frame.line(1, rise + 3, length + 1, 3, 0xc98a45);
      const [white, toasted] = [glow(BROWNING[0]!), glow(BROWNING[step]!)];
      frame.stamp(length - 1, 1, ['.www.', 'wwwwt', 'wwttt', '.ttt.'], { w: white, t: toasted });
    }).map(outlined);
  return { name: `toasting stick ${length} ${rise}`, frameMs: ms / BROWNING.length, paint };
}

const CANVAS = { lit: 0x58b098, base: 0x2f8078, shade: 0x1f5464, seam: 0xa8dcb0 };
const INSIDE = [0xffe9a0, 0xffc060, 0xe88840].map(glow);

/** A ridge tent with its flaps tied back and a lamp inside, its door towards the fire. */
export const BIG_TENT = stillProp('tent', () => {
  const [width, height, peak, ridge] = [48, 44, 27, 11];
  const tent = new Pixels(width, height);
  for (let y = 6; y < height - 1; y++) {
    const reach = Math.round((y - 6) * 0.52);
    const back = peak - ridge - Math.round(reach * 0.74);
    if (y > 7) tent.rect(back, y, peak - back, 1, CANVAS.shade).dot(back + 8, y, CANVAS.base);
    tent.rect(peak - reach, y, reach + 1, 1, CANVAS.base).rect(peak + 1, y, reach, 1, CANVAS.lit);
    tent.dot(peak - reach, y, CANVAS.seam);
    const door = Math.round((y - 13) * 0.36);
    if (door < 0) continue;
    tent.rect(peak - door - 1, y, door * 2 + 3, 1, CANVAS.seam);
    INSIDE.toReversed().forEach((colour, inset) => {
      const half = door - inset * 2;
      if (half >= 0) tent.rect(peak - half, y, half * 2 + 1, 1, colour);
    });
  }
  tent.rect(peak - ridge, 6, 1, 2, 0xc98a45).rect(peak, 1, 1, 5, 0xc98a45);
  return outlined(tent.stamp(peak + 1, 1, ['rrr..', 'rrrrr', 'rrr..'], { r: 0xf05c4c }));
});
