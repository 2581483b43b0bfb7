import { LIMITS } from '@core/limits';
import type { Arrival } from '@core/transfer/archiveLayout';
import { diaryReader } from '@core/transfer/diaryLines';
import { JsonLinesReader } from '@core/transfer/jsonLines';
import type { Journal } from '@/journal/Journal';
import type { PickedDocument } from '@/platform/documents/document';
import { t } from '@/strings';
import { addArrivals } from './addArrivals';
import { ImportRefusal, type ImportReport } from './importReport';

const PIECE_BYTES = 1024 ** 2;

/** Imports JSON Lines. Good lines arrive, whatever is wrong with the others. */
export async function importDiary(
  journal: Journal,
  file: PickedDocument,
  report: ImportReport,
  onProgress: (share: number) => void,
): Promise<void> {
  if (file.size > LIMITS.importBytes) throw new ImportRefusal(t('transfer.tooLarge'));
  const reader = new JsonLinesReader();
  const toMemory = diaryReader(new Date());
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const end = Math.min(offset + PIECE_BYTES, file.size);
    const lines = reader.push(await file.read(offset, end - offset));
    const arrivals: Arrival[] = [];
    for (const line of end === file.size ? lines.concat(reader.end()) : lines) {
      const value = 'fault' in line ? line.fault : toMemory(line.value);
      if (typeof value === 'string') report.badLine(line.line, value);
      else arrivals.push({ type: 'memory', id: value.id, value });
    }
    await addArrivals(journal, arrivals, ({ id }, kept) => (kept.has(id) ? null : id), report);
    onProgress(end / file.size);
  }
}
