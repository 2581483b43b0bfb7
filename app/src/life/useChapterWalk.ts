// A chapter's walk and its clock: pausing, stepping, starting over, and activities on request.
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { YearStory } from '@core/story/story';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { companyAt, interludeAt } from '@/world/chapter/interludes';
import type { ActivityName, Role, Stop, Walk } from '@/world/chapter/plan';
import { isPassing, spotAt, stopAt, timeOfSpot } from '@/world/chapter/readings';
import { groundXAt } from '@/world/render/camera';
import { timeOn, type Clock } from '@/world/render/clock';
import { useSceneClock } from '@/world/render/useSceneClock';
import { bookmarkOf } from './bookmark';
import { useAlarm } from './stage/useMoment';
import { usePlan, type Setting } from './usePlan';

export interface ChapterWalk {
  /** The year's walk, or an activity that interrupts it. */
  walk: Walk;
  clock: Clock;
  /** When the curtain falls, and whether it has done so before. */
  curtain: { opens: boolean; closedAt: number };
  paused: boolean;
  setPaused: (paused: boolean) => void;
  /** Everyone who can be called to an activity now. */
  company: () => Role[];
  start: (activity: ActivityName) => void;
  jumpTo: (month: number) => void;
  stepMonth: (direction: 1 | -1) => void;
  step: (direction: 1 | -1) => void;
}

const isEventful = (stop: Stop): boolean => !!stop.signpost || !isPassing(stop);

/** The stop of a memory that the user has just written, if the story has gained one. */
function stopOfAdded({ stops }: Walk, story: YearStory, before: YearStory): Stop | undefined {
  if (story.memories.length !== before.memories.length + 1) return undefined;
  const known = new Set(before.memories.map(({ memory }) => memory.id));
  return stops.find(({ signpost }) => signpost?.memories.some(({ id }) => !known.has(id)));
}

export function useChapterWalk(setting: Setting, playing: boolean): ChapterWalk {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const { year, story } = setting;
  const scope = useScope();
  const people = useJournal((state) => state.people);
  const reducedMotion = useReducedMotion();
  const { walk, opensAt, loops, aside } = usePlan(setting);
  const { stops } = walk;
  const [paused, setPaused] = useState(false);
  const { clock, seek } = useSceneClock(playing && !paused && !!story);
  const [interlude, setInterlude] = useState<{ walk: Walk; resumeAt: number }>();
  const [hasLooped, setHasLooped] = useState(false);

  const yearTime = (): number => interlude?.resumeAt ?? timeOn(clock);
  const show = (time: number): void => {
    setInterlude(undefined);
    seek(time);
  };
  const showStop = (stop: Stop | undefined): void => stop && show(stop.stillAt);

  const open = (): void => {
    const { left } = bookmarkOf(scope);
    const isResumed = !!story && left?.year === year;
    setPaused(isResumed && left.paused);
    setHasLooped(false);
    if (isResumed) return show(timeOfSpot(walk, left.spot));
    const still =
      story && reducedMotion && stops.find((stop) => isEventful(stop) && stop.to > opensAt);
    show(still ? still.stillAt : opensAt);
  };
  // A new plan takes over at the spot that the last one had reached.
  const [shown, setShown] = useState<{ walk?: Walk; story?: YearStory }>({});
  if (shown.walk !== walk) {
    setShown({ walk, story });
    if (!story || !shown.story) open();
    else {
      const added = stopOfAdded(walk, story, shown.story);
      show(added?.stillAt ?? timeOfSpot(walk, spotAt(shown.walk!, yearTime())));
    }
  }

  useEffect(() => {
    if (!story) return;
    return () => {
      const spot = spotAt(walk, interlude?.resumeAt ?? timeOn(clock));
      Object.assign(bookmarkOf(scope), { left: { year, spot, paused } });
    };
  }, [scope, year, story, walk, interlude, clock, paused]);

  const closedAt = !interlude && loops ? walk.endAt : Infinity;
  useAlarm(clock, interlude?.walk.endAt ?? closedAt, () => {
    if (!interlude) setHasLooped(true);
    show(interlude?.resumeAt ?? 0);
  });

  const bestIn = (month: number): Stop | undefined => {
    const all = stops.filter((stop) => stop.month === month);
    return all.find((stop) => !stop.activity && !isPassing(stop)) ?? all.find(isEventful) ?? all[0];
  };
  return {
    walk: interlude?.walk ?? walk,
    clock,
    curtain: { opens: hasLooped && !interlude, closedAt },
    paused,
    setPaused,
    company: () => companyAt(walk, yearTime(), people),
    start: (activity) => {
      const resumeAt = yearTime();
      const halt = interludeAt(walk, resumeAt, activity, people);
      const played = aside(halt, groundXAt(walk.camera, resumeAt));
      setPaused(false);
      setInterlude({ walk: played, resumeAt });
      seek(reducedMotion ? played.stops[0]!.stillAt : 0);
    },
    jumpTo: (month) =>
      showStop(bestIn(Math.max(stops[0]!.month, Math.min(stops.at(-1)!.month, month)))),
    stepMonth: (direction) => showStop(bestIn(stopAt(walk, yearTime()).month + direction)),
    step: (direction) => {
      const here = stopAt(walk, yearTime());
      const others = stops.filter((stop) => stop === here || isEventful(stop));
      showStop(others.at((others.indexOf(here) + direction) % others.length));
    },
  };
}
