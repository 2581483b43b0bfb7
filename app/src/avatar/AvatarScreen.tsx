import { useRef, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { yearOf } from '@core/days';
import { placeIn } from '@core/homes';
import { STARTING_PLACE } from '@core/looks';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { confirm } from '@/ui/messages';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { TopTabs } from '@/ui/TopTabs';
import { useAction } from '@/ui/useAction';
import { YearField } from '@/ui/YearField';
import { randomLook } from '@/world/figures/randomLook';
import { ChoicePage } from './ChoicePage';
import {
  applied,
  createDraft,
  useChangeDraft,
  useDraftAvatar,
  useHasChanges,
  type Draft,
} from './draft';
import { HatChoices } from './HatChoices';
import { LOOK_TABS, PartChoices, type LookTab } from './PartChoices';
import { useBirthYear } from './useBirthYear';
import { WalkingPreview } from './WalkingPreview';

const TABS = [...LOOK_TABS, 'hat' as const].map((key) => ({ key, label: t(`avatar.tabs.${key}`) }));

function DraftPart({ draft, tab }: { draft: Draft; tab: LookTab }): ReactElement {
  const { look } = useDraftAvatar(draft);
  const change = useChangeDraft(draft);
  return (
    <PartChoices
      tab={tab}
      look={look}
      onChange={(next) => change((avatar) => ({ ...avatar, look: next }))}
    />
  );
}

function AskBeforeDiscarding({ draft, saved }: { draft: Draft; saved: RefObject<boolean> }): null {
  const navigation = useNavigation();
  usePreventRemove(useHasChanges(draft), async ({ data }) => {
    const question = {
      title: t('avatar.discardTitle'),
      action: t('avatar.discard'),
      destructive: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return null;
}

export function AvatarScreen({ onboarding = false }: { onboarding?: boolean }): ReactElement {
  const { journal } = useScope();
  const thisYear = yearOf(useToday());
  const homes = useJournal((state) => state.homes);
  const [draft] = useState(createDraft);
  const [tab, setTab] = useState<LookTab | 'hat'>('body');
  const [hatYear, setHatYear] = useState(thisYear);
  const year = tab === 'hat' ? hatYear : thisYear;

  const change = useChangeDraft(draft);
  const born = useBirthYear(draft, thisYear);
  const [saveTried, setSaveTried] = useState(false);
  const saved = useRef(false);
  const save = useAction(async () => {
    setSaveTried(true);
    if (born.error) return setTab('body');
    await journal.update('avatar', 'avatar', (stored) => applied(draft.getState(), stored));
    saved.current = true;
    if (!onboarding) goBack();
  });

  return (
    <Screen
      title={t('avatar.title')}
      leave={onboarding ? 'none' : 'back'}
      actions={
        <Button mode="contained" onPress={() => save.run()}>
          {t('common.save')}
        </Button>
      }>
      {!onboarding && <AskBeforeDiscarding draft={draft} saved={saved} />}
      {save.error && (
        <View style={styles.error}>
          <ErrorText>{save.error}</ErrorText>
        </View>
      )}
      <View style={styles.preview}>
        <WalkingPreview
          draft={draft}
          year={year}
          hatless={tab === 'hair'}
          place={homes ? placeIn(homes, year) : STARTING_PLACE}
        />
        <Button
          mode="elevated"
          icon="dice-5-outline"
          compact
          style={styles.shuffle}
          onPress={() => change((avatar) => ({ ...avatar, look: randomLook(Math.random) }))}>
          {t('avatar.shuffle')}
        </Button>
      </View>
      <TopTabs scrollable tabs={TABS} selected={tab} onSelect={setTab}>
        <ChoicePage>
          {tab === 'hat' ? (
            <HatChoices draft={draft} year={year} thisYear={thisYear} onYear={setHatYear} />
          ) : (
            <DraftPart draft={draft} tab={tab} />
          )}
          {tab === 'body' && (
            <>
              <YearField label={t('people.born')} saveTried={saveTried} {...born} />
              <Hint variant="bodySmall">{t('avatar.bornHint')}</Hint>
            </>
          )}
        </ChoicePage>
      </TopTabs>
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { padding: 16 },
  preview: { overflow: 'hidden' },
  shuffle: { position: 'absolute', right: 8, bottom: 8, paddingHorizontal: 4 },
});
