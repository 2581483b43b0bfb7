// Where each record goes in an export. docs/importing.md describes the same layout.
import { z } from 'zod';
import { checksumOf } from '../checksum';
import type { Entry } from '../entries';
import { letterSchema, RECORD_SCHEMAS, type MediaRef, type RecordType } from '../records';

export const ARCHIVE_FORMAT = 2;
export const MANIFEST_PATH = 'journal.json';
export const MEDIA_FOLDER = 'media/';

export const manifestSchema = z.object({
  app: z.literal('pixel-journal-diary'),
  format: z.int(),
  /** The journal's id on the device that made the export. Both are absent in format 1. */
  journal: z.string().optional(),
  exportedAt: z.iso.datetime().optional(),
});

const FOLDERS: Record<RecordType, string> = {
  memory: 'memories',
  chat: 'chats',
  summary: 'summaries',
  person: 'people',
  avatar: 'avatar',
  homes: 'homes',
};

export function archivePathOf({ type, id }: Entry): string {
  const period =
    type === 'memory' ? `/${id.slice(0, 7)}` : type === 'chat' ? `/${id.slice(0, 4)}` : '';
  return `${FOLDERS[type]}${period}.jsonl`;
}

export function typeAtPath(path: string): RecordType | undefined {
  const folder = /^(\w+)(\/[\d-]+)?\.jsonl$/.exec(path)?.[1];
  return (Object.keys(FOLDERS) as RecordType[]).find((type) => FOLDERS[type] === folder);
}

/** A record on its way into a journal. */
export interface Arrival extends Pick<Entry, 'type' | 'id' | 'letter'> {
  value: NonNullable<Entry['value']>;
  /** A `diary`'s ids follow from its words. An `ownExport` was made by the journal that it joins. */
  origin: 'diary' | 'dayOne' | 'export' | 'ownExport';
  exportedAt?: string;
  /** Where the import has each of a memory's `mediaRefs`. */
  files?: string[];
  /** The ids of all its media, counting those that this import has no file for. */
  mediaIds?: string[];
}

export const refsOf = (value: Entry['value'] | undefined): MediaRef[] =>
  value && 'mediaRefs' in value ? value.mediaRefs : [];

/** An id that follows from `seed`, in the same file as `id`. */
export const derivedId = (id: string, seed: string): string =>
  `${id.slice(0, 7)}-${checksumOf(seed, 0).toString(36)}${checksumOf(seed, 1).toString(36)}`;

/** A capsule that has been opened travels with its letter. */
export const toArchiveLine = ({ value, letter }: Entry): string =>
  `${JSON.stringify({ ...value, letter })}\n`;

export function fromArchiveLine(type: RecordType, line: unknown): Arrival | undefined {
  const { data: value } = RECORD_SCHEMAS[type].safeParse(line);
  if (!value) return undefined;
  const letter =
    'capsule' in value && value.capsule
      ? letterSchema.safeParse(Object(line).letter).data
      : undefined;
  return { type, id: value.id, value, letter, origin: 'export' };
}
