// A memory's film, voice or photos. What cannot be found is left out: a show is no place to fix that.
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Image } from 'expo-image';
import { Icon } from 'react-native-paper';
import { LIMITS } from '@core/limits';
import { seededRandom } from '@core/random';
import type { MediaRef, Memory } from '@core/records';
import { locateMedia } from '@/journal/locateMedia';
import { usePreferences } from '@/journal/preferences';
import { useScope } from '@/journal/scope';
import { ShowFilm, useShowVoice } from '@/platform/playback/ShowPlayers';
import { t } from '@/strings';
import { useMediaLocation } from '@/ui/media/useMediaLocation';
import { useJournalTheme } from '@/ui/theme';
import { recordingOf } from '@/world/chapter/episodes';
import { useIsRoomy } from './Plate';

const MOST_PHOTOS = 2;
/** Of the window's height. */
const PICTURE_SHARE = { roomy: 0.27, tight: 0.22 };
const random = seededRandom(3);
/** A pattern that says "voice", and fills as it is heard. It is not the recording's own shape. */
const BARS = Array.from({ length: 24 }, () => 6 + 4 * Math.floor(random() * 6));

interface Props {
  media: MediaRef;
  playing: boolean;
  ink: string;
}

function Voice({ media, uri, playing, ink }: Props & { uri: string }): ReactElement {
  const muted = usePreferences((state) => !state.playSound);
  const heard = useShowVoice({ uri, playing, muted }) / (media.durationSec || LIMITS.dailySeconds);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.voice')}
      testID="slide-voice"
      style={styles.voice}>
      <Icon source={muted ? 'volume-off' : 'microphone'} size={22} color={ink} />
      {BARS.map((height, at) => (
        <View
          key={at}
          style={{
            flex: 1,
            height,
            backgroundColor: ink,
            opacity: at < heard * BARS.length ? 1 : 0.3,
          }}
        />
      ))}
    </View>
  );
}

function Piece({ media, playing, ink }: Props): ReactElement | null {
  const { colors } = useJournalTheme();
  const height = useWindowDimensions().height * PICTURE_SHARE[useIsRoomy() ? 'roomy' : 'tight'];
  const muted = usePreferences((state) => !state.playSound);
  const scope = useScope();
  const { location } = useMediaLocation(() => locateMedia(scope, media));
  const [hasFailed, setFailed] = useState(false);
  const fail = (): void => setFailed(true);
  if (location?.problem || hasFailed) return null;
  const uri = location?.uri;
  if (media.type === 'audio') {
    return uri ? <Voice {...{ media, uri, playing, ink }} /> : <View style={styles.voice} />;
  }
  if (media.type === 'video') {
    return (
      <View style={[styles.picture, { height, backgroundColor: colors.sceneInk }]}>
        {uri && <ShowFilm uri={uri} playing={playing} muted={muted} onError={fail} />}
      </View>
    );
  }
  return (
    <Image
      source={uri}
      cachePolicy="none"
      contentFit="cover"
      accessibilityLabel={t('memories.media.photo')}
      style={[styles.picture, { height }]}
      onError={fail}
    />
  );
}

export function SlideMedia(props: { memory: Memory } & Omit<Props, 'media'>): ReactElement[] {
  const { memory, ...rest } = props;
  const recording = recordingOf(memory);
  const photos = memory.mediaRefs.filter(({ type }) => type === 'photo').slice(0, MOST_PHOTOS);
  const rows = [recording?.type === 'video' ? [] : photos, recording ? [recording] : []];
  return rows
    .filter((row) => row.length > 0)
    .map((row) => (
      <View key={row[0]!.id} style={styles.row}>
        {row.map((media) => (
          <Piece key={media.id} media={media} {...rest} />
        ))}
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  picture: { flex: 1, borderRadius: 2, overflow: 'hidden' },
  voice: { flex: 1, height: 36, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
