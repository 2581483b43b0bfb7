// Three-way merging of any stored value. It goes by shape, so a new field needs no word here.
import { dequal } from 'dequal/lite';
import { mergeTexts } from './texts';

/** Fields that hold the user's own words, with what separates two versions of them. */
const PROSE: Record<string, string | undefined> = {
  body: '\n\n',
  transcript: '\n\n',
  title: ' / ',
  name: ' / ',
  currentName: ' / ',
  headlinesByYear: ' / ',
};

/** Both devices changed one thing. `words` keeps both versions, and `choice` this device's. */
export interface Clash {
  kind: 'words' | 'choice';
  /** The record's own field that it lies in. */
  field: string;
}

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const textOf = (value: unknown): string => String(value ?? '');

/** An item of a list is known by its id, or else by its value. */
const byIdentity = (items: unknown[]): Map<unknown, unknown> =>
  new Map(items.map((item) => [hasFields(item) ? (item.id ?? JSON.stringify(item)) : item, item]));

export function mergeFields<T>(base: T, theirs: T, mine: T): { merged: T; clashes: Clash[] } {
  const clashes: Clash[] = [];

  function merge(was: unknown, there: unknown, here: unknown, path: string[]): unknown {
    if (dequal(there, was) || dequal(there, here)) return here;
    if (dequal(here, was)) return there;
    if (Array.isArray(there) && Array.isArray(here)) {
      return mergeLists(Array.isArray(was) ? was : [], there, here, path);
    }
    if (hasFields(there) && hasFields(here)) {
      const before = hasFields(was) ? was : {};
      return Object.fromEntries(
        Object.keys({ ...there, ...here })
          .map((key) => [key, merge(before[key], there[key], here[key], [...path, key])])
          .filter(([, value]) => value !== undefined),
      );
    }

    const field = path[0]!;
    // A look has a `body` too, so only a list's items are searched below the record's own fields.
    const between = PROSE[field] ?? (path[1] === '*' ? PROSE[path.at(-1)!] : undefined);
    if (between === undefined) {
      clashes.push({ kind: 'choice', field });
      return here;
    }
    const { text, clashed } = mergeTexts([textOf(was), textOf(there), textOf(here)], between);
    if (clashed) clashes.push({ kind: 'words', field });
    return text.trim();
  }

  /** What either side removed stays removed, and what either added stays. */
  function mergeLists(was: unknown[], there: unknown[], here: unknown[], path: string[]): unknown {
    const [before, theirItems, myItems] = [byIdentity(was), byIdentity(there), byIdentity(here)];
    const theirOrder = [...theirItems.keys()].filter((key) => before.has(key));
    const theyReordered = !dequal(
      theirOrder,
      [...before.keys()].filter((key) => theirItems.has(key)),
    );
    const [first, second] = theyReordered ? [theirItems, myItems] : [myItems, theirItems];
    return [...new Set([...first.keys(), ...second.keys()])].flatMap((key) => {
      if (theirItems.has(key) && myItems.has(key)) {
        return [merge(before.get(key), theirItems.get(key), myItems.get(key), [...path, '*'])];
      }
      return before.has(key) ? [] : [theirItems.get(key) ?? myItems.get(key)];
    });
  }

  return { merged: merge(base, theirs, mine, []) as T, clashes };
}
