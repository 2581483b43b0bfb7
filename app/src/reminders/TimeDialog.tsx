import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { Icon, Text } from 'react-native-paper';
import { clockFaceOf, readClockFace, type ClockFace } from '@core/reminders';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { useJournalTheme } from '@/ui/theme';

/** `HH:mm` as the device's locale writes it. */
export const formatTime = (time: string): string =>
  DateTime.fromISO(time, { zone: 'utc' }).toLocaleString(DateTime.TIME_SIMPLE);

const uses24Hours = (): boolean => formatTime('13:00').includes('13');

interface Props {
  /** `HH:mm`. */
  time: string;
  /** Null where it was cancelled. */
  onDone: (time: string | null) => void;
}

/** The date library's time picker rewrites each digit as it is typed, so this takes them as text. */
export function TimeDialog({ time, onDone }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const [face, setFace] = useState(() => clockFaceOf(time, uses24Hours()));
  const [refused, setRefused] = useState(false);
  function change(part: Partial<ClockFace>): void {
    setFace({ ...face, ...part });
    setRefused(false);
  }
  function confirm(): void {
    const typed = readClockFace(face);
    if (typed) onDone(typed);
    else setRefused(true);
  }
  return (
    <Sheet
      title={t('reminders.time')}
      onDismiss={() => onDone(null)}
      actions={
        <>
          <Button onPress={() => onDone(null)}>{t('common.cancel')}</Button>
          <Button onPress={confirm}>{t('common.ok')}</Button>
        </>
      }>
      <View style={styles.row}>
        {(['hour', 'minute'] as const).map((part) => (
          <Field
            key={part}
            selectTextOnFocus
            label={t(`reminders.${part}`)}
            value={face[part]}
            maxLength={2}
            keyboardType="number-pad"
            containerStyle={styles.part}
            onChangeText={(digits) => change({ [part]: digits })}
            onSubmitEditing={confirm}
          />
        ))}
      </View>
      {face.half && (
        <View role="radiogroup" aria-label={t('reminders.half')} style={styles.row}>
          {(['am', 'pm'] as const).map((half) => (
            <Pressable
              key={half}
              role="radio"
              aria-checked={half === face.half}
              style={({ pressed }) => [styles.part, styles.half, pressed && styles.pressed]}
              onPress={() => change({ half })}>
              <Icon
                source={half === face.half ? 'radiobox-marked' : 'radiobox-blank'}
                size={24}
                color={colors.primary}
              />
              <Text variant="bodyLarge">{t(`reminders.${half}`)}</Text>
            </Pressable>
          ))}
        </View>
      )}
      <ErrorText>{refused ? t('reminders.badTime') : null}</ErrorText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  part: { flex: 1 },
  half: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  pressed: { opacity: 0.7 },
});
