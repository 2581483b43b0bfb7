import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { VideoSurface } from '@/platform/playback/VideoSurface';
import { t } from '@/strings';
import { useJournalTheme } from '../theme';
import { MediaPlaceholder } from './MediaPlaceholder';

interface Props {
  uri: string;
  autoPlay?: boolean;
  /** In place of a square as wide as its parent. */
  style?: StyleProp<ViewStyle>;
}

export function VideoPlayer({ uri, autoPlay = false, style }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const focused = useIsFocused();
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View
      testID="video-player"
      style={[styles.frame, { backgroundColor: colors.sceneInk }, style ?? styles.square]}>
      {failedUri === uri ? (
        <MediaPlaceholder icon="video-off-outline" text={t('memories.media.unreadable.video')} />
      ) : (
        <VideoSurface
          key={uri}
          uri={uri}
          allowed={focused}
          autoPlay={autoPlay}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: 12, overflow: 'hidden' },
  square: { width: '100%', aspectRatio: 1 },
});
