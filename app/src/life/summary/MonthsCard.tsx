import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthNumberOf } from '@core/days';
import type { ToldMemory } from '@core/story/story';
import { TONES, type Tone } from '@core/story/vocabulary';
import { t } from '@/strings';
import { formatMonthName } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { useJournalTheme } from '@/ui/theme';
import { RecapCard } from './RecapCard';

const TALLEST = 84;

/** How much was written in each month, and in what tone. */
export function MonthsCard({ memories }: { memories: readonly ToldMemory[] }): ReactElement {
  const { colors } = useJournalTheme();
  const paints: Record<Tone, string> = {
    bright: colors.flame,
    plain: colors.outlineVariant,
    heavy: colors.primary,
  };
  const months = Array.from({ length: 12 }, () => ({ bright: 0, plain: 0, heavy: 0 }));
  for (const { memory, tone } of memories) months[monthNumberOf(memory.date) - 1]![tone]++;
  const fullest = Math.max(...months.map(({ bright, plain, heavy }) => bright + plain + heavy));
  return (
    <RecapCard title={t('summary.feelings')}>
      <View style={styles.chart}>
        {months.map((counts, at) => {
          const month = formatMonthName(at + 1);
          return (
            <View
              key={at}
              accessible
              role="img"
              aria-label={t('summary.monthOfTones', { month, ...counts })}
              style={styles.month}>
              <View style={[styles.bar, { borderColor: colors.outline }]}>
                {TONES.map((tone) => (
                  <View
                    key={tone}
                    style={{
                      height: (TALLEST * counts[tone]) / fullest,
                      backgroundColor: paints[tone],
                    }}
                  />
                ))}
              </View>
              <Hint variant="labelSmall" maxFontSizeMultiplier={1.5} style={styles.initial}>
                {month[0]}
              </Hint>
            </View>
          );
        })}
      </View>
      <View style={styles.legend}>
        {TONES.map((tone) => (
          <View key={tone} style={styles.key}>
            <View style={[styles.swatch, { backgroundColor: paints[tone] }]} />
            <Hint>{t(`summary.tones.${tone}`)}</Hint>
          </View>
        ))}
      </View>
      <Hint variant="bodySmall">{t('summary.tonesHint')}</Hint>
    </RecapCard>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 4 },
  month: { flex: 1, minWidth: 0, gap: 2 },
  bar: { height: TALLEST + 1, justifyContent: 'flex-end', borderBottomWidth: 1 },
  initial: { textAlign: 'center' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12 },
});
