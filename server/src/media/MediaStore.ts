// Photos, videos and recordings, as files in folders. They are streamed, never held in memory.
import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../http/Refusal';

const ABANDONED_AFTER_MS = 86_400_000;

/** Safe on any file system, also one that ignores letter case. */
const fileName = (name: string): string =>
  name.replace(/[^a-z0-9-]/g, (letter) => `_${letter.charCodeAt(0).toString(16)}_`);

export const tooLarge = (): Refusal => new Refusal(413, 'too-large', 'This file is too large.');
const noSuchMedia = (): Refusal => new Refusal(404, 'not-found', 'There is no such file.');

export class MediaStore {
  private readonly incoming: string;

  constructor(private readonly root: string) {
    this.incoming = join(root, '.incoming');
  }

  /** Makes the folders, and clears uploads that a kill cut short. */
  async prepare(): Promise<void> {
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    for (const name of await readdir(this.incoming)) {
      const file = join(this.incoming, name);
      if (Date.now() - (await stat(file)).mtimeMs > ABANDONED_AFTER_MS) await rm(file);
    }
  }

  pathOf(folder: string, key: string): string {
    return join(this.root, fileName(folder), fileName(key));
  }

  /** The file appears whole and on the disk, or not at all. Returns its size. */
  async save(folder: string, key: string, source: Readable, mostBytes: number): Promise<number> {
    const draft = join(this.incoming, randomUUID());
    const file = this.pathOf(folder, key);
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
      await pipeline(counted, createWriteStream(draft, { flush: true }));
      await mkdir(dirname(file), { recursive: true });
      await rename(draft, file);
    } finally {
      await rm(draft, { force: true });
    }
    return bytes;
  }

  /** Answers with plain bytes, which no browser will run as a page. */
  async send(reply: FastifyReply, folder: string, key: string): Promise<FastifyReply> {
    const file = await open(this.pathOf(folder, key)).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? noSuchMedia() : error;
    });
    const { size } = await file.stat();
    return reply
      .type('application/octet-stream')
      .header('content-length', size)
      .send(file.createReadStream());
  }

  async remove(folder: string, key: string): Promise<void> {
    await rm(this.pathOf(folder, key), { force: true });
  }

  async removeFolder(folder: string): Promise<void> {
    await rm(join(this.root, fileName(folder)), { recursive: true, force: true });
  }
}
