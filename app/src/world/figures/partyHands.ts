// What hands do and hold at a party, in the letters of `PROPS`. The wrist is in column 2.
import { sprite } from './sprite';

export const PARTY_HANDS = {
  fingerUp: sprite(-3, '...S ...s ..Sss ..sss ..zs'),
  thumbUp: sprite(-3, '..S ..s ..sSS ..sss ..zss'),
  maraca: sprite(-8, '..rrr .rwrrr .yyyyy .ggggg ..rrr ...L ...L ...L ..ss ..zs'),
  maracaTipped: sprite(-7, '...rrr ..ywrrr ..gyyrr ..rggyy ...Lrg ...L ..L ..ss ..zs'),
  lemonade: sprite(-8, 'r .r wrwwww yByyyu yByyyu yyyyyu .yyuu .vvvv ..ss ..zs'),
};
