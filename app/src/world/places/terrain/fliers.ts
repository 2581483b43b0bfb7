// What crosses the sky, in the letters of the passers-by. All face right, and are far away.
export const FLIERS = {
  balloon: `
    ..qrwrr..
    .qmrwrwr.
    qqmrwrwrr
    qqmrwrwrr
    qqmrwrwrr
    .qmrwrwr.
    .qqmrwrr.
    ..qqrrr..
    ...qqq...
    ...H.H...
    ...DDD...`,
  biplane: `
    .......yyyyy..|.......yyyyy..
    rr......H.H..m|rr......H.H...
    qrrrrrwrrrrrrH|qrrrrrwrrrrrrH
    ...qqqqyyyyq.m|...qqqqyyyyq..
    .........H....|.........H....`,
  geese: `
    D...D................|.....................
    .D.D.................|.DDD.................
    ..D..................|D.D.D...D...D........
    ........DDDDD........|.........D.D.........
    .......D..D..D..D...D|..........D..........
    .................D.D.|.................DDD.
    ...D...D..........D..|................D.D.D
    ....D.D..............|....DDD..............
    .....D...............|...D.D.D.............`,
  airliner: `
    ......................r.........
    ......................rw........
    mmmmmmmmmmwwwwwwwww...wwwwwwwww.
    ........................mmHHmmww
    .........................HH.....`,
  helicopter: `
    ...mHHHHHHHm|.....mHHHm..
    m......H....|.......H....
    rrrrrrrrrL..|rrrrrrrrrL..
    .....qrrrrr.|.....qrrrrr.
    .....HHHHH..|.....HHHHH..`,
  eagle: `
    DD...........DD|...............
    .DDDD.....DDDD.|....DD...DD....
    ...DDDD.DDDD...|.DDDDDDwDDDDDD.
    ......DwD......|DD....DDD....DD
    .......D.......|.......D.......`,
};
