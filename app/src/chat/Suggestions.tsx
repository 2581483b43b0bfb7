import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { recapOf } from '@core/recap/recap';
import { useJournal } from '@/journal/store';
import { useYearStory } from '@/journal/yearStory';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { suggestedQuestions } from './recapReplies';

interface Props {
  year: number;
  asked: readonly string[];
  onAsk: (question: string) => void;
}

export function Suggestions({ year, asked, onAsk }: Props): ReactElement | null {
  const story = useYearStory(year);
  const people = useJournal((state) => state.people);
  const questions = useMemo(
    () => (story ? suggestedQuestions(recapOf(story, { people, homes: null })) : []),
    [story, people],
  ).filter((question) => !asked.includes(question));
  if (questions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('chat.suggestions')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.questions}>
      {questions.map((question) => (
        <Button key={question} mode="outlined" compact onPress={() => onAsk(question)}>
          {question}
        </Button>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -12 },
  questions: { paddingHorizontal: 12, gap: 8 },
});
