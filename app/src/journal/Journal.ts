import { fileOf, groupByFile, readableMemories, valuesOf, type Entry } from '@core/entries';
import { filesHolding, type FileDigest, type JournalIndex, type Period } from '@core/journalIndex';
import { compareMemories } from '@core/memories';
import { RECORD_SCHEMAS, type Memory, type RecordOf, type RecordType } from '@core/records';
import { edited } from '@core/versions';
import { openFolder } from '@/platform/storage/files';
import type { Folder } from '@/platform/storage/folder';
import { newId } from '@/platform/ids';
import { logged } from '@/platform/log';
import { ParkedDeletions } from './ParkedDeletions';
import { RecordFiles } from './RecordFiles';
import { loadIndex, saveIndex } from './savedIndex';

const INDEX_SAVE_DELAY_MS = 300;

/** The same record with a new value, queued for backup. Null deletes it. */
export function revised<T extends RecordType>(
  type: T,
  id: string,
  value: RecordOf<T> | null,
  before: Entry | undefined,
): Entry {
  return edited(before, { type, id, value: value && RECORD_SCHEMAS[type].parse(value) }, newId());
}

/** One person's journal on this device. A write resolves only once it is stored. */
export class Journal {
  /** Copies of the files that were found damaged. */
  readonly damaged: Folder;
  private readonly files: RecordFiles;
  private readonly listeners = new Set<() => void>();
  private readonly stopWatching: () => void;
  private indexTimer: ReturnType<typeof setTimeout> | undefined;
  private batches = 0;

  private constructor(
    readonly id: string,
    index: JournalIndex,
  ) {
    const records = this.folder('records');
    this.damaged = this.folder('damaged');
    const parked = new ParkedDeletions(id);
    this.files = new RecordFiles(records, this.damaged, parked, index, () => this.announce());
    this.stopWatching = records.watch(() => {
      this.refresh().catch(logged('read what another tab wrote'));
    });
  }

  static async open(id: string): Promise<Journal> {
    const journal = new Journal(id, await loadIndex(id));
    await journal.refresh();
    return journal;
  }

  close(): void {
    this.stopWatching();
    this.listeners.clear();
    clearTimeout(this.indexTimer);
  }

  /** A folder for what belongs to this journal but is not backed up, such as drafts. */
  folder(name: string): Folder {
    return openFolder(`journals/${this.id}/${name}`);
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Tells subscribers once at the end, however many files `work` writes. */
  async batch<T>(work: () => Promise<T>): Promise<T> {
    this.batches++;
    try {
      return await work();
    } finally {
      this.batches--;
      this.announce();
    }
  }

  /** What is known of each file without reading it. A new object after every change. */
  get index(): JournalIndex {
    return this.files.index;
  }

  /** Takes in what another tab has written. */
  refresh(): Promise<void> {
    return this.files.refresh();
  }

  /** All that one file of the index holds, deletion markers included. */
  entriesIn(file: string): Promise<readonly Entry[]> {
    return this.files.entries(file);
  }

  /** Every entry of the files whose digest is wanted, a file at a time. */
  async *entriesByFile(
    isWanted: (digest: FileDigest, file: string) => boolean = () => true,
  ): AsyncGenerator<readonly Entry[]> {
    for (const [file, digest] of Object.entries(this.index)) {
      if (isWanted(digest, file)) yield await this.files.entries(file);
    }
  }

  async entry<T extends RecordType>(type: T, id: string): Promise<Entry<T> | undefined> {
    const entries = await this.files.entries(fileOf(type, id));
    return entries.find((entry): entry is Entry<T> => entry.type === type && entry.id === id);
  }

  /** The records of one type that share a file with `idPrefix`: all people, or a year's chat. */
  async all<T extends RecordType>(type: T, idPrefix = ''): Promise<RecordOf<T>[]> {
    return valuesOf(await this.files.entries(fileOf(type, idPrefix)), type);
  }

  async memory(id: string): Promise<Memory | null> {
    const entry = await this.entry('memory', id);
    return (entry && readableMemories([entry])[0]) ?? null;
  }

  /** Oldest first, sealed capsules included. */
  async memoriesIn(period: Period): Promise<Memory[]> {
    const files = filesHolding(this.files.index, period);
    const entries = await Promise.all(files.map((file) => this.files.entries(file)));
    return entries
      .flatMap((inFile) => readableMemories(inFile))
      .filter((memory) => memory.date.startsWith(period))
      .sort(compareMemories);
  }

  put<T extends RecordType>(type: T, value: RecordOf<T>): Promise<void> {
    return this.update(type, value.id, () => value);
  }

  /** `change` sees the stored value under the lock. Returning that same value writes nothing. */
  update<T extends RecordType>(
    type: T,
    id: string,
    change: (current: RecordOf<T> | null) => RecordOf<T> | null,
  ): Promise<void> {
    return this.editEntry(type, id, (before) => {
      const current = before?.value ?? null;
      const next = change(current);
      return next === current ? undefined : revised(type, id, next, before);
    });
  }

  /** Like `update`, for what an entry holds beside its value. Undefined writes nothing. */
  editEntry<T extends RecordType>(
    type: T,
    id: string,
    change: (current: Entry<T> | undefined) => Entry | undefined,
  ): Promise<void> {
    return this.editMany([{ type, id }], (_, stored) => change(stored.get(id) as Entry<T>) ?? []);
  }

  /**
   * Stores the entries that `change` gives for each item, with one atomic write for each file.
   * `stored` is the item's file by id, as it was before that write.
   */
  async editMany<Item extends Pick<Entry, 'type' | 'id'>>(
    items: readonly Item[],
    change: (item: Item, stored: ReadonlyMap<string, Entry>) => Entry | readonly Entry[],
  ): Promise<void> {
    if (items.length === 0) return;
    await this.files.edit(
      [...groupByFile(items, (item) => item)].map(([file, inFile]) => [
        file,
        (stored) => inFile.flatMap((item) => change(item, stored)),
      ]),
    );
  }

  remove(type: RecordType, id: string): Promise<void> {
    return this.update(type, id, () => null);
  }

  private announce(): void {
    if (this.batches > 0) return;
    clearTimeout(this.indexTimer);
    this.indexTimer = setTimeout(
      () => void saveIndex(this.id, this.files.index),
      INDEX_SAVE_DELAY_MS,
    );
    for (const listener of this.listeners) listener();
  }
}
