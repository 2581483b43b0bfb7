import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { Progress } from '@/journal/backup/receiveChanges';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { CountedProgress, type Count } from './CountedProgress';

interface DownloadFirst {
  /** Runs the download behind a dialog. Answers false if the user cancelled it. */
  run: (download: (onProgress: Progress) => Promise<void>) => Promise<boolean>;
  dialog: ReactElement | null;
}

/** The dialog shown while the cloud copy is fetched, before something deletes it. */
export function useDownloadFirst(): DownloadFirst {
  const [shown, setShown] = useState<{ count: Count | null; cancel: () => void } | null>(null);

  async function run(download: (onProgress: Progress) => Promise<void>): Promise<boolean> {
    let cancelled = false;
    function cancel(): void {
      cancelled = true;
      setShown(null);
    }
    setShown({ count: null, cancel });
    try {
      await download((done, total) => {
        if (cancelled) throw new Error('Cancelled');
        setShown({ count: { done, total }, cancel });
      });
    } catch (error) {
      if (!cancelled) throw error;
    } finally {
      setShown(null);
    }
    return !cancelled;
  }

  const title = t('backup.downloading.title');
  const dialog = shown && (
    <Sheet
      title={title}
      onDismiss={shown.cancel}
      actions={<Button onPress={shown.cancel}>{t('common.cancel')}</Button>}>
      <Text variant="bodyMedium">{t('backup.downloading.message')}</Text>
      <CountedProgress label={title} count={shown.count} />
    </Sheet>
  );
  return { run, dialog };
}
