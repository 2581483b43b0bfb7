import { refsOf, type Arrival } from '@core/transfer/archiveLayout';
import type { Journal } from '@/journal/Journal';
import { localMediaFile } from '@/journal/localMedia';
import { readChunks } from '@/platform/storage/mediaFiles';
import {
  addArrivals,
  hasMemories,
  settleDisputes,
  type Import,
  type OpenFile,
} from './addArrivals';

/** Takes in another journal on this device, with copies of its media. */
export async function importFromJournal(source: Journal, into: Import): Promise<void> {
  const wasInUse = hasMemories(into.journal);
  const exportedAt = new Date().toISOString();
  const files = Object.keys(source.index).sort();
  const disputed: Arrival[] = [];
  for (const [done, file] of files.entries()) {
    const entries = await source.entriesIn(file);
    const arrivals = entries.flatMap(({ type, id, value, letter }): Arrival | [] => {
      if (!value) return [];
      const ids = refsOf(value).map((ref) => ref.id);
      return { type, id, value, letter, origin: 'export', exportedAt, files: ids };
    });
    const refs = new Map(
      arrivals.flatMap(({ value }) => refsOf(value)).map((ref) => [ref.id, ref]),
    );
    const openFile: OpenFile = async (id) => {
      const { uri } = await localMediaFile(source, refs.get(id)!);
      return uri ? readChunks(uri) : undefined;
    };
    disputed.push(...(await addArrivals(arrivals, openFile, into)));
    into.work.progress((done + 1) / files.length);
  }
  await settleDisputes(disputed, wasInUse, into);
}
