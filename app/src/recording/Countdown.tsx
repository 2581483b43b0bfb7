import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { LIMITS } from '@core/limits';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import type { Progress } from './runRecording';

const STEPS = LIMITS.dailySeconds;

interface Props {
  progress: Progress;
  size: number;
  /** Shown until it records. */
  icon: string;
  overVideo?: boolean;
  disabled?: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function describeProgress({ phase, seconds }: Progress): string {
  if (phase === 'idle') return t('capture.ready', { seconds: STEPS });
  if (phase === 'recording') return t('capture.secondsLeft', { count: STEPS - seconds });
  return t(`capture.${phase}`);
}

/** The record button, in a ring of blocks that light one a second. */
export function Countdown({
  progress: { phase, seconds },
  size,
  icon,
  overVideo = false,
  disabled = false,
  onStart,
  onStop,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const block = Math.round(size / 13.5);
  const radius = (size - block) / 2;
  const button = Math.round(size * 0.63);
  const [lit, unlit] = overVideo
    ? [colors.onScene, colors.outline]
    : [colors.primary, colors.outlineVariant];
  const waiting = disabled || phase === 'starting' || phase === 'finishing';
  return (
    <View testID="countdown" style={[styles.centre, { width: size, height: size }]}>
      {Array.from({ length: STEPS }, (_, step) => (
        <View
          key={step}
          style={{
            position: 'absolute',
            left: Math.round(radius * (1 + Math.sin((step * 2 * Math.PI) / STEPS))),
            top: Math.round(radius * (1 - Math.cos((step * 2 * Math.PI) / STEPS))),
            width: block,
            height: block,
            backgroundColor: step < seconds ? lit : unlit,
          }}
        />
      ))}
      <Pressable
        role="button"
        aria-label={t(phase === 'idle' || phase === 'starting' ? 'capture.record' : 'capture.stop')}
        // The second half of a double tap must not end it.
        disabled={waiting || (phase === 'recording' && seconds === 0)}
        style={({ pressed }) => [
          styles.centre,
          { width: button, height: button, borderRadius: button / 2 },
          { backgroundColor: colors.recording, opacity: pressed || waiting ? 0.7 : 1 },
        ]}
        onPress={phase === 'idle' ? onStart : onStop}>
        <Icon
          source={phase === 'idle' ? icon : 'stop'}
          size={button / 2}
          color={colors.onRecording}
        />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
