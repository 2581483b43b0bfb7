// What a place is made of. All measures are art pixels, with y counted down from the scene's top.
import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Pixels } from '../pixels/Pixels';
import type { Tile } from './Tile';

/** The chapter stage. Feet, signposts and props stand between `walkTop` and `walkBottom`. */
export const STAGE = { width: 130, height: 120, walkTop: 97, walkBottom: 115 } as const;
/** The low strip along the bottom of every screen. Feet stand on row `feet`. */
export const STRIP = { width: 195, height: 44, feet: 41 } as const;
export { TILE_WIDTH } from './Tile';

/** Something alive, which scrolls with its layer. */
export interface Mover {
  x: number;
  y: number;
  /** Equal-sized frames, played in a loop. None means that it is not out at this time. */
  frames: (night: boolean, season: Season) => Pixels[];
  frameMs: number;
  /** Pixels a second that it travels along its layer; negative goes left. */
  drift?: number;
  /** When it is out, if not all year. */
  seasons?: readonly Season[];
  /** People and animals, whom night dims far less than it does the land. */
  alive?: boolean;
  /** For light and mist, from 0 to 1. */
  opacity?: number;
}

export interface Layer {
  /** Share of the walking speed: 1 for the ground, less for what is farther away. */
  speed: 0.125 | 0.25 | 0.5 | 1;
  /** Paints in day colours on a wrapping, scene-high tile. At night, all but `glow` is relit. */
  paint: (tile: Tile, night: boolean, random: Random) => void;
  /** Drawn over this layer and under the next. */
  movers?: Mover[];
  /** These take turns, a year each. */
  passersBy?: Mover[];
  /** The rows of open water, where the moon is mirrored. */
  water?: readonly [top: number, bottom: number];
  /** Rows that its tile has above the stage, for a tall screen. Its painter counts from there. */
  headroom?: number;
  /** Rain, snow and leaves fall behind it, and none settles on it. */
  indoors?: boolean;
}

/** Layers run from far to near. The sky shows wherever they leave the scene clear. */
export interface Place {
  stage: Layer[];
  strip: Layer[];
  /** The left edge of the part of the stage that best names the place in a preview. */
  previewX: number;
}
