import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useLoaded } from '@/async/useLoaded';
import { useAccount } from '@/journal/account';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { describeError } from '@/ui/describeError';
import { Hint } from '@/ui/Hint';
import { AudioPlayer } from '@/ui/media/AudioPlayer';
import { Notice } from '@/ui/Notice';
import { loadSong } from './songs';

export function SongPlayer({ songId }: { songId: string }): ReactElement {
  const scope = useScope();
  const whole = useAccount((account) => account.musicSubscriber);
  const { value, error, retry } = useLoaded(`${songId} ${whole}`, () =>
    loadSong(scope, songId, whole),
  );
  if (error) {
    return (
      <Notice
        icon="music-note-off-outline"
        text={t('songs.unavailable', { cause: describeError(error) })}
        actions={[{ label: t('common.tryAgain'), onPress: retry }]}
      />
    );
  }
  if (!value) {
    return <ActivityIndicator aria-label={t('songs.loading')} style={styles.waiting} />;
  }
  const { uri, title, artist, isWhole } = value;
  return (
    <View style={styles.song}>
      <AudioPlayer key={uri} uri={uri} label={title} />
      <Hint>{isWhole ? artist : t('songs.previewOnly', { artist })}</Hint>
    </View>
  );
}

const styles = StyleSheet.create({ song: { gap: 4 }, waiting: { height: 96 } });
