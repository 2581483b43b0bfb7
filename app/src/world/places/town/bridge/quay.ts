// The boardwalk, with its mooring piles and what stands along its edge.
import { between, type Random } from '@core/random';
import { mix, type Ramp } from '../../../pixels/colour';
import { withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, litter, SNOW, snowbank, tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { standOutlined } from '../grounds';
import { lampPost } from '../street';
import { harbourColours } from './harbour';
import { pelican, seaLion } from './wildlife';

const TIMBER: Ramp = { light: 0xf0c890, base: 0xd4a070, shade: 0xa07058, deep: 0x5c3c44 };
const UNDER_THE_BOARDS = 0x182848;

/** Planks that run along the quay, `courses` rows deep from far to near. */
export function planks(tile: Tile, random: Random, top: number, courses: readonly number[]): void {
  const timber = isWinter(tile) ? tinted(TIMBER, 0x9ca0c8, 0.4) : TIMBER;
  let y = top;
  courses.forEach((height, course) => {
    const {
      light,
      base,
      shade: gap,
    } = tinted(timber, timber.deep, (course / courses.length) ** 2 * 0.4);
    const faces = [base, mix(base, light, 0.4), mix(base, gap, 0.25)];
    for (let x = course * 23 + 9, end = x + tile.width; x < end; x += 64) {
      const face = faces[between(random, 0, 2)]!;
      for (let row = 0; row < height; row++)
        tile.rect(x - row, y + row, 64, 1, face).dot(x - row, y + row, gap);
      tile.rect(x + between(random, 20, 40), y, 20, 1, mix(face, light, 0.6));
      if (height < 4) continue;
      tile.rect(
        x + between(random, 6, 44),
        y + height - 3,
        between(random, 6, 13),
        1,
        mix(face, gap, 0.45),
      );
    }
    y += height;
    tile.rect(0, y - 1, tile.width, 1, gap);
  });
}

function piling(
  tile: Tile,
  x: number,
  top: number,
  foot: number,
  width: number,
  tones: Ramp,
): void {
  tile
    .rect(x, top, width, foot - top + 1, tones.shade)
    .rect(x, top, width >> 1, foot - top + 1, tones.deep);
  tile.rect(x + width - 1, top, 1, foot - top + 1, tones.base);
  tile.rect(x, top - 1, width, 1, tones.light);
  if (isWinter(tile)) tile.rect(x, top - 2, width, 2, SNOW.light);
}

export function mooring(tile: Tile, x: number, foot: number, height: number): void {
  piling(tile, x, foot - height, foot, 2, TIMBER);
}

const LIFEBUOY =
  '..WrrrW.. .WWrrrWW. WWs...WWW rr.....rr rr.....rr Rr.....rr sWW...WWW .ssRrrWW. ..sRRRs..';

const CRAB = 'r.r.....r.r rr..k.k..rr .r.rrrrr.r. ..rrrrrrr.. .R.RRRRR.R.';

const SEAT = `
  ...eeeeeeeeeeeeeeeeee...
  ..eTTTTTTTTTTTTTTTTTTe..
  ..et.et.et.et.et.et.et..
  ..et.et.et.et.et.et.et..
  eeTt.et.et.et.et.et.eTee
  t.TTTTTTTTTTTTTTTTTTTT.t
  eeeeeeeeeeeeeeeeeeeeeeee
  tttttttttttttttttttttttt
  tT....................tT
  tT....................tT
  tT....................tT`;

const LIFEBUOY_POST = 244;
/** What carries the rope. Two of the posts are lamps. */
const POSTS = [34, 73, 112, 150, 198, LIFEBUOY_POST];
const LAMPS = [112, 198];

/** It carries a string of bulbs. */
function rope(tile: Tile): void {
  POSTS.forEach((start, at) => {
    const end = POSTS[at + 1] ?? POSTS[0]! + tile.width;
    for (let x = start; x < end; x++) {
      const y = 86 + Math.round(4 * Math.sin(((x - start) * Math.PI) / (end - start)));
      tile.dot(x, y, isWinter(tile) ? SNOW.light : x % 3 ? TIMBER.light : TIMBER.base);
      if (tile.night && (x - start) % 8 === 4) tile.rect(x, y + 1, 1, 2, LAMP);
    }
    if (tile.night)
      castLight(tile, { x: (start + end) >> 1, y: 93, radiusX: 30, radiusY: 15, strength: 0.6 });
  });
}

function furnish(tile: Tile): void {
  const colours = { ...harbourColours(tile.night), e: 0x78d0a8, T: 0x246858 };
  const gear = (x: number, foot: number, drawing: string): void =>
    standOutlined(tile, x, foot, sprite(drawing, colours));
  for (const x of POSTS)
    if (LAMPS.includes(x)) lampPost(tile, tile.night, x, 97, 34, 'harbour');
    else piling(tile, x - 2, x === LIFEBUOY_POST ? 81 : 85, 96, 5, TIMBER);
  seaLion(tile, 15, 98);
  gear(LIFEBUOY_POST, 96, LIFEBUOY);
  if (!tile.night) pelican(tile, 147, 84);
  gear(216, 97, SEAT);
  if (tile.season === 'autumn' && !tile.night) gear(94, 100, CRAB);
}

/** The beam along the water's edge, `depth` rows thick. */
export function edgeBeam(tile: Tile, top: number, depth: number): void {
  tile.rect(0, top, tile.width, depth, TIMBER.shade).rect(0, top, tile.width, 1, TIMBER.light);
  if (depth < 3) return;
  tile
    .rect(0, top + 1, tile.width, 1, TIMBER.base)
    .rect(0, top + depth - 1, tile.width, 1, mix(TIMBER.shade, TIMBER.deep, 0.5));
  for (let x = 12; x < tile.width; x += 32) tile.rect(x, top + 1, 1, depth - 1, TIMBER.deep);
}

export function paintQuay(tile: Tile, _night: boolean, random: Random): void {
  planks(tile, random, 95, [3, 3, 4, 4, 4, 5]);
  edgeBeam(tile, 92, 3);
  litter(tile, 18, [97, 113]);
  snowbank(tile, 92, 3);
  rope(tile);
  withShadow(tile, 97, () => furnish(tile), 0.25);
  const dark = tinted(TIMBER, 0x2c2040, 0.55);
  tile
    .rect(0, 115, tile.width, 1, isWinter(tile) ? SNOW.light : TIMBER.light)
    .rect(0, 116, tile.width, 2, dark.shade);
  tile.rect(0, 118, tile.width, 2, UNDER_THE_BOARDS);
  for (let x = 6; x < tile.width; x += 32) {
    piling(tile, x + 14, 115, 119, 6, dark);
    tile.dot(x, 116, dark.light).rect(x - 3, 119, 9, 1, mix(UNDER_THE_BOARDS, 0x58b4d4, 0.4));
  }
}
