// The office's joinery, and what hangs on its walls.
import { between, pickOne, seededRandom } from '@core/random';
import type { Colour } from '../../../pixels/colour';
import { stand } from '../../terrain/drawing';
import { LAMP } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { BIN, ESPRESSO, PENDANT } from './furniture';
import { OFFICE } from './paints';

const {
  k: ink,
  i: steel,
  m: grey,
  s: pale,
  W: white,
  l: pine,
  w: oak,
  d: teak,
  D: walnut,
} = OFFICE;
const { r: red, y: yellow, p: pink, b: blue, t: teal, G: shoot, g: leaf, h: ivy } = OFFICE;
const SPINES = [red, OFFICE.R, OFFICE.Y, OFFICE.B, teal, OFFICE.T, pine, white];

function drawers(tile: Tile, x: number, foot: number, count: number, face: Colour, rise = 7): void {
  const top = foot - count * rise;
  tile.rect(x, top, 13, count * rise + 1, ink);
  for (let y = top + 1; y < foot; y += rise)
    tile.rect(x + 1, y, 11, rise - 1, face).rect(x + 4, y + (rise >> 2), 5, 1, steel);
}

export function filingCabinet(tile: Tile, x: number, foot: number): void {
  drawers(tile, x, foot, 3, grey);
  for (let y = foot - 20; y < foot; y += 7)
    tile.rect(x + 11, y, 1, 6, pale).rect(x + 5, y + 3, 3, 2, white);
  tile.stamp(
    x + 1,
    foot - 27,
    ['.bbrryy', '.bbrryy', '.WbWrWy', '.bbrryy.WWW', '.BbRrYy.sss', '.bbrryy.WWW'],
    OFFICE,
  );
}

/** Things stand on it 11 rows above its `foot`. */
export function desk(tile: Tile, x: number, foot: number, width: number): void {
  const top = foot - 12;
  tile.rect(x + 3, top + 4, 2, 9, ink);
  drawers(tile, x + width - 15, foot, 2, white, 4);
  stand(tile, x + width - 24, foot, BIN, OFFICE);
  tile
    .rect(x, top, width, 3, pine)
    .rect(x, top + 3, width, 1, oak)
    .rect(x, top + 4, width, 1, walnut);
}

export function coffeeBar(tile: Tile, x: number, foot: number, width: number): void {
  const top = foot - 13;
  tile.rect(x, top, width, 14, ink).rect(x - 1, top, width + 2, 2, pine);
  for (let left = x + 1; left < x + width - 8; left += 9)
    tile
      .rect(left, top + 3, 8, 9, oak)
      .rect(left + 1, top + 4, 6, 7, teak)
      .rect(left + 2, top + 5, 5, 6, oak)
      .dot(left + 6, top + 6, white);
  stand(tile, x + width - 15, top - 1, ESPRESSO, OFFICE);
}

export function bookcase(
  tile: Tile,
  x: number,
  foot: number,
  width: number,
  shelves: number,
): void {
  const random = seededRandom(x + foot);
  const top = foot - shelves * 9;
  tile.rect(x, top, width, foot - top + 1, teak).rect(x - 1, top - 1, width + 2, 1, pine);
  tile.rect(x + width - 1, top, 1, foot - top, oak);
  for (let y = foot; y > top; y -= 9) {
    tile.rect(x + 1, y - 8, width - 2, 8, ink).rect(x + 1, y, width - 2, 1, oak);
    for (let left = x + 1; left < x + width - 2; left += random() < 0.16 ? 4 : 2) {
      const height = between(random, 5, 7);
      tile.rect(left, y - height, 2, height, pickOne(random, SPINES));
      if (height > 5) tile.rect(left, y - height + 1, 2, 1, oak);
    }
  }
}

/** Swags of bulbs all along a beam. */
export function festoon(tile: Tile, y: number): void {
  for (let x = 0; x < tile.width; x++) {
    const row = y + Math.round(2 * Math.sin((((x + 8) % 32) / 32) * Math.PI));
    tile.dot(x, row, ink);
    if (x % 8 === 4)
      tile.stamp(x - 1, row + 1, ['.k.', 'yLy', 'LLL', '.y.'], {
        k: ink,
        y: tile.night ? LAMP : pale,
        L: tile.night ? OFFICE.L : white,
      });
  }
}

export function trailingIvy(tile: Tile, x: number, y: number, lengths: readonly number[]): void {
  lengths.forEach((length, strand) => {
    const left = x + strand * 3;
    tile.rect(left, y, 1, length, ivy);
    for (let drop = strand % 2; drop < length; drop += 3) {
      const side = left - ((drop + strand) % 2) * 2;
      tile
        .rect(side, y + drop, 3, 2, leaf)
        .rect(side + 1, y + drop, 2, 1, drop < length - 6 ? shoot : leaf)
        .dot(side, y + drop + 1, ivy);
    }
  });
}

