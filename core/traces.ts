// A server that goes back in time may bring up an edit of a version that this device replaced long
// ago. Keeping that version would keep words that the user removed, so only checksums of it stay.
import { dequal } from 'dequal/lite';
import { checksumOf } from './checksum';
import type { Base, Entry, Trace } from './entries';
import type { Lineage } from './lineage';

const MOST_TRACES = 5;

type Fields = Record<string, unknown>;

const sumOf = (value: unknown): number => checksumOf(JSON.stringify(value ?? null), 0);

/** The latest version that the server is known to have had. */
const backedUpVersion = ({ bases, lineage, value }: Entry): Base =>
  bases?.[0] ?? { change: lineage?.at(-1) ?? null, value: value! };

/** An entry's traces once the server has `next` in place of it. */
export function tracesAfter(before: Entry, next: Fields): Trace[] | undefined {
  const { change, value } = backedUpVersion(before);
  if (!change || !value) return before.traces;
  const old: Fields = value;
  const replaced = Object.keys({ ...old, ...next }).filter(
    (key) => key !== 'updatedAt' && !dequal(old[key], next[key]),
  );
  if (replaced.length === 0) return before.traces;
  const sums = Object.fromEntries(replaced.map((key) => [key, sumOf(old[key])]));
  return [...(before.traces ?? []), { change, sums }].slice(-MOST_TRACES);
}

/**
 * The version that both were made from, as far as one of the two still holds each of its fields.
 * A field that both have changed is taken from `guess`.
 */
export function baseFromTraces<T extends Fields>(
  mine: Entry,
  theirs: T,
  theirLineage: Lineage,
  guess: Partial<T>,
): { base: T; isGuessed: boolean } | undefined {
  const { traces = [] } = mine;
  const shared = traces.findLastIndex(({ change }) => theirLineage.includes(change));
  if (shared < 0) return undefined;
  // Backwards, so that the earliest sum of each field is the one that stays.
  const sums = new Map(
    traces
      .slice(shared)
      .reverse()
      .flatMap((trace) => Object.entries(trace.sums)),
  );
  const base: Fields = { ...backedUpVersion(mine).value };
  let isGuessed = false;
  for (const [key, sum] of sums) {
    const isKnown = sumOf(theirs[key]) === sum || dequal(theirs[key], (mine.value as Fields)[key]);
    base[key] = (isKnown ? theirs : guess)[key];
    isGuessed ||= !isKnown;
  }
  return { base: base as T, isGuessed };
}
