// The park's bandstand, fountain, footbridge and big wheel.
import { CLEAR, glow, ramp, type Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { STONE } from '../../terrain/ground';
import { boulder } from '../../terrain/land';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { UNFROZEN } from '../../terrain/movers';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import { ICE } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { AMBER, floodlit, streetlit, tonesUnder } from '../lighting';

export const WHITE = 0xfffcf2;
const CANOPY = ramp(0x38a098);
const GOLD = 0xffcd3c;
const CABIN = ['..kkk..', '.rrrrr.', 'rggrggr', 'rggrggr', 'rrrrrrr', '.kkkkk.'];

/** Centred on `x`. Every measure is a multiple of `size`. */
export function bandstand(tile: Tile, night: boolean, x: number, foot: number, size: 2 | 5): void {
  const [white, grey] = night ? [floodlit(WHITE), floodlit(STONE.base)] : [WHITE, CANOPY.shade];
  const snowy = roofing(tile, CANOPY);
  const [reach, floor, eaves, rise] = [size * 4, foot - size, foot - size * 6, size * 3];
  for (const post of [-0.7, 0, 0.7])
    tile.rect(x + Math.round(post * reach), eaves, 1, floor - eaves, grey);
  tile.rect(x - reach, eaves, reach * 2 + 1, size >> 1, night ? AMBER : CANOPY.deep);
  tile.rect(x - reach, floor - size, reach * 2 + 1, size, CANOPY.shade);
  for (let column = -reach; column <= reach; column += 2)
    tile.rect(x + column, floor - size, 1, size, white);
  tile.rect(x - reach, floor - size - 1, reach * 2 + 1, 1, white);
  for (const post of [-1, -0.4, 0.4, 1]) {
    const left = x + Math.round(post * reach);
    tile.rect(left, eaves, 1, floor - eaves, white);
    if (size === 2) continue;
    tile.rect(left + 1, eaves, 1, floor - eaves, grey);
    tile.stamp(left - 3, eaves + 2, ['wwwwwwww', '.w.ww.w.', '..wwww..'], { w: white });
  }
  tile
    .rect(x - reach - 1, floor, reach * 2 + 3, size, STONE.base)
    .rect(x - reach - 2, floor, reach * 2 + 5, 1, white);
  for (let step = 1; step < size; step++)
    tile.rect(
      x - size - step,
      floor + step,
      (size + step) * 2 + 1,
      1,
      step % 2 ? STONE.shade : STONE.light,
    );
  for (let row = 0; row < rise; row++) {
    const share = (row + 1) / rise;
    const half = Math.round((reach + size * 0.8) * (share * 0.45 + share ** 3 * 0.55));
    const roof = share > 0.7 ? CANOPY : snowy;
    const [y, panel] = [eaves - rise + row, Math.round(half * 0.4)];
    tile
      .rect(x - half, y, half, 1, roof.light)
      .rect(x, y, half + 1, 1, roof.shade)
      .rect(x - panel, y, panel * 2 + 1, 1, roof.base);
    if (size > 2 && (!night || row % 2))
      for (const rib of [-half, -panel, panel, half]) tile.dot(x + rib, y, night ? LAMP : WHITE);
  }
  for (let column = -reach - size + 1; column < reach + size; column++) {
    tile.dot(x + column, eaves, white);
    if (column % 2 === 0) tile.dot(x + column, eaves + 1, night ? LAMP_CORE : white);
  }
  tile.rect(x, eaves - rise - size + 1, 1, size - 1, night ? LAMP : GOLD);
  if (size > 2) tile.oval(x, eaves + 6, 1, 1, night ? LAMP_CORE : GOLD);
}

const LACQUER: Ramp = { light: 0xff7c5c, base: 0xdc4438, shade: 0xa02c3c, deep: 0x5c2038 };

/** A red wooden arch from bank to bank, open below and mirrored in the pond. */
export function footbridge(
  tile: Tile,
  night: boolean,
  x: number,
  waterline: number,
  reach: number,
): void {
  const { light, base, shade, deep } = tonesUnder(streetlit, night, LACQUER);
  const large = reach > 15;
  const [rail, gap] = large ? [6, 7] : [3, 4];
  const riseAt = (column: number): number => Math.round(reach * 0.44 * (1 - (column / reach) ** 2));
  for (let column = -reach; column <= reach; column++) {
    const [left, rise] = [x + column, riseAt(column)];
    const deck = waterline - rise - (large ? 3 : 1);
    if (large && column % 4 !== 0)
      tile.dot(left, waterline + 1 + (rise >> 1), isWinter(tile) ? 0xc8a8c0 : 0x9c6488);
    tile.rect(left, deck, 1, large ? 3 : 1, base).dot(left, deck + (large ? 3 : 1), deep);
    tile.dot(left, deck - rail, isWinter(tile) ? SNOW.light : light);
    if (large)
      tile
        .dot(left, deck, light)
        .dot(left, deck - rail + 1, shade)
        .dot(left, deck - 2, shade);
    if (column % gap !== 0) continue;
    tile
      .rect(left, deck - rail - 1, 1, rail + 1, base)
      .dot(left, deck - rail - (large ? 2 : 1), night ? LAMP : GOLD);
    if (large && night)
      tile.oval(left, deck - rail - 2, 1, 1, LAMP).dot(left, deck - rail - 2, LAMP_CORE);
    if (large && Math.abs(column) === gap * 2) tile.rect(left, deck + 4, 2, rise, deep);
  }
  for (const side of [-1, 1])
    boulder(tile, x + side * (reach + 1), waterline + 1, large ? 4 : 1, STONE);
}

/** Two bowls over a basin. Its water is the `fountainSpray` mover. */
export function fountain(tile: Tile, night: boolean, x: number, foot: number, size: 2 | 5): void {
  const [light, base, shade] = night
    ? [glow(0xb4e4f4), glow(0x6ca4d0), glow(0x44689f)]
    : [0xc0c8e4, 0x7880b0, 0x4c507c];
  const stem = size >> 1;
  tile
    .rect(x - stem + 1, foot - size * 7, stem * 2 - 1, size * 7, base)
    .rect(x + stem - 1, foot - size * 7, stem - 1, size * 7, shade);
  for (const [height, reach] of [
    [size * 6, size],
    [size * 4 - 1, size * 2 + 1],
  ] as const) {
    for (let row = 0; row <= stem + 1; row++) {
      const half = reach - Math.round((row * row * reach) / (stem + 2) ** 2);
      tile.rect(x - half, foot - height + row, half * 2 + 1, 1, row ? shade : light);
      if (row) tile.rect(x - half, foot - height + row, half + (half >> 1), 1, base);
    }
    if (size > 2) tile.oval(x, foot - height + 8, 2, 1, base).dot(x - 1, foot - height + 7, light);
  }
  const reach = size * 4 + 1;
  tile.oval(
    x,
    foot - size - 1,
    reach - 1,
    stem,
    isWinter(tile) ? ICE[0]! : night ? glow(0x58d8f0) : 0x5cbce8,
  );
  tile.rect(x - stem, foot - size - stem - 2, stem * 2 + 1, stem + 1, base);
  tile
    .rect(x - reach, foot - size, reach * 2 + 1, size, base)
    .rect(x - reach - 1, foot - size, reach * 2 + 3, 1, light)
    .rect(x - reach - 1, foot - 1, reach * 2 + 3, 1, shade);
  for (let column = 2 - reach; size > 2 && column < reach - 4; column += 8)
    tile.rect(x + column, foot - 3, 6, 1, shade);
}

export function fountainSpray(x: number, foot: number, size: 2 | 5): Mover {
  const [reach, height] = [size * 4, size * 9];
  // Each stream: where it leaves the stone, how far it reaches, and how it rises and falls.
  const streams = [
    { from: 0, y: size * 2, out: size * 1.6, lift: size * 1.8, drop: size * 3 },
    { from: size * 2 + 1, y: size * 5 + 1, out: size, lift: size * 0.2, drop: size * 2.6 },
  ];
  const frames = (night: boolean): Pixels[] =>
    paintFrames(4, reach * 2 + 1, height, (frame, step) => {
      const [bright, soft] = night ? [glow(0xe8ffff), glow(0x58d8f0)] : [0xffffff, 0x9cdcf8];
      for (const { from, y, out, lift, drop } of streams) {
        const beads = Math.round((lift * 2 + drop) * 1.3);
        for (let bead = 0; bead <= beads; bead++) {
          const [flown, beat] = [bead / beads, (bead + 4 - step) % 4];
          if (beat === 0 && flown > 0.4) continue;
          const across = Math.round(from + out * flown ** 0.8);
          const row = Math.round(y - (lift * 4 + drop * 0.6) * flown * (1 - flown) + drop * flown);
          for (const side of [-1, 1])
            frame.dot(reach + side * across, row, beat === 1 ? soft : bright);
          if (bead === beads && step % 2)
            frame
              .rect(reach - across - 1, y + drop, 3, 1, bright)
              .rect(reach + across - 1, y + drop, 3, 1, bright);
        }
      }
    });
  return { x: x - reach, y: foot - height, frameMs: 130, seasons: UNFROZEN, frames };
}

/** It looks the same once each spoke has reached the next, so a few frames make it spin. */
export function bigWheel(x: number, y: number, radius: number): Mover {
  const middle = radius + 3;
  const spokes = 8;
  const frames = (night: boolean): Pixels[] =>
    paintFrames(5, middle * 2 + 1, middle * 2 + 2, (frame, step) => {
      const spot = (turn: number, reach: number): [number, number] => [
        Math.round(middle + Math.cos(turn * 2 * Math.PI) * reach),
        Math.round(middle + Math.sin(turn * 2 * Math.PI) * reach),
      ];
      const large = radius > 12;
      const rim = night ? glow(0xf27ac0) : 0xd84870;
      const inner = radius - (large ? 2 : 1);
      frame.oval(middle, middle, radius, radius, rim).oval(middle, middle, inner, inner, CLEAR);
      for (let spoke = 0; spoke < spokes; spoke++) {
        const [left, top] = spot((spoke + step / 5) / spokes, radius);
        frame.line(middle, middle, left, top, night ? glow(0x7a70d0) : 0x6860a8);
        const cabin = large ? CABIN : ['', '..rrr..', '..rgr..'];
        frame.stamp(
          left - 3,
          top - 1,
          cabin,
          night ? { r: AMBER, g: LAMP_CORE, k: rim } : { r: GOLD, g: 0x6860a8, k: rim },
        );
      }
      frame.oval(middle, middle, large ? 2 : 1, large ? 2 : 1, night ? LAMP_CORE : GOLD);
    });
  return { x: x - middle, y: y - middle, frameMs: 420, frames };
}
