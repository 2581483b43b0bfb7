// Paving and the things that stand on it.
import { between, type Random } from '@core/random';
import { channels, glow, mix, rgb, type Colour } from '../../pixels/colour';
import { rowsOf, stand } from '../terrain/drawing';
import { coneOfLight, GASLIGHT, WARM } from '../terrain/lampLight';
import { isWinter, litter, SNOW, snowbank } from '../terrain/seasonal';
import type { Tile } from '../Tile';

export const IRON = 0x2c3350;
export const IRON_LIGHT = 0x566285;

/** What is close to lit windows keeps warm colours and dark outlines. */
function byWindowLight(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  return glow(rgb(red * 0.92, green * 0.83, 14 + blue * 0.76));
}

interface Paving {
  top: number;
  /** The height of each course of slabs, from far to near. */
  courses: readonly number[];
  /** Must divide the tile's width. */
  slab: 8 | 16 | 32;
  colour: Colour;
}

export function paving(
  tile: Tile,
  random: Random,
  { top, courses, slab, colour: dry }: Paving,
): void {
  const colour = isWinter(tile) ? mix(dry, 0xa8b8e0, 0.6) : dry;
  const joint = mix(colour, 0x50486e, 0.16);
  const worn = mix(colour, 0xfff6dc, 0.2);
  let y = top;
  courses.forEach((height, course) => {
    tile.rect(0, y, tile.width, height, colour).rect(0, y + height - 1, tile.width, 1, joint);
    for (let x = (course % 2) * (slab / 2); x < tile.width; x += slab) {
      const isWorn = between(random, 0, 3) === 0;
      // Joints lean, so that the slabs lie flat and don't read as a wall.
      for (let row = 0; row < height - 1; row++) {
        if (isWorn) tile.rect(x - row, y + row, slab, 1, worn);
        tile.dot(x - row, y + row, joint);
      }
    }
    y += height;
  });
  litter(tile, (y - top) * 6, [top, y - 2]);
  snowbank(tile, top - 2, y - top > 8 ? 3 : 2);
  if (y - top > 8) snowbank(tile, y - 2, 4);
}

/** Each head, large and small, with the patch of light that it makes. */
const LAMPS = {
  gas: {
    large:
      '...k... ..kik.. .kiikk. kkkkkkk .kgwgk. .kwwgk. .kgwak. ..kkk.. ...k... ...k... .kkkkk.',
    small: '.k. kkk gwg gwg .k.',
    housing: 'lantern',
    glare: GASLIGHT,
  },
  harbour: {
    large: '...k... ..kki.. kkkkkii .gwwwg. .gwwwg. .gwwwg. .agwga. .kkkkk. ...k...',
    small: '.k. kkk gwg kkk',
    housing: 'cage',
    glare: WARM,
  },
} as const;

/** At night it lights the ground, so paint that first. */
export function lampPost(
  tile: Tile,
  night: boolean,
  x: number,
  foot: number,
  height: number,
  kind: keyof typeof LAMPS = 'gas',
): void {
  const top = foot - height;
  const small = height < 24;
  const { housing, glare, ...heads } = LAMPS[kind];
  const head = rowsOf(small ? heads.small : heads.large);
  const glass = night
    ? { g: glow(mix(glare.air[0], 0xffffff, 0.3)), w: glow(glare.white[0]), a: glow(glare.air[1]) }
    : { g: 0xcfe9f2, w: 0xfffbea, a: 0xcfe9f2 };
  const palette = { k: IRON, i: IRON_LIGHT, ...glass };
  const [y, ground] = [top + (head.length >> 1) + 1, foot + (small ? 1 : 8)];
  if (night) coneOfLight(tile, { x, y, ground, reach: Math.round(height / 2) + 5, housing, glare });
  tile.rect(x, top, 1, height, IRON).stamp(x - (head[0]!.length >> 1), top, head, palette);
  stand(
    tile,
    x - 2,
    foot - 1,
    small ? '.kkk.' : '.ikk. ..k.. .ikk. .ikk. .ikk. .ikk. iikkk',
    palette,
  );
}

const BENCH = [
  '.llllllllllllllllll.',
  '.wwwwwwwwwwwwwwwwww.',
  '..kddddddddddddddk..',
  '.llllllllllllllllll.',
  'kwwwwwwwwwwwwwwwwwwk',
  'k.kddddddddddddddk.k',
  'llllllllllllllllllll',
  'wwwwwwwwwwwwwwwwwwww',
  '.k................k.',
  'kk................kk',
];

export function bench(tile: Tile, x: number, foot: number): void {
  tile.stamp(x, foot - BENCH.length, BENCH, {
    l: 0xd99a56,
    w: 0x9a5c38,
    d: 0x5c3838,
    k: IRON,
  });
}

/** Striped cloth that widens toward a scalloped hem. */
export function awning(
  tile: Tile,
  night: boolean,
  x: number,
  y: number,
  width: number,
  height: number,
  colour: Colour,
): void {
  const shown = (day: Colour): Colour => (night ? byWindowLight(day) : day);
  const stripe = height > 3 ? 3 : 2;
  for (let column = 0; column < width; column++) {
    const cloth = Math.floor(column / stripe) % 2 ? 0xfff4e0 : colour;
    const start = column === 0 || column === width - 1 ? 1 : 0;
    tile.rect(x + column, y + start, 1, height - 1 - start, shown(cloth));
    if (column % stripe !== 2)
      tile.dot(x + column, y + height - 1, shown(mix(cloth, 0x2a2a66, 0.26)));
  }
  if (isWinter(tile)) tile.rect(x + 1, y - 1, width - 2, height >> 1, shown(SNOW.light));
}
