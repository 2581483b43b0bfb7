// A story without its memories, small enough to keep. Quotations are kept as places in the text.
import type { Memory } from '../records';
import type { Thread, ToldMemory, YearStory } from './story';
import { textOf } from './words';

/** Raise it whenever the reader or a word list changes, so that old years are read again. */
export const READER_VERSION = 1;

type Quotation = [start: number, length: number];

export interface PackedStory {
  year: number;
  memories: (Omit<ToldMemory, 'memory' | 'sentence'> & { id: string; sentence: Quotation })[];
  /** A peak and a pick are places in `memories`. */
  threads: (Omit<Thread, 'peak' | 'sentence'> & { peak: number; sentence: Quotation })[];
  picks: number[];
}

const placeOf = (sentence: string, memory: Memory): Quotation => [
  textOf(memory).indexOf(sentence),
  sentence.length,
];
const quote = ([start, length]: Quotation, memory: Memory): string =>
  textOf(memory).slice(start, start + length);

export const packStory = ({ year, memories, threads, picks }: YearStory): PackedStory => ({
  year,
  memories: memories.map(({ memory, sentence, ...reading }) => ({
    ...reading,
    id: memory.id,
    sentence: placeOf(sentence, memory),
  })),
  threads: threads.map((thread) => ({
    ...thread,
    peak: memories.indexOf(thread.peak),
    sentence: placeOf(thread.sentence, thread.peak.memory),
  })),
  picks: picks.map((pick) => memories.indexOf(pick)),
});

/** `sources` must be the very memories from which it was read. */
export function unpackStory(packed: PackedStory, sources: readonly Memory[]): YearStory {
  const byId = new Map(sources.map((memory) => [memory.id, memory]));
  const memories = packed.memories.map(({ id, who, motif, tone, isEvent, weight, sentence }) => {
    const memory = byId.get(id)!;
    return { memory, who, motif, tone, isEvent, weight, sentence: quote(sentence, memory) };
  });
  const threads = packed.threads.map((thread) => {
    const peak = memories[thread.peak]!;
    return { ...thread, peak, sentence: quote(thread.sentence, peak.memory) };
  });
  return { year: packed.year, memories, threads, picks: packed.picks.map((at) => memories[at]!) };
}
