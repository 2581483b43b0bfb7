import type { Memory, Person } from '../records';
import { gistOf, SOMBRE, type Gist } from './gist';
import { asAnswerTo } from './answers';
import { namedIn } from './names';
import { LIFE_EVENTS, type Motif, type Tone } from './vocabulary';
import { parse, textOf, type Sentence } from './words';

export interface Reading {
  /** Ids of the people and pets named, whatever their dates. */
  who: string[];
  motif: Motif | null;
  tone: Tone;
}

/** The user has the last word, and what they did not correct gives way to what they did. */
function corrected(gist: Gist, { motif: label, tone: feeling }: Memory): Gist {
  const isSombre = gist.motif !== null && SOMBRE.includes(gist.motif);
  const read = feeling === 'bright' && isSombre ? null : gist.motif;
  const motif = label === 'none' ? null : (label ?? read);
  const tone = feeling ?? (label === 'loss' ? 'heavy' : gist.tone);
  const isEvent =
    motif === gist.motif ? gist.isEvent : motif !== null && LIFE_EVENTS.includes(motif);
  return { ...gist, motif, tone, isEvent };
}

export const gistOfMemory = (memory: Memory, sentences: readonly Sentence[]): Gist =>
  corrected(asAnswerTo(memory.question, sentences, gistOf(sentences)), memory);

/** What a memory is about, with the user's corrections applied. */
export function readMemory(memory: Memory, people: readonly Person[]): Reading {
  const sentences = parse(textOf(memory));
  const { motif, tone } = gistOfMemory(memory, sentences);
  return { who: namedIn(memory, people, sentences).map(({ id }) => id), motif, tone };
}
