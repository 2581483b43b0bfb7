// A suspension bridge of two spans to the tile, in any size.
import { glow, type Ramp } from '../../../pixels/colour';
import { STONE } from '../../terrain/ground';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import type { Tile } from '../../Tile';
import { AMBER, BEACON } from '../lighting';

const STEEL: Ramp = { light: 0xff8a5c, base: 0xe4503c, shade: 0xb0343e, deep: 0x742848 };
const LIT_STEEL: Ramp = {
  light: glow(0xffa860),
  base: glow(0xd85a3c),
  shade: glow(0x92343c),
  deep: glow(0x52203e),
};
const SPAN = 128;

export interface Bridge {
  /** The middle of the first tower. */
  x: number;
  top: number;
  deck: number;
  waterline: number;
  /** The width of a tower's leg. */
  leg: 2 | 4;
}

function paintCables(tile: Tile, night: boolean, { x, top, deck, leg }: Bridge, steel: Ramp): void {
  const cableRow = (column: number): number => {
    const fromMiddle = Math.abs((column % SPAN) - SPAN / 2) / (SPAN / 2 - 1);
    return Math.round(deck - leg - 1 - (deck - top - leg - 3) * Math.min(1, fromMiddle) ** 2);
  };
  for (let column = 0; column < tile.width; column++) {
    const y = cableRow(column);
    const hanger = column % 8 === 0 && Math.abs((column % SPAN) - SPAN / 2) < SPAN / 2 - leg;
    if (hanger) tile.rect(x + column, y, 1, deck - y, night ? steel.deep : steel.light);
    const fall = Math.max(cableRow(column + 1), cableRow(column + SPAN - 1)) - y;
    tile.rect(x + column, y, 1, Math.max(1, fall), night ? steel.shade : steel.base);
    if (leg > 2) tile.dot(x + column, y + Math.max(1, fall), night ? steel.deep : steel.shade);
    if (night && column % 4 === 0) tile.dot(x + column, y, hanger ? LAMP_CORE : LAMP);
  }
}

function paintDeck(tile: Tile, night: boolean, { deck, leg }: Bridge, steel: Ramp): void {
  tile.rect(0, deck, tile.width, 1, steel.light).rect(0, deck + 1, tile.width, 1, steel.shade);
  if (leg === 2) return;
  tile.rect(0, deck + 1, tile.width, 1, steel.base).rect(0, deck + 6, tile.width, 1, steel.shade);
  for (let x = 0; x < tile.width; x += 8) {
    tile
      .rect(x, deck + 2, 8, 4, steel.deep)
      .line(x, deck + 2, x + 3, deck + 5, steel.base)
      .line(x + 4, deck + 5, x + 7, deck + 2, steel.shade);
    if (night && x % 16 === 0) tile.rect(x + 3, deck + 2, 2, 1, LAMP);
  }
}

/** Seen from the shore, a tower's far leg only just shows behind the near one. */
function paintFarLeg(tile: Tile, { x, top, deck, waterline, leg }: Bridge, steel: Ramp): void {
  const left = x + leg + 1;
  tile.rect(left, top + 2, leg - 1, waterline - leg - top - 2, steel.shade);
  if (leg === 2) return;
  tile.rect(left + 2, top + 2, 1, waterline - leg - top - 2, steel.deep);
  for (let y = top + 3; y < waterline - leg * 2; y += (deck - top) >> 2)
    tile.line(x, y, left, y + 1, steel.deep).rect(x, y + 1, leg + 1, 3, steel.deep);
}

function paintTower(tile: Tile, night: boolean, bridge: Bridge, steel: Ramp): void {
  const { x, top, deck, waterline, leg } = bridge;
  const pier = waterline - leg - 1;
  const storey = (deck - top) >> 1;
  // It steps out as it goes down.
  for (let y = top, half = leg >> 1; y < pier; y += storey, half += leg >> 2) {
    tile
      .rect(x - half, y, half * 2 + 1, pier - y, steel.base)
      .rect(x - half, y, 1, pier - y, steel.light)
      .rect(x + half, y, 1, pier - y, steel.shade)
      .rect(x - half, y, half * 2, 1, steel.light);
    if (leg > 2) tile.rect(x, y + 3, 1, Math.min(storey, pier - y) - 5, steel.shade);
  }
  tile.rect(x - 1, top - 2, 3, 2, steel.shade).dot(x, top - 3, night ? BEACON : steel.deep);
  const [left, width] = [x - leg * 3 + 1, leg * 6 - 2];
  tile
    .rect(left, pier, width, leg + 1, STONE.base)
    .rect(left, pier, width, 1, night ? AMBER : STONE.light);
  tile
    .rect(left + width - leg, pier + 1, leg, leg, STONE.shade)
    .rect(left, waterline - 1, width, 1, STONE.deep);
  tile.rect(left - 2, waterline, width + 4, 1, 0xeafaff);
  for (let row = 1; row < leg * 3; row++) {
    const colour = night ? (row % 2 ? steel.base : steel.light) : 0x8a5a80;
    const sway = [0, 1, -1][row % 3]!;
    if (row % 4 !== 3)
      tile.rect(x - leg + sway, waterline + row, leg * 2 + 2 - (row >> 1), 1, colour);
  }
}

export function suspensionBridge(tile: Tile, night: boolean, bridge: Bridge): void {
  const steel = night ? LIT_STEEL : STEEL;
  for (const x of [bridge.x, bridge.x + SPAN]) paintFarLeg(tile, { ...bridge, x }, steel);
  paintCables(tile, night, bridge, steel);
  paintDeck(tile, night, bridge, steel);
  for (const x of [bridge.x, bridge.x + SPAN]) paintTower(tile, night, { ...bridge, x }, steel);
}
