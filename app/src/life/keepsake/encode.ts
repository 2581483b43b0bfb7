// Pixel art as files, with each art pixel a whole square of the file's pixels.
import UPNG from '@pdf-lib/upng';
import { GIFEncoder, nearestColorIndex } from 'gifenc';
import { channels, type Colour } from '@/world/pixels/colour';
import type { Pixels } from '@/world/pixels/Pixels';

const GIF_COLOURS = 256;

function enlarge<Cells extends Uint8Array | Uint32Array>(
  { cells, width, height }: Pixels,
  scale: number,
  target: Cells,
  valueOf: (colour: Colour) => number,
): Cells {
  const stride = width * scale;
  let [colour, value] = [NaN, 0];
  for (let row = 0; row < height; row++) {
    const start = row * scale * stride;
    for (let column = 0, at = start; column < width; column++) {
      const cell = cells[row * width + column]!;
      if (cell !== colour) value = valueOf((colour = cell));
      for (let copy = 0; copy < scale; copy++) target[at++] = value;
    }
    for (let copy = 1; copy < scale; copy++) {
      target.copyWithin(start + copy * stride, start, start + stride);
    }
  }
  return target;
}

/** Commonest first. */
function coloursOf({ cells }: Pixels): Colour[] {
  const counts = new Map<Colour, number>();
  for (let from = 0, to = 1; from < cells.length; from = to++) {
    while (cells[to] === cells[from]) to++;
    counts.set(cells[from]!, (counts.get(cells[from]!) ?? 0) + to - from);
  }
  return [...counts].sort((a, b) => b[1] - a[1]).map(([colour]) => colour);
}

/** A GIF that loops for ever, written a frame at a time. */
export class GifWriter {
  private readonly encoder = GIFEncoder();

  constructor(
    private readonly scale: number,
    private readonly frameMs: number,
  ) {}

  /** Each frame has its own palette, so colours are exact but for the rarest of a crowded one. */
  add(frame: Pixels): void {
    const colours = coloursOf(frame);
    const palette = colours.slice(0, GIF_COLOURS).map(channels);
    const places = new Map(
      colours.map((colour, at) => [
        colour,
        at < GIF_COLOURS ? at : nearestColorIndex(palette, channels(colour)),
      ]),
    );
    const [width, height] = [frame.width * this.scale, frame.height * this.scale];
    const indices = new Uint8Array(width * height);
    enlarge(frame, this.scale, indices, (colour) => places.get(colour)!);
    this.encoder.writeFrame(indices, width, height, { palette, delay: this.frameMs });
  }

  finish(): Uint8Array {
    this.encoder.finish();
    return this.encoder.bytes();
  }
}

export function encodePng(picture: Pixels, scale: number): Uint8Array {
  const [width, height] = [picture.width * scale, picture.height * scale];
  const rgba = enlarge(picture, scale, new Uint32Array(width * height), (colour) => {
    const [red, green, blue] = channels(colour);
    return (255 << 24) | (blue << 16) | (green << 8) | red;
  });
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0));
}
