// A suspension bridge that comes toward the viewer from the far shore on the left, in any size.
import { glow, mix, type Colour, type Ramp } from '../../../pixels/colour';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW, tinted } from '../../terrain/seasonal';
import { lightOnWater } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { BEACON } from '../lighting';

const STEEL: Ramp = { light: 0xff9460, base: 0xe8503a, shade: 0xac3040, deep: 0x6c2444 };
const LIT_STEEL: Ramp = { light: 0xffb068, base: 0xe0603c, shade: 0x983440, deep: 0x502044 };
const CONCRETE: Ramp = { light: 0xf8e8d0, base: 0xd0bcb0, shade: 0x9488a0, deep: 0x545878 };

/** Heights are those at the near tower, in rows above the horizon. */
export interface Bridge {
  /** The column where its lines would meet, and the horizon's row. */
  vanishing: number;
  horizon: number;
  /** The left leg of the near tower. */
  x: number;
  tower: number;
  deck: number;
  water: number;
  /** From one leg to the other. */
  breadth: number;
}

/** Distances, where the near tower's is 1. */
const [NEAR_END, FAR_TOWER, FAR_END] = [0.68, 1.9, 2.7];

const columnAt = ({ vanishing, x }: Bridge, distance: number): number =>
  Math.round(vanishing + (x - vanishing) / distance);
const distanceAt = ({ vanishing, x }: Bridge, column: number): number =>
  (x - vanishing) / (column - vanishing);
const rowAt = ({ horizon }: Bridge, height: number, distance: number): number =>
  Math.round(horizon - height / distance);

function steelAt({ night }: Tile, distance: number): Ramp {
  const far = distance > 1.5 ? 0.22 : distance > 1.2 ? 0.12 : 0;
  if (!night) return tinted(STEEL, 0xb8c8ec, far);
  const { light, base, shade, deep } = tinted(LIT_STEEL, 0x383878, far);
  return { light: glow(light), base: glow(base), shade: glow(shade), deep: glow(deep) };
}

function cableRow(bridge: Bridge, column: number): number {
  const distance = distanceAt(bridge, column);
  const sideSpan = (end: number, tower: number): number =>
    Math.max(0, (distance - end) / (tower - end)) ** 1.6;
  const lift =
    distance < 1
      ? sideSpan(NEAR_END, 1)
      : distance > FAR_TOWER
        ? sideSpan(FAR_END, FAR_TOWER)
        : 0.06 + 0.94 * ((2 * (distance - 1)) / (FAR_TOWER - 1) - 1) ** 2;
  return rowAt(bridge, bridge.deck + (bridge.tower - bridge.deck - 1) * lift, distance);
}

function paintCable(tile: Tile, bridge: Bridge, isFarSide: boolean): void {
  const tones = [1, 1.3, 2].map((distance) => steelAt(tile, distance));
  let hanger = 0;
  for (let column = columnAt(bridge, FAR_END); column < columnAt(bridge, NEAR_END); column++) {
    const distance = distanceAt(bridge, column);
    const steel = tones[distance > 1.5 ? 2 : distance > 1.2 ? 1 : 0]!;
    const [y, next] = [cableRow(bridge, column), cableRow(bridge, column + 1)];
    const [top, rise] = [Math.min(y, next), Math.max(1, Math.abs(next - y))];
    if (isFarSide) {
      const x = column + Math.round(bridge.breadth / distance);
      // Past the middle of the span, the two cables would run together.
      if (x < columnAt(bridge, NEAR_END) + 4 && distance < 1.45)
        tile.rect(x, top, 1, rise, steel.shade);
      continue;
    }
    const isHanger = column >= hanger && distance < FAR_TOWER - 0.12;
    if (isHanger) {
      hanger = column + Math.round(3 + 3 / distance);
      const rope = tile.night
        ? steel.shade
        : mix(steel.base, 0xd8c8e0, distance > 1.3 ? 0.6 : 0.35);
      tile.rect(column, y, 1, rowAt(bridge, bridge.deck, distance) - y, rope);
    }
    if (bridge.breadth / distance > 8) tile.rect(column, top + 1, 1, rise, steel.shade);
    tile.rect(column, top, 1, rise, steel.base);
    if (isHanger && tile.night) {
      const size = bridge.breadth / distance > 9 ? 2 : 1;
      tile.rect(column - size + 1, top - size + 1, size, size, LAMP).dot(column, top, LAMP_CORE);
    }
  }
}

