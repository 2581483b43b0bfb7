// Whatever is being typed is kept on the device, and never backed up, searched or sent.
import type { ZodType } from 'zod';
import { createStore } from 'zustand';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { keyValues } from '@/platform/storage/keyValues';
import type { Journal } from './Journal';
import { StoredValue } from './StoredValue';

const FOLDER = 'drafts';
/** Typing is written at its first key, and then at most this often. */
const WRITE_EVERY_MS = 400;

interface Unwritten {
  schema: ZodType;
  value: unknown;
  settle: (written: Promise<void>) => void;
}

export class DraftFiles {
  /** Counts up whenever a draft is written, refused or erased, in any tab. */
  readonly writes = createStore<number>(() => 0);
  private readonly unwritten = new Map<string, Unwritten>();
  /** Values on their way to a file, and those that a full disk refused. */
  private readonly underWay = new Map<string, unknown>();
  private readonly refused = new Set<string>();
  private pause: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly journal: Journal,
    signal: AbortSignal,
  ) {
    const stops = [
      useClock.subscribe(({ foreground }) => foreground || this.leave()),
      journal.folder(FOLDER).watch(() => this.countWrite()),
    ];
    signal.addEventListener('abort', () => {
      for (const stop of stops) stop();
      this.leave();
    });
  }

  async names(): Promise<string[]> {
    const folder = this.journal.folder(FOLDER);
    const prefix = this.partingKey('');
    const parted = (await keyValues.keys()).flatMap((key) =>
      key.startsWith(prefix) ? key.slice(prefix.length) : [],
    );
    const waiting = [...this.unwritten.keys(), ...this.underWay.keys(), ...parted];
    return [...new Set([...(await folder.exclusively(() => folder.list())).keys(), ...waiting])];
  }

  async read<T>(name: string, schema: ZodType<T>): Promise<T | null> {
    const waiting = this.unwritten.get(name);
    if (waiting) return waiting.value as T | null;
    if (this.underWay.has(name)) return this.underWay.get(name) as T | null;
    const stored = await this.file(name, schema).read();
    const parting = await keyValues.get(this.partingKey(name));
    const later = parting === null ? null : schema.nullable().safeParse(JSON.parse(parting));
    return later?.success ? later.data : stored;
  }

  /** False where the device refused its last write. It then lasts only while the app is open. */
  isKept(name: string): boolean {
    return !this.refused.has(name);
  }

  /** For each keystroke. Resolves once this value, or a later one, is stored. Null erases. */
  keep<T>(name: string, schema: ZodType<T>, value: T | null): Promise<void> {
    const earlier = this.unwritten.get(name);
    const written = new Promise<void>((settle) => {
      this.unwritten.set(name, { schema, value, settle });
    });
    earlier?.settle(written);
    if (this.pause === undefined || !useClock.getState().foreground) this.writeWaiting();
    return written;
  }

  /** The same, with no pause. */
  store<T>(name: string, schema: ZodType<T>, value: T | null): Promise<void> {
    const written = this.keep(name, schema, value);
    if (this.unwritten.size > 0) this.writeWaiting();
    return written;
  }

  private writeWaiting(): void {
    clearTimeout(this.pause);
    this.pause =
      this.unwritten.size > 0 ? setTimeout(() => this.writeWaiting(), WRITE_EVERY_MS) : undefined;
    for (const [name, waiting] of this.unwritten) waiting.settle(this.write(name, waiting));
    this.unwritten.clear();
  }

  private async write(name: string, { schema, value }: Unwritten): Promise<void> {
    this.underWay.set(name, value);
    try {
      await this.file(name, schema).write(value);
      this.refused.delete(name);
    } catch (error) {
      this.refused.add(name);
      this.countWrite();
      throw error;
    }
    if (this.underWay.get(name) === value) {
      this.underWay.delete(name);
      await keyValues.remove(this.partingKey(name));
    }
    this.countWrite();
  }

  /** A page that is closing finishes no file, whereas a key and its value are stored on the spot. */
  private leave(): void {
    this.writeWaiting();
    clearTimeout(this.pause);
    this.pause = undefined;
    for (const [name, value] of this.underWay) {
      keyValues.set(this.partingKey(name), JSON.stringify(value)).catch(logged('keep a draft'));
    }
  }

  private file<T>(name: string, schema: ZodType<T>): StoredValue<T> {
    return new StoredValue(this.journal, FOLDER, name, schema);
  }

  private partingKey(name: string): string {
    return `draft.${this.journal.id}.${name}`;
  }

  private countWrite(): void {
    this.writes.setState((count) => count + 1);
  }
}
