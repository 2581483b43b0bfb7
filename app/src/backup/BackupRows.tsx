import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { changeAccount, useAccount } from '@/journal/account';
import { deleteCloudCopy, turnOffAndDownload } from '@/journal/backup/cloudCopy';
import { backupStateOf, syncNow } from '@/journal/backup/runBackups';
import { useScope, useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';
import { ask, confirm, notify, notifyError } from '@/ui/messages';
import { OptionRow } from '@/ui/OptionRow';
import { useAction } from '@/ui/useAction';
import { describeBackup } from './describeBackup';
import { useDownloadFirst } from './useDownloadFirst';

export function BackupRows(): ReactElement {
  const scope = useScope();
  const account = useAccount();
  const pending = useJournal((state) => state.overview.pending);
  const online = useConnection((connection) => connection.online);
  const backup = useScoped(backupStateOf);
  const download = useDownloadFirst();
  const action = useAction((work: () => Promise<void>) => work().catch(notifyError));

  const focused = useIsFocused();
  useEffect(() => {
    if (focused) syncNow(scope);
  }, [scope, focused]);

  async function removeCopy(): Promise<void> {
    try {
      if (!(await download.run((onProgress) => turnOffAndDownload(scope, onProgress)))) return;
      await deleteCloudCopy(scope);
      notify(t('backup.copyDeleted'));
    } catch (error) {
      notify(t('backup.copyNotDeleted', { reason: describeError(error) }));
    }
  }

  async function toggle(): Promise<void> {
    if (!account.backupOn) return changeAccount(scope, { backupOn: true });
    const answer = await ask({
      title: t('backup.turnOff.title'),
      message: t('backup.turnOff.message'),
      choices: [
        { label: t('common.cancel'), answer: null },
        { label: t('backup.turnOff.keep'), answer: 'keep' },
        { label: t('backup.deleteCopy.action'), answer: 'delete', destructive: true },
      ],
    });
    if (answer === 'keep') await changeAccount(scope, { backupOn: false });
    if (answer === 'delete') await removeCopy();
  }

  async function offerToRemoveCopy(): Promise<void> {
    const question = {
      title: t('backup.deleteCopy.title'),
      message: t('backup.deleteCopy.message'),
      action: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await removeCopy();
  }

  return (
    <>
      <OptionRow
        title={t('backup.title')}
        description={describeBackup({ account, backup, pending, online })}
        testID="backup-status"
        on={account.backupOn}
        onPress={() => action.run(toggle)}
      />
      {!account.backupOn && backup.hasCloudCopy && (
        <OptionRow
          title={t('backup.deleteCopy.action')}
          description={t('backup.deleteCopy.description')}
          icon="cloud-remove-outline"
          destructive
          onPress={() => action.run(offerToRemoveCopy)}
        />
      )}
      {download.dialog}
    </>
  );
}
