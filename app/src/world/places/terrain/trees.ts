import { between, type Random } from '@core/random';
import type { Colour, Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { along, fillBelow, type Contour, type Span } from './land';

export const NEEDLES: Ramp = { light: 0x6db35a, base: 0x3a8a50, shade: 0x246548, deep: 0x17463f };
export const LEAVES: Ramp = { light: 0xb0dc62, base: 0x6cb84a, shade: 0x40904a, deep: 0x286648 };
export const BARK: Ramp = { light: 0xb9834f, base: 0x8a5a3a, shade: 0x633f32, deep: 0x3f2a2c };

/** A conifer in drooping tiers. `snow` lies on top of each tier, lit and shaded. */
export function pine(
  tile: Pixels,
  x: number,
  foot: number,
  height: number,
  tones: Ramp = NEEDLES,
  snow?: readonly [light: Colour, shade: Colour],
): void {
  const trunk = Math.round(height / 10);
  const girth = Math.ceil(height / 18);
  const crown = height - trunk;
  const tier = Math.max(3, Math.round(height / 7));
  tile.rect(x - (girth >> 1), foot - trunk - 2, girth, trunk + 3, BARK.shade);
  for (let end = crown; end > 1; end -= tier) {
    const rows = Math.min(end, tier + 3);
    const widest = end * 0.25 + 1;
    for (let row = 0; row <= rows; row++) {
      const share = Math.min(1, (row + 1) / rows);
      const reach = Math.round(widest * (rows === end ? share - 0.2 : share * 0.8 + 0.2));
      const y = foot - height + end - rows + row;
      for (let column = -reach; column <= reach; column++) {
        const notch = (Math.abs(column) + end) % 3;
        if (row === rows && notch === 0) continue;
        const side = column / (reach + 1) + (notch - 1) * 0.12;
        let colour = side < -0.35 ? tones.light : side < 0.3 ? tones.base : tones.shade;
        if (row === rows) colour = side < -0.1 ? tones.shade : tones.deep;
        else if (snow && row < rows - notch / 2 - 1) colour = snow[side < 0.25 ? 0 : 1];
        tile.dot(x + column, y, colour);
        if (row === rows && end < crown && Math.abs(column) < reach - 1) {
          tile.dot(x + column, y + 1, tones.deep);
        }
      }
    }
  }
}

/** A far wood of conifers along a contour, solid from there down to `bottom`. */
export function pineLine(
  tile: Pixels,
  random: Random,
  contour: Contour,
  bottom: number,
  heights: Span,
  base: Colour,
  light: Colour = base,
): void {
  fillBelow(tile, contour, bottom, base);
  along(random, [3, 3 + (heights[1] >> 2)], (x) => {
    const height = between(random, ...heights);
    const top = contour(x) - height;
    for (let row = 0; row < height + 2 && top + row < bottom; row++) {
      const reach = Math.floor(row * 0.3 + (row % 3) * 0.35);
      tile.rect(x - reach, top + row, reach * 2 + 1, 1, base);
      if (row < height) tile.rect(x - reach, top + row, reach, 1, light);
    }
  });
}

/** A mass of leaves built from lit clumps, centred on `x`, `y`. */
export function foliage(
  tile: Pixels,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  tones: Ramp = LEAVES,
): void {
  const size = Math.max(2, Math.min(5, Math.round(radiusY / 2.6)));
  const order = [tones.deep, tones.shade, tones.base, tones.light];
  tile.oval(x, y, radiusX - 1, radiusY - 1, tones.deep);
  for (let down = radiusY - size; down >= size - radiusY - 1; down -= size) {
    const reach = Math.round((radiusX - size) * Math.sqrt(1 - (down / (radiusY + 1)) ** 2));
    for (let across = reach; across >= -reach - 1; across -= size + between(random, 1, 2)) {
      const sun = -down / radiusY - (across / radiusX) * 0.6 + random() * 0.4;
      const level = sun > 0.3 ? 2 : sun > -0.45 ? 1 : 0;
      const [left, top] = [x + across, y + down + between(random, -1, 1)];
      tile.oval(left, top, size + 1, size, order[Math.max(0, level - 1)]!);
      tile.oval(left, top - 1, size, size - 1, order[level]!);
      tile.oval(left - 1, top - (size >> 1) - 1, size - 1, size >> 1, order[level + 1]!);
    }
  }
}

export function leafyTree(
  tile: Pixels,
  random: Random,
  x: number,
  foot: number,
  height: number,
  tones: Ramp = LEAVES,
  bark: Ramp = BARK,
): void {
  const radius = Math.round(height * 0.36);
  const girth = Math.max(1, Math.round(height / 10));
  const [left, fork] = [x - (girth >> 1), foot - Math.round(height * 0.24)];
  tile.rect(left, foot - (height >> 1), girth, (height >> 1) + 1, bark.shade);
  if (girth > 2) {
    tile.rect(left - 1, foot - 1, girth + 2, 2, bark.shade);
    tile
      .rect(left, fork, girth >> 1, foot - fork, bark.base)
      .rect(left, fork + 2, 1, foot - fork - 3, bark.light);
    tile.line(left, fork, x - girth * 2, fork - girth * 2, bark.shade);
    tile.line(x + 1, fork + 1, x + girth * 2, fork - girth * 2, bark.deep);
  }
  foliage(tile, random, x, foot - height + radius, Math.round(radius * 1.15), radius, tones);
}

export function bush(
  tile: Pixels,
  random: Random,
  x: number,
  foot: number,
  radius: number,
  tones: Ramp = LEAVES,
): void {
  const rise = Math.max(2, Math.round(radius * 0.6));
  foliage(tile, random, x, foot - rise, radius, rise, tones);
}
