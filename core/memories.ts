import { monthOf, type Day } from './days';
import type { MediaRef, Memory } from './records';

/** An opened capsule is read with its letter filled in, and no letter is empty. */
export const isSealed = (memory: Memory): boolean => memory.kind === 'capsule' && !memory.body;

export const memoryIdFor = (date: Day, unique: string): string => `${monthOf(date)}-${unique}`;

/** A memory stays the kind that it was for as long as it has that kind of recording. */
export function kindOf(refs: readonly MediaRef[], before?: Memory['kind']): Memory['kind'] {
  const [video, audio] = ['video', 'audio'].map((wanted) =>
    refs.some(({ type }) => type === wanted),
  );
  return audio && (before === 'voice' || !video) ? 'voice' : video ? 'video' : 'text';
}

/** What was written and what was said, without the title. */
export function wordsOf({ body, transcript }: Memory): string {
  return body && transcript ? `${body}\n\n${transcript}` : body || transcript || '';
}

/** Its photos and videos. */
export const picturesOf = ({ mediaRefs }: Pick<Memory, 'mediaRefs'>): MediaRef[] =>
  mediaRefs.filter(({ type }) => type !== 'audio');

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Oldest first. */
export function compareMemories(a: Memory, b: Memory): number {
  return (
    compareText(a.date, b.date) || compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id)
  );
}

export type MemoryFields = Pick<Memory, 'id' | 'kind' | 'date' | 'createdOn'> & Partial<Memory>;

export function buildMemory(fields: MemoryFields, now: Date): Memory {
  const instant = now.toISOString();
  return {
    title: '',
    body: '',
    transcript: null,
    mediaRefs: [],
    songId: null,
    capsule: null,
    createdAt: instant,
    updatedAt: instant,
    ...fields,
  };
}
