import { Pixels, type Palette } from '../../../pixels/Pixels';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { AMBER, BEACON, floodlit } from '../lighting';
import { IRON } from '../street';

const TRAM = [
  '......................kkkkkkk.......................',
  '........................k.k.........................',
  '.......................k...k........................',
  '......................k.....k.......................',
  '.......................k...k........................',
  '............sssssssssssskkkssssssssssss.............',
  '....cccccccccccccccccccccccccccccccccccccccccccc....',
  '..ssssssssssssssssssssssssssssssssssssssssssssssss..',
  '..rrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrrr..',
  '.cwwgckkkkkcwwwggcwwwggcwwwggcwwwggcwwwgckkkkkcwwgc.',
  '.cwggckwkwkcwwgggcwwgggcwwgggcwwgggcwwggckwkwkcwggc.',
  '.cgpgckgkgkcggppgcgggggcgppggcggppgcggggckgkgkcgggc.',
  '.cgpgckgkgkcggppgcgggggcgppggcggppgcggggckgkgkcgggc.',
  '.cpppckgkgkcgppppcgggggcppppgcgppppcggggckgkgkcgggc.',
  'cccccckgkgkcccccccccccccccccccccccccccccckgkgkcccccc',
  'llllllkkkkkllllllllllllllllllllllllllllllkkkkkllllll',
  'hhrrrrkrkrkrrrrrrrrrrrrrryyrrrrrrrrrrrrrrkrkrkrrrrrt',
  'hhrrrrkrkrkrryyyyyyyyyyryrryryyyyyyyyyyrrkrkrkrrrrrt',
  'rrrrrrkrkrkrrrrrrrrrrrrrryyrrrrrrrrrrrrrrkrkrkrrrrrr',
  'ddddddkkkkkddddddddddddddddddddddddddddddkkkkkdddddd',
  'kkkk....kkskkkskk..kkkkkkkkkkkkkk..kkskkkskk....kkkk',
  '.........kkk.kkk....................kkk.kkk.........',
];

const SMALL_TRAM = [
  '...........kkk..........',
  '............k...........',
  '..cccccccccccccccccccc..',
  '.rrrrrrrrrrrrrrrrrrrrrr.',
  '.gcwgcwgcwgcwgcwgcwgcgc.',
  '.gcggcggcggcggcggcggcgc.',
  'llllllllllllllllllllllll',
  'hrrrrrrrrrrrrrrrrrrrrrrt',
  'dddddddddddddddddddddddd',
  '...kk.kk........kk.kk...',
];

const TAXI = [
  '............hhh............',
  '........yyyyyyyyyy.........',
  '.......ywwggywwgggy........',
  '......ywgpggywgpgggy.......',
  '.....yggpppgygpppgggy......',
  '.yyyyyyyyyyyyyyyyyyyyyyyyy.',
  'tyyykckckckckckckckckyyyyhh',
  'yyyyyyyyyyyyoyyyyyyyyyyyyyy',
  'sooookkkoooooooooookkkoooss',
  '....kkskk.........kkskk....',
  '.....kkk...........kkk.....',
];

const SMALL_TAXI = [
  '.....h......',
  '...yyyyy....',
  '..ywgywgy...',
  'tyyyyyyyyyyh',
  'ookkooookkoo',
  '..kk....kk..',
];

function paintwork(night: boolean): Palette {
  return {
    k: IRON,
    s: 0xb8b4c4,
    c: 0xfff4e0,
    l: 0x70e0a0,
    r: 0x24b070,
    d: 0x187858,
    y: 0xffcd3c,
    o: 0xdc962c,
    g: night ? LAMP : 0x7ab8e0,
    w: night ? LAMP_CORE : 0xc8ecfa,
    p: night ? AMBER : 0x45608f,
    h: LAMP_CORE,
    t: BEACON,
  };
}

const vehicle =
  (rows: readonly string[]) =>
  (night: boolean): Pixels[] => {
    const body = Pixels.fromRows(rows, paintwork(night));
    return [night ? body.recoloured(floodlit) : body];
  };

export const tram = vehicle(TRAM);
export const smallTram = vehicle(SMALL_TRAM);
export const taxi = vehicle(TAXI);
export const smallTaxi = vehicle(SMALL_TAXI);
