import type { ReactElement } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { ChatPane } from '@/chat/ChatPane';
import { ChaptersPane } from '@/life/ChaptersPane';
import { PeoplePane } from '@/people/PeoplePane';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { goTo, type TabRoutes } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { TopTabs } from '@/ui/TopTabs';

const SECTIONS = (['life', 'people', 'chat'] as const).map((key) => ({
  key,
  label: t(`common.sections.${key}`),
}));

export function MyLifeScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Life'>): ReactElement {
  const { section, year } = route.params;
  return (
    <Screen
      title={t('common.tabs.Life')}
      leave="none"
      actions={
        <Button mode="contained" icon="play" onPress={() => goTo('Play')}>
          {t('common.playMyLife')}
        </Button>
      }>
      <TopTabs
        tabs={SECTIONS}
        selected={section}
        onSelect={(next) =>
          navigation.setParams({ section: next, year: next === 'people' ? undefined : year })
        }>
        {section === 'life' && <ChaptersPane year={year} />}
        {section === 'people' && <PeoplePane />}
        {section === 'chat' && <ChatPane year={year} />}
      </TopTabs>
    </Screen>
  );
}
