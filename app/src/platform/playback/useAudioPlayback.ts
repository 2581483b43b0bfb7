import { useEffect } from 'react';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { logged } from '../log';
import { claimPlayback } from './playback';

const PROGRESS_EVERY_MS = 250;

interface AudioPlayback {
  playing: boolean;
  failed: boolean;
  position: number;
  /** Seconds, or 0 where the file does not say, as with a browser's own recordings. */
  duration: number;
  play: () => Promise<void>;
  pause: () => void;
}

/** Plays only while `allowed`. */
export function useAudioPlayback(uri: string, allowed: boolean): AudioPlayback {
  const player = useAudioPlayer(uri, { updateInterval: PROGRESS_EVERY_MS });
  const { playing, error, currentTime, duration, didJustFinish } = useAudioPlayerStatus(player);
  useEffect(() => {
    if (!playing) return;
    if (allowed) return claimPlayback(() => player.pause());
    player.pause();
  }, [player, playing, allowed]);
  useEffect(() => {
    if (!didJustFinish) return;
    // A phone's player stays at the end, and Android's would start again when rewound.
    player.pause();
    player.seekTo(0).catch(logged('rewind a recording'));
  }, [player, didJustFinish]);
  return {
    playing,
    failed: Boolean(error),
    position: currentTime,
    duration,
    async play() {
      // Whoever taps Play wants to hear it, whatever iOS's silent switch says.
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      player.play();
    },
    pause: () => player.pause(),
  };
}
