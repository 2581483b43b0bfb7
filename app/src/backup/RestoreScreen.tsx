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

  // Clearing the error starts another try.
  useEffect(() => {
    if (error) {
      const timer = setTimeout(() => setError(null), RETRY_MS);
      return () => clearTimeout(timer);
    }
    restore(scope, (done, total) => setReceived({ done, total })).then(finish, setError);
  }, [scope, error, finish]);

  const signedOut = failedWith(error, 'signedOut');
  const heading = t(received ? 'backup.restore.restoring' : 'backup.restore.looking');
  return (
    <Screen title={t('backup.restore.title')} leave="none" scroll>
      {error ? (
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
