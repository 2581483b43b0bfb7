import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { changeAccount, useAccount } from '@/journal/account';
import {
  deleteCloudCopy,
  downloadEverything,
  filesLackingElsewhere,
} from '@/journal/backup/cloudCopy';
import { backupStateOf, syncNow } from '@/journal/backup/runBackups';
import { useScope, useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { logFailure } from '@/platform/log';
import { useConnection } from '@/platform/server/connection';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';
import { ask, confirm, notify, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';
import { useAction } from '@/ui/useAction';
import { BackupNotices } from './BackupNotices';
import { describeBackup, withLossElsewhere } from './describeBackup';
import { useDownloadFirst } from './useDownloadFirst';

const confirmRemoval = (lacking: number): Promise<boolean> =>
  confirm({
    title: t('backup.deleteCopy.title'),
    message: withLossElsewhere(t('backup.deleteCopy.message'), lacking),
    action: t('common.delete'),
    destructive: true,
  });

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

  /** `warnedOf` is how many files the user was told that other devices lack. */
  async function removeCopy(warnedOf: number): Promise<void> {
    try {
      for (let deleted = false; !deleted;) {
        const fetched = await download.run((onProgress) => downloadEverything(scope, onProgress));
        if (!fetched) return;
        const lacking = await filesLackingElsewhere(scope);
        if (lacking > warnedOf && !(await confirmRemoval(lacking))) return;
        deleted = await deleteCloudCopy(scope, fetched.result);
      }
      notify(t('backup.copyDeleted'));
    } catch (error) {
      logFailure('delete the cloud copy', error);
      notify(t('backup.copyNotDeleted', { reason: describeError(error) }));
      await changeAccount(scope, { backupOn: false });
    }
  }

  async function toggle(): Promise<void> {
    if (!account.backupOn) return changeAccount(scope, { backupOn: true });
    const lacking = await filesLackingElsewhere(scope);
    const answer = await ask({
      title: t('backup.turnOff.title'),
      message: withLossElsewhere(t('backup.turnOff.message'), lacking),
      choices: [
        { label: t('common.cancel'), answer: null },
        { label: t('backup.turnOff.keep'), answer: 'keep' },
        { label: t('backup.deleteCopy.action'), answer: 'delete', destructive: true },
      ],
    });
    if (answer === 'keep') await changeAccount(scope, { backupOn: false });
    if (answer === 'delete') await removeCopy(lacking);
  }

  async function offerToRemoveCopy(): Promise<void> {
    const lacking = await filesLackingElsewhere(scope);
    if (await confirmRemoval(lacking)) await removeCopy(lacking);
  }

  const { lackingIn } = backup;
  return (
    <>
      <OptionRow
        title={t('backup.title')}
        description={describeBackup({ account, backup, pending, online })}
        testID="backup-status"
        on={account.backupOn}
        onPress={() => action.run(toggle)}
      />
      <BackupNotices inset />
      {account.backupOn && lackingIn && (
        <OptionRow
          title={t('backup.showLacking')}
          icon="chevron-right"
          onPress={() => goTo('Memory', { id: lackingIn })}
        />
      )}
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