function paintDeck(tile: Tile, bridge: Bridge): void {
  const tones = [1, 2].map((distance) => steelAt(tile, distance));
  for (let column = columnAt(bridge, FAR_END); column < columnAt(bridge, NEAR_END); column++) {
    const distance = distanceAt(bridge, column);
    const steel = tones[distance > 1.5 ? 1 : 0]!;
    const y = rowAt(bridge, bridge.deck, distance);
    const depth = Math.max(2, Math.round((bridge.breadth * 0.42) / Math.max(0.9, distance)));
    tile.rect(column, y, 1, depth + (depth > 3 ? 1 : 0), steel.deep);
    if (depth > 3) {
      if (column % 4 === 0) tile.rect(column, y + 2, 1, depth - 2, steel.shade);
      tile.dot(column, y + 1, steel.base).dot(column, y + depth - 1, steel.shade);
    } else tile.dot(column, y + 1, steel.shade);
    tile.dot(column, y, isWinter(tile) && !tile.night ? SNOW.light : steel.light);
  }
}

const CARS = [
  [1.36, 0xfffcf2],
  [1.15, 0x3c84d8],
  [0.82, 0xffc83c],
  [0.745, 0xfffcf2],
] as const;

function paintTraffic(tile: Tile, bridge: Bridge): void {
  for (const [distance, paint] of CARS) {
    const [x, y] = [columnAt(bridge, distance), rowAt(bridge, bridge.deck, distance)];
    const length = Math.round((bridge.breadth * 0.38) / distance);
    const body = tile.night ? glow(mix(paint, 0x504880, 0.4)) : paint;
    const height = length > 5 ? 2 : 1;
    tile.rect(x, y - height, length, height, body).rect(x + 1, y - height - 1, length - 2, 1, body);
    if (height > 1) tile.rect(x + 2, y - 2, length - 4, 1, CONCRETE.deep);
    if (tile.night) tile.dot(x, y - 1, BEACON).rect(x + length - 1, y - 1, 2, 1, LAMP_CORE);
  }
}

/** The portals between the legs, as shares of the way from the top down to the deck. */
const STRUTS = [0.05, 0.26, 0.48, 0.72];

function paintLeg(tile: Tile, bridge: Bridge, distance: number, x: number): void {
  const steel = steelAt(tile, distance);
  const [top, deck, foot] = [bridge.tower, bridge.deck, bridge.water].map((height) =>
    rowAt(bridge, height, distance),
  ) as [number, number, number];
  const girth = Math.max(2, Math.round((bridge.breadth * 0.3) / distance));
  [0, STRUTS[1]!, STRUTS[3]!].forEach((share, step) => {
    const y = top + Math.round((deck - top) * share);
    const width = girth + (girth > 3 ? step : girth > 2 ? step >> 1 : 0);
    const left = x - (width >> 1);
    tile
      .rect(left, y, width, foot - y, steel.base)
      .rect(left, y, Math.ceil(width / 3), foot - y, steel.shade);
    tile.rect(left + width - 1, y, 1, foot - y, steel.light);
    if (girth > 3) tile.rect(left, y, width, 1, isWinter(tile) ? SNOW.light : steel.light);
  });
  tile.rect(x - 1, top - 1, 2, 1, steel.shade);
  if (tile.night) tile.dot(x, top - 2, BEACON);
}

function paintPortals(tile: Tile, bridge: Bridge, distance: number): void {
  const steel = steelAt(tile, distance);
  const [x, width] = [columnAt(bridge, distance), Math.round(bridge.breadth / distance)];
  const [top, deck] = [rowAt(bridge, bridge.tower, distance), rowAt(bridge, bridge.deck, distance)];
  const depth = Math.max(1, Math.round(width / 3.4));
  for (const share of STRUTS) {
    const y = top + Math.round((deck - top) * share);
    tile.rect(x, y, width, depth, steel.base);
    if (depth > 1) tile.rect(x, y + depth - 1, width, 1, steel.deep);
    if (depth < 4) continue;
    tile.rect(x, y, width, 1, steel.light).rect(x, y + depth, 4, 1, steel.deep);
    tile.rect(x + width - 4, y + depth, 4, 1, steel.deep);
    for (let flute = 4; flute < width - 3; flute += 2)
      tile.rect(x + flute, y + 1, 1, 2, steel.shade);
  }
  const [under, foot] = [deck + depth + 2, rowAt(bridge, bridge.water, distance) - depth];
  const bay = (foot - under) >> 1;
  for (let y = under; bay > 2 && y + bay <= foot; y += bay)
    for (let thick = 0; thick < depth >> 1; thick++)
      tile
        .line(x, y + thick, x + width, y + bay - 1 + thick, steel.shade)
        .line(x + width, y + thick, x, y + bay - 1 + thick, steel.base);
  paintLeg(tile, bridge, distance, x + width);
}

