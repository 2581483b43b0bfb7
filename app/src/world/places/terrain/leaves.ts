// Crowns and bushes: a few uneven clumps, each covered in sprays of leaves.
import type { Random } from '@core/random';
import { mix, type Colour } from '../../pixels/colour';
import type { Tile } from '../Tile';
import { moonlitLeaves } from './nightfall';
import type { Leaves } from './seasonal';

export const LEAVES: Leaves = { light: 0xaad858, base: 0x66b448, shade: 0x3a884c, deep: 0x225a4c };

/** The left end and length of each row of a spray that hangs to the right. */
type Spray = readonly (readonly [left: number, length: number])[];

// prettier-ignore
const SPRAYS: Record<'large' | 'small' | 'glint', readonly Spray[]> = {
  large: [
    [[-2, 4], [-3, 6], [-2, 6], [1, 2]],
    [[-2, 4], [-3, 7], [-2, 5], [0, 2]],
    [[-1, 3], [-3, 7], [-2, 5], [-1, 2]],
  ],
  small: [[[-1, 2], [-1, 4], [1, 1]], [[-1, 3], [-1, 3], [0, 1]]],
  glint: [[[-1, 2], [0, 2]], [[0, 2], [-1, 2]]],
};

interface Clump {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
  /** How much sun its part of the crown gets, from -1 to 1. */
  sun: number;
}

/** How much sun a spray needs for each tone after the darkest. */
const THRESHOLDS = [-0.56, -0.02, 0.56, 1.04];

function paintClump(tile: Tile, random: Random, clump: Clump, tones: readonly Colour[]): void {
  const { x, y, radiusX, radiusY, sun } = clump;
  const isLarge = radiusY > 5.5;
  const [stepX, stepY] = isLarge ? [4, 2.6] : [2.8, 1.8];
  const [reachX, reachY] = [Math.max(1, radiusX - stepX / 2), Math.max(1, radiusY - stepY / 2)];
  const byTone = tones.map((): [x: number, y: number][] => []);
  const rows = Math.max(2, Math.round((reachY * 2) / stepY) + 1);
  for (let row = 0; row < rows; row++) {
    const down = ((row / (rows - 1)) * 2 - 1) * 0.94;
    // A clump is widest below its middle, as a bough sags.
    const half = Math.sqrt(1 - ((down - 0.16) / 1.2) ** 2);
    const count = Math.max(2, Math.round((half * reachX * 2) / stepX) + 1);
    for (let at = 0; at < count; at++) {
      const across = ((at / (count - 1)) * 2 - 1) * half;
      const light = across * 0.42 - down * 0.74 + sun * 0.42 + (random() - 0.5) * 0.16;
      let tone = 0;
      while (tone < tones.length - 1 && light > THRESHOLDS[tone]!) tone++;
      const [strayX, strayY] = [(random() - 0.5) * stepX * 0.6, (random() - 0.5) * stepY * 0.7];
      const spot: [number, number] = [
        Math.round(x + across * reachX + strayX),
        Math.round(y + down * reachY + strayY) - 1,
      ];
      byTone[tone]!.push(spot);
      if (tone > 3) byTone[3]!.push(spot);
    }
  }
  // Its shadow falls on the clumps behind and below.
  if (radiusY > 3)
    tile.oval(x - 1, Math.round(y + 2), Math.round(reachX), Math.round(reachY), tones[0]!);
  tile.oval(x, Math.round(y), Math.round(reachX), Math.round(reachY), tones[sun > 0 ? 1 : 0]!);
  byTone.forEach((spots, tone) => {
    const sprays = SPRAYS[tone > 3 ? 'glint' : isLarge ? 'large' : 'small'];
    for (const [left, top] of spots) {
      const spray = sprays[Math.abs(left + top) % sprays.length]!;
      for (let row = 0; row < spray.length; row++) {
        const [from, length] = spray[row]!;
        const start = left < x ? left - from - length + 1 : left + from;
        tile.rect(start, top + row, length, 1, tones[tone]!);
      }
    }
  });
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
  const isMoonlit = tile.night && !leaves.haze && radiusY > 6;
  const { deep, shade, base, light } = isMoonlit ? moonlitLeaves(leaves) : leaves;
  const tones = [deep, shade, base, light];
  if (!tile.night && !leaves.haze) tones.push(mix(light, 0xfffcd0, 0.42));
  if (radiusY < 6 && radiusX < 9)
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
  for (const clump of clumps.sort((a, b) => a.y - b.y)) paintClump(tile, random, clump, tones);
}
