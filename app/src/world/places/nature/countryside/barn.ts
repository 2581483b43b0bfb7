// The red barn and its silo.
import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { fill, moved, shadeShape, trace, type Outline } from '../../terrain/shapes';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { HORSE } from './animals';
import { farmPaints, LIME, RED, SLATE, STRAW } from './paints';

const CUPOLA = `
  ......r.....
  .kk..kky....
  .kkk.kk.....
  ..kkkkk.....
  ...kkk......
  ....k.......
  .kkkkkkk....
  ....k.......
  ....sS......
  ..KssSSS....
  KKKsssSSSS..
  .NNnnnnnn...
  .Nnwkwkww...
  .Nnwkwkww...
  .Nnwwwwww...
  .Nnwwwwww...`;

const LOFT_WINDOW = `
  ....wwwww....
  ..wwGgxggww..
  .wGGggxggggw.
  .wGgggxggggw.
  wgggggxgggggw
  wxxxxxxxxxxxw
  wgggggxgggggw
  wgggggxgggggw
  wgggggxgggggw
  wwwwwwwwwwwww
  .qqqqqqqqqqq.`;

const WINDOW = `
  wwwww
  wGxgw
  wgxgw
  wxxxw
  wgxgw
  wwwww`;

const LAMP_HOOD = `
  ...k...
  .kkKsk.
  kkkKKsk
  .gGGGg.
  ..ggg..`;

/** Steel hoops bend round the drum, which is lit from the right. */
export function silo(tile: Tile, x: number, foot: number, height: number, radius: number): void {
  const top = foot - height + radius;
  const cap = isWinter(tile) ? { base: SNOW.shade, light: SNOW.base } : SLATE;
  tile.oval(x, top, radius, radius, SLATE.shade).oval(x + 1, top, radius - 1, radius, cap.base);
  tile.oval(x + (radius >> 2) + 1, top - (radius >> 1), radius >> 2, radius >> 2, cap.light);
  const drum = [0x4c5884, 0x6474a0, 0x8498bc, 0xa4b8d0, 0xd0dce0, 0x6474a0];
  for (let column = -radius; column <= radius; column++) {
    const tone = Math.floor(((column + radius) * drum.length) / (radius * 2 + 1));
    const sag = Math.abs(column) < radius * 0.65 ? 1 : 0;
    tile.rect(x + column, top + sag, 1, foot - top - sag, drum[tone]!);
    tile.dot(x + column, top + sag, SLATE.deep);
    for (let y = top + 6; y < foot - 1; y += 6)
      tile.dot(x + column, y + sag, drum[tone - 1] ?? SLATE.shade);
    if (radius > 4) tile.rect(x + column, top + 3 + sag, 1, 2, tone < 2 ? RED.shade : RED.base);
  }
}

function slidingDoor(tile: Tile, x: number, top: number, height: number): void {
  tile.rect(x, top, 8, height, LIME.light);
  const panel = (height - 3) >> 1;
  for (const y of [top + 1, top + panel + 2]) {
    tile.rect(x + 1, y, 6, panel, RED.shade).rect(x + 1, y + 1, 5, panel - 1, RED.base);
    tile
      .line(x + 1, y, x + 6, y + panel - 1, LIME.light)
      .line(x + 6, y, x + 1, y + panel - 1, LIME.light);
  }
}

