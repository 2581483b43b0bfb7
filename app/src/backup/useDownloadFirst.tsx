import { useState, type ReactElement } from 'react';
import { Text } from 'react-native-paper';
import type { Progress } from '@/journal/backup/receiveChanges';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { CountedProgress, type Count } from './CountedProgress';

interface DownloadFirst {
  /** Runs the download behind a dialog. Answers null if the user cancelled it. */
  run: <T>(download: (onProgress: Progress) => Promise<T>) => Promise<{ result: T } | null>;
  dialog: ReactElement | null;
}

/** The dialog shown while the cloud copy is fetched, before something deletes it. */
export function useDownloadFirst(): DownloadFirst {
  const [shown, setShown] = useState<{ count: Count | null; cancel: () => void } | null>(null);

  function run<T>(download: (onProgress: Progress) => Promise<T>): Promise<{ result: T } | null> {
    const outcome = new Promise<{ result: T } | null>((resolve, reject) => {
      let cancelled = false;
      function cancel(): void {
        cancelled = true;
        resolve(null);
      }
      setShown({ count: null, cancel });
      download((done, total) => {
        if (cancelled) throw new Error('Cancelled');
        setShown({ count: { done, total }, cancel });
      }).then((result) => resolve({ result }), reject);
    });
    return outcome.finally(() => setShown(null));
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
