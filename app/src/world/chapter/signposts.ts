import { monthNumberOf } from '@core/days';
import { isSealed } from '@core/memories';
import type { Memory } from '@core/records';
import type { ToldMemory } from '@core/story/story';
import type { SignpostKind } from '../props/signpost';
import type { Signpost } from './plan';

function kindOf({ kind, mediaRefs }: Memory): SignpostKind {
  const visual = mediaRefs.find(({ type }) => type !== 'audio');
  if (kind !== 'text' || !visual) return kind;
  return visual.type === 'photo' ? 'photo' : 'video';
}

export function signpostFor(memories: Memory[]): Signpost {
  return { kind: memories.length > 1 ? 'group' : kindOf(memories[0]!), memories };
}

export function signpostOf(all: readonly ToldMemory[]): Signpost {
  // A run that is only walked past does not put a sorrow on show.
  const lighter = all.filter(({ tone }) => tone !== 'heavy');
  const told = (lighter.length > 0 ? lighter : all).reduce((best, one) =>
    one.weight > best.weight ? one : best,
  );
  return { ...signpostFor(all.map(({ memory }) => memory)), told };
}

/** Twelve lists, January first, without sealed capsules. */
export function readableByMonth(memories: readonly Memory[]): Memory[][] {
  const months = Array.from({ length: 12 }, (): Memory[] => []);
  for (const memory of memories) {
    if (!isSealed(memory)) months[monthNumberOf(memory.date) - 1]!.push(memory);
  }
  return months;
}
