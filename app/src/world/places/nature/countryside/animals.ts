// The farm's animals, in the letters of `farmPaints`.
import { starlit } from '../../../pixels/light';
import { Pixels } from '../../../pixels/Pixels';
import { inked, setDown } from '../../gardens/props';
import type { Mover } from '../../place';
import { UNFROZEN } from '../../terrain/movers';
import { flipbook, rowsOf, sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { farmPaints, LIME } from './paints';

/** Her eyes are `e` when open and `c` when closed. */
const COW = rowsOf(`
  ...................Y.......Y...
  ...................yY.KKK.Yy...
  ....................wkkkwww....
  ................KKKwwwkwwwwwKKK
  ...wwwKKKKKwwwwwkppmwwwwwwwwppk
  .wwwwkkkkkKKwwwwwkkmwewwwewwkk.
  mwwwwkkkkkkkwwwwwmnmckwwwkcw...
  mwwwwwkkkkkkwwwwwmnmwwwwwwww...
  mKKwwwwkkkwwwKKKwmnmpppppppw...
  kkKKwwwwwwwwKKKKKmNppppppppp...
  kkkkKwwwwwwwkkkKKmNppqpppqpp...
  kkkkkwwwwwwwkkkkkmnNppppppp....
  kkkkmwwwwwwwkkkkmmmnrrrrrr.....
  nkkmmmmwwwwwmkkmmmmmnnyY.......
  nmmmmmmmmmmmmmmmmmmmm.hy.......`);
const STANDING = rowsOf(`
  nmmmnnnnnnnnnnnnmmmm
  nmmmNNpppppnNNNnmmw.
  nmm.NNNpppp.NNN.nmw.
  nmw.NNN.p.p.NNN.nmw.
  nmw.NNN.....NNN.nmw.
  nmw.NNN.....NNN.nmw.
  kkk.kkk.....kkk.kkk.`);
const LYING = ['nnmwwwwwknnnnnkmwwwwww', '.nnmmmmmkNNNNNknmmmmm.'];

const FOX = `
  .............k.....k.
  .............Aa...aa.
  .............Aaaaaaa.
  .............Aaaaaaa.
  .ww.........AAakaakaa
  wwwa........wwaaaaaaw
  wwaaa........wwwakww.
  Aaaaa.......AAwwwww..
  AAaaa.....AAaaawww...
  AAaaaa...AAaaaawww...
  .AAaaa..AAaaaaawwa...
  .AAAaaaAAaaaAaaaaa...
  ..AAAAAAAaaaaAaaAa...
  ....AAAAAAAAAAkkAk...
  ........AAkkk.kk.kk..`;

export const HORSE = `
  .....o..o......
  ....kOkkO......
  ...kkOkkkO.....
  ..kkoOOkwOO....
  ..kkoOOOwOO....
  .kkooOkOwwO....
  .kkooOkOOwOO...
  kkkoooOOOwwO...
  kkooodoOOOwwO..
  kkoooddoOOwwwO.
  kooooo.doOmwwm.
  koooooo.dnmkmm.
  oooooooo.nnnn..
  oooooooOO......`;

const HEN = `
  .......rr..|...........
  kk....rrr..|kk.........
  kkk...aaka.|kkk........
  kkA...aaaYY|kkA........
  .AAA.Aaar..|.AAAaaaa...
  .AAaaaaaa..|.AAaaaaaarr
  .AAAaaAaa..|.AAAaaAaaar
  ..AAAAaaA..|..AAAAAaaka
  ...AAAAA...|...AAAA.raa
  .....h.h...|.....h.h..Y
  .....YY.YY.|.....YY.YY.`;

const SHEEP = `
  .wwwww...
  mwwwwwKK.
  mmwwwmkKk
  nmmmmmnk.
  .k...k...`;

/** The cow grazes by day and lies down at night. In winter she is indoors, and a fox comes by. */
export function atPasture(tile: Tile, night: boolean, x: number, foot: number): void {
  const paints = farmPaints(night);
  const eyes = night ? { e: paints.w!, c: paints.k! } : { e: paints.k!, c: paints.w! };
  const animal = isWinter(tile)
    ? sprite(FOX, paints)
    : Pixels.fromRows([...COW, ...(night ? LYING : STANDING)], { ...paints, ...eyes });
  setDown(tile, isWinter(tile) ? x + 6 : x, foot, under(starlit, night, animal));
}

/** It swishes by day, for the cow that `atPasture` stands at `x`, `foot`. */
export const cowTail = (x: number, foot: number): Mover => ({
  x: x - 4,
  y: foot - 17,
  frameMs: 700,
  seasons: UNFROZEN,
  frames: (night) =>
    night
      ? []
      : flipbook(
          '...k|...k ..k.|..k. ..k.|.k.. ..k.|kk.. ..k.|kk.. .kk.|k... .kk.|.... .k..|....',
          farmPaints(night),
        ),
});

/** By night she is only a shape against the barn's light. */
export const hen = (x: number, foot: number): Mover => ({
  x,
  y: foot - 12,
  frameMs: 520,
  frames: (night) => flipbook(HEN, farmPaints(night)).map(inked),
});

export function sheep(tile: Tile, night: boolean, x: number, y: number): void {
  const fleece = isWinter(tile) && { w: 0xe0ccb0, m: 0xb89c8c, n: LIME.deep };
  const one = under(starlit, night, sprite(SHEEP, { ...farmPaints(night), ...fleece }));
  tile.draw(x, y, x % 2 ? one.mirrored() : one);
}
