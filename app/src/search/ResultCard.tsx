import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { wordsOf } from '@core/memories';
import type { Memory } from '@core/records';
import { excerptAround, highlight } from '@core/search';
import { CardWords } from '@/ui/CardWords';
import { formatDay } from '@/ui/dates';
import { MemoryCard } from '@/ui/MemoryCard';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  memory: Memory;
  terms: readonly string[];
}

export const ResultCard = memo(function ResultCard({ memory, terms }: Props): ReactElement {
  const { colors } = useJournalTheme();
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
  const { question, title } = memory;
  const words = wordsOf(memory);
  return (
    <MemoryCard memory={memory} pill={formatDay(memory.date)}>
      <CardWords
        isWhole
        question={question && withMarks(question)}
        title={title && withMarks(title)}
        words={words && withMarks(words)}
      />
    </MemoryCard>
  );
});

const styles = StyleSheet.create({ mark: { fontWeight: '700' } });
