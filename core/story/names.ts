// Who a memory names.
import type { Memory, Person } from '../records';
import { fold } from '../search';
import { kinWords, LANGUAGES, once } from './lexicon';
import { listed } from './phrases';
import { parse, textOf, UNSPACED, withoutPossessive, wordsIn, type Sentence } from './words';
import { numberOf, WordTable } from './WordTable';

const lists = once(() => {
  const all = LANGUAGES.map(({ names }) => names);
  const setOf = (key: Exclude<keyof (typeof all)[number], 'relatives'>): Set<string> =>
    new Set(all.flatMap((names) => listed(names[key])));
  return {
    relatives: all.flatMap(({ relatives }) => relatives.map(listed)),
    plain: setOf('plain'),
    titles: setOf('titles'),
    others: setOf('others'),
    plainBefore: setOf('plainBefore'),
    plainAfter: setOf('plainAfter'),
    months: setOf('months'),
    monthBefore: setOf('monthBefore'),
  };
});

interface Name {
  person: Person;
  words: string[];
  isRelative: boolean;
}

interface Directory {
  /** Longest first. */
  byFirstWord: Map<string, Name[]>;
  startingWith: WordTable<Name[]>;
  /** Names that are looked for anywhere, longest first. */
  unspaced: { person: Person; folded: string }[];
}

const relativesLike = (word: string): string[] | undefined =>
  lists().relatives.find((ways) => ways.includes(word));

/** "Grandpa Joe Hill" is also "Joe" and "Grandad", and "Mum" is also "Mom". */
function shortFormsOf(words: string[]): string[] {
  const given = words.find((word) => !lists().titles.has(word) && !relativesLike(word));
  const isPossessive = words.some((word) => word.endsWith("'s"));
  return isPossessive ? [] : [...(relativesLike(words[0]!) ?? []), ...(given ? [given] : [])];
}

function directoryOf(people: readonly Person[]): Directory {
  const directory: Directory = {
    byFirstWord: new Map(),
    startingWith: new WordTable(),
    unspaced: [],
  };
  const add = (person: Person, words: string[]): void => {
    const names = directory.byFirstWord.get(words[0]!) ?? [];
    names.push({ person, words, isRelative: words.length === 1 && !!relativesLike(words[0]!) });
    directory.byFirstWord.set(words[0]!, names);
  };
  const shortForms: [Person, string][] = [];
  for (const person of people) {
    for (const name of [person.name, ...(person.otherNames ?? [])]) {
      const words = wordsIn(name).filter((word) => word < '\u2000' || UNSPACED.test(word));
      if (UNSPACED.test(name)) directory.unspaced.push({ person, folded: fold(name).trim() });
      else if (words.length > 0) {
        add(person, words.map(withoutPossessive));
        for (const form of shortFormsOf(words)) shortForms.push([person, form]);
      }
    }
  }
  // A short form never takes what is somebody's own name.
  const isTaken = (form: string): boolean =>
    !!directory.byFirstWord.get(form)?.some(({ words }) => words.length === 1);
  for (const [person, form] of shortForms.filter(([, one]) => !isTaken(one))) add(person, [form]);
  for (const [word, names] of directory.byFirstWord) {
    names.sort((a, b) => b.words.length - a.words.length);
    for (const form of [word, `${word}'s`]) directory.startingWith.set(numberOf(form), names);
  }
  directory.unspaced.sort((a, b) => b.folded.length - a.folded.length);
  return directory;
}

const directories = new WeakMap<readonly Person[], Directory>();

function directoryFor(people: readonly Person[]): Directory {
  if (!directories.has(people)) directories.set(people, directoryOf(people));
  return directories.get(people)!;
}

/** Whether a folded word is, or is part of, what one of these people is called. */
export function isPartOfName(word: string, people: readonly Person[]): boolean {
  const { byFirstWord, unspaced } = directoryFor(people);
  return (
    byFirstWord.has(word) ||
    people.some(({ name }) => wordsIn(name).includes(word)) ||
    unspaced.some(({ folded }) => word.includes(folded))
  );
}

/** The folded text of every memory that names this person holds one of these. */
export function tracesOf(id: string, people: readonly Person[]): string[] {
  const { byFirstWord, unspaced } = directoryFor(people);
  const isTheirs = ({ person }: { person: Person }): boolean => person.id === id;
  return [
    ...[...byFirstWord].flatMap(([word, names]) => (names.some(isTheirs) ? word : [])),
    ...unspaced.filter(isTheirs).map(({ folded }) => folded.split(/\s/)[0]!),
  ];
}

/** Before a relative, it makes them somebody else's. */
export const marksAnothers = (word: string): boolean =>
  lists().others.has(word) || word.endsWith("'s");

/** Such as "uncle" or "Lady". */
export const isWordForPerson = (word: string): boolean =>
  kinWords().has(word) || lists().titles.has(word);

/** Tells "Will came" from "I will", "Will it rain?" and "in May". */
function isUsedAsName(sentence: Sentence, at: number): boolean {
  const { plainBefore, plainAfter, months, monthBefore } = lists();
  const { text } = sentence;
  const before = sentence.wordAt(at - 1);
  const word = withoutPossessive(sentence.wordAt(at));
  const after = sentence.wordAt(at + 1);
  if (!text.includes(word[0]!.toUpperCase() + word.slice(1)) || plainBefore.has(before))
    return false;
  if (months.has(word) && (monthBefore.has(before) || /^\d/.test(before) || /^\d/.test(after)))
    return false;
  return at > 0 || !plainAfter.has(after);
}

function namesAt(sentence: Sentence, at: number, names: Name[]): Name[] {
  const fitting = names.filter((name) =>
    name.words.every((word, step) => word === withoutPossessive(sentence.wordAt(at + step))),
  );
  const longest = fitting.filter((name) => name.words.length === fitting[0]!.words.length);
  const name = longest[0];
  if (!name || name.words.length > 1) return longest;
  const before = sentence.wordAt(at - 1);
  const isAnothers = name.isRelative && marksAnothers(before);
  const isPlainWord = lists().plain.has(name.words[0]!) && !isUsedAsName(sentence, at);
  return isAnothers || isPlainWord ? [] : longest;
}

/** The user's people and pets that a memory names, whatever their dates. */
export function namedIn(
  memory: Memory,
  people: readonly Person[],
  sentences: readonly Sentence[] = people.length > 0 ? parse(textOf(memory)) : [],
): Person[] {
  if (people.length === 0) return [];
  const { startingWith, unspaced } = directoryFor(people);
  const named = new Set<Person>();
  const isThere = ({ person }: Name): boolean =>
    person.startDate <= memory.date && memory.date <= (person.endDate ?? memory.date);

  for (const sentence of sentences) {
    const { numbers } = sentence;
    for (let at = 0; (at = startingWith.nextIn(numbers, at)) < numbers.length; at++) {
      const found = namesAt(sentence, at, startingWith.get(numbers[at]!)!);
      if (found.length === 0) continue;
      // Of two with one name, it means whoever was there at the time.
      for (const { person } of found.some(isThere) ? found.filter(isThere) : found)
        named.add(person);
      at += found[0]!.words.length - 1;
    }
  }
  let rest = unspaced.length > 0 ? fold(sentences.map(({ text }) => text).join('\n')) : '';
  for (const { person, folded } of unspaced) {
    if (rest.includes(folded)) named.add(person);
    rest = rest.replaceAll(folded, ' ');
  }
  return people.filter((person) => named.has(person));
}
