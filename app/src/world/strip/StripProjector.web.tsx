import { useCallback, type ReactElement } from 'react';
import { Canvas } from '../render/Canvas';
import { post } from '../render/canvasLink';
import { timeOn } from '../render/clock';
import { useScene } from '../render/Scene';
import type { Stroll } from './stripFilm';

export function StripProjector({ stroll }: { stroll: Stroll }): ReactElement {
  const { clock } = useScene();
  const play = useCallback(
    (scene: number) =>
      post([{ type: 'stroll', scene, stroll, time: timeOn(clock), running: clock.running }]),
    [stroll, clock],
  );
  return <Canvas play={play} />;
}
