// The figure that each kind of lamp draws on the ground.

/** From the full light to its faint fringe. */
export type Strength = 0 | 1 | 2;

/** `across` and `down` run from -1 to 1 over the patch. No strength means shadow. */
type Figure = (across: number, down: number) => Strength | undefined;

const fading = (out: number): Strength | undefined =>
  out < 0.6 ? 0 : out < 0.86 ? 1 : out < 1 ? 2 : undefined;

const FIGURES = {
  /** Six panes, parted by the shadows of their bars. */
  lantern: (across, down) => {
    const [x, y] = [Math.abs(across), Math.abs(down)];
    const out = Math.max(y, x + y * 0.45);
    if (out >= 1) return undefined;
    const isBar = y < 0.05 || Math.abs(x - y * 0.55) < 0.055;
    return isBar || out < 0.18 ? 2 : out < 0.76 ? 0 : 1;
  },
  /** A ring, since a globe's own foot shades the middle. */
  globe: (across, down) => {
    const out = Math.hypot(across, down);
    return out < 0.3 ? 2 : out < 0.42 ? 1 : fading(out * 0.98);
  },
  /** A slanting bar for each of two tubes. */
  tubes: (across, down) => {
    const x = Math.abs(across + down * 0.2);
    if (x > 0.8) return undefined;
    return x < 0.08 || x > 0.7 ? 2 : down > 0.5 ? 1 : 0;
  },
  /** A fan from a hood that opens toward the path. */
  hood: (across, down) => fading(Math.max(Math.abs(across) / (0.62 + down * 0.36), down * 0.98)),
  /** Six petals, from the pleats of a paper shade. */
  rosette: (across, down) =>
    fading(Math.hypot(across, down) / (0.82 + 0.18 * Math.cos(Math.atan2(down, across) * 6))),
  /** Four panes behind the cross of a cage. */
  cage: (across, down) => {
    const out = Math.abs(across) + Math.abs(down) * 0.8;
    if (out >= 1) return undefined;
    return Math.abs(across) < 0.05 || Math.abs(down) < 0.05 ? 2 : out < 0.72 ? 0 : 1;
  },
  /** An oblong that fades as it comes nearer. */
  screen: (across, down) =>
    Math.abs(across + down * 0.14) > 0.72 ? undefined : fading(0.55 + down * 0.44),
  /** A grid, like the bank of lamps on a mast. */
  panel: (across, down) => {
    const x = Math.abs(across + down * 0.16);
    if (x > 0.84) return undefined;
    return Math.abs(down) < 0.05 || x % 0.42 < 0.04 ? 2 : x > 0.42 ? 1 : 0;
  },
} satisfies Record<string, Figure>;

export type Housing = keyof typeof FIGURES;
type Run = readonly [x: number, y: number, width: number, strength: Strength];

const traced = new Map<string, Run[]>();

/** The patch as level runs, counted from its middle. */
export function patchOf(housing: Housing, reach: number, depth: number): Run[] {
  const key = [housing, reach, depth].join();
  const known = traced.get(key);
  if (known) return known;
  const runs: Run[] = [];
  for (let y = -depth; y <= depth; y++) {
    let start = -reach;
    let previous: Strength | undefined;
    for (let x = -reach; x <= reach + 1; x++) {
      const strength = x > reach ? undefined : FIGURES[housing](x / reach, y / (depth + 0.5));
      if (strength === previous) continue;
      if (previous !== undefined) runs.push([start, y, x - start, previous]);
      [start, previous] = [x, strength];
    }
  }
  traced.set(key, runs);
  return runs;
}
