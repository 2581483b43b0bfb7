import type { Glare } from './glares';
import { streakOf } from './pools';

const FAINTEST = 0.03;

/** How much light has reached each pixel of a wrapping tile, and from which kind of lamp the most. */
export class LightField {
  /** The offsets that any light has reached. */
  readonly reached: number[] = [];
  readonly glares: Glare[] = [];
  /** Both stay empty until the first light, since most tiles have none. */
  strengths = new Float32Array(0);
  glareIndexes = new Uint8Array(0);

  constructor(
    private readonly width: number,
    private readonly height: number,
  ) {}

  /**
   * Light that is at its `peak` at `middle`, and gone `half` to each side. A `profile` replaces that
   * fading: it gives the share of the peak at each distance to the right of the middle.
   */
  addRow(
    middle: number,
    y: number,
    half: number,
    peak: number,
    glare: Glare,
    profile?: (out: number) => number,
  ): void {
    const { width, height, reached, glares } = this;
    if (y < 0 || y >= height || half <= 0 || peak < FAINTEST) return;
    if (this.strengths.length === 0) {
      this.strengths = new Float32Array(width * height);
      this.glareIndexes = new Uint8Array(width * height);
    }
    if (!glares.includes(glare)) glares.push(glare);
    const { strengths, glareIndexes } = this;
    const index = glares.indexOf(glare);
    const start = Math.floor(y) * width;
    const curve = 1 / (half * half);
    const reach = profile ? half : half * 0.86;
    for (let x = Math.ceil(middle - reach), last = middle + reach; x <= last; x++) {
      const fullness = 1 - (x - middle) * (x - middle) * curve;
      const strength = peak * (profile ? profile(x - middle) : fullness * fullness);
      if (strength <= 0) continue;
      const offset = start + (x < 0 ? x + width : x % width);
      const before = strengths[offset]!;
      if (before === 0) reached.push(offset);
      if (strength > before) glareIndexes[offset] = index;
      // Each light adds less where it is bright already, so that many together do not burn out.
      strengths[offset] = before + strength / (1 + before * 2.5);
    }
  }

  /** A wide, flat one lies on the ground, where its edge breaks into streaks. */
  addOval(
    x: number,
    y: number,
    radiusX: number,
    radiusY: number,
    peak: number,
    glare: Glare,
  ): void {
    const isFlat = radiusX > 14 && radiusX > radiusY * 2.2;
    for (let row = Math.ceil(y - radiusY); row < y + radiusY; row++) {
      const fullness = 1 - ((row - y) / radiusY) ** 2;
      const half = radiusX * Math.sqrt(fullness);
      const left = isFlat ? streakOf(row, -1) : 1;
      const right = isFlat ? streakOf(row, 1) : 1;
      const middle = x + (half * (right - left)) / 2;
      this.addRow(middle, row, (half * (left + right)) / 2, peak * fullness * fullness, glare);
    }
  }
}
