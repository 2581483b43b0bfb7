import type { SignpostKind } from '../props/signpost';

type Listener = (kind: SignpostKind) => void;

const listeners = new Set<Listener>();

/** The walking avatar stops, plants a signpost for a new memory, and walks on. */
export function plantSignpost(kind: SignpostKind): void {
  for (const listener of listeners) listener(kind);
}

export function onPlanting(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
