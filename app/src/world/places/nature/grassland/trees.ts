import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../../pixels/colour';
import { moonlitLeaves } from '../../terrain/nightfall';
import type { Tile } from '../../Tile';
import { carve, lettered } from '../../terrain/carving';

/** Spring covers the branches in lilac flowers before the leaves come. */
const CANOPIES: Record<Season, Ramp> = {
  spring: { light: 0xecd0ff, base: 0xb890ec, shade: 0x8060c4, deep: 0x4c3c88 },
  summer: { light: 0xc0dc5c, base: 0x6ca840, shade: 0x387444, deep: 0x204844 },
  autumn: { light: 0xe8cc58, base: 0x9ca03c, shade: 0x5c703c, deep: 0x384838 },
  winter: { light: 0xc4c488, base: 0x849468, shade: 0x546858, deep: 0x384448 },
};

/** The leaves of whatever has no flowers. */
export const greenery = ({ season }: Tile): Ramp =>
  CANOPIES[season === 'spring' ? 'summer' : season];

/** Lilac would be lost against a spring night's violet sky. */
const MOONLIT_BLOSSOM: Ramp = {
  light: glow(0xc8a8ec),
  base: glow(0x9470cc),
  shade: glow(0x5c44a0),
  deep: glow(0x2c2060),
};

const moonlit = (tones: Ramp): Ramp =>
  tones === CANOPIES.spring ? MOONLIT_BLOSSOM : moonlitLeaves(tones);

const THORNWOOD: Ramp = { light: 0xc88c54, base: 0x8c583c, shade: 0x5c3838, deep: 0x3c2834 };
const BAOBAB_BARK: Ramp = { light: 0xe8b488, base: 0xb88068, shade: 0x845860, deep: 0x543c50 };

type Shelf = readonly [x: number, y: number, reach: number];

interface Tree {
  wood: string;
  bark: Ramp;
  /** From the back forward, measured like the wood. */
  shelves: readonly Shelf[];
  shedsLeaves?: boolean;
}

export const ACACIA: Tree = {
  wood: `
    70,76
    s 20,48 21,34 25,24 30,12 32,12 28,25 24,35 25,48
    s 13,76 17,72 19,62 19,52 16,42 10,33 6,23 8,23 13,32 20,40 23,46 28,38 38,32 51,28 58,21 61,22 53,31 40,35 32,42 27,51 25,62 26,71 30,76
    b+ 22,76 22,62 23,52 28,42 31,37 39,33 40,36 32,43 28,52 31,76
    l+ 25,76 24,62 26,52 31,43 33,43 28,52 32,76
    b/ 13,32 19,40 22,46
    b/ 39,33 52,29 58,23
    s/ 42,31 44,24 50,15
    d/ 17,74 20,63 20,54
    s/ 24,27 19,20 18,14
    s/ 30,12 34,6
    s/ 27,23 38,19 45,14
    s/ 27,24 38,20 46,14`,
  bark: THORNWOOD,
  shelves: [
    [36, 3, 19],
    [19, 11, 16],
    [52, 11, 17],
    [12, 21, 12],
    [61, 20, 12],
  ],
};

export const BAOBAB: Tree = {
  wood: `
    50,60
    b 12,60 15,55 15,42 17,30 18,24 12,19 6,17 5,13 8,15 14,16 19,19 18,12 14,6 16,6 21,11 24,18 26,10 25,3 27,3 29,10 29,17 34,12 36,6 38,6 37,13 33,21 40,18 45,13 46,15 42,20 33,26 34,34 36,45 36,55 39,60
    s+ 0,60 0,0 22,0 23,19 29,22 32,25 25,26 22,32 21,44 22,52 20,60
    d+ 10,60 15,40 18,24 19,25 17,42 18,54 16,60
    l+ 31,29 34,27 42,60 34,60 32,52 32,40
    s/ 27,32 26,40 27,46
    s/ 30,48 30,55 31,59
    s/ 25,52 25,59
    l/ 28,36 28,42
    s/ 10,16 9,10 7,8
    s/ 18,11 20,5
    s/ 28,9 32,4
    s/ 36,12 41,9
    s/ 42,19 45,19`,
  bark: BAOBAB_BARK,
  shelves: [
    [10, 13, 8],
    [41, 13, 8],
    [17, 6, 9],
    [33, 5, 11],
  ],
  shedsLeaves: true,
};

/** A flat pad of leaves: dark beneath, and heaped with clumps that catch the sun. */
export function shelf(tile: Tile, [x, y, reach]: Shelf, tones: Ramp): void {
  const random = seededRandom(x * 7 + y);
  const depth = Math.max(1, Math.round(reach / 5));
  tile
    .oval(x, y + 1, reach, depth - 1, tones.deep)
    .oval(x + 1, y, reach - 1, depth - 1, tones.shade);
  if (depth === 1) {
    tile.rect(x - reach + 3, y - 1, reach * 2 - 4, 1, tones.base);
    return;
  }
  for (let offset = 4 - reach; offset < reach - 1; offset += between(random, 4, 6)) {
    const top = y - Math.round((1 - (offset / reach) ** 2) * depth * 0.8) - between(random, 0, 1);
    const left = x + offset;
    tile.oval(left, top + 1, 4, 1, tones.shade).oval(left + 1, top, 4, 1, tones.base);
    tile.rect(left - 1, top + 2, 2, 1, tones.base).rect(left + 3, top + 2, 1, 1, tones.base);
    tile.rect(left, top - 2, 4, 1, offset > -reach * 0.5 ? tones.light : tones.base);
    if (offset > -reach * 0.5)
      tile.rect(left + 1, top - 1, 5, 1, tones.light).dot(left + 3, top, tones.light);
    tile.rect(left - 1, y + depth + (Math.abs(offset) < reach * 0.6 ? 1 : 0), 2, 1, tones.deep);
  }
}

/** `x` is the left edge of its branches. */
export function plant(tile: Tile, tree: Tree, x: number, foot: number, size = 1): void {
  const wood = carve(tree.wood, lettered(tree.bark), size);
  const top = foot - wood.height + 1;
  tile.draw(x, top, wood);
  if (tree.shedsLeaves && tile.season === 'winter') return;
  const tones = tree.shedsLeaves ? greenery(tile) : CANOPIES[tile.season];
  const leaves = tile.night ? moonlit(tones) : tones;
  for (const pad of tree.shelves) {
    const [across, down, reach] = pad.map((measure) => Math.round(measure * size));
    shelf(tile, [x + across!, top + down!, reach! + (size < 1 ? 1 : 0)], leaves);
  }
}

export function farAcacia(tile: Tile, x: number, foot: number, height: number, tones: Ramp): void {
  const fork = foot - (height >> 1) + 1;
  tile.line(x, foot, x, fork, tones.deep);
  for (const side of [-2, 2]) tile.line(x, fork, x + side, foot - height + 1, tones.deep);
  shelf(tile, [x, foot - height, Math.min(7, height - 1)], tones);
}
