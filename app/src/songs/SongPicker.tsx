import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text } from 'react-native-paper';
import { LONGEST_SONG_QUERY, type Song } from '@core/api/songs';
import { useLatest } from '@/async/useLatest';
import { useLoaded } from '@/async/useLoaded';
import { useScope } from '@/journal/scope';
import { useAudioPlayback } from '@/platform/playback/useAudioPlayback';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { describeError } from '@/ui/describeError';
import { ErrorText } from '@/ui/ErrorText';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { IconAction } from '@/ui/IconAction';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useAction } from '@/ui/useAction';
import { recordingOf, songsFor } from './songs';

const TYPING_PAUSE_MS = 200;

/** Starts playing when it appears. */
function Preview({ uri, title }: { uri: string; title: string }): ReactElement {
  const { playing, play, pause } = useAudioPlayback(uri, true);
  const start = (): void => void play().catch(notifyError);
  const startAtOnce = useLatest(start);
  useEffect(() => startAtOnce(), [startAtOnce]);
  return (
    <IconAction
      mode="contained"
      selected
      icon={playing ? 'pause' : 'play'}
      label={t(playing ? 'songs.stop' : 'songs.preview', { title })}
      onPress={playing ? pause : start}
    />
  );
}

interface Props {
  onPick: (songId: string) => void;
  onDismiss: () => void;
}

export function SongPicker({ onPick, onDismiss }: Props): ReactElement {
  const scope = useScope();
  const [query, setQuery] = useState('');
  const found = useLoaded('songs', () => songsFor(scope).search(query), {
    version: query,
    delayMs: query ? TYPING_PAUSE_MS : 0,
  });
  const [heard, setHeard] = useState<{ id: string; uri: string }>();
  const preview = useAction(async (song: Song) => {
    setHeard({ id: song.id, uri: await recordingOf(scope, song, false) });
  });

  return (
    <Sheet
      title={t('songs.add')}
      scroll={false}
      onDismiss={onDismiss}
      actions={<Button onPress={onDismiss}>{t('common.cancel')}</Button>}>
      <Field
        label={t('songs.search')}
        value={query}
        maxLength={LONGEST_SONG_QUERY}
        autoCorrect={false}
        returnKeyType="search"
        containerStyle={styles.field}
        onChangeText={(text) => {
          setQuery(text);
          setHeard(undefined);
        }}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.results}
        contentContainerStyle={styles.list}>
        <ErrorText>{preview.error}</ErrorText>
        {found.error ? (
          <Notice
            icon="cloud-off-outline"
            text={describeError(found.error)}
            actions={[{ label: t('common.tryAgain'), onPress: found.retry }]}
          />
        ) : (
          !found.value && <ActivityIndicator aria-label={t('songs.loading')} />
        )}
        {found.value?.length === 0 && <Hint>{t('songs.noMatch')}</Hint>}
        {found.value?.map((song) => {
          const { id, title, artist } = song;
          return (
            <View key={id} style={styles.song}>
              {heard?.id === id ? (
                <Preview uri={heard.uri} title={title} />
              ) : (
                <IconAction
                  mode="contained-tonal"
                  icon="play"
                  label={t('songs.preview', { title })}
                  onPress={() => preview.run(song)}
                />
              )}
              <View style={styles.words}>
                <Text variant="bodyLarge">{title}</Text>
                <Hint>{artist}</Hint>
              </View>
              <IconAction
                icon="plus"
                label={t('songs.attach', { title })}
                onPress={() => onPick(id)}
              />
            </View>
          );
        })}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: 24, marginBottom: 12 },
  results: { flexBasis: 360, flexShrink: 1 },
  list: { paddingHorizontal: 24, gap: 8 },
  song: { flexDirection: 'row', alignItems: 'center', gap: 12, marginRight: -12 },
  words: { flex: 1 },
});
