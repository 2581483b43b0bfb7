import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { countMemoryDays, rankFor } from '@core/streaks';
import { lastSaveOf } from '@/capture/lastSave';
import { useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useStreak } from '@/journal/useStreak';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';

const TICK_UP = {
  animationName: css.keyframes({
    '0%': { transform: [{ scale: 1 }] },
    '55%': { transform: [{ scale: 1.22 }] },
    '100%': { transform: [{ scale: 1 }] },
  }),
  animationDuration: 600,
};

function Chip({
  icon,
  colour,
  label,
  testID,
}: {
  icon: string;
  colour: string;
  label: string;
  testID?: string;
}): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('home.achievementsHint')}
      style={({ pressed }) => [
        styles.chip,
        { backgroundColor: colors.amberTint },
        pressed && styles.pressed,
      ]}
      onPress={() => goTo('Achievements')}>
      <Icon source={icon} size={20} color={colour} />
      <Text variant="titleSmall" testID={testID}>
        {label}
      </Text>
    </Pressable>
  );
}

/** The streak and the rank. */
export function Progress(): ReactElement {
  const { colors } = useJournalTheme();
  const streak = useStreak();
  const rank = useJournal(({ overview }) => rankFor(countMemoryDays(overview)));
  const [atLaunch] = useState(streak);
  // Nothing bounces for a heavy memory.
  const mayCheer = useScoped(
    lastSaveOf,
    ({ memory, tone }) => !!memory && !!tone && tone !== 'heavy',
  );
  const ticks = !useReducedMotion() && mayCheer && streak !== atLaunch;
  return (
    <View style={styles.row}>
      <Animated.View style={ticks && TICK_UP}>
        <Chip
          icon="fire"
          colour={colors.flame}
          label={t('home.streak', { days: streak })}
          testID="streak"
        />
      </Animated.View>
      <Chip icon="compass" colour={colors.secondary} label={t(`common.ranks.${rank.id}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 14,
    borderRadius: 12,
  },
  pressed: { opacity: 0.7 },
});
