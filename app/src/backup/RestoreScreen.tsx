import { useEffect, useState, type ReactElement } from 'react';
import { useLatest } from '@/async/useLatest';
import { restore } from '@/journal/backup/cloudCopy';
import { useScope } from '@/journal/scope';
import { signOut } from '@/journal/session';
import { failedWith } from '@/platform/server/failure';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { describeError } from '@/ui/describeError';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { notifyError } from '@/ui/messages';
import { Screen } from '@/ui/Screen';
import { CountedProgress, type Count } from './CountedProgress';

const RETRY_MS = 15_000;

/** Holds a new phone until its first sync has ended, so that a failure never looks like a new account. */
export function RestoreScreen({ onDone }: { onDone: () => void }): ReactElement {
  const scope = useScope();
  const finish = useLatest(onDone);
  const [received, setReceived] = useState<Count | null>(null);
  const [error, setError] = useState<unknown>(null);
  const [isOff, setIsOff] = useState(false);

  // Clearing the error, or the news that backup is off, starts another try.
  useEffect(() => {
    if (isOff) return;
    if (error) {
      const timer = setTimeout(() => setError(null), RETRY_MS);
      return () => clearTimeout(timer);
    }
    restore(scope, (done, total) => setReceived({ done, total })).then(
      (outcome) => (outcome === 'backup-off' ? setIsOff(true) : finish()),
      setError,
    );
  }, [scope, error, isOff, finish]);

  const signedOut = failedWith(error, 'signedOut');
  const heading = t(received ? 'backup.restore.restoring' : 'backup.restore.looking');
  return (
    <Screen title={t('backup.restore.title')} leave="none" scroll>
      {isOff ? (
        <EmptyState title={t('backup.isOff.heading')} message={t('backup.isOff.message')}>
          <Button mode="contained" onPress={() => setIsOff(false)}>
            {t('backup.isOff.checkAgain')}
          </Button>
          <Button onPress={onDone}>{t('backup.isOff.setUp')}</Button>
        </EmptyState>
      ) : error ? (
        <EmptyState title={t('backup.restore.failed')} message={t('backup.restore.failedMessage')}>
          <ErrorText>{signedOut ? t('backup.restore.signedOut') : describeError(error)}</ErrorText>
          {!signedOut && (
            <Button mode="contained" onPress={() => setError(null)}>
              {t('common.tryAgain')}
            </Button>
          )}
          <Button onPress={() => signOut(scope).catch(notifyError)}>
            {t('backup.restore.signOut')}
          </Button>
        </EmptyState>
      ) : (
        <EmptyState title={heading} message={t('backup.restore.message')}>
          <CountedProgress label={heading} count={received} />
        </EmptyState>
      )}
    </Screen>
  );
}
