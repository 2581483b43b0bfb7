// The pools of light that lamps and fires lay on the ground.

export interface Pool {
  /** Its half width and half depth, as shares of a lamp's reach. */
  wide: number;
  deep: number;
  /** How far its edge breaks into streaks, from 0 to 1. */
  ragged: number;
}

const REACHES = [1, 0.8, 0.94, 0.68, 0.88, 1, 0.74, 0.92, 0.64, 0.84, 0.97];

/** Rough ground catches low light in streaks, so each row's light reaches a different way. */
export const streakOf = (row: number, side: number): number =>
  REACHES[Math.abs(row * 3 + (side < 0 ? 1105 : 1100)) % REACHES.length]!;

export const POOLS = {
  lantern: { wide: 1.45, deep: 1.1, ragged: 0.55 },
  cage: { wide: 1.4, deep: 1.2, ragged: 0.65 },
  globe: { wide: 1.6, deep: 1.15, ragged: 0.8 },
  hood: { wide: 1.3, deep: 1.05, ragged: 0.45 },
  fire: { wide: 1.6, deep: 1.15, ragged: 1 },
} satisfies Record<string, Pool>;

export type Housing = keyof typeof POOLS;

/** The light at a point of a pool, where `across` and `near` run from -1 to 1. */
export function fadingOut(across: number, near: number, row: number, ragged: number): number {
  const wide = across / (1 - (1 - streakOf(row, across)) * ragged);
  const out = Math.sqrt(wide * wide + near * near);
  return out < 1 ? 1.12 * (1 - out) * (1 + out * 0.25) : 0;
}
