import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { isCaptured } from '@core/streaks';
import { useScoped } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { haptics } from '@/platform/display/haptics';
import { t } from '@/strings';
import { goTo, type CaptureMode } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { captureDraftsOf, useDraftsLoaded } from './captureDrafts';
import { MODE_ICONS, MODES } from './modes';
import { promptFor } from './prompts';

function ModeButton({ mode }: { mode: CaptureMode }): ReactElement {
  const { colors } = useJournalTheme();
  const label = t(`capture.modes.${mode}`);
  const open = (): void => {
    haptics.tap();
    goTo('Daily', mode === 'speak' ? { mode, atOnce: true } : { mode });
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.mode,
        { backgroundColor: colors.primary },
        pressed && styles.pressed,
      ]}
      onPress={open}>
      <Icon source={MODE_ICONS[mode]} size={28} color={colors.onPrimary} />
      <Text variant="titleMedium" style={{ color: colors.onPrimary }}>
        {label}
      </Text>
    </Pressable>
  );
}

function Status({ icon, text }: { icon: string; text: string }): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View style={styles.status}>
      <Icon source={icon} size={18} color={colors.onPrimaryContainer} />
      <Text variant="bodyMedium" style={[styles.statusText, { color: colors.onPrimaryContainer }]}>
        {text}
      </Text>
    </View>
  );
}

/** Today's prompt, and the three ways to answer it. */
export function PromptCard(): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const captured = useJournal((state) => isCaptured(state.overview, today));
  const loaded = useDraftsLoaded();
  const unsaved = useScoped(captureDraftsOf, (drafts) => MODES.find((mode) => drafts[mode]));
  return (
    <View style={[styles.card, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="labelLarge" style={{ color: colors.onSurfaceVariant }}>
        {t('capture.title')}
      </Text>
      <PixelText role="heading" aria-level={2} style={{ color: colors.onPrimaryContainer }}>
        {promptFor(today)}
      </PixelText>
      {captured && <Status icon="check-circle" text={t('capture.captured')} />}
      <View style={styles.modes}>
        {MODES.map((mode) => (
          <ModeButton key={mode} mode={mode} />
        ))}
      </View>
      {loaded && unsaved && (
        <Status icon={MODE_ICONS[unsaved]} text={t(`capture.unsaved.${unsaved}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 6, borderRadius: 18, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)' },
  modes: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
  mode: {
    flexGrow: 1,
    minWidth: '30%',
    minHeight: 74,
    padding: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
  },
  pressed: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flex: 1 },
});
