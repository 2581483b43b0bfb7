import { between, pickOne, type Random } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { along } from '../terrain/land';
import { foliage } from '../terrain/trees';

export const FAR_LEAVES: Ramp = {
  light: 0x9cd098,
  base: 0x72b488,
  shade: 0x589c80,
  deep: 0x488678,
};

/** A far belt of broadleaved trees centred on row `y`, solid below it. */
export function treeLine(
  tile: Pixels,
  random: Random,
  y: number,
  size: number,
  kinds: readonly Ramp[] = [FAR_LEAVES],
): void {
  tile.rect(0, y, tile.width, size * 3, kinds[0]!.deep);
  along(random, [size + 3, size * 2 + 1], (x) => {
    foliage(
      tile,
      random,
      x,
      y - between(random, 0, size >> 1),
      size + 2,
      size,
      pickOne(random, kinds),
    );
  });
}
