import { seededRandom } from '@core/random';
import { moonlit } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import { type Layer, type Mover } from './place';
import { Tile } from './Tile';

export function paintLayer(layer: Layer, height: number, night: boolean): Pixels {
  const tile = new Tile(height, 'summer');
  layer.paint(tile, night, seededRandom(layer.speed * 1000 + height));
  return night ? tile.recoloured(moonlit) : tile;
}

export function paintMover(mover: Mover, night: boolean): Pixels[] {
  const frames = mover.frames(night, 'summer');
  return night ? frames.map((frame) => frame.recoloured(moonlit)) : frames;
}

/** Draws layers over `picture` as they stand when each is scrolled to `fromX`. */
export function drawLayers(picture: Pixels, layers: Layer[], night: boolean, fromX = 0): Pixels {
  for (const layer of layers) {
    const tile = paintLayer(layer, picture.height, night);
    for (const mover of layer.movers ?? []) {
      const [first] = paintMover(mover, night);
      if (first) tile.draw(mover.x, mover.y, first);
    }
    picture.draw(0, 0, tile.crop(fromX, 0, picture.width, picture.height));
  }
  return picture;
}
