// A badge is a medal on a ribbon, and a rank a banner. Both bear an emblem in the signposts' paints.
import type { BadgeId } from '@core/achievements';
import type { Rank } from '@core/streaks';
import { centred, EMBLEM_ROWS } from '@/world/motifs/emblem';
import { KIND_EMBLEMS } from '@/world/motifs/emblems/kinds';
import { inked, painted, PAINTS } from '@/world/motifs/paints';
import { BOARD } from '@/world/motifs/signpost';
import { channels, mix, ramp, rgb, type Colour } from '@/world/pixels/colour';
import { Pixels } from '@/world/pixels/Pixels';

export type AwardId = BadgeId | Rank['id'];

const METALS = { bronze: 0xd08a4c, silver: 0xb4bfd6, gold: 0xf5bd2c };

const SPARK = `
  ....r...
  ...rr...
  ..rror..
  .rroorr.
  .royyor.
  rroyyorr
  royyfyor
  .royfyr.
  ..rrrr..`;
const FLAME = `
  .....r......
  .....rr.....
  ....rrr.....
  ...rrorr..r.
  .r.rroorr.r.
  .rrroooorrrr
  rrrooyyoorrr
  rrooyyyyoorr
  rrooyyfyyorr
  rroyyfffyorr
  .rooyfffyor.
  .rroyfffyrr.
  ...rrrrrr...`;
const MOON = `
  ....yyyy.......
  ..yyyyY.....b..
  .yyyyY.....bcb.
  .yfyyY......b..
  yyfyY..........
  yyyyY..........
  yyyyY....b.....
  yyyyyY.........
  yyyyyyY......y.
  .yyyyyyYY..yyY.
  .YyyyyyyyyyyY..
  ..YYyyyyyyYY...
  ....YYYYYY.....`;
const HOURGLASS = `
  nnnnnnnnnn
  NNNNNNNNNN
  .cwcccccc.
  .cwyyyyyc.
  ..cyyyYc..
  ...cyYc...
  ....yc....
  ...ccyc...
  ..cwcycc..
  .cwcyyycc.
  .cyyyyyYc.
  nnnnnnnnnn
  NNNNNNNNNN`;
const FOUR_SEASONS = `
  ....pppggg....
  ..pppPpglggg..
  .pwpppPggggGg.
  pppPpppgglgggG
  pppppwpggggGgG
  wwewwwwooyoooO
  wwwwwewoooorOO
  .ewwwwwoyoooO.
  ..eeweNNoOOO..
  ......NN......
  ......nN......
  ......nN......
  ....nnnNNN....`;
const SPROUT = `
  .........lll.
  .lll....llgg.
  llggg..lgggG.
  .gggGg.ggGG..
  ..GGGGgGG....
  ......g......
  ......g......
  ......g......
  ...nnnnnnn...
  .nnntnnnnNnn.
  NNNNNNNNNNNNN`;
const COMPASS = `
  ....yyyyyy....
  ..yyYwwwwYyy..
  .yYwwwwwwwwYY.
  .ywwwwwwwrrwY.
  yYwwwwwrrrrwYY
  ywwwwwrrrrwwwY
  ywwwwbkrrrwwwY
  ywwwbbbkrwwwwY
  ywwwbbbbwwwwwY
  yYwbbbbwwwwwYY
  .ywbbwwwwwwwY.
  .YYwwwwwwwwYY.
  ..YYYwwwwYYY..
  ....YYYYYY....`;
const QUILL = `
  ..........wwww
  ........wwwwew
  .......wwwwewe
  ......wwwwewe.
  ......wwwewee.
  .....wwwewee..
  .....wweeee...
  .....wee......
  ....e.........
  ..kkkk........
  .BBBBBB.......
  BbcBBBBB......
  BbBBBBBB......
  BBBBBBBB......`;
const CROWN = `
  .......w.......
  .w....yyy....w.
  yyy...yyy...yyy
  .yy..yyyyY..yY.
  .yyy.yfyyY.yyY.
  .yfyyyyyyyyyyY.
  .yfyyyyyyyyyyY.
  .yyyyyyyyyyyYY.
  .YYYYYYYYYYYYY.
  .ybbyyrrryyggY.
  .yyyyyyyyyyyYY.`;

