import { CLEAR, type Colour } from './colour';

/** Maps the letters of a drawing's rows to colours. Any other letter is left clear. */
export type Palette = Readonly<Record<string, Colour>>;

/** A grid of art pixels. One that wraps carries drawing past one side over to the other. */
export class Pixels {
  readonly cells: Int32Array;

  constructor(
    readonly width: number,
    readonly height: number,
    private readonly wraps = false,
  ) {
    this.cells = new Int32Array(width * height).fill(CLEAR);
  }

  static fromRows(rows: readonly string[], palette: Palette): Pixels {
    const width = Math.max(...rows.map((row) => row.length));
    return new Pixels(width, rows.length).stamp(0, 0, rows, palette);
  }

  private offsetOf(x: number, y: number): number {
    let column = Math.floor(x);
    const row = Math.floor(y);
    if (row < 0 || row >= this.height) return -1;
    if (column < 0 || column >= this.width) {
      if (!this.wraps) return -1;
      column = ((column % this.width) + this.width) % this.width;
    }
    return row * this.width + column;
  }

  at(x: number, y: number): Colour {
    const offset = this.offsetOf(x, y);
    return offset < 0 ? CLEAR : this.cells[offset]!;
  }

  dot(x: number, y: number, colour: Colour): this {
    const offset = this.offsetOf(x, y);
    if (offset >= 0) this.cells[offset] = colour;
    return this;
  }

  rect(x: number, y: number, width: number, height: number, colour: Colour): this {
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) this.dot(x + column, y + row, colour);
    }
    return this;
  }

  line(x1: number, y1: number, x2: number, y2: number, colour: Colour): this {
    const steps = Math.max(Math.abs(x2 - x1), Math.abs(y2 - y1), 1);
    for (let step = 0; step <= steps; step++) {
      const share = step / steps;
      this.dot(Math.round(x1 + (x2 - x1) * share), Math.round(y1 + (y2 - y1) * share), colour);
    }
    return this;
  }

  oval(centreX: number, centreY: number, radiusX: number, radiusY: number, colour: Colour): this {
    for (let row = -radiusY; row <= radiusY; row++) {
      const reach = Math.floor((radiusX + 0.5) * Math.sqrt(1 - (row / (radiusY + 0.5)) ** 2));
      this.rect(centreX - reach, centreY + row, reach * 2 + 1, 1, colour);
    }
    return this;
  }

  stamp(x: number, y: number, rows: readonly string[], palette: Palette): this {
    rows.forEach((letters, row) => {
      for (let column = 0; column < letters.length; column++) {
        const colour = palette[letters[column]!];
        if (colour !== undefined) this.dot(x + column, y + row, colour);
      }
    });
    return this;
  }

  draw(x: number, y: number, source: Pixels): this {
    for (let row = 0; row < source.height; row++) {
      for (let column = 0; column < source.width; column++) {
        const colour = source.cells[row * source.width + column]!;
        if (colour !== CLEAR) this.dot(x + column, y + row, colour);
      }
    }
    return this;
  }

  crop(x: number, y: number, width: number, height: number): Pixels {
    const part = new Pixels(width, height);
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) {
        part.cells[row * width + column] = this.at(x + column, y + row);
      }
    }
    return part;
  }

  mirrored(): Pixels {
    const mirror = this.crop(0, 0, this.width, this.height);
    for (let row = 0; row < this.height; row++) {
      mirror.cells.subarray(row * this.width, (row + 1) * this.width).reverse();
    }
    return mirror;
  }

  recoloured(change: (colour: Colour) => Colour): Pixels {
    const copy = new Pixels(this.width, this.height, this.wraps);
    const known = new Map<Colour, Colour>([[CLEAR, CLEAR]]);
    let previous = CLEAR;
    let changed = CLEAR;
    for (let offset = 0; offset < this.cells.length; offset++) {
      const colour = this.cells[offset]!;
      if (colour !== previous) {
        previous = colour;
        changed = known.get(colour) ?? change(colour);
        known.set(colour, changed);
      }
      copy.cells[offset] = changed;
    }
    return copy;
  }
}
