import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { useLatest } from '@/async/useLatest';
import { useAudioPlayback } from '@/platform/playback/useAudioPlayback';
import { t } from '@/strings';
import { formatDuration } from '../dates';
import { ErrorText } from '../ErrorText';
import { Hint } from '../Hint';
import { IconAction } from '../IconAction';
import { notifyError } from '../messages';
import { useJournalTheme } from '../theme';

interface Props {
  uri: string;
  /** What it is, such as a song's title. The button is "Play <label>". */
  label: string;
  /** Shown where the file does not give its own length. */
  durationSec?: number | null;
  autoPlay?: boolean;
}

export function AudioPlayer({ uri, label, durationSec, autoPlay = false }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { playing, failed, position, duration, play, pause } = useAudioPlayback(
    uri,
    useIsFocused(),
  );
  const start = (): void => void play().catch(notifyError);
  const startAtOnce = useLatest(start);
  useEffect(() => {
    if (autoPlay) startAtOnce();
  }, [autoPlay, uri, startAtOnce]);
  const length = duration || durationSec || 0;
  const percent = length ? Math.min(100, (position * 100) / length) : 0;
  const times = length ? [position, length] : [position];
  return (
    <View testID="audio-player" style={[styles.player, { backgroundColor: colors.surfaceVariant }]}>
      <IconAction
        mode="contained"
        icon={playing ? 'pause' : 'play'}
        label={t(playing ? 'memories.media.pause' : 'memories.media.play', { label })}
        disabled={failed}
        iconColor={colors.onPrimary}
        containerColor={colors.primary}
        onPress={playing ? pause : start}
      />
      <View style={styles.details}>
        <View style={styles.labels}>
          <Text variant="titleSmall" numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Hint>{times.map(formatDuration).join(' / ')}</Hint>
        </View>
        <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
          <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
        <ErrorText>{failed ? t('memories.media.unreadable.audio') : null}</ErrorText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, borderRadius: 12 },
  details: { flex: 1, gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  track: { height: 4, borderRadius: 2 },
});
