// The backup protocol. docs/api.md explains it.
import { z } from 'zod';
import {
  idSchema,
  memoryIdSchema,
  RECORD_SCHEMAS,
  type MediaRef,
  type RecordOf,
  type RecordType,
} from '../records';

export const BACKUP_LIMITS = {
  changesPerRequest: 500,
  requestBytes: 4 * 1024 ** 2,
  /** How many of the changes that made a record are remembered. */
  lineage: 100,
} as const;

const revSchema = z.int().nonnegative();
const changeIdSchema = z.string().regex(/^[\w.-]{1,80}$/);
const lineageSchema = z.array(changeIdSchema).max(BACKUP_LIMITS.lineage);
/** A point in a backup's history. A server that does not know it has lost records. */
export const markSchema = z.string().regex(/^[0-9a-f]{16}\.\d{1,15}$/);
/** The run of the server that gave it out, and the newest revision at that point. */
export function partsOfMark(mark: string): [run: string, rev: number] {
  const [run, rev] = mark.split('.');
  return [run!, Number(rev)];
}

const { memory, avatar, homes, person, summary, chat } = RECORD_SCHEMAS;

/** `data` is null where the record is deleted. */
const recordSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('memory'), id: memoryIdSchema, data: memory.nullable() }),
    z.object({ type: z.literal('avatar'), id: avatar.shape.id, data: avatar.nullable() }),
    z.object({ type: z.literal('homes'), id: homes.shape.id, data: homes.nullable() }),
    z.object({ type: z.literal('person'), id: idSchema, data: person.nullable() }),
    z.object({ type: z.literal('summary'), id: summary.shape.id, data: summary.nullable() }),
    z.object({ type: z.literal('chat'), id: chat.shape.id, data: chat.nullable() }),
  ])
  .refine(({ id, data }) => data === null || data.id === id, 'A record has one id');

const changeSchema = z.object({
  record: recordSchema,
  /** The revision that the change was made to, or 0 if the device knows of none. */
  baseRev: revSchema,
  changeId: changeIdSchema,
  /** The changes that it was made from. With this, the device does any merging itself. */
  lineage: lineageSchema.optional(),
  /** Without a lineage: earlier changes to the record that this device sent and got no answer to. */
  follows: lineageSchema.default([]),
});

/** The body of `PUT /backup/memories`. */
export const uploadSchema = z.object({
  mark: markSchema.optional(),
  changes: z
    .array(changeSchema)
    .max(BACKUP_LIMITS.changesPerRequest)
    .refine(
      (changes) => new Set(changes.map(({ record }) => keyOf(record))).size === changes.length,
      'A request changes each record once',
    ),
});

/** One receipt per change, in order. It has a `record` if the server's differs from the one sent. */
export const receiptsSchema = z.object({
  mark: markSchema.optional(),
  receipts: z.array(
    z.object({
      rev: revSchema,
      record: recordSchema.optional(),
      lineage: lineageSchema.optional(),
    }),
  ),
});

/** The answer to `GET /backup`: records in order of revision, and how many follow them. */
export const pageSchema = z.object({
  mark: markSchema.optional(),
  revisions: z.array(z.object({ rev: revSchema, record: recordSchema, lineage: lineageSchema })),
  remaining: z.int().nonnegative(),
});

/** The answer to `GET /backup/awaited-media`: files that records name and the server lacks. */
export const awaitedMediaSchema = z.object({
  media: z.array(z.object({ cloudKey: idSchema, memoryId: memoryIdSchema })),
  /** Bytes that still fit. */
  room: z.number(),
});

/** The answer to `GET /backup/other-devices`. */
export const otherDevicesSchema = z.object({
  /** Files in the backup that some other signed-in device has neither sent nor fetched. */
  filesLacking: z.int().nonnegative(),
});
export type OtherDevices = z.infer<typeof otherDevicesSchema>;

export interface BackupRecord {
  type: RecordType;
  id: string;
  data: RecordOf<RecordType> | null;
}
export type Change = Omit<z.input<typeof changeSchema>, 'record'> & { record: BackupRecord };
export type Receipt = { rev: number; record?: BackupRecord; lineage?: string[] };
export type Revision = Required<Receipt>;
export type Receipts = { mark?: string; receipts: Receipt[] };
export type Page = { mark?: string; revisions: Revision[]; remaining: number };
export type AwaitedMedia = z.infer<typeof awaitedMediaSchema>;

export const keyOf = ({ type, id }: { type: RecordType; id: string }): string => `${type}/${id}`;

/** The name of a file in the backup. It is known before the upload, so no edit has to follow one. */
export const cloudKeyOf = (ref: MediaRef): string => ref.cloudKey ?? ref.id;
