import { monthNumberOf } from '@core/days';
import { isSealed } from '@core/memories';
import type { Memory } from '@core/records';
import type { SignpostKind } from '../props/signpost';
import type { Signpost } from './plan';

/** Keeps the walk through the fullest year to a few minutes. */
export const MOST_SIGNPOSTS = 48;

function kindOf({ kind, mediaRefs }: Memory): SignpostKind {
  const visual = mediaRefs.find(({ type }) => type !== 'audio');
  if (kind !== 'text' || !visual) return kind;
  return visual.type === 'photo' ? 'photo' : 'video';
}

export function signpostFor(memories: Memory[]): Signpost {
  return { kind: memories.length > 1 ? 'group' : kindOf(memories[0]!), memories };
}

/** Twelve lists, January first, without sealed capsules. */
export function readableByMonth(memories: readonly Memory[]): Memory[][] {
  const months = Array.from({ length: 12 }, (): Memory[] => []);
  for (const memory of memories) {
    if (!isSealed(memory)) months[monthNumberOf(memory.date) - 1]!.push(memory);
  }
  return months;
}

/** Each month's signposts. Only the fullest months are grouped, and only as far as needed. */
export function signpostsByMonth(months: readonly Memory[][]): Signpost[][] {
  const totalWith = (most: number): number =>
    months.reduce((sum, { length }) => sum + Math.min(length, most), 0);
  let mostInMonth = MOST_SIGNPOSTS;
  while (totalWith(mostInMonth) > MOST_SIGNPOSTS) mostInMonth--;

  return months.map((memories) => {
    const count = Math.min(memories.length, mostInMonth);
    const edge = (index: number): number => Math.floor((index * memories.length) / count);
    return Array.from({ length: count }, (_, index) =>
      signpostFor(memories.slice(edge(index), edge(index + 1))),
    );
  });
}
