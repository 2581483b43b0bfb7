// One small value in a file of its own, such as a draft, a queue or the backup's position.
import type { ZodType } from 'zod';
import { decodeLines, encodeLines } from '@core/lineFile';
import { logFailure, logged } from '@/platform/log';
import type { Folder, StampedText } from '@/platform/storage/folder';

/** A journal, or the device. */
export interface Keeper {
  folder(name: string): Folder;
  /** Where untouched copies of damaged files are set aside. */
  damaged: Folder;
}

interface Found<T> {
  value: T | null;
  /** Set where the file is damaged, and `value` is what could be saved from it. */
  damaged?: StampedText;
}

/** Leaves out the items of a list that do not fit, so that one bad item costs a queue no others. */
function salvage<T>(raw: unknown, schema: ZodType<T>): T | null {
  const { data, error } = schema.safeParse(raw);
  if (!error) return data;
  const { path } = error.issues[0]!;
  const depth = path.findIndex((step) => typeof step === 'number');
  const list = path.slice(0, depth).reduce<unknown>((inside, step) => Object(inside)[step], raw);
  if (depth < 0 || !Array.isArray(list)) return null;
  return list.splice(Number(path[depth]), 1).length > 0 ? salvage(raw, schema) : null;
}

/** Null stands for no file. Every call holds the folder's lock, across browser tabs too. */
export class StoredValue<T> {
  private readonly folder: Folder;

  /** `name` must be safe as a file name. */
  constructor(
    private readonly keeper: Keeper,
    folder: string,
    private readonly name: string,
    private readonly schema: ZodType<T>,
  ) {
    this.folder = keeper.folder(folder);
  }

  read(): Promise<T | null> {
    return this.folder.exclusively(async () => {
      const found = await this.load();
      // With no room for the copy, the file stays as it is.
      if (found.damaged) await this.replace(found, found.value).catch(logged('set a file aside'));
      return found.value;
    });
  }

  /** Resolves with the new value once it is stored. Nothing is written if it is the same. */
  change<Next extends T | null>(change: (current: T | null) => Next): Promise<Next> {
    return this.folder.exclusively(async () => {
      const found = await this.load();
      const next = change(found.value);
      if (found.damaged || JSON.stringify(next) !== JSON.stringify(found.value))
        await this.replace(found, next);
      return next;
    });
  }

  async write(value: T | null): Promise<void> {
    await this.change(() => value);
  }

  /** Reports when another browser tab may have changed it. Returns a function that stops it. */
  watch(listener: () => void): () => void {
    return this.folder.watch(listener);
  }

  private async load(): Promise<Found<T>> {
    const stored = await this.folder.read(this.name);
    if (!stored) return { value: null };
    const { values, intact } = decodeLines(stored.text);
    const { data, error } = this.schema.safeParse(values.at(-1));
    if (intact && !error) return { value: data };
    logFailure('read a stored value', error ?? new RangeError('Wrong checksum'));
    return { value: salvage(values.at(-1), this.schema), damaged: stored };
  }

  private async replace({ damaged }: Found<T>, value: T | null): Promise<void> {
    if (damaged) await this.keeper.damaged.write(`${this.name}_${damaged.stamp}`, damaged.text);
    if (value === null) await this.folder.remove(this.name);
    else await this.folder.write(this.name, encodeLines([this.schema.parse(value)]));
  }
}
