import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { glass, LAMP, LAMP_CORE } from '../terrain/lights';
import { tinted } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';

const FROND: Ramp = { light: 0x9fdc5c, base: 0x4fb050, shade: 0x2c8452, deep: 0x1f5c4c };
const FRONDS_IN: Record<Season, Ramp> = {
  spring: tinted(FROND, 0xc8f070, 0.25),
  summer: FROND,
  autumn: tinted(FROND, 0xe09030, 0.5),
  winter: tinted(FROND, 0x70849c, 0.5),
};
export const FOAM_AT_NIGHT = glow(0x8fe8f0);

export const beachPalette = (night: boolean): Palette => ({
  w: 0xfffaf0,
  m: 0xcfd6e2,
  r: 0xee5548,
  q: 0xb23a48,
  k: BARK.deep,
  o: BARK.base,
  O: BARK.light,
  y: 0xffd24d,
  T: 0x4fc9c4,
  t: 0x2a8f98,
  s: 0xe6c284,
  S: 0xc9a06c,
  l: night ? LAMP_CORE : 0xffd24d,
  h: night ? LAMP : 0xd9f3ff,
  ...glass(night),
});

/** Where each frond ends, as shares of its length: across, then up. */
const FRONDS = [
  [-0.6, -0.6],
  [0.65, -0.55],
  [-1, -0.2],
  [1, -0.15],
  [-0.9, 0.3],
  [0.9, 0.35],
  [-0.4, 0.62],
  [0.42, 0.66],
] as const;

export function palm(tile: Tile, x: number, foot: number, height: number, lean: number): void {
  const girth = height > 30 ? 4 : 2;
  const frond = FRONDS_IN[tile.season];
  for (let row = 0; row < height; row++) {
    const left = x + Math.round(lean * (row / height) ** 1.8);
    const width = girth + (row < 4 ? 1 : 0) - (girth > 2 && row > height * 0.6 ? 1 : 0);
    tile.rect(left, foot - row, width, 1, row % 4 ? BARK.base : BARK.shade);
    tile.rect(left, foot - row, width >> 1, 1, row % 4 ? BARK.light : BARK.base);
  }
  const [crownX, crownY, length] = [x + lean + 1, foot - height, height * 0.34 + 3];
  FRONDS.forEach(([across, up], index) => {
    const [spine, leaf] =
      index < 2
        ? [frond.shade, frond.deep]
        : index < 4
          ? [frond.base, frond.shade]
          : [frond.light, frond.base];
    for (let step = 0; step <= length * 1.5; step++) {
      const share = step / (length * 1.5);
      const left = Math.round(crownX + across * length * share);
      const top = Math.round(
        crownY - up * length * share - Math.sin(share * Math.PI) * length * 0.24,
      );
      const hang = Math.round(Math.sin(share ** 0.8 * Math.PI) * length * (left % 2 ? 0.2 : 0.12));
      tile.rect(left, top + 1, 1, hang, leaf).dot(left, top, spine);
      if (hang > 2) tile.dot(left, top + hang, index < 4 ? frond.deep : frond.shade);
    }
  });
  if (girth > 2)
    tile.stamp(crownX - 3, crownY + 1, ['.oo.oo', 'kokkok', '.kkok', '..kk'], {
      o: BARK.base,
      k: BARK.deep,
    });
}

export const LIGHTHOUSE = `
  .....k...........
  ....rrq..........
  ...rrrqq.........
  ..rrrrqqq........
  ...khlhk.........
  ...klllk.........
  ...khlhk.........
  .kkkkkkkkk.......
  .k.wwwmm.k.......
  ..kkkkkkk........
  ...wwwmm.........
  ...rrrqq.........
  ...rrgqq.........
  ...rrgqq.........
  ...rrrqq.........
  ..wwwwwmm........
  ..wwwwwmm........
  ..wwwwwmm........
  ..wwwwwmm........
  ..rrrrrqq........
  ..rrrgrqq.....k..
  ..rrrgrqqrrrrrrq.
  .rrrrrrrqqrrrrrqq
  .wwwwwwwmmqqqqqqq
  .wwwkkwwmmmgmmgm.
  .wwwkkwwmmwgwwgw.
  .wwwkkwwmmwwwwww.`;

export const SMALL_LIGHTHOUSE = `
  ..r..
  .rrq.
  .hlh.
  kkkkk
  .wwm.
  .rrq.
  .rrq.
  .wwm.
  wwwmm
  rrrqq
  rrrqq
  wwkmm`;

export const LIFEGUARD_TOWER = `
  ..............krrrrr..........
  ..............krrrr...........
  ..............kyyyyy..........
  ..............k...............
  .........rrrrrrrrrrq..........
  ......rrrrrrrrrrrrrrqqq.......
  ...rrrrrrrrrrrrrrrrrrqqqqq....
  ..qqqqqqqqqqqqqqqqqqqqqqqqq...
  .....ttttttttttttttttttt......
  .....TwwwwwwwwwwwTTTTTtt......
  .....TwGGggwGGggwTTwTTtt......
  .....TwGgggwGgggwTwrwTtt......
  .....TwggggwggggwwrrrwTt......
  .....TwggggwggggwTwrwTtt......
  .....TwwwwwwwwwwwTTwTTtt......
  .wwwwwwwwwwwwwwwwwwwwwwwwwww..
  .w..wTTTwTTrrwTTwTTTwTttw..w..
  .w..wtttwtwttrttwtttwtttw..w..
  .w..wTTTwTrTTwTTwTTTwTttw..w..
  .w..wTTTwTTwrrTTwTTTwTttw..w..
  OOOOOOOOOOOOOOOOOOOOOOOOOOOOO.
  .ooooooooooooooooooooooooooo..
  .....wmm...........mwm.O...O..
  .....wm.mm.......mm.wm.OoooO..
  .....wm...mm...mm...wm.O...O..
  ....wm......mmm......wm.O...O.
  ....wm....mm...mm....wm.OoooO.
  ....wm..mm.......mm..wm.O...O.
  ....wmmm...........mmwm.O...O.
  ...wwwwwwwwwwwwwwwwwwwwm.OoooO
  ...wm.................wm.O...O
  ...wm.................wm.O...O
  ..Swm................Swm.OoooO
  .SSSSSS.............SSSSSO...O`;

