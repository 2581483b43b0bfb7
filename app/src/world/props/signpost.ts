import { Pixels, type Palette } from '../pixels/Pixels';

export type SignpostKind = 'text' | 'voice' | 'video' | 'photo' | 'capsule' | 'group';

export const SIGNPOST = { width: 16, height: 22 } as const;

const PALETTE: Palette = {
  o: 0x4a2a1c,
  l: 0xf6d596,
  b: 0xe2b06a,
  s: 0xb97f44,
  p: 0x94602f,
  d: 0x6b4024,
  g: 0x4f9a45,
  G: 0x7cc356,
  w: 0xfffaf0,
  k: 0x34304a,
  r: 0xd8465a,
  c: 0x7cc8f4,
  t: 0x0f7fb0,
  y: 0xffd23f,
  v: 0x7a52b8,
};

const POST = [
  '.......oo.......',
  '.ooooooppoooooo.',
  'olllllllllllllbo',
  ...Array<string>(9).fill('olbbbbbbbbbbbbso'),
  'obssssssssssssso',
  '.oooooooooooooo.',
  '......oddo......',
  ...Array<string>(5).fill('......opdo......'),
  '....G.opdo.G....',
  '....gGopdoGg....',
];

/** Each kind has its own shape as well as its own colour. */
const EMBLEMS: Record<SignpostKind, string[]> = {
  text: [
    'wwwwwwwwww',
    'wttttttttw',
    'wwwwwwwwww',
    'wttttttwww',
    'wwwwwwwwww',
    'wttttwwwww',
    'wwwwwwwwww',
  ],
  voice: [
    '....rr....',
    '...rwrr...',
    '.k.rrrr.k.',
    '.k.rrrr.k.',
    '..k.rr.k..',
    '...kkkk...',
    '....kk....',
    '...kkkk...',
  ],
  video: [
    'kkkkkkkkkk',
    'kykwkkkkyk',
    'kkkwwwkkkk',
    'kykwwwwkyk',
    'kkkwwwkkkk',
    'kykwkkkkyk',
    'kkkkkkkkkk',
  ],
  photo: [
    'wwwwwwwwww',
    'wccccccyyw',
    'wccGcccyyw',
    'wcGGgccccw',
    'wGGgggcGcw',
    'wGggggGggw',
    'wwwwwwwwww',
  ],
  capsule: [
    'vvvvvvvvvv',
    'vvwwwwwwvv',
    'vwvwwwwvwv',
    'vwwvrrvwwv',
    'vwwwrrwwwv',
    'vwwwwwwwwv',
    'vvvvvvvvvv',
  ],
  group: [
    '....yyyyyy',
    '..ccccccdy',
    '..ccccccdy',
    'wwwwwwdcdy',
    'wttttwdcd.',
    'wwwwwwdc..',
    'wtttwwd...',
    'wwwwww....',
  ],
};

/** In day colours, with the foot of the post at the middle of the bottom row. */
export function drawSignpost(kind: SignpostKind): Pixels {
  return Pixels.fromRows(POST, PALETTE).stamp(3, 4, EMBLEMS[kind], PALETTE);
}
