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

  /** The offset of the first pixel that is not clear, or the length. Passes over a tile start here. */
  firstPainted(): number {
    // A colour's top byte is 0 or 1 and no byte of CLEAR is, so the engine's own search can find it.
    const bytes = new Uint8Array(this.cells.buffer);
    const found = [bytes.indexOf(0), bytes.indexOf(1)].filter((at) => at >= 0);
    return Math.min(bytes.length, ...found) >> 2;
  }

  dot(x: number, y: number, colour: Colour): this {
    const offset = this.offsetOf(x, y);
    if (offset >= 0) this.cells[offset] = colour;
    return this;
  }

  rect(x: number, y: number, width: number, height: number, colour: Colour): this {
    const { cells, width: stride } = this;
    const top = Math.floor(y);
    const end = Math.min(this.height, top + Math.ceil(height)) * stride;
    let left = Math.floor(x);
    let right = left + Math.ceil(width);
    if (left < 0 || right > stride) {
      if (this.wraps) {
        const length = Math.min(stride, right - left);
        left = ((left % stride) + stride) % stride;
        right = left + length;
        if (right > stride) this.rect(0, y, right - stride, height, colour);
      }
      left = Math.max(0, left);
      right = Math.min(stride, right);
    }
    if (right <= left) return this;
    const first = top > 0 ? top * stride : 0;
    if (right - left === 1) {
      for (let offset = first + left; offset < end; offset += stride) cells[offset] = colour;
      return this;
    }
    for (let row = first; row < end; row += stride) {
      // Calling `fill` costs more than a short loop does.
      if (right - left > 8) cells.fill(colour, row + left, row + right);
      else for (let offset = row + left; offset < row + right; offset++) cells[offset] = colour;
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
    const { cells, width, height } = this;
    const { floor, sqrt } = Math;
    const x = floor(centreX);
    for (let row = -radiusY; row <= radiusY; row++) {
      const y = floor(centreY + row);
      if (y < 0 || y >= height) continue;
      const down = row / (radiusY + 0.5);
      const reach = floor((radiusX + 0.5) * sqrt(1 - down * down));
      if (x < reach || x + reach >= width) this.rect(x - reach, y, reach * 2 + 1, 1, colour);
      else if (reach >= 0) cells.fill(colour, y * width + x - reach, y * width + x + reach + 1);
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
    const [left, top] = [Math.floor(x), Math.floor(y)];
    const { cells, width } = this;
    const first = this.wraps ? 0 : Math.max(0, -left);
    const last = this.wraps ? source.width : Math.min(source.width, width - left);
    const start = (((left + first) % width) + width) % width;
    const [painted, clear] = [source.cells, CLEAR];
    const isWhole = left === 0 && source.width === width;
    const firstRow = isWhole ? Math.floor(source.firstPainted() / width) : 0;
    for (
      let row = Math.max(firstRow, -top);
      row < Math.min(source.height, this.height - top);
      row++
    ) {
      const from = row * source.width;
      const to = (top + row) * width;
      if (isWhole && !painted.subarray(from, from + width).includes(clear)) {
        cells.set(painted.subarray(from, from + width), to);
        continue;
      }
      for (let column = first, at = start; column < last; column++, at++) {
        if (at === width) at = 0;
        const colour = painted[from + column]!;
        if (colour !== clear) cells[to + at] = colour;
      }
    }
    return this;
  }

  crop(x: number, y: number, width: number, height: number): Pixels {
    const part = new Pixels(width, height);
    const [left, top] = [Math.floor(x), Math.floor(y)];
    const origin = this.wraps ? Math.floor(left / this.width) * this.width : 0;
    const end = this.wraps ? left + width : Math.min(left + width, this.width);
    for (let copy = origin; copy < end; copy += this.width) {
      const [from, to] = [Math.max(left, copy), Math.min(end, copy + this.width)];
      for (let row = Math.max(0, -top); row < Math.min(height, this.height - top); row++) {
        const start = (top + row) * this.width - copy;
        if (from < to) {
          part.cells.set(this.cells.subarray(start + from, start + to), row * width + from - left);
        }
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
