// The promenade's small things, in the letters of `parkPaints`.

export const BALLOONS = `
  .....yyy......
  ....yyywy.....
  ...hyyyywy....
  ...hyyyyyy....
  .rrRhyyyyTTT..
  rrrwRhhhttTwT.
  rrrrwRhbtttTwT
  qrrrrR.bttttTT
  qrrrrr.bbttttT
  .qqrr...bbttt.
  ..qq.....bbb..`;

/** Asleep on the bench. */
export const CAT = `
  ......N...N
  ..wNN.wN.ww
  .wwNNwwwwww
  Nwwwwnwkwkw
  Nnwwwnwwpww
  .NNNnnnwww.`;

export const PAPER_LANTERN = '..k.. ..k.. ..k.. .kkk. .gGg. gGGGg gGGGg .ggg. ..k..';
