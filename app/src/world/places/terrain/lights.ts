import { channels, CLEAR, glow, isGlowing, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';

export const LAMP = glow(0xffd36b);
export const LAMP_CORE = glow(0xfff4c2);

/** The colours of window glass: `g` for the pane and `G` for its gleam. */
export const glass = (night: boolean): { g: Colour; G: Colour } =>
  night ? { g: LAMP, G: LAMP_CORE } : { g: 0x7fc4e8, G: 0xd9f3ff };

// Lit pixels share one short ramp, dark to bright, because each colour costs a path to draw.
const LAMPLIGHT = [0x2e2438, 0x45384a, 0x5f4c4c, 0x7d6054, 0xa3774f, 0xc9965a, 0xe8b872].map(glow);

/** For night only: warms what is already painted within an oval, keeping its texture. */
export function lightPool(
  tile: Pixels,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): void {
  for (let row = -radiusY; row <= radiusY; row++) {
    for (let column = -radiusX; column <= radiusX; column++) {
      const distance = (column / radiusX) ** 2 + (row / radiusY) ** 2 + (row & 1) * 0.1;
      const colour = tile.at(x + column, y + row);
      if (distance >= 1 || colour === CLEAR || isGlowing(colour)) continue;
      const [red, green, blue] = channels(colour);
      const brightness = (red * 0.45 + green * 0.45 + blue * 0.1) / 256;
      const strength = distance < 0.2 ? 7 : distance < 0.52 ? 5.7 : 4.3;
      tile.dot(x + column, y + row, LAMPLIGHT[Math.floor(brightness * strength)]!);
    }
  }
}

/** A lantern hung from a post. At night it lights the ground, so paint that first. */
export function lanternPost(
  tile: Pixels,
  night: boolean,
  x: number,
  foot: number,
  height: number,
): void {
  const top = foot - height;
  tile.rect(x, top, 2, height + 1, 0x633f32).rect(x, top, 1, height, 0x8a5a3a);
  tile.rect(x, top + 1, 7, 1, 0x633f32);
  if (night) lightPool(tile, x + 5, foot + 4, 19, 7);
  const palette = { k: 0x3f2a2c, ...glass(night) };
  tile.stamp(x + 3, top + 2, ['..k..', '.kkk.', 'kgGgk', 'kgGgk', 'kgggk', '.kkk.'], palette);
}

/** For night only: moonlight along the top of every shape above row `bottom`. */
export function moonRim(tile: Pixels, bottom: number, colour: Colour = 0x5468a8): void {
  const { cells, width } = tile;
  for (let offset = width; offset < bottom * width; offset++) {
    const below = cells[offset + width]!;
    // CLEAR has the glow bit too, so this passes over empty cells as well as lamps.
    if (isGlowing(cells[offset]!) || below === CLEAR) continue;
    if (cells[offset - width] === CLEAR) cells[offset] = glow(colour);
  }
}

const BULBS = [0xffd36b, 0xff7d6b, 0x8ff0d0];

/** A sagging string of coloured bulbs, from left to right. */
export function stringLights(
  tile: Pixels,
  night: boolean,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): void {
  const length = x2 - x1;
  for (let step = 0; step <= length; step++) {
    const share = step / length;
    const y = Math.round(y1 + (y2 - y1) * share + (Math.sin(share * Math.PI) * length) / 8);
    tile.dot(x1 + step, y, 0x3f2a2c);
    if (step % 4 !== 2) continue;
    const bulb = BULBS[(step >> 2) % BULBS.length]!;
    tile.rect(x1 + step, y + 1, 1, 2, night ? glow(bulb) : bulb);
  }
}
