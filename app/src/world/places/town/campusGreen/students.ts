// What the students do on the lawn in each season.
import type { Season } from '@core/seasons';
import { outlined } from '../../../figures/ink';
import { sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { GINKGO, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { groundShadow } from '../grounds';
import { byWindowLight } from '../street';
import { resident } from '../townsfolk';
import { GILT, MAROON } from './stonework';

const COLOURS = {
  k: 0x343058,
  K: 0x504c84,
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

const BOOK_PILE = '......... ..nnnnn.. ..nwwww.. .mmmmmm.. .wwwwwm.. ..yyyyyy. ..ywwwww. .........';

const TOSSED_CAP =
  '........... ......KKK.. ...KKKKKKK. .kkKKKkk.y. ...kkkkk.y. ...kkk..... ...........';

const LEAF_PILE = `
  .....................
  ......o..ll..l.l.....
  ....Oooolllooollo....
  ...OOoollooooollll...
  ..OOOOoooOOolloooll..
  ..dOOooOOOooooOoooo..
  .ddOOOOOdOOOooOOOool.
  .dddddOddddOOOOdOOOO.
  .....................`;

const SNOW_SCHOLAR = `
  ...............
  .....KKKKK.....
  ...kkkKKKKKK...
  .....kkkkk.y...
  ....sswwwwwy...
  ....skwwkww....
  ..oooowwwww....
  ....sswwwww....
  .....sswww.....
  ....mmymmym....
  ...Ssswwwmmw...
  ..Sssswkwyyww..
  ..Ssswwwwmmww..
  ..Ssswwkwwwww..
  ..SSsswwwwwww..
  ..SSssswwwwws..
  ...SSSssssss...
  ...............`;

function prop(tile: Tile, x: number, foot: number, drawing: string): void {
  const picture = under(byWindowLight, tile.night, outlined(sprite(drawing, COLOURS)));
  tile.draw(x - (picture.width >> 1), foot - picture.height + 1, picture);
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
    resident(tile, x + 10, foot + 1, { look: 'blonde', pose: 'cheering', facesLeft: true });
    prop(tile, x + 11, foot - 18, TOSSED_CAP);
  },
  autumn: (tile, x, foot) => {
    resident(tile, x + 10, foot - 1, { look: 'dark', pose: 'waving', facesLeft: true });
    prop(tile, x + 9, foot + 1, LEAF_PILE);
    resident(tile, x - 8, foot + 1, { look: 'blonde', pose: 'books' });
  },
  winter: (tile, x, foot) => {
    groundShadow(tile, x + 4, foot, 10, 2);
    prop(tile, x + 10, foot, SNOW_SCHOLAR);
    resident(tile, x - 5, foot, { look: 'ginger', pose: 'waving' });
  },
};
