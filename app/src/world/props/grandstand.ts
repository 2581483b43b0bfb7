// A small stand of stadium seats in one or two tiers, with a flag at each end.
import type { Mark } from '../chapter/formations';
import { outlined } from '../figures/ink';
import { Pixels } from '../pixels/Pixels';
import { paintFrames, rowsOf } from '../places/terrain/drawing';
import { stillProp, type PropArt } from './propArt';

export const SEAT_HEIGHT = 6;
/** The rows on which the feet of each tier rest, the front one first. */
export const TIERS = [111, 83] as const;
export const STAND_FOOT = 117;

const WALL = { base: 0xb4d0f0, shade: 0x90acdc, height: 23 };
const TREAD = 0xf0f4fc;
const TEAM = { b: 0x3c6fd0, w: 0xfffaf0, y: 0xffd23f, r: 0xe8484f };
const SEAT_PAINT = { l: 0xff9488, r: 0xe8484f, d: 0xa83050, k: 0x585c88, s: WALL.shade };
const SEAT = rowsOf(`
  ...dddddddddddddddd...
  ..dlllllllllllllllld..
  .sdrrrrrrrrrrrrrrrld..
  .sdrrrrrrrrrrrrrrrld..
  .sdrrrrrrrrrrrrrrrrd..
  .sdrrrrrrrrrrrrrrrrd..
  .sdrrrrrrrrrrrrrrrrd..
  .sdrrrrrrrrrrrrrrrrd..
  .sdddddddddddddddddd..
  sdlllllllllllllllllld.
  sdrrrrrrrrrrrrrrrrrrd.
  ssdddddddddddddddddd..
  .sskksssssssssssskk...
  ..skk...........skk...
  ..skk...........skk...`);

/** The row of the stand's top edge. */
export const topOf = (seats: readonly Mark[]): number =>
  Math.min(...seats.map(([, y]) => y)) - WALL.height;

/** Pale and plain, so that heads and hands are clear against it. */
export function grandstand(width: number, seats: readonly Mark[]): PropArt {
  return stillProp(`grandstand ${width} ${seats.join(' ')}`, () => {
    const top = topOf(seats) - 1;
    const stand = new Pixels(width + 2, STAND_FOOT - top + 1);
    const band = (y: number, rows: number, colour: number, inset: number): Pixels =>
      stand.rect(1 + inset, y - top, width - 2 * inset, rows, colour);
    band(top + 1, STAND_FOOT - top - 1, WALL.base, 2);
    band(top + 1, 2, TEAM.b, 1);
    band(top + 3, 1, WALL.shade, 2);
    for (const floor of new Set(seats.map(([, y]) => y))) {
      band(floor - 2, 4, TREAD, 0);
      band(floor + 2, 1, TEAM.b, 0);
      band(floor + 3, 2, WALL.shade, 2);
    }
    band(TIERS[0] + 2, 4, TEAM.b, 0);
    for (let x = 4; x < width - 5; x += 8)
      stand.stamp(x, TIERS[0] + 3 - top, ['wwww', '.ww.'], TEAM);
    for (const [x, y] of seats)
      stand.stamp((width >> 1) + x - 10, y - top - SEAT.length, SEAT, SEAT_PAINT);
    return outlined(stand);
  });
}

/** Pales the land behind the raised hands, in sheets that stop short of the sky's words. */
export const GLARE = [100, 92, 84].map((height): PropArt => ({
  ...stillProp(`glare ${height}`, () => new Pixels(1, height).rect(0, 0, 1, height, 0xe4f2ff)),
  opacity: 0.11,
  nightOpacity: 0.02,
}));

const FLAG = { width: 9, height: 18, stripes: 'yyyrryyy' };

/** Its pole is in the middle column, and it flies to the right. */
export const TEAM_FLAG: PropArt = {
  name: 'team flag',
  frameMs: 260,
  paint: () =>
    paintFrames(2, 2 * FLAG.width + 1, FLAG.height, (frame, step) => {
      frame.rect(FLAG.width, 1, 1, FLAG.height, TEAM.w);
      for (let x = 1; x < FLAG.width; x++) {
        const cut = Math.floor(x / 2.5);
        const ripple = ((x + 3 * step) % 6 < 3 ? 0 : 1) + cut;
        const stripes = [...FLAG.stripes.slice(cut, FLAG.stripes.length - cut)];
        frame.stamp(FLAG.width + x, 2 + ripple, stripes, TEAM);
      }
    }).map(outlined),
};
