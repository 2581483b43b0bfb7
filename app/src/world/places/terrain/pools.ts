// The figures that lamps and fires draw on the ground.

/** The light at a point. `across` and `near` run from -1 to 1, and `row` counts from the middle. */
export type Figure = (across: number, near: number, row: number) => number;

export interface Pool {
  /** Its half width and half depth, as shares of a lamp's reach. */
  wide: number;
  deep: number;
  figure: Figure;
}

const REACHES = [1, 0.8, 0.94, 0.68, 0.88, 1, 0.74, 0.92, 0.64, 0.84, 0.97];

/** Rough ground catches low light in streaks, so each row's light reaches a different way. */
export const streakOf = (row: number, side: number): number =>
  REACHES[Math.abs(row * 3 + (side < 0 ? 1105 : 1100)) % REACHES.length]!;

/** How far round a point lies, from 0 to 1, in one of `count` equal wedges. */
const withinWedge = (across: number, near: number, count: number, turn: number): number =>
  ((Math.atan2(near, across) / (Math.PI * 2) + 1) * count + turn) % 1;

export const POOLS = {
  /** A blade of light from each pane fans out from the post, parted by the shadows of the frame. */
  lantern: {
    wide: 1.5,
    deep: 1,
    figure: (across, near) => {
      const ahead = (near + 1) / 2;
      const spread = Math.abs(across) / (0.3 + ahead * 1.3);
      const light = 1.12 - Math.hypot(across * 1.02, ahead * 0.86);
      const isBarred = spread > 1 || (ahead > 0.1 && spread > 0.27 && spread < 0.4);
      return isBarred ? light * 0.45 : light;
    },
  },
  /** Thin rays between the bars. */
  cage: {
    wide: 1.45,
    deep: 1.2,
    figure: (across, near) => {
      const out = Math.hypot(across, near);
      const isBarred = out > 0.36 && withinWedge(across, near, 12, 0.7) < 0.4;
      return (1.16 - out * 1.02) * (isBarred ? 0.42 : 1) * Number(out < 1);
    },
  },
  /** A long sheen with no edge. */
  globe: {
    wide: 1.6,
    deep: 1.15,
    figure: (across, near, row) =>
      0.98 - (Math.abs(across) / streakOf(row, across)) * 0.85 - near * near * 0.78,
  },
  /** The hood cuts the beam square, so it lands as a slab that widens toward the eye. */
  hood: {
    wide: 1.15,
    deep: 0.95,
    figure: (across, near) => {
      const out = Math.abs(across) / (0.76 + near * 0.24);
      return out > 1 ? 0 : (out > 0.74 ? 0.62 : 0.96) - Math.max(0, near) * 0.6;
    },
  },
  /** Tongues of light between the shadows of its logs. */
  fire: {
    wide: 1.6,
    deep: 1.15,
    figure: (across, near, row) => {
      const out = Math.hypot(across / (0.4 + streakOf(row, across) * 0.6), near);
      const tongue = Math.abs(withinWedge(across, near, 9, 0.25) - 0.5) * 2;
      return 0.9 - out * (0.78 + tongue * 0.62);
    },
  },
} satisfies Record<string, Pool>;

export type Housing = keyof typeof POOLS;
