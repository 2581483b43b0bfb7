// The old grandstand, the open terraces and the boards around the pitch.
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import { rowsOf, sprite, stand } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { crowd, topOf, type Block } from './crowd';
import { CLUB } from './paints';

const TILES: Ramp = { light: 0xf88c60, base: 0xdc5844, shade: 0xb44040, deep: 0x782c40 };
const { k: ink, N: navy, b: blue, i: iron, s: steel, W: white, y: gold } = CLUB;

const CREST = `
  YyyyyyyyW
  YyyyNyyyy
  YyNNNNNyy
  YyyNNNyyy
  .YyNyNyy.
  ..Yyyyy..
  ....Y....`;

function gable(tile: Tile, middle: number, eaves: number, rise: number): void {
  const reach = Math.round(rise * 1.3);
  const layer = (inset: number, colour: Colour): void =>
    shaft(
      tile,
      [eaves - rise + inset, middle, middle + 1],
      [eaves, middle - reach + inset * 1.3, middle + 1 + reach - inset * 1.3],
      colour,
    );
  layer(-1, TILES.deep);
  layer(0, white);
  layer(2, navy);

  if (rise > 12)
    stand(tile, middle - 4, eaves - 1, CREST, tile.night ? { ...CLUB, y: CLUB.L } : CLUB);
  else tile.rect(middle - 1, eaves - 3, 3, 3, gold);
  if (rise > 12) tile.rect(middle, eaves - rise - 7, 1, 7, iron);
  if (!tile.night) return;
  for (let drop = 0; drop < rise; drop += 3)
    for (const side of [-1, 1])
      tile.dot(middle + side * Math.round(drop * 1.3), eaves - rise + drop, LAMP_CORE);
}

const PENNANT = 'ivv... ivvvvv ivvv.. i..... i.....';
const BRACKET = 'WWWWWW s..sW. s.sW.. ssW... sW.... W.....';

/** A tiled roof with a gable and a fretted valance, on iron posts. */
export function grandstand(tile: Tile, block: Block): void {
  const { x, foot, width, far } = block;
  const [pitch, valance, rise] = far ? [4, 1, 7] : [9, 3, 14];
  const eaves = topOf(block) - (far ? valance : 0);
  const tones = roofing(tile, TILES);
  tile.rect(x, eaves, width, foot - eaves, 0x303c7c);
  crowd(tile, block, far ? [0.15, 0.4, 0.7] : [0, 0.08, 0.26, 0.85]);
  for (const left of [x - 1, x + width])
    tile.rect(left, eaves, 1, foot - eaves, white).rect(left - 1, eaves, 1, foot - eaves, iron);
  for (let row = 0; row < pitch; row++) {
    const [left, length] = [x - 4 + row, width + 8 - row * 2];
    const y = eaves - 1 - row;
    tile.rect(
      left,
      y,
      length,
      1,
      row === pitch - 1 ? tones.light : row % 3 ? tones.base : tones.shade,
    );
    if (row % 3 === 2)
      for (let shine = left + 3 + (row % 2) * 3; shine < left + length - 4; shine += 6)
        tile.rect(shine, y, 2, 1, tones.light);
    tile
      .rect(left, y, 2, 1, tones.shade)
      .dot(left, y, tones.deep)
      .rect(left + length - 2, y, 2, 1, tones.light);
  }
  if (!far)
    tile
      .draw(x, eaves + valance, sprite(BRACKET, CLUB))
      .draw(x + width - 6, eaves + valance, sprite(BRACKET, CLUB).mirrored());
  if (!far)
    for (const pole of [x + 7, x + 21, x + width - 22, x + width - 8])
      stand(tile, pole, eaves - pitch - 1, PENNANT, { ...CLUB, v: gold });
  const middle = x + (width >> 1);
  shaft(
    tile,
    [eaves - pitch, middle - rise, middle],
    [eaves - 1, middle - rise * 1.3 - pitch * 0.7, middle],
    tones.shade,
  );
  gable(tile, middle, eaves - 1, rise);
  tile.rect(x - 4, eaves, width + 8, 1, white).rect(x - 1, foot - 1, width + 2, 1, steel);
  for (let left = x - 4; left < x + width + 3; left += 4) {
    tile
      .rect(left, eaves + 1, 3, valance - 1, left % 8 < 4 ? white : steel)
      .dot(left + 1, eaves + valance, white);
    if (tile.night && left % 8 < 4)
      tile
        .rect(left, eaves + valance - 1, far ? 1 : 3, 2, LAMP)
        .dot(left + (far ? 0 : 1), eaves + valance, LAMP_CORE);
  }
}

