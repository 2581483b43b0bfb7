import { z } from 'zod';
import {
  idSchema,
  letterSchema,
  RECORD_SCHEMAS,
  type Letter,
  type Memory,
  type RecordOf,
  type RecordType,
} from './records';

type Value = RecordOf<RecordType>;

/** An earlier version, and the change that made it where that is known. */
export interface Base {
  change: string | null;
  value: Value;
}

/** What is left of a version that was replaced: a checksum of each field that changed. */
export interface Trace {
  change: string;
  sums: Record<string, number>;
}

/** Something that a merge did, which the user has yet to hear of. */
export type Notice =
  | { kind: 'clash'; keptBoth: boolean }
  /** Two versions of a memory did not fit in one. */
  | { kind: 'split' }
  /** What this device added to a memory that another deleted. */
  | { kind: 'rescued'; memory: Memory }
  /** Two avatars, or two sets of homes, with nothing in common. */
  | { kind: 'rival'; here: Value; there: Value };

/** A record as the device stores it, with what backup needs to know. */
export interface Entry<T extends RecordType = RecordType> {
  type: T;
  id: string;
  /** Null marks a deletion. */
  value: RecordOf<T> | null;
  /** The server revision that this version is based on; 0 if the server has never had it. */
  rev: number;
  /** Names a change that is waiting for backup. Null when the server has this version. */
  change: string | null;
  /** The waiting change has left, and may have arrived. */
  sent?: true;
  /** The changes that led here, leaving out those that never left this device. */
  lineage?: string[];
  /** While a change waits: the versions that another device may have begun from, oldest first. */
  bases?: Base[];
  /** Of the last few versions that the server had before this one, oldest first. */
  traces?: Trace[];
  /** This device's latest change that added words or media. */
  wrote?: string;
  /** It waits only because the server lost it. */
  backedUpBefore?: true;
  notice?: Notice;
  /** A capsule's text, once this device has opened it. */
  letter?: Letter;
  /** The version that an import brought, to tell later whether it has been edited here. */
  imported?: { sum: number; version: string };
}

const valueSchema = z.union(Object.values(RECORD_SCHEMAS));

const envelopeSchema = z.looseObject({
  type: z.enum(Object.keys(RECORD_SCHEMAS) as RecordType[]),
  id: idSchema,
  value: z.unknown(),
  rev: z.int().nonnegative(),
  change: z.string().nullable(),
  lineage: z.array(z.string()).optional(),
  bases: z.array(z.object({ change: z.string().nullable(), value: valueSchema })).optional(),
  traces: z
    .array(z.object({ change: z.string(), sums: z.record(z.string(), z.number()) }))
    .optional(),
  letter: letterSchema.optional(),
  imported: z.object({ sum: z.number(), version: z.string() }).optional(),
});

export function isEntry(candidate: unknown): candidate is Entry {
  const { data } = envelopeSchema.safeParse(candidate);
  if (!data) return false;
  return (
    data.value === null || RECORD_SCHEMAS[data.type].safeParse(data.value).data?.id === data.id
  );
}

/** A record never changes file, so that every save is one atomic write. */
export function fileOf(type: RecordType, id: string): string {
  if (type === 'memory') return `month-${id.slice(0, 7)}`;
  if (type === 'chat') return `chat-${id.slice(0, 4)}`;
  return type === 'summary' ? 'summaries' : 'profile';
}

export function groupByFile<T>(
  items: readonly T[],
  recordOf: (item: T) => Pick<Entry, 'type' | 'id'>,
): Map<string, T[]> {
  const byFile = new Map<string, T[]>();
  for (const item of items) {
    const { type, id } = recordOf(item);
    const file = fileOf(type, id);
    if (!byFile.has(file)) byFile.set(file, []);
    byFile.get(file)!.push(item);
  }
  return byFile;
}

export function valuesOf<T extends RecordType>(entries: Iterable<Entry>, type: T): RecordOf<T>[] {
  const values: RecordOf<T>[] = [];
  for (const entry of entries) {
    if (entry.type === type && entry.value) values.push(entry.value as RecordOf<T>);
  }
  return values;
}

/** Memories as a reader sees them: an opened capsule has its letter filled in. */
export function readableMemories(entries: Iterable<Entry>): Memory[] {
  const memories: Memory[] = [];
  for (const { type, value, letter } of entries) {
    if (type === 'memory' && value)
      memories.push((letter ? { ...value, ...letter } : value) as Memory);
  }
  return memories;
}
