import type { ReactElement } from 'react';
import { useLoaded } from '@/async/useLoaded';
import { erasuresOf } from '@/journal/earlierJournals';
import { earlierJournalIds } from '@/journal/journalOwners';
import { useScope, useScoped } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { OptionRow } from '@/ui/OptionRow';

export function JournalsRow(): ReactElement | null {
  const { account } = useScope();
  const version = String(useScoped(erasuresOf));
  const ids = useLoaded('journals', () => earlierJournalIds(account.getState()), { version }).value;
  if (!ids?.length) return null;
  return (
    <OptionRow
      title={t('journals.title')}
      description={t('journals.hint', { count: ids.length })}
      icon="chevron-right"
      onPress={() => goTo('Journals')}
    />
  );
}
