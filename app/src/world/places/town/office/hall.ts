// The shell of the office: the attic of a clock tower, whose roof rises as high as any screen.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, type Colour, type Ramp } from '../../../pixels/colour';
import { rowsOf } from '../../terrain/drawing';
import { BLOSSOM, isWinter, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { OFFICE } from './paints';

const BRICK: Ramp = { light: 0xc87c5c, base: 0xb86850, shade: 0xa85a4c, deep: 0x98504a };
const STONE: Ramp = { light: 0xfcecc8, base: 0xe4c8a0, shade: 0xb89480, deep: 0x74505c };
const PANEL: Ramp = { light: 0x58a494, base: 0x38807c, shade: 0x2c686c, deep: 0x24485c };
const TIMBER: Ramp = { light: 0xc88850, base: 0x8c5840, shade: 0x68403c, deep: 0x402c3c };
const BOARDS: Ramp = { light: 0xe0a870, base: 0xd49864, shade: 0xc48858, deep: 0xa06848 };
const CEILING = { base: 0x6c5c78, seam: 0x544868 };
const IRON = 0x343450;

export function brickWall(tile: Tile, top: number, bottom: number): void {
  const random = seededRandom(top);
  tile.rect(0, top, tile.width, bottom - top, BRICK.base);
  for (let y = top; y < bottom; y += 4) {
    tile.rect(0, y + 3, tile.width, 1, BRICK.deep);
    for (let x = ((y - top) % 8) + 1; x < tile.width; x += 8 * between(random, 1, 3)) {
      tile
        .rect(x, y, 8, 3, random() < 0.5 ? BRICK.light : BRICK.shade)
        .rect(x, y, 1, 3, BRICK.deep);
    }
  }
}

export function panelling(tile: Tile, top: number, floor: number): void {
  const height = floor - top;
  tile.rect(0, top, tile.width, height, PANEL.base).rect(0, top, tile.width, 1, PANEL.light);
  tile.rect(0, top + 2, tile.width, 1, PANEL.deep).rect(0, floor - 2, tile.width, 2, PANEL.deep);
  for (let x = 2; x < tile.width; x += 16)
    tile.rect(x, top + 5, 12, height - 9, PANEL.shade).rect(x, floor - 4, 12, 1, PANEL.light);
}

export function glazedTiles(
  tile: Tile,
  x: number,
  top: number,
  width: number,
  height: number,
): void {
  tile.rect(x, top, width, height, 0xf8e0b8);
  for (let y = top + 3; y < top + height; y += 4) {
    tile.rect(x, y, width, 1, 0xe0bc9c);
    for (let left = x + ((y - top) % 8); left < x + width; left += 8)
      tile.rect(left, y - 3, 1, 3, 0xe0bc9c);
  }
}

/** The boards widen as they come nearer. */
export function floorboards(tile: Tile, top: number): void {
  const random = seededRandom(top);
  for (let y = top, depth = 2; y < tile.height; y += Math.floor(depth), depth += 0.5) {
    const start = between(random, 1, 40);
    for (let board = 0; board < 6; board++) {
      const x = start + board * 43;
      const tone = [BOARDS.light, BOARDS.base, BOARDS.base, BOARDS.shade][between(random, 0, 3)]!;
      tile.rect(x, y, 43, depth, tone).rect(x, y, 1, depth, BOARDS.deep);
      if (depth > 3)
        tile.rect(x + between(random, 4, 26), y + 2, between(random, 5, 12), 1, BOARDS.shade);
    }
    tile.rect(0, y, tile.width, 1, BOARDS.deep);
  }
}

export function beam(tile: Tile, top: number, depth: number): void {
  tile.rect(0, top, tile.width, depth, TIMBER.base).rect(0, top, tile.width, 1, TIMBER.light);
  tile.rect(0, top + depth - 1, tile.width, 1, TIMBER.deep);
  for (let x = 9; x < tile.width; x += 37)
    tile.rect(x, top + 1 + (x % (depth >> 1)), 16, 1, TIMBER.shade);
}

const FALLEN: Record<Season, Ramp | undefined> = {
  spring: BLOSSOM,
  summer: undefined,
  autumn: MAPLE,
  winter: SNOW,
};

/** What has slid down a skylight into its corners. */
function drift(tile: Tile, middle: number, sill: number): void {
  const tones = FALLEN[tile.season];
  if (!tones) return;
  const random = seededRandom(middle);
  for (let x = -32; x <= 31; x += 2) {
    const depth = 1 + Math.round(7 * (x / 32) ** 4);
    tile
      .rect(middle + x, sill - depth + 1, 3, depth, tones.base)
      .rect(middle + x, sill - depth + 1, 3, 1, tones.light);
    if (isWinter(tile)) continue;
    tile.rect(middle + x, sill - between(random, 0, depth - 1), 2, 1, tones.shade);
  }
}

/** The roof leans toward the viewer, so its skylights are wider at the top. */
export function roof(tile: Tile, eaves: number, skylights: readonly number[]): void {
  const [head, sill] = [eaves - 47, eaves - 3];
  tile.rect(0, 0, tile.width, eaves, CEILING.base);
  for (let y = eaves - 4, gap = 4; y > 0; y -= Math.floor(gap), gap += 0.3)
    tile.rect(0, y, tile.width, 1, CEILING.seam);
  for (const x of skylights) {
    const pane = (margin: number, colour: Colour): void =>
      shaft(
        tile,
        [head - margin, x - 39 - margin, x + 40 + margin],
        [sill + Math.min(2, margin), x - 32 - margin, x + 33 + margin],
        colour,
      );
    pane(4, TIMBER.deep);
    pane(3, STONE.base);
    pane(1, IRON);
    pane(0, CLEAR);
    drift(tile, x, sill);
    for (const side of [-1, 1]) tile.line(x + side * 28, head, x + side * 24, sill, IRON);
    tile.line(x, head, x, sill, IRON).rect(x - 38, head + 12, 77, 1, IRON);
    const post = x + 64;
    for (const side of [-1, 1])
      for (const [shift, colour] of [
        [0, TIMBER.deep],
        [2, TIMBER.light],
      ] as const)
        shaft(
          tile,
          [head - 8, post + side * 19 - 2 + shift, post + side * 19 + 2],
          [head + 14, post - 2 + shift, post + 2],
          colour,
        );
    tile
      .rect(post - 4, 0, 8, eaves, TIMBER.deep)
      .rect(post - 2, 0, 5, eaves, TIMBER.base)
      .rect(post + 2, 0, 1, eaves, TIMBER.light);
    tile.rect(post - 4, eaves - 6, 8, 3, IRON).rect(post - 4, head + 13, 8, 3, IRON);
  }
  beam(tile, head - 12, 6);
  beam(tile, eaves, 7);
}

export function archedWindow(
  tile: Tile,
  x: number,
  top: number,
  sill: number,
  reach: number,
): void {
  const spring = top + reach;
  for (const [margin, colour] of [
    [4, STONE.deep],
    [3, STONE.base],
    [1, IRON],
    [0, CLEAR],
  ] as const) {
    const radius = reach + margin;
    tile.rect(x - radius, spring, radius * 2 + 1, sill - spring, colour);
    for (let rise = 1; rise <= radius; rise++) {
      const half = Math.floor(Math.sqrt((radius + 0.5) ** 2 - rise ** 2));
      tile.rect(x - half, spring - rise, half * 2 + 1, 1, colour);
    }
  }
  const [left, width] = [x - reach, reach * 2 + 1];
  const slant = Math.round(reach * 0.7);
  tile.rect(x, top, 1, sill - top, IRON).rect(x - 2, top - 5, 5, 4, STONE.light);
  for (const side of [-1, 1]) tile.line(x, spring, x + side * slant, spring - slant, IRON);
  for (let y = spring; y < sill - 6; y += 16) tile.rect(left, y, width, 1, IRON);
  if (isWinter(tile)) tile.rect(left, sill - 2, width, 2, SNOW.light);
  tile
    .rect(left - 5, sill, width + 10, 2, STONE.light)
    .rect(left - 4, sill + 2, width + 8, 1, STONE.deep);
}

const NUMERALS = [
  'n...n.n.n .n.n..n.n ..n...n.n .n.n..n.n n...n.n.n',
  'n.n.n n.n.n n.n.n n.n.n n.n.n',
  'n...n.n n...n.n .n.n..n .n.n..n ..n...n',
  'n.n.n n.n.n n..n. n.n.n n.n.n',
].map(rowsOf);

/** The tower's dial is the room's great window: a ring of milk glass around a clear heart. */
export function clockWindow(tile: Tile, x: number, y: number, radius: number, milk: Colour): void {
  const isLarge = radius > 20;
  const [rim, band] = isLarge ? [4, 8] : [2, 4];
  const disc = (size: number, colour: Colour): unknown => tile.oval(x, y, size, size, colour);
  const spoke = (hour: number, from: number, to: number, colour: Colour, width = 1): void => {
    const [across, down] = [Math.sin((hour * Math.PI) / 6), -Math.cos((hour * Math.PI) / 6)];
    for (let step = from; step <= to; step += 0.7)
      tile.rect(
        Math.round(x + across * step - (width - 1) / 2),
        Math.round(y + down * step - (width - 1) / 2),
        width,
        width,
        colour,
      );
  };
  const dial = radius - rim - 1;
  const heart = dial - band;
  disc(radius + 1, STONE.deep);
  disc(radius, STONE.shade);
  tile.oval(x - 1, y + 1, radius - 1, radius - 1, STONE.base);
  if (isLarge)
    for (let hour = 0.25; hour < 12; hour += 0.5) spoke(hour, dial + 2, radius, STONE.shade);
  disc(dial + 1, IRON);
  disc(dial - (isLarge ? 1 : 0), milk);
  disc(heart, IRON);
  disc(heart - 1, CLEAR);
  for (let hour = 0; hour < 12; hour++) {
    if (!isLarge) spoke(hour, dial - 2, dial - 1, IRON);
    else if (hour % 3) {
      const turn = (hour * Math.PI) / 6;
      tile.stamp(
        x + Math.round(Math.sin(turn) * (heart + 3.6)) - 1,
        y - Math.round(Math.cos(turn) * (heart + 3.6)) - 1,
        ['.n.', 'nnn', '.n.'],
        { n: IRON },
      );
    }
  }
  if (isLarge)
    NUMERALS.forEach((rows, quarter) => {
      const [across, down] = [[0, 1, 0, -1][quarter]!, [-1, 0, 1, 0][quarter]!];
      tile.stamp(
        x + across * (heart + 4) - (rows[0]!.length >> 1),
        y + down * (heart + 4) - 2,
        rows,
        { n: IRON },
      );
    });
  const hands = tile.night ? OFFICE.y : IRON;
  spoke(1.5, 0, heart - 3, hands, isLarge ? 2 : 1);
  spoke(10.5, 0, heart * 0.6, hands, isLarge ? 2 : 1);
  if (!isLarge) return;
  disc(3, IRON);
  disc(2, OFFICE.Y);
  tile.dot(x + 1, y - 1, OFFICE.W);
}
