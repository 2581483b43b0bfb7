// The old grandstand, the terrace and the people who fill them.
import { pickOne, seededRandom } from '@core/random';
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import { rowsOf, stand } from '../../terrain/drawing';
import { isWinter, roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { CLUB, HAIR, SKINS } from './paints';

const TILES: Ramp = { light: 0xf88c60, base: 0xdc5844, shade: 0xb44040, deep: 0x782c40 };
const { k: ink, N: navy, b: blue, i: iron, s: steel, W: white, y: gold } = CLUB;

/** Watching, cheering, and holding up a scarf. `j` is a shirt and `v` the scarf's other stripe. */
const FANS = [
  '....... ..aaa.. .aaaaa. .fkfkf. .fffff. ..vWv.. .jjjvj. .jjjjj.',
  '....... f.aaa.f jaaaaaj jfkfkfj jffRffj .jjjjj. .jjjjj. .jjjjj.',
  'vWvWvWv f.aaa.f jaaaaaj jfkfkfj jfffffj .jjjjj. .jjjjj. .jjjjj.',
].map(rowsOf);
const FAR_FANS = ['.... .aa. .ff. .jj.', '.... .aa. .ff. jjjj'].map(rowsOf);

interface Block {
  x: number;
  foot: number;
  width: number;
  tiers: number;
  shirts: readonly Colour[];
  /** Drawn at half the size. */
  far?: boolean;
}

/** Returns the row of its top. */
function crowd(tile: Tile, { x, foot, width, tiers, shirts, far }: Block): number {
  const random = seededRandom(x + width);
  const hats = seededRandom(foot);
  const [rise, gap, fans] = far ? [4, 4, FAR_FANS] : [8, 8, FANS];
  for (let tier = 0; tier < tiers; tier++) {
    const y = foot - (tier + 1) * rise;
    tile.rect(x, y, width, rise, tier > 1 ? ink : navy).rect(x, y + rise - 1, width, 1, iron);
    for (let left = 1 + (tier % 2) * (far ? 2 : 1); left <= width - gap + 1; left += gap) {
      const [f, hair, j] = [pickOne(random, SKINS), pickOne(random, HAIR), pickOne(random, shirts)];
      const fan = pickOne(random, [fans[0]!, ...fans]);
      // In the cold, everyone wears a woolly hat.
      tile.stamp(x + left, y, fan, {
        ...CLUB,
        f,
        j,
        a: isWinter(tile) ? pickOne(hats, [CLUB.r, CLUB.b, CLUB.g]) : hair,
        v: shirts[0]!,
      });
    }
  }
  return foot - tiers * rise;
}

export const HOME_SHIRTS = [gold, gold, 0x58a0f0, 0x58a0f0, white];
export const AWAY_SHIRTS = [CLUB.r, CLUB.r, white];

const CREST = `
  ..kkkkk..
  .kWWkWWk.
  kWWWWWWWk
  kkWkkkWkk
  kWWkkkWWk
  ksWWkWWWk
  kskWWWkWk
  .ksssssk.
  ..kkkkk..`;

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
  layer(4, blue);
  if (rise > 12)
    stand(tile, middle - 4, eaves - 1, CREST, tile.night ? { ...CLUB, W: glow(0xecf0f8) } : CLUB);
  else tile.rect(middle - 1, eaves - 3, 3, 3, gold);
  const tip = Math.round(eaves - rise * 1.55);
  tile.rect(middle, tip, 1, rise * 0.55, iron);
  stand(
    tile,
    middle + 1,
    tip + (rise > 12 ? 4 : 1),
    rise > 12 ? 'yyy...... yyyyYY... yyyyYYyyy yyyyYYy.. yyy......' : 'yyy yy',
    CLUB,
  );
  if (!tile.night) return;
  for (let drop = 1; drop < rise; drop += 3)
    for (const side of [-1, 1])
      tile.dot(middle + side * Math.round(drop * 1.3), eaves - rise + drop, CLUB.L);
}

const BAYS = 3;

/** A tiled roof with a gable and a fretted valance, on iron posts. */
export function grandstand(tile: Tile, block: Block): void {
  const { x, foot, width, far } = block;
  const [pitch, valance, rise] = far ? [4, 1, 7] : [10, 3, 16];
  const bay = width / BAYS;
  const tops = Array.from({ length: BAYS }, (_, at) =>
    crowd(tile, { ...block, x: x + at * bay, width: bay }),
  );
  const eaves = tops[0]! - valance - (far ? 1 : 2);
  const tones = roofing(tile, TILES);
  tile.rect(x, eaves, width, valance + (far ? 1 : 2), ink);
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
    for (const post of [x + bay - 1, x + bay * 2 - 1])
      tile
        .rect(post, eaves, 1, foot - eaves, steel)
        .stamp(post - 3, eaves + valance, ['sssssss', '.s.s.s.', '..sss..'], CLUB);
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
    if (tile.night && left % 8 < 4) tile.dot(left + 1, eaves + valance, CLUB.L);
  }
}

/** The visitors' open steps, with a rail along the back. */
export function terrace(tile: Tile, block: Block): void {
  const { x, width, foot } = block;
  const top = crowd(tile, block);
  tile.rect(x - 1, top - 1, width + 2, 1, white);
  for (const left of [x - 1, x + width]) tile.rect(left, top - 1, 1, foot - top + 1, steel);
  for (let left = x; left < x + width - 4; left += 7)
    tile
      .rect(left, top - 6, 1, 5, iron)
      .stamp(left + 1, top - 6, ['vv..', 'vvvv', 'vv..'], { v: left % 2 ? CLUB.r : white });
}

const ADVERTS = [
  { ground: navy, art: '.c..bbbbbbbbbbbb.. ccc............... .c..bbbbbbbb......' },
  { ground: blue, art: '.y....y....y....y. yyy..yyy..yyy..yyy .y....y....y....y.' },
];

export function hoardings(tile: Tile, y: number, height: number): void {
  for (let panel = 0; panel < 8; panel++) {
    const { ground, art } = ADVERTS[panel % 4 === 2 ? 1 : 0]!;
    tile.rect(panel * 32 + 14, y, 32, height, ground).rect(panel * 32 + 14, y, 1, height, ink);
    if (height > 4) stand(tile, panel * 32 + 21, y + 3, art, CLUB);
  }
}

const SCORE = rowsOf('nnn......n. ..n..c..nn. nnn......n. n....c...n. nnn.....nnn');

/** On two legs. Its lamps are `scale` pixels wide. */
export function scoreboard(tile: Tile, x: number, top: number, foot: number, scale: 1 | 2): void {
  const [width, height] = [15 * scale + 2, 9 * scale + 1];
  for (const leg of [x + 2 * scale, x + width - 3 * scale])
    tile.rect(leg, top, scale, foot - top, iron);
  tile.rect(x, top, width, height, white).rect(x + 1, top + 1, width - 2, height - 2, ink);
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
