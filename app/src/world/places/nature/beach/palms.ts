import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../../pixels/colour';
import { rowsOf } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { moonlitLeaves } from '../../terrain/nightfall';
import type { Tile } from '../../Tile';
import { carve } from '../../terrain/carving';

export const FRONDS: Record<Season, Ramp> = {
  spring: { light: 0xc8ee64, base: 0x68c04c, shade: 0x349058, deep: 0x1e6050 },
  summer: { light: 0xa8e254, base: 0x48ac48, shade: 0x227c50, deep: 0x164e48 },
  autumn: { light: 0xecd05c, base: 0x98a83c, shade: 0x567840, deep: 0x34503c },
  winter: { light: 0x98cc98, base: 0x4c987c, shade: 0x2e6c68, deep: 0x1e4450 },
};
const TRUNK: Ramp = { light: 0xe8b474, base: 0xb47c4c, shade: 0x7c503c, deep: 0x523438 };

/** From the back forward: where each frond ends and how high it arches, in lengths, and its tier. */
const CROWN = [
  [-0.5, -0.56, 0.26, 0],
  [-0.5, 0.7, 0.24, 0],
  [0.5, 0.72, 0.26, 0],
  [-1, -0.12, 0.26, 1],
  [0.55, -0.56, 0.26, 1],
  [-0.9, 0.46, 0.34, 1],
  [1.02, -0.14, 0.26, 2],
  [0.92, 0.46, 0.34, 2],
] as const;
const NOTCHES = [0.55, 0.9, 1];
const COCONUTS = rowsOf('.bl.bl. sbbsbbl dssdsb. .ddbl.. ..dsb.. ...d...');

function crown(tile: Tile, x: number, y: number, length: number): void {
  const { deep, shade, base, light } = tile.night
    ? moonlitLeaves(FRONDS[tile.season])
    : FRONDS[tile.season];
  const ladder = [deep, shade, base, light];
  for (const [across, down, arch, tier] of CROWN) {
    const steps = Math.round(length * Math.abs(across));
    const spine = (step: number): number =>
      Math.round(y + ((down * step) / steps - Math.sin((step / steps) * Math.PI) * arch) * length);
    for (let step = 0; step <= steps; step++) {
      const left = x + Math.sign(across) * step;
      const top = Math.min(spine(step), spine(step + 1));
      const rib = Math.max(1, Math.abs(spine(step) - spine(step + 1)));
      const fullness = Math.sin((step / steps) * 2.6 + 0.2) * length * 0.36;
      const hang = Math.round(fullness * NOTCHES[step % 3]!);
      tile.rect(left, top + rib, 1, hang, ladder[Math.max(0, tier - 1)]!);
      tile.rect(left, top + rib, 1, Math.round(hang * 0.7), ladder[tier]!);
      tile.rect(left, top, 1, rib + (hang > 3 ? 1 : 0), ladder[tier + 1]!);
    }
  }
}

/** One turn of the string that is wound up a tall trunk. */
function fairyLights(tile: Tile, x: number, y: number, width: number): void {
  tile
    .dot(x - 1, y + 2, LAMP)
    .dot(x + (width >> 1), y + 1, LAMP_CORE)
    .dot(x + width, y, LAMP);
  castLight(tile, { x: x + 2, y, radiusX: 12, strength: 0.3 });
}

export type Palm = readonly [x: number, foot: number, height: number, lean: number];

const SHADOW = `
  66,17
  s 30,0 35,0 39,7 35,7
  s 37,7 45,5 54,5 60,7 51,7 44,8 55,9 61,12 51,11 42,10 47,13 48,16 42,13 37,11 32,14 25,16 28,12 32,10 22,11 14,13 20,9 30,8 23,7 15,7 22,5 30,5`;

/** The crown's shadow is drawn whole, because its thin fronds would break into specks. */
export function palmShadow(tile: Tile, [x, foot]: Palm, colour: Colour): void {
  tile.draw(x - 30, foot + 1, carve(SHADOW, { s: colour }));
}

export function palm(tile: Tile, [x, foot, height, lean]: Palm): void {
  const girth = height / 16 + 1;
  for (let row = 0; row < height; row++) {
    const share = row / height;
    const left = x + Math.round(lean * (share * 1.8 - share * share * 0.8));
    const width = Math.round(girth * (1.1 - share * 0.45)) + (row < 3 ? 1 : 0);
    const isRing = row % 4 === 3;
    tile
      .rect(left, foot - row, width, 1, isRing ? TRUNK.deep : TRUNK.shade)
      .rect(left + 1, foot - row, width - 1, 1, isRing ? TRUNK.shade : TRUNK.base);
    if (girth > 3 && tile.night && row % 6 === 3 && share < 0.86)
      fairyLights(tile, left, foot - row, width);
    if (width > 2 && share < 0.84)
      tile.rect(
        left + width - (width >> 1),
        foot - row,
        width >> 1,
        1,
        isRing ? TRUNK.base : TRUNK.light,
      );
  }
  crown(tile, x + lean + 1, foot - height, Math.round(height * 0.32 + 4));
  if (height > 30 && tile.night) {
    castLight(tile, { x: x + lean, y: foot - height + 4, radiusX: 24, radiusY: 17, strength: 0.5 });
  }
  if (height > 30)
    tile.stamp(x + lean - 2, foot - height + 1, COCONUTS, {
      l: TRUNK.light,
      b: TRUNK.base,
      s: TRUNK.shade,
      d: TRUNK.deep,
    });
}
