// What the students do on the lawn in each season.
import type { Season } from '@core/seasons';
import { sprite } from '../../terrain/drawing';
import { GINKGO, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { groundShadow, standOutlined } from '../grounds';
import { byWindowLight } from '../street';
import { resident } from '../townsfolk';
import { GILT, MAROON } from './stonework';

const COLOURS = {
  k: 0x343c80,
  K: 0x4860c0,
  y: GILT,
  m: MAROON,
  n: 0x3c78c8,
  w: SNOW.light,
  s: SNOW.shade,
  S: SNOW.deep,
  r: 0xe4503c,
  l: GINKGO.base,
  o: MAPLE.base,
  O: MAPLE.shade,
  d: MAPLE.deep,
};

const BOOK_PILE = '.nnnnn. .nwwww. mmmmmm. wwwwwm. .yyyyyy .ywwwww';

const LEAF_PILE = `
  .....o..ll..l.l....
  ...Oooolllooollo...
  ..OOoollooooollll..
  .OOOOoooOOolloooll.
  .dOOooOOOooooOoooo.
  ddOOOOOdOOOooOOOool
  dddddOddddOOOOdOOOO`;

const SNOW_SCHOLAR = `
  ....KKKKK....
  ..kkkKKKKKK..
  ....kkkkk.y..
  ...sswwwwwy..
  ...skwwkww...
  .oooowwwww...
  ...sswwwww...
  ....sswww....
  ...mmymmym...
  ..Ssswwwmmw..
  .Sssswkwyyww.
  .Ssswwwwmmww.
  .Ssswwkwwwww.
  .SSsswwwwwww.
  .SSssswwwwws.
  ..SSSssssss..`;

function prop(tile: Tile, x: number, foot: number, drawing: string): void {
  standOutlined(tile, x, foot, sprite(drawing, COLOURS), byWindowLight);
}

/** Reading on the grass, graduation, a leap into the leaves, then a snowman with a degree. */
export const LAWN_EVENTS: Record<Season, (tile: Tile, x: number, foot: number) => void> = {
  spring: (tile, x, foot) => {
    for (let row = 0; row < 6; row++)
      tile.rect(x - 9 - row, foot - 4 + row, 28, 1, row % 5 ? 0xfff0e0 : 0xf08090);
    resident(tile, x - 4, foot - 1, { look: 'bun', pose: 'reading' });
    prop(tile, x + 10, foot - 1, BOOK_PILE);
  },
  summer: (tile, x, foot) => {
    resident(tile, x - 7, foot + 1, { look: 'graduate', pose: 'gown' });
    resident(tile, x + 11, foot - 1, { look: 'fairGraduate', pose: 'cheering', facesLeft: true });
  },
  autumn: (tile, x, foot) => {
    resident(tile, x + 10, foot - 1, { look: 'dark', pose: 'waving', facesLeft: true });
    prop(tile, x + 10, foot + 1, LEAF_PILE);
    resident(tile, x - 9, foot + 2, { look: 'blonde', pose: 'books' });
  },
  winter: (tile, x, foot) => {
    groundShadow(tile, x + 4, foot, 10, 2);
    prop(tile, x + 10, foot, SNOW_SCHOLAR);
    resident(tile, x - 5, foot, { look: 'ginger', pose: 'waving' });
  },
};
