// Players with no controls of their own, for a show that starts, pauses and silences them.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useVideoPlayer, VideoView } from 'expo-video';
import { logged } from '../log';
import { stopPlayback } from './playback';

interface Props {
  uri: string;
  playing: boolean;
  muted: boolean;
}

interface Player {
  muted: boolean;
  play(): void;
  pause(): void;
}

function direct(player: Player, playing: boolean, muted: boolean): void {
  player.muted = muted;
  if (!playing) return player.pause();
  stopPlayback();
  player.play();
}

export function ShowFilm(props: Props & { onError: () => void }): ReactElement {
  const { uri, playing, muted, onError } = props;
  const player = useVideoPlayer(uri, (created) => (created.muted = muted));
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  const [hasEnded, setEnded] = useState(false);
  useEventListener(player, 'playToEnd', () => setEnded(true));
  useEffect(() => direct(player, playing && !hasEnded, muted), [player, playing, hasEnded, muted]);
  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      contentFit="contain"
      // Android's default surface ignores the fading of its parents.
      surfaceType="textureView"
      style={styles.film}
    />
  );
}

/** Plays a voice once, and returns the seconds that have been heard. */
export function useShowVoice({ uri, playing, muted }: Props): number {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const { currentTime, didJustFinish } = useAudioPlayerStatus(player);
  const [hasEnded, setEnded] = useState(false);
  if (didJustFinish && !hasEnded) setEnded(true);
  useEffect(() => {
    // Speech recognition leaves iOS in its recording mode, where playback is faint.
    setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false }).catch(
      logged('set the audio mode'),
    );
  }, []);
  useEffect(() => direct(player, playing && !hasEnded, muted), [player, playing, hasEnded, muted]);
  return hasEnded ? Infinity : currentTime;
}

const styles = StyleSheet.create({ film: { width: '100%', height: '100%' } });
