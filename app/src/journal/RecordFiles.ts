// Reads and writes a journal's files, and keeps the index true to them.
import { isEntry, type Entry } from '@core/entries';
import { eachFewAtOnce } from '@core/fewAtOnce';
import { digestFile, type FileDigest, type JournalIndex } from '@core/journalIndex';
import { decodeLines, encodeLines } from '@core/lineFile';
import { RecentlyUsed } from '@core/RecentlyUsed';
import { isDiskFull, logged } from '@/platform/log';
import type { Folder } from '@/platform/storage/folder';
import type { ParkedDeletions } from './ParkedDeletions';

/** Enough for a chapter and its two neighbours, so that memory stays flat in any journal. */
const CACHED_FILES = 48;
/** Enough that a store need not wait for each file before it hears of the next. */
const FILES_AT_ONCE = 16;

interface Loaded {
  stamp: string;
  entries: readonly Entry[];
  /** Set where the file is damaged, and `entries` is what could be saved from it. */
  damagedText?: string;
}

/** Gives the entries that take the place of their namesakes. */
type Change = (current: ReadonlyMap<string, Entry>) => readonly Entry[];

export class RecordFiles {
  private readonly cache = new RecentlyUsed<Loaded>(CACHED_FILES);

  constructor(
    private readonly folder: Folder,
    private readonly damaged: Folder,
    private readonly parked: ParkedDeletions,
    public index: JournalIndex,
    private readonly onChange: () => void,
  ) {}

  /** Brings the index in line with the files, reading only those that it does not match. */
  refresh(): Promise<void> {
    return this.folder.exclusively(async () => {
      const [stamps] = await Promise.all([this.folder.list(), this.parked.load()]);
      const index: Record<string, FileDigest> = {};
      let changed = stamps.size !== Object.keys(this.index).length;
      for (const [file, stamp] of [...stamps]) {
        const known = this.index[file];
        if (known?.stamp === stamp && !this.parked.has(file)) {
          index[file] = known;
        } else {
          const loaded = await this.loadRepairing(file, stamp);
          index[file] = digestFile(loaded.entries, loaded.stamp);
          changed ||= loaded.stamp !== known?.stamp;
        }
      }
      if (!changed) return;
      this.index = index;
      this.onChange();
    });
  }

  async entries(file: string): Promise<readonly Entry[]> {
    const loaded = await this.load(file, this.index[file]?.stamp);
    if (loaded.damagedText === undefined) return loaded.entries;
    return this.folder.exclusively(async () =>
      this.editLocked(file, (await this.folder.list()).get(file), () => []),
    );
  }

  /** Each file gets one atomic write. After a failure, any of the others may have had theirs. */
  edit(edits: readonly (readonly [file: string, change: Change])[]): Promise<void> {
    return this.folder.exclusively(async () => {
      const stamps = await this.folder.list();
      await eachFewAtOnce(edits, FILES_AT_ONCE, ([file, change]) =>
        this.editLocked(file, stamps.get(file), change),
      );
    });
  }

  private async editLocked(
    file: string,
    stamp: string | undefined,
    change: Change,
  ): Promise<readonly Entry[]> {
    let loaded = await this.loadRepairing(file, stamp);
    const byId = new Map(loaded.entries.map((entry) => [entry.id, entry]));
    const changed = change(byId);
    for (const entry of changed) byId.set(entry.id, entry);
    try {
      if (changed.length > 0) loaded = await this.replace(file, loaded, [...byId.values()]);
    } catch (error) {
      if (!isDiskFull(error) || !loaded.stamp || changed.some(({ value }) => value)) throw error;
      await this.parked.add(file, changed);
      this.cache.delete(file);
      loaded = await this.load(file, loaded.stamp);
    }
    if (loaded.stamp && loaded.stamp !== this.index[file]?.stamp) {
      this.index = { ...this.index, [file]: digestFile(loaded.entries, loaded.stamp) };
      this.onChange();
    }
    return loaded.entries;
  }

  private async load(file: string, stamp: string | undefined): Promise<Loaded> {
    const cached = this.cache.get(file);
    if (cached && cached.stamp === stamp) return cached;
    const stored = stamp ? await this.folder.read(file) : null;
    if (!stored) return { stamp: '', entries: [] };
    const { values, intact } = decodeLines(stored.text);
    const entries = intact ? (values as Entry[]) : values.filter(isEntry);
    const loaded = this.parked.layOver(file, { stamp: stored.stamp, entries });
    return intact ? this.cache.set(file, loaded) : { ...loaded, damagedText: stored.text };
  }

  private async loadRepairing(file: string, stamp: string | undefined): Promise<Loaded> {
    const loaded = await this.load(file, stamp);
    if (loaded.damagedText === undefined && !this.parked.has(file)) return loaded;
    // With no room yet, the file stays as it is and can still be read.
    return this.replace(file, loaded, loaded.entries).catch(logged('repair a file', loaded));
  }

  private async replace(file: string, old: Loaded, entries: readonly Entry[]): Promise<Loaded> {
    if (old.damagedText !== undefined)
      await this.damaged.write(`${file}_${old.stamp}`, old.damagedText);
    const stamp = await this.folder.write(file, encodeLines(entries));
    if (this.parked.has(file)) await this.parked.clear(file).catch(logged('clear deletions'));
    return this.cache.set(file, { stamp, entries });
  }
}
