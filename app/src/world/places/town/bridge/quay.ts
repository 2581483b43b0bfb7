// The boardwalk, with its rope rail and the fishermen's gear.
import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Ramp } from '../../../pixels/colour';
import { withShadow } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, litter, SNOW, snowbank, tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { lampPost } from '../street';
import { harbourColours } from './harbour';

const TIMBER: Ramp = { light: 0xf0c890, base: 0xd4a070, shade: 0xa07058, deep: 0x5c3c44 };
const UNDER_THE_BOARDS = 0x182848;
const ROPE = 0xf4e0b0;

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
      tile.dot(x + 2, y + 1, gap).dot(x - 4, y + 1, gap);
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

/** Posts `gap` apart from column `first`, with a rope that sags between them and is lit by night. */
export function ropeRail(tile: Tile, first: number, gap: number, top: number, foot: number): void {
  const height = foot - top;
  for (let x = first; x < first + tile.width; x += gap) {
    for (let step = 0; step < gap; step++) {
      const y = top + 1 + Math.round(Math.sin((step / gap) * Math.PI) * height * 0.35);
      tile.dot(x + step + 1, y, step % 3 ? ROPE : TIMBER.base);
      if (tile.night && step % 8 === 4) tile.rect(x + step + 1, y + 1, 1, height > 5 ? 2 : 1, LAMP);
    }
  }
  for (let x = first; x < first + tile.width; x += gap) {
    piling(tile, x - 1, top, foot, height > 5 ? 4 : 2, TIMBER);
    if (height > 5) tile.rect(x - 1, top + 2, 4, 1, ROPE);
  }
}

const LIFEBUOY = '..WrrW.. .WWrrWW. rW....Wr rr....rr RW....Wr .ssrrWW. ..sRRs..';

const BARREL = `
  .OOoooolll.
  .kkkkkkiii.
  OOoOooolloll
  OOoOooolloll
  OOoOooolloll
  .kkkkkkiii.
  .OOoooolll.`;

/** What is kept in the quay's barrels: poppies, hydrangeas, a crab, then a lit fir. */
const KEPT: Record<Season, string> = {
  spring: '..p...p.... .ppp.ppp.p. .pyp.pypppp p.t.t.t.pyp pptttttttt. .ttttttttt.',
  summer: '....vvv.... .vv.vWv.vv. vvWvvvvvvWv vvvvtttvvvv .ttttttttt.',
  autumn: 'r.r.....r.r rr..k.k..rr .r.rrrrr.r. ..rrrrrrr.. .R.RRRRR.R.',
  winter:
    '.....h..... .....t..... ....WWW.... ...ttttb... ....ttt.... ...WWWWW... ..htttttt.. ...ttbtt... ..WWWWWWW.. .ttbtttthtt',
};

/** The day's catch, and a cat who has plans for it. */
const CATCH = `
  p...p....................
  ppppp....................
  pkpkp.......n...n...n....
  ppWpp...n..sWs.nsW.sWn...
  .ppp....nsWWWkW.sWWWWkW..
  .pWpp...oollllllllllllll.
  ppWpp...OOOOOOOOOOOOOOOO.
  ppWppp.pOoollllllllllllO.
  ppWppp.pOOOOOOOOOOOOOOOO.
  pWpWpppp.oollllllllllll..`;

export function paintQuay(tile: Tile, night: boolean, random: Random): void {
  const colours = { ...harbourColours(night), p: 0xff9848, t: 0x3c8c50, v: 0xb888f0 };
  planks(tile, random, 95, [3, 3, 4, 4, 4, 5]);
  tile.rect(0, 93, tile.width, 1, TIMBER.light).rect(0, 94, tile.width, 1, TIMBER.shade);
  litter(tile, 30, [97, 113]);
  snowbank(tile, 93, 4);
  withShadow(
    tile,
    96,
    () => {
      ropeRail(tile, 6, 32, 86, 96);

      stand(tile, 227, 95, LIFEBUOY, colours);
      for (const x of [111, 204]) {
        stand(tile, x, 96, BARREL, colours);
        stand(tile, x, 89, KEPT[tile.season], colours);
      }
      stand(tile, 139, 98, CATCH, colours);
      for (const x of [70, 182]) lampPost(tile, night, x, 97, 30, 'harbour');
    },
    0.4,
  );
  const dark = tinted(TIMBER, 0x2c2040, 0.55);
  tile
    .rect(0, 115, tile.width, 1, isWinter(tile) ? SNOW.light : TIMBER.light)
    .rect(0, 116, tile.width, 2, dark.shade);
  tile.rect(0, 118, tile.width, 2, UNDER_THE_BOARDS);
  for (let x = 6; x < tile.width; x += 32) {
    piling(tile, x + 14, 115, 119, 6, dark);
    tile.dot(x, 116, dark.light).rect(x - 3, 119, 9, 1, mix(UNDER_THE_BOARDS, 0x58b4d4, 0.4));
  }
  if (night)
    for (const x of [14, 114, 148, 222])
      castLight(tile, { x, y: 94, radiusX: 34, radiusY: 12, strength: 0.45 });
}
