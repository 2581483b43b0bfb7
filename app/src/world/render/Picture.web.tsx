// A browser pays for each of a drawing's dozens of paths, so there a picture is one small canvas.
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { imageDataOf } from './imageData';
import type { PictureProps } from './projection';

/** Asking for a canvas that is read often keeps it off the GPU, where each would cost a layer. */
const IN_MEMORY: CanvasRenderingContext2DSettings = { willReadFrequently: true };

export const Picture = memo(function Picture({ pixels, scale }: PictureProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { width, height } = pixels;
  useLayoutEffect(() => {
    canvas.current!.getContext('2d', IN_MEMORY)!.putImageData(imageDataOf(pixels), 0, 0);
  }, [pixels]);
  return (
    <canvas
      aria-hidden
      ref={canvas}
      width={width}
      height={height}
      style={{
        width: width * scale,
        height: height * scale,
        flexShrink: 0,
        imageRendering: 'pixelated',
        pointerEvents: 'none',
      }}
    />
  );
});