/** The wall that lifts a stand above the boards, hung with the club's colours. */
export function parapet(tile: Tile, { x, foot, width }: Block, bottom: number): void {
  tile
    .rect(x - 2, foot, width + 3, bottom - foot, TILES.shade)
    .rect(x - 2, foot, width + 3, 1, steel);
  for (let left = x; left < x + width - 5; left += 7)
    tile.stamp(left, foot + 1, ['vvvvv', '.vvv.', '..v..'], { v: left % 2 ? white : gold });
}

const BANNER =
  'i........... ivvvvv....vv ivvvvvvvvvvv iWWWWvvvvvWW iWWWWWWWWWWW ivvvvWWWWWvv ivvvvvvvvvv. i....vvvvv.. i........... i........... i........... i...........';

/** Open steps, where somebody has brought a flag. */
export function terrace(tile: Tile, block: Block): void {
  const { x, width, foot, shirts, far } = block;
  const top = topOf(block);
  if (!far) stand(tile, x + width - 13, top + 5, BANNER, { ...CLUB, v: shirts[1]! });
  crowd(tile, block, far ? [0.15, 0.4] : [0, 0.12]);
  for (const left of [x - 2, x + width])
    tile
      .rect(left, top + 4, 2, foot - top - 4, steel)
      .rect(left + 1, top + 4, 1, foot - top - 4, white);
}

const ADVERTS = [
  { ground: navy, art: '.y....y....y....y. yyy..yyy..yyy..yyy .y....y....y....y.' },
  { ground: blue, art: 'WW.cccccccccc..... WW................ WW.ccccccccccccccc' },
];

export function hoardings(tile: Tile, y: number, height: number): void {
  for (let panel = 0; panel < 8; panel++) {
    const { ground, art } = ADVERTS[panel % 2]!;
    const left = panel * 32 + 12;
    tile.rect(left, y, 32, height, ground).rect(left, y, 1, height, ink);
    if (height > 4) stand(tile, left + 7, y + 4, art, CLUB);
  }
  tile.rect(0, y, tile.width, 1, height > 4 ? steel : navy);
}

const SCORE = rowsOf('nnn......n. ..n..c..nn. nnn......n. n....c...n. nnn.....nnn');

/** On two legs. Its lamps are `scale` pixels wide. */
export function scoreboard(tile: Tile, x: number, top: number, foot: number, scale: 1 | 2): void {
  const [width, height] = [15 * scale + 2, 9 * scale + 1];
  for (const leg of [x + 2 * scale, x + width - 3 * scale])
    tile.rect(leg, top, scale, foot - top, steel).rect(leg, top, 1, foot - top, iron);
  tile.rect(x, top, width, height, steel).rect(x + 1, top + 1, width - 2, height - 2, ink);
  shaft(
    tile,
    [top - scale * 2, x + scale, x + width - scale],
    [top - 1, x - 2, x + width + 2],
    roofing(tile, TILES).base,
  );
  tile
    .rect(x + 1 + scale * 2, top + height - 1 - scale, 3 * scale, 1, gold)
    .rect(x + 1 + scale * 10, top + height - 1 - scale, 3 * scale, 1, CLUB.r);
  SCORE.forEach((row, y) =>
    [...row].forEach((letter, column) => {
      if (letter !== '.')
        tile.rect(
          x + 1 + (column + 2) * scale,
          top + 1 + (y + 1) * scale,
          scale,
          scale,
          glow(letter === 'n' ? 0xecd070 : 0xec6858),
        );
    }),
  );
}
