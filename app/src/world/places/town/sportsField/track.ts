// The running track that the walk follows, and what is left beside it.
import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import { contactShade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { verge } from '../../terrain/ground';
import { streaks } from '../../terrain/land';
import { litter, snowbank, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { FLOODLIT } from './floodlights';
import { CLUB } from './paints';

const CINDERS = [0xe88464, 0xdc7058, 0xcc6050, 0xb4504c];
const LANE = 0xf8d4bc;
const HEDGE = { light: 0x58a050, base: 0x38804c, shade: 0x286448, deep: 0x1c4840 };

const BENCH = `
  .wwwwwwwwwwwwwwwwwwwWWWwwwwww.
  .wwwwwwwwwwwwwwwwwwwbbbwwwwww.
  .dddddddddddddddddddWWWdddddd.
  .wwwwWwwWwwwwkkkwwwwWWWwwwwww.
  .dddrrdbbddNbbbbbNddddddddddd.
  ..k.rr.bb..NyyyyyN.........k..
  wwwwwwwwwwwwwwwwwwwwwwwwwwwwww
  dddddddddddddddddddddddddddddd
  ..k........................k..
  ..k........................k..
  .kkk......................kkk.`;

const CONE = '..o.. ..o.. .sWW. .roo. Rrooo';

/** The cup on its podium, the ice-cream cart, the groundsman's barrow, and a supporter made of snow. */
const SEASON_PROPS: Record<Season, string> = {
  spring: `
    ......kkkkkkkkk......
    ......kykyyWkyk......
    .......kYyyyyk.......
    ........kYyyk........
    .........kYk.........
    ......kkkYyykkk......
    ......ksWWWWWWk......
    ......ksWWrWWWk......
    kkkkkkksWrrWWWk......
    ksWWWWksWWrWWWkkkkkkk
    ksWbbWksWWrWWWksWooWk
    ksWbbWksWrrrWWksWooWk
    kkkkkkkkkkkkkkkkkkkkk`,
  summer: `
    ........rWr........
    .....rrWWrWWrr.....
    ...RrrWWrrrWWrrr...
    ..RRrsWWrrrWWWrrr..
    ..R.R.s.r.r.W.r.r..
    .........i.........
    ..pp.....i...cc....
    ..ww.....i...ww....
    .kkkkkkkkkkkkkkk...
    .kWWWWWWWWWWWWWkkkk
    .kppWWppWWppWWpk...
    .kppWWppWWppWWpk...
    .kppWWppWWppWWpk...
    .kkkkkkkkkkkkkkk...
    ..ksk.......ksk....
    ...k.........k.....`,
  autumn: `
    ........w.Y..........
    .....RwYwRwwY........
    ...RRdwRRwYRwwR......
    .kkkkkkkkkkkkkkkk....
    .kbbbbbbbbbbbbbWk....
    ..kbbbbbbbbbbbbkkkwww
    ...kbbbbbbbbbbk......
    .kkkkkkkkkkkkkk......
    kiiik.......k........
    kisik.......k...wY...
    kiiik.......k..RwRwY.
    .kkk.......kk.dRRdRwR`,
  winter: `
    .......y.......
    .....bbbbb.....
    ....NyyyyyN....
    ....isWWWWi....
    d...iskWkWi...d
    dd..isWooWi..dd
    ..d..ybybyb.d..
    ...dibybybyd...
    ...isWWWWbWi...
    ..issWWkWyWWi..
    ..issWWWWbWWi..
    ..issWWkWWWWi..
    ...isssWWWWi...
    ....iiiiiii....`,
};

/** `edges` are the rows of the lines between its lanes, from far to near. */
export function paintLanes(tile: Tile, edges: readonly number[]): void {
  edges.slice(0, -1).forEach((y, lane) => {
    tile
      .rect(0, y, tile.width, edges[lane + 1]! - y, CINDERS[lane]!)
      .rect(0, y, tile.width, 1, lane ? LANE : CLUB.W);
  });
}

const EDGES = [96, 100, 105, 110, 116];

export function paintTrack(tile: Tile, random: Random): void {
  paintLanes(tile, EDGES);
  EDGES.slice(0, -1).forEach((y, lane) => {
    streaks(tile, random, 10, [y + 2, y + 3], [3, 9], [CINDERS[lane ? lane - 1 : 1]!]);
    const start = 26 - lane * 5;
    tile
      .line(start, y, start - 4, EDGES[lane + 1]!, CLUB.W)
      .line(start + 1, y, start - 3, EDGES[lane + 1]!, CLUB.W);
  });
  for (let row = 0; row < 20; row += 2)
    for (let square = 0; square < 3; square++)
      tile.rect(222 + square * 3, 96 + row, 3, 2, (row / 2 + square) % 2 ? CLUB.W : CLUB.k);
  const paints = tile.night
    ? Object.fromEntries(Object.entries(CLUB).map(([letter, colour]) => [letter, FLOODLIT(colour)]))
    : CLUB;
  const hedge = turf(tile, HEDGE);
  tile.rect(0, 116, tile.width, 4, hedge.shade);
  litter(tile, 40, [108, 115]);
  snowbank(tile, 94, 3);
  snowbank(tile, 114, 4);
  verge(tile, random, 5, hedge);
  for (const x of [192, 202]) stand(tile, x, 95, CONE, CLUB);
  contactShade(tile, 110, 98, 9);
  contactShade(tile, 165, 98, 14);
  stand(tile, 100, 98, SEASON_PROPS[tile.season], paints);
  stand(tile, 150, 98, BENCH, paints);
}
