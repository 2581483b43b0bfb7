import { DateTime } from 'luxon';
import type { Account } from '@core/api/account';
import type { BackupState } from '@/journal/backup/runBackups';
import { ServerFailure } from '@/platform/server/failure';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';

interface Situation {
  account: Pick<Account, 'backupOn' | 'plan'>;
  backup: BackupState;
  /** Records in the queue. */
  pending: number;
  online: boolean;
}

function obstacle({ backup: { error }, online }: Situation): string | null {
  if (!online) return t('common.offline');
  if (error instanceof ServerFailure && error.code === 'backup-full')
    return t('backup.status.full');
  return error ? describeError(error) : null;
}

/** The backup's state in words. They begin with "Backed up" only when nothing is waiting. */
export function describeBackup(situation: Situation): string {
  const { account, backup, pending } = situation;
  if (!account.backupOn)
    return t(backup.hasCloudCopy ? 'backup.status.offWithCopy' : 'backup.status.off');
  if (account.plan === 'lapsed') return t('backup.status.lapsed');

  const reason = obstacle(situation)?.replace(/\.$/, '');
  if (reason) return pending > 0 ? t('backup.status.held', { reason, count: pending }) : reason;
  if (backup.received) return t('backup.status.receiving', backup.received);
  if (pending > 0) return t('backup.status.sending', { count: pending });
  if (backup.filesLeft > 0) return t('backup.status.sendingFiles', { count: backup.filesLeft });
  if (!backup.caughtUpAt) return t('backup.status.checking');
  if (backup.refused > 0) return t('backup.status.refused', { count: backup.refused });
  if (backup.elsewhere > 0) return t('backup.status.elsewhere', { count: backup.elsewhere });
  const time = DateTime.fromJSDate(backup.caughtUpAt).toLocaleString(DateTime.TIME_SIMPLE);
  return t('backup.status.done', { time });
}

/** A question about deleting the cloud copy, with what that would cost the user's other devices. */
export const withLossElsewhere = (message: string, count: number): string =>
  count > 0 ? `${message}\n\n${t('backup.lackingElsewhere', { count })}` : message;
