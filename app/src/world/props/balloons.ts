import { outlined } from '../figures/ink';
import { glow, ramp } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { FESTIVE, stillProp } from './propArt';

const STRING = 0xfffaf0;

export function drawHotAirBalloon(): Pixels {
  const [middle, radius, neck] = [20, 17, 40];
  const balloon = new Pixels(41, 54);
  const gores = [0xe8434f, 0xfff3d6].map(ramp);
  for (let y = 1; y <= neck; y++) {
    const below = (y - radius - 5) / (neck - radius - 5);
    const reach = Math.round(
      below < 0
        ? Math.sqrt((radius + 0.5) ** 2 - (y - radius - 1) ** 2)
        : radius - 13 * below ** 1.3,
    );
    for (let x = -reach; x <= reach; x++) {
      const across = x / (reach + 0.5);
      const isBand = y > 24 && y < 28;
      const tones = isBand ? ramp(0xffd23f) : gores[Math.round(Math.asin(across) * 2.3 + 4) % 2]!;
      const lit = across + y / 40;
      balloon.dot(middle + x, y, lit < -0.1 ? tones.light : lit > 1.1 ? tones.shade : tones.base);
    }
  }
  balloon.rect(middle - 4, 46, 9, 7, 0xc98a45).rect(middle - 5, 46, 11, 2, 0xf0c27a);
  for (const x of [-2, 0, 2]) balloon.rect(middle + x, 49, 1, 3, 0x8f5a2e);
  return outlined(balloon)
    .rect(middle - 4, 42, 1, 3, 0x8f5a2e)
    .rect(middle + 4, 42, 1, 3, 0x8f5a2e)
    .rect(middle - 1, 42, 3, 2, glow(0xffb03a));
}

const BUNCH = [
  [6, 13],
  [18, 11],
  [12, 7],
] as const;

/** Three balloons, whose strings meet at the middle of the bottom row. */
export function drawBalloons(firstColour: number): Pixels {
  const bunch = new Pixels(25, 30);
  for (const [x, y] of BUNCH) bunch.line(x, y + 6, 12, 29, STRING);
  BUNCH.forEach(([x, y], index) => {
    const { base, shade } = ramp(FESTIVE[(firstColour + index) % FESTIVE.length]!);
    const balloon = new Pixels(11, 14).oval(5, 6, 4, 5, shade).oval(4, 5, 3, 4, base);
    bunch.draw(x - 5, y - 6, outlined(balloon.rect(3, 3, 1, 2, 0xffffff).dot(5, 12, shade)));
  });
  return bunch;
}

export const BALLOONS = stillProp('balloons', () => drawBalloons(0));
