// What stands around a campfire. It is drawn for firelight.
import { outlined } from '../figures/ink';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, sprite } from '../places/terrain/drawing';
import { stillProp, type PropArt } from './propArt';

export const LOG_SEAT = stillProp('log seat', () =>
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
  ),
);

const BROWNING = [0xfffaf0, 0xffe0a0, 0xf0b860, 0xd08438];

/** Held at its lower left end. The marshmallow, `length` on and `rise` up, browns over `ms`. */
export function toastingStick(length: number, rise: number, ms: number): PropArt {
  const paint = (): Pixels[] =>
    paintFrames(BROWNING.length, length + 5, rise + 5, (frame, step) => {
      frame.line(1, rise + 3, length + 1, 3, 0xc98a45);
      frame.rect(length - 1, 1, 5, 4, glow(BROWNING[0]!));
      frame.rect(length - 1, 4, 5, 1, glow(BROWNING[step]!));
      frame.rect(length + 2, 2, 2, 2, glow(BROWNING[step]!));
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

const BULBS = [0xffe9a0, 0xffa860, 0xfff7cf, 0xff8ca0];

/** Bulbs strung between two poles, for paved places where no tent can be pegged. */
export const FESTOON = stillProp('festoon', () => {
  const [width, height] = [121, 46];
  const festoon = new Pixels(width, height);
  const sagAt = (x: number): number => 3 + Math.round(11 * (1 - ((x - 60) / 57) ** 2));
  for (let x = 3; x < width - 3; x++) festoon.dot(x, sagAt(x), 0x14102c);
  for (let x = 10, bulb = 0; x < width - 5; x += 10, bulb++) {
    const colour = BULBS[bulb % BULBS.length]!;
    festoon.stamp(x - 1, sagAt(x) + 1, ['.k.', 'hbh', 'bwb', 'hbh'], {
      k: 0x14102c,
      h: glow(mix(colour, 0x6c3058, 0.5)),
      b: glow(colour),
      w: glow(0xffffff),
    });
  }
  for (const x of [2, width - 4]) {
    festoon
      .rect(x, 1, 2, height - 2, 0x502c28)
      .rect(x + Number(x < 60), 1, 1, height - 4, 0xa06438);
    festoon.rect(x - 2, height - 4, 6, 4, 0x382438).rect(x - 2, height - 4, 6, 1, 0x7c4830);
  }
  return festoon;
});