export const PARASOL = `
  ...........k...........
  ........rrwwwrr........
  .....wwrrrwwwrrrww.....
  ...rwwwrrwwwwwrrwwwq...
  ..rrwwrrrwwwwwrrrwmqq..
  .rrwwwrrrwwwwwrrrwmmqq.
  rrrwwwrrrwwwwwrrrmmmqqq
  .q..m..q..mom..q..m..q.
  ...........o...........
  ...........o...........
  ...........o...........
  ...........o...........
  ..TT.......o...........
  ...ww......o...........
  ....TT.....o......yr...
  .....wwTTwwoT....wyrr..
  ....o.o...ooo....wwTT..
  ..SoSSSoSSSoSoSSS.wT...`;

export const FURLED_PARASOL = `
  ..k..
  ..r..
  .wrq.
  .wrq.
  .wrq.
  rwrmq
  .yyy.
  rwrmq
  r.o.q
  ..o..
  ..o..
  ..o..
  .SoS.`;

export const ROWING_BOAT = `
  ww..........O.........ww
  Twwww......O.......wwwwt
  .TTTwwwwwwOwwwwwwwwwTtt.
  .TTTTTTTTOTTTTTTTTTTttt.
  ..TTTTTTOTTTTTTTTTtttt..
  ...rrrOOrrrrrrrrrqqqq...
  .SSSSOOSSSSSSSSSSSSSSSS.`;

export const DRIFTWOOD = `
  ..m..............m...
  ...m.....w......m....
  ...wm....m....wm.....
  .wwwwwwwwwwwwwwmm.mm.
  wSmmmSSmmmmmSmmmmm...
  .SSSSSSSSSSSSSSS.....`;

/** A snowman, as a beach can manage one. */
export const SANDMAN = `
  ......ww.....
  .....rrrq....
  ....rrrrqq...
  ....wwwwmm...
  ....sksksS...
  ....ssrrsS..o
  o...ssssSS.o.
  .o.TTTTTtto..
  ..ossssTtSS..
  ..sssksTtSS..
  ..sssssstSS..
  .ssssksssSSS.
  .ssssssssSSS.
  .sssssssSSSS.
  SSSSSSSSSSSSS`;

export const SURFBOARDS = `
  ..y........
  .yyy.......
  .yry....w..
  yyryy..wwT.
  yyryy..wwT.
  yyryy.wwTTt
  yyryy.wTTTt
  yyryy.TTTwm
  yyryy.TTwwm
  yyryy.TwwTt
  yyryy.wwTTt
  yyryy.wTTTt
  .yry...TTt.
  SyryS.STTtS`;

export const SANDCASTLE = `
  ......krr....
  ......k......
  ....s.s.S....
  ....sssSS....
  s.s.ssoSS.s.S
  ssS.sssSS.sSS
  ssSsssssSssSS
  ssSssooosssSS
  SSSSSoooSSSSS`;

export const SMALL_TOWER = `
  ...rrrrq...
  .rrrrrrqqq.
  ..TTTTTtt..
  ..TGgGgtt..
  ..Tggggtt..
  wwwwwwwwwww
  w.TTTTTtt.w
  OOOOOOOOOOO
  ..wm...mw..
  ..w.mmm.w..
  .wmm...mmw.
  .w.......w.`;

export const SMALL_PARASOL = `
  ...rwr...
  .wrrwrrw.
  wwrwwwrmm
  ....o....
  ....o....
  ....o....
  .TwToTw..`;

/** A striped changing hut whose `c` and `d` are its own colour, lit and shaded. */
export const HUT = `
  ........w........
  ......wwwmm......
  ....wwwdddmmm....
  ..wwwddcccddmmm..
  wwwddcckgkccddmmm
  .ddccccgGgccccdd.
  .cwccwckgkcwccwd.
  .cwccwccwccwccwd.
  .cwccwwwwwwwccwd.
  .cwccwdddddwccwd.
  .cwccwdGggdwccwd.
  .cwccwdgggdwccwd.
  .cwccwdddddwccwd.
  .cwccwdcccdwccwd.
  .cwccwdccydwccwd.
  .cwccwdcccdwccwd.
  .cwccwdcccdwccwd.
  .cwccwdddddwccwd.
  OOOOOOOOOOOOOOOOO
  .ok..ooooooo..ok.`;

export const SMALL_HUT = `
  ...w...
  .wwdmm.
  wdcccdm
  .ccGcd.
  .cwwwd.
  .cwgwd.
  .cwdwd.
  ooooooo`;
