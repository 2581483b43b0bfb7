import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useRoute } from '@react-navigation/native';
import { toDay, yearOf } from '@core/days';
import { directionOf } from '@core/text';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { goTo, goToLife, type ScreenProps } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { Screen } from '@/ui/Screen';
import { UserText } from '@/ui/UserText';
import { CompanyCard } from './CompanyCard';
import { HeadlineDialog } from './HeadlineDialog';
import { LineRow } from './LineRow';
import { MonthsCard } from './MonthsCard';
import { RecapCard } from './RecapCard';
import { describeHome } from './recapWords';
import { useRecap, type YearRecap } from './useRecap';

/** Fewer memories make no chart. */
const FEWEST_CHARTED = 12;

function Heading({ recap: { title, headline, facts } }: { recap: YearRecap }): ReactElement {
  const { params } = useRoute<ScreenProps<'Recap'>['route']>();
  const [editing, setEditing] = useState(!!params.editing);
  const home = describeHome(facts);
  const count = t('common.memories', { count: facts.memories.length });
  return (
    <View>
      <View style={styles.heading}>
        <PixelText
          role="heading"
          size={32}
          style={[styles.headline, directionOf(headline ?? '') === 'rtl' && styles.rtl]}>
          {headline ?? title}
        </PixelText>
        <IconAction
          icon="pencil-outline"
          label={t('summary.headline.edit')}
          onPress={() => setEditing(true)}
        />
      </View>
      {facts.memories.length > 0 && count !== headline && <Hint>{count}</Hint>}
      {home && <Hint>{home}</Hint>}
      {editing && <HeadlineDialog year={facts.year} onClose={() => setEditing(false)} />}
    </View>
  );
}

function Unwritten({ year }: { year: number }): ReactElement {
  const today = useToday();
  const date = year < yearOf(today) ? toDay(year, 1, 1) : today;
  return (
    <EmptyState title={t('summary.emptyTitle')} message={t('summary.emptyMessage', { year })}>
      <Button mode="contained" icon="pencil" onPress={() => goTo('Write', { date })}>
        {t('summary.write')}
      </Button>
    </EmptyState>
  );
}

function Cards({ recap }: { recap: YearRecap }): ReactElement {
  const { facts, lines, aiText } = recap;
  const { year, memories, company } = facts;
  return (
    <>
      <Heading recap={recap} />
      {aiText && (
        <RecapCard>
          <UserText variant="bodyLarge">{aiText}</UserText>
          <Hint variant="bodySmall">{t('summary.byAi')}</Hint>
        </RecapCard>
      )}
      {lines.length === 0 ? (
        <Unwritten year={year} />
      ) : (
        <RecapCard title={t('summary.happened')}>
          {lines.map((words, at) => (
            <LineRow key={words.key} line={facts.lines[at]!} words={words} />
          ))}
        </RecapCard>
      )}
      {company.length > 0 && <CompanyCard recap={facts} />}
      {memories.length >= FEWEST_CHARTED && <MonthsCard memories={memories} />}
      {lines.length > 0 && (
        <View style={styles.actions}>
          <Button mode="contained" icon="play" onPress={() => goTo('PlayList', { year })}>
            {t('summary.play', { year })}
          </Button>
          <Button mode="contained-tonal" icon="chat-outline" onPress={() => goToLife('chat', year)}>
            {t('summary.chat', { year })}
          </Button>
        </View>
      )}
    </>
  );
}

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactElement {
  const { year } = route.params;
  const recap = useRecap(year, { viewed: true });
  return (
    <Screen scroll title={t('summary.screen', { year })}>
      {recap ? <Cards recap={recap} /> : <ActivityIndicator aria-label={t('summary.reading')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  headline: { flex: 1, minWidth: 0 },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
