import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';
import { logged } from '../log';
import { closeStream, recordStream } from './browserRecorder';
import type { CameraProps } from './types';

export function Camera({ ref, facing, onReady, onError }: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  // A new callback is no reason to open the camera again.
  const fail = useRef(onError);
  useEffect(() => void (fail.current = onError), [onError]);
  useEffect(() => {
    let wanted = true;
    const opening = navigator.mediaDevices.getUserMedia({
      audio: true,
      video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    });
    opening.then(
      (stream) => wanted && (video.current!.srcObject = stream),
      (error: unknown) => wanted && fail.current(error),
    );
    return () => {
      wanted = false;
      opening.then(closeStream, logged('open the camera'));
    };
  }, [facing]);
  useImperativeHandle(ref, () => ({
    record: (_maxSeconds, onSoFar) =>
      recordStream(video.current!.srcObject as MediaStream, onSoFar),
  }));
  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
      onPlaying={onReady}
    />
  );
}
