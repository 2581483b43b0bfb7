// The street's two near houses.
import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../../pixels/colour';
import { fill, moved, shadeShape, trace, type Outline, type Surface } from '../../terrain/shapes';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import {
  BAY_WINDOW,
  CHIMNEY,
  DOOR,
  PORTHOLE,
  SASH,
  SHUTTERED,
  WINDOW_BOX,
  WREATH,
} from './joinery';
import { BLUE, BUTTER, BUTTER_BY_NIGHT, SHINGLES, streetPaints, TILES, TRIM } from './paints';

const boards =
  (tones: Ramp): Surface =>
  (_, y) =>
    y % 3 === 0 ? tones.shade : y % 3 === 1 ? tones.light : tones.base;
const scales =
  (tones: Ramp): Surface =>
  (x, y) => {
    const across = (x + Math.floor(y / 3) * 2) % 4;
    return y % 3 === 2 && across > 0
      ? tones.shade
      : y % 3 === 0 && across === 2
        ? tones.light
        : tones.base;
  };

const BULBS = [0xff6858, 0xffe070, 0x70f0b0, 0x80c0ff];

/** In winter, coloured bulbs from one corner to the next. */
function fairyLights(tile: Tile, path: Outline): void {
  if (!isWinter(tile)) return;
  for (let at = 2; at < path.length; at += 2) {
    const [x, y, toX, toY] = path.slice(at - 2, at + 2) as [number, number, number, number];
    const count = Math.round(Math.hypot(toX - x, toY - y) / 4);
    for (let bulb = 0; bulb < count; bulb++) {
      const [colour, share] = [BULBS[bulb % BULBS.length]!, (bulb + 0.5) / count];
      tile.rect(
        x + (toX - x) * share,
        y + (toY - y) * share,
        1,
        2,
        tile.night ? glow(colour) : colour,
      );
    }
  }
}

/** A gable's roof edge and white boards, with their shadow on the wall. */
function bargeboards(
  tile: Tile,
  x: number,
  peak: number,
  reach: number,
  rise: number,
  roof: Ramp,
): void {
  const pitch = [-reach, rise, 0, 0, reach, rise];
  shadeShape(tile, moved(x, peak + 4, [0, 0, reach - 3, rise - 3, reach - 3, rise, -1, 3]));
  const snow = isWinter(tile) ? [SNOW.light, SNOW.base] : [roof.deep, roof.base];
  [...snow, roof.deep, TRIM.light, TRIM.light, TRIM.shade].forEach((colour, depth) =>
    trace(tile, moved(x, peak + depth - 2, pitch), colour),
  );
  fairyLights(tile, moved(x, peak + 3, pitch));
}

function steps(tile: Tile, x: number, top: number, width: number, count: number): void {
  for (let step = 0; step < count; step++)
    tile
      .rect(x - step, top + step * 2, width + step * 2, 2, TRIM.shade)
      .rect(x - step, top + step * 2, width + step * 2, 1, TRIM.light);
}

/** What hangs from the porch. */
const PORCH_HANGINGS: Partial<Record<Season, string>> = {
  spring: '..k.. .k.k. pvypv vpvvp .ooO. u.d.v',
  summer: 'rrrwBBB .r.w.B.',
  autumn: '..k.. ..k.. .AaA. AjajA AjjjA .AAA.',
};

/** The wall under the porch lamp, from near it to far. */
const PORCH_GLOW = [0xecc070, 0xe09c58, 0xc07450, 0x94544c].map(glow);

function porch(tile: Tile, night: boolean, x: number, foot: number): void {
  const paints = streetPaints(night);
  if (night)
    fill(
      tile,
      moved(x, foot, [3, -25, 29, -25, 29, -5, 3, -5]),
      (column, y) =>
        PORCH_GLOW[
          Math.min(
            3,
            Math.floor(Math.hypot(column - x - 17, y - foot + 23) / 8) + Number(y % 3 === 0),
          )
        ]!,
    );
  else shadeShape(tile, moved(x, foot, [3, -26, 29, -26, 29, -5, 20, -5, 3, -17]));
  stand(tile, x + 16, foot - 22, 'kkk gGg', paints);
  stand(tile, x + 12, foot - 5, DOOR, paints);
  if (isWinter(tile)) stand(tile, x + 14, foot - 12, WREATH, paints);
  tile.rect(x + 1, foot - 4, 29, 5, TRIM.deep).rect(x, foot - 4, 30, 1, TRIM.light);
  for (const from of [1, 23]) {
    tile.rect(x + from, foot - 11, 8, 1, paints.x!);
    for (let post = 1; post < 8; post += 2) tile.rect(x + from + post, foot - 10, 1, 6, paints.x!);
  }
  for (const post of [1, 9, 23])
    tile
      .rect(x + post, foot - 26, 1, 22, paints.X!)
      .rect(x + post + 1, foot - 26, 1, 22, paints.x!);
  steps(tile, x + 11, foot - 2, 12, 2);
  fill(tile, moved(x, foot, [-2, -27, 3, -32, 29, -32, 29, -27]), scales(roofing(tile, SHINGLES)));
  tile.rect(x - 2, foot - 27, 32, 1, SHINGLES.deep).rect(x - 1, foot - 26, 31, 2, TRIM.light);
  const hanging = PORCH_HANGINGS[tile.season];
  if (hanging)
    for (const left of [3, 24])
      stand(tile, x + left, foot - (tile.season === 'summer' ? 23 : 19), hanging, paints);
  fairyLights(tile, moved(x, foot, [-1, -24, 30, -24]));
}

