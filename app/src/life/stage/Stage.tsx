import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { PlaceId } from '@core/looks';
import type { Walk } from '@/world/chapter/plan';
import { toHex } from '@/world/pixels/colour';
import type { Clock } from '@/world/render/clock';
import { Projector } from '@/world/render/Projector';
import { Scene } from '@/world/render/Scene';
import { SKY_PALETTES } from '@/world/sky/palettes';
import { turnAt, turnsOf } from '@/world/stage/climate';
import { SceneTags } from '@/world/stage/SceneTags';
import { stageFilm } from '@/world/stage/stageFilm';
import { useSurroundings } from '@/world/stage/useSurroundings';
import type { StageSize } from './stageSize';
import { useMoment } from './useMoment';
import { useSignpostPhotos } from './useSignpostPhotos';

interface Props {
  walk: Walk;
  place: PlaceId;
  year: number;
  size: StageSize;
  clock: Clock;
  /** Set where the stage takes the place of the strip, as its screen's walk. */
  isScreenWalk?: boolean;
  /** Set for a still that waits out of sight. */
  waiting?: boolean;
  children?: ReactNode;
}

/** Plays a walk in its place, under the present sky. */
export function Stage({
  walk,
  place,
  year,
  size,
  clock,
  isScreenWalk,
  waiting,
  children,
}: Props): ReactElement {
  const surroundings = useSurroundings(place, year, size);
  const { sky, hemisphere } = surroundings;
  const photos = useSignpostPhotos(walk, clock);
  const film = useMemo(
    () => stageFilm({ walk, photos, ...surroundings }),
    [walk, photos, surroundings],
  );
  const turns = useMemo(() => turnsOf(walk, hemisphere), [walk, hemisphere]);
  const { season } = turnAt(
    turns,
    useMoment(
      clock,
      turns.map(({ from }) => from),
    ),
  );
  return (
    <Scene
      {...size}
      clock={clock}
      testID={isScreenWalk ? 'walk-strip' : undefined}
      style={{ backgroundColor: toHex(SKY_PALETTES[sky.light].bands[3]!) }}>
      <Projector film={film} waiting={waiting} />
      <SceneTags scenery={`stage-${place}`} season={season} sky={isScreenWalk ? sky : undefined} />
      {children}
    </Scene>
  );
}
