import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { rowsOf, sprite, stand } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';

import { TEAL } from './facades';

export const SMALL_TRAM = `
  ......ssssssssss......
  ..cccccccccccccccccc..
  .dddddddddddddddddddd.
  .rwgrwgrwgrwgrwgrwgrr.
  .rggrggrggrggrggrggrr.
  .rrrrrrrrrrrrrrrrrrrr.
  hrrrrrrrrrrrrrrrrrrrrr
  .dddddddddddddddddddd.
  ...kkk..........kkk...`;

export const SMALL_TAXI = `
  ...yyyyy....
  ..ywgywgy...
  ryyyyyyyyyyh
  ookkooookkoo
  ..kk....kk..`;

const BY_DAY: Palette = {
  k: 0x2c2844,
  s: 0xb8acc0,
  c: 0xfff4e0,
  r: 0xdc4040,
  d: 0x882840,
  y: 0xffc030,
  o: 0xd88428,
  g: 0x5c94cc,
  w: 0xc8ecfa,
  h: LAMP_CORE,
};

const BY_NIGHT: Palette = {
  k: glow(0x141430),
  s: glow(0x484c84),
  c: glow(0xc8a898),
  r: glow(0xc03c48),
  d: glow(0x702440),
  y: glow(0xd89838),
  o: glow(0x905838),
  g: LAMP,
  w: LAMP_CORE,
  h: LAMP_CORE,
};

export const vehicle = (drawing: string, x: number, foot: number, drift: number): Mover => ({
  x,
  y: foot - rowsOf(drawing).length + 1,
  drift,
  frameMs: 1000,
  frames: (night) => [sprite(drawing, night ? BY_NIGHT : BY_DAY)],
});

const GIRDER = 'ttttt TTTTT TtTTT TTTTT';

/** A tram on an iron bridge, which reaches `reach` columns each way from `middle`. */
export function elevatedTram(tile: Tile, middle: number, y: number, reach: number): void {
  const iron = tile.night
    ? { t: glow(TEAL.light), T: glow(TEAL.shade) }
    : { t: TEAL.light, T: TEAL.shade };
  for (let x = middle - reach; x < middle + reach; x += 5) stand(tile, x, y + 3, GIRDER, iron);
  stand(tile, middle - 7, y - 1, SMALL_TRAM, tile.night ? BY_NIGHT : BY_DAY);
}
