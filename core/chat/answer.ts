// Answers from a year's recap, tones and threads, in the user's own sentences.
import { monthNumberOf } from '../days';
import { compareText } from '../memories';
import { mostOftenWith, type Recap } from '../recap/recap';
import type { Person } from '../records';
import { fold } from '../search';
import { cuesOfQuestion } from '../story/answers';
import { gistOf } from '../story/gist';
import { namedIn } from '../story/names';
import { sentencesOf } from '../story/sentences';
import type { Thread, ToldMemory } from '../story/story';
import type { Motif } from '../story/vocabulary';
import { weightiest } from '../story/weight';
import { EASY_LENGTH, parse, textOf } from '../story/words';
import type { Intent } from './intent';
import { patternFor, termsOf } from './relevance';

const MOST_QUOTED = 3;
const JOURNEYS: (Motif | null)[] = ['flight', 'roadTrip', 'sea', 'hike', 'camping', 'moving'];

export type Part =
  | { kind: 'quotation'; told: ToldMemory; sentence: string }
  | { kind: 'thread'; thread: Thread }
  | { kind: 'tones'; all: number; bright: number; heavy: number }
  | { kind: 'company'; people: Person[] };

const quoted = (told: ToldMemory, sentence = told.sentence): Part[] =>
  sentence ? [{ kind: 'quotation', told, sentence }] : [];

const inDateOrder = (told: ToldMemory[]): ToldMemory[] =>
  told.sort((a, b) => compareText(a.memory.date, b.memory.date));

const fewOf = (told: readonly ToldMemory[], most = MOST_QUOTED): ToldMemory[] =>
  inDateOrder(
    weightiest(
      told.filter(({ sentence }) => sentence),
      most,
    ),
  );

/** The sentences of a memory that use any of these words. */
function sentencesUsing(terms: readonly string[]): (told: ToldMemory) => string[] {
  const patterns = terms.map(patternFor);
  const uses = (text: string): boolean => patterns.some((pattern) => pattern.test(fold(text)));
  return ({ memory, sentence }) => {
    const text = textOf(memory);
    if (!uses(text)) return [];
    return sentence === text ? [text] : sentencesOf(text).filter(uses);
  };
}

const easiestOf = (sentences: string[]): string | undefined =>
  sentences.find(({ length }) => length <= EASY_LENGTH) ?? sentences[0];

function threadParts(thread: Thread, among: readonly ToldMemory[]): Part[] {
  const using = sentencesUsing(termsOf(thread.word));
  const during = among.filter(
    ({ memory }) => thread.from <= memory.date && memory.date <= thread.to,
  );
  const fervour = new Map(
    during.map((told) => [told, told === thread.peak ? Infinity : using(told).length]),
  );
  const fullest = during
    .filter((told) => fervour.get(told)! > 0)
    .sort((a, b) => fervour.get(b)! - fervour.get(a)! || b.weight - a.weight)
    .slice(0, MOST_QUOTED);
  const quotations = inDateOrder(fullest).flatMap((told) =>
    quoted(told, told === thread.peak ? thread.sentence : easiestOf(using(told))),
  );
  return quotations.length > 0 ? [{ kind: 'thread', thread }, ...quotations] : [];
}

/** Memories that use the question's own words come before those that only fit it. */
function fitting(
  said: readonly string[],
  among: readonly ToldMemory[],
  fits: readonly ToldMemory[],
  quote: (told: ToldMemory) => Part[],
): Part[] {
  const using = sentencesUsing(said);
  const saying = fewOf(among.filter((told) => using(told).length > 0));
  const others = fewOf(
    fits.filter((told) => !saying.includes(told)),
    MOST_QUOTED - saying.length,
  );
  return inDateOrder([...saying, ...others]).flatMap((told) =>
    saying.includes(told) ? quoted(told, easiestOf(using(told))) : quote(told),
  );
}

/** A long entry is quoted where it shows its tone. */
function sentenceInTone({ memory, sentence, tone }: ToldMemory): string {
  const shows = (text: string): boolean => gistOf(parse(text)).tone === tone;
  return easiestOf([sentence, ...sentencesOf(textOf(memory))].filter(shows)) ?? sentence;
}

function sentenceNaming(person: Person, { memory, sentence }: ToldMemory): string {
  const people = [person];
  const names = (text: string): boolean => namedIn(memory, people, parse(text)).length > 0;
  return [sentence, ...sentencesOf(textOf(memory))].find(names) ?? sentence;
}

/** An answer to "What made you laugh today?" is a happy one, though it uses no happy word. */
const isGlad = ({ tone, memory }: ToldMemory): boolean =>
  tone === 'bright' ||
  (tone === 'plain' && !memory.tone && cuesOfQuestion(memory.question ?? '').includes('glad'));

function tonesOf(told: readonly ToldMemory[]): Part[] {
  const [bright, heavy] = (['bright', 'heavy'] as const).map(
    (tone) => told.filter((one) => one.tone === tone).length,
  ) as [number, number];
  return bright + heavy > 0 ? [{ kind: 'tones', all: told.length, bright, heavy }] : [];
}

function companyOf(recap: Recap): Part[] {
  const people = mostOftenWith(recap);
  return people.length > 0 ? [{ kind: 'company', people }] : [];
}

/** Empty where the year holds no answer. */
export function answerTo(
  { asks, said, month, person, thread, event }: Intent,
  recap: Recap,
): Part[] {
  const among = recap.memories.filter(
    ({ memory, who, motif, isEvent }) =>
      (!month || monthNumberOf(memory.date) === month) &&
      (!person || who.includes(person.id)) &&
      (!event || (isEvent && motif === event)),
  );
  const quote = (told: ToldMemory): Part[] => quoted(told, person && sentenceNaming(person, told));
  const inTone = (told: ToldMemory): Part[] => quoted(told, sentenceInTone(told));
  const isWholeYear = !month && !person && !event;
  if (thread) return threadParts(thread, among);
  switch (asks) {
    case 'bright': {
      const glad = among.filter(isGlad);
      return fitting(said, glad, glad, inTone);
    }
    case 'heavy':
      return fitting(
        said,
        among.filter(({ tone }) => tone !== 'bright'),
        among.filter(({ tone }) => tone === 'heavy'),
        inTone,
      );
    case 'travel':
      return fitting(
        said,
        among,
        among.filter(({ motif }) => JOURNEYS.includes(motif)),
        quote,
      );
    case 'company': {
      const shared = among.filter(({ who, tone }) => who.length > 0 && tone !== 'heavy');
      return [...(isWholeYear ? companyOf(recap) : []), ...fitting(said, among, shared, quote)];
    }
    default: {
      const opening = asks === 'mood' ? tonesOf(among) : [];
      if (!isWholeYear) return [...opening, ...fewOf(among).flatMap(quote)];
      const lines = recap.lines.flatMap((line): Part[] =>
        line.thread ? [{ kind: 'thread', thread: line.thread }] : quoted(line.told),
      );
      return [...opening, ...lines, ...companyOf(recap)];
    }
  }
}

/** The memory that a part rests on, with the sentence of it. */
export function sourceOf(part: Part): { told: ToldMemory; sentence: string }[] {
  if (part.kind === 'thread') return [{ told: part.thread.peak, sentence: part.thread.sentence }];
  return part.kind === 'quotation' ? [part] : [];
}
