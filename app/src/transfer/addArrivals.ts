import { groupByFile, type Entry } from '@core/entries';
import type { Arrival } from '@core/transfer/archiveLayout';
import { revised, type Journal } from '@/journal/Journal';
import type { ImportReport } from './importReport';

/** The id that an arrival is stored under, or null to leave it out. */
type Placement = (arrival: Arrival, kept: ReadonlyMap<string, Entry>) => string | null;

/** Stores records with one write for each file that they fall in. */
export async function addArrivals(
  journal: Journal,
  arrivals: Arrival[],
  place: Placement,
  report: ImportReport,
): Promise<void> {
  for (const [file, inFile] of groupByFile(arrivals, (arrival) => arrival)) {
    let added: Entry[] = [];
    await journal.files.edit(file, (kept) => {
      added = inFile.flatMap((arrival) => {
        const id = place(arrival, kept);
        if (id === null) return [];
        const value = { ...arrival.value, id } as Arrival['value'];
        return [{ ...revised(arrival.type, id, value, kept.get(id)), letter: arrival.letter }];
      });
      return added;
    });
    if (inFile[0]!.type === 'memory') {
      report.added += added.length;
      report.known += inFile.length - added.length;
    }
  }
}
