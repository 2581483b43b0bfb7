import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PERSON_POSES } from '../figures/poses';
import { lamplit } from '../pixels/light';
import { STRIP } from '../places/place';
import { drawSignpost, SIGNPOST } from '../props/signpost';
import type { Clock } from '../render/clock';
import { Prop } from '../render/Picture';
import { OnClock, useScene } from '../render/Scene';
import { Track } from '../render/Track';
import { WALK_SPEED, type Planted } from './useWalk';

const MS_PER_PIXEL = 1000 / WALK_SPEED;
const { frames, frameMs } = PERSON_POSES.plant;
/** It drops in, then sinks a little under each of two blows of the mallet. */
const DRIVEN_IN = [
  { at: 0, y: -STRIP.height },
  { at: 1.5 * frameMs, y: -4 },
  ...[2, 2 + frames].flatMap((frame, blow) => [
    { at: frame * frameMs, y: 2 * blow - 4 },
    { at: frame * frameMs, y: 2 * blow - 2 },
  ]),
];

interface PlantedSignpostProps extends Planted {
  x: number;
  walkClock: Clock;
}

export function PlantedSignpost({
  kind,
  walkedMs,
  plantedAt,
  x,
  walkClock,
}: PlantedSignpostProps): ReactElement {
  const { night, clock } = useScene();
  const pixels = useMemo(
    () => (night ? drawSignpost(kind).recoloured(lamplit) : drawSignpost(kind)),
    [kind, night],
  );
  const leftBehind = [
    { at: 0, x },
    { at: (x + SIGNPOST.width) * MS_PER_PIXEL, x: -SIGNPOST.width },
  ];
  const signpost = <Prop pixels={pixels} y={STRIP.feet - SIGNPOST.height} />;
  return (
    <OnClock clock={walkClock}>
      {/* Counting from the ground's last step makes the two step together. */}
      <Track keys={leftBehind} startAt={walkedMs - (walkedMs % MS_PER_PIXEL)}>
        <View testID={`planted-${kind}`}>
          <OnClock clock={clock}>
            {clock.running ? (
              <Track keys={DRIVEN_IN} startAt={plantedAt}>
                {signpost}
              </Track>
            ) : (
              signpost
            )}
          </OnClock>
        </View>
      </Track>
    </OnClock>
  );
}
