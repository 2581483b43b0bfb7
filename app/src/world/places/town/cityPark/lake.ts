// The lake and its bridge.
import type { Random } from '@core/random';
import { mix } from '../../../pixels/colour';
import { streaks, type Span } from '../../terrain/land';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { IRON } from '../street';
import { SANDSTONE } from './paints';

const WATER = [0x78c8ec, 0x50ace4, 0x3c90d8, 0x3078c8];
const FROZEN = [0xd8ecf8, 0xb4d8f4, 0x94c0ec, 0x7ca8e0];

export function openWater(tile: Tile, [top, bottom]: Span): void {
  const depths = isWinter(tile) ? FROZEN : WATER;
  // Far water mirrors the low sky.
  const sky = tile.night ? 0xb070d8 : tile.season === 'autumn' ? 0xd0a0f0 : 0xc0b8f4;
  depths.forEach((colour, index) => {
    const y = top + Math.round(((bottom - top) * index) / depths.length);
    tile.rect(0, y, tile.width, bottom - y, mix(colour, sky, 0.5 - index * 0.12));
  });
}

/** Light on the water, or the scratches of skates. */
export function ripples(tile: Tile, random: Random, [top, bottom]: Span): void {
  const colour = isWinter(tile) ? SNOW.base : 0x88ccf0;
  streaks(tile, random, bottom - top, [top + 1, bottom - 1], [5, 11], [colour]);
}

/** One stone arch, centred on `x`, whose deck comes down to the bank `reach` to either side. */
export function archBridge(
  tile: Tile,
  night: boolean,
  x: number,
  waterline: number,
  reach: number,
): void {
  const isLarge = reach > 20;
  const [span, parapet, bank] = isLarge ? [14, 4, 4] : [7, 2, 1];
  const { light, base, shade, deep } = SANDSTONE;
  const deckAt = (column: number): number =>
    waterline - bank - Math.round(reach * 0.25 * (1 + Math.cos((column / reach) * 2.7)));
  for (let column = -reach; column <= reach; column++) {
    const [left, deck] = [x + column, deckAt(column)];
    const riseOf = (half: number): number =>
      Math.round(0.82 * Math.sqrt(Math.max(0, half ** 2 - column ** 2)));
    const [opening, ring] = [riseOf(span), riseOf(span + parapet * 0.7)];
    const footing = waterline - Math.max(0, Math.min(bank - 1, Math.abs(column) - span - 7));
    for (let y = deck; y < Math.min(footing, waterline - opening); y++) {
      const wedge = (Math.atan2(waterline - y, column) * 3.5) % 1;
      const stone = y < waterline - ring ? shade : wedge < 0.22 ? shade : base;
      tile.dot(left, y, y === footing - 1 ? deep : stone);
    }
    if (opening > 0)
      tile.rect(
        left,
        waterline - opening,
        1,
        Math.min(opening, column > 3 ? parapet - 2 : 1),
        deep,
      );
    tile.dot(left, deck, light).dot(left, deck + 1, mix(shade, deep, 0.5));
    tile
      .rect(left, deck - parapet + 1, 1, parapet - 1, base)
      .rect(left, deck - parapet + 2, 1, parapet - 3, column % 3 ? base : deep)
      .dot(left, deck - parapet, isWinter(tile) ? SNOW.light : light);
  }
  for (const side of [-1, 1]) {
    const [left, top] = [x + side * reach, deckAt(reach) - parapet - 2];
    if (isLarge)
      tile
        .rect(left - 1, top, 4, 9, base)
        .rect(left - 1, top, 1, 9, shade)
        .rect(left - 1, top, 4, 1, light);
    const head = top - parapet - 2;
    tile.rect(left, head, 1, top - head + (isLarge ? 0 : 3), IRON);
    if (isLarge)
      tile.stamp(left - 1, head - 4, ['.k.', 'kkk', 'ggg', 'ggg', '.k.'], {
        k: IRON,
        g: night ? LAMP : light,
      });
    tile.dot(left, head - 1, night ? LAMP_CORE : light);
    if (night)
      castLight(tile, {
        x: left - side * 8,
        y: top,
        radiusX: reach,
        radiusY: reach * 0.7,
        strength: 0.8,
      });
  }
}
