// The side street, which runs away from the viewer between the tenement and the cinema.
import { mix, type Colour } from '../../../pixels/colour';
import { crown } from '../../terrain/broadleaves';
import { castLight } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import { pine } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { AMBER, BEACON } from '../lighting';
import { IRON } from '../street';

import { BRICK, CREAM, OCHRE, STREET_LEVEL } from './facades';
import { settColour } from './square';
import { elevatedTram } from './traffic';

const VANISHING = { x: 53, y: 64 };
const HALF_WIDTH = 20;
const HAZE = 0xc4d4f0;

/** A house's flank: its columns, counted from the middle of the street, and its top if it were near. */
type Flank = readonly [near: number, far: number, top: number, wall: Colour];

const SUNNY_SIDE: Flank[] = [
  [20, 14, 27, BRICK.light],
  [14, 9, 22, OCHRE.light],
  [9, 6, 6, 0xf8c8b8],
  [6, 4, 14, CREAM.light],
];
const SHADY_SIDE: Flank[] = [
  [20, 14, 31, 0x9c8cac],
  [14, 9, 20, 0x84648c],
  [9, 6, 22, 0x6c84b0],
  [6, 4, 8, 0x8c8cbc],
];

/** Where a level line that meets the high street on row `y` is, `out` columns from the middle. */
const rowAt = (y: number, out: number): number =>
  Math.round(VANISHING.y + ((y - VANISHING.y) * out) / HALF_WIDTH);

function paintFlank(tile: Tile, side: number, [near, far, top, paint]: Flank): void {
  const wall = mix(paint, HAZE, (HALF_WIDTH - near) / 34);
  const [pane, eave] = [mix(wall, 0x34447c, 0.5), mix(wall, CREAM.light, side < 0 ? 0.7 : 0.3)];
  for (let out = near; out > far; out--) {
    const [x, roof] = [VANISHING.x + side * out, rowAt(top, out)];
    tile.rect(x, roof, 1, rowAt(STREET_LEVEL, out) - roof, wall).rect(x, roof, 1, 2, eave);
    if ((near - out) % 2 === 0) continue;
    for (let y = 66; y > top + 4; y -= 12) {
      const isLit = tile.night && (y + out * 5) % 7 > 3;
      const height = rowAt(y + 7, out) - rowAt(y, out);
      tile.rect(x, rowAt(y, out), 1, height, isLit ? (out > 9 ? LAMP : AMBER) : pane);
    }
  }
}

function festiveFir(tile: Tile, x: number, foot: number, height: number): void {
  pine(tile, x, foot, height, undefined, [0x6db35a, 0x246548]);
  for (let down = 4; down < height - 2; down += 2)
    tile.dot(
      x + Math.round(Math.sin(down * 1.15) * down * 0.24),
      foot - height + down,
      down % 4 ? LAMP : BEACON,
    );
  tile.stamp(x - 1, foot - height - 1, ['.x.', 'xxx', '.x.'], { x: LAMP });
}

function streetTree(tile: Tile, x: number, foot: number, size: number): void {
  tile.rect(x, foot - size * 2, 1, size * 2, IRON);
  crown(tile, x, foot - size * 2 - 2, size, size, undefined, 0);
}

export function avenue(tile: Tile): void {
  const { x, y } = VANISHING;
  tile.rect(x - 5, y - 4, 11, 7, 0xa8b8e0);
  for (let row = 2; y + row < STREET_LEVEL + 3; row++) {
    const [walls, kerbs] = [Math.round(row * 1.6) + 1, row + 1];
    const distance = Math.max(0, 0.6 - Math.floor(row / 3) * 0.15);
    if (y + row < STREET_LEVEL)
      tile.rect(x - walls, y + row, walls * 2 + 1, 1, isWinter(tile) ? SNOW.base : CREAM.shade);
    tile.rect(x - kerbs, y + row, kerbs * 2 + 1, 1, mix(settColour(tile), HAZE, distance));
  }
  const flanks = (from: number, to?: number): void => {
    for (const flank of SUNNY_SIDE.slice(from, to)) paintFlank(tile, -1, flank);
    for (const flank of SHADY_SIDE.slice(from, to)) paintFlank(tile, 1, flank);
  };
  flanks(1);
  elevatedTram(tile, x, 50, 15);
  flanks(0, 1);
  for (const side of [-1, 1]) {
    if (isWinter(tile)) festiveFir(tile, x + side * 14, y + 11, 17);
    else streetTree(tile, x + side * 13, y + 10, 4);
  }
  if (tile.night) castLight(tile, { x, y: y - 2, radiusX: 24, radiusY: 20, strength: 0.6 });
}
