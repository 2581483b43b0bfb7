import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceId } from '@core/looks';
import { cameraDuring } from '@/world/chapter/excerpts';
import type { Signpost, Walk } from '@/world/chapter/plan';
import { STAGE } from '@/world/places/place';
import type { Clock } from '@/world/render/clock';
import { Scene, useScene } from '@/world/render/Scene';
import { Ground, Scenery } from '@/world/render/Scenery';
import { Sky } from '@/world/sky/Sky';
import { useSky } from '@/world/sky/useSky';
import { ActorView } from './ActorView';
import { Caption } from './Caption';
import { CueViews } from './CueViews';
import { Signposts } from './Signposts';
import type { StageSize } from './stageSize';
import { useStretch } from './useMoment';

interface WorldProps {
  walk: Walk;
  place: PlaceId;
  /** With it, signposts speak and open, and walkers give their names. */
  onOpen?: (signpost: Signpost) => void;
}

/** Holds things that are placed in a plan's measures, whatever the scene's height. */
function Boards({ children }: { children: ReactNode }): ReactElement {
  const { height, scale } = useScene();
  return <View style={[styles.boards, { top: (height - STAGE.height) * scale }]}>{children}</View>;
}

function Land({ walk, place, onOpen }: WorldProps): ReactElement {
  const [from, to] = useStretch(useScene().clock, 0);
  const camera = useMemo(() => cameraDuring(walk.camera, [from, to]), [walk, from, to]);
  return (
    <>
      <Scenery place={place} size="stage" camera={camera} />
      <Boards>
        <Ground camera={camera}>
          <Signposts walk={walk} onOpen={onOpen} />
        </Ground>
      </Boards>
    </>
  );
}

const World = memo(function World(props: WorldProps): ReactElement {
  const { walk, onOpen } = props;
  return (
    <>
      <Land {...props} />
      {onOpen && <Caption walk={walk} onOpen={onOpen} />}
      <Boards>
        <CueViews cues={walk.cues} />
        {walk.actors.map((actor, index) => (
          <ActorView key={actor.role.id} actor={actor} turn={1 + (index % 8)} named={!!onOpen} />
        ))}
      </Boards>
    </>
  );
});

interface StageProps extends WorldProps {
  size: StageSize;
  clock: Clock;
  /** Set where the stage takes the place of the strip, as its screen's walk. */
  isScreenWalk?: boolean;
  children?: ReactNode;
}

/** Plays a walk in its place, under the present sky. */
export function Stage({ size, clock, isScreenWalk, children, ...world }: StageProps): ReactElement {
  const sky = useSky();
  const night = sky.light === 'night';
  return (
    <Scene {...size} night={night} clock={clock} testID={isScreenWalk ? 'walk-strip' : undefined}>
      <Sky state={sky} testID={isScreenWalk ? `sky-${night ? 'night' : 'day'}` : undefined} />
      <World {...world} />
      {children}
    </Scene>
  );
}

const styles = StyleSheet.create({ boards: { position: 'absolute', left: 0, zIndex: 0 } });
