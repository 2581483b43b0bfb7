// Rocks, animals and the low plants that frame the wild places.
import { between, seededRandom } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Palette } from '../../pixels/Pixels';
import { sprite, stand } from '../terrain/drawing';
import { along, rolling } from '../terrain/land';
import { under } from '../terrain/lights';
import { isWinter, SNOW, turf } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { through } from '../terrain/contours';

export const GRANITE: Ramp = { light: 0xd8d4c8, base: 0xa4a4b0, shade: 0x6e7494, deep: 0x444a6c };
export const SPRUCE: Ramp = { light: 0x58a070, base: 0x2f7860, shade: 0x205458, deep: 0x163848 };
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
  const outline = picture.recoloured((colour) => mix(colour, 0x241830, 0.72));
  const top = foot - picture.height + 1;
  // The lowest rows go without, or legs would merge.
  const body = outline.crop(0, 0, picture.width, Math.ceil(picture.height * 0.76));
  tile
    .draw(x - 1, top, body)
    .draw(x + 1, top, body)
    .draw(x, top - 1, body)
    .draw(x, top, picture);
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

const SHADED_SNOW: Ramp = { light: 0xb8c8f0, base: 0x94a8e0, shade: 0x7488cc, deep: 0x5868b0 };

/** The bank in shadow that closes the foot of a stage. */
export function shadedBank(tile: Tile, summer: Ramp): void {
  const random = seededRandom(summer.deep);
  const tones = isWinter(tile) ? SHADED_SNOW : turf(tile, summer);
  const foot = tile.height;
  for (const [rise, body, edge] of [
    [5, tones.shade, tones.base],
    [2, tones.deep, tones.shade],
  ] as const) {
    const crest = rolling(random, foot - rise, 1.6, 7);
    for (let x = 0; x < tile.width; x += 2) {
      const y = crest(x);
      tile.rect(x, y, 2, foot - y, body).rect(x, y - 1, 2, 1, isWinter(tile) ? tones.light : edge);
    }
    if (isWinter(tile)) continue;
    along(random, [3, 9], (x) => {
      const y = crest(x);
      tile.stamp(
        x,
        y - 3,
        x % 2 ? ['..e.', 'e.b.', 'b.be', 'bbbb'] : ['e...', 'b..e', '.b.b', '.bbb'],
        { e: edge, b: body },
      );
    });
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
