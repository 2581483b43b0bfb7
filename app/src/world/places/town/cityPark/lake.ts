// The lake, its bridge and whoever is out on it.
import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix } from '../../../pixels/colour';
import { lamplit } from '../../../pixels/light';
import type { Mover } from '../../place';
import { shade as darken } from '../../terrain/daylight';
import { flipbook } from '../../terrain/drawing';
import { streaks, type Span } from '../../terrain/land';
import { castLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE, under } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';

import type { Tile } from '../../Tile';
import { IRON } from '../street';
import { parkPaints, SANDSTONE } from './paints';

const WATER = [0x78c8ec, 0x50ace4, 0x3c90d8, 0x3078c8];
const FROZEN = [0xd8ecf8, 0xb4d8f4, 0x94c0ec, 0x7ca8e0];

export function openWater(tile: Tile, [top, bottom]: Span): void {
  const depths = isWinter(tile) ? FROZEN : WATER;
  depths.forEach((colour, index) => {
    const y = top + Math.round(((bottom - top) * index) / depths.length);
    tile.rect(0, y, tile.width, bottom - y, colour);
  });
}

/** Light on the water, or the scratches of skates. */
export function ripples(tile: Tile, random: Random, [top, bottom]: Span): void {
  const colour = isWinter(tile) ? SNOW.light : 0xb0e0f8;
  streaks(tile, random, (bottom - top) * 2, [top + 1, bottom - 1], [3, 8], [colour]);
}

/** One stone arch, centred on `x`, that lands `reach` to either side. */
export function archBridge(
  tile: Tile,
  night: boolean,
  x: number,
  waterline: number,
  reach: number,
): void {
  const isLarge = reach > 20;
  const [span, parapet] = [reach * 0.48, isLarge ? 5 : 2];
  const { light, base, shade, deep } = SANDSTONE;
  const deckAt = (column: number): number =>
    waterline - Math.round(reach * (0.47 - 0.42 * (column / reach) ** 2));
  for (let column = -reach; column <= reach; column++) {
    const [left, deck] = [x + column, deckAt(column)];
    const riseOf = (half: number, height: number): number =>
      Math.round(height * Math.sqrt(Math.max(0, 1 - (column / half) ** 2)));
    const [opening, ring] = [
      riseOf(span, reach * 0.34),
      riseOf(span + parapet * 0.7, reach * 0.43),
    ];
    // Its image is flat and dark, so that boats stay clear against it.
    for (let row = opening; row < waterline - deck + parapet; row++)
      if (row % 4 !== 3 || (column + reach + row * 3) % 11 < 7)
        darken(tile, left + ((row >> 1) % 2), waterline + row, 1);
    for (let y = deck; y < waterline - opening; y++) {
      const isJoint = y % 3 === 0 || (column + 60 + Math.floor(y / 3) * 3) % 6 === 0;
      const stone =
        y >= waterline - ring
          ? column % 4
            ? light
            : shade
          : isLarge && isJoint
            ? mix(shade, deep, 0.4)
            : shade;
      tile.dot(left, y, y === waterline - 1 ? deep : stone);
    }
    if (opening > 0)
      tile.rect(
        left,
        waterline - opening,
        1,
        Math.min(opening, column > 0 ? parapet - 2 : 1),
        deep,
      );
    tile.dot(left, deck, light).dot(left, deck + 1, isLarge ? deep : shade);
    tile
      .rect(left, deck - parapet, 1, parapet, base)
      .rect(left, deck - parapet + 2, 1, parapet - 3, column % 3 ? base : deep)
      .dot(left, deck - parapet, isWinter(tile) ? SNOW.light : light);
  }
  for (const side of [-1, 1]) {
    const column = side * Math.round(reach * 0.64);
    const [left, top] = [x + column, deckAt(column) - parapet - 1];
    if (isLarge)
      tile
        .rect(left - 2, top, 4, waterline - top, base)
        .rect(left - 2, top, 1, waterline - top, shade)
        .rect(left - 2, top, 4, 1, light);
    const head = top - parapet - 1;
    tile.rect(left, head, 1, top - head, IRON);
    if (isLarge)
      tile
        .rect(left - 1, head - 2, 3, 3, night ? LAMP : light)
        .rect(left - 1, head - 3, 3, 1, IRON);
    tile.dot(left, head - 1, night ? LAMP_CORE : light);
    if (night)
      castLight(tile, { x: left, y: head + parapet, radiusX: reach * 0.75, strength: 0.85 });
  }
}

const SWANS = `
  ..............ww..|..............ww..
  ..............wkh.|..............wkh.
  ..............w...|.............w....
  .......w.www..w...|.......w.www.w....
  .nk.nk.wwwnww.ww..|.nk.nk.wwwnww.ww..
  nn.nn..nwwwnwwww..|nn.nn..nwwwnwwww..
  ......f.nnnnnnn.f.|.....f..nnnnnnn..f
  ........ffff.ff...|.........ff.fff...`;

const ROWING_BOAT = `
  ...pppp.............|...pppp.............
  ..pppppp....yy......|..pppppp.....yy.....
  ....dk.....yyyy.....|....dk......yyyy....
  ....ss......ss......|....ss.......ss.....
  ....ww.....sbb......|....ww......sbb.....
  wwwwwwwwwwOwwwwwwwww|wwwwwwwwwwwOwwwwwwww
  .qrrrrrrrOrrrrrrrrR.|.qrrrrrrrrrrOrrrrrR.
  ..qqqqqqOqqqqqqqqq..|..qqqqqqqqqqqOqqqq..
  .ff...fOf....fff.ff.|ff.ff......ffOf..ff.`;

const TOY_YACHTS = `
  ....r............|....rr...........
  ....w............|....w............
  ...nww.......y...|...nww...........
  ...nwww......w...|...nwww......y...
  ..nnwww.....nww..|..nnwww......w...
  .nnnwwww...nnwww.|.nnnwwww....nww..
  ....d......bbbbb.|....d......nnwww.
  .qrrrrrr...f.ff.f|.qrrrrrr...bbbbb.
  f.qqqqq.f........|.fqqqqqf..ff.ff.f`;

const SKATERS = `
  ....w..............|....w..............
  ...rrr........yy...|...rrr........yy...
  ...dss........ss...|...dss........ss...
  .yyyy.......rrrr...|y.yyy........rrr...
  y.qrrrrs...sbbbbs..|.yqrrrrs....sbbbbs.
  ..qrr........bbb...|..qrr........bbb...
  kkqrrr.......k.k...|..qrrr......kk.k...
  ....k.......k..k...|..k.k......k...k...
  ....kk.....kk..kk..|.kk.kk.........kk..`;

const AFLOAT: Record<Season, string> = {
  spring: SWANS,
  summer: ROWING_BOAT,
  autumn: TOY_YACHTS,
  winter: SKATERS,
};

/** Swans, a rowing boat, toy yachts or skaters, going slowly along the lake. */
export const onTheLake = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 600,
  drift: 2,

  frames: (night, season) =>
    flipbook(AFLOAT[season], parkPaints(night)).map((frame) =>
      under((colour) => glow(lamplit(colour)), night, frame),
    ),
});

/** For night only: a lamp's broken trail on the water. */
export function lampTrail(tile: Tile, x: number, top: number): void {
  [5, 3, 6, 4, 2, 3].forEach((length, ripple) =>
    tile.rect(
      x - (length >> 1) + (ripple % 2),
      top + ripple * 2,
      length,
      1,
      glow(ripple < 3 ? 0xe8b060 : 0xb08068),
    ),
  );
}
