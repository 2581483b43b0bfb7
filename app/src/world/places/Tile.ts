import type { Season } from '@core/seasons';
import { Pixels } from '../pixels/Pixels';

/** Every layer repeats after this many pixels. */
export const TILE_WIDTH = 256;

/** What a layer is painted on. It wraps at the sides, and tells the painters the time. */
export class Tile extends Pixels {
  /** Light in the air at night, which is laid over whoever walks through it. */
  beams?: Pixels;

  constructor(
    height: number,
    readonly season: Season,
    readonly night: boolean,
  ) {
    super(TILE_WIDTH, height, true);
  }
}
