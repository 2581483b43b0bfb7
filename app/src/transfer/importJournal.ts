// The two ways in: a file that the user picks, or another journal on this device.
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { pickDocument } from '@/platform/documents/documents';
import { t } from '@/strings';
import { inform, notify, notifyError } from '@/ui/messages';
import type { Import } from './addArrivals';
import { ImportReport } from './importReport';
import { runTransfer, transfersOf } from './runTransfer';

type Importers = typeof import('./onDemand');

const ANNOUNCE_EVERY_MS = 1000;

/** Screens hear of the import's writes, and of a capture made meanwhile, once a second. */
async function inBatches(journal: Journal, writing: Promise<void>): Promise<void> {
  const ended = Promise.allSettled([writing]);
  const period = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, ANNOUNCE_EVERY_MS));
  while (!(await journal.batch(() => Promise.race([ended, period()]))));
  return writing;
}

/** Resolves with whether everything arrived. */
function runImport(
  scope: Scope,
  read: (importers: Importers, into: Import) => Promise<void>,
): Promise<boolean> {
  return runTransfer(scope, 'import', async (work, conclude) => {
    const { journal } = scope;
    const report = new ImportReport();
    const importers = await import('./onDemand');
    try {
      await inBatches(journal, read(importers, { journal, report, work }));
    } catch (error) {
      if (report.hasChanges()) conclude(report.summary());
      throw error;
    }
    await work.pause();
    conclude(report.summary());
    if (report.details()) void inform(t('transfer.problemsTitle'), report.details());
    return !report.details();
  });
}

export async function importJournal(scope: Scope): Promise<void> {
  if (typeof transfersOf(scope).getState().import === 'number') return;
  const file = await pickDocument().catch(notifyError);
  if (!file) return;
  await runImport(scope, ({ importFile }, into) => importFile(file, into));
  file.close();
}

/** Does what importing an export of `source` would, and leaves `source` as it is. */
export async function mergeJournal(scope: Scope, source: Journal): Promise<boolean> {
  const isWhole = await runImport(scope, ({ importFromJournal }, into) =>
    importFromJournal(source, into),
  );
  const outcome = transfersOf(scope).getState().import;
  if (typeof outcome === 'string') notify(outcome);
  return isWhole;
}
