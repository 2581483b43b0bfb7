import { TooManyLinesError } from '@core/transfer/jsonLines';
import type { Scope } from '@/journal/scope';
import type { PickedDocument } from '@/platform/documents/document';
import { pickDocument } from '@/platform/documents/documents';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';
import { inform } from '@/ui/messages';
import { importDiary } from './importDiary';
import { ImportRefusal, ImportReport } from './importReport';
import { runTransfer } from './progress';

async function isZip(file: PickedDocument): Promise<boolean> {
  const [first, second] = await file.read(0, Math.min(2, file.size));
  return first === 0x50 && second === 0x4b;
}

function describeRefusal(error: unknown): string {
  if (error instanceof TooManyLinesError) return t('transfer.tooLarge');
  return error instanceof ImportRefusal ? error.message : describeError(error);
}

export async function importJournal(scope: Scope): Promise<void> {
  await runTransfer(scope, 'import', async (onProgress) => {
    const file = await pickDocument();
    if (!file) return null;
    const { journal } = scope;
    const report = new ImportReport();
    try {
      onProgress(0);
      const read = (await isZip(file)) ? (await import('./archives')).importArchive : importDiary;
      await journal.batch(() => read(journal, file, report, onProgress));
      if (report.details()) void inform(t('transfer.problemsTitle'), report.details());
      return report.summary();
    } catch (error) {
      void inform(t('transfer.importStopped'), describeRefusal(error));
      return report.added > 0 ? report.summary() : null;
    } finally {
      file.close();
    }
  });
}
