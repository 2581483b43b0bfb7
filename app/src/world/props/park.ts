import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { stillProp, type PropArt } from './propArt';

const SLATS = { light: 0xe4f0fc, base: 0xd0e0f4, shade: 0xb0c4e4, iron: 0x4c5c84 };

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
