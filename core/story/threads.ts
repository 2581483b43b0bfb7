// From bursts of words to the few threads that tell a year, each under the user's own name for it.
import { burstsIn, FEWEST_DAYS, type Burst } from './bursts';
import { articles, commonWords, grammarWords, owningWords } from './lexicon';
import { isWordForPerson } from './names';
import type { Thread, ToldMemory } from './story';
import type { Usage } from './usage';
import {
  EASY_LENGTH,
  isPlainWord,
  numbersIn,
  spelledIn,
  UNSPACED,
  wordsIn,
  type Sentence,
} from './words';
import { numberOf } from './WordTable';

const MOST_THREADS = 8;
const CANDIDATES = 24;
/** Two words that share this much of their days tell one story. */
const SAME_DAYS = 0.7;
/** A neighbour that comes with a word this often is part of its name. */
const SAME_NEIGHBOUR = 0.6;
const SENTENCES_SAMPLED = 8;

/** Things tell a year better than names and deeds do, and best if they once filled a whole entry. */
function strengthOf({ word, first, last, score }: Burst, marksThings: boolean): number {
  const uses = word.times.reduce((sum, times) => sum + times, 0);
  const owned = isWordForPerson(word.text) ? 0 : word.asOwned / 2;
  const thing = marksThings ? Math.min(1, (1.5 * (word.asThing + owned)) / uses) : 0.6;
  const peak = Math.max(...word.times.slice(first, last + 1));
  const everyday = commonWords().has(word.text) ? 0.7 : 1;
  return score * (0.2 + 0.8 * thing) * (1 + Math.log(peak) / 2) * everyday;
}

function commonest(items: string[]): [item: string, share: number] {
  const counts = new Map<string, number>();
  for (const item of items) counts.set(item, (counts.get(item) ?? 0) + 1);
  const [item = '', count = 0] = [...counts].sort((a, b) => b[1] - a[1])[0] ?? [];
  return [item, count / items.length];
}

const opensName = (word: string): boolean => articles().has(word) || owningWords().has(word);

/** "the allotment", "my knee", "driving lesson" or "Lisbon", as it is most often written. */
function nameOf(word: string, forms: number[], sentences: Sentence[]): string {
  if (UNSPACED.test(word)) return word;
  const uses = sentences.flatMap(({ text }) => {
    const spelled = spelledIn(text);
    const at = spelled.findIndex((one) => forms.includes(numbersIn(one)[0]!));
    return at < 0 ? [] : [{ spelled, at }];
  });
  const usualAt = (step: number): string[] => {
    const [usual, share] = commonest(uses.map(({ spelled, at }) => spelled[at + step] ?? ''));
    const folded = wordsIn(usual)[0] ?? '';
    if (opensName(folded)) return step < 0 && share >= SAME_NEIGHBOUR / 2 ? [usual] : [];
    return share >= SAME_NEIGHBOUR && isPlainWord(folded) && !grammarWords().has(folded)
      ? [usual]
      : [];
  };
  // At the start of a sentence, a capital says nothing of how a word is spelled.
  const inside = uses.filter(({ at }) => at > 0);
  const spellings = (inside.length > 0 ? inside : uses).map(({ spelled, at }) => spelled[at]!);
  const itself = commonest(spellings.map((one) => one.replace(/['’]s$/, '')))[0] || word;
  const [before = ''] = usualAt(-1);
  const isName = (one: string): boolean => /^\p{Lu}/u.test(one) && inside.length > 0;
  const belongs = (one: string): boolean => one !== '' && isName(one) === isName(itself);
  const opening = opensName(before.toLowerCase())
    ? [before.toLowerCase()]
    : [before].filter(belongs);
  return [...opening, itself, ...usualAt(1).filter(belongs)].join(' ');
}

export interface Found extends Omit<Thread, 'sentence'> {
  /** The peak's sentence that says the word. */
  sentence: Sentence;
}

/** Strongest first. `isName` rules out the user's people, who have a line of their own. */
export function* threadsOf(
  usage: Usage,
  told: ToldMemory[],
  sentences: readonly Sentence[][],
  isName: (word: string) => boolean,
): Generator<void, Found[]> {
  const { marksThings } = usage;
  const ranked = (yield* burstsIn(usage))
    .filter(({ word }) => !isName(word.text))
    .map((burst) => ({ ...burst, strength: strengthOf(burst, marksThings) }))
    .sort((a, b) => b.strength - a.strength)
    .slice(0, CANDIDATES);
  const threads: Found[] = [];
  const taken: Set<number>[] = [];
  for (const { word, first, last, strength } of ranked) {
    yield;
    const places = word.at.slice(first, last + 1);
    const days = [...new Set(places.map((place) => told[place]!.memory.date))];
    const isEcho = taken.some((other) => {
      const shared = places.filter((place) => other.has(place)).length;
      return shared >= SAME_DAYS * places.length;
    });
    if (days.length < FEWEST_DAYS || isEcho) continue;
    taken.push(new Set(places));

    const forms = [word.text, `${word.text}'s`].map(numberOf);
    const saying = (place: number): Sentence[] =>
      sentences[place]!.filter(({ numbers }) => forms.some((form) => numbers.includes(form)));
    const fervour = (step: number): number =>
      word.times[first + step]! + told[places[step]!]!.weight / 10;
    const peak =
      places[places.reduce((best, _, at) => (fervour(at) > fervour(best) ? at : best), 0)]!;
    const choices = saying(peak);
    const sample = [choices[0]!, ...places.slice(0, SENTENCES_SAMPLED).map((at) => saying(at)[0]!)];
    threads.push({
      word: nameOf(word.text, forms, sample),
      from: days[0]!,
      to: days.at(-1)!,
      days: days.length,
      strength,
      peak: told[peak]!,
      sentence:
        choices.find(({ text }) => text.length <= EASY_LENGTH) ??
        choices.sort((a, b) => a.text.length - b.text.length)[0]!,
    });
    if (threads.length === MOST_THREADS) break;
  }
  return threads;
}
