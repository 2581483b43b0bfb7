import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { STEPS, type Step } from './progress';

export interface StepProps {
  /** Goes to a step, or with null to the end. */
  turnTo: (step: Step | null) => void;
}

interface Props extends StepProps {
  step: Step;
  /** With nothing entered, the way on is called Skip. */
  isEmpty: boolean;
  /** Saves what the step holds, and answers whether it may be left. */
  settle: () => Promise<boolean>;
  children: ReactNode;
}

export function StepFrame({ step, isEmpty, settle, turnTo, children }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const at = STEPS.indexOf(step);
  const later = STEPS[at + 1] ?? null;
  const turn = useAction(async (to: Step | null) => {
    if (await settle()) turnTo(to);
  });
  return (
    <Screen
      title={t('past.title')}
      leave="close"
      actions={
        <Button mode={isEmpty && later ? 'text' : 'contained'} onPress={() => void turn.run(later)}>
          {t(!later ? 'past.play' : isEmpty ? 'past.skip' : 'past.next')}
        </Button>
      }>
      <View style={styles.steps}>
        {STEPS.map((one, index) => (
          <Pressable
            key={one}
            role="button"
            aria-current={one === step}
            accessibilityState={{ selected: one === step }}
            style={({ pressed }) => [
              styles.step,
              { borderColor: index <= at ? colors.primary : colors.outlineVariant },
              pressed && { backgroundColor: colors.surfaceVariant },
            ]}
            onPress={() => void turn.run(one)}>
            <Text variant="labelLarge" style={one === step && { color: colors.primary }}>
              {t(`past.${one}.step`)}
            </Text>
          </Pressable>
        ))}
      </View>
      {turn.error && (
        <View style={styles.failure}>
          <ErrorText>{turn.error}</ErrorText>
        </View>
      )}
      {children}
    </Screen>
  );
}

export function StepHeading({ step }: { step: Step }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="titleLarge">
        {t(`past.${step}.question`)}
      </Text>
      <Hint>{t(`past.${step}.hint`)}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 4 },
  step: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
  },
  failure: { paddingHorizontal: 16, paddingVertical: 8 },
  heading: { gap: 2 },
});
