import { useEffect, useState } from 'react';
import { PERSON_POSES, type PersonPose } from '../figures/poses';
import type { SignpostKind } from '../props/signpost';
import { timeOn, type Clock } from '../render/clock';
import { useSceneClock } from '../render/useSceneClock';
import { onPlanting } from './planting';

export interface Planted {
  id: number;
  kind: SignpostKind;
  /** On the walk's clock. */
  walkedMs: number;
  /** On the scene's clock. */
  plantedAt: number;
}

interface Gesture {
  pose: PersonPose;
  repeats: number;
}

interface Walk {
  /** Runs only while the avatar walks. */
  walkClock: Clock;
  /** What the avatar has stopped to do, and since when on the scene's clock. */
  gesture?: { pose: PersonPose; startAt: number };
  planted: Planted[];
  wave: () => void;
}

/** Art pixels a second: the pace of the walk cycle's feet, so that they do not slide. */
export const WALK_SPEED = (1000 * PERSON_POSES.walk.pixelsPerFrame) / PERSON_POSES.walk.frameMs;

const WAVING: Gesture[] = [{ pose: 'wave', repeats: 3 }];
const PLANTING: Gesture[] = [
  { pose: 'plant', repeats: 2 },
  { pose: 'cheer', repeats: 2 },
];
/** More than anyone plants before the first has scrolled away. */
const SIGNPOSTS_KEPT = 4;

const lengthOf = ({ pose, repeats }: Gesture): number =>
  PERSON_POSES[pose].frames * PERSON_POSES[pose].frameMs * repeats;

export function useWalk(sceneClock: Clock): Walk {
  const [pause, setPause] = useState({ gestures: [] as Gesture[], startAt: 0 });
  const [planted, setPlanted] = useState<Planted[]>([]);
  const [gesture] = pause.gestures;
  const { clock: walkClock } = useSceneClock(sceneClock.running && !gesture);

  useEffect(() => {
    const [current, ...gestures] = pause.gestures;
    if (!current) return;
    const length = lengthOf(current);
    const timer = setTimeout(() => setPause({ gestures, startAt: pause.startAt + length }), length);
    return () => clearTimeout(timer);
  }, [pause]);

  useEffect(
    () =>
      onPlanting((kind) => {
        const signpost = { kind, walkedMs: timeOn(walkClock), plantedAt: timeOn(sceneClock) };
        setPause({ gestures: PLANTING, startAt: signpost.plantedAt });
        setPlanted((earlier) =>
          [...earlier, { ...signpost, id: (earlier.at(-1)?.id ?? 0) + 1 }].slice(-SIGNPOSTS_KEPT),
        );
      }),
    [walkClock, sceneClock],
  );

  return {
    walkClock,
    gesture: gesture && { pose: gesture.pose, startAt: pause.startAt },
    planted,
    wave: () => {
      if (!gesture) setPause({ gestures: WAVING, startAt: timeOn(sceneClock) });
    },
  };
}
