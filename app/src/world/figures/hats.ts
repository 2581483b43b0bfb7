// On the head's grid. A a n N the hat's material from light to deep, its own accents, and TRIM.
import type { Hat } from '@core/looks';
import { ramp, type Ramp } from '../pixels/colour';
import type { Palette } from '../pixels/Pixels';
import { sprite, type Sprite } from './sprite';
import { CLOTH_TONES, lettered, LEATHER, tones, TRIM } from './tones';

export interface HatArt {
  art: Sprite;
  colours: Palette;
  /** The row above which hair is hidden, or how a hat that hides none sits. */
  fit: number | 'perches' | 'circles';
}

function hat(fit: HatArt['fit'], material: Ramp, accents: Palette, art: Sprite): HatArt {
  return { fit, art, colours: { ...TRIM, ...lettered('AanN', material), ...accents } };
}

const STRAW = tones(0xfff0b0, 0xeccb78, 0xc9a056, 0x96703e);
const FELT = tones(0x615e7a, 0x38364c, 0x29273a, 0x1c1a2a);

export const HAT_ART: Record<Exclude<Hat, 'none'>, HatArt> = {
  beanie: hat(
    3,
    CLOTH_TONES.red,
    {},
    sprite(
      -6,
      `
    .........ww
    ........wwww
    ........vwwv
    .......aaaaaaa
    .....naaAAAAaaaa
    ....naaAaaaaaaaaa
    ....nawaawaawaawaa
    ...nnnaaaaaaaaaaaaa
    ...vvwwwwwwwwwwwwww
    ...vvvwvwvwvwvwvwvw
  `,
    ),
  ),
  cap: hat(
    3,
    CLOTH_TONES.blue,
    {},
    sprite(
      -3,
      `
    ..........n
    .......aaaAAAww
    .....naaAAaawwwww
    ....naaAaaaawwrrww
    ...nnaaaaaaawwrrww
    ...nnaaaaaaawwwwww
    ...NnnnnnnnaAAAAAAAAa
    ...............nnnnnnn
  `,
    ),
  ),
  straw: hat(
    3,
    STRAW,
    {},
    sprite(
      -3,
      `
    .......aAAAAAAa
    ......naAaAaAaAa
    .....nnaaaaaaaaaa
    .....rrrrrrrrrrrr
    .aa..rrrrrrrrrrrr..aa
    naAAaAAAaAAAaAAAaAAAaa
    .nnanananananananaann
  `,
    ),
  ),
  beret: hat(
    2,
    ramp(0xb52c4c),
    {},
    sprite(
      -4,
      `
    ..........N
    ......aaaaNaaa
    ...aaaAAAAAaaaaa
    ..aaAAaaaaaaaaaaaa
    .naaaaaaaaaaaaaaaaa
    .nnnaaaaaaaannnnnn
    ..nnnnNNNNNNN
  `,
    ),
  ),
  bucket: hat(
    3,
    ramp(0x86a254),
    {},
    sprite(
      -3,
      `
    ......aAAAAAAAaa
    .....naAaaaaaaaaa
    .....naaaaaaawaaa
    .....naaaaaawywaa
    ....NNNNNNNNNNwNNN
    ...naaAAAAAAAAAAaaa
    ..nnaaaaaaaaaaaaaaaa
    .nnnnn............nnn
  `,
    ),
  ),
  cowboy: hat(
    3,
    LEATHER,
    {},
    sprite(
      -5,
      `
    .......aAa..aAa
    ......naAAanAAaa
    ......naAaanaaaa
    ......naaaaaaaaa
    A....nnaaaaaaaaaa....A
    aA...NNNNNNNyyNNN...Aa
    naAA.NNNNNNNuuNNN.AAan
    .nnaAAAAAAAAAAAAAAann
    ...nnnnnnnnnnnnnnnn
  `,
    ),
  ),
  topHat: hat(
    2,
    FELT,
    {},
    sprite(
      -8,
      `
    .....naaAAaaaaaaa
    .....naaAAaaaaaaa
    ......naAaaaaaaa
    ......naAaaaaaaa
    ......naAaaaaaaa
    ......naAaaaaaaa
    ......naaaaaaaaa
    ......rrrrrrrrrr
    ..a...rrrrrrrrrr...a
    ..naaAAAAAAAAAAaaaaa
    ...nnnnnnnnnnnnnnnn
  `,
    ),
  ),
  party: hat(
    'perches',
    ramp(0xf0509c),
    { t: 0x4fd6e0 },
    sprite(
      -7,
      `
    ..........yy
    ..........uy
    ..........aA
    .........natt
    .........ttaA
    ........nnaaAt
    ........naattt
    .......ntttaaAA
    .......uyuyuyuy
  `,
    ),
  ),
  crown: hat(
    'perches',
    tones(0xfff4a8, 0xffd040, 0xdd9a28, 0xa86a20),
    { t: 0x3cb6f0 },
    sprite(
      -4,
      `
    .....A....AA....A
    .....aa...aa...aa
    .....naa.aAAa.aaa
    .....naaaAaaaaaaa
    .....nataarraataa
    .....NnnnnnnnnnnN
  `,
    ),
  ),
  graduation: hat(
    3,
    FELT,
    {},
    sprite(
      -4,
      `
    .........aAAa
    .....aaAAAAAAAAaa
    .aaAAAAAAAyyyyyyyyAaa
    ...naaaAAAAAAAAaaay
    .....NNnnaaaannNN.y
    ....nnaNNNNNNNNaa.yy
    ....nnaaaaaaaaaaaayy
    ....nnn...........uu
  `,
    ),
  ),
  flowers: hat(
    'circles',
    CLOTH_TONES.green,
    { p: 0xff6fa8, l: 0xa98cff },
    sprite(
      -2,
      `
    ..........ww
    ......pp.wyyw.pp
    .....pyypwyywpyyp.w
    ...llpyypaww.pyypwyw
    ..lyylppnAa.nAppa.w
    ..lyyln
    ...ll
  `,
    ),
  ),
  chef: hat(
    3,
    CLOTH_TONES.white,
    {},
    sprite(
      -8,
      `
    .........AAAA
    .....aAAaAAAAaAAa
    ....aAAAAaAAaAAAAa
    ...naAAAAAAAAAAAAAa
    ...naaAAAAAAAAAAAaa
    ....nnaanaaanaanaa
    .....nnanaaanaana
    .....naanaAanaAna
    .....naanaAanaAna
    ....NnnnnnnnnnnnnN
    ....naaAAAAAAAAAaa
  `,
    ),
  ),
  hardHat: hat(
    3,
    CLOTH_TONES.yellow,
    {},
    sprite(
      -4,
      `
    ..........AAA
    .......aanAAAna
    .....aaAAnaAanaaa
    ....naAwanaaanaaaa
    ....naAaanaaanaaaa
    ...nnaaaanaaanaaaaa
    ...nnnnnnnnnnnnnnnn
    ..naaaAAAAAAAAAAAAAaa
  `,
    ),
  ),
  wizard: hat(
    3,
    ramp(0x6748c4),
    {},
    sprite(
      -9,
      `
    ......aaaa
    ....naaAAaa
    ...yn.naaAaa
    .......naaAaa
    .......naayaa
    ......nnayyyaa
    ......naaayaaaa
    .....nnyaaaaaaAa
    .....nnaaaaaayaAa
    ....uuuyyyyyyyyyyy
    .naaaaAAAAAAAAAAaaaaa
    nnnnnnnnnnnnnnnnnnnnnn
  `,
    ),
  ),
  headphones: hat(
    'circles',
    CLOTH_TONES.red,
    {},
    sprite(
      -2,
      `
    ........wwwwwww
    ......wwvvvvvvvww
    .....wv.........vw
    ....wv...........vw
    ....wv............w
    ....wv............w
    ....wv............v
    ...eaAe...........ea
    ..eaAAae..........eA
    ..eawAae..........ea
    ..enaane..........en
    ...enne...........e
  `,
    ),
  ),
};
