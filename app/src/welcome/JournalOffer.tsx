import type { ReactElement } from 'react';
import { chooseJournal, useSession } from '@/journal/session';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorText } from '@/ui/ErrorText';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';

/** For a contact that returns under a new account, after a deletion or a server reset. */
export function JournalOffer(): ReactElement | null {
  const offer = useSession((session) => session.offer);
  const choose = useAction(chooseJournal);
  if (!offer) return null;
  const { account, journalId } = offer;
  // A server that has gone back in time may return the very account that this journal began under.
  const freshId = (): string => (journalId === account.id ? newId() : account.id);
  return (
    <Screen title={t('welcome.offer.title')} leave="none" scroll>
      <EmptyState
        title={t('welcome.offer.heading')}
        message={t('welcome.offer.message', { contact: account.contact })}>
        <Button mode="contained" onPress={() => choose.run(account, journalId)}>
          {t('welcome.offer.keep')}
        </Button>
        <Button onPress={() => choose.run(account, freshId())}>{t('welcome.offer.fresh')}</Button>
        <ErrorText>{choose.error}</ErrorText>
      </EmptyState>
    </Screen>
  );
}
