import type { Memory, Person } from '../records';
import { gistOf, SOMBRE, type Gist } from './gist';
import { namedIn } from './names';
import type { Motif, Tone } from './vocabulary';
import { parse, textOf } from './words';

export interface Reading {
  /** Ids of the people and pets named, whatever their dates. */
  who: string[];
  motif: Motif | null;
  tone: Tone;
}

/** The user has the last word, and what they did not correct gives way to what they did. */
export function corrected(gist: Gist, { motif: label, tone: feeling }: Memory): Gist {
  const isSombre = gist.motif !== null && SOMBRE.includes(gist.motif);
  const read = feeling === 'bright' && isSombre ? null : gist.motif;
  const motif = label === 'none' ? null : (label ?? read);
  const tone = feeling ?? (label === 'loss' ? 'heavy' : gist.tone);
  const isEvent =
    motif === gist.motif ? gist.isEvent : motif !== null && LIFE_EVENTS.includes(motif);
  return { ...gist, motif, tone, isEvent };
}

const LIFE_EVENTS: Motif[] = [
  'wedding',
  'baby',
  'graduation',
  'newJob',
  'moving',
  'newPet',
  'loss',
];

/** What a memory is about, with the user's corrections applied. */
export function readMemory(memory: Memory, people: readonly Person[]): Reading {
  const sentences = parse(textOf(memory));
  const { motif, tone } = corrected(gistOf(sentences), memory);
  return { who: namedIn(memory, people, sentences).map(({ id }) => id), motif, tone };
}
