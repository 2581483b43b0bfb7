import type { Season } from '@core/seasons';
import { glow } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { flipbook, stand } from '../../terrain/drawing';
import { firelight } from '../../terrain/lampLight';
import { BARK } from '../../terrain/trees';
import type { Tile } from '../../Tile';

const HEARTH = `
  .......jO.......
  ......kjoO......
  .....jokjoO.....
  ....jokjOkjO....
  .nmjokkjokkjOnm.
  NNnkNnmkknmkkNNn
  .NN.NNnNNNNnNNN.`;
const STONES = { m: 0xdcd4dc, n: 0xa098b0, N: 0x686080 };
const LOGS = { k: BARK.deep, j: BARK.shade, o: BARK.base, O: BARK.light };

const FLAMES = `
  .......y..|..y.......|.....y....
  ....r.....|......r...|..........
  ....rr....|.....rr...|...r....o.
  ...rrr..o.|.r...rr...|...rr.....
  ...ror....|....rorr..|...rrr....
  .r.roor...|..rroor...|..rror.r..
  .rrooor.r.|..roooor..|..rooorr..
  .rooyoorr.|.rooyyor.r|r.royoorr.
  rroyyyoor.|.royyyoorr|rroyyyoor.
  rooywyyorr|rroyywyoor|rooywyyorr
  royywwyyor|rooywwyyor|royywwyoor
  .roywwyor.|.roywwyor.|.roywwyor.`;
const FIRE = { r: glow(0xe8442c), o: glow(0xff9433), y: glow(0xffd84d), w: glow(0xfff7cf) };

/** Every night, and in the cold half of the year by day too. */
const isLit = (night: boolean, season: Season): boolean =>
  night || season === 'autumn' || season === 'winter';

/** Logs laid in a ring of stones, and by night the light of the `bonfire` in it. */
export function hearth(tile: Tile, x: number, foot: number): void {
  if (!isLit(tile.night, tile.season)) return;
  stand(tile, x - 8, foot, HEARTH, { ...STONES, ...LOGS });
  if (tile.night) firelight(tile, x, foot + 2, 25);
}

export const bonfire = (x: number, foot: number): Mover => ({
  x: x - 5,
  y: foot - 14,
  frameMs: 150,
  frames: (night, season) => (isLit(night, season) ? flipbook(FLAMES, FIRE) : []),
});
