// One end of a football pitch, seen from beyond its penalty area.
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { shade } from '../../terrain/daylight';
import { snowbank } from '../../terrain/seasonal';
import { trace } from '../../terrain/shapes';
import type { Tile } from '../../Tile';
import { CLUB } from './paints';

interface Pitch {
  /** The first row of grass, the goal line, and the last row of grass. */
  rows: readonly [top: number, goalLine: number, bottom: number];
  goal: { reach: number; height: number };
}

export const MIDDLE = 118;
const NET = 0x9cc0c4;
/** The row that the pitch's lines run toward lies this many of its depths above the goal line. */
const VANISHING = 1.1;

/** The groundsman keeps it green all year. */
const MOWN: Record<Season, readonly [Colour, Colour]> = {
  spring: [0x90dc60, 0x70c458],
  summer: [0x74cc48, 0x54b444],
  autumn: [0x94c448, 0x74ac44],
  winter: [0x78c490, 0x5cac84],
};

/** `aside` is in pixels along the goal line, and `out` runs from 0 there to 1 at the track. */
const spot = ({ rows: [, line, bottom] }: Pitch, aside: number, out: number): [number, number] => [
  Math.round(MIDDLE + aside * (1 + out / VANISHING)),
  Math.round(line + (bottom - line) * out),
];

function mow(tile: Tile, pitch: Pitch): void {
  const [top, line, bottom] = pitch.rows;
  const tones = MOWN[tile.season];
  tile.rect(0, top, tile.width, bottom - top, mix(tones[1], 0x286858, 0.2));
  for (let y = line; y < bottom; y++) {
    const out = (y - line) / (bottom - line);
    const band = Math.floor(Math.sqrt(out + 0.1) * 6);
    for (let stripe = -10; stripe < 10; stripe++) {
      const [left, right] = [stripe, stripe + 1].map((edge) =>
        Math.max(MIDDLE - 128, Math.min(MIDDLE + 128, spot(pitch, edge * 13, out)[0])),
      );
      tile.rect(left!, y, right! - left!, 1, mix(tones[stripe & 1]!, 0xe4f4a0, (band % 2) * 0.12));
    }
  }
}

function markOut(tile: Tile, pitch: Pitch): void {
  const chalk = mix(MOWN[tile.season][0], 0xffffff, 0.85);
  const box = (reach: number, out: number): number[] => [
    ...spot(pitch, -reach, 0),
    ...spot(pitch, -reach, out),
    ...spot(pitch, reach, out),
    ...spot(pitch, reach, 0),
  ];
  const { reach, height } = pitch.goal;
  const corners = [-1, 1].map((side) => spot(pitch, side * 92, 0));
  trace(tile, [...spot(pitch, -92, 0.42), ...corners.flat(), ...spot(pitch, 92, 0.42)], chalk);
  for (const [x, y] of corners) {
    const top = y - Math.round(height * 0.7);
    tile.rect(x, top, 1, y - top, CLUB.W).stamp(x + 1, top, ['yy', 'yyyy', 'yy'], CLUB);
  }
  if (height <= 10) return;
  trace(tile, box(reach + 8, 0.2), chalk);
  trace(tile, box(reach * 2.3, 0.72), chalk);
}

/** The net is a veil over what lies behind it, with a mesh only a little paler. */
function goal(tile: Tile, { rows: [, line], goal: { reach, height } }: Pitch): void {
  const [left, right, top] = [MIDDLE - reach, MIDDLE + reach, line - height];
  const depth = height > 10 ? 3 : 2;
  for (let y = top; y < line; y++) {
    const inset = Math.min(depth, line - y, y - top + 1);
    for (let x = left; x <= right; x++) {
      const aside = Math.min(x - left, right - x);
      if (line - y < depth && aside > inset) shade(tile, x, y, 1);
      else {
        const isMesh = (x - left) % 2 === 0 && (line - y) % 2 === 0;
        const veil = aside <= depth || y - top < depth - 1 ? 0x386878 : 0x284c64;
        tile.dot(x, y, isMesh ? mix(veil, CLUB.W, 0.3) : veil);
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
  trace(tile, [left, line, left, top, right, top, right, line], CLUB.W);
  trace(tile, [left - 1, line, left - 1, top, right + 1, top, right + 1, line], CLUB.W);
}

export function paintPitch(tile: Tile, pitch: Pitch): void {
  const [top, line] = pitch.rows;
  mow(tile, pitch);
  markOut(tile, pitch);
  shade(tile, 0, top, tile.width, (line - top) / 3);
  snowbank(tile, top + 1, (line - top) / 6);
  goal(tile, pitch);
}
