// Where each record goes in an export. docs/formats.md describes the same layout.
import { z } from 'zod';
import type { Entry } from '../entries';
import { letterSchema, RECORD_SCHEMAS, type RecordType } from '../records';

export const ARCHIVE_FORMAT = 1;
export const MANIFEST_PATH = 'journal.json';
export const MEDIA_FOLDER = 'media/';

export const manifestSchema = z.object({ app: z.literal('pixel-journal-diary'), format: z.int() });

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

export type Arrival = Pick<Entry, 'type' | 'id' | 'letter'> & {
  value: NonNullable<Entry['value']>;
};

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
  return { type, id: value.id, value, letter };
}