function paintPier(tile: Tile, bridge: Bridge, distance: number): void {
  const breadth = Math.round(bridge.breadth / distance);
  const [height, width] = [Math.max(1, Math.round(breadth / 3)), breadth * 2 + 1];
  const [x, y] = [
    columnAt(bridge, distance) - (breadth >> 1),
    rowAt(bridge, bridge.water, distance) - height,
  ];
  tile.rect(x, y, width, height, CONCRETE.base).rect(x, y, width >> 2, height, CONCRETE.shade);
  tile
    .rect(x, y + height - 1, width, 1, CONCRETE.deep)
    .rect(x + 1, y, width - 2, 1, CONCRETE.light);
  if (tile.night)
    castLight(tile, {
      x: x + breadth,
      y,
      radiusX: breadth * 1.6,
      radiusY: breadth * 0.5,
      strength: 0.6,
    });
}

/** A tower's legs in the water that is already painted, broken up by ripples. */
function paintReflection(tile: Tile, bridge: Bridge, distance: number): void {
  const steel = steelAt(tile, distance);
  const [x, breadth] = [columnAt(bridge, distance), Math.round(bridge.breadth / distance)];
  const [shore, depth] = [
    rowAt(bridge, bridge.water, distance),
    Math.round((breadth * 1.3) / distance),
  ];
  for (const leg of [x, x + breadth]) {
    const width = Math.ceil(breadth * 0.42);
    if (tile.night) lightOnWater(tile, leg, [shore + 1, shore + depth], width, 0xff9850);
    else
      for (let row = 1; row < depth; row++) {
        const [y, sway] = [shore + row, [0, 0, 1, 0, -1][row % 5]!];
        if (row > depth * 0.6 && row % 2) continue;
        const image = mix(steel.base, tile.at(x - breadth, y), row > depth / 2 ? 0.45 : 0.22);
        tile.rect(leg - (width >> 1) + sway, y, width, 1, image);
      }
  }
  for (const side of [-0.7, 1.3])
    tile.rect(x + Math.round(breadth * side), shore, breadth >> 1, 1, SNOW.base);
}

/** The tunnel by which the road leaves the bridge for the hill. */
function paintTunnel(tile: Tile, bridge: Bridge, distance: number): void {
  const [x, road] = [columnAt(bridge, distance), rowAt(bridge, bridge.deck, distance)];
  const radius = Math.round((bridge.breadth * 0.24) / distance);
  const middle = x + (distance < 1 ? radius : 0);
  const arch = (half: number, shift: number, colour: Colour): void => {
    for (let row = 0; row <= half + radius; row++) {
      const reach = Math.round(Math.sqrt(half ** 2 + half - Math.max(0, row - radius) ** 2) - 0.3);
      tile.rect(middle + shift - reach, road - row, reach * 2 + 1, 1, colour);
    }
  };
  const wall = Math.ceil(radius / 3);
  arch(radius + wall, 1, CONCRETE.light);
  arch(radius + wall, 0, CONCRETE.base);
  arch(radius, 0, tile.night ? glow(0xc87840) : CONCRETE.deep);
  arch(radius - 1, 1, tile.night ? LAMP : 0x282440);
  if (distance > 1) return;
  const [left, width] = [middle - radius - wall, (radius + wall) * 2 + 2];
  tile.rect(left, road - 1, radius + wall, 2, steelAt(tile, 1).light);
  tile.rect(left, road + 1, width, radius * 3, CONCRETE.base);
  tile
    .rect(left, road + 1, wall + 1, radius * 3, CONCRETE.shade)
    .rect(left, road + 1, width, 1, CONCRETE.light);
  for (let row = 4; row < radius * 3; row += 3)
    tile.rect(left + wall + 2 + (row % 2) * radius, road + row, radius - 1, 1, CONCRETE.shade);
  if (tile.night) castLight(tile, { x: middle, y: road, radiusX: radius * 4, strength: 0.6 });
}

export function suspensionBridge(tile: Tile, bridge: Bridge): void {
  for (const distance of [FAR_TOWER, 1]) paintReflection(tile, bridge, distance);
  paintCable(tile, bridge, true);
  for (const distance of [FAR_TOWER, 1]) paintPortals(tile, bridge, distance);
  paintDeck(tile, bridge);
  paintTraffic(tile, bridge);
  paintCable(tile, bridge, false);
  for (const distance of [FAR_END, NEAR_END]) paintTunnel(tile, bridge, distance);
  for (const distance of [FAR_TOWER, 1]) {
    paintLeg(tile, bridge, distance, columnAt(bridge, distance));
    paintPier(tile, bridge, distance);
  }
}
