// The dark lines of a figure, each tinted by the colour that it borders.
import { channels, CLEAR, mix, rgb, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';

const INK = 0x1a1024;

/** Only a hue shows through an outline, and on a phone each of its colours costs a view. */
function hueOf(colour: Colour): Colour {
  const [red, green, blue] = channels(colour).map((level) => 40 + 88 * Math.floor(level / 86));
  return rgb(red!, green!, blue!);
}

function inkedBy(
  share: number,
  tintOf = (colour: Colour): Colour => colour,
): (colour: Colour) => Colour {
  const known = new Map<Colour, Colour>();
  return (colour) => {
    let inked = known.get(colour);
    if (inked === undefined) known.set(colour, (inked = mix(tintOf(colour), INK, share)));
    return inked;
  };
}

const outlineOf = inkedBy(0.76, hueOf);
const creaseOf = inkedBy(0.42);

function neighbourOf({ cells, width }: Pixels, offset: number): Colour {
  const column = offset % width;
  if (offset + width < cells.length && cells[offset + width] !== CLEAR)
    return cells[offset + width]!;
  if (column > 0 && cells[offset - 1] !== CLEAR) return cells[offset - 1]!;
  if (column < width - 1 && cells[offset + 1] !== CLEAR) return cells[offset + 1]!;
  return offset >= width ? cells[offset - width]! : CLEAR;
}

/** Lays a part over a figure of the same size, with a crease where the two meet. */
export function overlay(figure: Pixels, part: Pixels): void {
  const { cells } = figure;
  for (let offset = 0; offset < cells.length; offset++) {
    const colour = part.cells[offset]!;
    if (colour !== CLEAR) cells[offset] = colour;
    else if (cells[offset] !== CLEAR && neighbourOf(part, offset) !== CLEAR) {
      cells[offset] = creaseOf(cells[offset]!);
    }
  }
}

export function outlined(figure: Pixels): Pixels {
  const result = new Pixels(figure.width, figure.height);
  result.cells.set(figure.cells);
  for (let offset = 0; offset < figure.cells.length; offset++) {
    if (figure.cells[offset] !== CLEAR) continue;
    const neighbour = neighbourOf(figure, offset);
    if (neighbour !== CLEAR) result.cells[offset] = outlineOf(neighbour);
  }
  return result;
}
