// What an entry becomes when the server shows its own version. docs/api.md has the rules as a table.
import { dequal } from 'dequal/lite';
import { BACKUP_LIMITS, type Revision } from './api/backup';
import type { Base, Entry, Notice } from './entries';
import { descendsFrom, lineageAfter } from './lineage';
import { additionsTo, addsTo } from './merge/additions';
import { mergeRecords, type Merged } from './merge/records';
import { mergeWithoutBase } from './merge/withoutBase';
import type { Memory } from './records';
import { edited } from './versions';

interface Surroundings {
  newId: () => string;
  thisYear: number;
}

function inStep({ record, rev, lineage }: Revision, before?: Entry): Entry {
  const { type, id, data: value } = record;
  const entry = { type, id, value, rev, change: null, lineage };
  if (value) {
    return { ...before, ...entry, sent: undefined, bases: undefined, backedUpBefore: undefined };
  }
  return { ...entry, notice: before?.notice?.kind === 'rescued' ? before.notice : undefined };
}

/** The latest version that both sides were made from, if this device still has it. */
function sharedBase({ bases = [], rev }: Entry, { lineage }: Revision): Base | undefined {
  const named = bases.findLast(({ change }) => change !== null && lineage.includes(change));
  const isTooOldToBeNamed = bases[0]?.change === null || lineage.length === BACKUP_LIMITS.lineage;
  return named ?? (rev > 0 && isTooOldToBeNamed ? bases[0] : undefined);
}

/** What this device added to a memory, unknown to the device that deleted it. */
function rescue(mine: Entry, deletion: Revision): Notice | undefined {
  const memory = mine.value as Memory | null;
  if (mine.type !== 'memory' || !memory || memory.capsule) return undefined;
  const { wrote, change, lineage, bases } = mine;
  const base = sharedBase(mine, deletion)?.value as Memory | undefined;
  if (base) {
    return addsTo(base, memory)
      ? { kind: 'rescued', memory: additionsTo(base, memory) }
      : undefined;
  }
  const wroteUnseen = wrote && lineage?.includes(wrote) && !deletion.lineage.includes(wrote);
  const isWaiting = change && !deletion.lineage.includes(change);
  const writesNow = bases
    ? addsTo(bases[0]!.value as Memory, memory)
    : !mine.backedUpBefore && memory.updatedAt !== memory.createdAt;
  return wroteUnseen || (isWaiting && writesNow) ? { kind: 'rescued', memory } : undefined;
}

function combine(mine: Entry, theirs: Revision, thisYear: number): Merged & { notice?: Notice } {
  const [type, here, there] = [mine.type, mine.value!, theirs.record.data!];
  if (dequal(here, there)) return { merged: here, clashes: [] };
  const base = sharedBase(mine, theirs);
  if (base) return mergeRecords(type, [base.value, there, here], thisYear);

  const related = mine.rev > 0 || mine.lineage?.some((change) => theirs.lineage.includes(change));
  if (!related && (type === 'avatar' || type === 'homes')) {
    // Each device was set up by itself. Until the user says, the one with a past in backup stands.
    const notice = { kind: 'rival', here, there } as const;
    return { merged: mine.backedUpBefore ? here : there, clashes: [], notice };
  }
  const merged = mergeWithoutBase(type, there, here, !related && !mine.backedUpBefore);
  const isUsersOwn = type !== 'summary' && type !== 'chat' && !(here as Memory).capsule;
  const differ = Object.keys(here).filter(
    (field) => !/(At|On)$/.test(field) && !dequal(here[field as 'id'], there[field as 'id']),
  );
  const kind = type === 'memory' ? 'words' : 'choice';
  return { merged, clashes: isUsersOwn ? differ.map((field) => ({ kind, field })) : [] };
}

function merge(mine: Entry, theirs: Revision, { newId, thisYear }: Surroundings): Entry[] {
  const { merged, clashes, notice: rival } = combine(mine, theirs, thisYear);
  const fromServer = inStep(theirs, mine);
  if (!merged) {
    const id = `${mine.id.slice(0, 'YYYY-MM'.length)}-${newId()}`;
    const value = { ...(mine.value as Memory), id };
    const second = edited(undefined, { type: 'memory', id, value }, newId());
    return [
      { ...fromServer, letter: undefined },
      { ...second, letter: mine.letter, notice: { kind: 'split' } },
    ];
  }
  const keptBoth = clashes.some(({ kind }) => kind === 'words');
  const notice: Notice | undefined =
    rival ?? (clashes.length > 0 ? { kind: 'clash', keptBoth } : mine.notice);
  // Sent even where it equals the server's, so that both lineages lead to it.
  const head = theirs.lineage.at(-1);
  const lineage = head ? lineageAfter(head, mine.lineage, theirs.lineage) : mine.lineage;
  return [{ ...edited(fromServer, { ...mine, value: merged }, newId()), lineage, notice }];
}

/** The entries to store, the record's own first. None where nothing changes. */
export function reconcile(mine: Entry | undefined, theirs: Revision, at: Surroundings): Entry[] {
  const { record, rev, lineage } = theirs;
  if (!mine) return [inStep(theirs)];
  if (!mine.change || lineage.includes(mine.change)) {
    const next = inStep(theirs, mine);
    if (!record.data && mine.value) next.notice = rescue({ ...mine, bases: undefined }, theirs);
    const same = !mine.change && mine.rev === rev && dequal(mine.lineage, lineage);
    return same && dequal(mine.value, record.data) ? [] : [next];
  }
  if (mine.rev === rev) return [];

  if (descendsFrom(mine.lineage ?? [], lineage)) {
    const head = lineage.at(-1)!;
    const { bases = [] } = mine;
    const later = bases.slice(bases.findIndex(({ change }) => change === head) + 1);
    const kept = mine.value && record.data ? [{ change: head, value: record.data }] : [];
    const all = [...kept, ...later.filter(({ change }) => change !== null)];
    return [{ ...mine, rev, bases: all.length > 0 ? all : undefined }];
  }
  if (!record.data) return [{ ...inStep(theirs, mine), notice: rescue(mine, theirs) }];
  return mine.value ? merge(mine, theirs, at) : [];
}
