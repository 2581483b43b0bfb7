import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isCaptured, isStreakAtStake } from '@core/streaks';
import { useJournal } from '@/journal/store';
import { useEveningBefore, useToday } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { ignoreSecondTap } from '@/platform/display/quirks';
import { t } from '@/strings';
import { formatWeekday } from '@/ui/dates';
import { goTo, type CaptureMode } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { MODE_ICONS, MODES } from './modes';
import { questionNow } from './questions';

function ModeButton({ mode, folded }: { mode: CaptureMode; folded: boolean }): ReactElement {
  const { colors } = useJournalTheme();
  const label = t(`capture.modes.${mode}`);
  const open = (): void => {
    haptics.tap();
    ignoreSecondTap();
    goTo('Daily', mode === 'speak' ? { mode, atOnce: true } : { mode });
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.mode,
        folded ? styles.small : styles.large,
        { backgroundColor: colors.primary },
        pressed && styles.pressed,
      ]}
      onPress={open}>
      <Icon source={MODE_ICONS[mode]} size={folded ? 22 : 28} color={colors.onPrimary} />
      {!folded && (
        <Text variant="titleMedium" style={{ color: colors.onPrimary }}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

/** Today's question and the three ways to answer it. It folds to a line once today is captured. */
export function PromptCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const evening = useEveningBefore();
  const question = useJournal(({ overview }) =>
    isCaptured(overview, today) ? null : questionNow(today, evening, overview),
  );
  const atStake = useJournal(({ overview }) => evening && isStreakAtStake(overview, evening));
  const ink = { color: colors.onPrimaryContainer };
  return (
    <View testID="prompt-card" style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <View style={question ? styles.open : styles.folded}>
        {question ? (
          <View style={styles.open}>
            <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
              {t('capture.title')}
            </Text>
            <PixelText role="heading" aria-level={2} style={ink}>
              {question}
            </PixelText>
          </View>
        ) : (
          <PixelText role="heading" aria-level={2} size={23} style={[styles.captured, ink]}>
            {t('capture.captured')}
          </PixelText>
        )}
        <View style={[styles.modes, question ? styles.below : null]}>
          {MODES.map((mode) => (
            <ModeButton key={mode} mode={mode} folded={!question} />
          ))}
        </View>
      </View>
      {evening && atStake && (
        <Text variant="bodyMedium" style={ink}>
          {t('capture.day.stillOpen', { weekday: formatWeekday(evening) })}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 10, borderRadius: 18, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)' },
  open: { gap: 6 },
  folded: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  captured: { flexGrow: 1, flexBasis: 100, paddingLeft: 2 },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  below: { marginTop: 6 },
  mode: { alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
  large: { flexGrow: 1, minWidth: '30%', minHeight: 74, padding: 8 },
  small: { width: 48, height: 48 },
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
});
