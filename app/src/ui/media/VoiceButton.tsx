import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Icon } from 'react-native-paper';
import type { MediaRef } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { locateMedia } from '@/journal/locateMedia';
import { useScope } from '@/journal/scope';
import { useAudioPlayback } from '@/platform/playback/useAudioPlayback';
import { t } from '@/strings';
import { formatDuration } from '../dates';
import { notify, notifyError } from '../messages';
import { useJournalTheme } from '../theme';

interface FaceProps {
  playing?: boolean;
  position?: number;
  onPress: () => void;
}

function Face({ playing = false, position = 0, onPress }: FaceProps): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Pressable
      role="button"
      aria-label={t(playing ? 'home.card.pauseVoice' : 'home.card.playVoice')}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.primary },
        pressed && styles.pressed,
      ]}
      onPress={onPress}>
      <Icon
        source={playing ? 'pause' : 'play'}
        size={position ? 20 : 28}
        color={colors.onPrimary}
      />
      {position > 0 && (
        <Text allowFontScaling={false} style={[styles.time, { color: colors.onPrimary }]}>
          {formatDuration(position)}
        </Text>
      )}
    </Pressable>
  );
}

function Playing({ uri }: { uri: string }): ReactElement {
  const { playing, failed, position, play, pause } = useAudioPlayback(uri, useIsFocused());
  const start = useLatest(() => {
    play().catch(notifyError);
  });
  useEffect(() => start(), [start]);
  useEffect(() => {
    if (failed) notify(t('memories.media.unreadable.audio'));
  }, [failed]);
  return <Face playing={playing} position={position} onPress={playing ? pause : start} />;
}

/** Plays a voice from its card. It has no player until it is tapped, so a list of them costs none. */
export function VoiceButton({ voice }: { voice: MediaRef }): ReactElement {
  const scope = useScope();
  const [uri, setUri] = useState<string>();
  async function find(): Promise<void> {
    const { uri: found, problem } = await locateMedia(scope, voice);
    if (!problem) return setUri(found);
    notify(t(problem === 'offline' ? 'common.offline' : 'memories.media.missing.audio'));
  }
  return uri ? <Playing uri={uri} /> : <Face onPress={() => void find().catch(notifyError)} />;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    borderRadius: '50%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  time: { fontSize: 11, lineHeight: 12, fontWeight: '600', fontVariant: ['tabular-nums'] },
  pressed: { opacity: 0.7 },
});
