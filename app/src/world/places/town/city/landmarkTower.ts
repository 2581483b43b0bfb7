// The skyscraper that closes the view down the side street.
import { glow, type Ramp } from '../../../pixels/colour';
import { haze } from '../../terrain/daylight';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { BEACON } from '../lighting';

const LIMESTONE: Ramp = { light: 0xfff0d8, base: 0xd8bcb4, shade: 0x8c8cbc, deep: 0x6874ac };
/** Each setback's top row and half its width, from the mast down. */
const SETBACKS = [
  [8, 1],
  [12, 2],
  [15, 4],
  [19, 6],
  [27, 8],
  [48, 10],
] as const;

export function landmarkTower(tile: Tile, x: number, foot: number): void {
  const { light, base, shade, deep } = LIMESTONE;
  tile.rect(x, 4, 1, 4, tile.night ? LAMP_CORE : deep).dot(x, 3, BEACON);
  SETBACKS.forEach(([top, half], tier) => {
    const [height, side] = [(SETBACKS[tier + 1]?.[0] ?? foot) - top, Math.ceil(half * 0.6)];
    tile.rect(x - half, top, half * 2 + 1, height, base).rect(x - half, top, side, height, shade);
    tile
      .rect(x + half, top, 1, height, light)
      .rect(x - half + side, top, half * 2 - side, 1, light);
    for (let column = x - half + 1; column < x + half; column += 2) {
      tile.rect(column, top + 2, 1, height - 2, column < x - half + side ? deep : shade);
      for (let y = top + 3; tile.night && tier > 3 && y < top + height; y += 3)
        if ((column * 7 + y * y) % 5 < 2) tile.dot(column, y, y % 2 ? LAMP : glow(0xdca060));
    }
  });
  if (tile.night) castLight(tile, { x, y: 15, radiusX: 14, radiusY: 17, strength: 1.1, air: 0.25 });
  else haze(tile, [36, foot], 0xb8ccf0, 0.5);
}
