import type { ReactElement } from 'react';
import type { ScreenProps } from '@/ui/navigation';
import { useDraftsLoaded } from './captureDrafts';
import { FilmMode } from './FilmMode';
import { SpeakMode } from './SpeakMode';
import { TypeMode } from './TypeMode';

export function DailyScreen({ route }: ScreenProps<'Daily'>): ReactElement | null {
  if (!useDraftsLoaded()) return null;
  if (route.params?.mode === 'speak') return <SpeakMode atOnce={route.params.atOnce} />;
  if (route.params?.mode === 'film') return <FilmMode />;
  return <TypeMode />;
}
