// The people who live in the middle distance, a little over half a walker's height.
import { mix, ramp } from '../../pixels/colour';
import { Pixels, type Palette } from '../../pixels/Pixels';
import { rowsOf } from '../terrain/drawing';
import { isWinter } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { groundShadow, standOutlined } from './grounds';
import { byWindowLight } from './street';

const HEADS = {
  cropped: '..hhhh.. .hhhHHh. hhhhhhhh hhhsshsh hhsesses hSsesses .Sbssss.',
  bobbed: '..hhhh.. .hhhHHh. hhhhhhhh hhhhsshh hhsesses hhsesses hhbssssh hhh....h',
  bun: '.hH..... .hhhhh.. .hhhHHh. hhhhhhhh hhsssssh hhsesses hSsesses .Sbssss.',
  capped: '..cccc.. .Cccccc. .yyyyyy. hhsssssh hhsesses hSsesses .Sbssss.',
  graduate: '...KKK.... kkKKKKKKKK y.kkkkkk.. yhkkkkkh.. yhhssssh. yhsesses. hSsesses. .Sbssss..',
} as const;

/** The head sits on columns 3 to 10, and the rows above `neck` are beside it. */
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
      .....Ccc.......
      ....Cccwww.www.
      ....CcCnwwwwwn.
      ....CcCnnnwnnn.
      ....CCssnnnnnsk
      ....ttttttttttk`,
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
  blonde: ['bobbed', 0xe8b048, 0xffd0b0, 0x9868d0],
  ginger: ['cropped', 0xb85430, 0xffd0b0, 0xffc83c],
  bun: ['bun', 0x583838, 0xd89c70, 0xf078a0],
  dark: ['cropped', 0x503038, 0xe0a878, 0x4890e0],
  graduate: ['graduate', 0x804830, 0xe0a878, 0x4890e0],
  fairGraduate: ['graduate', 0xe8b048, 0xffd0b0, 0x4890e0],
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
    t: 0x5870a8,
    k: 0x343c80,
    K: 0x4860c0,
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
  const collar = 8;
  const figure = new Pixels(15, collar + body.length - neck).stamp(0, collar - neck, body, colours);
  if (isWinter(tile)) figure.stamp(4, collar, ['rrrrrr', '.r....', '.r....'], colours);
  figure.stamp(3, kind === 'bun' || kind === 'graduate' ? 0 : 1, head, colours);
  groundShadow(tile, x - 5, foot, 9, 2);
  standOutlined(tile, x, foot, who.facesLeft ? figure.mirrored() : figure, byWindowLight);
}
