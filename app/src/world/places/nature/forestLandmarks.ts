import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { crown } from '../terrain/broadleaves';
import { glass } from '../terrain/lights';
import { GINKGO, isWinter, SNOW } from '../terrain/seasonal';
import { BARK, foliage } from '../terrain/trees';
import type { Tile } from '../Tile';

export const OAK_LEAVES: Ramp = {
  light: 0x9fd456,
  base: 0x55a548,
  shade: 0x2f7a48,
  deep: 0x1c5042,
};
const BIRCH_LEAVES: Ramp = { light: 0xeaf08a, base: 0xbcd95a, shade: 0x7fb34c, deep: 0x55a548 };

/** Toadstools are red by day and shine blue at night. */
export const forestPalette = (night: boolean, season: Season): Palette => ({
  L: 0xe3a862,
  O: BARK.light,
  o: BARK.base,
  s: BARK.shade,
  k: BARK.deep,
  V: OAK_LEAVES.light,
  v: OAK_LEAVES.base,
  u: OAK_LEAVES.shade,
  w: 0xfff3dc,
  m: 0xd2c4b4,
  t: 0xe8503c,
  T: 0xa8323c,
  r: night ? glow(0x4fd6e8) : 0xe8503c,
  q: night ? glow(0x2c8ec4) : 0xa8323c,
  d: night ? glow(0xdcfffa) : 0xfff3dc,
  ...glass(night),
  ...(season === 'autumn' && { V: GINKGO.base, v: GINKGO.shade, u: GINKGO.deep }),
  ...(season === 'winter' && { V: SNOW.light, v: SNOW.base, u: SNOW.shade }),
});

/** A furrowed trunk that flares into roots. */
function trunk(
  tile: Tile,
  random: Random,
  x: number,
  top: number,
  foot: number,
  girth: number,
): void {
  for (let y = top; y <= foot; y++) {
    const reach = girth + Math.round(girth * Math.exp((y - foot) / (girth * 0.6)));
    tile
      .rect(x - reach, y, reach * 2 + 1, 1, BARK.deep)
      .rect(x - reach, y, reach * 2, 1, BARK.shade);
    if (y > top + girth)
      tile
        .rect(x - reach, y, Math.round(reach * 1.3), 1, BARK.base)
        .rect(x - reach, y, Math.ceil(girth / 3), 1, BARK.light);
  }
  for (let furrow = 0; furrow < (girth - 2) * 3; furrow++) {
    const offset = between(random, 2 - girth, girth - 1);
    tile.rect(
      x + offset,
      between(random, top, foot - 7),
      1,
      between(random, 3, 7),
      offset > 1 ? BARK.deep : BARK.shade,
    );
  }
}

const DRY_LEAVES: Ramp = { light: 0xb88458, base: 0x946044, shade: 0x6c443c, deep: 0x48303c };

/** An oak holds its dry leaves all winter, and they hold a thick cap of snow. */
function snowyCrown(tile: Tile, x: number, y: number, radiusX: number, radiusY: number): void {
  foliage(tile, seededRandom(x), x, y, radiusX, radiusY, DRY_LEAVES);
  for (let column = -radiusX - 1; column <= radiusX + 1; column++) {
    const dome = Math.sqrt(1 - (column / (radiusX + 1.5)) ** 2);
    const top = y - Math.round((radiusY + 2) * dome);
    const depth = Math.round(radiusY * dome * (0.7 + 0.25 * Math.abs(Math.sin(column * 0.4)))) + 1;
    tile
      .rect(x + column, top, 1, depth + 1, SNOW.deep)
      .rect(x + column, top, 1, depth, SNOW.shade)
      .rect(x + column, top, 1, depth - 1 - Math.max(0, column >> 2), SNOW.light);
  }
}

