// On the head's grid. H h d D hair from light to deep, x stubble, O o i I a headscarf's cloth,
// c k the outfit's colour, and TRIM.
import type { Look } from '@core/looks';
import { sprite, type Sprite } from './sprite';

interface HairArt {
  front?: Sprite;
  /** Hangs behind the shoulders. */
  back?: Sprite;
  /** Hair that is worn high moves down here to make room for a hat. */
  underHat?: Sprite;
  /** Rows of hair on top of the skull, which lift a hat that perches. */
  height: number;
}

export const HAIR_ART: Record<Look['hair'], HairArt> = {
  short: {
    height: 1,
    front: sprite(
      -2,
      `
    .........hhh.h
    ......hhhHHHhhhh
    ....hhhHHhhhHHHhh
    ...dhhhhhhhhhhhhhh
    ...dhhhhhhhhhhhhhhh
    ...ddhhhdhhd.dhd.d
    ...ddhhd
    ...dddd
    ....d
  `,
    ),
  },
  buzz: {
    height: 0,
    front: sprite(
      0,
      `
    .......hhhHHHhh
    .....dhhhHhHhHhhh
    ....ddhhhhhhhhhhhh
    ....xdxdx
    ....dxdx
    ....xxxx
    ....x
  `,
    ),
  },
  sidePart: {
    height: 2,
    front: sprite(
      -3,
      `
    .............hhhh
    .........hhhHHHHhh
    ......hhdhHHHhhhhhh
    ....hHHhDhhhhhhHHhh
    ...dhhhhDdhhhhhhhdh
    ...dhhhhd..dddhhdd
    ...ddhhd........d
    ...ddhd
    ...dddd
    ....d
  `,
    ),
  },
  spiky: {
    height: 1,
    front: sprite(
      -4,
      `
    .........h....h
    .....h...Hh..hH
    .....hh.hHh.hHh..h
    ..h..hHhhHhhhHhhHh
    ..hhhhhHhhhhhhhHhh.h
    ...dhhhhhhdhhhhhhhh
    .dddhhhdhhhdhhdhhh
    ..dddhhd.hd..hd.dh
    ...ddhd..d
    ..ddddd
    ....d
  `,
    ),
  },
  bob: {
    height: 1,
    front: sprite(
      -1,
      `
    .......hhhhhhhh
    .....hhhhhhhhhhhh
    ....hhHHHhHHHHhHhh
    ...hhHhhhhhhhhhhhhh
    ...dhhhhhhhhhhhhhhh
    ..ddhhhhdddddddddhh
    ..ddhhhd..........hh
    ..ddhhhd..........hh
    ..ddhhhd..........dh
    ..ddhhhd..........dh
    ..dddhhh..........dh
    ...ddddhh........ddd
    ....dddd
  `,
    ),
  },
  long: {
    height: 1,
    front: sprite(
      -1,
      `
    .......hhhhhhhh
    .....hhHHHHhhdhhh
    ....hhHHhhhhhdhHhh
    ...hhHhhhhhhd.dhHhh
    ...hhhhhhhdd...dhhh
    ...dhhhhdd.......dh
    ..ddhhhd..........h
    ..ddhHhd..........h
    ..ddhHhd..........h
    ..ddhhhd..........h
    ..ddhhhd..........h
    ..ddhhd..........dh
    ..ddhhd
  `,
    ),
    back: sprite(
      11,
      `
    ..ddhhhdDDDDDDDDddh
    ..ddhhhdDDDDDDDDddh
    ..dhhhhd........ddh
    ..dhdhhd........ddh
    ..dhdhd.........dd
    ..dhdhd
    ...d.d
  `,
    ),
  },
  wavy: {
    height: 2,
    front: sprite(
      -2,
      `
    ........hhhh.hh
    ......hhHHHhhhHhh
    ....hhHHhhhhhdhHhh
    ...hhHhhhhHHhddhhhh
    ...dhhhhHHhhd..dhhh
    ..dhhhhhhhdd....dhhh
    .dhHHhddd.........hh
    .dhhhhd...........h
    ..ddhhhd..........h
    ...ddhhd..........dh
    ..dhHHhd..........hHh
    .dhhhhd...........dhh
    .dhhdd...........ddh
    ..ddhhd
  `,
    ),
    back: sprite(
      11,
      `
    ..ddhhhdDDDDDDDDddh
    ..dhHHhdDDDDDDDDddhh
    .dhhhhd.........ddhh
    .dhddhd..........dd
    ..d..d
  `,
    ),
  },
  ponytail: {
    height: 1,
    front: sprite(
      -2,
      `
    ..hhh
    .hHHhh..hhhhhhh
    hHhhhcchhHHHHHhhh
    hHhdkchHHhhhhhhHhh
    hhd.dhhhhhhhhdhhhhh
    hhd.dhhhhhhdd..dhhh
    hhd.dhhhddd......d
    hhd.ddhd
    dhd.d..d
    dhhd
    .dhd
    .dd
    .d
  `,
    ),
  },
  bun: {
    height: 1,
    underHat: sprite(
      5,
      `
      ..hhh
      .hHHhc
      .hHhhk
      .dhhd
      ..dd
    `,
    ),
    front: sprite(
      -5,
      `
    .....hhhh
    ....hHHHhh
    ...dhHhhhhh
    ...ddhhhhdd
    ....ddcccchhhhh
    .....kkhhHHHHhhhh
    ....dhhHHhhhhhdHhh
    ....dhhhhhhhhd.dhh
    ....dhhhhhddd...dh
    ....dhhdd
    ....ddd
    ....d
  `,
    ),
  },
  curly: {
    height: 2,
    front: sprite(
      -3,
      `
    .......hh..hhh
    ....hh.HHhhHHhh.h
    ...hHHhhhdhhhdhHHh
    ...hhhdhHHhdHHhhhdh
    ..hHhdhhhhdhhhdhHHh
    ..hhhHHhdhHHhdhHhhhh
    ...dhhhdhhhdd.hhd.d
    ..dhHhdd.dd....d..h
    ..dhhhd...........d
    ...ddd
    ..dhh
    ...dd
  `,
    ),
  },
  coily: {
    height: 3,
    front: sprite(
      -5,
      `
    .......hhh.hhh
    .....hhhHhhhHhhh
    ...hhhHhhhHhhhHhhh
    ..hhhHhhHhhhHhhhhhh
    ..hhhhhhhhhhhhhHhhhh
    .dhhHhhdhhHhhdhhhhhh
    .dhhhhhhhhhhhhhhdhHhh
    ddhdhhhdhhdhhdhhhhhhh
    dhhhhdhhdd......ddhhh
    ddhdhhdd..........dhh
    .ddhhddd..........dh
    .dddddd...........dh
    ..ddd.............d
    ...dd
  `,
    ),
  },
  puffs: {
    height: 1,
    underHat: sprite(
      4,
      `
      ..hh..............hh
      .hHhh.............hHh
      hhhHhc............hhHh
      dHhhdk............dhhh
      ddhdd.............ddhd
      .ddd..............ddd
    `,
    ),
    front: sprite(
      -5,
      `
    ..hhhh..........hhh
    .hHhHhh........hHhHh
    hhhHhhhh......hhhHhhh
    dhHhhhdh......dhhhhdh
    ddhhdhhchhhhhhcdhdhhh
    .ddddkchhHHHHhhckddd
    ..dddhhhHhhhhHhhhh
    ....dhhhhhhdhhhhhh
    ....dhhhdd......dd
    ....dhdd
    ....ddd
    ....d
  `,
    ),
  },
  braids: {
    height: 1,
    front: sprite(
      -1,
      `
    .......hhhhhhhh
    .....hhHHHhhdHHhh
    ....hhHhhhhhdhhHhh
    ...dhhhhhhhd.dhhhhh
    ...dhhhhhdd...ddhhh
    ...ddhhdd........dh
    ...dhhd...........h
    ...hHd............h
    ..dDd.............d
    .hHh..............hH
    .dhhd.............dhh
    ..DD..............DD
    .hHh..............hHh
    .dhh..............dhh
    ..DD..............DD
    .hHh..............hHh
    .dhh..............dhh
    ..cc..............cc
    .hHh..............hHh
    .d.d..............d.d
  `,
    ),
  },
  locs: {
    height: 2,
    front: sprite(
      -2,
      `
    ........hh.hh
    ......hhDHhDHhh
    ....hhHhDHhDhHDhh
    ...hHhDhHhDHDhHDHh
    ..hHhDhHhDHhDhHDhHh
    ..HhDhHhDhHh.hHh.Hh
    .hHDhHhDhH....hH.hHh
    .HhDHhDh..........Hh
    .HhDHhDh..........Hh
    .HhDHhD...........Hh
    .HhDHhD...........yu
    .yuDHhD...........Hh
    .HhDHh............Hh
    .Hh.yu............Hh
    .Hh.Hh............hd
    .hd.Hh
    ....hd
  `,
    ),
    back: sprite(
      10,
      `
    ...DDDD
    ...DDDDD.........D
    ...DdDDD.........D
    ...DdDD..........d
    ...Dd.d
    ....d
  `,
    ),
  },
  bald: { height: 0 },
  headscarf: {
    height: 1,
    front: sprite(
      -1,
      `
    .......oooooooo
    .....oooooOOOOooo
    ....ooooOOooooOOoo
    ...ioooOoooiiiiiioo
    ...iooOooiiyuyuyuio
    ...iooOoi.........i
    ...ioOoi..........i
    ...ioOoi..........i
    ...ioOoi..........i
    ...iiOoi..........i
    ....ioOoi........io
    ....iioOoi......io
    ...iIiioOooi..iioo
    ..iooIiioOOooooii
    ..iooi.IiiooOOooi
    .iooOi...iiooooi
    .iooi......iiiy
    .yuy
  `,
    ),
  },
};
