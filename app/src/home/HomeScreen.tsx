import { useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { yearOf } from '@core/days';
import '@/capture/preload';
import { FriendsButton } from '@/friends/FriendsButton';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { formatWeekday } from '@/ui/dates';
import { IconAction } from '@/ui/IconAction';
import { goTo } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { YearPicker } from '@/ui/YearPicker';
import { RecentList } from './RecentList';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const years = useJournal(
    useShallow(({ overview }) => [...new Set([...overview.months.keys()].map(yearOf))]),
  );
  const [jumpedTo, setJumpedTo] = useState<number | null>(null);
  return (
    <Screen
      title={formatWeekday(today)}
      leave="none"
      actions={
        <>
          {(years.length > 1 || jumpedTo !== null) && (
            <IconAction
              icon={jumpedTo === null ? 'calendar-search' : 'calendar-today'}
              label={t(jumpedTo === null ? 'home.jump' : 'home.backToToday')}
              onPress={() => setJumpedTo(jumpedTo === null ? years.at(-1)! : null)}
            />
          )}
          <IconAction icon="magnify" label={t('home.search')} onPress={() => goTo('Search')} />
          <FriendsButton />
        </>
      }>
      {jumpedTo !== null && <YearPicker years={years} selected={jumpedTo} onSelect={setJumpedTo} />}
      <RecentList key={jumpedTo} year={jumpedTo} />
    </Screen>
  );
}
