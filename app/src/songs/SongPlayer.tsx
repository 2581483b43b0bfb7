import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSession } from '@/journal/session';
import { currentJournal } from '@/journal/store';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { AudioPlayer } from '@/ui/media/AudioPlayer';
import { Notice } from '@/ui/Notice';
import { loadSong } from './songs';
import { useLoaded } from './useLoaded';

export function SongPlayer({ songId }: { songId: string }): ReactElement {
  const whole = useSession((session) => session.account?.musicSubscriber ?? false);
  const { value, error, retry } = useLoaded(`${songId} ${whole}`, () =>
    loadSong(currentJournal(), songId, whole),
  );
  if (error) {
    return (
      <Notice
        icon="music-note-off-outline"
        text={t('songs.unavailable', { cause: error })}
        actions={[{ label: t('common.tryAgain'), onPress: retry }]}
      />
    );
  }
  if (value?.id !== songId) {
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
