import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { needsItsQuestion, type RecapLine } from '@core/recap/recap';
import { t } from '@/strings';
import { formatShortDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { drawFace } from '@/world/motifs/signpost';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import type { LineWords } from './recapWords';

export function LineRow({
  line: { told, thread },
  words,
}: {
  line: RecapLine;
  words: LineWords;
}): ReactElement {
  const { colors } = useJournalTheme();
  const { memory } = told;
  const { motif, tone } = words;
  const hasPhoto = memory.mediaRefs.some(({ type }) => type === 'photo');
  const kind = memory.kind === 'text' && hasPhoto ? 'photo' : memory.kind;
  const face = useMemo(
    () => drawFace({ kind, motif, quiet: tone === 'heavy' }),
    [kind, motif, tone],
  );
  return (
    <Pressable
      role="button"
      testID="recap-line"
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={() => goTo('Memory', { id: memory.id })}>
      <View
        style={[
          styles.emblem,
          { backgroundColor: tone === 'heavy' ? colors.surfaceVariant : colors.amberTint },
        ]}>
        <Picture pixels={face} scale={nearestScale(2)} />
      </View>
      <View style={styles.words}>
        <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
          {words.when}
        </Text>
        {!thread && needsItsQuestion(told) && <Hint>{memory.question}</Hint>}
        <UserText variant="bodyLarge">{words.text}</UserText>
        {thread && (
          <View style={[styles.peak, { borderColor: colors.primary }]}>
            <Hint variant="labelMedium">{formatShortDay(memory.date)}</Hint>
            <UserText variant="bodyMedium">
              {t('common.quoted', { text: thread.sentence })}
            </UserText>
          </View>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 6 },
  pressed: { opacity: 0.6 },
  emblem: { padding: 5, borderRadius: 12 },
  words: { flex: 1, minWidth: 0 },
  peak: { marginTop: 6, paddingLeft: 10, borderLeftWidth: 3 },
});
