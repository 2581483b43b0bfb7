import type { Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

/**
 * Painted only when it is shown. Frames are equal-sized, in day colours, and play in a loop.
 * One that is a single pixel wide is a wash across the whole stage.
 */
export interface PropArt {
  name: string;
  frameMs: number;
  paint: () => Pixels[];
  /** For light, smoke and shadow, through which the scene shows. */
  opacity?: number;
  nightOpacity?: number;
  /** Whether the party is firelit for as long as it shows. */
  warmsFigures?: boolean;
  /** Whether the land and sky turn to their night as it fades in. */
  bringsNight?: boolean;
  /** Whether the place's own animals leave the near ground as it fades in. */
  clearsGround?: boolean;
  /** How night changes its colours, if not as it does a figure's. */
  nightLight?: (colour: Colour) => Colour;
}

export function stillProp(name: string, paint: () => Pixels): PropArt {
  return { name, frameMs: 1000, paint: () => [paint()] };
}

export const INK = 0x2b2140;
export const FESTIVE = [0xff5d8f, 0xffd23f, 0x3fd0f0, 0x7be05a, 0xb583ff];

export function mirroredProp({ name, frameMs, paint }: PropArt): PropArt {
  return {
    name: `${name} mirrored`,
    frameMs,
    paint: () => paint().map((frame) => frame.mirrored()),
  };
}
