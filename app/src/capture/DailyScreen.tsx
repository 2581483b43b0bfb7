import { useState, type ReactElement } from 'react';
import { useScope, useScoped } from '@/journal/scope';
import type { ScreenProps } from '@/ui/navigation';
import { captureDraftsOf, useDraftsLoaded } from './captureDrafts';
import { FilmMode } from './FilmMode';
import { openDraft } from './openDraft';
import { SpeakMode } from './SpeakMode';
import { TypeMode } from './TypeMode';

function Capture({ route: { params } }: ScreenProps<'Daily'>): ReactElement {
  const scope = useScope();
  const mode = params?.mode ?? 'type';
  const [opened, setOpened] = useState(() => openDraft(scope, params));
  const draft = useScoped(captureDraftsOf, (drafts) => drafts?.[opened.id]) ?? opened;
  if (mode !== draft.mode) setOpened(openDraft(scope, params, draft));
  if (draft.mode === 'speak') return <SpeakMode draft={draft} atOnce={params?.atOnce} />;
  return draft.mode === 'film' ? <FilmMode draft={draft} /> : <TypeMode draft={draft} />;
}

export function DailyScreen({ route }: ScreenProps<'Daily'>): ReactElement | null {
  return useDraftsLoaded() ? <Capture key={route.params?.day} route={route} /> : null;
}
