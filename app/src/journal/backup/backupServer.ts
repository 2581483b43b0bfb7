import {
  awaitedMediaSchema,
  cloudKeyOf,
  otherDevicesSchema,
  pageSchema,
  receiptsSchema,
  type AwaitedMedia,
  type Change,
  type Page,
  type Receipts,
} from '@core/api/backup';
import type { MediaRef } from '@core/records';
import { mediaPath } from '../mediaPaths';
import type { Scope } from '../scope';

/** One account's backup. */
export interface BackupServer {
  send(changes: Change[], mark?: string): Promise<Receipts>;
  pageAfter(after: number, mark?: string): Promise<Page>;
  awaitedMedia(): Promise<AwaitedMedia>;
  sendMedia(ref: MediaRef, uri: string): Promise<void>;
  fetchMedia(ref: MediaRef): Promise<void>;
  /** How many files some other signed-in device has yet to fetch. */
  filesLackingElsewhere(): Promise<number>;
  /** Refused with `backup-changed` if anything has arrived since `mark`. */
  deleteAll(mark: string): Promise<void>;
}

/** Enough for a megabyte on a poor connection. */
const timeoutMs = 120_000;
const BEFORE_A_DIALOG_MS = 2500;
const mediaRoute = (ref: MediaRef): string => `/backup/media/${cloudKeyOf(ref)}`;

export function backupServerFor({ journal, server }: Scope): BackupServer {
  return {
    send: (changes, mark) =>
      server.call('PUT', '/backup/memories', {
        body: { mark, changes },
        answer: receiptsSchema,
        timeoutMs,
      }),
    pageAfter: (after, mark) =>
      server.call('GET', '/backup', { query: { after, mark }, answer: pageSchema, timeoutMs }),
    awaitedMedia: () => server.call('GET', '/backup/awaited-media', { answer: awaitedMediaSchema }),
    sendMedia: (ref, uri) => server.upload(mediaRoute(ref), uri),
    fetchMedia: (ref) => server.download(mediaRoute(ref), mediaPath(journal, ref), ref.mimeType),
    async filesLackingElsewhere() {
      const call = { answer: otherDevicesSchema, timeoutMs: BEFORE_A_DIALOG_MS };
      return (await server.call('GET', '/backup/other-devices', call)).filesLacking;
    },
    deleteAll: (mark) => server.call('DELETE', '/backup', { query: { mark }, timeoutMs }),
  };
}
