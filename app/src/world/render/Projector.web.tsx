import { useCallback, type ReactElement } from 'react';
import { Canvas } from './Canvas';
import { feed } from './canvasLink';
import type { ProjectorProps } from './projection';
import { useScene } from './Scene';

export function Projector({ film }: ProjectorProps): ReactElement {
  const { width, height, clock } = useScene();
  const play = useCallback(
    (scene: number) => feed(scene, film, { width, height }, clock),
    [film, width, height, clock],
  );
  return <Canvas play={play} />;
}
