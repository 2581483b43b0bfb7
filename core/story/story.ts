// A year as its chapter tells it.
import type { Day } from '../days';
import type { Memory, Person } from '../records';
import type { Reading } from './reading';

export interface ToldMemory extends Reading {
  memory: Memory;
  /** It tells of a life event, on the day. */
  isEvent: boolean;
  /** Routine is under 2, a life event about 6 or more, and a star over 100. */
  weight: number;
  /** The sentence that carries it, whole and exact. Empty where there are no words. */
  sentence: string;
}

/** A word that filled a stretch of weeks. */
export interface Thread {
  /** As the user writes it, such as "the allotment". */
  word: string;
  from: Day;
  to: Day;
  days: number;
  strength: number;
  /** The memory that says most about it. */
  peak: ToldMemory;
  /** The peak's sentence that says the word, whole and exact. */
  sentence: string;
}

export interface YearStory {
  year: number;
  /** Only what may be told, oldest first. */
  memories: ToldMemory[];
  /** Strongest first. */
  threads: Thread[];
  /** What Play shows, oldest first: every star, then more for a fuller year, up to eight. */
  picks: ToldMemory[];
}

export interface StorySources {
  year: number;
  memories: readonly Memory[];
  people: readonly Person[];
  /** Some memories of other years, to tell this year's words from everyday ones. */
  elsewhere?: readonly Memory[];
}