/** A wide tree whose crown is several masses of leaves. */
export function oak(tile: Tile, x: number, foot: number, height: number): void {
  const random = seededRandom(x);
  const scaled = (share: number): number => Math.round(height * share);
  const girth = Math.max(1, scaled(0.085));
  for (const side of [-1, 1]) {
    for (let strand = 0; strand < girth; strand += 2) {
      tile.line(
        x,
        foot - scaled(0.36) - strand,
        x + side * scaled(0.3),
        foot - scaled(0.6) - (strand >> 1),
        BARK.shade,
      );
      tile.line(
        x,
        foot - scaled(0.36) - strand - 1,
        x + side * scaled(0.3),
        foot - scaled(0.6) - (strand >> 1),
        BARK.shade,
      );
    }
  }
  trunk(tile, random, x, foot - scaled(0.66), foot, girth);
  for (const [across, up, wide, tall] of [
    [0, 0.8, 0.33, 0.2],
    [0.3, 0.68, 0.21, 0.14],
    [-0.3, 0.69, 0.22, 0.15],
  ] as const) {
    const mass = [x + scaled(across), foot - scaled(up), scaled(wide), scaled(tall)] as const;
    if (isWinter(tile)) snowyCrown(tile, ...mass);
    else crown(tile, ...mass, OAK_LEAVES, x);
  }
}

export function birch(tile: Tile, x: number, foot: number, height: number): void {
  const random = seededRandom(x);
  const girth = height > 30 ? 3 : 2;
  const radius = Math.round(height * 0.19);
  tile
    .rect(x, foot - height + radius, girth, height - radius + 1, 0xfff3dc)
    .rect(x + girth - 1, foot - height + radius, 1, height - radius + 1, 0xd2c4b4);
  for (let y = foot - 1; y > foot - height + radius; y -= between(random, 3, 5)) {
    tile.rect(x + between(random, 0, 1), y, girth - 1, 1, BARK.deep);
  }
  crown(tile, x + 1, foot - height + radius, radius + 1, radius + 1, BIRCH_LEAVES, 2);
  if (height > 30)
    crown(
      tile,
      x + (x % 2 ? 5 : -4),
      foot - height + radius * 2 + 2,
      radius - 2,
      radius - 3,
      BIRCH_LEAVES,
      2,
    );
}

export const TREEHOUSE = `
  ..............TT..............
  ............TTttTT............
  ..........TTtttTttTT..........
  ........TTtttTTkTTttTT........
  ......TTtttTTkkskkTTttTT......
  ....TTtttTTkkssksskkTTttTT....
  ..TTtttTTkkssskgkssskkTTttTT..
  .TTTTTTkkLLLLkgGgkLLLLkkTTTTT.
  .....kOOOOOOOOkkkOOOOOOOk.....
  .....kooooooooooooooooook.....
  .....kLLkkkkkkkLLLkkkkLLk.....
  .....kOOkGgkggkOOkGGggkOk.....
  .....kookggkggkookGgggkok.....
  .....kLLkkkkkkkLLkggggkLk.....
  LLLLLLOOkggkggkOOkggggkOLLLLLL
  o.o.okookkkkkkkookggggkoko.o.o
  o.o.okLLLLLLLLLLLkggggkLko.o.o
  o.o.okOOOOOOOOOOOkggggkOko.o.o
  LLLLLLLLLLLLLLLLLLLLLLLLLLLLLL
  ssssssssssssssssssssssssssssss
  ....ks..............L...L.....
  .....ks.............LOOOL.....
  ......ks............L...L.....
  .......ks...........L...L.....
  ........ks..........LOOOL.....
  ....................L...L.....
  ....................L...L.....
  ....................LOOOL.....
  ....................L...L.....
  ....................L...L.....
  ....................LOOOL.....
  ....................L...L.....
  ....................L...L.....
  ....................LOOOL.....
  ....................L...L.....
  ....................L...L.....
  ....................LOOOL.....
  ....................L...L.....`;

