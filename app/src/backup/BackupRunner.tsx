import { useEffect } from 'react';
import { runBackups, useBackup } from '@/journal/backup/runBackups';
import { useJournal } from '@/journal/store';
import { showingActivity } from '@/ui/activity';

export function BackupRunner(): null {
  const journal = useJournal((state) => state.journal);
  const transferring = useBackup((backup) => backup.transferring);

  useEffect(() => (journal ? runBackups(journal) : undefined), [journal]);

  useEffect(() => {
    if (!transferring) return;
    let finish = (): void => undefined;
    void showingActivity(() => new Promise<void>((resolve) => (finish = resolve)));
    return finish;
  }, [transferring]);

  return null;
}
