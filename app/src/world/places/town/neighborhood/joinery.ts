// Doors, windows and other parts of the houses, in the letters of `streetPaints`.

export const SASH = `
  xxxxxxxx
  xccGgccx
  xcGgggcx
  xcggggcx
  xxxxxxxx
  xcggggcx
  xcgggGcx
  xggggggx
  xggggggx
  wwwwwwww
  .NNNNNN.`;

export const SHUTTERED = `
  ...xxxxxxxxx...
  tTTxGggxGggxtTT
  tttxGggxgggxttt
  tTTxxxxxxxxxtTT
  tttxgggxgggxttt
  tTTxgggxgggxtTT
  tttxgggxgggxttt
  ..wwwwwwwwwww..
  ...NNNNNNNNN...`;

export const PORTHOLE = `
  ..xxx..
  .xGxgx.
  xGgxggx
  xxxxxxx
  xggxggx
  .xgxgx.
  ..xxx..`;

/** A cat keeps watch from its middle pane. */
export const BAY_WINDOW = `
  ....tttTTTTTTTTTTTT....
  ..tttttttttttttttTTTT..
  .tttttttttttttttttTTTT.
  kkkkkkkkkkkkkkkkkkkkkkk
  .XXXXXxxxxxxxxxxxxxxxx.
  .XggXxcccGGgggcccxGggx.
  .XggXxccGGgggggccxGggx.
  .XggXxcGGgggggggcxgggx.
  .XggXxcgggggggggcxgggx.
  .XXXXxcggkgggkggcxxxxx.
  .XggXxgggkkkkkgggxgggx.
  .XggXxgggkykykgggxgggx.
  .XggXxgggkkkkkgggxgggx.
  .XggXxggggkkkggkgxgggx.
  .XggXxgggkkkkkgkgxgggx.
  .XggXxgggkkkkkkggxgggx.
  nnnnnwwwwwwwwwwwwwwwwww
  .NNNNnnnnnnnnnnnnnnnnn.
  .nnnnmmmmmmmmmmmmmwwww.
  ..NNnnmmmmmmmmmmmmmmm..`;

export const DOOR = `
  nwwwwwwwwww
  nQQQQQQQQQw
  nqrrrrrrrRw
  nqrGggggrRw
  nqrGggggrRw
  nqrgggggrRw
  nqrgggggrRw
  nqrrrrrrrRw
  nqrrrrrrrRw
  nqrrrrrryRw
  nqrqqrqqrRw
  nqrqRrqRrRw
  nqrqRrqRrRw
  nqrqRrqRrRw
  nqrrrrrrrRw
  nqqqqqqqqqw`;

export const WREATH = `
  ..vVV..
  .vu.uV.
  vy...yV
  uv...vv
  .uvyvv.
  ..www..`;

export const CHIMNEY = `
  .N..N..
  nnmmwww
  .QQqqq.
  .QqrRR.
  .Qqqrq.
  .QqrRR.
  .Qqrqr.
  .QqrRR.
  .Qqqrq.
  .QqrRR.`;

export const TREE_HOUSE = `
  ...........QQQQQQQQQQQQQQQQQ........
  ..........QqrrRrrRrrRrrRrrRRQ.......
  .........QqrrRrrRrrRrrRrrRRRRQ......
  ........QqqrrrrrrrrrrrrrrrrrRRQ.....
  .......QqqrRrrRrrRrrRrrRrrRrrRRQ....
  ......QQQQQQQQQQQQQQQQQQQQQQQQQQQ...
  .........kddkddddddddddddddddd......
  .........kddkoooooooooooooooOo......
  .........dooddOkkkkkOOOkkkkkOO......
  .........doodOOkGgxgkOOkgggkOO......
  .........kddkookggxgkookgggkoo......
  .........doodOOkxxxxkOOkgggkOO......
  .OOOOOOOOdoodOOkggxgkOOkgggkOOOOOOO.
  .d..d..d.kddkoowwwwwwookgggkoo.d..o.
  .o..o..o.doodOOOOOOOOOOkgggkOO.o..O.
  .o..o..o.doodOOOOOOOOOOkgggkOO.o..O.
  OOOOOOOOOOOOOOOOOOOOOOOOOOOOOOOOOOOO
  kddkdddddddddkdddddddddddkdddddddkdd`;

export const WINDOW_BOX = 'pvyvpvvpvyv vuvvuvpvuvv .ddoooooOO.';
