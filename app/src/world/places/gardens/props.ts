// Residents and their things, outlined like the party.
import type { Palette, Pixels } from '../../pixels/Pixels';
import { outlined } from '../terrain/carving';
import { sprite } from '../terrain/drawing';
import { shadeOval } from '../terrain/shapes';
import type { Tile } from '../Tile';

/** For movers, where each colour of an outline would cost a view. */
export const inked = (picture: Pixels): Pixels => outlined(picture, 0x3c2834, 1);

/** Outlines a drawing or picture, and stands it over its shadow on row `foot`. */
export function setDown(tile: Tile, x: number, foot: number, picture: Pixels): void {
  const half = picture.width >> 1;
  shadeOval(tile, [x + half - 2, foot, half, 1]);
  tile.draw(x, foot - picture.height - 1, outlined(picture));
}

export const setDownDrawing = (
  tile: Tile,
  x: number,
  foot: number,
  drawing: string,
  paints: Palette,
): void => setDown(tile, x, foot, sprite(drawing, paints));
