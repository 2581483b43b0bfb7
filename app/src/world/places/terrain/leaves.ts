// Crowns and bushes: a few uneven clumps, each covered in sprays of leaves.
import type { Random } from '@core/random';
import { mix, type Colour } from '../../pixels/colour';
import type { Tile } from '../Tile';
import { moonlitLeaves } from './nightfall';
import { isWinter, type Leaves } from './seasonal';

export const LEAVES: Leaves = { light: 0xaad858, base: 0x66b448, shade: 0x3a884c, deep: 0x225a4c };

/** The left end and length of each row of a spray that hangs to the right. */
type Spray = readonly (readonly [left: number, length: number])[];

// prettier-ignore
const SPRAYS: Record<'large' | 'small', readonly Spray[]> = {
  large: [
    [[-2, 3], [-3, 6], [-2, 5], [0, 3], [2, 1]],
    [[-1, 3], [-2, 5], [-2, 6], [-1, 2]],
    [[-2, 4], [-2, 5], [-1, 5], [1, 2]],
  ],
  small: [[[-1, 2], [-2, 4], [0, 2]], [[-1, 3], [-1, 4], [0, 1]]],
};

function paintSpray(
  tile: Tile,
  spray: Spray,
  x: number,
  y: number,
  lean: number,
  colour: Colour,
): void {
  for (let row = 0; row < spray.length; row++) {
    const from = spray[row]![0];
    const length = spray[row]![1];
    tile.rect(lean < 0 ? x - from - length + 1 : x + from, y + row, length, 1, colour);
  }
}

interface Clump {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  /** How much sun its part of the crown gets, from -1 to 1. */
  sun: number;
}

/** How much sun a spray needs for each tone after the darkest. */
const THRESHOLDS = [-0.6, -0.08, 0.52, 1];

/** Darkens the leaves that will show just over a clump's top, so that it stands out from them. */
function shadeBehind(
  tile: Tile,
  { x, y, radiusX, radiusY }: Clump,
  tones: readonly Colour[],
): void {
  for (let across = -Math.ceil(radiusX); across <= radiusX; across++) {
    const top = Math.round(y - radiusY * Math.sqrt(Math.max(0, 1 - (across / radiusX) ** 2)));
    const rows = Math.round(radiusY * 0.3) + ((across >> 1) & 1);
    for (let row = top - rows; row < top + 4; row++) {
      const tone = tones.indexOf(tile.at(x + across, row));
      if (tone > 0) tile.dot(x + across, row, tones[Math.min(2, tone - 1)]!);
    }
  }
}

/** Sprays are laid from the foot up, like tiles on a roof, and some shade the one below. */
function paintClump(tile: Tile, random: Random, clump: Clump, tones: readonly Colour[]): void {
  const { x, y, radiusX, radiusY, sun } = clump;
  const isLarge = radiusY > 5.5;
  const sprays = SPRAYS[isLarge ? 'large' : 'small'];
  const [stepX, stepY] = isLarge ? [4.2, 2.8] : [3, 2];
  const [reachX, reachY] = [Math.max(1, radiusX - stepX / 2), Math.max(1, radiusY - stepY / 2)];
  tile.oval(x, Math.round(y), Math.round(reachX), Math.round(reachY), tones[sun > 0 ? 2 : 1]!);
  const rows = Math.max(2, Math.round((reachY * 2) / stepY) + 1);
  for (let row = rows - 1; row >= 0; row--) {
    const down = ((row / (rows - 1)) * 2 - 1) * 0.94;
    // A clump is widest below its middle, as a bough sags.
    const half = Math.sqrt(1 - ((down - 0.16) / 1.2) ** 2);
    const count = Math.max(2, Math.round((half * reachX * 2) / stepX) + 1);
    for (let at = 0; at < count; at++) {
      const across = ((at / (count - 1)) * 2 - 1) * half;
      const light = across * 0.42 - down * 0.7 + sun * 0.42 + (random() - 0.5) * 0.2;
      let tone = 0;
      while (tone < tones.length - 1 && light > THRESHOLDS[tone]!) tone++;
      const left = Math.round(x + across * reachX + (random() - 0.5) * stepX * 0.5);
      const top =
        Math.round(y + down * reachY + (random() - 0.5) * stepY * 0.7) - (isLarge ? 2 : 1);
      const spray = sprays[Math.abs(left + top) % sprays.length]!;
      if (isLarge && tone > 0 && (at + row) % 2)
        paintSpray(tile, spray, left, top + 1, across, tones[Math.min(2, tone - 1)]!);
      paintSpray(tile, spray, left, top, across, tones[Math.min(3, tone)]!);
      if (tone > 3) tile.rect(left - 1, top, 2, 1, tones[4]!).rect(left, top + 1, 2, 1, tones[4]!);
    }
  }
}

/** Large and small by turns, so that no two neighbours look alike. */
const SIZES = [1.12, 0.66, 0.94, 0.58, 1.04, 0.76];

/** A mass of leaves centred on `x`, `y`. Each clump's lit top stands against the shade behind it. */
export function foliage(
  tile: Tile,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  leaves: Leaves = LEAVES,
): void {
  const isMoonlit = tile.night && !leaves.haze && !isWinter(tile);
  const { deep, shade, base, light } = isMoonlit ? moonlitLeaves(leaves) : leaves;
  const tones = [deep, shade, base, light];
  if (!tile.night && !leaves.haze) tones.push(mix(light, 0xfffcd0, 0.42));
  if (radiusY < (leaves.haze ? 9 : 6) && radiusX < (leaves.haze ? 12 : 9))
    return paintClump(tile, random, { x, y, radiusX, radiusY, sun: 0.25 }, tones);

  const size = Math.min(10, Math.max(3.6, radiusY * 0.5));
  const clumpAt = (across: number, down: number, share: number): Clump => ({
    x: Math.round(x + across * Math.max(1, radiusX - size * share * 1.25)),
    y: y + down * Math.max(1, radiusY - size * share * 0.9),
    radiusX: size * share * 1.35,
    radiusY: size * share * 0.92,
    sun: across * 0.55 - down * 0.75 + 0.1,
  });
  const count = Math.max(4, Math.round(((radiusX + radiusY - size * 2) * Math.PI) / (size * 1.25)));
  const first = Math.floor(random() * SIZES.length);
  const clumps = Array.from({ length: count }, (_, at) => {
    const turn = ((at + random() * 0.4) / count) * Math.PI * 2;
    const down = Math.min(0.78, -Math.cos(turn));
    return clumpAt(Math.sin(turn), down, SIZES[(first + at) % SIZES.length]!);
  });
  const inner = Math.floor((radiusX - size * 0.6) / size);
  for (let at = 0; at < inner; at++)
    clumps.push(clumpAt(inner > 1 ? at / (inner - 1) - 0.45 : 0.15, at % 2 ? 0.1 : -0.16, 1));
  tile.oval(x, y + 1, Math.round(radiusX * 0.66), Math.round(radiusY * 0.56), deep);
  for (const clump of clumps.sort((a, b) => a.y - b.y)) {
    if (!leaves.haze) shadeBehind(tile, clump, tones);
    paintClump(tile, random, clump, tones);
  }
}
