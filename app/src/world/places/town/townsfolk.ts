// The people who live in the middle distance, a little over half a walker's height.
import { outlined } from '../../figures/ink';
import { mix, ramp } from '../../pixels/colour';
import { Pixels, type Palette } from '../../pixels/Pixels';
import { rowsOf } from '../terrain/drawing';
import { under } from '../terrain/lights';
import { isWinter } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { groundShadow } from './grounds';
import { byWindowLight } from './street';

const HEADS = {
  cropped: '..hhhh.. .hhhHHh. hhhhhhhh hhhsshsh hhsesses hSsesses .Sbssss.',
  bobbed: '..hhhh.. .hhhHHh. hhhhhhhh hhhhsshh hhsesses hhsesses hhbssssh hhh....h',
  bun: '.hH..... .hhhhh.. .hhhHHh. hhhhhhhh hhsssssh hhsesses hSsesses .Sbssss.',
  capped: '..cccc.. .Cccccc. .yyyyyy. hhsssssh hhsesses hSsesses .Sbssss.',
  graduate: '..KKKKK.. kkkkKKKKK y.kkkkk.. yhhssssh. yhsesses. hSsesses. .Sbssss..',
} as const;

/** Each body is 14 wide. Its head sits on columns 3 to 10, and the rows above `neck` are beside it. */
const BODIES = {
  popcorn: {
    neck: 1,
    rows: `
      ...........yw.
      .....Cccc.wywy
      ....Ccccccrwrw
      ....CcCcccrwrw
      ....CCssccswr.
      ....CCCccc....
      .....tt.tt....
      .....tt.tt....
      .....kk.kkk...`,
  },
  waving: {
    neck: 3,
    rows: `
      ss............
      ss............
      .cc...........
      ..ccCccwcc....
      ....Cccyccc...
      ....CcccccC...
      ....Cccyccs...
      ....CCcccc....
      .....tt.tt....
      .....tt.tt....
      ....kkk.kkk...`,
  },
  books: {
    neck: 0,
    rows: `
      ..rrrCccc.....
      .rrrCcccnnnn..
      .rrrCcCcnwwn..
      .yyrCcCcnnnn..
      .rrrCCsssnns..
      ....CCcccc....
      ....ttttttt...
      ....tt...tt...
      ...tt.....tt..
      ...kkk....kkk.`,
  },
  reading: {
    neck: 0,
    rows: `
      .....Cccwww.www
      ....Ccccnwwwwwn
      ....CcCcnnnwnnn
      ....CCsssnnnnns
      ....Ctttttttt.k
      ....tttttttttkk`,
  },
  gown: {
    neck: 0,
    rows: `
      ....kywwyK..w.
      ...kkyKKyKK.w.
      ..kkkyKKyKKKr.
      ..kkkyKKyKKss.
      ..sskyKKyK..w.
      ....kkKKKK....
      ...kkkKkKKK...
      ...kkkKkKKK...
      .....t..t.....
      .....kk.kk....`,
  },
  cheering: {
    neck: 4,
    rows: `
      ss..........ss
      ss..........ss
      kk..........KK
      kkk........KKK
      .kkkkywwyKKKK.
      ..kkkyKKyKKK..
      ....kyKKyK....
      ....kyKKyK....
      ....kkKKKK....
      ...kkkKkKKK...
      ...kkkKkKKK...
      ....t....t....
      ...kk....kk...`,
  },
} as const;

const LOOKS = {
  usher: ['capped', 0x3a2838, 0xf0b890, 0x3c78c8],
  blonde: ['bobbed', 0xe8b048, 0xffd0b0, 0x38a898],
  ginger: ['cropped', 0xb85430, 0xffd0b0, 0xffc83c],
  bun: ['bun', 0x382838, 0xc08458, 0xf078a0],
  dark: ['cropped', 0x382838, 0xd09868, 0x4890e0],
  graduate: ['graduate', 0x804830, 0xf0b890, 0x4890e0],
} as const;

export interface Resident {
  look: keyof typeof LOOKS;
  pose: keyof typeof BODIES;
  facesLeft?: boolean;
}

function coloursOf(look: Resident['look']): Palette {
  const [, h, s, c] = LOOKS[look];
  return {
    h,
    H: ramp(h).light,
    s,
    S: mix(s, 0xa04848, 0.3),
    b: mix(s, 0xf05868, 0.4),
    e: 0x281c30,
    c,
    C: ramp(c).shade,
    t: 0x485488,
    k: 0x343058,
    K: 0x504c84,
    w: 0xfffaf0,
    y: 0xffc83c,
    r: 0xe4503c,
    n: 0xa02848,
  };
}

/** Stands someone on row `foot`, centred on column `x`. All wear scarves in winter. */
export function resident(tile: Tile, x: number, foot: number, who: Resident): void {
  const [colours, { neck, rows }] = [coloursOf(who.look), BODIES[who.pose]];
  const [kind] = LOOKS[who.look];
  const [head, body] = [rowsOf(HEADS[kind]), rowsOf(rows)];
  const collar = 9;
  const figure = new Pixels(17, collar + body.length - neck + 1);
  figure.stamp(1, collar - neck, body, colours);
  if (isWinter(tile)) figure.stamp(5, collar, ['xxxxxx', '.x....', '.x....'], { x: colours.r! });
  figure.stamp(4, collar - (kind === 'bun' ? 8 : 7), head, colours);
  const inked = outlined(who.facesLeft ? figure.mirrored() : figure);
  groundShadow(tile, x - 5, foot, 9, 2);
  tile.draw(
    x - (inked.width >> 1),
    foot - inked.height + 1,
    under(byWindowLight, tile.night, inked),
  );
}
