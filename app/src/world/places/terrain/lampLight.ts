// For night only: light in the shape of its source, on the ground and in the air above it.
import { channels, CLEAR, glow, isGlowing, mix, rgb, type Colour } from '../../pixels/colour';
import { Pixels } from '../../pixels/Pixels';
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import { patchOf, type Housing, type Strength } from './lampPatches';
import type { Span } from './land';
import { nightfall } from './nightfall';

export interface Glare {
  /** What white becomes in the full light, at its edge, and in the faint ring beyond. */
  white: readonly [Colour, Colour, Colour];
  /** How far each of those replaces the moon's light. */
  shares: readonly [number, number, number];
  /** The heart of the beam, and its edge. */
  air: readonly [Colour, Colour];
  /** How far the light's own colour covers the ground's, or blue on wood would be grey. */
  stain?: number;
}

// Yellow over the blue of night mixes to grey, so warm light fades out through rose. Its air has
// little blue in it, so it warms a face and does not pale it.
export const WARM: Glare = {
  white: [0xfff0b8, 0xf8c098, 0xe8a0a0],
  shares: [0.64, 0.42, 0.22],
  air: [0xffb428, 0xff7030],
  stain: 0.3,
};
export const FIRELIGHT: Glare = {
  white: [0xffd088, 0xf89c78, 0xe88890],
  shares: [0.9, 0.52, 0.26],
  air: [0xff8020, 0xf04830],
};
export const GASLIGHT: Glare = {
  white: [0xf8f8c0, 0xd8e0b0, 0xa8c0b8],
  shares: [0.56, 0.38, 0.2],
  air: [0xe8f880, 0x90d890],
  stain: 0.25,
};
export const PEARL: Glare = {
  white: [0xf0ecff, 0xd0c8f8, 0xb0a8e8],
  shares: [0.5, 0.38, 0.22],
  air: [0xffe8d8, 0xd0b0f0],
  stain: 0.3,
};
export const ELECTRIC: Glare = {
  white: [0xc8f8ff, 0x90d0f0, 0x80a8e8],
  shares: [0.62, 0.44, 0.24],
  air: [0xb0f0ff, 0x60b0f8],
  stain: 0.2,
};
export const SCREEN: Glare = {
  white: [0x88c8ff, 0x7098f0, 0x8878d0],
  shares: [0.56, 0.44, 0.34],
  air: [0x80d0ff, 0x4890f8],
  stain: 0.5,
};
export const RED_PAPER: Glare = {
  white: [0xff9c98, 0xe86890, 0xb060a8],
  shares: [0.52, 0.36, 0.2],
  air: [0xff7058, 0xf04068],
  stain: 0.3,
};
// These two fall where there is light already, so even their faint rings are bright.
export const COLD: Glare = {
  white: [0xfffff0, 0xe8f0f8, 0xd0dcf8],
  shares: [1, 0.88, 0.72],
  air: [0xf0faff, 0xa8d0ff],
  stain: 0.3,
};
export const INDOORS: Glare = {
  white: [0xfff4d0, 0xecd0ac, 0xd0b0a4],
  shares: [1, 1, 1],
  air: [0xffd060, 0xffa040],
};

function litBy(white: Colour, share: number, stain: number, colour: Colour): Colour {
  const [[red, green, blue], [r, g, b]] = [channels(white), channels(colour)];
  const full = rgb((r * red) / 240, (g * green) / 240, (b * blue) / 240);
  return glow(mix(nightfall(colour), mix(full, white, stain), share));
}

/** What each colour becomes under each light. There are only as many as the places have paints. */
const litUnder = new Map<Colour, Map<Colour, Colour>>();

/** Lights a run of painted pixels. They keep their hue, so grass stays green and snow turns gold. */
function shine(
  tile: Tile,
  x: number,
  y: number,
  width: number,
  glare: Glare,
  level: Strength,
): void {
  const { cells, width: stride, height } = tile;
  if (y < 0 || y >= height) return;
  const white = glare.white[level];
  if (!litUnder.has(white)) litUnder.set(white, new Map());
  const known = litUnder.get(white)!;
  const end = Math.round(x + width) + stride;
  for (let column = Math.round(x) + stride; column < end; column++) {
    const offset = y * stride + (column % stride);
    const colour = cells[offset]!;
    if (isGlowing(colour)) continue;
    if (!known.has(colour))
      known.set(colour, litBy(white, glare.shares[level], glare.stain ?? 0, colour));
    cells[offset] = known.get(colour)!;
  }
}

