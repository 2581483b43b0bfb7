// The office is the top floor of a clock tower, whose dial hangs in its great window.
import type { Season } from '@core/seasons';
import { CLEAR, glow, type Colour, type Ramp } from '../../../pixels/colour';
import { rowsOf } from '../../terrain/drawing';
import { BLOSSOM, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { IRON, OFFICE, STONE } from './paints';

const BRASS = { light: glow(0xf0c060), shade: glow(0xb87c44) };
const BULB = rowsOf('..y.. .yLy. yLLLy .yLy. ..y..');
const FALLEN: Partial<Record<Season, Ramp>> = { spring: BLOSSOM, autumn: MAPLE, winter: SNOW };

export interface Arch {
  x: number;
  /** The row where its curve begins. */
  spring: number;
  sill: number;
  reach: number;
}

function opening(tile: Tile, { x, spring, sill }: Arch, radius: number, colour: Colour): void {
  tile.rect(x - radius, spring, radius * 2 + 1, sill - spring, colour);
  for (let rise = 1; rise <= radius; rise++) {
    const half = Math.floor(Math.sqrt((radius + 0.5) ** 2 - rise ** 2));
    tile.rect(x - half, spring - rise, half * 2 + 1, 1, colour);
  }
}

/** `turn` runs from 0 on the left of the curve to 1 on its right. */
export const onCurve = ({ x, spring }: Arch, turn: number, radius: number): [number, number] => [
  Math.round(x - Math.cos(turn * Math.PI) * radius),
  Math.round(spring - Math.sin(turn * Math.PI) * radius),
];

/** By night the bars catch the lamplight, or they would vanish against the sky. */
const barsOf = ({ night }: Tile): Colour => (night ? glow(0x6c6088) : IRON);

function fanlight(tile: Tile, arch: Arch, hub: number): void {
  const { x, spring, reach } = arch;
  const bars = barsOf(tile);
  opening(tile, { ...arch, sill: spring }, hub, bars);
  opening(tile, { ...arch, sill: spring }, hub - 1, CLEAR);
  for (const turn of [1 / 3, 2 / 3])
    tile.line(...onCurve(arch, turn, hub), ...onCurve(arch, turn, reach), bars);
  for (const side of [-1, 1]) tile.rect(x + side * hub, spring, 1, arch.sill - spring, bars);
  tile.rect(x - reach, spring, reach * 2 + 1, 1, bars);
}

/** What the season has blown into the corners of a ledge outside. */
function drift(tile: Tile, { x, reach }: Arch, ledge: number): void {
  const tones = FALLEN[tile.season];
  if (!tones) return;
  for (let along = -reach; along < reach; along++) {
    const depth = Math.round((reach / 9) * (along / reach) ** 4) + (tones === SNOW ? 1 : 0);
    if (depth > 0)
      tile
        .rect(x + along, ledge - depth, 2, depth, tones.base)
        .dot(x + along, ledge - depth, tones.light);
  }
}

function surround(tile: Tile, arch: Arch, depth: number, joints = 0): void {
  const { x, sill, reach } = arch;
  opening(tile, arch, reach + depth + 1, STONE.deep);
  opening(tile, arch, reach + depth, STONE.base);
  for (let joint = 0; joint <= joints && joints > 0; joint++)
    tile.line(
      ...onCurve(arch, joint / joints, reach),
      ...onCurve(arch, joint / joints, reach + depth),
      STONE.shade,
    );
  for (let y = arch.spring + 10; y < sill && joints > 0; y += 11)
    tile.rect(x - reach - depth, y, (reach + depth) * 2 + 1, 1, STONE.shade);
  opening(tile, arch, reach + 2, STONE.shade);
  opening(tile, arch, reach + 1, IRON);
  opening(tile, arch, reach, CLEAR);
  const half = reach + depth + 1;
  tile
    .rect(x - half, sill, half * 2 + 1, 2, STONE.light)
    .rect(x - half + 1, sill + 2, half * 2 - 1, 1, STONE.deep);
}

export function archedWindow(tile: Tile, arch: Arch): void {
  const { sill, reach } = arch;
  surround(tile, arch, 3);
  drift(tile, arch, sill);
  fanlight(tile, arch, Math.round(reach * 0.4));
}

export function greatWindow(tile: Tile, arch: Arch): void {
  const { x, spring, reach } = arch;
  const [width, dial] = [reach * 2 + 1, 23];
  surround(tile, arch, 7, 13);
  drift(tile, arch, spring - 1);
  fanlight(tile, arch, 16);
  tile.rect(x - reach, spring + 30, width, 1, barsOf(tile));
  tile.rect(x - reach, spring - 1, width, 3, IRON).rect(x - reach, spring - 1, width, 1, OFFICE.t);
  const crown = spring - reach;
  shaft(tile, [crown - 11, x - 6, x + 7], [crown, x - 4, x + 5], STONE.deep);
  shaft(tile, [crown - 10, x - 5, x + 6], [crown - 1, x - 3, x + 4], STONE.light);
  clockDial(tile, x, spring + 30, dial);
  if (!tile.night) return;
  const bulb = (left: number, top: number): void =>
    void tile.stamp(left - 2, top - 2, BULB, { ...OFFICE, y: glow(0xf8b050) });
  for (let stone = 0.5; stone < 13; stone++) bulb(...onCurve(arch, stone / 13, reach + 5));
  for (let y = spring + 5; y < arch.sill; y += 11)
    for (const side of [-1, 1]) bulb(x + side * (reach + 5), y);
}

const NUMERALS = [
  'n...n.n.n .n.n..n.n ..n...n.n .n.n..n.n n...n.n.n',
  'n.n.n n.n.n n.n.n n.n.n n.n.n',
  'n...n.n n...n.n .n.n..n .n.n..n ..n...n',
  'n.n.n n.n.n n..n. n.n.n n.n.n',
].map(rowsOf);

/** The tower's dial: a ring of milk glass around a clear heart. */
export function clockDial(tile: Tile, x: number, y: number, radius: number): void {
  const milk = glow(tile.night ? 0xffdc94 : 0xfffae4);
  const isLarge = radius > 20;
  const band = isLarge ? 8 : 3;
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
  const dial = radius - 2;
  const heart = dial - band;
  disc(radius + 1, IRON);
  disc(radius, BRASS.shade);
  tile.oval(x + 1, y - 1, radius - 1, radius - 1, BRASS.light);
  disc(dial, milk);
  disc(heart, IRON);
  disc(heart - 1, CLEAR);
  for (let hour = 0; hour < 12; hour++)
    if (!isLarge) spoke(hour, dial - 1, dial - 1, IRON);
    else if (hour % 3) spoke(hour, heart + 4, heart + 4, IRON, 2);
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
  const hands = tile.night ? milk : IRON;
  spoke(1.5, 0, heart - 2, hands, isLarge ? 2 : 1);
  spoke(10.5, 0, heart * 0.6, hands, isLarge ? 2 : 1);
  if (!isLarge) return;
  disc(2, IRON);
  disc(1, BRASS.light);
}
