// From a saved memory to what the strip's avatar plants for it.
import { castBetween } from '@core/chapters';
import { yearOf } from '@core/days';
import type { Memory, Person } from '@core/records';
import { mayBeTold } from '@core/story/mayBeTold';
import { readMemory } from '@core/story/reading';
import { roleOf } from '../chapter/company';
import { signpostKindOf } from '../chapter/signposts';
import type { Planting } from './pauses';

const MOST_PASSERS = 4;

export function plantingOf(memory: Memory, people: readonly Person[]): Planting {
  const { id, date, starred } = memory;
  const { who, motif, tone } = readMemory(memory, people);
  // At a loss, someone who is named may be the one lost.
  const mayCome = motif !== 'loss' && mayBeTold(memory, people);
  const named = castBetween(people, date, date).filter((one) => mayCome && who.includes(one.id));
  const face = { kind: signpostKindOf(memory), motif, quiet: tone === 'heavy', starred };
  return {
    post: { memoryId: id, face },
    isBright: tone === 'bright',
    visitors: named.slice(0, MOST_PASSERS).map((person) => roleOf(person, yearOf(date))),
  };
}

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