function beam(tile: Tile, x: number, y: number, half: number, glare: Glare, level: Strength): void {
  if (level === 2 || y < 0 || y >= tile.height) return;
  const { cells, width } = (tile.beams ??= new Pixels(tile.width, tile.height, true));
  const [middle, reach, air] = [Math.round(x) + width, Math.round(half), glow(glare.air[level])];
  for (let column = middle - reach; column <= middle + reach; column++) {
    const offset = y * width + (column % width);
    if (level === 0 || cells[offset] === CLEAR) cells[offset] = air;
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
  housing?: Housing;
}

/** The patch that a lamp lays on the ground, and on the feet of whoever stands there. */
export function patchOfLight(
  tile: Tile,
  { x, ground, reach, lean = 0, glare = WARM, housing = 'hood' }: Omit<Cone, 'y'>,
): void {
  const depth = depthOfPatch(tile, reach);
  for (const [left, row, width, level] of patchOf(housing, reach, depth))
    shine(tile, x + lean + left, ground + row, width, glare, level);
  for (let row = -depth; row <= depth >> 1; row++)
    beam(tile, x + lean, ground + row, reach * (0.6 + (row / depth) * 0.2), glare, 1);
}

const depthOfPatch = (tile: Tile, reach: number): number =>
  Math.min(9, Math.round(reach / (tile.height > STRIP.height ? 2.8 : 4)));

/** A lamp that shines down. */
export function coneOfLight(tile: Tile, cone: Cone): void {
  const { x, y, ground, reach, lean = 0, glare = WARM } = cone;
  const depth = depthOfPatch(tile, reach);
  patchOfLight(tile, cone);
  for (let row = y; row < ground; row++) {
    const share = (row - y) / (ground - y);
    const [middle, half] = [x + lean * share, 1 + (reach * 0.7 - 1) * share];
    // The heart of the beam narrows to nothing, so that it washes out nobody's face.
    beam(tile, middle, row, half * 0.6 * Math.min(1, 1.9 - share * 2.4), glare, 0);
    beam(tile, middle, row, half, glare, 1);
    if (row < ground - depth) shine(tile, middle - half, row, half * 2, glare, share < 0.5 ? 1 : 2);
  }
  halo(tile, x, y - 1, depth > 3 ? 6 : 3, glare);
}

function halo(tile: Tile, x: number, y: number, radius: number, glare: Glare): void {
  for (const [level, reach] of [
    [0, Math.round(radius * 0.65)],
    [1, radius],
  ] as const) {
    for (let row = -reach; row <= reach; row++)
      beam(tile, x, y + row, Math.sqrt(reach ** 2 - row ** 2 + reach / 2), glare, level);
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
    const level = out > (bottom - top) * 0.6 ? 1 : 0;
    beam(tile, middle - 0.5, y, half - 0.5, WARM, 1);
    if (y < top) continue;
    const isBar = barred && out === Math.floor((bottom - top) * 0.4);
    const bar = isBar ? half : barred ? 0.6 : 0;
    shine(tile, middle - half, y, half - bar, WARM, level);
    shine(tile, middle + bar, y, half - bar, WARM, level);
    shine(tile, middle - half - 3 - (y & 1) * 2, y, half * 2 + 6 + (y & 1) * 4, WARM, 2);
  }
}

/** An open fire, whose light goes out in tongues along the ground and in a dome above it. */
export function firelight(tile: Tile, x: number, foot: number, reach: number): void {
  for (const [level, size] of [
    [0, 0.42],
    [1, 0.75],
    [2, 1.05],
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

/** A hanging lantern: a ball of light on the leaves around it, and its patch on the `ground`. */
export function lanternGlow(
  tile: Tile,
  { x, y, ground, reach, glare = WARM, housing }: Cone,
): void {
  halo(tile, x, y, 7, glare);
  for (let row = -9; row <= 9; row++) {
    const half = Math.sqrt(90 - row ** 2) + (row & 1);
    shine(tile, x - half, y + row, half * 2, glare, 1);
  }
  patchOfLight(tile, { x, ground, reach, glare, housing });
}

/** Lights all that stands between a lamp and the `ground`, such as a desk or a wall. */
export function spotlight(tile: Tile, { x, y, ground, reach }: Cone): void {
  for (let row = y; row < ground; row++) {
    const half = 2 + reach * ((row - y) / (ground - y)) ** 0.7;
    shine(tile, x - half * 0.55, row, half * 1.1, INDOORS, 0);
    shine(tile, x - half * 0.85, row, half * 1.7, INDOORS, 1);
    shine(tile, x - half * 1.15, row, half * 2.3, INDOORS, 2);
  }
}
