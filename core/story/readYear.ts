import { allAtOnce } from '../allAtOnce';
import { yearOf } from '../days';
import { compareMemories } from '../memories';
import type { Memory, Person } from '../records';
import { gistOf } from './gist';
import { prepareLexicons } from './lexicon';
import { mayBeTold } from './mayBeTold';
import { isPartOfName, namedIn } from './names';
import { gistOfMemory } from './reading';
import type { StorySources, ToldMemory, YearStory } from './story';
import { threadsOf } from './threads';
import { Usage } from './usage';
import { picksOf, threadWeightOf, WEIGHT, weightOf } from './weight';
import { lengthOf, parse, textOf, numbersIn, type Sentence } from './words';

/** A memory this short is quoted whole. */
const ONE_BREATH = 140;
const WEIGHED_A_STEP = 20;

function quotationOf(text: string, sentence: Sentence | undefined): string {
  return text.length <= ONE_BREATH && !text.includes('\n') ? text : (sentence?.text ?? '');
}

function counterOf<T>(items: T[]): (item: T) => number {
  const counts = new Map<T, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  return (item) => counts.get(item) ?? 0;
}

/** Where someone who came this year is first named, and someone who went is last named. */
function comingsAndGoings(
  told: ToldMemory[],
  { id, startDate, endDate }: Person,
  year: number,
): number[] {
  const places = told.flatMap(({ who }, place) => (who.includes(id) ? [place] : []));
  const dateAt = (place: number): string => told[place]!.memory.date;
  const came = yearOf(startDate) === year && places.find((place) => dateAt(place) >= startDate);
  const went =
    endDate !== null &&
    yearOf(endDate) === year &&
    places.filter((at) => dateAt(at) <= endDate).at(-1);
  return [came, went].filter((place) => typeof place === 'number');
}

/** Yields after each small step, so that a caller can spread the work between frames. */
export function* readYear(sources: StorySources): Generator<void, YearStory> {
  const { year, people, elsewhere = [] } = sources;
  yield* prepareLexicons();
  // One kind of work at a time over the whole year keeps its code and tables at hand.
  const own: Memory[] = [];
  const parsed: Sentence[][] = [];
  for (const memory of [...sources.memories].sort(compareMemories)) {
    yield;
    if (yearOf(memory.date) !== year || !mayBeTold(memory, people)) continue;
    own.push(memory);
    parsed.push(parse(textOf(memory)));
  }

  const usage = new Usage();
  for (const sentences of parsed) {
    yield;
    usage.add(sentences);
  }
  for (const memory of elsewhere) {
    yield;
    if (yearOf(memory.date) !== year && mayBeTold(memory, people))
      usage.addElsewhere(numbersIn(textOf(memory)));
  }

  const told: ToldMemory[] = [];
  for (const [place, memory] of own.entries()) {
    yield;
    const sentences = parsed[place]!;
    const { motif, tone, isEvent, carrying = 0 } = gistOfMemory(memory, sentences);
    const who = namedIn(memory, people, sentences).map(({ id }) => id);
    const sentence = quotationOf(textOf(memory), sentences[carrying]);
    told.push({ memory, who, motif, tone, isEvent, sentence, weight: 0 });
  }

  const motifs = counterOf(told.map(({ motif }) => motif));
  const events = counterOf(told.filter(({ isEvent }) => isEvent).map(({ motif }) => motif));
  for (let place = 0; place < told.length; place++) {
    if (place % WEIGHED_A_STEP === 0) yield;
    const one = told[place]!;
    one.weight = weightOf(one, {
      length: lengthOf(parsed[place]!),
      rarity: usage.rarityOf(place),
      likeEvents: one.isEvent ? events(one.motif) : 0,
      likeMotifs: motifs(one.motif),
    });
  }

  for (const person of people) {
    yield;
    for (const place of comingsAndGoings(told, person, year)) {
      const one = told[place]!;
      one.weight += WEIGHT.firstOrLastMention;
      if (one.isEvent) continue;
      const names = (each: Sentence): boolean =>
        namedIn(one.memory, people, [each]).includes(person);
      one.sentence = quotationOf(textOf(one.memory), parsed[place]!.find(names));
    }
  }

  const isName = (word: string): boolean => isPartOfName(word, people);
  const found = yield* threadsOf(usage, told, parsed, isName);
  const threads = found.map(({ sentence, ...thread }, rank) => {
    const { peak } = thread;
    const isFirst = found.findIndex((other) => other.peak === peak) === rank;
    const weight = threadWeightOf(thread.strength);
    const quotation = quotationOf(textOf(peak.memory), sentence);
    if (isFirst && !peak.isEvent) {
      peak.sentence = quotation;
      // The card shows this one sentence of a long day, and nothing may cheer beside it.
      if (!peak.memory.tone && gistOf([sentence]).tone === 'heavy') peak.tone = 'heavy';
    }
    if (isFirst) peak.weight = Math.max(peak.weight + 1, weight);
    return { ...thread, sentence: quotation };
  });
  return { year, memories: told, threads, picks: picksOf(told) };
}

/** All at once, for a caller with no screen to keep alive. */
export const storyOf = (sources: StorySources): YearStory => allAtOnce(readYear(sources));
