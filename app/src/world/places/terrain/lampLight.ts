// For night only: light in the shape of its source, on the ground and in the air above it.
import { channels, CLEAR, glow, isGlowing, mix, rgb, type Colour } from '../../pixels/colour';
import { moonlit } from '../../pixels/light';
import { Pixels } from '../../pixels/Pixels';
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import type { Span } from './land';

export interface Glare {
  /** What white becomes in the full light. */
  white: Colour;
  /** The heart of the beam, and its edge. */
  air: readonly [Colour, Colour];
}

export const WARM: Glare = { white: 0xffd68c, air: [0xffcc58, 0xd08030] };
export const FIRELIGHT: Glare = { white: 0xffb060, air: [0xffa040, 0xb0582c] };
export const COLD: Glare = { white: 0xe4f0ff, air: [0xd4e4ff, 0x6078b8] };

type Strength = 0 | 1;
const SHARES = [0.85, 0.4] as const;

/** Lights a run of painted pixels. They keep their hue, so grass stays green and snow turns gold. */
function shine(
  tile: Tile,
  x: number,
  y: number,
  width: number,
  glare: Glare,
  level: Strength,
): void {
  const [red, green, blue] = channels(glare.white);
  let [plain, lit] = [CLEAR, CLEAR];
  for (let column = Math.round(x); column < Math.round(x + width); column++) {
    const colour = tile.at(column, y);
    if (isGlowing(colour)) continue;
    if (colour !== plain) {
      const [r, g, b] = channels(colour);
      const full = rgb((r * red) / 255, (g * green) / 255, (b * blue) / 255);
      [plain, lit] = [colour, glow(mix(moonlit(colour), full, SHARES[level]))];
    }
    tile.dot(column, y, lit);
  }
}

function beam(tile: Tile, x: number, y: number, half: number, glare: Glare, level: Strength): void {
  tile.beams ??= new Pixels(tile.width, tile.height, true);
  const reach = Math.round(half);
  for (let column = Math.round(x) - reach; column <= Math.round(x) + reach; column++) {
    if (level === 0 || tile.beams.at(column, y) === CLEAR)
      tile.beams.dot(column, y, glow(glare.air[level]));
  }
}

export interface Cone {
  /** The source. */
  x: number;
  y: number;
  /** The middle row of the patch that it lights, and half of that patch's width. */
  ground: number;
  reach: number;
  /** How far to the right of the source the patch lies. */
  lean?: number;
  glare?: Glare;
  /** What the lamp's housing does to the patch: a lantern's bars cut it into panes. */
  housing?: 'shade' | 'bars' | 'panel';
}

/** A lamp that shines down. */
export function coneOfLight(
  tile: Tile,
  { x, y, ground, reach, lean = 0, glare = WARM, housing = 'shade' }: Cone,
): void {
  const depth = Math.min(9, Math.round(reach / (tile.height > STRIP.height ? 2.8 : 4)));
  for (const [level, size] of [
    [0, 0.62],
    [1, 1],
  ] as const) {
    const rows = Math.round(depth * size);
    for (let row = -rows; row <= rows; row++) {
      const out = Math.abs(row) / (rows + 0.5);
      const outline = {
        shade: Math.sqrt(1 - out ** 2),
        bars: 1 - out * 0.5,
        panel: 1 + (row / rows) * 0.15,
      };
      const half = Math.round(reach * size * outline[housing]);
      const bar = housing === 'bars' && depth > 3 ? Math.abs(row) * 2 : half + 1;
      const [middle, y] = [x + lean, ground + row];
      const pane = Math.min(half, bar - 2);
      shine(tile, middle - pane, y, pane * 2 + 1, glare, level);
      for (const left of [middle - half, middle + bar + 1])
        shine(tile, left, y, half - bar, glare, level);
      if (row >= 0) beam(tile, middle, y, half, glare, level);
    }
    for (let row = y; row < ground; row++) {
      const share = (row - y) / (ground - y);
      beam(tile, x + lean * share, row, 1 + (reach * size - 1) * share, glare, level);
    }
  }
}

export interface Opening {
  /** Its left edge, its width and its sill. */
  x: number;
  width: number;
  sill: number;
  /** The rows of ground that it lights. */
  rows: Span;
  /** How far the patch slants to the right on each row. */
  slant?: number;
  /** A window's bars cast a cross. */
  barred?: boolean;
}

/** A lit door or window, which lays its own outline on the ground, wider as it comes nearer. */
export function spillOfLight(
  tile: Tile,
  { x, width, sill, rows, slant = 0, barred }: Opening,
): void {
  const [top, bottom] = rows;
  for (let y = sill; y < bottom; y++) {
    const out = Math.max(0, y - top);
    const [middle, half] = [x + width / 2 + out * slant, width / 2 + out * 0.45];
    const level = out > (bottom - top) * 0.68 ? 1 : 0;
    beam(tile, middle - 0.5, y, half - 0.5, WARM, 1);
    if (y < top || (barred && out === Math.floor((bottom - top) * 0.4))) continue;
    const bar = barred ? 0.6 : 0;
    shine(tile, middle - half, y, half - bar, WARM, level);
    shine(tile, middle + bar, y, half - bar, WARM, level);
  }
}

/** An open fire, whose light goes out in tongues along the ground and in a dome above it. */
export function firelight(tile: Tile, x: number, foot: number, reach: number): void {
  for (const [level, size] of [
    [0, 0.55],
    [1, 1],
  ] as const) {
    const [wide, deep] = [reach * size, Math.round(reach * size * 0.36)];
    for (let row = -Math.round(wide * 0.8); row <= deep; row++) {
      const half = wide * Math.sqrt(1 - (row / (row < 0 ? wide * 0.8 + 1 : deep + 1)) ** 2);
      const tongue = half * (row & 1 ? 1.1 : 0.85);
      beam(tile, x, foot + row, half, FIRELIGHT, level);
      if (row > -deep / 2) shine(tile, x - tongue, foot + row, tongue * 2 + 1, FIRELIGHT, level);
    }
  }
}

/** A paper lantern: a ball of light around it, and dapples through the leaves on the `ground`. */
export function lanternGlow(tile: Tile, x: number, y: number, ground: number): void {
  for (const [level, radius] of [
    [0, 7],
    [1, 12],
  ] as const) {
    for (let row = -radius; row <= radius; row++)
      beam(tile, x, y + row, Math.sqrt(radius ** 2 - row ** 2 + radius), WARM, level);
  }
  for (let dapple = 0; dapple < 16; dapple++) {
    const out = Math.sqrt(dapple / 16);
    const left = Math.round(x + Math.cos(dapple * 2.4) * out * 20);
    const top = Math.round(ground + Math.sin(dapple * 2.4) * out * 7);
    const [half, level] = dapple < 7 ? [3, 0 as const] : [2, 1 as const];
    for (const row of [0, 1]) {
      shine(tile, left - half + row, top + row, half * 2, WARM, level);
      beam(tile, left + row, top + row, half - 1, WARM, level);
    }
  }
}

/** Lights all that stands between a lamp and the `ground`, such as a desk or a wall. */
export function spotlight(tile: Tile, { x, y, ground, reach }: Cone): void {
  for (let row = y; row < ground; row++) {
    const half = 2 + reach * ((row - y) / (ground - y)) ** 0.7;
    shine(tile, x - half * 0.75, row, half * 1.5, WARM, 0);
    shine(tile, x - half, row, half * 2, WARM, 1);
  }
}
