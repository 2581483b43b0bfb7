export type SignpostKind = 'text' | 'voice' | 'video' | 'photo' | 'capsule' | 'group';

/** For a memory with no motif. */
export const KIND_EMBLEMS: Record<SignpostKind, string> = {
  text: `
    wwwwwwwwww..
    wwwwwwwwwew.
    wbbbbbbwweee
    wwwwwwwwwwww
    wbbbbbbbbbbw
    wwwwwwwwwwww
    wbbbbbbbbwww
    wwwwwwwwwwww
    wbbbbbbbbbbw
    wwwwwwwwwwww
    wbbbbbwwwwww
    wwwwwwwwwwww
    eeeeeeeeeeee`,
  voice: `
    ...rrrr...
    ..rpwrrR..
    ..rprrrR..
    ..RRRRRR..
    ..rrrrrR..
    1.rrrrrR.1
    1.rrrrrR.1
    1..RRRR..1
    .1......1.
    ..111111..
    ....dd....
    ....dd....
    ..dddddd..`,
  video: `
    kkkkkkkkkkkkkk
    kykbbbbbbbbkyk
    kkkbbwbbbbbkkk
    kykbbwwwbbbkyk
    kkkbbwwwwwbkkk
    kykbbwwwbbbkyk
    kkkbbwbbbbbkkk
    kykbbbbbbbbkyk
    kkkkkkkkkkkkkk`,
  photo: `
    .rr..ssss.....
    eeeeeeeeeeeeee
    ddddsssssdd*yd
    dddskkkkksdddd
    dddskcwbksdddd
    dddskcbbksdddd
    dddskbbBksdddd
    dddskkkkksdddd
    ddddsssssddddd
    eeeeeeeeeeeeee`,
  capsule: `
    VVVVVVVVVVVVVV
    VVwwwwwwwwwwVV
    VwVwwwwwwwwVwV
    VwwVwwwwwwVwwV
    VwwwVwrrwVwwwV
    VwwwwrprrwwwwV
    VwwwwrrrRwwwwV
    VwwwwwRRwwwwwV
    VwwwwwwwwwwwwV
    VVVVVVVVVVVVVV`,
  group: `
    ....yyyyyyyyyy
    ....yyyyyyyyyy
    ..ccccccccccYy
    ..ccccccccccYy
    wwwwwwwwwwbcYy
    wbbbbbbbbwbcYy
    wwwwwwwwwwbcYy
    wbbbbbbwwwbcYy
    wwwwwwwwwwbc..
    wbbbbbbbbwbc..
    wwwwwwwwww....
    eeeeeeeeee....`,
};
