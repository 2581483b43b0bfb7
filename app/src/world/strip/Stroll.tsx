import { useMemo, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { yearOf } from '@core/days';
import type { PlaceId } from '@core/looks';
import { seasonOf } from '@core/seasons';
import { useToday } from '@/platform/clock';
import type { Role } from '../chapter/plan';
import { STRIP } from '../places/place';
import type { Clock } from '../render/clock';
import { Scene } from '../render/Scene';
import { SceneTags } from '../stage/SceneTags';
import { useSurroundings } from '../stage/useSurroundings';
import type { Pause } from './pauses';
import { StripProjector } from './StripProjector';

interface Props extends ViewProps {
  avatar: Role;
  place: PlaceId;
  /** Where the avatar's middle is, in art pixels like the width. */
  x: number;
  width: number;
  scale: number;
  clock: Clock;
  pauses?: readonly Pause[];
  /** Set for the one scene that is its screen's walk. */
  isScreenWalk?: boolean;
}

/** The avatar on a low strip of a place, in today's season and under the present sky. */
export function Stroll(props: Props): ReactElement {
  const { avatar, place, x, pauses, isScreenWalk, children, ...scene } = props;
  const today = useToday();
  const size = { width: scene.width, height: STRIP.height };
  const surroundings = useSurroundings(place, yearOf(today), size);
  const season = seasonOf(today, surroundings.hemisphere);
  const isStill = !scene.clock.running;
  const stroll = useMemo(
    () => ({ ...surroundings, season, avatar, x, pauses, isStill }),
    [surroundings, season, avatar, x, pauses, isStill],
  );
  return (
    <Scene {...scene} height={STRIP.height}>
      <StripProjector stroll={stroll} />
      {isScreenWalk && (
        <SceneTags scenery={`strip-${place}`} season={season} sky={surroundings.sky} />
      )}
      {children}
    </Scene>
  );
}
