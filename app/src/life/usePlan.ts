// A chapter's walk as data. Until its story has been read, it is only the party setting out.
import { useMemo } from 'react';
import { monthNumberOf, yearOf } from '@core/days';
import type { PlaceId } from '@core/looks';
import type { YearStory } from '@core/story/story';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { itineraryOf, openingMonth, settingOut } from '@/world/chapter/itinerary';
import type { Halt, Role, Walk } from '@/world/chapter/plan';
import { planWalk } from '@/world/chapter/planWalk';
import { approachOf } from '@/world/chapter/readings';
import { openingX } from '@/world/places/scenery';
import { groundXAt } from '@/world/render/camera';
import { useHemisphere } from '@/world/stage/useSurroundings';

export interface Setting {
  year: number;
  story: YearStory | undefined;
  avatar: Role;
  place: PlaceId;
  width: number;
}

export interface Plan {
  walk: Walk;
  /** This year opens at its newest signpost, and any other at its start. */
  opensAt: number;
  /** Whether it ends by walking on, and so begins again. */
  loops: boolean;
  /** Plans other halts in the same place, from a ground position. */
  aside: (halt: Halt, startX: number) => Walk;
}

export function usePlan({ year, story, avatar, place, width }: Setting): Plan {
  const today = useToday();
  const people = useJournal((state) => state.people);
  const hemisphere = useHemisphere(year);
  const isThisYear = year === yearOf(today);
  const coverMonth = useJournal(({ overview }) => {
    const written = [...overview.months]
      .filter(([month, { count }]) => count > 0 && yearOf(month) === year)
      .map(([month]) => monthNumberOf(month));
    return (isThisYear && written.at(-1)) || openingMonth(year, people, written[0]);
  });
  const month = story ? 0 : coverMonth;

  return useMemo(() => {
    const route = { avatar, width, place, hemisphere };
    const aside: Plan['aside'] = (halt, startX) =>
      planWalk({ ...route, halts: [halt], startX, ending: 'stay' });
    const halts = story ? itineraryOf({ story, people, today }) : [settingOut(year, month, people)];
    const loops = !story || !isThisYear;
    const from = (startX: number): Walk =>
      planWalk({ ...route, halts, startX, ending: loops ? 'walkOn' : 'stay' });
    const walk = from(openingX(year));
    const newest = isThisYear && walk.stops.findLast(({ signpost }) => signpost);
    if (!newest) return { walk, opensAt: 0, loops, aside };
    // The land under the opening moment is the cover's, so that nothing jumps when the story comes.
    const opensAt = approachOf(newest);
    const shifted = from(2 * openingX(year) - groundXAt(walk.camera, opensAt));
    return { walk: shifted, opensAt, loops, aside };
  }, [year, story, avatar, place, width, hemisphere, people, today, isThisYear, month]);
}
