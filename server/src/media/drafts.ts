// An upload is streamed to this server's own disk, and goes on the shelf only when it is whole.
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '../http/Refusal';
import type { Settings } from '../settings';
import type { Draft } from './Shelf';

export const tooLarge = (): Refusal => new Refusal(413, 'too-large', 'This file is too large.');

const draftsFolder = ({ DATA_DIR }: Settings): string => join(DATA_DIR, 'media', '.incoming');

/** Clears the uploads that a kill cut short. */
export async function clearDrafts(settings: Settings): Promise<void> {
  await rm(draftsFolder(settings), { recursive: true, force: true });
  await mkdir(draftsFolder(settings), { recursive: true, mode: 0o700 });
}

/** The draft lasts as long as `handle` runs. */
export async function withDraft(
  settings: Settings,
  source: Readable,
  mostBytes: number,
  handle: (draft: Draft) => Promise<void>,
): Promise<void> {
  const path = join(draftsFolder(settings), randomUUID());
  let bytes = 0;
  async function* counted(): AsyncGenerator<Buffer> {
    // The request is left open, so that a refusal can still be sent on it.
    for await (const chunk of source.iterator({ destroyOnReturn: false })) {
      bytes += (chunk as Buffer).length;
      if (bytes > mostBytes) throw tooLarge();
      yield chunk;
    }
  }
  try {
    await mkdir(draftsFolder(settings), { recursive: true, mode: 0o700 });
    await pipeline(counted, createWriteStream(path, { flush: true }));
    await handle({ path, bytes });
  } finally {
    await rm(path, { force: true });
  }
}
