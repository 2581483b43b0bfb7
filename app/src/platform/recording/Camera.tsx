import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraView } from 'expo-camera';
import type { CameraProps } from './types';

/** Twenty seconds come to about 6 MB. */
const BITS_PER_SECOND = 2_500_000;

export function Camera({ ref, facing, onReady, onError }: CameraProps): ReactElement {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    record(maxDuration) {
      const camera = view.current!;
      // iOS applies the bit rate only with a named codec, and every browser plays this one.
      const finished = camera.recordAsync({ maxDuration, codec: 'avc1' }).then((video) => {
        if (!video?.uri) throw new Error('The camera recorded nothing');
        const mimeType = video.uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4';
        return { uri: video.uri, mimeType, words: null };
      });
      return { finished, stop: () => camera.stopRecording() };
    },
  }));
  return (
    <CameraView
      ref={view}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={BITS_PER_SECOND}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}
