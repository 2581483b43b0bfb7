import {
  awaitedMediaSchema,
  cloudKeyOf,
  pageSchema,
  receiptsSchema,
  type AwaitedMedia,
  type Change,
  type Page,
  type Receipts,
} from '@core/api/backup';
import type { MediaRef } from '@core/records';
import { callServer } from '@/platform/server/client';
import { ServerFailure } from '@/platform/server/failure';
import { downloadMedia, uploadMedia } from '@/platform/server/mediaTransfer';
import type { Journal } from '../Journal';
import { mediaPath } from '../mediaPaths';
import { useJournal } from '../store';

/** One account's backup. */
export interface BackupServer {
  send(changes: Change[], mark?: string): Promise<Receipts>;
  pageAfter(after: number, mark?: string): Promise<Page>;
  awaitedMedia(): Promise<AwaitedMedia>;
  sendMedia(ref: MediaRef, uri: string): Promise<void>;
  fetchMedia(ref: MediaRef): Promise<void>;
  deleteAll(): Promise<void>;
}

/** Enough for a megabyte on a poor connection. */
const timeoutMs = 120_000;
const mediaRoute = (ref: MediaRef): string => `/backup/media/${cloudKeyOf(ref)}`;

export function backupServerFor(journal: Journal): BackupServer {
  // Work that outlasts a sign-out must never go on with the next account's token.
  const whileOpen =
    <Args extends unknown[], T>(call: (...args: Args) => Promise<T>) =>
    async (...args: Args): Promise<T> => {
      if (useJournal.getState().journal !== journal) throw new ServerFailure('signedOut');
      return call(...args);
    };
  return {
    send: whileOpen((changes, mark) =>
      callServer('PUT', '/backup/memories', {
        body: { mark, changes },
        answer: receiptsSchema,
        timeoutMs,
      }),
    ),
    pageAfter: whileOpen((after, mark) =>
      callServer('GET', '/backup', { query: { after, mark }, answer: pageSchema, timeoutMs }),
    ),
    awaitedMedia: whileOpen(
      async () =>
        (await callServer('GET', '/backup/awaited-media', { answer: awaitedMediaSchema })).media,
    ),
    sendMedia: whileOpen((ref, uri) => uploadMedia(mediaRoute(ref), uri)),
    fetchMedia: whileOpen((ref) =>
      downloadMedia(mediaRoute(ref), mediaPath(journal, ref), ref.mimeType),
    ),
    deleteAll: whileOpen(() => callServer('DELETE', '/backup', { timeoutMs })),
  };
}
