import type { ReactElement } from 'react';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { goTo } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';

/** Stays on Home for as long as an opened letter is unread. It gives away none of its words. */
export function useLetterOffer(): ReactElement | null {
  const capsules = useJournal(({ overview }) => overview.capsules);
  const [first, ...others] = capsules.filter(({ sealed, read }) => !sealed && !read);
  if (!first) return null;
  const all = { label: t('capsules.list.all'), onPress: () => goTo('Capsules') };
  if (others.length > 0) {
    const text = t('capsules.waitingMany', { count: others.length + 1 });
    return <Notice icon="email-multiple-outline" text={text} actions={[all]} />;
  }
  return (
    <Notice
      icon="email-open-outline"
      text={t('capsules.waiting', { date: formatDay(first.writtenOn) })}
      actions={[
        all,
        { label: t('capsules.read'), onPress: () => goTo('Memory', { id: first.id }) },
      ]}
    />
  );
}
