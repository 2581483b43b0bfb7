// How the sun and the lamps fall in the office.
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { WARM } from '../../terrain/lampLight';
import type { Light } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { applyLightMap, graded, lightMapOf, shaft } from '../lightMap';
import type { Arch } from './windows';

/** From the darkest corner to just under a bulb. */
const LAMPLIGHT = [
  graded(0x0c1034, 0x4460b0),
  graded(0x101034, 0x6868b0),
  graded(0x100c2c, 0x9084b4),
  graded(0x140c24, 0xc8a8b0),
  graded(0x1c1020, 0xfcdcc4),
  graded(0x482410, 0xfff0c0),
  graded(0x142c64, 0x70a0f0),
];
export const BY_LAMPLIGHT = graded(0x100820, 0xf8e0cc);

const BY_SUNLIGHT = graded(0x803000, 0xffffe0, false);

const SUNSHINE: Record<Season, Colour> = {
  spring: 0xfff0d0,
  summer: 0xfff4b0,
  autumn: 0xffd070,
  winter: 0xf0f0ff,
};

const [IN_MOONLIGHT, IN_SUNSHINE] = [6, 5];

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
  /** Each throws a patch of `panes` on the floor, `depth` rows deep. */
  windows: readonly { left: number; panes: readonly number[]; top: number; depth: number }[];
  /** Each shines down from its bulb to row `bottom`. */
  lamps: readonly (readonly [x: number, y: number, bottom: number])[];
  /** The left edge and width of each pool of lamplight on the floor. */
  spills: readonly (readonly [number, number])[];
  /** The left edge and width of what stands on the floor. */
  furniture: readonly (readonly [number, number])[];
}

function lampCones(map: Pixels, plan: LightPlan): void {
  const by = map.height - plan.height;
  [0.85, 0.65, 0.42].forEach((spread, ring) => {
    for (const [x, y, bottom] of plan.lamps) {
      const half = 4 + (bottom - y) * spread * 0.6;
      shaft(
        map,
        [y + by, x - 6 + ring, x + 7 - ring],
        [bottom + by, x - half, x + 1 + half],
        2 + ring,
      );
    }
  });
}

/** Two rows of panes, parted by the shadows of their bars. */
function windowPatches(map: Pixels, plan: LightPlan, level: number): void {
  for (const { left, panes, top, depth } of plan.windows)
    for (let row = 0; row < depth; row++) {
      if (row === Math.round(depth * 0.45) && depth > 6) continue;
      let x = left - row;
      for (const width of panes) {
        map.rect(x, top + row, width - 2, 1, level);
        x += width;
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
  map.rect(0, upper, width, height, (night ? 1 : 3) + (window ? 0 : 1));
  if (window) halo(map, window, night ? [34, 24, 15] : [26, 15], night ? 1 : 3);
  if (night) lampCones(map, plan);
  applyLightMap(tile, map, night ? LAMPLIGHT : daylight(tile.season));
}

/** The floor, and all that stands on it. */
export function lightRoom(tile: Tile, plan: LightPlan): void {
  const { width, height, night } = tile;
  const { floor } = plan;
  const map = lightMapOf(tile).rect(0, 0, width, height, 4);
  // The lamps and screens do not reach under the desks.
  if (night) map.rect(0, floor - 5, width, 5, 3).rect(0, floor, width, 5, 2);
  map.rect(0, floor + 5, width, height, night ? 1 : 3);
  const fringe = Math.round((height - floor) / 5);
  map
    .rect(0, height - fringe, width, fringe, night ? 0 : 2)
    .rect(0, height - (fringe >> 1), width, fringe, night ? 0 : 1);
  const depth = Math.round((height - floor) * 0.6);
  if (night)
    for (const [x, length] of plan.spills)
      [1, 0.7, 0.4].forEach((share, ring) => {
        const reach = Math.max(1, Math.round(depth * share));
        shaft(
          map,
          [floor + 4, x + ring, x + length - ring],
          [floor + 4 + reach, x - reach * 0.6 + ring * 2, x + length + reach * 0.6 - ring * 2],
          2 + ring,
        );
      });
  windowPatches(map, plan, night ? IN_MOONLIGHT : IN_SUNSHINE);
  for (const [x, length] of plan.furniture)
    shaft(map, [floor + 4, x, x + length], [floor + 6, x - 2, x + length - 2], night ? 1 : 2);
  applyLightMap(tile, map, night ? LAMPLIGHT : daylight(tile.season));
  if (!night) return;
  for (const [x, length] of plan.spills)
    tile.air.addOval(x + length / 2, floor + depth - 2, length * 0.6, 9, 0.2, WARM);
}
