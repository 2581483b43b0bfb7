// The arched main stand, the open terraces and the boards around the pitch.
import { CLEAR, glow, mix, type Ramp } from '../../../pixels/colour';
import { rowsOf, stand } from '../../terrain/drawing';
import { LAMP_CORE } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { crowd, TIER, UNDER_COVER, type Block } from './crowd';
import { CLUB } from './paints';

const TILES: Ramp = { light: 0xf88c60, base: 0xdc5844, shade: 0xb44040, deep: 0x782c40 };
const { k: ink, N: navy, b: blue, i: iron, s: steel, W: white, y: gold } = CLUB;

const CREST = `
  kkkkkkkkkkk
  kYyyyyyyyWk
  kYyyyNyyyyk
  kYyNNNNNyyk
  kYyyNNNyyyk
  .kYyNyNyyk.
  ..kYyyyyk..
  ...kkYkk...
  .....k.....`;

interface Shell {
  middle: number;
  reach: number;
  foot: number;
  /** The rows of the roof's edge and of the arch that it hangs from, at their highest. */
  eaves: number;
  arch: number;
}

function seating(tile: Tile, { middle, reach, foot, eaves }: Shell): void {
  const tiers = Math.floor((foot - eaves - 3) / TIER);
  tile.rect(middle - reach, eaves, reach * 2 + 1, foot - eaves, UNDER_COVER);
  const width = Math.floor((reach * 2 - 4) / 3);
  for (let block = 0; block < 3; block++) {
    const x = middle - reach + block * (width + 3);
    crowd(tile, { x, foot, width, tiers, shirt: block === 1 ? 0x60b8fc : gold });
    for (let step = 0; step < tiers * TIER && block > 0; step++)
      tile.rect(x - 3, foot - 1 - step, 3, 1, mix(step % 2 ? iron : steel, UNDER_COVER, step / 30));
  }
}

/** A curved roof, hung by cables from a white arch. Paint it first: it clears the sky above it. */
export function grandstand(tile: Tile, shell: Shell): void {
  const { middle, reach, foot, eaves, arch } = shell;
  const isLarge = reach > 45;
  const [depth, tube] = isLarge ? [5, 2] : [3, 1];
  const edgeAt = (aside: number): number =>
    Math.round(eaves + (foot - eaves) * 0.72 * (aside / reach) ** 2);
  const archAt = (aside: number): number =>
    Math.round(arch + (foot - arch) * (Math.abs(aside) / (reach + 7)) ** 3);
  seating(tile, shell);
  for (const side of [-1, 1]) tile.rect(middle + side * reach - 1, eaves, 3, foot - eaves, steel);
  for (let aside = -reach - 2; aside <= reach + 2; aside++) {
    const [x, edge] = [middle + aside, edgeAt(aside)];
    const isRib = aside % 8 === 0;
    tile
      .rect(x, 0, 1, edge, CLEAR)
      .rect(x, edge - depth, 1, depth, isRib ? TILES.shade : aside > 8 ? TILES.light : TILES.base)
      .dot(x, edge - depth, isRib ? TILES.deep : TILES.shade)
      .dot(x, edge, white)
      .rect(x, edge + 1, 1, tube, ink);
    if (isRib) tile.rect(x, archAt(aside), 1, Math.max(0, edge - depth - archAt(aside)), steel);
    if (tile.night && aside % 4 === 0) tile.dot(x, edge + 1, LAMP_CORE);
  }
  const [lit, unlit] = tile.night ? [glow(0xb8f0ff), glow(0x58a8e8)] : [white, iron];
  for (let aside = -reach - 7; aside <= reach + 7; aside++) {
    const top = archAt(aside);
    const drop = Math.max(tube, archAt(Math.abs(aside) + tube) - top);
    tile.rect(middle + aside, top, 1, drop + 1, unlit).rect(middle + aside, top, 1, drop, lit);
  }
  if (isLarge)
    stand(tile, middle - 5, eaves + 2, CREST, tile.night ? { ...CLUB, y: CLUB.L } : CLUB);
}

/** Open steps with a wall behind them. */
export function terrace(tile: Tile, block: Block): void {
  const { x, width, foot, tiers } = block;
  const top = foot - tiers * TIER;
  tile
    .rect(x - 2, top - 1, width + 4, foot - top + 1, steel)
    .rect(x - 2, top - 1, width + 4, 1, white);
  crowd(tile, block);
}

const ADVERTS = [
  { ground: navy, art: 'b..b..b..b..b..b.. .b..b..b..b..b..b. b..b..b..b..b..b..' },
  { ground: blue, art: 'cc.ccccccccccccccc .................. ..................' },
];

export function hoardings(tile: Tile, y: number, height: number): void {
  for (let panel = 0; panel < 8; panel++) {
    const { ground, art } = ADVERTS[panel % 2]!;
    const left = panel * 32 + 12;
    tile.rect(left, y, 32, height, ground).rect(left, y, 1, height, ink);
    if (height > 4) stand(tile, left + 7, y + 3, art, CLUB);
  }
  tile.rect(0, y - 1, tile.width, 1, white);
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
