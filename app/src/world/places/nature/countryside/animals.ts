// The farm's animals, in the letters of `farmPaints`.
import { starlit } from '../../../pixels/light';
import { inked, setDown } from '../../gardens/props';
import type { Mover } from '../../place';
import { flipbook, sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { farmPaints, LIME } from './paints';

const COW = `
  ...............Y.....Y.
  ...............ywkkkwy.
  .............KKwwwkwwKK
  ..wwwKKKKwwwwwpmwwwwwp.
  .kwwwkkkkKwwwwnmkwwwk..
  k.wwwwkkkwwwKKnmwwwww..
  k.KKwwwwwwwKKKnppppppp.
  k.kkKwwwwwwkkkNpqpppqp.
  k.kkkmwwwwwkkmmnppppp..
  k.nkmmmmmmmmmmmmnyY....
  ..nmmnnnnnnnnnmmw......
  ..nmNNppp...NNnmw......
  ..nm.N.p....NN.nw......
  ..nm.N......NN.nw......
  ..kk.k......kk.kk......`;

const FOX = `
  ..........k....k.
  ..........Aa..aa.
  ..........Aaaaaa.
  .ww.......Akaaka.
  wwwa.....wwaaaaww
  waaa......wwkkww.
  Aaaa.....AAwwww..
  AAaaa...AAaawww..
  .AAaaa.AAaaaawa..
  ..AAAAAAaaaAaAa..
  ....AAAAAkk.k.k..`;

export const HORSE = `
  ...............o.o....
  ..............kOkO....
  .............kkOOkO...
  ............kkoOOOwO..
  ............kkoOkOwO..
  ...........kkooOOOOwO.
  ..........kkoooodoOwwO
  .........kkoooOO.doOmm
  ..kOOOOOOkooooOO...dnn
  .kkooOOOOOooooOO......
  kkooooooooooooOO......
  kkooooooooooooOO......
  kkdoooooooooooo.......
  kk.doodddddddoo.......
  kk.doodd..dddoo.......
  k..oo.dd..dd.oO.......
  ...oO.dd..dd.oO.......
  ...ww.dd..dd.ww.......
  ...kk.kk..kk.kk.......`;

const HEN = `
  .....rr..|.........
  A....aa..|A........
  AA..aakY.|AAaaa....
  AAaaaar..|AAaaaarr.
  .AAaaaa..|.AAAaaak.
  ..AAAA...|..AAA.aa.
  ...Y.Y...|...Y.Y.Y.`;

const SHEEP = `
  .wwwww...
  mwwwwwKK.
  mmwwwmkKk
  nmmmmmnk.
  .k...k...`;

/** In winter the cow is indoors, and a fox comes by. */
export function atPasture(tile: Tile, night: boolean, x: number, foot: number): void {
  const animal = sprite(isWinter(tile) ? FOX : COW, farmPaints(night));
  setDown(tile, isWinter(tile) ? x + 4 : x, foot, under(starlit, night, animal));
}

/** She roosts at night. */
export const hen = (x: number, foot: number): Mover => ({
  x,
  y: foot - 9,
  frameMs: 520,
  frames: (night) => (night ? [] : flipbook(HEN, farmPaints(night)).map(inked)),
});

export function sheep(tile: Tile, night: boolean, x: number, y: number): void {
  const fleece = isWinter(tile) && { w: 0xe0ccb0, m: 0xb89c8c, n: LIME.deep };
  const one = under(starlit, night, sprite(SHEEP, { ...farmPaints(night), ...fleece }));
  tile.draw(x, y, x % 2 ? one.mirrored() : one);
}
