// A browser pays for every animated element, so there a scene is one canvas that a worker paints.
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { closeCanvas, feed, openCanvas } from './canvasFeed';
import type { ProjectorProps } from './projection';
import { useScene } from './Scene';

export function Projector({ film }: ProjectorProps): ReactElement {
  const { width, height, clock } = useScene();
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
  useLayoutEffect(
    () => feed(scene.current, film, { width, height }, clock),
    [film, width, height, clock],
  );

  return (
    <div
      aria-hidden
      ref={holder}
      style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}
    />
  );
}
