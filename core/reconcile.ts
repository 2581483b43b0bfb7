// What an entry becomes when the server shows its own version. docs/api.md has the rules as a table.
import { dequal } from 'dequal/lite';
import { BACKUP_LIMITS, type Revision } from './api/backup';
import type { Base, Entry, Notice } from './entries';
import { descendsFrom, lineageAfter } from './lineage';
import { additionsTo, addsTo, commonPart, sharedContent } from './merge/additions';
import { mergeMemories, mergeRecords } from './merge/records';
import { mergeWithoutBase } from './merge/withoutBase';
import type { Memory } from './records';
import { baseFromTraces, tracesAfter } from './traces';
import { edited } from './versions';

interface Surroundings {
  newId: () => string;
  thisYear: number;
}

function inStep({ record, rev, lineage }: Revision, before?: Entry): Entry {
  const { type, id, data: value } = record;
  const entry = { type, id, value, rev, change: null, lineage };
  if (value) {
    const settled = { sent: undefined, bases: undefined, backedUpBefore: undefined };
    return { ...before, ...entry, ...settled, traces: before && tracesAfter(before, value) };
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

/** A null value stands for two memories that do not fit in one. */
type Combined = { value: Entry['value']; notice?: Notice };

/** The base is gone with a server that went back, or the two were made apart. Nothing is dropped. */
function combineWithoutBase(mine: Entry, { record, lineage }: Revision): Combined {
  const [type, here, there] = [mine.type, mine.value!, record.data!];
  const related = mine.rev > 0 || mine.lineage?.some((change) => lineage.includes(change));
  const stranger = !related && !mine.backedUpBefore;
  if (!related && (type === 'avatar' || type === 'homes')) {
    // Until the user has chosen, the one with a past in the backup stands.
    return { value: stranger ? there : here, notice: { kind: 'rival', here, there } };
  }
  if (type === 'memory' && !(here as Memory).capsule) {
    const [yields, stands] = (stranger ? [here, there] : [there, here]) as [Memory, Memory];
    const { merged } = mergeMemories(commonPart(yields, stands), yields, stands);
    const keptBoth = addsTo(yields, stands) && addsTo(stands, yields);
    return { value: merged, notice: related || keptBoth ? { kind: 'clash', keptBoth } : undefined };
  }
  const isUsersChoice = type === 'person' || type === 'avatar' || type === 'homes';
  const notice = isUsersChoice ? ({ kind: 'clash', keptBoth: false } as const) : undefined;
  return { value: mergeWithoutBase(type, there, here, stranger), notice };
}

function combine(mine: Entry, theirs: Revision, thisYear: number): Combined {
  const [here, there] = [mine.value!, theirs.record.data!];
  if (dequal(here, there)) return { value: here };
  const kept = sharedBase(mine, theirs);
  const guess =
    mine.type === 'memory' && !kept ? sharedContent(there as Memory, here as Memory) : {};
  const found = kept
    ? { base: kept.value, isGuessed: false }
    : baseFromTraces(mine, there, theirs.lineage, guess);
  if (!found) return combineWithoutBase(mine, theirs);
  const { merged, clashes } = mergeRecords(mine.type, [found.base, there, here], thisYear);
  const keptBoth = clashes.some(({ kind }) => kind === 'words');
  const isToBeTold = clashes.length > 0 || (found.isGuessed && !('sourceIds' in here));
  return { value: merged, notice: isToBeTold ? { kind: 'clash', keptBoth } : undefined };
}

function merge(mine: Entry, theirs: Revision, { newId, thisYear }: Surroundings): Entry[] {
  const { value, notice = mine.notice } = combine(mine, theirs, thisYear);
  const fromServer = inStep(theirs, mine);
  if (!value) {
    const id = `${mine.id.slice(0, 'YYYY-MM'.length)}-${newId()}`;
    const second = { type: mine.type, id, value: { ...(mine.value as Memory), id } };
    return [
      { ...fromServer, letter: undefined },
      { ...edited(undefined, second, newId()), letter: mine.letter, notice: { kind: 'split' } },
    ];
  }
  // Sent even where it equals the server's, so that both lineages lead to it.
  const head = theirs.lineage.at(-1);
  const lineage = head ? lineageAfter(head, mine.lineage, theirs.lineage) : mine.lineage;
  return [{ ...edited(fromServer, { ...mine, value }, newId()), lineage, notice }];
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