/** 58 wide from `x`, with its door 17 along.  */
export function victorian(tile: Tile, night: boolean, x: number, foot: number): void {
  const at = (...outline: number[]): Outline => moved(x, foot, outline);
  const paints = streetPaints(night);
  const siding = boards(night ? BUTTER_BY_NIGHT : BUTTER);
  if (!night) shadeShape(tile, at(0, -2, 55, 0, 38, 11, 20, 15, 12, 12, -10, 12, -13, 8));
  fill(tile, at(4, -46, 30, -46, 30, 0, 4, 0), siding);
  tile.rect(x + 4, foot - 46, 1, 42, TRIM.base);
  stand(tile, x + 10, foot - 34, SHUTTERED, paints);
  shade(tile, x + 4, foot - 46, 26, 2);
  shade(tile, x + 26, foot - 46, 4, 15);
  fill(tile, at(1, -47, 10, -60, 42, -60, 42, -47), scales(roofing(tile, SHINGLES)));
  trace(tile, at(42, -61, 10, -61, 1, -47, 30, -47), SHINGLES.deep);
  shadeShape(tile, at(22, -48, 35, -60, 42, -60, 30, -48));
  stand(tile, x + 11, foot - 57, CHIMNEY, paints);
  porch(tile, night, x, foot);

  fill(tile, at(30, -48, 54, -48, 54, 0, 30, 0), siding);
  fill(tile, at(29, -48, 42, -64, 55, -48), scales(TILES));
  tile.rect(x + 30, foot - 48, 25, 1, TRIM.light).rect(x + 30, foot - 47, 25, 1, BUTTER.deep);
  for (const corner of [30, 54]) tile.rect(x + corner, foot - 47, 1, 45, TRIM.light);
  stand(tile, x + 39, foot - 50, PORTHOLE, paints);
  bargeboards(tile, x + 42, foot - 66, 15, 18, SHINGLES);
  for (const left of [33, 44]) stand(tile, x + left, foot - 32, SASH, paints);
  fill(tile, at(30, -3, 54, -3, 54, 0, 30, 0), (column, y) =>
    (column + y * 2) % 4 ? TILES.shade : TILES.deep,
  );
  const roof = roofing(tile, SHINGLES);
  stand(tile, x + 31, foot - 5, BAY_WINDOW, { ...paints, T: roof.light, t: roof.base });
  if (night) castLight(tile, { x: x + 38, y: foot - 24, radiusX: 40, radiusY: 40, strength: 0.7 });
}

/** 48 wide from `x`, with its door 24 along and its chimney's mouth 10 along and 47 up. */
export function bungalow(tile: Tile, night: boolean, x: number, foot: number): void {
  const at = (...outline: number[]): Outline => moved(x, foot, outline);
  const paints = streetPaints(night);
  const roof = scales(roofing(tile, TILES));
  if (!night) shadeShape(tile, at(0, -2, 48, 0, 39, 6, 6, 11, -11, 6));
  stand(tile, x + 7, foot - 37, CHIMNEY, paints);
  fill(tile, at(1, 0, 1, -29, 24, -46, 47, -29, 47, 0), boards(BLUE));
  fill(tile, at(5, -31, 24, -46, 43, -31), (column) => (column % 3 ? BLUE.shade : BLUE.deep));
  tile.rect(x + 2, foot - 30, 45, 1, TRIM.light).rect(x + 2, foot - 29, 45, 1, BLUE.deep);
  for (const corner of [1, 47]) tile.rect(x + corner, foot - 29, 1, 27, TRIM.light);
  stand(tile, x + 21, foot - 33, PORTHOLE, paints);
  bargeboards(tile, x + 24, foot - 47, 27, 19, TILES);
  for (const left of [3, 31])
    stand(tile, x + left, foot - 10, SHUTTERED, { ...paints, T: BLUE.deep, t: SHINGLES.deep });
  tile.rect(x + 1, foot - 2, 47, 3, TRIM.deep);
  stand(tile, x + 19, foot - 3, DOOR, {
    ...paints,
    R: BUTTER.light,
    r: BUTTER.base,
    q: BUTTER.deep,
  });
  for (const left of [5, 33])
    stand(
      tile,
      x + left,
      foot - 8,
      WINDOW_BOX,
      isWinter(tile) ? { ...paints, p: SNOW.light, y: SNOW.light } : paints,
    );
  shade(tile, x + 16, foot - 21, 15, 3);
  fill(tile, at(16, -21, 19, -26, 29, -26, 32, -21), roof);
  tile.rect(x + 16, foot - 21, 17, 1, TRIM.light);
  steps(tile, x + 19, foot - 2, 11, 2);
  if (night) castLight(tile, { x: x + 24, y: foot - 12, radiusX: 28, radiusY: 20, strength: 0.65 });
}
