// Entries may come in any order, and each of the journal's files is to be written once. So they are
// gathered by file first, and go to a scratch folder whenever too many are in memory.
import { fileOf } from '@core/entries';
import { wordsOf } from '@core/memories';
import type { Memory } from '@core/records';
import type { Arrival } from '@core/transfer/archiveLayout';
import type { Folder } from '@/platform/storage/folder';
import type { Work } from './work';

const MOST_HELD_CHARACTERS = 16_000_000;
/** Roughly what a record takes beside its words. */
const RECORD_CHARACTERS = 500;

export class Sorter {
  private readonly held = new Map<string, Arrival[]>();
  private readonly setAside = new Map<string, string[]>();
  private heldCharacters = 0;
  private rounds = 0;

  constructor(
    private readonly scratch: Folder,
    private readonly work: Work,
    private readonly mostHeld = MOST_HELD_CHARACTERS,
  ) {}

  async add(arrivals: Arrival[]): Promise<void> {
    for (const arrival of arrivals) {
      const file = fileOf(arrival.type, arrival.id);
      if (!this.held.has(file)) this.held.set(file, []);
      this.held.get(file)!.push(arrival);
      this.heldCharacters += wordsOf(arrival.value as Memory).length + RECORD_CHARACTERS;
    }
    if (this.heldCharacters > this.mostHeld) await this.setAllAside();
  }

  /** Each file's arrivals, in the order in which they were added. */
  async *byFile(): AsyncGenerator<{ arrivals: Arrival[]; share: number }> {
    const files = [...new Set([...this.setAside.keys(), ...this.held.keys()])].sort();
    for (const [done, file] of files.entries()) {
      const parts: Arrival[][] = [];
      for (const name of this.setAside.get(file) ?? []) {
        parts.push(JSON.parse((await this.scratch.read(name))!.text));
        await this.scratch.remove(name);
        await this.work.pause();
      }
      parts.push(this.held.get(file) ?? []);
      this.held.delete(file);
      yield { arrivals: parts.flat(), share: (done + 1) / files.length };
    }
  }

  private async setAllAside(): Promise<void> {
    for (const [file, arrivals] of this.held) {
      const name = `${file}_${this.rounds}`;
      await this.scratch.write(name, JSON.stringify(arrivals));
      this.setAside.set(file, [...(this.setAside.get(file) ?? []), name]);
      await this.work.pause();
    }
    this.held.clear();
    this.heldCharacters = 0;
    this.rounds++;
  }
}
