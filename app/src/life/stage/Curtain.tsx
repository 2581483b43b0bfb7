import { useMemo, type ReactElement } from 'react';
import { useJournalTheme } from '@/ui/theme';
import type { Film } from '@/world/render/film';
import { Projector } from '@/world/render/Projector';
import { useScene } from '@/world/render/Scene';
import { washOf } from '@/world/stage/land';
import { useMoment } from './useMoment';

const FADE_MS = 450;
/** It is mounted this long before it falls, and costs nothing for the rest of the walk. */
const READY_MS = 1000;

interface Props {
  opens: boolean;
  closedAt: number;
}

/** Fades a walk in at its start and out at its end. */
export function Curtain({ opens, closedAt }: Props): ReactElement | null {
  const { sceneInk } = useJournalTheme().colors;
  const { clock } = useScene();
  const film = useMemo((): Film => {
    const pixels = washOf(parseInt(sceneInk.slice(1), 16));
    return (time) => {
      const clear = Math.min(opens ? time : Infinity, closedAt - time) / FADE_MS;
      const opacity = 1 - Math.max(0, Math.min(1, clear));
      return [{ id: 'curtain', pixels, x: 0, y: 0, depth: 0, opacity, repeat: 'both' }];
    };
  }, [opens, closedAt, sceneInk]);
  const fallsAt = closedAt - FADE_MS - READY_MS;
  const time = useMoment(clock, [FADE_MS, fallsAt]);
  const isDown = (opens && time < FADE_MS) || time >= fallsAt;
  return clock.running && isDown ? <Projector film={film} /> : null;
}
