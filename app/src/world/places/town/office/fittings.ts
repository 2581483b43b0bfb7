// The office's joinery, and what hangs on its walls.
import { glow, type Colour } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { stand } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { BINDERS, COFFEE_MACHINE, MUG, PENDANT } from './furniture';
import { OFFICE, STONE } from './paints';

const { k: ink, i: steel, m: grey, s: pale, W: white, l: pine, w: oak, d: teak } = OFFICE;
const { r: red, y: yellow, p: pink, b: blue, t: teal, G: shoot, g: leaf, h: ivy } = OFFICE;
const CABINET = 0xa4b0c4;

function drawers(tile: Tile, x: number, foot: number, count: number, rise: number): void {
  const top = foot - count * rise;
  tile.rect(x, top, 12, count * rise + 1, steel);
  for (let y = top + 1; y < foot; y += rise)
    tile.rect(x + 1, y, 10, rise - 1, CABINET).rect(x + 4, y + 1, 4, 1, rise > 4 ? white : pale);
}

/** Things stand on it 12 rows above its `foot`. Its drawers begin at column `pedestal`. */
export function desk(tile: Tile, x: number, foot: number, width: number, pedestal: number): void {
  const top = foot - 14;
  for (const leg of [x + 1, x + width - 3]) tile.rect(leg, top + 5, 2, 10, OFFICE.D);
  drawers(tile, pedestal, foot, 2, 4);
  tile.rect(x + 1, top, width - 2, 1, pine).rect(x, top + 1, width, 3, pine);
  tile.rect(x, top + 4, width, 1, oak).rect(x, top + 5, width, 1, OFFICE.D);
}

export function rug(tile: Tile, x: number, top: number, width: number, depth: number): void {
  [OFFICE.R, pine, OFFICE.R, 0xc85850].forEach((colour, ring) =>
    shaft(
      tile,
      [top + ring, x + depth / 2 + ring * 2, x + width - depth / 2 - ring * 2],
      [top + depth - ring, x + ring * 3, x + width - ring * 3],
      colour,
    ),
  );
  for (let left = x + 17; left < x + width - 20; left += 9)
    stand(tile, left, top + depth / 2 + 1, '..l.. llRll ..l..', OFFICE);
}

/** 17 wide, with a screen of 15 by 9 whose top is 12 rows above its `foot`. */
export function monitor(
  tile: Tile,
  x: number,
  foot: number,
  shows: 'letter' | 'pie' | 'bars',
): void {
  const top = foot - 13;
  tile
    .rect(x, top, 17, 11, ink)
    .rect(x + 7, top + 11, 3, 2, steel)
    .rect(x + 5, foot, 7, 1, steel);
  tile.rect(x + 1, top + 1, 15, 9, shows === 'bars' ? OFFICE.e : glow(0xd8f0fc));
  if (shows === 'bars') return;
  const text = glow(0x6890c8);
  tile.rect(x + 1, top + 1, 15, 1, glow(blue));
  if (shows === 'pie')
    tile.oval(x + 5, top + 5, 3, 3, glow(teal)).rect(x + 5, top + 3, 3, 3, glow(OFFICE.o));
  const left = shows === 'pie' ? 10 : 3;
  [0, 2, 1].forEach((short, line) =>
    tile.rect(x + left, top + 3 + line * 2, 15 - left - short, 1, text),
  );
}

export function coffeeBar(tile: Tile, x: number, foot: number): void {
  const top = foot - 13;
  for (const left of [x, x + 11]) drawers(tile, left, foot, 3, 4);
  tile.rect(x - 1, top - 1, 25, 2, pine).rect(x - 1, top + 1, 25, 1, oak);
  stand(tile, x, top - 1, COFFEE_MACHINE, OFFICE);
  stand(tile, x + 18, top - 1, MUG, { a: yellow, W: white });
  stand(tile, x + 18, top - 6, '..W .W. .W. ..W ..W .W.', OFFICE);
}

export function shelf(tile: Tile, x: number, y: number, holds: 'binders' | 'mugs'): void {
  tile
    .rect(x, y, 23, 1, pine)
    .rect(x, y + 1, 23, 1, teak)
    .rect(x - 1, y + 2, 23, 1, STONE.shade);
  if (holds === 'binders') stand(tile, x + 2, y - 1, BINDERS, OFFICE);
  else
    [teal, white, OFFICE.B].forEach((a, at) =>
      stand(tile, x + 2 + at * 7, y - 1, MUG, { a, W: white }),
    );
}

function trailingIvy(tile: Tile, x: number, y: number, lengths: readonly number[]): void {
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
    .rect(x, top, 1, y - top - 6, teak)
    .line(x, y - 7, x - 4, y, teak)
    .line(x, y - 7, x + 4, y, teak);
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
  stand(tile, x - 7, y + 1, PENDANT, tile.night ? OFFICE : { ...OFFICE, L: white });
}

function framed(
  tile: Pixels,
  x: number,
  y: number,
  width: number,
  height: number,
  paper: Colour,
): void {
  tile.rect(x - 1, y + 1, width, height, STONE.deep).rect(x, y, width, height, grey);
  tile.rect(x + 1, y + 1, width - 2, height - 2, paper);
}

/** Three columns of sticky notes, 21 by 21. */
export function taskBoard(tile: Tile, x: number, y: number): void {
  framed(tile, x, y, 21, 21, white);
  [yellow, pink, OFFICE.c].forEach((note, column) => {
    tile.rect(x + 3 + column * 5.5, y + 3, 4, 1, steel);
    for (let row = 0; row < 3 - column; row++)
      tile.rect(x + 3 + column * 5.5, y + 6 + row * 4.5, 4, 3, note);
  });
}

/** 26 by 20. */
export function salesChart(tile: Pixels, x: number, y: number): void {
  framed(tile, x, y, 26, 20, white);
  [2, 5, 4, 9].forEach((height, bar) =>
    tile.rect(x + 4 + bar * 5, y + 17 - height, 4, height, bar % 2 ? teal : blue),
  );
  tile.line(x + 4, y + 11, x + 9, y + 6, red).line(x + 9, y + 6, x + 13, y + 10, red);
  tile
    .line(x + 13, y + 10, x + 20, y + 3, red)
    .rect(x + 17, y + 3, 4, 1, red)
    .rect(x + 20, y + 3, 1, 4, red);
}
