import type { DOG_SHAPES } from '@core/looks';
import { petPart, type PetShape } from './petShape';

export const DOGS: Record<(typeof DOG_SHAPES)[number], PetShape> = {
  retriever: {
    head: petPart(
      15,
      2,
      `
      ...fFFFf
      .GGfFFFff
      GGGffoffof
      GGGfleflef
      GGGffffbbbn
      GGGffbbbbbb
      .GGgfbBBBb
      ..rrgbtt
      ...rrry
    `,
    ),
    trunk: petPart(
      6,
      8,
      `
      .........gfff
      .fFFFFFFffffff
      ffffffffffffbbb
      ffffffffffffbbb
      gffffgffffffbbB
      gfffgggggfffbB
      .ggg..BBBgggB
    `,
    ),
    tails: [
      petPart(
        2,
        5,
        `
        .b
        bF
        bFf
        gfff
        .gfff
        ..ggf
      `,
      ),
      petPart(
        1,
        7,
        `
        bb
        bFFf
        .gffFf
        ..gggf
      `,
      ),
    ],
    legs: { hind: 7, fore: 16, top: 14, thickness: 2 },
    seated: {
      head: [-3, 0],
      tail: [2, 7],
      body: petPart(
        8,
        9,
        `
        .....gffff
        ....Fffffbb
        ...Ffffffbbb
        ..Fffffffbbb
        .Ffffffffbbb
        .fFFFgfffbB
        ffffffgffgg
        ffffffgffgg
        gffffggffgg
        .ggbbbgbbbBB
      `,
      ),
    },
    asleep: {
      head: [0, 8],
      body: petPart(
        2,
        12,
        `
        .......FFFFF
        .....FFfffffFFf
        ....fffffffffff
        ....ffFFFgfffff
        b...fffffgfffff
        bFffgffffggffff
        .ggggggbbbgggfffffbbbBBB
      `,
      ),
    },
  },
  dachshund: {
    head: petPart(
      15,
      6,
      `
      ..fFFFf
      .GGFFFff
      GGGfoffof
      GGGleflefF
      GGGfffbbbbn
      GGGfbbbbbB
      GGGgbtt
      .GGrry
    `,
    ),
    trunk: petPart(
      4,
      11,
      `
      ..............fff
      .fFFFFFFFFFFFffff
      fffffffffffffffbb
      fffffffffffffffbb
      gfffgggggggfffbbB
      .ggg....BBBgggBB
    `,
    ),
    tails: [
      petPart(
        2,
        8,
        `
        .f
        f
        f
        gf
        .gf
      `,
      ),
      petPart(
        1,
        10,
        `
        f
        gf
        .gff
      `,
      ),
    ],
    legs: { hind: 5, fore: 16, top: 16, thickness: 2 },
    seated: {
      head: [-2, -1],
      tail: [2, 5],
      body: petPart(
        6,
        11,
        `
        .........ffff
        .......FFffffb
        .....FFffffffbb
        ...FFffffffffbb
        .FFfffffffffbbB
        ffFFgffgggffgg
        gfffggg...ffgg
        .ggbbb....bbbBB
      `,
      ),
    },
    asleep: {
      head: [0, 5],
      body: petPart(
        1,
        14,
        `
        .....FFFFFFFF
        ...fFffffffffFFf
        ...ffFFgffffffff
        f..ffffgffffffff
        .ffgggbbbgggggffbbb
      `,
      ),
    },
  },
  spitz: {
    head: petPart(
      14,
      2,
      `
      ..f....f
      ..fp..fp
      .gfpfFfp
      .gffFFFff
      .gffoffof
      gffleflef
      gfbbffbbbbn
      .gbbbbbbbbB
      ..BbbbBtt
    `,
    ),
    trunk: petPart(
      7,
      9,
      `
      .......gffbbbb
      .fFFFFgffbbbbbb
      ffffffgfbbbbbbb
      fffffffgfbbbbbB
      gffffffffgbbbB
      bgffggggfffbB
      .bgg.BBBggg
    `,
    ),
    tails: [
      petPart(
        5,
        4,
        `
        ..bbbb
        .bbFFbb
        bbFffFbb
        bFfggfbB
        BFfg.BB
        .Bff
      `,
      ),
      petPart(
        4,
        4,
        `
        ..bbb
        .bbFFbb
        bbFffFbb
        bFfggbB
        BFffgB
        .BBff
      `,
      ),
    ],
    legs: { hind: 8, fore: 15, top: 15, thickness: 2 },
    seated: {
      head: [-2, 1],
      tail: [-1, 7],
      body: petPart(
        9,
        10,
        `
        ....gffbbbb
        ...gffbbbbbb
        ..Fgfbbbbbbb
        .FffgfbbbbbB
        .fFFfgfbbbB
        fffffgffbB
        fffffgffgg
        gfffggffgg
        .ggbbbbbbBB
      `,
      ),
    },
    asleep: {
      head: [0, 8],
      body: petPart(
        4,
        11,
        `
        ......FFFF
        ....FFffffFf
        ..bbbfffffff
        .bbFFbffffff
        bbFffFbfffff
        bFfggFbgffff
        BbFFbbBgffff
        .BBBBBgggggg
      `,
      ),
    },
  },
};
