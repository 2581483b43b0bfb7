// A chapter's walk and its clock: pausing, stepping, starting over, and activities on request.
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { castIn } from '@core/chapters';
import { yearOf } from '@core/days';
import type { PlaceId } from '@core/looks';
import { canDo } from '@/world/activities/catalogue';
import { Turns } from '@/world/chapter/company';
import { itineraryOf, type Year } from '@/world/chapter/itinerary';
import type { ActivityName, Role, Stop, Walk } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { stopAt } from '@/world/chapter/readings';
import { PLACE_ART } from '@/world/places/catalogue';
import { groundXAt } from '@/world/render/camera';
import { timeOn, type Clock } from '@/world/render/clock';
import { useSceneClock } from '@/world/render/useSceneClock';
import { useAlarm } from './stage/useMoment';

interface Setting {
  story: Year;
  avatar: Role;
  place: PlaceId;
  width: number;
  playing: boolean;
}

export interface ChapterWalk {
  /** The year's walk, or an activity that interrupts it. */
  walk: Walk;
  clock: Clock;
  /** When the curtain falls, and whether it has done so before. */
  curtain: { opens: boolean; closedAt: number };
  /** Everyone who can be called to an activity. */
  company: Role[];
  start: (activity: ActivityName) => void;
  jumpTo: (month: number) => void;
  stepMonth: (direction: 1 | -1) => void;
  step: (direction: 1 | -1) => void;
}

export function useChapterWalk({ story, avatar, place, width, playing }: Setting): ChapterWalk {
  const reducedMotion = useReducedMotion();
  const ending = story.year === yearOf(story.today) ? 'stay' : 'walkOn';
  const yearWalk = useMemo(() => {
    const startX = PLACE_ART[place].previewX;
    return planWalk({ avatar, halts: itineraryOf(story), width, startX, ending });
  }, [story, avatar, place, width, ending]);
  const { stops } = yearWalk;
  const company = useMemo(() => new Turns().next(castIn(story.people, story.year), false), [story]);

  const { clock, seek } = useSceneClock(playing, reducedMotion ? stops[0]!.stillAt : 0);
  const [interlude, setInterlude] = useState<{ walk: Walk; resumeAt: number }>();
  const [hasLooped, setHasLooped] = useState(false);
  const yearTime = (): number => interlude?.resumeAt ?? timeOn(clock);
  const show = (time: number): void => {
    setInterlude(undefined);
    seek(time);
  };
  const showStop = (stop: Stop | undefined): void => stop && show(stop.stillAt);

  const closedAt = !interlude && ending === 'walkOn' ? yearWalk.endAt : Infinity;
  useAlarm(clock, interlude?.walk.endAt ?? closedAt, () => {
    if (!interlude) setHasLooped(true);
    show(interlude?.resumeAt ?? 0);
  });

  // Someone who has just written a memory comes back to its signpost.
  const known = useRef(story.memories);
  const showAdded = useEffectEvent((before: Year['memories']) => {
    if (before.length === 0) return show(reducedMotion ? stops[0]!.stillAt : 0);
    const ids = new Set(before.map(({ id }) => id));
    showStop(stops.find(({ signpost }) => signpost?.memories.some(({ id }) => !ids.has(id))));
  });
  useEffect(() => {
    if (story.memories.length > known.current.length) showAdded(known.current);
    known.current = story.memories;
  }, [story.memories]);

  const firstIn = (month: number): Stop | undefined => stops.find((stop) => stop.month === month);
  return {
    walk: interlude?.walk ?? yearWalk,
    clock,
    curtain: { opens: hasLooped && !interlude, closedAt },
    company,
    start: (activity) => {
      const resumeAt = yearTime();
      const here = stopAt(yearWalk, resumeAt);
      const players = canDo(activity, here.company) ? here.company : company;
      const halts = [{ month: here.month, company: players, activity, stayMs: 0 }];
      const startX = groundXAt(yearWalk.camera, resumeAt);
      const walk = planWalk({ avatar, halts, width, startX, ending: 'stay' });
      setInterlude({ walk, resumeAt });
      seek(reducedMotion ? walk.stops[0]!.stillAt : 0);
    },
    jumpTo: (month) => {
      const distance = (stop: Stop): number => Math.abs(stop.month - month);
      showStop(stops.reduce((best, stop) => (distance(stop) < distance(best) ? stop : best)));
    },
    stepMonth: (direction) => {
      const { month } = stopAt(yearWalk, yearTime());
      const beyond = stops.filter((stop) => Math.sign(stop.month - month) === direction);
      showStop(firstIn(beyond.at(direction > 0 ? 0 : -1)?.month ?? month));
    },
    step: (direction) => {
      const index = stops.indexOf(stopAt(yearWalk, yearTime())) + direction;
      showStop(stops.at(index % stops.length));
    },
  };
}
