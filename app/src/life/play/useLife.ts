import { useMemo } from 'react';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import type { Life } from '@/world/chapter/episodes';
import { deviceZone } from '@/world/sky/deviceZone';

/** For screens past the welcome, by when there is an avatar and a home. */
export function useLife(): Life {
  const avatar = useJournal((state) => state.avatar)!;
  const homes = useJournal((state) => state.homes)!;
  const people = useJournal((state) => state.people);
  const today = useToday();
  return useMemo(
    () => ({ avatar, homes, people, today, zone: deviceZone() }),
    [avatar, homes, people, today],
  );
}
