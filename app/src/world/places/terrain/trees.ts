import { between, type Random } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import type { Tile } from '../Tile';
import { along, fillBelow, type Contour, type Span } from './land';
import { isWinter, SNOW } from './seasonal';

const NEEDLES: Ramp = { light: 0x6db35a, base: 0x3a8a50, shade: 0x246548, deep: 0x17463f };
export const LEAVES: Ramp = { light: 0xb0dc62, base: 0x6cb84a, shade: 0x40904a, deep: 0x286648 };
export const BARK: Ramp = { light: 0xb9834f, base: 0x8a5a3a, shade: 0x633f32, deep: 0x3f2a2c };

/** A conifer in drooping tiers. In winter, snow lies on top of each. */
export function pine(
  tile: Tile,
  x: number,
  foot: number,
  height: number,
  tones: Ramp = NEEDLES,
  snowTones: readonly [lit: Colour, shaded: Colour] = [SNOW.light, SNOW.shade],
): void {
  const snow = isWinter(tile) && snowTones;
  const trunk = Math.round(height / 10);
  const girth = Math.ceil(height / 18);
  const crown = height - trunk;
  const tier = Math.max(3, Math.round(height / 7));
  tile.rect(x - (girth >> 1), foot - trunk - 2, girth, trunk + 3, BARK.shade);
  for (let end = crown; end > 1; end -= tier) {
    const rows = Math.min(end, Math.round(tier * 1.7));
    const reach = Math.round(end * 0.27 + 1);
    const hem = foot - height + end;
    for (let column = -reach; column <= reach; column++) {
      const out = Math.abs(column) / (reach + 0.5);
      // The hem hangs in points, deeper on a tall tree.
      const point =
        tier > 4 ? Math.abs(((reach - Math.abs(column) + 2) % 4) - 2) : (reach + column) % 2;
      const bottom = hem - point;
      const top = Math.min(bottom, hem - Math.round(rows * (1 - out ** 0.85)));
      for (let y = top; y <= bottom; y++) {
        const side = column / Math.max(1, (reach * (y - hem + rows)) / rows) + (point - 1) * 0.16;
        let colour = side < -0.3 ? tones.light : side < 0.35 ? tones.base : tones.shade;
        if (snow && y < hem - (tier > 4 ? 2 + (point >> 1) : 1)) colour = snow[side < 0.25 ? 0 : 1];
        else if (snow) colour = side < 0 ? tones.base : tones.shade;
        tile.dot(x + column, y, colour);
      }
      if (end < crown && out < 0.72) {
        tile.rect(
          x + column,
          bottom + 1,
          1,
          tier > 4 && out < 0.55 ? 2 : 1,
          column < -reach / 4 ? tones.shade : tones.deep,
        );
      }
    }
  }
}

/** A far wood of conifers along a contour, solid from there down to `bottom`. */
export function pineLine(
  tile: Tile,
  random: Random,
  contour: Contour,
  bottom: number,
  heights: Span,
  base: Colour,
  light: Colour = base,
): void {
  const lit = isWinter(tile) ? mix(light, SNOW.light, light === base ? 0.22 : 0.7) : light;
  fillBelow(tile, contour, bottom, base);
  along(random, [3, 4 + (heights[1] >> 2)], (x) => {
    const height = between(random, ...heights);
    const top = contour(x) - height;
    for (let row = 0; row < height + 2 && top + row < bottom; row++) {
      const reach = Math.floor(row * 0.36 + 0.3) - (row > 5 && row % 3 === 0 ? 1 : 0);
      tile.rect(x - reach, top + row, reach * 2 + 1, 1, base);
      if (row < height) tile.rect(x - reach, top + row, reach, 1, lit);
    }
  });
}

/** A round clump whose lower edge hangs in points, like leaves. */
function clump(
  tile: Tile,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  colour: Colour,
): void {
  tile.oval(x, y, radiusX, radiusY, colour);
  if (radiusX < 3) return;
  tile.dot(x - 2, y + radiusY + (radiusX > 3 ? 1 : 0), colour).dot(x + 1, y + radiusY + 1, colour);
  tile.dot(x + radiusX + 1, y + 1, colour).dot(x - radiusX - 1, y + 1, colour);
}

/** A mass of leaves built from lit clumps, centred on `x`, `y`. */
export function foliage(
  tile: Tile,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  tones: Ramp = LEAVES,
): void {
  const size = Math.max(2, Math.min(4, Math.round(radiusY / 2.6)));
  const order = [tones.deep, tones.shade, tones.base, tones.light];
  const count = Math.ceil((radiusX * radiusY) / (size * size * 0.95)) + 1;
  const start = random() * 7;
  // A sunflower spiral spreads the clumps evenly without lining them up.
  const spots = Array.from({ length: count }, (_, index) => {
    const [out, turn] = [Math.sqrt((index + 0.6) / count), start + index * 2.4];
    return [Math.cos(turn) * out, Math.sin(turn) * out] as const;
  }).sort((a, b) => b[1] - a[1]);
  tile.oval(x, y + 1, radiusX - 2, Math.max(1, radiusY - 2), tones.shade);
  for (const [across, down] of spots) {
    const sun = -down - across * 0.55 + random() * 0.3;
    const level = sun > 0.15 ? 2 : sun > -0.6 ? 1 : 0;
    const left = x + Math.round(across * (radiusX - size + 1));
    const top = y + Math.round(down * (radiusY - size + 1));
    clump(tile, left, top, size + 1, size, order[Math.max(0, level - 1)]!);
    clump(tile, left - 1, top - 1, size, size - 1, order[level]!);
    clump(tile, left - 1, top - (size >> 1) - 1, size - 1, (size - 1) >> 1, order[level + 1]!);
  }
}
