import type { ReactElement } from 'react';
import {
  deleteAccount,
  downloadEverything,
  filesLackingElsewhere,
} from '@/journal/backup/cloudCopy';
import { useScope } from '@/journal/scope';
import { logFailure } from '@/platform/log';
import { failedWith } from '@/platform/server/failure';
import { t } from '@/strings';
import { exportJournal } from '@/transfer/exportJournal';
import { describeError } from '@/ui/describeError';
import { ask, confirm, notify, notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { useAction } from '@/ui/useAction';
import { withLossElsewhere } from './describeBackup';
import { useDownloadFirst } from './useDownloadFirst';

export function DeleteAccountRow(): ReactElement {
  const scope = useScope();
  const download = useDownloadFirst();

  /** The last question, or null if the user has backed out. A full device must not bar the way. */
  async function fetchCloudCopy(): Promise<string | null> {
    try {
      const whole = await download.run((onProgress) => downloadEverything(scope, onProgress));
      if (!whole) return null;
      return withLossElsewhere(t('backup.deleteAccount.final'), await filesLackingElsewhere(scope));
    } catch (error) {
      if (failedWith(error, 'offline') || failedWith(error, 'signedOut')) throw error;
      logFailure('download the backup', error);
      return t('backup.deleteAccount.finalWithLoss', { reason: describeError(error) });
    }
  }

  async function offerDeletion(): Promise<void> {
    const answer = await ask({
      title: t('backup.deleteAccount.title'),
      message: t('backup.deleteAccount.message'),
      choices: [
        { label: t('common.cancel'), answer: null },
        { label: t('backup.deleteAccount.exportFirst'), answer: 'export' },
        { label: t('backup.deleteAccount.withoutExport'), answer: 'delete', destructive: true },
      ],
    });
    if (!answer) return;
    const message = await fetchCloudCopy();
    if (!message || (answer === 'export' && !(await exportJournal(scope)))) return;
    const title = t('backup.deleteAccount.finalTitle');
    const action = t('backup.deleteAccount.action');
    if (!(await confirm({ title, message, action, destructive: true }))) return;
    await deleteAccount(scope);
    notify(t('backup.deleteAccount.done'));
  }

  const { run } = useAction(() => offerDeletion().catch(notifyError));
  return (
    <>
      <OptionRow
        title={t('backup.deleteAccount.action')}
        description={t('backup.deleteAccount.description')}
        icon="account-remove-outline"
        destructive
        onPress={() => run()}
      />
      {download.dialog}
    </>
  );
}
