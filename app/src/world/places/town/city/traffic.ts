import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { rowsOf, sprite } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';

export const TRAM = `
  ...................kkkkkkk..........
  ......................k.............
  .....................k.k............
  ....................k...k...........
  .........kkkkkkkkkkkkkkkkkk.........
  ....kkkkksssssssssscccccccckkkkk....
  ..kksssssccccccccccccccccccccccckk..
  .kssssssssssssssssssssssssssssssssk.
  .kkddddddddddddddddddddddddddddddkk.
  .kwwgcwwgggcwwgggcwwgggcdwwgdcwwgck.
  .kwggcwkkkgcwggggcwdddgcdwggdcwggck.
  .kkkgcgffkgcgggggcgffdgcdgggdcgggck.
  .kffgcgffkgcgkkggcgffdgcdgggdcgggck.
  .kffgcggfggcgffggcggfdgcdgggdcgggck.
  .kkkgcgdddgcgrrrgcgkkkgcdgggdcgggck.
  .kccccccccccccccccccccccdgggdccccck.
  kklllllllllllllllllllllldddddlllllk.
  khhrrrrrrrrrrrrrrrrrrrrrdrrrdrrrrrk.
  hhhrrcccccccrrccrrccccrrdrrcdrrrrlk.
  khhrrrrrrrrrrrccrrrrrrrrdrrrdrrrrrk.
  kkrrrrrrrrrrrrrrrrrrrrrrdrrrdrrrrrk.
  .kddddddddddddddddddddddddddddddddk.
  kkkkkkkkkkkkkkkkkkkkkkkkssssskkkkkkk
  .kkk.kkssskkkkkkkkkkkkkkkkssskk.kk..
  ......ksksk..............ksksk......
  .......kkk................kkk.......`;

export const SMALL_TRAM = `
  ......ssssssssss......
  ..cccccccccccccccccc..
  .dddddddddddddddddddd.
  .cwgcwgcwgcwgcwgcwgcc.
  .cggcggcggcggcggcggcc.
  .llllllllllllllllllll.
  hrrrrrrrrrrrrrrrrrrrrr
  .dddddddddddddddddddd.
  ...kkk..........kkk...`;

export const TAXI = `
  ................kkkkkk................
  ................khhhhk................
  ...........kkkkkkkkkkkkkkk............
  .........kkyyyyyyyyyccccccyk..........
  ........kyywwggggyywwkkkggyyk.........
  .......kyywgkkgggyywgkffgggyyk........
  ......kyyggkffgggyyggkffggggyyk.......
  ..kkkkyygggkffgggyyggrrrgkgggyykkkkk..
  .kyyyyyyyyyyyyyyyyyyyyyyyyyyyyccccyyk.
  kyyyyyyyyyyyyyyssyoyyyyyyyyyyyyyyyyyhh
  kryyyyyyyyykckckckckckckckckyyyyyyyyhh
  kryyykkkkkyckckckckckckckckyykkkkkyyok
  koookkkkkkkooooooooooooooooookkkkkkkok
  ssskkkssskkkooooooooooooooookkkssskkss
  .kkkkkscskkkkkkkkkkkkkkkkkkkkkkscskkk.
  ....kkssskk..................kkssskk..
  .....kkkkk....................kkkkk...`;

/** The baker's, with a loaf on its side. */
export const VAN = `
  ..kkkkkkkkkkkkkkkkkkkkkkkkkkk.........
  .kssccccccccccccccccccccccccckk.......
  kssccccccccccccccccccccccccccccck.....
  ksccccccyyyyyyyyccccccswwgggggswck....
  ksccccyyycyycyycyyccccswkkkkggsggk....
  kscccyyycyycyycyyyycccsgkfffggsgggk...
  kscccoyyyyyyyyyyyyocccsgkfkfggsgggk...
  ksccccooooooooooooccccsggfffgksggggk..
  ksccccccccccccccccccccsgrrrrfksggggk..
  kssssssssssssssssssssssssssssssssssskk
  kbbbbbbbbbbbbbbbbbbbbbBbbbbbbbbbbbbbbk
  krbbbbbbbbbbbbbbbbbbbbBbccbbbbbbbbbbhh
  krbbbbbbbbbbbbbbbbbbbbBbbbbbbbbbbbbbhh
  kbbbbkkkkkbbbbbbbbbbbbBbbbbbkkkkkbbbbk
  kBBBkkkkkkkBBBBBBBBBBBBBBBBkkkkkkkBBBk
  ssskkkssskkkBBBBBBBBBBBBBBkkkssskkksss
  .kkkkkscskkkkkkkkkkkkkkkkkkkkscskkkkk.
  ....kkssskk................kkssskk....
  .....kkkkk..................kkkkk.....`;

export const SMALL_TAXI = `
  ...yyyyy....
  ..ywgywgy...
  ryyyyyyyyyyh
  ookkooookkoo
  ..kk....kk..`;

const BY_DAY: Palette = {
  k: 0x2c2844,
  s: 0xb8acc0,
  c: 0xfff4e0,
  l: 0xff8060,
  r: 0xdc4040,
  d: 0x882840,
  y: 0xffc030,
  o: 0xd88428,
  b: 0x48b8b0,
  B: 0x2c8490,
  f: 0xf0b890,
  g: 0x5c94cc,
  w: 0xc8ecfa,
  h: LAMP_CORE,
};

/** Dark coachwork, so that the windows and lamps shine. */
const BY_NIGHT: Palette = {
  k: glow(0x141430),
  s: glow(0x484c84),
  c: glow(0x7474a8),
  l: glow(0xc85050),
  r: glow(0x882848),
  d: glow(0x501c3c),
  y: glow(0x886040),
  o: glow(0x543848),
  b: glow(0x286c88),
  B: glow(0x1c486c),
  f: glow(0xc07048),
  g: LAMP,
  w: LAMP_CORE,
  h: LAMP_CORE,
};

export const vehicle = (drawing: string, x: number, foot: number, drift: number): Mover => ({
  x,
  y: foot - rowsOf(drawing).length + 1,
  drift,
  frameMs: 1000,
  frames: (night) => [sprite(drawing, night ? BY_NIGHT : BY_DAY)],
});
