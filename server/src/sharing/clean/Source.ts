import type { FileHandle } from 'node:fs/promises';
import { Refusal } from '../../http/Refusal';

const PIECE_BYTES = 256 * 1024;
const LOOK_AHEAD_BYTES = 16 * 1024;
/** The most that is held in memory at once: the index of a video several hours long. */
const LARGEST_READ = 32 * 1024 ** 2;
/** Far more parts than a real file has. */
const MOST_READS = 2_000_000;

export const cannotClean = (): Refusal =>
  new Refusal(422, 'cannot-clean', 'Location data cannot be removed from this file.');

/** Yields the cleaned file in pieces. */
export type Cleaner = (source: Source) => AsyncGenerator<Buffer>;

/** A file on disk. Asking for bytes that it does not have refuses the file. */
export class Source {
  private window = Buffer.alloc(0);
  private windowStart = 0;
  private reads = 0;

  constructor(
    private readonly file: FileHandle,
    readonly size: number,
  ) {}

  async read(start: number, length: number): Promise<Buffer> {
    const end = start + length;
    if (length < 0 || length > LARGEST_READ || end > this.size) throw cannotClean();
    if (++this.reads > MOST_READS) throw cannotClean();
    if (start < this.windowStart || end > this.windowStart + this.window.length) {
      this.window = Buffer.alloc(Math.min(Math.max(length, LOOK_AHEAD_BYTES), this.size - start));
      this.windowStart = start;
      await this.file.read(this.window, 0, this.window.length, start);
    }
    return this.window.subarray(start - this.windowStart, end - this.windowStart);
  }

  /** Fewer bytes where the file ends sooner. */
  peek(start: number, length: number): Promise<Buffer> {
    return this.read(start, Math.min(length, this.size - start));
  }

  async *copy(start: number, end: number): AsyncGenerator<Buffer> {
    for (let at = start; at < end; at += PIECE_BYTES) {
      yield await this.read(at, Math.min(PIECE_BYTES, end - at));
    }
  }
}

export function* zeros(length: number): Generator<Buffer> {
  for (let left = length; left > 0; left -= PIECE_BYTES) {
    yield Buffer.alloc(Math.min(left, PIECE_BYTES));
  }
}
