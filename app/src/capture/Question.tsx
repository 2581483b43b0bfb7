import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@core/days';
import { useScope } from '@/journal/scope';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatWeekday } from '@/ui/dates';
import { PixelText } from '@/ui/PixelText';
import { questionAfter, questionFor } from './questions';

interface Props {
  question: string | null;
  date: Day;
  onChange: (question: string | null) => void;
}

/** The question that will be kept with the memory. One tap gives another, or none. */
export function Question({ question, date, onChange }: Props): ReactElement {
  const scope = useScope();
  const isToday = date === useToday();
  const [putAside, setPutAside] = useState<string | null>(null);
  // The field below is ready a frame sooner without the buttons.
  const hasButtons = useDeferredValue(true, false);
  const open = isToday
    ? t('capture.question.open')
    : t('capture.question.openFor', { weekday: formatWeekday(date) });
  function next(): void {
    if (question) return onChange(questionAfter(question));
    onChange(putAside ?? questionFor(date, scope.contents.getState().overview));
  }
  function drop(): void {
    setPutAside(question);
    onChange(null);
  }
  return (
    <View style={styles.question}>
      <PixelText role="heading" aria-level={2} aria-live="polite" style={styles.heading}>
        {question ?? open}
      </PixelText>
      <View style={styles.actions}>
        {hasButtons && (
          <Button onPress={next}>
            {t(question ? 'capture.question.another' : 'capture.question.ask')}
          </Button>
        )}
        {hasButtons && question && <Button onPress={drop}>{t('capture.question.none')}</Button>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { marginBottom: -14 },
  heading: { textAlign: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', minHeight: 44 },
});
