import type { Readable } from 'node:stream';

/** A whole file on this server's own disk, on its way to the shelf. */
export interface Draft {
  path: string;
  bytes: number;
}

/** Where media is kept: a folder, or a bucket. */
export interface Shelf {
  /** Rejects while the shelf is out of reach. */
  check(): Promise<void>;
  /** The file appears whole and for good, or not at all. The draft may be used up. */
  put(folder: string, key: string, draft: Draft): Promise<void>;
  /** Null only if the shelf answers that it has no such file. */
  read(folder: string, key: string): Promise<{ stream: Readable; bytes: number } | null>;
  /** The size of each of a folder's files, by key. */
  list(folder: string): Promise<Map<string, number>>;
  remove(folder: string, keys: string[]): Promise<void>;
  close(): void;
}

/** Safe in a URL and on any file system, also one that ignores letter case. */
export const storedName = (name: string): string =>
  name.replace(/[^a-z0-9-]/g, (letter) => `_${letter.charCodeAt(0).toString(16)}_`);

export const nameFromStored = (stored: string): string =>
  stored.replace(/_([0-9a-f]+)_/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));

/** The form of every stored name. Anything else on the shelf is not this server's. */
export const isStoredName = (name: string): boolean => storedName(nameFromStored(name)) === name;
