import type { Season } from '@core/seasons';
import { Pixels } from '../pixels/Pixels';
import { LightField } from './terrain/LightField';

/** Every layer repeats after this many pixels. */
export const TILE_WIDTH = 256;

/** What a layer is painted on. It wraps at the sides, and tells the painters the time. */
export class Tile extends Pixels {
  /** Lamplight on what is painted, and in the air, where it lies over whoever walks through it. */
  readonly light = new LightField(this.width, this.height);
  readonly air = new LightField(this.width, this.height);

  constructor(
    height: number,
    readonly season: Season,
    readonly night: boolean,
  ) {
    super(TILE_WIDTH, height, true);
  }
}
