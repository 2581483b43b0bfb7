// What each season brings to the shore.
import { mix } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import { outlined } from '../../terrain/carving';
import { contactShade } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import type { Tile } from '../../Tile';
import { nightCoat } from '../nightCoats';
import { HATCHLING, SEAL, TURTLE } from './animals';
import { beachPalette, FISHING_BOAT, SAILBOAT, SANDCASTLE } from './props';
import { foamOf, SEAS } from './shore';

/** Sets a picture in the sea on row `line`, with foam at its ends and its shade below. */
function afloat(tile: Tile, x: number, line: number, picture: Pixels): void {
  const [{ width, height }, foam] = [picture, foamOf(tile.night)];
  const image = mix(SEAS[tile.season][1]!, 0x202c60, 0.45);
  tile.draw(x, line - height, picture);
  tile.rect(x + 1, line, width - 3, 2, image).rect(x + 5, line + 3, width - 11, 1, image);
  tile.rect(x - 3, line - 1, 5, 1, foam).rect(x, line, 7, 1, foam);
  tile.rect(x + width - 10, line, 8, 1, foam).rect(x + width - 4, line - 1, 5, 1, foam);
}

/** A yacht in summer, and the fishing boat in autumn. */
export function offshore(tile: Tile, x: number, line: number): void {
  const { night, season } = tile;
  const palette = beachPalette(night);
  const lit = (picture: Pixels): Pixels => nightCoat(picture, night, 'brightMoon');
  if (season === 'summer') afloat(tile, x, line - 5, lit(sprite(SAILBOAT, palette)));
  if (season === 'autumn')
    afloat(tile, x, line, lit(outlined(sprite(FISHING_BOAT, palette), 0x202c60, 0.85)));
}

/** Turtles hatch in spring, summer leaves a castle, and a seal comes in winter. The animals go at dusk. */
export function ashore(tile: Tile, x: number, foot: number): void {
  const { night, season } = tile;
  const palette = beachPalette(night);
  const settle = (left: number, row: number, drawing: string): void => {
    const picture = outlined(sprite(drawing, palette), 0x4c2c30);
    contactShade(tile, left + (picture.width >> 1), row - 1, (picture.width >> 1) + 1);
    tile.draw(left, row - picture.height + 1, nightCoat(picture, night));
  };
  if (season === 'summer') settle(x + 1, foot, SANDCASTLE);
  if (night) return;
  if (season === 'winter') settle(x, foot - 1, SEAL);
  if (season !== 'spring') return;
  settle(x, foot - 3, TURTLE);
  settle(x + 4, foot + 4, HATCHLING);
}
