// One small thing for each season, to stand beside a path.
import type { Season } from '@core/seasons';
import { glow } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import { stand } from './drawing';
import { GRASS } from './ground';
import { BLOSSOM, GINKGO, MAPLE, SNOW } from './seasonal';
import { BARK } from './trees';

const PALETTE = {
  W: SNOW.light,
  n: SNOW.base,
  m: SNOW.shade,
  M: SNOW.deep,
  K: 0x2e3350,
  k: BARK.deep,
  b: BARK.light,
  B: BARK.base,
  r: 0xe4503c,
  q: MAPLE.shade,
  o: MAPLE.base,
  O: MAPLE.light,
  y: GINKGO.base,
  Y: GINKGO.light,
  p: BLOSSOM.shade,
  P: BLOSSOM.light,
  v: GRASS.shade,
  u: GRASS.deep,
};

/** `e` is where a pumpkin is carved, which shows only when its candle is lit. */
const BY_DAY = { ...PALETTE, e: PALETTE.O };
const BY_NIGHT = {
  ...Object.fromEntries(Object.entries(PALETTE).map(([letter, day]) => [letter, starlit(day)])),
  y: glow(0xd8a840),
  Y: glow(0xe8cc68),
  e: glow(0xfff4a0),
};

const PROPS: Record<Season, string> = {
  spring: `
    ......y.y..........
    .r.r..yYy..p.p.....
    .rrr..yyy..pPp.r.r.
    .rrr...u...ppp.rrr.
    ..u..v.u.v..u..rrr.
    v.u.v.vuv.v.u.v.u.v
    .vuvv.vuv.vvuv.vuv.
    bbbbbbbbbbbbbbbbbbb
    .BBBBBBBBBBBBBBBBk.
    .BbbbbbbbbbbbbbbBk.
    .kkkkkkkkkkkkkkkkk.`,
  summer: `
    ..YyYyY............
    .yYYYYYy...........
    YYYoooYYY..YyYyY...
    yYoBBBoYy.yYYYYYy..
    YYoBkBoYYYYYoooYYY.
    yYYoooYYyyYoBBBoYy.
    .YyYYYyY.YYoBkBoYY.
    ..yYyYy..yYYoooYYy.
    ....u.....YyYYYyY..
    .vv.u......yYyYy...
    .vvvu.vv.....u.....
    ...vuvvv..vv.u.....
    ....uv....vvvu.vv..
    .vv.u.......vuvvv..
    ..vvu........uv....
    ....u........u.....
    ..vvuv.....vvuv....`,
  autumn: `
    ......uv...........
    ......u............
    ...oOOqOoq.........
    ..oOOoOOoqq....u...
    .oOeeoOeeqoq.yYYyo.
    .oOOoOOOoqoqyYYyYyo
    .oOeoeeoeqoqyYyyYyo
    ..ooeeeeqqqqyyyoyoo
    yo.qqqqqqqoy.ooooo.`,
  winter: `
    .....KKKK......
    .....KKKK......
    .....rrrr......
    ...KKKKKKKK....
    ....MWWWnm.....
    ...MWKWKWnm....
    ..oooWWWWnm....
    ...MWWWWnnm..k.
    k...rrrrrq...kk
    .k.MWWWrqnm.k..
    ..kWWKWrqnnk...
    ..MWWWWrWnnm...
    ...MWKWWnnm....
    ..MWWWWWWnnm...
    .MWWWKWWWnnmm..
    .MWWWWWWnnnmm..
    .MnWWWWnnnmmM..
    ..MmmmmmmmmM...`,
};

const SMALL_PROPS: Record<Season, string> = {
  spring: 'r.y.p.r r.y.p.r u.u.u.u bbbbbbb .BBBBB.',
  summer: '.y..... yky..y. .y..yky .uv..y. vu..vu. .u...u.',
  autumn: '..u.... .OOo... OOooqYy .oqq.yo',
  winter: '..KK.. .KKKK. oWKnM. .rrrq. MWWrnM MWWWnM .MmmM.',
};

/** Tulips, sunflowers, pumpkins or a snowman at each of `spots`, in the size that suits the tile. */
export function seasonProps(tile: Tile, foot: number, spots: readonly number[]): void {
  const drawing = (tile.height > STRIP.height ? PROPS : SMALL_PROPS)[tile.season];
  for (const x of spots) stand(tile, x, foot, drawing, tile.night ? BY_NIGHT : BY_DAY);
}
