import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { t } from '@/strings';
import type { CaptureMode } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { MODE_ICONS, MODES, captureBy } from './modes';

/** Paper's segmented buttons are lower than a thumb needs, and slow Type's opening. */
export const ModeSwitch = memo(function ModeSwitch({
  current,
  locked,
}: {
  current: CaptureMode;
  locked: boolean;
}): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View role="tablist" style={[styles.row, { borderColor: colors.outline }]}>
      {MODES.map((mode) => (
        <Pressable
          key={mode}
          role="tab"
          aria-label={t(`capture.modes.${mode}`)}
          disabled={locked}
          aria-selected={mode === current}
          style={({ pressed }) => [
            styles.segment,
            pressed && { backgroundColor: colors.surfaceVariant },
            mode === current && { backgroundColor: colors.secondaryContainer },
          ]}
          onPress={() => captureBy(mode)}>
          <Icon source={MODE_ICONS[mode]} size={18} color={colors.onSurface} />
          <Text variant="labelLarge">{t(`capture.modes.${mode}`)}</Text>
        </Pressable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderWidth: 1, borderRadius: 23, overflow: 'hidden' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 44,
  },
});
