// Rewriting a file takes room, even to shorten it. So on a full disk a deletion waits among the
// device's small values, and is laid over its file until that can be written again.
import { dequal } from 'dequal/lite';
import { checksumOf } from '@core/checksum';
import type { Entry } from '@core/entries';
import { decodeLines, encodeLines } from '@core/lineFile';
import { oneAtATime } from '@core/fewAtOnce';
import { logged } from '@/platform/log';
import { keyValues } from '@/platform/storage/keyValues';
import { spendReserve } from '@/platform/storage/reserve';

interface Contents {
  stamp: string;
  entries: readonly Entry[];
}

export class ParkedDeletions {
  private readonly key: string;
  /** Several files are edited at once, and all share the one stored value. */
  private readonly inTurn = oneAtATime();
  private byFile = new Map<string, readonly Entry[]>();

  constructor(journalId: string) {
    this.key = `deletions.${journalId}`;
  }

  /** Takes in what an earlier launch, or another tab, has parked. */
  async load(): Promise<void> {
    const stored = await keyValues.get(this.key).catch(logged('read deletions'));
    const { values, intact } = decodeLines(stored ?? '');
    this.byFile = new Map(intact ? (values as [string, Entry[]][]) : []);
  }

  has(file: string): boolean {
    return this.byFile.has(file);
  }

  /** The stamp changes with the deletions, as it would with a write. */
  layOver(file: string, contents: Contents): Contents {
    const markers = this.byFile.get(file);
    if (!markers) return contents;
    return {
      stamp: `${contents.stamp}-${checksumOf(JSON.stringify(markers), 0)}`,
      entries: withLatest(contents.entries, markers),
    };
  }

  add(file: string, markers: readonly Entry[]): Promise<void> {
    return this.inTurn(async () => {
      await this.load();
      const all = withLatest(this.byFile.get(file) ?? [], markers);
      const next = new Map(this.byFile).set(file, all);
      await this.store(next).catch(async (error: unknown) => {
        if (!(await spendReserve())) throw error;
        await this.store(next);
      });
    });
  }

  /** Once the file itself holds them. */
  clear(file: string): Promise<void> {
    const written = this.byFile.get(file);
    return this.inTurn(async () => {
      await this.load();
      // Another tab may have parked more meanwhile.
      if (dequal(this.byFile.get(file), written)) this.byFile.delete(file);
      await this.store(this.byFile);
    });
  }

  private async store(byFile: Map<string, readonly Entry[]>): Promise<void> {
    if (byFile.size > 0) await keyValues.set(this.key, encodeLines([...byFile]));
    else await keyValues.remove(this.key);
    this.byFile = byFile;
  }
}

const withLatest = (entries: readonly Entry[], later: readonly Entry[]): Entry[] => [
  ...new Map([...entries, ...later].map((entry) => [entry.id, entry])).values(),
];
