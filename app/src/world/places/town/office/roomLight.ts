// How the sun and the lamps fall in the office.
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { WARM } from '../../terrain/lampLight';
import type { Light } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { applyLightMap, graded, lightMapOf, poolsOfLight, shaft, type Pool } from '../lightMap';
import type { Arch } from './windows';

/** From the darkest corner to just under a bulb. */
const LAMPLIGHT = [
  graded(0x0c1034, 0x4460b0),
  graded(0x101034, 0x6868b0),
  graded(0x100c2c, 0x9084b4),
  graded(0x140c24, 0xc8a8b0),
  graded(0x100818, 0xffe4cc),
  graded(0x482410, 0xfff0c0),
];
export const BY_LAMPLIGHT = graded(0x100820, 0xf8e0cc);

const BY_SUNLIGHT = graded(0x803000, 0xffffe0, false);

const SUNSHINE: Record<Season, Colour> = {
  spring: 0xfff0d0,
  summer: 0xfff4b0,
  autumn: 0xffd070,
  winter: 0xf0f0ff,
};

const IN_SUNSHINE = 5;

/** Four shades from the deepest, then plain day, and a patch of sun. */
function daylight(season: Season): Light[] {
  return [
    graded(0x140c28, 0x7c7498, false),
    graded(0x140c24, 0xb0a4bc, false),
    graded(0x0c0818, 0xd4c8d8, false),
    graded(0x060410, 0xece4e8, false),
    (colour) => colour,
    (colour) => mix(BY_SUNLIGHT(colour), SUNSHINE[season], 0.42),
  ];
}

/** In the rows of the stage or strip. */
export interface LightPlan {
  height: number;
  floor: number;
  /** The row that the desks stand on. */
  foot: number;
  /** Each throws its shape on the floor, `depth` rows deep. */
  windows: readonly { left: number; width: number; top: number; depth: number }[];
  /** Each shines down from its bulb to row `bottom`. */
  lamps: readonly (readonly [x: number, y: number, bottom: number])[];
  /** The glow of desk lamps and screens on the wall. */
  glows: readonly Pool[];
  /** The left edge and width of each pool of lamplight on the floor. */
  spills: readonly (readonly [number, number])[];
  /** What stands on the floor, and so shades it. */
  furniture: readonly (readonly [x: number, width: number, foot: number])[];
}

function lampCones(map: Pixels, plan: LightPlan, darkest: number): void {
  const by = map.height - plan.height;
  [0.9, 0.75, 0.55].forEach((spread, ring) => {
    for (const [x, y, bottom] of plan.lamps) {
      const half = 4 + (bottom - y) * spread * 0.6;
      shaft(
        map,
        [y + by, x - 6 + ring, x + 7 - ring],
        [bottom + by, x - half, x + 1 + half],
        Math.min(5, darkest + 1 + ring),
      );
    }
  });
}

/** Three lights under an arch, parted by the shadows of their bars. */
function windowPatches(map: Pixels, plan: LightPlan, level: number): void {
  for (const { left, width, top, depth } of plan.windows) {
    const spring = Math.round(depth * 0.5);
    for (let row = 0; row < depth; row++) {
      if (row === spring && depth > 6) continue;
      const curve = Math.max(0, row - spring) / (depth - spring);
      const half = Math.round((width / 2) * Math.sqrt(1 - curve ** 2));
      const middle = left + width / 2 - row;
      const bar = Math.round(width / 6);
      map.rect(middle - bar + 1, top + row, bar * 2 - 2, 1, level);
      if (half > bar + 1)
        for (const x of [middle - half, middle + bar + 1])
          map.rect(x, top + row, half - bar - 1, 1, level);
    }
  }
}

/** The great window's light on the wall around it. Its edges step from brick to brick. */
function halo(
  map: Pixels,
  { x, spring, reach }: Arch,
  margins: readonly number[],
  firstLevel: number,
): void {
  margins.forEach((margin, ring) => {
    const radius = reach + margin;
    for (let course = 0, y = 1; y < map.height; course++, y += 4) {
      const rise = Math.max(0, spring - y - 2);
      if (rise >= radius) continue;
      const stagger = (course % 2) * 4;
      const half = Math.round((Math.sqrt(radius ** 2 - rise ** 2) - stagger) / 8) * 8 + stagger;
      map.rect(x - half, y, half * 2, 4, firstLevel + ring);
    }
  });
}

export function lightWalls(tile: Tile, plan: LightPlan, window?: Arch): void {
  const { width, height, night } = tile;
  const map = lightMapOf(tile).rect(0, 0, width, height, night ? 0 : 1);
  const upper = height - plan.height - 3;
  if (!night) map.rect(0, upper - 64, width, height, 2);
  // The strip has no great window to brighten it.
  const [byNight, byDay] = window ? [1, 3] : [3, 4];
  map.rect(0, upper, width, height, night ? byNight : byDay);
  if (window) halo(map, window, night ? [22, 12] : [26, 15], night ? 2 : 3);
  if (night) {
    // The desks stand out against dark panelling.
    if (window) map.rect(0, window.sill + 3, width, height, 1);
    lampCones(map, plan, byNight);
    const glows = plan.glows.map(([x, y, ...radii]): Pool => [x, y + upper + 3, ...radii]);
    poolsOfLight(map, glows, 3, [1, 0.75, 0.5]);
  }
  applyLightMap(tile, map, night ? LAMPLIGHT : daylight(tile.season));
}

export function lightFloor(tile: Tile, plan: LightPlan): void {
  const { width, height, night } = tile;
  const { floor, foot } = plan;
  const map = lightMapOf(tile).rect(0, 0, width, height, 4);
  map.rect(0, floor, width, height, night ? 2 : 3);
  const fringe = Math.round((height - floor) / 5);
  map
    .rect(0, height - fringe, width, fringe, night ? 1 : 2)
    .rect(0, height - (fringe >> 1), width, fringe, night ? 0 : 1);
  const depth = Math.round((height - floor) * 0.4);
  const pools = plan.spills.map(([x, length]): Pool => [
    x + length / 2,
    foot + 3,
    length / 2,
    depth,
  ]);
  if (night) poolsOfLight(map, pools, 3, [1.35, 1, 0.6]);
  else windowPatches(map, plan, IN_SUNSHINE);
  for (const [x, length, bottom] of plan.furniture)
    shaft(map, [bottom - 3, x + 1, x + length], [bottom + 2, x - 2, x + length - 2], night ? 2 : 1);
  applyLightMap(tile, map, night ? LAMPLIGHT : daylight(tile.season));
  if (!night) return;
  for (const [x, y, radiusX] of pools) tile.air.addOval(x, y + depth * 0.6, radiusX, 9, 0.2, WARM);
}

/** What stands in the room is lit more evenly than its floor, so that it reads by night. */
export function lightFurniture(tile: Tile): void {
  if (tile.night)
    applyLightMap(tile, lightMapOf(tile).rect(0, 0, tile.width, tile.height, 4), LAMPLIGHT);
}
