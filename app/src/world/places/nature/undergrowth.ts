// Rocks, animals and the low plants that frame the wild places.
import { between, seededRandom, type Random } from '@core/random';
import type { Colour, Ramp } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Palette } from '../../pixels/Pixels';
import { sprite, stand } from '../terrain/drawing';
import { GRASS, lawn, trail } from '../terrain/ground';
import { along, fillBelow, rolling, type Span } from '../terrain/land';
import { under } from '../terrain/lights';
import { isWinter, litter, SNOW, turf } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { STRIP } from '../place';
import { lettered, outlined } from '../terrain/carving';
import { through } from '../terrain/contours';

export const GRANITE: Ramp = { light: 0xd8d4c8, base: 0xa4a4b0, shade: 0x6e7494, deep: 0x444a6c };
export const SPRUCE: Ramp = { light: 0x68b470, base: 0x2f8060, shade: 0x205858, deep: 0x143444 };
export const MOSS: Ramp = { light: 0xa8d858, base: 0x62ac48, shade: 0x38804a, deep: 0x205448 };

/** Someone who keeps still, outlined and lit like a mover that is `alive` so as to stand out. */
export function resident(
  tile: Tile,
  x: number,
  foot: number,
  drawing: string,
  palette: Palette,
): void {
  const picture = under(starlit, tile.night, sprite(drawing, palette));
  const top = foot - picture.height + 1;
  // The lowest rows go without, or legs would merge.
  const body = outlined(picture).crop(0, 0, picture.width + 2, Math.ceil(picture.height * 0.8) + 1);
  tile.draw(x - 1, top - 1, body).draw(x, top, picture);
}

export type Block = readonly [left: number, top: number, width: number, height: number];

/** A weathered block with a sunlit top and right face, under `moss` or the winter's snow. */
export function crag(tile: Tile, [left, top, width, height]: Block, rock: Ramp, moss?: Ramp): void {
  const random = seededRandom(left * 7 + top);
  const shoulder = Math.round(Math.min(height * 0.5, width * 0.22));
  const [first, second] = [Math.ceil(width * 0.16), Math.floor(width * (0.6 + random() * 0.2))];
  const tilt = between(random, 0, 1);
  const crest = through([0, shoulder, first, tilt, second, 1 - tilt, width - 1, shoulder - 1]);
  const corner = Math.round(width * (0.3 + random() * 0.2));
  const cover = isWinter(tile) ? SNOW : moss && turf(tile, moss);
  const seam = top + Math.round(height * (0.45 + random() * 0.15));
  for (let column = 0, drip = 0; column < width; column++) {
    const [x, y] = [left + column, top + crest(column)];
    const foot = top + height - (column < 1 || column > width - 2 ? 1 : 0);
    const brow = Math.max(y + 1, top + Math.round(shoulder - Math.abs(column - corner) * 0.15));
    const lit = Math.min(foot - brow - 2, (column - corner + 1) * 5);
    tile
      .rect(x, y, 1, foot - y, column ? rock.shade : rock.deep)
      .rect(x, brow, 1, Math.max(0, lit), column > width - 3 ? rock.light : rock.base)
      .rect(x, y, 1, brow - y, column < first ? rock.base : rock.light)
      .dot(x, foot - 1, rock.deep);
    if (height > 15 && column % 9 < 7) {
      const row = seam + (column >> 2) * (tilt ? 1 : -1);
      tile.dot(x, row, rock.deep).dot(x, row + 1, column > corner ? rock.light : rock.base);
    }
    if (!cover || column > width - 3) continue;
    if (column % 2 === 0) drip = Math.floor(random() ** 3 * Math.min(7, height * 0.35));
    const depth = Math.max(1, Math.min(2, brow - y - 1)) + drip;
    tile
      .rect(x, y, 1, depth + 1, cover.shade)
      .rect(x, y, 1, depth - (drip >> 1), cover.base)
      .rect(x, y - 1, 1, column > corner ? 2 : 1, column > first ? cover.light : cover.base);
  }
}

