import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { wordsOf } from '@core/memories';
import type { Memory } from '@core/records';
import { excerptAround, highlight } from '@core/search';
import { formatDay } from '@/ui/dates';
import { goTo } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  memory: Memory;
  terms: readonly string[];
}

export const ResultCard = memo(function ResultCard({ memory, terms }: Props): ReactElement {
  const { colors, fonts } = useJournalTheme();
  const ink = { color: colors.onSurface };
  const mark = [
    styles.mark,
    { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
  ];
  const withMarks = (whole: string): ReactNode =>
    highlight(excerptAround(whole, terms), terms).map(({ text, marked }, at) =>
      marked ? (
        <Text key={at} testID="highlight" style={mark}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
  const words = wordsOf(memory);
  return (
    <PillCard
      pill={formatDay(memory.date)}
      tint={memory.capsule ? 'amberTint' : undefined}
      testID="memory-card"
      onPress={() => goTo('Memory', { id: memory.id })}>
      {memory.title ? (
        <Text style={[fonts.titleMedium, ink]}>{withMarks(memory.title)}</Text>
      ) : null}
      {words ? <Text style={[fonts.bodyLarge, ink]}>{withMarks(words)}</Text> : null}
    </PillCard>
  );
});

const styles = StyleSheet.create({ mark: { fontWeight: '700' } });
