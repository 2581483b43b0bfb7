// A browser pays for every animated element, so there a scene is one canvas that a worker paints.
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { closeCanvas, openCanvas } from './canvasLink';

interface Props {
  /** Starts showing something on the scene with this number, and may return what stops it. */
  play: (scene: number) => (() => void) | void;
}

export function Canvas({ play }: Props): ReactElement {
  const holder = useRef<HTMLDivElement>(null);
  const scene = useRef(0);

  // A canvas can be handed over only once, so each run of this effect makes its own.
  useLayoutEffect(() => {
    const canvas = holder.current!.appendChild(document.createElement('canvas'));
    canvas.style.cssText = 'display: block; width: 100%; height: 100%; image-rendering: pixelated';
    const opened = (scene.current = openCanvas(canvas));
    return () => {
      closeCanvas(opened);
      canvas.remove();
    };
  }, []);
  useLayoutEffect(() => play(scene.current), [play]);

  return (
    <div
      aria-hidden
      ref={holder}
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    />
  );
}
