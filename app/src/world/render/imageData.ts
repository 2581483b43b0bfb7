import { CLEAR } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

/** A picture as a browser's canvas takes it. */
export function imageDataOf({
  cells,
  width,
  height,
}: Pick<Pixels, 'cells' | 'width' | 'height'>): ImageData {
  const image = new ImageData(width, height);
  const bytes = new DataView(image.data.buffer);
  // The bundler looks an import up at each use, which here would be once a pixel.
  const clear = CLEAR;
  cells.forEach((colour, at) => colour !== clear && bytes.setInt32(at * 4, (colour << 8) | 255));
  return image;
}
