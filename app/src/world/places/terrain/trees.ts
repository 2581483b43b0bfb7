import { between, seededRandom, type Random } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import type { Tile } from '../Tile';
import { contactShade } from './daylight';
import { along, fillBelow, type Contour, type Span } from './land';
import { isWinter, SNOW } from './seasonal';

const NEEDLES: Ramp = { light: 0x78b858, base: 0x3c8c54, shade: 0x246450, deep: 0x163e44 };
export const LEAVES: Ramp = { light: 0xaad858, base: 0x66b448, shade: 0x3a884c, deep: 0x225a4c };
export const BARK: Ramp = { light: 0xb9834f, base: 0x8a5a3a, shade: 0x633f32, deep: 0x3f2a2c };

/** A conifer in sweeping tiers, each shading the one below. In winter, snow lies on top of each. */
export function pine(
  tile: Tile,
  x: number,
  foot: number,
  height: number,
  tones: Ramp = NEEDLES,
  snowTones: readonly [lit: Colour, shaded: Colour] = [SNOW.light, SNOW.shade],
): void {
  const random = seededRandom(x * 7 + height);
  const trunk = Math.round(height / 10);
  const girth = Math.ceil(height / 18);
  const tier = Math.max(3, Math.round(height / 7.5));
  const isLarge = tier > 4;
  if (height > 24) contactShade(tile, x - 2, foot, Math.round(height / 5));
  tile.rect(x - (girth >> 1), foot - trunk - 3, girth, trunk + 4, BARK.deep);
  if (girth > 1) tile.rect(x + ((girth - 1) >> 1), foot - trunk + 2, 1, trunk - 1, BARK.base);
  for (let end = height - trunk; end > 1; end -= tier) {
    const rows = Math.min(end, Math.round(tier * 1.8));
    const full = end * 0.28 + 1;
    const [left, right] = [random(), random()].map((roll) => Math.round(full * (0.9 + roll * 0.2)));
    const phase = between(random, 0, 3);
    for (let column = -left!; column <= right!; column++) {
      const side = column / ((column < 0 ? left! : right!) + 0.5);
      const out = Math.abs(side);
      // The hem hangs in points that lean outward, and sags where the boughs come toward the eye.
      const point = isLarge ? [2, 1, 0, 1][(Math.abs(column) + phase) % 4]! : (column + phase) & 1;
      const hem = foot - height + end - (isLarge && out > 0.6 ? 1 : 0);
      const bottom = hem - (out > 0.85 ? 0 : point);
      const top = Math.min(bottom, hem - Math.round(rows * (1 - out ** 0.75)));
      const length = bottom - top + 1;
      const sun = side + (1 - point) * 0.14;
      const fill = (from: number, count: number, colour: Colour): Tile =>
        tile.rect(x + column, from, 1, count, colour);
      fill(top, length, sun > -0.2 ? tones.base : tones.shade);
      if (sun > 0.05) fill(top, length - (sun > 0.5 ? 1 : 2 + point), tones.light);
      else if (sun > -0.6 && point === 0) fill(top, length - 2, tones.base);
      if (isWinter(tile))
        fill(
          top,
          Math.max(1, length - (isLarge ? 2 : 1) - (out < 0.4 ? 1 : 0)),
          snowTones[sun > -0.2 ? 0 : 1],
        );
      if (out < 0.8)
        fill(bottom + 1, isLarge && out < 0.55 ? 2 : 1, side > 0.35 ? tones.shade : tones.deep);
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
      if (row < height) tile.rect(x + 1, top + row, reach, 1, lit);
    }
  });
}

/** A rounded mass whose edge breaks into sprays of leaves. */
function leafMass(
  tile: Tile,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  colour: Colour,
): void {
  if (radiusX < 1) return;
  tile.oval(x, y, Math.round(radiusX), Math.max(0, Math.round(radiusY - 0.3)), colour);
  if (radiusX < 2) return;
  const step = 8.4 / (radiusX + radiusY + 1);
  for (let turn = random() * step; turn < Math.PI * 2; turn += step) {
    const out = random() * 1.1 - 0.2;
    const left = Math.round(x + Math.cos(turn) * (radiusX + out));
    const top = Math.round(y + Math.sin(turn) * (radiusY + out - 0.4));
    tile.rect(left - 1, top, 3, 1, colour);
    if (radiusX >= 3) tile.rect(left - (left < x ? 1 : 0), top + (top < y ? -1 : 1), 2, 1, colour);
  }
}

/** A mass of leaves centred on `x`, `y`, in lobes that each catch the sun over the shade behind. */
export function foliage(
  tile: Tile,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  tones: Ramp = LEAVES,
): void {
  const size = Math.max(2, Math.min(7.5, radiusY * 0.48));
  const order = [tones.deep, tones.shade, tones.base, tones.light, mix(tones.light, 0xfffcd0, 0.4)];
  // Lobes lie in tiers that make a dome, and each tier's middle bulges down toward the eye.
  const tiers = Math.max(2, Math.round((radiusY * 2) / Math.max(3, size * 1.15)));
  const lobes: (readonly [across: number, down: number])[] = [];
  for (let tier = 0, count = 0; tier < tiers; tier++) {
    const down = (tier / (tiers - 1)) * 1.8 - 1;
    const reach = Math.sqrt(1 - ((down - 0.25) / 1.3) ** 2);
    const room = 1 + Math.round((reach * Math.max(1, radiusX - size) * 2) / (size * 1.6));
    // Two tiers with the same count would line up in columns.
    count = room === count ? room + 1 : room;
    for (let lobe = 0; lobe < count; lobe++) {
      const side = count > 1 ? (lobe / (count - 1)) * 2 - 1 : 0;
      const sag = (random() - 0.5) * 0.3 + (tier ? 0.1 - side * side * 0.2 : 0.1);
      lobes.push([side * reach + (random() - 0.5) * 0.15, down + sag]);
    }
  }
  lobes.sort((a, b) => a[1] - b[1]);
  tile.oval(
    x,
    y + 1,
    Math.max(1, Math.round(radiusX * 0.72)),
    Math.max(1, Math.round(radiusY * 0.66)),
    tones.deep,
  );
  for (const [across, down] of lobes) {
    const sun = across * 0.6 - down;
    const wide = size * (0.8 + random() * 0.35);
    const deep = wide * 0.74;
    const left = x + Math.round(across * (radiusX - size));
    const top = y + Math.round(down * (radiusY - deep));
    const level = sun > -0.25 ? 1 : 0;
    const fullness = Math.min(0.58, level ? 0.4 + sun * 0.22 : 0.45);
    const mass = (share: number, tone: number): void => {
      const [right, up] = [wide * (1 - share) * 0.5, deep * (1 - share) * 0.95];
      leafMass(
        tile,
        random,
        left + Math.round(right),
        top - Math.round(up),
        wide * share,
        deep * share,
        order[tone]!,
      );
    };
    if (level && size > 3)
      leafMass(tile, random, left - 1, top + 2, wide - 1, deep - 0.5, tones.deep);
    mass(1, level);
    mass(0.72, level + 1);
    if (sun > -0.75) mass(fullness, level + 2);
    if (size < 4 || sun < 0.1) continue;
    for (const [right, up] of [
      [0.35, 0.6],
      [-0.1, 0.45],
    ] as const)
      tile.rect(left + wide * right, top - deep * up + random() * 1.5, 2, 1, order[level + 3]!);
  }
}
