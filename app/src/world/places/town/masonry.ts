// Parts that halls and houses have in common.
import type { Colour, Ramp } from '../../pixels/colour';
import { roofing } from '../terrain/seasonal';
import type { Tile } from '../Tile';

export interface Box {
  x: number;
  top: number;
  width: number;
  height: number;
}

/** A wall lit from the left, with the shadow of its eaves along the top. */
export function wall(
  tile: Tile,
  { x, top, width, height }: Box,
  tones: Ramp,
  cladding: 'brick' | 'boards' | 'plain',
): void {
  tile.rect(x, top, width, height, tones.base);
  for (let row = 3; row < height && cladding !== 'plain'; row += 3) {
    if (cladding === 'boards') tile.rect(x, top + row, width, 1, tones.light);
    else {
      for (let column = (row * 5) % 11; column < width - 3; column += 11) {
        tile.rect(x + column, top + row, 3, 1, row % 2 ? tones.light : tones.shade);
      }
    }
  }
  const edge = width > 20 ? 2 : 1;
  tile
    .rect(x + width - edge, top, edge, height, tones.shade)
    .rect(x, top, width, edge, tones.shade);
}

/** A tiled roof that draws in by `inset` on each side on its way up to the ridge. */
export function roof(tile: Tile, { x, top, width, height }: Box, inset: number, tiles: Ramp): void {
  const upper = roofing(tile, tiles);
  for (let row = 0; row < height; row++) {
    // Snow slides off the lowest courses, which keeps the roof apart from a white sky and garden.
    const tones = row > height * 0.62 ? tiles : upper;
    const margin = Math.round(inset * (1 - row / (height - 1)));
    const [left, length] = [x + margin, width - margin * 2];
    const seam = row % 3 === 2;
    const colour =
      row === 0 ? tones.light : row === height - 1 ? tones.deep : seam ? tones.shade : tones.base;
    tile.rect(left, top + row, length, 1, colour);
    if (row === 0 || row === height - 1) continue;
    tile
      .dot(left, top + row, tones.light)
      .rect(left + Math.ceil(length * 0.8), top + row, Math.floor(length * 0.2), 1, tones.shade);
    for (let column = (row * 4) % 9; row % 3 === 1 && column < length * 0.7; column += 9) {
      tile.rect(left + column, top + row, 3, 1, tones.light);
    }
  }
}

/** A triangular end wall under two slopes. `edges` colours them from the outside in. */
export function gable(
  tile: Tile,
  { x, top, width, height }: Box,
  fill: Colour,
  edges: readonly Colour[],
): void {
  [...edges, fill].forEach((colour, depth) => {
    for (let row = depth; row < height; row++) {
      const margin = Math.round((width / 2) * (1 - (row - depth + 1) / height));
      tile.rect(x + margin, top + row, width - margin * 2, 1, colour);
    }
  });
}
