// The office's back wall: its windows, and what hangs between them.
import { between, pickOne, type Random } from '@core/random';
import { CLEAR, ramp, type Colour } from '../../../pixels/colour';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { OFFICE } from './furniture';

export const PLASTER = ramp(0xecd6ae);
const BRICK = ramp(0xc4705a);
const {
  k: dark,
  i: steel,
  m: grey,
  s: pale,
  W: white,
  r: red,
  y: yellow,
  p: pink,
  b: blue,
  t: teal,
} = OFFICE;

interface Glazing {
  x: number;
  top: number;
  height: number;
  paneWidth: number;
  /** How far each pane's blind is let down. */
  blinds: readonly number[];
}

export function windowBank(tile: Tile, { x, top, height, paneWidth, blinds }: Glazing): void {
  const width = blinds.length * (paneWidth + 1) + 1;
  tile.rect(x - 1, top - 1, width + 2, height + 2, white).rect(x, top, width, height, steel);
  blinds.forEach((drop, pane) => {
    const left = x + 1 + pane * (paneWidth + 1);
    tile.rect(left, top + 1, paneWidth, height - 2, CLEAR);
    if (isWinter(tile))
      for (let row = 0; row < height / 12; row++)
        tile
          .rect(left, top + height - 2 - row, paneWidth / (row + 1), 1, SNOW.light)
          .rect(left + paneWidth - (3 - row), top + height - 2 - row, 3 - row, 1, SNOW.light);
    for (let slat = 0; slat < drop; slat++)
      tile.rect(left, top + 1 + slat, paneWidth, 1, slat % 2 ? pale : white);
    if (drop > 0) tile.rect(left + paneWidth - 3, top + drop, 1, height >> 3, white);
  });
  tile
    .rect(x - 2, top + height, width + 4, 1, white)
    .rect(x - 1, top + height + 1, width + 3, 1, PLASTER.shade);
}

export function brickwork(
  tile: Tile,
  random: Random,
  x: number,
  top: number,
  width: number,
  height: number,
): void {
  tile.rect(x, top, width, height, BRICK.base);
  for (let row = 0; row < height - 2; row += 3) {
    for (let column = row % 2 ? 1 : 4; column < width - 5; column += 6) {
      if (random() < 0.4)
        tile.rect(x + column, top + row, 5, 2, random() < 0.5 ? BRICK.light : BRICK.shade);
    }
  }
  tile.rect(x + width - 1, top, 1, height, BRICK.shade);
}

export function board(tile: Tile, x: number, y: number, width: number, height: number): void {
  tile.rect(x + 1, y + 1, width, height, PLASTER.shade).rect(x, y, width, height, grey);
  tile.rect(x + 1, y + 1, width - 2, height - 2, white);
}

export function planningBoard(tile: Tile, x: number, y: number): void {
  board(tile, x, y, 40, 26);
  [yellow, pink, OFFICE.c].forEach((note, column) => {
    tile.rect(x + 3 + column * 5, y + 4, 4, 1, steel);
    for (let row = 0; row < 4 - column; row++)
      tile.rect(x + 3 + column * 5, y + 7 + row * 4, 3, 3, note);
  });
  [3, 6, 5, 10].forEach((height, bar) =>
    tile.rect(x + 21 + bar * 4, y + 21 - height, 3, height, bar % 2 ? teal : blue),
  );
  tile.rect(x + 20, y + 21, 17, 1, steel);
  tile
    .line(x + 21, y + 14, x + 25, y + 10, red)
    .line(x + 25, y + 10, x + 28, y + 12, red)
    .line(x + 28, y + 12, x + 35, y + 5, red);
  tile.rect(x + 33, y + 4, 4, 1, red).rect(x + 36, y + 4, 1, 4, red);
}

export function wallClock(
  tile: Tile,
  x: number,
  y: number,
  radius: number,
  face: Colour = white,
): void {
  tile.oval(x, y, radius, radius, dark).oval(x, y, radius - 1, radius - 1, face);
  if (radius > 5)
    for (const [across, down] of [
      [0, -1],
      [1, 0],
      [0, 1],
      [-1, 0],
    ] as const)
      tile.dot(x + across * (radius - 2), y + down * (radius - 2), steel);
  tile.line(x, y, x, y - Math.ceil(radius * 0.5), dark).line(x, y, x + (radius >> 1), y, red);
}

export function shelfOfFiles(
  tile: Tile,
  random: Random,
  x: number,
  y: number,
  width: number,
  tall: number,
): void {
  tile.rect(x, y, width, 1, OFFICE.l).rect(x, y + 1, width, 1, OFFICE.d);
  const spine = tall > 4 ? 2 : 1;
  for (let left = x + 1; left < x + width - 2; left += spine + (random() < 0.2 ? 3 : 0)) {
    const height = tall - between(random, 0, 1);
    tile.rect(left, y - height, spine, height, pickOne(random, [blue, yellow, teal, white, dark]));
    if (tall > 4) tile.dot(left, y - 3, pale);
  }
}

export function filingCabinet(tile: Tile, x: number, foot: number, drawers: number): void {
  const top = foot - drawers * 6;
  tile.rect(x, top, 11, drawers * 6, steel);
  for (let y = top; y < foot; y += 6)
    tile
      .rect(x, y, 10, 5, grey)
      .rect(x, y, 10, 1, pale)
      .rect(x + 3, y + 2, 4, 1, dark);
}
