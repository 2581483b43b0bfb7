import type { Season } from '@core/seasons';
import type { Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { stand } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { lettered } from '../../terrain/carving';

const CACTUS: Ramp = { light: 0xb0d868, base: 0x58a458, shade: 0x2c7458, deep: 0x1c484c };
export const AGAVE: Ramp = { light: 0xa8e0c0, base: 0x54ac9c, shade: 0x30747c, deep: 0x24445c };

/** Flowers in spring, then fruit that ripens through the summer and autumn. */
const TIPS: Record<Season, Palette> = {
  spring: { p: 0xff6ca4, P: 0xfff0b0 },
  summer: { p: 0xffc83c, P: 0xfff0b0 },
  autumn: { p: 0xb82c5c, P: 0xf0607c },
  winter: {},
};

export function saguaro(tile: Tile, x: number, foot: number, height: number): void {
  const { light, base, shade, deep } = CACTUS;
  const isGiant = height > 34;
  const ribs = isGiant
    ? [deep, shade, deep, base, shade, light, base, light]
    : height > 17
      ? [deep, shade, base, light]
      : [shade, base];
  const armRibs = isGiant
    ? [deep, shade, base, base, light]
    : height > 17
      ? [deep, base, light]
      : [base];
  const limb = (left: number, top: number, bottom: number, stripes: number[]): void => {
    stripes.forEach((colour, rib) => {
      const fromEdge = Math.min(rib, stripes.length - 1 - rib);
      const rounded = Math.max(0, Math.floor(stripes.length / 2.5) - fromEdge * 2);
      tile.rect(left + rib, top + rounded, 1, bottom - top - rounded, colour);
      if (isGiant && colour === base)
        for (let y = top + 3 + (rib & 2); y < bottom - 2; y += 5) tile.dot(left + rib, y, light);
    });
    if (isGiant && tile.season === 'spring')
      tile.stamp(
        left + (stripes.length >> 1) - 2,
        top - 2,
        ['.p.p.', 'ppPpp', '.ppp.'],
        TIPS.spring,
      );
  };
  const [thick, gap] = [armRibs.length, Math.ceil(height / 17)];
  for (const [side, level] of [
    [-1, 0.36],
    [1, 0.52],
  ] as const) {
    const elbow = foot - Math.round(height * level);
    const left = side < 0 ? x - gap - thick : x + ribs.length + gap;
    for (let row = 0; row < thick; row++) {
      const bend = Math.round((row / thick) ** 2 * thick);
      const colour = row === thick - 1 ? deep : row > 1 || side < 0 ? shade : base;
      tile.rect(
        side < 0 ? left + bend : x + ribs.length,
        elbow - thick + 1 + row,
        gap + thick - bend,
        1,
        colour,
      );
    }
    limb(left, elbow - Math.round(height * 0.38), elbow - thick + 2, armRibs);
  }
  limb(x, foot - height, foot + 1, ribs);
}

const PRICKLY_PEAR = `
  ...pP.......pP...
  ..sbbl.....sbbl..
  .sbbbbl.pP.sblbl.
  .sblbbl.sblsbbbl.
  .dsbbbssbbbldsb..
  ..dssbdsblbldd.pP
  ...ddsdsbbbsb.sbl
  .sbl.ddssbsbbdsbl
  sbbbl.sbddsbbldd.
  dsbbdsbbldsbbs...
  .ddddssbbddssd...
  ....dddssdddd....`;

export const pricklyPear = (tile: Tile, x: number, foot: number): void =>
  stand(tile, x, foot, PRICKLY_PEAR, { ...lettered(CACTUS), ...TIPS[tile.season] });
