// One end of a football pitch, seen from beyond its penalty area.
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { isWinter, snowbank } from '../../terrain/seasonal';
import { shadeShape, trace } from '../../terrain/shapes';
import type { Tile } from '../../Tile';
import { CLUB } from './paints';

interface Pitch {
  /** The first row of grass, the goal line, and the last row of grass. */
  rows: readonly [top: number, goalLine: number, bottom: number];
  goal: { reach: number; height: number };
}

export const MIDDLE = 124;
const NET = 0x9cc0c4;
/** The row that the pitch's lines run toward lies this many of its depths above the goal line. */
const VANISHING = 2.2;

/** The groundsman keeps it green all year. */
const MOWN: Record<Season, readonly [Colour, Colour]> = {
  spring: [0x8cd860, 0x78c858],
  summer: [0x6cc848, 0x58b844],
  autumn: [0x88c048, 0x74b044],
  winter: [0x80c498, 0x6cb490],
};

/** `aside` is in pixels along the goal line, and `out` runs from 0 there to 1 at the track. */
const spot = ({ rows: [, line, bottom] }: Pitch, aside: number, out: number): [number, number] => [
  Math.round(MIDDLE + aside * (1 + out / VANISHING)),
  Math.round(line + (bottom - line) * out),
];

function mow(tile: Tile, pitch: Pitch): void {
  const [top, line, bottom] = pitch.rows;
  const tones = MOWN[tile.season];
  tile.rect(0, top, tile.width, bottom - top, mix(tones[1], 0x286858, 0.22));
  for (let y = line; y < bottom; y++) {
    const out = (y - line) / (bottom - line);
    const band = Math.floor(Math.sqrt(out + 0.1) * 6);
    for (let stripe = -5; stripe < 5; stripe++) {
      const [left, right] = [stripe, stripe + 1].map((edge) =>
        Math.max(MIDDLE - 128, Math.min(MIDDLE + 128, spot(pitch, edge * 21, out)[0])),
      );
      tile.rect(left!, y, right! - left!, 1, mix(tones[stripe & 1]!, 0xe4f4a0, (band % 2) * 0.12));
    }
  }
}

function markOut(tile: Tile, pitch: Pitch): void {
  const chalk = mix(MOWN[tile.season][0], 0xffffff, 0.7);
  const box = (reach: number, out: number): number[] => [
    ...spot(pitch, -reach, 0),
    ...spot(pitch, -reach, out),
    ...spot(pitch, reach, out),
    ...spot(pitch, reach, 0),
  ];
  trace(
    tile,
    [
      ...spot(pitch, -105, 0.48),
      ...spot(pitch, -105, 0),
      ...spot(pitch, 105, 0),
      ...spot(pitch, 105, 0.48),
    ],
    chalk,
  );
  trace(tile, box(pitch.goal.reach + 10, 0.18), chalk);
  if (pitch.goal.height > 12) trace(tile, box(pitch.goal.reach * 2.4, 0.7), chalk);
  for (const side of [-1, 1]) {
    const [x, y] = spot(pitch, side * 105, 0);
    const height = pitch.goal.height >> 1;
    tile.rect(x, y - height, 1, height, CLUB.W);
    stand(tile, x + 1, y - height + 3, height > 8 ? 'oo... oooo. ooooo ooo..' : 'oo oo . .', CLUB);
  }
}

/** The net is a veil over what lies behind it, with a mesh only a little paler. */
function goal(tile: Tile, { rows: [, line], goal: { reach, height } }: Pitch): void {
  const [left, right, top] = [MIDDLE - reach, MIDDLE + reach, line - height];
  const [post, depth] = height > 12 ? [2, 5] : [1, 2];
  for (let y = top; y < line; y++) {
    const inset = Math.min(depth, line - y, y - top + 1);
    for (let x = left; x <= right; x++) {
      const aside = Math.min(x - left, right - x);
      if (line - y < depth && aside > inset) shade(tile, x, y, 1);
      else {
        const isMesh = (x - left) % 3 === 2 || (line - y) % 3 === 2;
        const veil = aside <= depth || y - top < depth - 1 ? 0x3c7c78 : 0x2c5c6c;
        tile.dot(x, y, isMesh ? mix(veil, CLUB.W, 0.22) : veil);
      }
    }
  }
  const back = [left + depth, top + depth - 1, right - depth, top + depth - 1];
  trace(
    tile,
    [
      left,
      line - 1,
      left + depth,
      line - depth,
      ...back,
      right - depth,
      line - depth,
      right,
      line - 1,
    ],
    NET,
  );
  tile.rect(left + depth, line - depth, (reach - depth) * 2, 1, NET);
  tile.rect(left - post, top - post, reach * 2 + post * 2 + 1, post + 2, CLUB.k);
  for (const x of [left - post + 1, right]) {
    tile.rect(x - 1, top, post + 2, height, CLUB.k).rect(x, top, post, height + 1, CLUB.W);
  }
  tile.rect(left - post + 1, top - post + 1, reach * 2 + post * 2 - 1, post, CLUB.W);
}

export function paintPitch(tile: Tile, pitch: Pitch): void {
  const [top, line] = pitch.rows;
  mow(tile, pitch);
  markOut(tile, pitch);
  shade(tile, 0, top, tile.width, (line - top) / 3);
  if (!tile.night)
    shadeShape(tile, [
      MIDDLE - 46,
      top,
      MIDDLE + 44,
      top,
      MIDDLE + 34,
      line - 3,
      MIDDLE - 58,
      line - 3,
    ]);
  if (isWinter(tile)) snowbank(tile, top + 2, 3);
  goal(tile, pitch);
}
