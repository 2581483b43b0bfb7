// What the neighbours have out, in the letters of `streetPaints`.
import type { Season } from '@core/seasons';
import type { Mover } from '../../place';
import { paintFrames, sprite } from '../../terrain/drawing';
import { streetPaints } from './paints';

export const MAILBOX = `
  .....rr.
  .....rr.
  .bBBBkB.
  bbBBBkBB
  bbBBBBBB
  .bbbbbbb
  ...nw...
  ...nw...
  ...nw...
  ...nw...
  ...nw...
  ...nw...`;

export const CAR = `
  ....qrrrRRRRRRR....
  ...qrGGggggggggR...
  ..qrGGggggggggggR..
  .kqrggggggggggggRk.
  .qrrrrrrRRRRRRRRRR.
  qrrrrrrrrrrrrrrrrRR
  qwwrrrkkkkkkkrrrwwR
  qwyrrrknnnnnkrrrwyr
  qqqqqqqqqqqqqqqqqqq
  nnmmmmmyyyyymmmwwww
  .kkk...........kkk.
  .kkk...........kkk.`;

/** On the lawn between the houses: washing, lemonade, a heap of leaves, a snowman. */
export const ON_THE_LAWN: Record<Season, string> = {
  spring: `
    dO.....................dO
    dOnn.................nndO
    dO..nynnnynnynnynnynn..dO
    dO..mwwwwww.pppp.BBBB..dO
    dO..mwwwwwwppppppbBBB..dO
    dO..mwwwwww.pppp.bB.B..dO
    dO..nmwwwww.pwwp.bB.B..dO
    dO..nmwwwww.pppp.bB.BB.dO
    dO...mBBBBBB...........dO
    dO...nmwwwww...........dO
    dO...nm.wwm............dO
    dO.....................dO
    dO.....................dO
    dO............wwpw.....dO
    dO...........OOOOOO....dO
    dO...........doOoOo....dO
    dO............dooo.....dO`,
  summer: `
    ....yywwyywwyywwyyww...
    ...yywwwyywwyywwyyyww..
    ..yyywwyyywwyywwwyywww.
    ..aa.nn.aa.nn.aa.nn.aa.
    ...o................O..
    ...o................O..
    ...o................O..
    ...o................O..
    ...o................O..
    ...o.............ww.O..
    ...o.y...........yywO..
    ...o.w...........yy.O..
    ..OOOOOOOOOOOOOOOOOOOO.
    ...dooooooooooooooooo..
    ...doOOwwwwwvwwwwOOOO..
    ...doOOwwwyyyywwwOOOO..
    ...dooowwyyyyyywwoooo..
    ...doOOwwwyyyywwwOOOO..
    ...doOOOOOOOOOOOOOOOO..`,
  autumn: `
    ..................k.k.k
    ..................kkkkk
    ....................d..
    .....dd......dd.....d..
    .....ddOwwwwOdd....d...
    .....ddOkwwkOdd....d...
    ......dwwkkwwd....d....
    .....a.wwppww.y...d....
    ......rwwaawway..d.....
    ....rraaryaayyaya......
    ...qrAraarraayaayy.....
    ..qqrrAAraaraarayaa....
    .QqrqqrrAArraraaraay...
    QQqqQqqrqqrrAArrAAraa.y`,
  winter: `
    .........kkkk.........
    .........kkkk.........
    .........rrrR.........
    .......kkkkkkkk.......
    ........Nnwwwn........
    .......Nnwkwkwn.......
    .d.....Nnwwaaaa....d..
    ..d.....Nnwwwn....dd..
    .ddd...qrrrrRRr..d..d.
    ....ddNnqrwwwwwnd.....
    ......Nnqrwkwwwn......
    ......Nnnrwwwwwn......
    .....NNnnwwkwwwwn.....
    .....Nnnwwwwwwwwn.....
    .....Nnnnwwkwwwwn.....
    .....NNnnnwwwwwnn.....
    ......NNNnnnnnnn......`,
};

export const LEMONADE_SELLER = `
  ..AAaa...
  .AAaaaa..
  AAssssa.s
  A.sksk.As
  ..ssss.p.
  .pppppp..
  .ppppp...`;

export const SLEDGE = `
  .............qq.
  rrrrRRRRRRRR...q
  .d...d...d.....q
  qqqqqqqqqqqqqqq.`;

/** Beside the front steps. */
export const BY_THE_STEPS: Record<Season, string> = {
  spring: 'p.y.p.. p.y.p.r v.v.v.r .vuvuv. qrrrrRR .qrrrR. .qrrrR.',
  summer: '...BB... B.b..B.. .BbBBBB. ..bBBBBB ..bBBBB. ..bbbbb.',
  autumn: '....u.... .AAaaaaa. AAjaaajaa AAjjajjaa AAaaaaaaa AAjajajaa .AAjjjaA. ..AAAAA..',
  winter: '..y.y... ...y.... uvvyvV.. uvvyvV.. yyyyyrwR uvvyvrwR uuuyuqwq',
};

const CHILD_ON_A_SWING = `
  ..AAa..
  .AAaaa.
  AAssss.
  A.sksk.
  ..ssss.
  syyyyys
  .ayyyy.
  OOkkkOO
  ..s.s..
  ..r.r..`;

/** It hangs `length` rows from `x`, `y`. By night and in winter nobody is on it. */
export function swing(x: number, y: number, length: number): Mover {
  return {
    x: x - 7,
    y,
    frameMs: 330,
    alive: true,
    frames: (night, season) => {
      const paints = streetPaints(night);
      const isEmpty = night || season === 'winter';
      return paintFrames(4, 15, length + 3, (frame, step) => {
        const out = [0, 1, 0, -1][step]! * (isEmpty ? 1 : 3);
        for (const rope of [4, 10]) frame.line(rope, 0, rope + out, length, paints.O!);
        frame.rect(3 + out, length, 9, 2, paints.r!);
        if (!isEmpty) frame.draw(4 + out, length - 7, sprite(CHILD_ON_A_SWING, paints));
      });
    },
  };
}