const FERN = `
  ..........VV.........
  .........Vv..........
  ...VVV..VVvv...VVV...
  .VVvvvV..Vv..VVvvvVV.
  V.v.uvvVVVvvVvvu.v..V
  .....u.vvVvVvv.u.....
  ..VVVv.uuvvvuu.vVVV..
  .Vvvvvvv.uvu.vvvvvvV.
  v.u.u.uvvuuuvvu.u.u.v
  ........uuuuu........`;

export function fern(tile: Tile, x: number, foot: number): void {
  const { light, base, shade } = turf(tile, MOSS);
  stand(tile, x, foot, FERN, { V: light, v: base, u: shade });
}

const TRODDEN_SNOW: Ramp = { light: 0xc8d4f4, base: 0xacbce8, shade: 0x94a4dc, deep: 0x8090cc };

/** Grass with a track through it, which in winter is trodden dark enough to part the snow. */
export function wildTrack(tile: Tile, random: Random, earth: Ramp, grass = GRASS): void {
  const isStage = tile.height > STRIP.height;
  const rows: Span = [isStage ? 92 : 36, tile.height];
  lawn(tile, random, rows, turf(tile, grass));
  trail(tile, random, isStage ? [101, 114] : [39, 43], isWinter(tile) ? TRODDEN_SNOW : earth);
  if (!isWinter(tile)) litter(tile, (rows[1] - rows[0]) * 3, [rows[0] + 2, rows[1] - 2]);
}

const SHADED_SNOW: Ramp = { light: 0xf4f8ff, base: 0xc4d4f4, shade: 0x8498d8, deep: 0x5868b0 };

const HOLLY = `
  .....WWW.......
  ...WWWWWWW.WW..
  ..nWWbWWrWWWWW.
  .nnsbbrrbbWbbWW
  nnssrsbrsbbrrbb
  sdssdssbssbsrsb
  ddsdddssdssdsss`;

/** Drifts in shadow, with the holly that stands out of them. */
function drifts(tile: Tile, random: Random): void {
  const foot = tile.height;
  const { light, base, shade, deep } = SHADED_SNOW;
  along(random, [22, 36], (x) => {
    const reach = between(random, 14, 22);
    tile.oval(x + 1, foot - 2, reach, 5, light).oval(x - 1, foot, reach, 5, base);
  });
  const holly = { ...lettered(SPRUCE), W: light, n: base, r: 0xe83c48 };
  for (const x of [8, 17, 98, 168, 178]) stand(tile, x, foot - 3 - (x % 2), HOLLY, holly);
  along(random, [18, 30], (x) => {
    const reach = between(random, 12, 18);
    tile.oval(x + 1, foot, reach, 3, shade).oval(x - 1, foot + 1, reach, 3, deep);
  });
}

const TUFTS = [
  ['...e...', 'e..b..e', '.b.b.be', '.bbbbb.', 'bbbbbbb'],
  ['.......', '.e...e.', '.bb.be.', 'ebbbbbe', 'bbbbbbb'],
  ['.....e.', '..e.be.', '.ebbb..', 'ebbbbbe', 'bbbbbbb'],
];

/** The bank in shadow that closes the foot of a stage. */
export function shadedBank(tile: Tile, summer: Ramp): void {
  const random = seededRandom(summer.deep);
  if (isWinter(tile)) return drifts(tile, random);
  const tones = turf(tile, summer);
  const foot = tile.height;
  for (const [rise, body, edge] of [
    [5, tones.shade, tones.base],
    [2, tones.deep, tones.shade],
  ] as const) {
    const crest = rolling(random, foot - rise, 1.6, 7);
    fillBelow(tile, crest, foot, body);
    along(random, [5, 10], (x) =>
      tile.stamp(x, crest(x) - 4, TUFTS[x % TUFTS.length]!, { e: edge, b: body }),
    );
  }
}

/** A few spikes of flowers, such as lupins or foxgloves. */
export function spires(
  tile: Tile,
  x: number,
  foot: number,
  [light, shade]: readonly [Colour, Colour],
): void {
  const palette = { L: light, s: shade, v: MOSS.base, u: MOSS.shade };
  const spike = ['.L.', '.L.', 'sLL', 'sL.', 'ssL', '.u.', 'vuv', '.u.'];
  for (const [across, rise] of [
    [0, 6],
    [4, 9],
    [8, 7],
  ] as const)
    tile.stamp(x + across, foot - rise, spike, palette);
}
