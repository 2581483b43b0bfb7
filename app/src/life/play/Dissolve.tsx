import { useMemo, type ReactElement } from 'react';
import type { Backdrop } from '@/world/chapter/episodes';
import type { Walk } from '@/world/chapter/plan';
import type { Film } from '@/world/render/film';
import { Projector } from '@/world/render/Projector';
import { useScene } from '@/world/render/Scene';
import { stageFilm } from '@/world/stage/stageFilm';
import { useSurroundings } from '@/world/stage/useSurroundings';

/** The old place covers the stage from before it changes until the new one has been painted. */
const MS = { before: 300, held: 150, fading: 500 };

interface Props {
  walk: Walk;
  from: Backdrop;
  at: number;
}

/** Lies over the stage, and lets one place melt into the next under the party's feet. */
export function Dissolve({ walk, from, at }: Props): ReactElement | null {
  const scene = useScene();
  const surroundings = useSurroundings(from.place, from.year, scene);
  const film = useMemo((): Film => {
    const old = stageFilm({ walk, ...surroundings });
    return (time) => {
      const share = Math.min(1, 1 - (time - at - MS.held) / MS.fading);
      if (time < at - MS.before || share <= 0) return [];
      return old(time).map((cutout) => ({ ...cutout, opacity: (cutout.opacity ?? 1) * share }));
    };
  }, [walk, surroundings, at]);
  return scene.clock.running ? <Projector film={film} /> : null;
}
