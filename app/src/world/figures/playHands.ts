// Hands in a game, in the letters of `PROPS`. The wrist is in column 2.
import { sprite } from './sprite';

export const PLAY_HANDS = {
  palm: sprite(-6, '...S .S.S.S .S.S.S .sSsSs ssSSSs .ssSs ..zs'),
  mallowUp: sprite(-7, '..ww .wwwB .wwBL ..BL ...L ...L ...L ..ss ..zs'),
};