export const SMALL_TREEHOUSE = `
  .....tT.....
  ...tttTTT...
  .tttkkkkTTT.
  ..kLLLLLLk..
  ..kGgOOggk..
  ..kggLLggk..
  LLLLLLLLLLLL
  ..s.....L.L.
  ........LLL.
  ........L.L.
  ........LLL.
  ........L.L.`;

export const TOADSTOOLS = `
  ....rrrrr.........
  ..rrddrrrrq.......
  .rrrddrrrdrq......
  rdrrrrrrrrrqq.....
  rrrrrrddrrqqq.....
  .qqqqqqqqqqq..rr..
  ....mmmmm...rdrrq.
  .....wwm...rrrrdqq
  .....wwm....qqqqq.
  ....wwwm.....wm...
  ...vwwwmv...vwmu..`;

export const SMALL_TOADSTOOL = `
  .rrr.
  rdrrq
  qqqqq
  ..w..
  ..w..`;

export const FERN = `
  .....V.......
  .VV..Vv..VV..
  V.vV.Vv.Vv.v.
  ...vVVvVvu...
  .VVuvVvvu.vv.
  V.vvuvvuvvu.u
  ....uvuuu....`;

export const FALLEN_LOG = `
  ........s....r........
  ...VVvv.os..qwq.VVv...
  ..LLVvvvvvOOOOOVvvvuO.
  .LkkLovuoooooooovuooos
  .LkkLooosssoooooooooos
  .LkkLsoooooossssooosss
  ..LLsssssssssssssssss.`;

export const OWL = `
  L.....L|L.....L|L.....L|L.....L
  OLLLLLO|OLLLLLO|OLLLLLO|OLLLLLO
  eeeLeee|eeeLeee|eeeLeee|OOOLOOO
  ekeLeke|ekeLeke|keeLkee|kkkLkkk
  OOOtOOO|OOOtOOO|OOOtOOO|OOOtOOO
  oLwLwLo|oLwLwLo|oLwLwLo|oLwLwLo
  oLLwLLo|oLLwLLo|oLLwLLo|oLLwLLo
  .oLLLo.|.oLLLo.|.oLLLo.|.oLLLo.
  ..t.t..|..t.t..|..t.t..|..t.t..`;

export const STAG = `
  w..w....w..w..........|......................
  .w.w....w.w...........|......................
  ..ww.w.www............|......................
  ....ww.w..............|......................
  ..oO.w.w.Oo...........|......................
  ...oLLLLOo............|......................
  ...LkLLLO.............|......................
  .LLLLLLOO.............|......................
  kwwLLLOOO.............|......................
  .wwwwLOOO.............|......................
  ....wwLOOLLLLLLLLL..w.|.........LLLLLLLLL....
  ....wwLLLLwLLLwLLLLww.|w.w....LLLLwLLwLLLLww.
  ....wwOLLLLLwLLLwLOw..|.ww.o.LLLLLLLwLLwLOww.
  .....wOOOOOOOOOOOOOo..|w.wLLLLLOOOOOOOOOOOo..
  ......OOOooooooOOOOo..|.wLLLLOOOOoooooOOOOo..
  ......OOswwwwwssOOo...|..LkLOwwOOwwwwssOOo...
  ......Oo.s....s..Oo...|..LLLw.Oos....s..Oo...
  ......O..s....s...Oo..|..LLw..O.s....s...Oo..
  ......O..s.....s..O...|..Lw...O.s.....s..O...
  ......o..s.....s..o...|..kw...o.s.....s..o...
  ......k..k.....k..k...|.......k.k.....k..k...`;

export const SMALL_STAG = `
  w..w.......|...........
  .ww........|...........
  .LLo.......|...........
  kLLO.......|...........
  ..wLLLLLLw.|w..LLLLLL.w
  ..wOOwOOOO.|.wLLOwOOOOw
  ...OooooOO.|.LLOooooOO.
  ...Os...sO.|.L.Os...sO.
  ...kk...kk.|.k.kk...kk.`;