const BADGES: Record<BadgeId, [emblem: string, metal: keyof typeof METALS, ribbon: Colour]> = {
  text: [KIND_EMBLEMS.text, 'bronze', PAINTS.b],
  voice: [KIND_EMBLEMS.voice, 'bronze', PAINTS.g],
  video: [KIND_EMBLEMS.video, 'bronze', PAINTS.r],
  photo: [KIND_EMBLEMS.photo, 'bronze', PAINTS.P],
  song: [EMBLEM_ROWS.music, 'bronze', PAINTS.o],
  capsule: [KIND_EMBLEMS.capsule, 'silver', PAINTS.V],
  streak3: [SPARK, 'bronze', PAINTS.r],
  streak7: [FLAME, 'silver', PAINTS.r],
  streak30: [MOON, 'silver', PAINTS.B],
  streak100: [EMBLEM_ROWS.walk, 'gold', PAINTS.G],
  streak365: [EMBLEM_ROWS.sun, 'gold', PAINTS.r],
  lookBack: [HOURGLASS, 'bronze', PAINTS.V],
  everyMonth: [FOUR_SEASONS, 'gold', PAINTS.b],
};

const RANK_BANNERS: Record<Rank['id'], [emblem: string, cloth: Colour]> = {
  novice: [SPROUT, 0xcfeab0],
  explorer: [COMPASS, PAINTS.g],
  storyteller: [EMBLEM_ROWS.book, PAINTS.b],
  chronicler: [QUILL, PAINTS.v],
  legend: [CROWN, PAINTS.r],
};

export const isRank = (id: AwardId): id is Rank['id'] => id in RANK_BANNERS;

const SIZE = [29, 36] as const;
const emblemOf = (rows: string): Pixels => centred(painted(rows));

function drawMedal(id: BadgeId): Pixels {
  const [rows, metal, ribbon] = BADGES[id];
  const [rim, cloth] = [ramp(METALS[metal]), ramp(ribbon)];
  const medal = new Pixels(...SIZE);
  for (let y = 0; y < 10; y++) {
    const inwards = y >> 1;
    medal.rect(4 + inwards, y, 8, 1, cloth.base).rect(7 + inwards, y, 2, 1, PAINTS.w);
    medal.rect(17 - inwards, y, 8, 1, cloth.shade).rect(20 - inwards, y, 2, 1, PAINTS.e);
  }
  medal
    .oval(14, 21, 14, 14, rim.shade)
    .oval(13, 20, 13, 13, rim.light)
    .oval(14, 21, 13, 13, rim.base);
  return inked(medal.oval(14, 21, 11, 11, BOARD).draw(5, 12, emblemOf(rows)));
}

function drawBanner(id: Rank['id']): Pixels {
  const [rows, colour] = RANK_BANNERS[id];
  const cloth = ramp(colour);
  const banner = new Pixels(...SIZE);
  for (let x = 2; x < 27; x++) {
    const foot = 35 - (Math.abs(x - 14) >> 1);
    const shade = x < 4 ? cloth.light : x > 24 ? cloth.shade : cloth.base;
    banner.rect(x, 2, 1, foot - 1, shade).rect(x, foot - 1, 1, 2, PAINTS.y);
  }
  banner.rect(0, 0, 29, 2, PAINTS.n).rect(0, 0, 29, 1, PAINTS.t).rect(2, 2, 25, 1, cloth.shade);
  // One stud for each rank above the first.
  const studs = Object.keys(RANK_BANNERS).indexOf(id);
  for (let stud = 0; stud < studs; stud++)
    banner.rect(15 - studs * 2 + stud * 4, 25, 2, 2, PAINTS.w);
  return inked(banner.draw(5, 5, emblemOf(rows)));
}

function unlit(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  const grey = 0.3 * red + 0.55 * green + 0.15 * blue;
  return mix(rgb(grey, grey, grey), PAINTS.s, 0.55);
}

export function drawAward(id: AwardId, isEarned: boolean): Pixels {
  const award = isRank(id) ? drawBanner(id) : drawMedal(id);
  return isEarned ? award : award.recoloured(unlit);
}
