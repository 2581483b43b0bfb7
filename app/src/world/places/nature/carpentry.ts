// The parts that the cabins, the chalet and the treehouse are built from.
import { type Colour, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { STRIP } from '../place';
import { stand } from '../terrain/drawing';
import { halo, lanternGlow } from '../terrain/lampLight';
import { glass, LAMP_CORE } from '../terrain/lights';
import { isWinter, SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';

export const TIMBER: Ramp = { light: 0xeab068, base: 0xc47e42, shade: 0x8e5236, deep: 0x4a2a2e };
export const SHADED_TIMBER: Ramp = {
  light: 0x96603f,
  base: 0x7a4836,
  shade: 0x5c3632,
  deep: 0x3a222c,
};
export const RED_ROOF: Ramp = { light: 0xf88c5c, base: 0xd8503c, shade: 0xa4343c, deep: 0x642438 };
const SNOWY_ROOF: Ramp = { ...SNOW, base: 0xdce8fc, deep: 0x5c6cac };
const FIELDSTONE: Ramp = { light: 0xd8d2c8, base: 0xa8a4b0, shade: 0x7a7894, deep: 0x4e4c6c };

/** Bars are white against dark glass, and dark against a lit room. In winter the lamps burn all day. */
function glazing(tile: Tile): Palette {
  if (tile.night) return { ...glass(true), i: SHADED_TIMBER.shade };
  if (isWinter(tile)) return { g: 0xffc850, G: 0xfff0b0, i: TIMBER.shade };
  return { g: 0x3c6c9c, G: 0xa8dcf4, i: 0xfff3dc };
}

/** `W`, `n` and `m` are roofs, and `p`, `y` and `v` window boxes, which hold holly in winter. */
export function housePalette(tile: Tile): Palette {
  const roof = isWinter(tile) ? SNOW : RED_ROOF;
  return {
    L: TIMBER.light,
    b: TIMBER.base,
    s: TIMBER.shade,
    k: TIMBER.deep,
    W: roof.light,
    n: roof.base,
    m: roof.shade,
    R: RED_ROOF.light,
    r: RED_ROOF.base,
    q: RED_ROOF.shade,
    S: FIELDSTONE.base,
    T: FIELDSTONE.shade,
    w: 0xfff3dc,
    t: 0x2f8878,
    p: 0xf03c50,
    y: 0xffa0b8,
    v: 0x3c9448,
    ...glazing(tile),
    ...(isWinter(tile) && { y: SNOW.light, v: 0x246450 }),
  };
}

const logTone = (wood: Ramp, y: number): Colour => [wood.light, wood.base, wood.shade][y % 3]!;

export function logWall(
  tile: Tile,
  [x, top, width, height]: readonly [number, number, number, number],
  wood: Ramp,
): void {
  for (let y = top; y < top + height; y++) {
    tile.rect(x, y, width, 1, logTone(wood, y));
    if (y % 3 > 0 || y + 2 >= top + height) continue;
    for (const end of [x - 1, x + width - 1])
      tile.stamp(end, y, ['LL', 'Lb', 'kk'], { L: wood.light, b: wood.base, k: wood.deep });
  }
}

export function stonework(tile: Tile, x: number, top: number, width: number, height: number): void {
  tile.rect(x, top, width, height, FIELDSTONE.shade).rect(x, top, 1, height, FIELDSTONE.deep);
  for (let row = 0; row < height; row += 2) {
    for (let left = 1 + (row & 2); left < width - 1; left += 4) {
      const tone = (left + row) % 3 ? FIELDSTONE.base : FIELDSTONE.light;
      tile.rect(x + left, top + row, Math.min(3, width - left), 1, tone);
    }
  }
}

/** Six wide. */
export function chimney(tile: Tile, x: number, top: number, height: number): void {
  stonework(tile, x, top, 6, height);
  tile.rect(x - 1, top, 8, 1, FIELDSTONE.light).rect(x - 1, top + 1, 8, 1, FIELDSTONE.deep);
}

interface Roof {
  /** The point of its gable. */
  x: number;
  top: number;
  /** From there to the eaves, across and down. */
  reach: number;
  drop: number;
  /** How far its slope runs back, to the right. */
  length: number;
  tones: Ramp;
}

/** A log gable in the shade of a shingled roof. Paint the walls first, to take that shade. */
export function gabledRoof(tile: Tile, { x, top, reach, drop, length, tones }: Roof): void {
  const pitch = reach / drop;
  // Snow slides off a steep roof.
  const snowy = isWinter(tile) && pitch > 0.6;
  const slope = snowy ? SNOWY_ROOF : tones;
  const board = Math.ceil(pitch * 1.6) + 1;
  for (let row = 0; row <= drop; row++) {
    const [y, half] = [top + row, Math.round(row * pitch)];
    const span = (inset: number, colour: Colour): void => {
      if (half >= inset) tile.rect(x - half + inset, y, (half - inset) * 2 + 1, 1, colour);
    };
    const isCourse = !snowy && row % 3 === 2;
    tile.rect(x + half, y, length, 1, isCourse ? slope.shade : row < 2 ? slope.light : slope.base);
    for (let joint = row % 6 > 2 ? 2 : 4; !snowy && !isCourse && joint < length - 2; joint += 5) {
      tile.dot(x + half + joint, y, slope.shade);
      if (row % 3 === 0) tile.rect(x + half + joint + 1, y, 2, 1, slope.light);
    }
    tile.dot(x + half + length, y, slope.deep);
    span(0, tones.deep);
    span(1, TIMBER.light);
    span(board, TIMBER.deep);
    span(board + Math.ceil(pitch * 1.5), TIMBER.shade);
    span(board + Math.ceil(pitch * 3.5), logTone(TIMBER, y));
  }
  tile.rect(x + reach, top + drop, length + 1, 1, tones.deep);
  for (let column = -reach; column <= reach; column++) {
    const y = top + Math.floor(Math.abs(column) / pitch);
    const thickness = Math.ceil((snowy ? 2 : 1) / Math.min(1, pitch));
    tile.rect(x + column, y - thickness, 1, thickness, column < 0 ? slope.base : slope.light);
    if (snowy) tile.dot(x + column, y, SNOW.deep);
  }
  if (!snowy) return;
  tile
    .rect(x, top - 2, length, 2, SNOW.light)
    .rect(x + reach, top + drop - 1, length, 1, SNOW.shade);
  for (let icicle = 2; icicle < length; icicle += 5)
    tile.rect(x + reach + icicle, top + drop, 1, 2 + (icicle & 1), SNOW.shade);
}

/** For night only: a row of bulbs under each verge of a gable. */
export function gableLights(tile: Tile, { x, top, reach, drop }: Roof): void {
  for (let out = 0; out < reach; out += 4)
    for (const side of [-1, 1])
      tile.dot(x + side * out, top + 3 + Math.round((out * drop) / reach), LAMP_CORE);
}

export const SHUTTERED_WINDOW = `
  ttkkkkkkktt
  ttkGGiggktt
  ttkGgiggktt
  ttkiiiiiktt
  ttkggiggktt
  ttkggiggktt
  .pvypvpyvp.
  .vsvssvssv.`;

export const DOOR = `
  .kkkkk.
  krrrrrk
  krGGgrk
  krGggrk
  krgggrk
  krrrrrk
  kqrqrrk
  kqrqrLk
  kqrqrrk
  kqrqrrk
  kqqqqqk`;

export const ATTIC_WINDOW = `
  .kkkkk.
  kGGiggk
  kiiiiik
  kggiggk
  .kkkkk.`;

const LANTERN = `
  ...k...
  ..kqk..
  .kqrRk.
  kkkkkkk
  kgGGGgk
  kgGGGgk
  kgGGGgk
  kggGggk
  .kkkkk.`;

const SMALL_LANTERN = `
  ..k..
  .qrR.
  kkkkk
  gGGGg
  gGGGg
  ggGgg
  .kkk.`;

/** A storm lantern that is centred on `x` and ends on row `foot`. At night it lights the `ground`. */
export function lantern(tile: Tile, x: number, foot: number, ground?: number): void {
  const isSmall = tile.height <= STRIP.height;
  const palette = { ...housePalette(tile), ...(!tile.night && { g: 0xffc850, G: 0xfff0b0 }) };
  stand(tile, x - (isSmall ? 2 : 3), foot, isSmall ? SMALL_LANTERN : LANTERN, palette);
  if (!tile.night) return;
  // One that hangs too high to light the ground is given none.
  if (ground === undefined) halo(tile, x, foot - 2, 12);
  else lanternGlow(tile, { x, y: foot - 2, ground, reach: isSmall ? 12 : 21, housing: 'lantern' });
}

/** A lantern on a stout post. */
export function lampPost(tile: Tile, x: number, foot: number, height: number): void {
  const top = foot - height;
  tile.rect(x - 1, top, 3, height + 1, TIMBER.deep).rect(x, top + 2, 1, height - 1, TIMBER.shade);
  tile.rect(x + 1, top + 2, 1, height - 1, TIMBER.base);
  lantern(tile, x, top, foot + 4);
}
