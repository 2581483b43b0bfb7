// What makes a corner to play in: something calm behind the players, and a seat for onlookers.
import { between, seededRandom } from '@core/random';
import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { stillProp, type PropArt } from './propArt';

const BOX = { light: 0xc0e498, base: 0x98cc84, shade: 0x7cb87c, deep: 0x5c9c74 };

/** Paler than any figure's outline, and tall enough to hide the traffic. */
export const HEDGE = stillProp('hedge', () => {
  const [width, height] = [128, 33];
  const hedge = new Pixels(width, height);
  const random = seededRandom(6);
  for (let x = 10; x < width - 6; x += 12) {
    const y = 8 + between(random, 0, 2);
    hedge.oval(x, y, 8, 6, BOX.light).oval(x + 1, y + 2, 7, 6, BOX.base);
  }
  hedge.rect(2, 11, width - 4, 18, BOX.base).rect(2, 22, width - 4, 7, BOX.shade);
  for (let x = 6; x < width - 4; x += 8) hedge.oval(x, 21, 3, 2, BOX.base);
  for (let sprig = 0; sprig < 36; sprig++) {
    const [x, y] = [4 + ((sprig * 37) % (width - 11)), between(random, 8, 25)];
    const leaf = y > 21 ? BOX.deep : y > 12 ? BOX.shade : BOX.light;
    hedge.stamp(x, y, ['l.l', '.l.'], { l: leaf });
  }
  hedge.rect(1, 28, width - 2, 4, 0xc8bcb4).rect(1, 28, width - 2, 1, 0xf0e8dc);
  for (let x = 8; x < width - 2; x += 14) hedge.rect(x, 29, 1, 3, 0xa0949c);
  return outlined(hedge);
});

const SLATS = { light: 0xfffaf0, base: 0xdce4f0, shade: 0xa8b4d0, iron: 0x4c5c84 };

export function parkBench(width: number): PropArt {
  return stillProp(`park bench ${width}`, () => {
    const bench = new Pixels(width, 23);
    for (const x of [3, width - 5]) bench.rect(x, 2, 2, 20, SLATS.iron);
    if (width > 70) bench.rect((width >> 1) - 1, 16, 2, 6, SLATS.iron);
    for (const y of [1, 5, 9])
      bench.rect(2, y, width - 4, 3, SLATS.light).rect(2, y + 2, width - 4, 1, SLATS.base);
    bench.rect(5, 4, width - 10, 1, SLATS.shade).rect(5, 8, width - 10, 1, SLATS.shade);
    bench.rect(1, 13, width - 2, 2, SLATS.light).rect(1, 15, width - 2, 2, SLATS.shade);
    return outlined(bench);
  });
}
