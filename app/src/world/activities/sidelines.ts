// What lies behind the action, so that the action reads.
import type { Span } from '../chapter/plan';
import { STAGE } from '../places/place';
import { DUSK, HAZE } from '../props/veils';
import { DEPTH, type Troupe } from './Troupe';

const DUSK_FALL_MS = 700;

/** Pales the land behind the players' heads, so that they stand out against any place. */
export function haze(troupe: Troupe, span: Span): void {
  for (const { art, foot } of HAZE) troupe.set(art, span, [0, foot], DEPTH.veil);
}

/** Brings the place's own night down on it, for whatever gives its own light. */
export function dusk(troupe: Troupe, span: Span): void {
  const { ground } = troupe;
  const veil = DUSK[ground === 'floor' ? 'indoors' : ground === 'paving' ? 'street' : 'outdoors'];
  troupe.move(veil, span, [{ at: span[0], x: 0, y: STAGE.height - 1 }], DEPTH.veil, DUSK_FALL_MS);
}
