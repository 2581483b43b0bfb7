import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { claimPlayback } from './playback';

interface Props {
  uri: string;
  /** It plays only while this holds. */
  allowed: boolean;
  autoPlay: boolean;
  onError: () => void;
}

/** A video with the system's own controls, filling its parent. */
export function VideoSurface({ uri, allowed, autoPlay, onError }: Props): ReactElement {
  const player = useVideoPlayer(uri);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => {
    if (autoPlay) player.play();
  }, [player, autoPlay]);
  useEffect(() => {
    if (!isPlaying) return;
    if (allowed) return claimPlayback(() => player.pause());
    player.pause();
  }, [player, isPlaying, allowed]);
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      // Android's default surface ignores the clipping and sliding of its parents.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
