// What the staff hang up and bring in for each season.
import type { Season } from '@core/seasons';
import { glow } from '../../../pixels/colour';
import { rowsOf, stand } from '../../terrain/drawing';
import { BLOSSOM, GINKGO, MAPLE } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { OFFICE } from './paints';

const SWAG = 32;

const GARLANDS: Record<Season, { cord: number; charm: string; colours: number[] }> = {
  spring: {
    cord: 0x72bc58,
    charm: '.aaa. aawaa .aaa. .a.a.',
    colours: [BLOSSOM.shade, BLOSSOM.base],
  },
  summer: {
    cord: 0x566285,
    charm: 'aaaaa aaaaa .aaa. .aaa. ..a..',
    colours: [0xe4503c, 0xffcd3c, 0x3f84d8, 0x38b0a0],
  },
  autumn: {
    cord: 0x8a5a3a,
    charm: '..a.. aaaaa .aaa. aaaaa ..a..',
    colours: [MAPLE.base, MAPLE.shade, GINKGO.base],
  },
  winter: {
    cord: 0x2f7a50,
    charm: '..a.. .awa. .aaa. ..a..',
    colours: [0xff5a5a, 0xffd36b, 0x6fd8ff].map(glow),
  },
};

export function garland(tile: Tile, left: number, width: number, y: number): void {
  const { cord, charm, colours } = GARLANDS[tile.season];
  const rows = rowsOf(charm);
  const rowAt = (x: number): number => y + Math.round(4 * Math.sin(((x % SWAG) / SWAG) * Math.PI));
  for (let x = 0; x < width; x++)
    tile.rect(left + x, rowAt(x), 1, tile.season === 'winter' ? 2 : 1, cord);
  for (let x = 4; x < width; x += 8)
    tile.stamp(left + x - 2, rowAt(x) + 1, rows, {
      a: colours[(x >> 3) % colours.length]!,
      w: 0xfff4c2,
    });
}

/** Cherry boughs, a fan, a carved pumpkin and a little tree. */
const CENTREPIECES: Record<Season, string> = {
  spring: `
    ........pW...
    .pW....pWpp..
    pWpp.p..Dp...
    .pD.pWp.D..pW
    ...D.pD.D.pWp
    pW..D.DD.D.p.
    Wpp..DDDD....
    .p.DD.DD.....
    .....cWc.....
    ......c......
    .....bcc.....
    ....bbcWc....
    ....Bbccc....
    .....Bbb.....`,
  summer: `
    ...iiiii...rr
    ..isbbssi.r..
    .issbbbssi...
    .ibssWsbbi.rr
    .ibbWWWbbi...
    .ibbsWssbi.r.
    .issbbbssi..r
    ..issbbsi....
    ...iiiii.....
    .....B.......
    .....B.......
    ...BBbbb.....`,
  autumn: `
    .......hg....
    ......hh.....
    ...oooDoyy...
    .RooRooooRoy.
    RooLooooLoooy
    RoLLLooLLLooy
    RoooooooooRoo
    RoLoLLLLoLooo
    RRoLLoLLLooo.
    .RRoRRooRRo..`,
  winter: `
    ......y......
    .....yLy.....
    ......g......
    .....hgG.....
    ....hrggG....
    .....hgL.....
    ....hggGG....
    ...hLgggbG...
    ..hhhgyggGG..
    ....hhggg....
    ...hbgggrG...
    ..hhggLgggG..
    .hrhggggggLG.
    hhhhhyhhhgggG
    .bWb..D..ryr.
    .bWb.RrR.ryr.`,
};

/** 13 wide. */
export function centrepiece(tile: Tile, x: number, foot: number): void {
  stand(tile, x, foot, CENTREPIECES[tile.season], OFFICE);
}