export function hangingPlant(tile: Tile, x: number, top: number, y: number): void {
  tile
    .rect(x, top, 1, y - top - 6, pine)
    .line(x, y - 7, x - 4, y, pine)
    .line(x, y - 7, x + 4, y, pine);
  tile.stamp(
    x - 5,
    y - 3,
    [
      '..gG.GG.G..',
      '.hggGggGgG.',
      'hghgghgghgG',
      '.msWWWWWWW.',
      '.msWWWWWWW.',
      '..msWWWWW..',
      '...mssss...',
    ],
    OFFICE,
  );
  trailingIvy(tile, x - 5, y - 1, [14]);
  trailingIvy(tile, x + 2, y - 1, [7, 18]);
}

/** Its bulb is on row `y`. */
export function pendant(tile: Tile, x: number, top: number, y: number): void {
  tile.rect(x, top, 1, y - top, ink);
  stand(tile, x - 5, y + 1, PENDANT, tile.night ? OFFICE : { ...OFFICE, L: white });
}

/** A gallery on iron posts, with a ladder at its left end. */
export function mezzanine(tile: Tile, x: number, deck: number, width: number, floor: number): void {
  for (let y = deck + 7; y < floor; y += 6)
    tile.rect(x, y, 8, 1, pine).rect(x, y + 1, 8, 1, walnut);
  for (const left of [x, x + 8])
    tile
      .rect(left, deck - 9, 1, floor - deck + 10, teak)
      .rect(left + 1, deck - 9, 1, floor - deck + 10, oak);
  const right = x + width;
  for (const drop of [0, 1])
    tile.line(right - 12, deck + 4 + drop, right - 4, deck + 12 + drop, ink);
  tile.rect(right - 4, deck, 2, 16, ink);
  tile
    .rect(x, deck, width, 5, teak)
    .rect(x, deck, width, 1, pine)
    .rect(x, deck + 1, width, 1, oak)
    .rect(x, deck + 4, width, 1, walnut);
}

function framed(
  tile: Tile,
  x: number,
  y: number,
  width: number,
  height: number,
  frame: Colour,
  paper: Colour,
): void {
  tile.rect(x - 1, y + 1, width, height, walnut).rect(x, y, width, height, frame);
  tile.rect(x + 1, y + 1, width - 2, height - 2, paper);
}

/** 36 by 24. */
export function planningBoard(tile: Tile, x: number, y: number): void {
  framed(tile, x, y, 36, 24, grey, white);
  [yellow, pink, OFFICE.c].forEach((note, column) => {
    tile.rect(x + 3 + column * 4, y + 3, 3, 1, steel);
    for (let row = 0; row < 4 - column; row++)
      tile.rect(x + 3 + column * 4, y + 6 + row * 4, 3, 3, note);
  });
  [3, 6, 5, 10].forEach((height, bar) =>
    tile.rect(x + 17 + bar * 4, y + 20 - height, 3, height, bar % 2 ? teal : blue),
  );
  tile.rect(x + 16, y + 20, 17, 1, steel).line(x + 17, y + 13, x + 21, y + 9, red);
  tile.line(x + 21, y + 9, x + 24, y + 11, red).line(x + 24, y + 11, x + 31, y + 4, red);
  tile.rect(x + 29, y + 3, 4, 1, red).rect(x + 32, y + 3, 1, 4, red);
}

/** A rocket, 15 by 20. */
export function poster(tile: Tile, x: number, y: number): void {
  framed(tile, x, y, 15, 20, pine, OFFICE.B);
  stand(
    tile,
    x + 2,
    y + 17,
    `
    .....r...c.
    .c..rrr....
    ....sWW....
    ...sWWWW...
    ...sWbWW...
    ...sWBWW..c
    ...sWWWW...
    ..rsWWWWr..
    .rrsWWWWrr.
    .r..iii..r.
    ....oyo....
    c...oyo....
    .....o.....
    ..ss.W.WW..
    sWWWWWWWWWs`,
    OFFICE,
  );
}

/** Last year's outing, 13 by 10. */
export function photograph(tile: Tile, x: number, y: number): void {
  framed(tile, x, y, 13, 10, OFFICE.Y, OFFICE.c);
  stand(tile, x + 1, y + 8, '.DD..dd.kk. .ll..ll.ww. .ll..ll.ww. rrrrgyyyBBB rrrrgyyyBBB', OFFICE);
}
