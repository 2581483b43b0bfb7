import type { CAT_SHAPES } from '@core/looks';
import { petPart, type PetShape } from './petShape';

export const CATS: Record<(typeof CAT_SHAPES)[number], PetShape> = {
  shorthair: {
    head: petPart(
      15,
      5,
      `
      .f.....f
      .fp...pf
      .fffFFff
      gfffFFfff
      gffofffof
      gflifflif
      gffbbpbbf
      .ggbbBbb
      ..rrry
    `,
    ),
    trunk: petPart(
      8,
      11,
      `
      .fFFFFFFfff
      fffffffffffb
      ffffffffffbb
      gfffgggfffbB
      .gggBBBgggB
    `,
    ),
    tails: [
      petPart(
        4,
        5,
        `
        .bb
        .bff
        ..gf
        ..gf
        ..gf
        ..gf
        ..gff
        ...gf
      `,
      ),
      petPart(
        4,
        5,
        `
        ..bb
        .ffb
        .gf
        .gf
        .gf
        .gff
        ..gff
        ...gf
      `,
      ),
    ],
    legs: { hind: 8, fore: 15, top: 15, thickness: 2 },
    seated: {
      head: [-3, -1],
      tail: [1, 6],
      body: petPart(
        10,
        11,
        `
        ...fffff
        ..Ffffbbb
        .Fffffbbb
        .fffffbbB
        fFFgfffbg
        ffffgffgg
        gfffgffgg
        .gbbgbbBB
      `,
      ),
    },
    asleep: {
      head: [-1, 6],
      body: petPart(
        6,
        12,
        `
        ....FFFF
        ..FFffffFf
        .fffffffff
        .ffFFFgfff
        gfgggggfff
        gfFFFFFbbg
        .ggggggbbg
      `,
      ),
    },
  },
  fluffy: {
    head: petPart(
      14,
      3,
      `
      ..f......f
      ..fp....pf
      ..fppFFFpf
      .gffFFFfff
      .gffffffff
      gfffofffoff
      .gflifflif
      gffbbbpbbbf
      .gbbbbBbbb
      .BbbbbbbbbB
      ..BbbbbbbB
      ...B.bb.B
    `,
    ),
    trunk: petPart(
      7,
      9,
      `
      ...F.FF
      .fFFFFFFFfff
      ffffffffffff
      gffFffffFffff
      ffffgffffgfbb
      gffffgffffbbb
      ggffggggfffbB
      .g.gB.BBg.gB
    `,
    ),
    tails: [
      petPart(
        2,
        3,
        `
        ..bb
        .bbFF
        .fFFff
        gfffff
        .gffff
        gfffg
        .gfff
        .ggfff
        ...ggf
      `,
      ),
      petPart(
        1,
        4,
        `
        .bb
        bbFF
        fFFff
        gfffff
        .gffff
        .gffff
        ..ggfff
        ....ggf
      `,
      ),
    ],
    legs: { hind: 8, fore: 15, top: 16, thickness: 3 },
    seated: {
      head: [-3, -1],
      tail: [1, 7],
      body: petPart(
        8,
        10,
        `
        ....fffff
        ..FFffffbbb
        ..Fffffbbbbb
        .Fffffffbbbb
        ffFFffffbbbB
        .ffffgfffbBg
        ffffffgfffgg
        gffffggfffgg
        .ggbbbgbbbBB
      `,
      ),
    },
    asleep: {
      head: [0, 7],
      body: petPart(
        4,
        11,
        `
        .....F.FF
        ...FFFFffFFf
        ..ffffffffff
        .fffFffffFff
        .ffggggggfff
        gfFFFFFFbbgf
        gffffffffbbg
        .gg.gggggBBg
      `,
      ),
    },
  },
  slender: {
    head: petPart(
      16,
      2,
      `
      G......G
      Gp....pG
      Gpp..ppG
      .GfFFffG
      .ffoffof
      .gliflif
      ..gfbpbg
      ...gbbg
      ..rry
    `,
    ),
    trunk: petPart(
      7,
      9,
      `
      ..........fff
      .fFFF....ffff
      fffffFFFFfffb
      gffggggffffbB
      gff....BgffB
    `,
    ),
    tails: [
      petPart(
        2,
        2,
        `
        .GG
        G..G
        ...G
        ...f
        ..f
        ..f
        ..f
        ..gf
        ...gf
        ....g
      `,
      ),
      petPart(
        2,
        2,
        `
        ..GG
        .G..G
        .G
        .f
        .f
        ..f
        ..f
        ..gf
        ...gf
        ....g
      `,
      ),
    ],
    legs: { hind: 8, fore: 16, top: 13, thickness: 1 },
    seated: {
      head: [-4, 0],
      tail: [4, 7],
      body: petPart(
        11,
        10,
        `
        ...fff
        ...fffb
        ..Fffbb
        ..fffbb
        .FfffbB
        fFFgffg
        fffgf.g
        gffgf.g
        .gbbbbBB
      `,
      ),
    },
    asleep: {
      head: [-1, 9],
      body: petPart(
        3,
        14,
        `
        G......FFFF
        G....FFffffFff
        f...ffFFgfffff
        gf..ffffgfffff
        .gffgggbbbggffbb
      `,
      ),
    },
  },
};
