// What the app knows of a journal without reading it. It holds no text and is rebuilt from the files.
import { secretIdOf } from './api/capsules';
import { dayOfMonth, monthOf, type Day, type Month } from './days';
import { readableMemories, type Entry } from './entries';
import { isSealed } from './memories';
import type { Memory } from './records';

/** Bit 0 is the first of the month. */
export type DayBits = number;
export type Milestone = Memory['kind'] | 'photo' | 'song';

export interface MonthDigest {
  /** Memories that can be read, which leaves out sealed capsules. */
  count: number;
  /** Days with a memory that was made on that day. */
  captured: DayBits;
  /** Days with a memory that was made on another day, by that day. */
  backdated: Record<Day, DayBits>;
}

export interface CapsuleDigest {
  id: string;
  writtenOn: Day;
  openAt: Day;
  sealed: boolean;
  read: boolean;
  wrapped: boolean;
  /** The server secret that its key is wrapped under, where that is known. */
  secretId: string | null;
}

export interface FileDigest {
  stamp: string;
  /** Records that are waiting for backup. */
  pending: number;
  /** Those of them that a paused backup still sends. */
  pendingDeletions: number;
  /** Records with something that a merge has yet to tell the user. */
  notices: number;
  months: Record<Month, MonthDigest>;
  /** The day on which the first memory of each sort was made. */
  firsts: Partial<Record<Milestone, Day>>;
  capsules: CapsuleDigest[];
}

/** By file name. */
export type JournalIndex = Readonly<Record<string, FileDigest>>;

function milestonesOf(memory: Memory): Milestone[] {
  const milestones: Milestone[] = [memory.kind];
  if (memory.mediaRefs.some((ref) => ref.type === 'photo')) milestones.push('photo');
  if (memory.songId) milestones.push('song');
  return milestones;
}

export function digestFile(entries: readonly Entry[], stamp: string): FileDigest {
  const waiting = entries.filter((entry) => entry.change !== null);
  const pendingDeletions = waiting.filter((entry) => !entry.value).length;
  const notices = entries.filter((entry) => entry.notice).length;
  const digest: FileDigest = {
    stamp,
    pending: waiting.length,
    pendingDeletions,
    notices,
    months: {},
    firsts: {},
    capsules: [],
  };
  for (const memory of readableMemories(entries)) {
    const { id, date, createdOn, capsule } = memory;
    const month = (digest.months[monthOf(date)] ??= { count: 0, captured: 0, backdated: {} });
    const sealed = isSealed(memory);
    const bit = 1 << (dayOfMonth(date) - 1);
    if (!sealed) month.count++;
    if (capsule) {
      digest.capsules.push({
        id,
        writtenOn: date,
        openAt: capsule.openAt,
        sealed,
        read: memory.letterRead ?? false,
        wrapped: capsule.wrappedKey !== null,
        secretId: secretIdOf(capsule.wrappedKey),
      });
    } else if (createdOn === date) {
      month.captured |= bit;
    } else {
      month.backdated[createdOn] = (month.backdated[createdOn] ?? 0) | bit;
    }
    for (const milestone of milestonesOf(memory)) {
      const first = digest.firsts[milestone];
      if (!first || createdOn < first) digest.firsts[milestone] = createdOn;
    }
  }
  return digest;
}

/** A year (`2024`), a month (`2024-03`) or a day. The empty string is the whole journal. */
export type Period = string;

export function filesHolding(index: JournalIndex, period: Period): string[] {
  const months = period.slice(0, 7);
  return Object.keys(index).filter((file) => {
    for (const month in index[file]!.months) if (month.startsWith(months)) return true;
    return false;
  });
}

/** Changes whenever a memory of that period does. */
export function versionOf(index: JournalIndex, period: Period): string {
  return filesHolding(index, period)
    .map((file) => `${file}@${index[file]!.stamp}`)
    .join();
}
