import type { Memory } from '@core/records';

type Listener = (memory: Memory) => void;

const listeners = new Set<Listener>();

/**
 * The walking avatar stops, plants a signpost for a new memory, and walks on. For a memory whose
 * signpost is still in sight, the board is repainted instead.
 */
export function plantSignpost(memory: Memory): void {
  for (const listener of listeners) listener(memory);
}

export function onPlanting(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
