// How the sun and the lamps fall in the office.
import type { Season } from '@core/seasons';
import { channels, mix, rgb, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { WARM } from '../../terrain/lampLight';
import type { Light } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { applyLightMap, graded, lightMapOf, poolsOfLight, shaft, type Pool } from '../lightMap';

/** From the darkest corner to just under a bulb. */
const LAMPLIGHT = [
  graded(0x0c1034, 0x4460b0),
  graded(0x101034, 0x6868b0),
  graded(0x100c2c, 0x9880ac),
  graded(0x140c24, 0xcca4a0),
  graded(0x1c1020, 0xfcd4a8),
  graded(0x402010, 0xfff4c0),
];
export const BY_LAMPLIGHT = graded(0x100820, 0xf8e0cc);

const SUNSHINE: Record<Season, Colour> = {
  spring: 0xfff0d0,
  summer: 0xfff4b0,
  autumn: 0xffd070,
  winter: 0xf0f0ff,
};

/** Four shades from the deepest, then plain day, a patch of sun, and a sunbeam. */
function daylight(season: Season): Light[] {
  const sunlit: Light = (colour) => {
    const [red, green, blue] = channels(colour);
    return mix(rgb(red * 1.2, green * 1.2, blue * 1.1), SUNSHINE[season], 0.35);
  };
  const shades = [
    graded(0x140c28, 0x7c7498, false),
    graded(0x140c24, 0xa89cb4, false),
    graded(0x0c0818, 0xd4c8d0, false),
    graded(0x060410, 0xece4e4, false),
  ];
  return [...shades, (colour) => colour, sunlit, (colour) => mix(colour, SUNSHINE[season], 0.3)];
}

const IN_A_SUNBEAM = 6;

/** In the rows of the stage or strip. */
export interface LightPlan {
  height: number;
  floor: number;
  /** Each window's glow on the wall, and the patch that it throws on the floor. */
  windows: readonly { glow: Pool; patch: Pool }[];
  /** Each falls to the lower left from its top row: `[top, bottom, left, width]`. */
  sunbeams: readonly (readonly [number, number, number, number])[];
  lamps: readonly Pool[];
  /** Each with the pool that it makes on the floor. */
  floorPools: readonly Pool[];
  /** The left edge and width of what stands on the floor. */
  furniture: readonly (readonly [number, number])[];
}

const lowered = (pools: readonly Pool[], by: number): Pool[] =>
  pools.map(([x, y, radiusX, radiusY]) => [x, y + by, radiusX, radiusY]);

/** A window's light on the floor, parted by the shadows of its bars. */
function windowPatch(map: Pixels, [x, y, radiusX, radiusY]: Pool, lit: number, bar: number): void {
  map.oval(x, y, radiusX, radiusY, lit);
  for (const side of [0, 1])
    map.line(x + radiusY + side, y - radiusY, x - radiusY + side, y + radiusY, bar);
  if (radiusY > 3) map.rect(x - radiusX, y - 1, radiusX * 2 + 1, 1, bar);
}

function sunbeams(map: Pixels, plan: LightPlan, by: number): void {
  for (const [top, bottom, left, width] of plan.sunbeams) {
    const landing = left - (bottom - top) * 0.55;
    shaft(
      map,
      [top + by, left, left + width],
      [bottom + by, landing, landing + width * 1.4],
      IN_A_SUNBEAM,
    );
  }
}

export function lightWalls(tile: Tile, plan: LightPlan): void {
  const top = tile.height - plan.height;
  const map = lightMapOf(tile).rect(0, 0, tile.width, tile.height, tile.night ? 0 : 1);
  if (tile.night) poolsOfLight(map, lowered(plan.lamps, top), 1, [1.4, 1.12, 0.86, 0.6, 0.34]);
  else {
    const glows = plan.windows.map((window) => window.glow);
    poolsOfLight(map, lowered(glows, top), 2, [2.1, 1.7, 1.1]);
    sunbeams(map, plan, top);
  }
  applyLightMap(tile, map, tile.night ? LAMPLIGHT : daylight(tile.season));
}

/** The floor, and all that stands on it. */
export function lightRoom(tile: Tile, plan: LightPlan): void {
  const { width, height, night } = tile;
  const { floor } = plan;
  const map = lightMapOf(tile).rect(0, 0, width, height, night ? 2 : 4);
  if (night) poolsOfLight(map, plan.lamps, 3, [1.15, 0.8, 0.3]);
  map.rect(0, floor + 3, width, height, night ? 1 : 2);
  const fringe = Math.round((height - floor) / 4);
  map
    .rect(0, height - fringe, width, fringe, night ? 0 : 1)
    .rect(0, height - (fringe >> 1), width, fringe, 0);
  const patches = plan.windows.map(({ patch }) => patch);
  if (night) poolsOfLight(map, plan.floorPools, 2, [1.25, 0.95, 0.62]);
  else {
    poolsOfLight(map, patches, 3, [1.3]);
    sunbeams(map, plan, 0);
    for (const patch of patches) windowPatch(map, patch, 5, 3);
  }
  for (const [x, length] of plan.furniture)
    shaft(map, [floor + 3, x, x + length], [floor + 5, x - 4, x + length - 4], 1);
  applyLightMap(tile, map, night ? LAMPLIGHT : daylight(tile.season));
  if (!night) return;
  for (const [x, y, radiusX] of plan.floorPools) tile.air.addOval(x, y - 3, radiusX, 9, 0.34, WARM);
}
