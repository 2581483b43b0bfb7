// Who works here. They sit at their screens or meet behind glass, unlike the user's people.
import type { Season } from '@core/seasons';
import { glow, mix, ramp, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import { outlined } from '../../terrain/carving';
import { sprite, stand } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { salesChart } from './fittings';
import { SWIVEL_CHAIR } from './furniture';
import { IRON, OFFICE } from './paints';

/** `f` is skin, `a` hair and `j` the season's top. Capitals and `z` are their other tones. */
const WITH_A_BUN = `
  ...aAA.........
  ..zaaAa........
  ..zzayaAAA.....
  ...zyaaaAAAa...
  ...zaaaaaaaaa..
  ...zaaaaaafff..
  ...zaaaafffkf..
  ...zzaaFfffkff.
  ....zzaFfffff..
  ......FFFfff...
  .....WWWWW.....
  ...Jjjjjjjjj...
  ..JJjjjjjjjjjff
  ..JJjjjjjjJJJFF
  ..JJjjjjjjJ....
  ..JJjjjjjjJJ...
  ...JJJJJJJJJ...
  ....JJJJJJJ....
  ....JJJJJJJ....`;

const IN_HEADPHONES = `
  .....aaWWa.....
  ...aaaAWWAaa...
  ..aaaaaWWaaaz..
  ..fffaaWWaaaz..
  ..fkffRrrraaz..
  .ffkffRrrraaz..
  ..ffffRRRRazz..
  ..ffffFFzzzz...
  ...FFFFFFF.....
  .....WWWWW.....
  ...jjjjjjjjj...
  ffjjjjjjjjjjj..
  FFJJJjjjjjjjj..
  ....Jjjjjjjjj..
  ...JJjjjjjjjJ..
  ...JJJJJJJJJ...
  ....JJJJJJJ....
  ....JJJJJJJ....`;

const TOPS: Record<Season, readonly Colour[]> = {
  spring: [0xffb0c8, 0xc8e880],
  summer: [0xffe070, 0xff8c6c],
  autumn: [0xf4b840, 0xe07840],
  winter: [0xf4ecdc, 0xe04848],
};

const STAFF = [
  { drawing: WITH_A_BUN, skin: 0xf8cca4, hair: 0xa85838 },
  { drawing: IN_HEADPHONES, skin: 0xc88c60, hair: 0x5c4050 },
] as const;

/** On a swivel chair, 15 wide. */
export function colleague(tile: Tile, who: 0 | 1, x: number, foot: number): void {
  const { drawing, skin, hair } = STAFF[who];
  const [top, locks] = [ramp(TOPS[tile.season][who]!), ramp(hair)];
  const figure = sprite(drawing, {
    ...OFFICE,
    f: skin,
    F: mix(skin, 0x903848, 0.25),
    a: hair,
    A: locks.light,
    z: locks.deep,
    j: top.base,
    J: top.shade,
  });
  tile.draw(x - 1, foot - 6 - figure.height, outlined(figure, OFFICE.k, 0.7));
  stand(tile, x + 1, foot, SWIVEL_CHAIR, OFFICE);
}

const PRESENTING = `
  n.................
  .n........nnnn....
  ..n......nnnnnnn..
  ...n....nnnnnnnn..
  ....n....nnnnnnn..
  ....nn..nnnnnnnn..
  ....nnn..nnnnnnn..
  .....nn..nnnnnn...
  .....nnn...nnn....
  ......nnnnnWWnnn..
  .......nnnnWWnnnn.
  .........nnWnnnnnn
  .........nnWnnn.nn
  .........nnnnnn.nn
  .........nnnnnnnn.
  .........nnnnnnn..
  .........nnnnnn...
  .........nnnnnn...
  .........nnnnnn...
  .........nnnnnn...`;

const LISTENING = `
  .............................nn
  ..nnn........................nn
  .nnnnn.................nnnn..nn
  ..nnnnnnn.............nnnnnn.nn
  ...nnnnnnn...........nnnnnnn.nn
  ...nnnnnnn...........nnnnnnn.nn
  ...nnnnnnnn..........nnnnnnn.nn
  ...nnnnnnn............nnnnn.nnn
  ....nnnnn..............nnn.nnn.
  .....nnn.............nnnnnnnn..
  ...nnnnnnn..........nnnnnnnn...
  ..nnnnnnnnn...nn...nnnnnnnnn...
  ..nnnnnnnnnn.nn....nnnnnnnnn...
  ..nnnnnnnnnnnnnnn..nnnnnnnnn...`;

/** A glass room, 62 wide, whose lower panes are frosted. */
export function meetingRoom(tile: Tile, x: number, top: number, floor: number): void {
  const [wall, gleam, frost, figure] = tile.night
    ? [0xf4bc74, 0xffd894, 0xc89068, 0x7c4c50]
    : [0xb4d8d8, 0xd0ece4, 0x98bcc4, 0x587c98];
  const height = floor - top;
  const room = new Pixels(62, height).rect(0, 0, 62, height, wall);
  const table = height - 15;
  for (const lamp of [15, 46])
    for (let row = 0; row < 14; row++)
      room.rect(lamp - 5 - (row >> 1), 9 + row, 11 + (row >> 1) * 2, 1, gleam);
  for (const lamp of [15, 46]) room.rect(lamp - 5, 8, 11, 2, OFFICE.W);
  room.rect(0, 0, 62, 8, frost);
  salesChart(room, 17, table - 35);
  stand(room, 39, table - 1, PRESENTING, { n: figure, W: wall });
  stand(room, 3, table - 1, LISTENING, { n: figure });
  room
    .rect(0, table, 62, 15, frost)
    .rect(0, table, 62, 1, gleam)
    .rect(0, table + 2, 62, 1, wall);
  for (const left of [10, 14, 44]) room.line(left, height - 3, left + 7, table + 5, wall);
  tile.draw(x, top, room.recoloured(glow));
  for (const post of [-1, 62]) tile.rect(x + post, top, 1, height, IRON);
  for (const post of [15, 31, 46]) tile.rect(x + post, top, 1, 7, IRON);
  tile
    .rect(x - 1, top - 1, 64, 2, IRON)
    .rect(x, top + 7, 62, 1, IRON)
    .rect(x, floor - 1, 62, 1, OFFICE.i);
}
