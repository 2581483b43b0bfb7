// The sea and the sand through the year.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Colour, type Ramp } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { paintFrames } from '../../terrain/drawing';
import { along, fillBelow, rolling, type Span } from '../../terrain/land';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { FRONDS } from './palms';

/** The sea from the horizon in to the shallows, which are the last two. */
export const SEAS: Record<Season, Colour[]> = {
  spring: [0x2c78c4, 0x3494d4, 0x3cb0d8, 0x4cc8d4, 0x70dcd0, 0xa8eed8],
  summer: [0x1c5cbc, 0x1c80d4, 0x20a4dc, 0x2cc4dc, 0x50dcd4, 0x98f0d8],
  autumn: [0x28508c, 0x286ca0, 0x2c88a8, 0x3ca4ac, 0x64bcb0, 0xa8d8b8],
  winter: [0x2c4474, 0x34588c, 0x3c749c, 0x5090a8, 0x74b0b8, 0xacd4d0],
};
const SANDS: Record<Season, Ramp> = {
  spring: { light: 0xfff6dc, base: 0xfce6b8, shade: 0xecc898, deep: 0xcca48c },
  summer: { light: 0xfff4cc, base: 0xfde2a4, shade: 0xf0c484, deep: 0xd0a07c },
  autumn: { light: 0xffe4ac, base: 0xf8cc88, shade: 0xe4ac70, deep: 0xbc846c },
  winter: { light: 0xf8ecdc, base: 0xe8d8c0, shade: 0xd0bcac, deep: 0xa898a4 },
};

/** Autumn's amber would turn to mud under the moon. */
export const sandOf = ({ season, night }: Tile): Ramp => SANDS[night ? 'winter' : season];

/** The surf shines by night. */
export const foamOf = (night: boolean): Colour => (night ? glow(0x74c4e4) : 0xffffff);

/** A wave that rises, curls over and spills as it comes in. */
export const breaker = (x: number, y: number, height: number): Mover => ({
  x,
  y,
  frameMs: 300 + (x % 90),
  frames: (night, season) =>
    paintFrames(6, 45, height * 2 + 2, (frame, beat) => {
      const step = (beat + 2) % 6;
      const reach = [10, 16, 20, 22, 22, 20][step]!;
      const foot = height + Math.round((step * height) / 5);
      for (let column = -reach; column <= reach; column++) {
        const swell = Math.cos((column / reach) * 1.5) ** 1.5;
        const rise = Math.round(swell * height * [0.4, 0.8, 1.1, 0.8, 0.4, 0.2][step]!);
        const spill = column < step * 9 - 20 ? rise - ((column + 30) % 4 ? 0 : 1) : 1;
        if (step > 3 && (column + 40) % 7 < step - 2) continue;
        frame.rect(22 + column, foot - rise, 1, rise + 1, SEAS[season][2]!);
        frame.rect(22 + column, foot - rise, 1, Math.max(1, spill), foamOf(night));
      }
    }),
});

/** Shallows laced with foam, a scalloped edge, and the wet sand that the last wave left. */
export function shoreline(tile: Tile, random: Random, [top, bottom]: Span): void {
  const [sea, sand, foam] = [SEAS[tile.season], sandOf(tile), foamOf(tile.night)];
  const lace = tile.night ? glow(0x3c8cb8) : mix(sea[5]!, 0xffffff, 0.6);
  const swing = (bottom - top) / 7;
  const tide = rolling(random, bottom - swing * 2, swing * 0.7, 3);
  const edge = (x: number): number =>
    tide(x) + Math.round(Math.abs(Math.sin((x * Math.PI * 11) / tile.width)) * swing);
  const wet = mix(sand.shade, sand.deep, tile.night ? 0.8 : 0.3);
  const soaked = mix(wet, sand.deep, 0.7);
  fillBelow(tile, rolling(random, top, swing * 0.6, 4), bottom, sea[4]!);
  for (let x = 0; x < tile.width; x++) {
    const y = edge(x);
    const shallows = tide(x + 9) - Math.round(swing * 1.4);
    tile
      .rect(x, shallows, 1, bottom - shallows, sea[5]!)
      .rect(x, y, 1, bottom + swing * 4 + 2 - y, wet);
    if (swing > 1) tile.rect(x, y, 1, 2, soaked);
    const froth =
      swing > 1 ? 1 + Math.round(Math.abs(Math.sin((x * Math.PI * 23) / tile.width)) * 1.4) : 1;
    tile.rect(x, y - froth, 1, froth, foam);
    if (swing > 1 && x % 64 < 40) tile.dot(x, edge(x + 14) - 6, lace);
  }
  if (swing < 1) return;
  along(random, [9, 17], (x) => {
    tile.rect(x, edge(x) - 4, between(random, 2, 5), 1, lace);
  });
}

/** Dry sand below row `top`, rippled by the wind. */
export function strand(tile: Tile, random: Random, top: number): void {
  const sand = sandOf(tile);
  const depth = tile.height - top;
  const lee = Math.ceil(top + depth * 0.3);
  const edge = rolling(random, top, depth / 30, 5);
  fillBelow(tile, edge, lee, sand.light);
  const drift = rolling(random, top + depth * 0.2, depth / 16, 3);
  fillBelow(tile, drift, lee, sand.base);
  tile.rect(0, lee, tile.width, depth, sand.base);
  if (depth < 10) return;
  const hollow = mix(sand.base, sand.shade, 0.55);
  fillBelow(tile, rolling(random, tile.height - 11, 2, 3), tile.height, hollow);
  // Ripples lengthen as they come nearer.
  for (const [row, length] of [
    [0.36, 11],
    [0.48, 16],
    [0.6, 22],
  ] as const)
    along(random, [length + 14, length + 44], (x) => {
      for (let step = 0; step < length; step++) {
        const y = top + depth * row + Math.sin((x + step) / 4.5) * 0.9;
        tile
          .dot(x + step, y, hollow)
          .dot(x + step + 2, y - 1, step % 11 < 7 ? sand.light : sand.base);
      }
    });
}

const MARRAM: Record<Season, Ramp> = {
  spring: FRONDS.spring,
  summer: FRONDS.summer,
  autumn: { light: 0xf0c060, base: 0xc08838, shade: 0x845838, deep: 0x543c38 },
  winter: { light: 0xd8d4b0, base: 0x8ca08c, shade: 0x54746c, deep: 0x344c58 },
};

/** The shaded side of the nearest dune, under marram grass and, in spring, sea pinks. */
export function foredune(tile: Tile, height: number): void {
  const random = seededRandom(height);
  const sand = sandOf(tile);
  const crest = rolling(random, tile.height - height * 0.55, height * 0.35, 3);
  fillBelow(tile, crest, tile.height, mix(sand.shade, sand.deep, 0.4));
  fillBelow(tile, (x) => crest(x - 6) + 3, tile.height, mix(sand.deep, 0x584c74, 0.25));
  along(random, height > 4 ? [5, 10] : [12, 26], (x) => {
    const rise = tile.height - crest(x);
    if (rise < height * 0.5) return;
    const size = rise + between(random, 1, 5);
    blades(tile, x, tile.height, size, MARRAM[tile.season]);
    if (tile.season === 'spring')
      for (const side of [-3, 3])
        tile.stamp(x + side, tile.height - size + 2 + (side >> 1), ['.pP', 'ppp', '.p.'], {
          p: 0xf0609c,
          P: 0xffc4dc,
        });
  });
}
