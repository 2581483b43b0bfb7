import type { Memory, Person } from '../records';
import { namedIn } from './names';
import type { Motif, Tone } from './vocabulary';
import { parse, textOf } from './words';

export interface Reading {
  /** Ids of the people and pets named, whatever their dates. */
  who: string[];
  motif: Motif | null;
  tone: Tone;
}

const CUES: [Motif, Tone, string][] = [
  ['loss', 'heavy', 'died funeral'],
  ['illness', 'heavy', 'hospital fever'],
  ['wedding', 'bright', 'wedding married'],
  ['baby', 'bright', 'born'],
  ['birthday', 'bright', 'birthday'],
  ['graduation', 'bright', 'graduated'],
  ['newPet', 'bright', 'adopted puppy kitten'],
  ['moving', 'plain', 'moved'],
  ['exam', 'plain', 'exam'],
  ['picnic', 'plain', 'picnic'],
  ['snow', 'plain', 'snow'],
  ['storm', 'plain', 'storm'],
  ['rain', 'plain', 'rain'],
  ['sea', 'plain', 'sea beach'],
];

/** What a memory is about, with the user's corrections applied. */
export function readMemory(memory: Memory, people: readonly Person[]): Reading {
  const words = new Set(parse(textOf(memory)).flatMap((sentence) => sentence.words));
  const [motif = null, tone = 'plain'] =
    CUES.find((cue) => cue[2].split(' ').some((word) => words.has(word))) ?? [];
  return {
    who: namedIn(memory, people).map(({ id }) => id),
    motif: memory.motif === 'none' ? null : (memory.motif ?? motif),
    tone: memory.tone ?? tone,
  };
}
