// The dark planting along the foot of a scene.
import { between, pickOne, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../pixels/colour';
import { rowsOf } from '../terrain/drawing';
import { along } from '../terrain/land';
import { isWinter, SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';

const LEAF_TONES: Record<Season, readonly [Colour, Colour, Colour]> = {
  spring: [0x58a858, 0x2c7450, 0x1a4c48],
  summer: [0x48984c, 0x24644c, 0x164040],
  autumn: [0xb87438, 0x7c4038, 0x442838],
  winter: [0x487890, 0x345478, 0x243858],
};

const MOUND = rowsOf(`
  .......lll..ll......
  ...ll.bllllblll.....
  ..blllbbllbbbllbll..
  .bbbllbbbbbbbbbbllb.
  bbbbbbbdbbbdbbbbbbbb
  bdbbdbdddbddbbdbbdbb
  dddddddddddddddddddd
  dddddddddddddddddddd`);

/** `l`, `x` and `s` are a flower's light, colour and shade. */
export const BLOOMS = {
  tulip: rowsOf('x.x.l sxxll sxxxl .sxx. ..v.. ..v..'),
  daisy: rowsOf('.x.l. xxxll .xyx. sxxxx .s.x. ..v.. ..v..'),
  berries: rowsOf('..... ..xl. xlsx. sx...'),
};

export function bloom(tile: Tile, x: number, y: number, rows: string[], colour: Colour): void {
  const [l, s] = [mix(colour, 0xfffce8, 0.4), mix(colour, 0x582868, 0.35)];
  tile.stamp(x, y, rows, { x: colour, l, s, y: 0xffd848, v: LEAF_TONES[tile.season][0] });
}

/** Leaves along the bottom rows, with drifts of the season's `flowers` among them. */
export function border(
  tile: Tile,
  flowers: Record<Season, readonly Colour[]>,
  springBloom = BLOOMS.daisy,
): void {
  const random = seededRandom(tile.height);
  const [l, b, d] = LEAF_TONES[tile.season];
  const foot = tile.height;
  tile.rect(0, foot - 3, tile.width, 3, d);
  const cap = isWinter(tile) ? { l: SNOW.light, b: SNOW.deep, d: b } : { l, b, d };
  along(random, [12, 19], (x) => tile.stamp(x, foot - between(random, 6, 8), MOUND, cap));
  along(random, [15, 26], (x) => tile.stamp(x, foot - 4, MOUND, { l: b, b: d, d }));
  const rows = isWinter(tile)
    ? BLOOMS.berries
    : tile.season === 'spring'
      ? springBloom
      : BLOOMS.daisy;
  along(random, [40, 66], (x) => {
    const colour = pickOne(random, flowers[tile.season]);
    for (let head = between(random, 1, 2); head >= 0; head--)
      bloom(tile, x + head * 6, foot - (head % 2 ? 8 : 5), rows, colour);
  });
}