/** The open doorway, where a horse stands in the straw. */
function stall(tile: Tile, x: number, foot: number): void {
  const [beam, wall, hay, straw] = tile.night
    ? [0xd89858, 0xf0bc70, 0xffdc88, 0xffe8a8].map(glow)
    : [0x30202c, 0x44303c, 0x74503c, STRAW.base];
  tile.rect(x - 12, foot - 24, 25, 25, wall!).rect(x - 12, foot - 24, 25, 3, beam!);
  for (const board of [-12, -7, -2, 3, 8]) tile.rect(x + board, foot - 21, 1, 16, beam!);
  tile.oval(x - 8, foot - 7, 4, 7, hay!).oval(x + 2, foot - 5, 10, 4, hay!);
  tile.rect(x - 12, foot - 5, 25, 6, straw!);
  for (const wisp of [-11, -4, 3, 9]) tile.rect(x + wisp, foot - (wisp & 1), 3, 1, STRAW.shade);
  const coat: Palette = tile.night
    ? {
        o: glow(0x9c5434),
        O: glow(0xb86838),
        w: glow(0xd89868),
        m: glow(0x9c5434),
        n: glow(0x743c2c),
      }
    : { o: 0xc07440, O: 0xe8a060 };
  shade(tile, x - 10, foot - 2, 16, 2);
  stand(tile, x - 11, foot - 2, HORSE, {
    ...farmPaints(tile.night),
    ...coat,
    k: 0x643028,
    d: 0x8c5030,
  });
}

/** Its gable is 43 wide and centred on `x`. The shaded flank runs 15 more to the left. */
export function barn(tile: Tile, night: boolean, x: number, foot: number): void {
  const at = (...outline: number[]): Outline => moved(x, foot, outline);
  const paints = farmPaints(night);
  const roof = isWinter(tile) ? { light: SNOW.base, base: SNOW.shade } : SLATE;
  const flank = isWinter(tile) ? { base: SNOW.shade, shade: SNOW.deep } : SLATE;
  if (!night) shadeShape(tile, at(-35, -3, 22, 0, 18, 2, -16, 3, -26, 8, -42, 7, -47, 3));
  stand(tile, x - 13, foot - 56, CUPOLA, paints);
  fill(tile, at(-34, -32, -21, -32, -21, 0, -34, -3), (column) =>
    column % 3 ? RED.shade : RED.deep,
  );
  shadeShape(tile, at(-34, -31, -21, -29, -21, -24, -34, -26));
  stand(tile, x - 30, foot - 13, WINDOW, { ...paints, w: LIME.shade });
  fill(tile, at(-37, -30, -29, -49, -15, -47, -23, -28), (column, y) =>
    y % 3 && (column + (y >> 1) * 3) % 7 ? flank.base : flank.shade,
  );
  fill(tile, at(-29, -49, -14, -57, 0, -56, -15, -47), (column, y) =>
    (column + y * 2) % 6 ? roof.light : roof.base,
  );
  trace(tile, at(-23, -28, -37, -30, -29, -49, -14, -57, -1, -57), SLATE.deep);

  fill(tile, at(-21, 0, -21, -30, -14, -46, 0, -54, 14, -46, 21, -30, 21, 0), (column, y) =>
    column % 4 === 0 ? RED.shade : column % 4 === 3 && y > foot - 44 ? RED.light : RED.base,
  );
  shadeShape(tile, at(0, -54, 14, -46, 12, -43, -3, -51));
  shadeShape(tile, at(14, -46, 21, -30, 18, -29, 11, -44));
  for (const side of [-21, 20])
    tile.rect(x + side, foot - 30, 2, 30, side < 0 ? LIME.base : LIME.light);
  const pitch = [-15, -47, 0, -55, 15, -47];
  const verge = [SLATE.deep, SLATE.shade, LIME.light, LIME.shade];
  verge.forEach((colour, depth) => trace(tile, moved(x, foot + depth - 1, pitch), colour));
  for (const side of [-1, 1])
    [SLATE.deep, SLATE.shade, LIME.light].forEach((colour, depth) =>
      trace(tile, at(side * (24 - depth), -28, side * (16 - depth), -47), colour),
    );
  stand(
    tile,
    x - 6,
    foot - 34,
    LOFT_WINDOW,
    night ? paints : { ...paints, g: SLATE.shade, G: SLATE.light },
  );

  tile.rect(x - 21, foot - 1, 43, 2, LIME.deep);
  stall(tile, x, foot);
  for (const side of [-20, 13]) slidingDoor(tile, x + side, foot - 24, 25);
  tile.rect(x - 20, foot - 25, 41, 1, SLATE.deep);
  stand(tile, x - 3, foot - 27, LAMP_HOOD, paints);
}
