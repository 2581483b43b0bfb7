// Walks through an episode's slides on the scene's clock, or with reduced motion turns them as stills.
import { useEffect, useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { yearOf } from '@core/days';
import { useLatest } from '@/async/useLatest';
import type { Slide } from '@/world/chapter/episodes';
import type { Stop, Walk } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { approachOf, isPassing } from '@/world/chapter/readings';
import { openingX } from '@/world/places/scenery';
import type { Clock } from '@/world/render/clock';
import { useSceneClock } from '@/world/render/useSceneClock';
import { useSurroundings } from '@/world/stage/useSurroundings';
import type { StageSize } from '../stage/stageSize';
import { useAlarm, useMoment } from '../stage/useMoment';

const STILL_MS = { passed: 1500, least: 3500 };

interface Setting {
  slides: Slide[];
  /** The episode starts again whenever this changes. */
  showing: number;
  size: StageSize;
  /** By the user, whereas `playing` is also false while the episode loads or is covered. */
  paused: boolean;
  playing: boolean;
  onEnd: () => void;
}

interface Playback {
  walk: Walk;
  clock: Clock;
  /** Of the slide that is showing. */
  index: number;
  /** Infinity for an episode that ends the show, and so stays. */
  closedAt: number;
  isSlideShow: boolean;
  /** Goes to the next slide or the one before. False if the episode has none. */
  turn: (direction: 1 | -1) => boolean;
  skipToEnd: () => void;
}

/** When a stop's card comes up. It then stays while the party walks on towards the next. */
export const cueOf = (stop: Stop): number => (isPassing(stop) ? stop.from : approachOf(stop));

/** Its title, unless only a greeting shows who was there in its first year. */
function openingStill({ stops }: Walk, slides: Slide[]): number {
  const title = slides.findIndex(({ card }) => card === 'title');
  const isWritten = slides[title]!.stayMs > 0;
  const isFuller = (stop: Stop): boolean =>
    yearOf(stop.day) === yearOf(slides[0]!.day) &&
    stop.company.length > stops[title]!.company.length;
  return ((!isWritten && stops.find(isFuller)) || stops[title]!).stillAt;
}

export function useSlides({ slides, showing, size, paused, playing, onEnd }: Setting): Playback {
  const isSlideShow = useReducedMotion();
  const { backdrop } = slides[0]!;
  const { place, hemisphere, width } = useSurroundings(backdrop.place, backdrop.year, size);
  const stays = slides.at(-1)!.card === 'today';
  const walk = useMemo(
    () =>
      planWalk({
        avatar: slides[0]!.avatar,
        halts: slides,
        width,
        startX: openingX(slides[0]!.backdrop.year),
        ending: stays ? 'stay' : 'walkOn',
        place,
        hemisphere,
      }),
    [slides, width, stays, place, hemisphere],
  );
  const { stops, endAt } = walk;

  const { clock, seek } = useSceneClock(playing);
  const [begun, setBegun] = useState<number>();
  if (begun !== showing) {
    setBegun(showing);
    seek(isSlideShow || paused ? openingStill(walk, slides) : 0);
  }
  const closedAt = stays ? Infinity : endAt;
  useAlarm(clock, closedAt, onEnd);
  const time = useMoment(clock, stops.map(cueOf));
  const index = Math.max(
    0,
    stops.findLastIndex((one) => cueOf(one) <= time),
  );
  const stop = stops[index]!;

  const goTo = (next: Stop): void => seek(clock.running ? cueOf(next) : next.stillAt);
  const turn = (direction: 1 | -1): boolean => {
    const next = stops[index + direction];
    if (next) goTo(next);
    return !!next;
  };

  const advance = useLatest(() => turn(1) || onEnd());
  const still = isSlideShow && playing && !(stays && stop === stops.at(-1)) ? stop : undefined;
  useEffect(() => {
    if (!still) return;
    const { from, arriveAt, stayMs } = still;
    const ms = isPassing(still)
      ? STILL_MS.passed
      : Math.max(STILL_MS.least, arriveAt - from + stayMs);
    const timer = setTimeout(advance, ms);
    return () => clearTimeout(timer);
  }, [still, advance]);

  return { walk, clock, index, closedAt, isSlideShow, turn, skipToEnd: () => goTo(stops.at(-1)!) };
}
