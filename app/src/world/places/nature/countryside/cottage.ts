// The thatched farmhouse.
import { shrub, WOOD } from '../../gardens/plants';
import { fill, moved, shadeShape, trace, type Outline } from '../../terrain/shapes';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { farmPaints, LIME, SLATE, THATCH } from './paints';

const CASEMENT = `
  ..kkkkkkkkk..
  BBkGggxGggkBB
  bBkgggxgggkbB
  bBkxxxxxxxkbB
  bBkgggxgggkbB
  bbkgggxgggkbb
  .vpvRvpvvRpv.
  ..ooooooOOO..`;

const DOOR = `
  ...nnmmm...
  .nnkkkkkmm.
  .nkbbbbbkm.
  nkbBBBBBBkm
  nkbBGggBBkm
  nkbBgggBBkm
  nkbBBBBBBkm
  nkbBbBbBBkm
  nkbBbBbBYkm
  nkbBbBbBBkm
  nkbBbBbBBkm
  nkbBbBbBBkm
  nkbBbBbBBkm
  NnnnnmmmmmN`;

const DORMER = `
  .....YYYYY.....
  ...YYYyyyYYY...
  ..YyyhhhhhyyY..
  .yyhhkkkkkhhyY.
  yyhnkGgxggkmhyy
  yhnnkggxggkmmhy
  hhnnkggxggkwwhh
  .hhhhhhhhhhhhh.`;

const CHIMNEY = `
  .qR.qR.
  NNnnmmm
  .Nnmmw.
  .NNnmm.
  .Nnmnw.
  .Nnmmm.
  .NNnmw.
  .Nnmmm.`;

const STRANDS = [0, 4, 1, 2, -1, 3, 0, 5, 1, 0, 3];

/** 54 wide from `x`. Its chimney's mouth is 42 along and 50 up. */
export function cottage(tile: Tile, night: boolean, x: number, foot: number): void {
  const at = (...outline: number[]): Outline => moved(x, foot, outline);
  const paints = farmPaints(night);
  const thatch = roofing(tile, THATCH);
  if (!night) shadeShape(tile, at(0, -2, 52, 0, 48, 2, 20, 3, -6, 6, -9, 3));
  tile.rect(x + 2, foot - 22, 8, 22, LIME.shade).rect(x + 10, foot - 22, 42, 23, LIME.light);
  fill(tile, at(10, -3, 51, -3, 51, 0, 10, 0), (column, y) =>
    (column + y * 3) % 5 ? LIME.shade : LIME.deep,
  );
  for (const post of [2, 10, 51]) tile.rect(x + post, foot - 22, 1, 22, WOOD.shade);
  tile.line(x + 3, foot - 2, x + 9, foot - 12, WOOD.shade).rect(x + 2, foot - 13, 8, 1, WOOD.shade);
  for (const left of [11, 38])
    stand(
      tile,
      x + left,
      foot - 6,
      CASEMENT,
      isWinter(tile) ? { ...paints, p: SNOW.light, R: SNOW.light } : paints,
    );
  stand(tile, x + 25, foot, DOOR, paints);
  shade(tile, x + 2, foot - 20, 50, 4);
  stand(tile, x + 39, foot - 42, CHIMNEY, paints);

  const tones = [THATCH.light, THATCH.base, THATCH.shade, THATCH.deep];
  const roof = [-1, -21, 2, -30, 9, -41, 13, -43, 44, -43, 48, -40, 53, -29, 55, -21];
  fill(tile, at(...roof, 53, -19, 1, -19), (column, y) => {
    const [across, up] = [column - x, foot - y];
    if (up < 21) return up === 19 ? THATCH.deep : THATCH.shade;
    const isHip = across < 8 + (up - 19) / 3;
    const snowDepth = isWinter(tile) ? up - 27 + Math.sin(across / 2.5) * 1.5 : -1;
    if (snowDepth > 0)
      return snowDepth < 1.5 || isHip ? SNOW.shade : up < 34 ? SNOW.base : SNOW.light;
    const ridge = 38 + Math.abs((across % 6) - 3) / 1.5;
    if (up > ridge - 1) return tones[(up > ridge ? 1 : 2) + Number(isHip)]!;
    // The straw darkens toward the eaves, in strands that run into one another.
    const strand = STRANDS[(across + 2) % STRANDS.length]!;
    const tone = up + strand > 32 ? 0 : up + strand * 0.7 > 24 ? 1 : 2;
    return tones[Math.min(3, tone + Number(isHip))]!;
  });
  if (isWinter(tile)) trace(tile, at(...roof), SLATE.light);
  stand(tile, x + 23, foot - 25, DORMER, {
    ...paints,
    Y: thatch.light,
    y: thatch.base,
    h: THATCH.deep,
  });
  shrub(tile, x + 5, foot + 1, 5, 0xf06888);
}
