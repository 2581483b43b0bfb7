import { useEffect, useState } from 'react';
import type { Memory } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { useJournal } from '@/journal/store';
import { timeOn, type Clock } from '../render/clock';
import { useSceneClock } from '../render/useSceneClock';
import { planting, walkedBy, waving, type Pause, type Start } from './pauses';
import { onPlanting, plantingOf } from './planting';
import { groundAfter } from './stripFilm';

/** More than anyone makes before the first has scrolled away. */
const PAUSES_KEPT = 8;
/** With reduced motion, a gesture is a still that shows for this long. */
const STILL_MS = 3000;

interface Pausing {
  clock: Clock;
  pauses: readonly Pause[];
  wave: () => void;
}

/** The strip's clock, and the stops that the avatar at `x` makes on it. */
export function usePauses(playing: boolean, room: { x: number; width: number }): Pausing {
  const people = useJournal((state) => state.people);
  const { clock, seek } = useSceneClock(playing);
  const [pauses, setPauses] = useState<readonly Pause[]>([]);
  const last = pauses.at(-1);

  const add = (make: (start: Start) => Pause, earlier = pauses): void => {
    const from = timeOn(clock);
    const pause = make({ from, walkedMs: walkedBy(pauses, from) });
    const cutShort = earlier.map((before) => (before.to > from ? { ...before, to: from } : before));
    setPauses([...cutShort, pause].slice(-PAUSES_KEPT));
    if (!clock.running) seek(pause.stillAt);
  };

  const plant = useLatest((memory: Memory) => {
    const planted = plantingOf(memory, people);
    const now = timeOn(clock);
    const before = pauses.findLast(({ post }) => post?.memoryId === memory.id);
    const isInSight = before && groundAfter(walkedBy(pauses, now) - before.walkedMs) < room.x;
    if (isInSight && before.post?.face.quiet === planted.post.face.quiet) {
      setPauses(
        pauses.map((pause) => (pause === before ? { ...pause, post: planted.post } : pause)),
      );
    } else {
      add(
        (start) => planting(start, planted, room),
        pauses.filter((pause) => pause !== before),
      );
    }
  });
  useEffect(() => onPlanting(plant), [plant]);

  useEffect(() => {
    if (clock.running || !last || clock.at !== last.stillAt) return;
    const timer = setTimeout(() => seek(last.to), STILL_MS);
    return () => clearTimeout(timer);
  }, [clock, last, seek]);

  return {
    clock,
    pauses,
    wave: () => {
      if (!last || last.to <= timeOn(clock)) add(waving);
    },
  };
}
