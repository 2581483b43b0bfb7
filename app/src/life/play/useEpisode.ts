import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Avatar, Memory } from '@core/records';
import { useJournal } from '@/journal/store';
import { useMemoriesIn } from '@/journal/useRead';
import { useClock, useToday } from '@/platform/clock';
import { avatarRole } from '@/world/chapter/company';
import { slidesOf, type Episode, type Slide } from '@/world/chapter/episodes';
import type { Walk } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { stopAt } from '@/world/chapter/readings';
import { PLACE_ART } from '@/world/places/catalogue';
import type { Clock } from '@/world/render/clock';
import { useSceneClock } from '@/world/render/useSceneClock';
import { useAlarm } from '../stage/useMoment';

const SHORTEST_SLIDE_MS = 3500;

interface Setting {
  episode: Episode;
  /** The episode starts again whenever this changes. */
  showing: number;
  avatar: Avatar;
  width: number;
  playing: boolean;
  /** Asks for the next episode, or the one before. */
  onLeave: (direction: 1 | -1) => void;
}

interface Playback {
  /** Undefined while they load. */
  memories: Memory[] | undefined;
  slides: Slide[];
  walk: Walk;
  clock: Clock;
  /** Infinity for the last episode, which stays at today. */
  closedAt: number;
  /** Moves by a year, or in a slide show by a slide. */
  skip: (direction: 1 | -1) => void;
}

export function useEpisode({
  episode,
  showing,
  avatar,
  width,
  playing,
  onLeave,
}: Setting): Playback {
  const { year, place, movesTo } = episode;
  const isSlideShow = useReducedMotion();
  const foreground = useClock((state) => state.foreground);
  const today = useToday();
  const people = useJournal((state) => state.people);
  const memories = useMemoriesIn(String(year));
  const slides = useMemo(
    () => slidesOf({ year, today, people, memories: memories ?? [] }, !!movesTo),
    [year, today, people, memories, movesTo],
  );
  const lastCard = slides.at(-1)!.card;
  const walk = useMemo(
    () =>
      planWalk({
        avatar: avatarRole(avatar, year),
        halts: slides,
        width,
        startX: PLACE_ART[place].previewX,
        ending: lastCard === 'summary' ? 'walkOn' : 'stay',
      }),
    [avatar, year, slides, width, place, lastCard],
  );

  const isRunning = playing && !!memories;
  const { clock, seek } = useSceneClock(isRunning);
  const [begun, setBegun] = useState<number>();
  if (begun !== showing) {
    setBegun(showing);
    seek(isSlideShow ? walk.stops[0]!.arriveAt : 0);
  }
  const closedAt = lastCard === 'today' ? Infinity : walk.endAt;
  useAlarm(clock, closedAt, () => onLeave(1));

  const still = clock.running ? undefined : stopAt(walk, clock.at);
  const skip = (direction: 1 | -1): void => {
    const slide = isSlideShow && still && walk.stops[walk.stops.indexOf(still) + direction];
    if (slide) seek(slide.stillAt);
    else if (direction > 0 && lastCard === 'today') seek(walk.endAt);
    else onLeave(direction);
  };

  const advance = useEffectEvent(() => skip(1));
  const isAtToday = lastCard === 'today' && still === walk.stops.at(-1);
  const timedSlide = isSlideShow && isRunning && foreground && !isAtToday ? still : undefined;
  useEffect(() => {
    if (!timedSlide) return;
    const { from, arriveAt, stayMs } = timedSlide;
    const timer = setTimeout(advance, Math.max(SHORTEST_SLIDE_MS, arriveAt - from + stayMs));
    return () => clearTimeout(timer);
  }, [timedSlide]);

  return { memories, slides, walk, clock, closedAt, skip };
}
