import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateTime } from 'luxon';
import { clockFaceOf, readClockFace, type ClockFace } from '@core/reminders';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { ChipChoice } from '@/ui/Chip';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';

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
        <ChipChoice
          label={t('reminders.half')}
          ids={['am', 'pm'] as const}
          chosen={face.half}
          nameOf={(half) => t(`reminders.${half}`)}
          onChoose={(half) => change({ half })}
        />
      )}
      <ErrorText>{refused ? t('reminders.badTime') : null}</ErrorText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  part: { flex: 1 },
});
