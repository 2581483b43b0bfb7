import { between, seededRandom, type Random } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import type { Tile } from '../Tile';
import { contactShade } from './daylight';
import { along, fillBelow, type Contour, type Span } from './land';
import { moonlitLeaves } from './nightfall';
import { isWinter, SNOW } from './seasonal';

export * from './leaves';

const NEEDLES: Ramp = { light: 0x78b858, base: 0x3c8c54, shade: 0x246450, deep: 0x163e44 };
export const BARK: Ramp = { light: 0xb9834f, base: 0x8a5a3a, shade: 0x633f32, deep: 0x3f2a2c };

/** A conifer in sweeping tiers, each shading the one below. In winter, snow lies on top of each. */
export function pine(
  tile: Tile,
  x: number,
  foot: number,
  height: number,
  needles: Ramp = NEEDLES,
  snowTones: readonly [lit: Colour, shaded: Colour] = [SNOW.light, SNOW.shade],
): void {
  const random = seededRandom(x * 7 + height);
  const trunk = Math.round(height / 10);
  const girth = Math.ceil(height / 18);
  const tier = Math.max(3, Math.round(height / 7.5));
  const isLarge = tier > 4;
  const tones = tile.night && isLarge && !isWinter(tile) ? moonlitLeaves(needles) : needles;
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
      const sun = side + (1 - point) * 0.06;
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
