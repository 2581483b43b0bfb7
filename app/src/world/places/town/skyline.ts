// Distant towers: a hazy row, and the skyscrapers that give a skyline its outline.
import { between, type Random } from '@core/random';
import { glow, mix, type Colour } from '../../pixels/colour';
import { LAMP, LAMP_CORE } from '../terrain/lights';
import type { Tile } from '../Tile';
import { BEACON } from './lighting';

const HAZE = 0xb4d6f2;
const WARM_OFFICE = glow(0xdcb46e);
const COOL_OFFICE = glow(0x78b0dc);

interface Row {
  base: number;
  heights: [low: number, high: number];
  widths: [narrow: number, wide: number];
  colour: Colour;
  from?: number;
  to?: number;
}

export function hazyTowers(tile: Tile, night: boolean, random: Random, row: Row): void {
  const { base, heights, widths, from = 0, to = tile.width } = row;
  const wall = night ? mix(row.colour, 0x5a56a8, 0.45) : row.colour;
  const sunny = mix(wall, 0xffffff, 0.25);
  const dim = mix(wall, 0x4a6cb0, 0.2);
  for (let x = from; x < to;) {
    const width = between(random, ...widths);
    const top = base - between(random, ...heights);
    tile.rect(x, top, width, base - top, wall).rect(x + width - 2, top, 2, base - top, sunny);
    const crown = between(random, 0, 3);
    if (crown < 2) tile.rect(x + 2, top - 2, width - 4, 2, wall);
    if (crown === 0) tile.rect(x + (width >> 1), top - 5, 1, 3, wall);
    for (let y = top + 2; y < Math.min(base - 1, top + 24); y += 3) {
      const [roll, column] = [random(), x + 2 * between(random, 1, (width - 3) >> 1)];
      if (!night) tile.rect(x + 2, y, width - 4, 1, dim);
      else if (roll < 0.75) tile.rect(column, y, roll < 0.3 ? 2 : 1, 1, glow(0xb59a78));
    }
    x += width;
  }
}

export interface Tower {
  x: number;
  top: number;
  width: number;
  wall: Colour;
  crown: 'spire' | 'slant' | 'dome' | 'mast' | 'flat';
}

function paintCrown(tile: Tile, night: boolean, tower: Tower, shade: Colour): void {
  const { x, top, width, wall, crown } = tower;
  const middle = x + (width >> 1);
  const half = width >> 1;
  if (crown === 'spire') {
    let y = top;
    for (let reach = half - 2; reach > 0; reach -= 2) {
      y -= 3;
      tile.rect(middle - reach, y, reach, 3, night ? WARM_OFFICE : shade);
      tile.rect(middle, y, reach + 1, 3, night ? LAMP : wall);
      for (let slit = 1 - reach; slit < reach; slit += 2) tile.dot(middle + slit, y + 2, shade);
    }
    tile.rect(middle, y - half + 2, 1, half - 2, night ? LAMP_CORE : shade);
  } else if (crown === 'slant') {
    for (let column = 0; column < width; column++) {
      const rise = (column + 1) >> 1;
      tile.rect(
        x + column,
        top - rise,
        1,
        rise,
        column < width - Math.ceil(width * 0.7) ? shade : wall,
      );
      tile.dot(x + column, top - rise - 1, night ? glow(0x7fe8f0) : 0xeaf6ff);
    }
  } else if (crown === 'dome') {
    tile.oval(middle, top, half - 1, half, night ? glow(0xc76fc0) : 0x66ada8);
    tile.oval(middle + 1, top - 1, half - 3, half - 2, night ? glow(0xf29ad6) : 0x96d2bf);
    tile.rect(middle, top - half - 3, 1, 3, shade);
  } else {
    tile.rect(x + 2, top - 2, width - 5, 2, shade);
    if (crown === 'mast') {
      tile.rect(middle - 1, top - half - 2, 1, half, shade).dot(middle - 1, top - half - 3, BEACON);
    }
  }
}

/** `haze` runs from 0, close by, to 1, lost in the sky. */
export function skyscrapers(
  tile: Tile,
  night: boolean,
  random: Random,
  { towers, base, haze }: { towers: readonly Tower[]; base: number; haze: number },
): void {
  for (const tower of towers) {
    const { x, top, width, crown } = tower;
    const wall = night ? mix(tower.wall, 0x4a4a90, 0.5) : mix(tower.wall, HAZE, haze);
    const shade = mix(wall, 0x3a4a94, 0.32 - haze * 0.15);
    const light = mix(wall, 0xfff8e0, 0.45);
    const face = Math.ceil(width * 0.7);
    const height = base - top;
    const banded = crown === 'slant' || crown === 'flat';
    const lamp = crown === 'slant' ? COOL_OFFICE : WARM_OFFICE;
    paintCrown(tile, night, { ...tower, wall }, shade);
    const front = x + width - face;
    tile.rect(front, top, face, height, wall).rect(x, top, width - face, height, shade);
    if (crown === 'slant') {
      for (let y = top + 4; y < base - face; y += 13) {
        tile.line(front, y + face - 1, front + face - 1, y, light);
        tile.line(front, y + face - 2, front + face - 2, y, light);
      }
    } else tile.rect(front, top, face, 1, light);
    tile.rect(x + width - 1, top, 1, height, light);
    for (let y = top + 2; y < base - 2; y += 3) {
      if (banded) tile.rect(front, y, face - 2, 1, shade);
      for (let column = x + 2; column < x + width - 1; column += banded ? 3 : 2) {
        const roll = random();
        const colour = night && roll < 0.36 ? lamp : shade;
        if (!banded) tile.rect(column, y, 1, crown === 'spire' && colour === shade ? 3 : 2, colour);
        else if (colour !== shade) tile.rect(column, y, 2, 1, colour);
      }
    }
  }
}
