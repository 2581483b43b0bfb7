// An entry's life in the backup queue: edited, sent, and queued again for a server that lost it.
import type { Base, Entry } from './entries';
import { lineageAfter } from './lineage';
import { addsTo } from './merge/additions';
import type { Memory } from './records';

/** Each beyond the first is an upload that got no answer and was then edited again. */
const MOST_BASES = 10;

/** The entry after an edit named `change`. A null value deletes it, with all that it remembered. */
export function edited(
  before: Entry | undefined,
  { type, id, value }: Pick<Entry, 'type' | 'id' | 'value'>,
  change: string,
): Entry {
  if (!before) return { type, id, value, rev: 0, change };
  const { rev, lineage } = before;
  if (!value) return { type, id, value, rev, change, lineage };
  const mayBeOnServer = before.change === null || before.sent;
  let { bases } = before;
  if (mayBeOnServer && before.value) {
    const base: Base = { change: lineage?.at(-1) ?? null, value: before.value };
    bases = [...(bases ?? []).slice(0, MOST_BASES - 1), base];
  }
  return { ...before, value, change, sent: undefined, bases };
}

/** Stored before a change leaves, since its answer may never come. */
export function markedSent(entry: Entry): Entry {
  const change = entry.change!;
  const base = entry.bases?.at(-1)?.value;
  const wrote =
    entry.type === 'memory' && base && entry.value && addsTo(base as Memory, entry.value as Memory);
  return {
    ...entry,
    sent: true,
    lineage: lineageAfter(change, entry.lineage),
    wrote: wrote ? change : entry.wrote,
  };
}

/** Under its old name, a version that the server or another device has is known for the same. */
export function queuedAgain(entry: Entry, newId: () => string): Entry {
  if (entry.change) return { ...entry, rev: 0, backedUpBefore: true };
  const change = entry.lineage?.at(-1) ?? newId();
  return { ...markedSent({ ...entry, change }), rev: 0, backedUpBefore: true };
}
