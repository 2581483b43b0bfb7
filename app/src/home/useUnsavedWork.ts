import { useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';
import { useLoaded } from '@/async/useLoaded';
import { captureDraftsOf, unsavedIn, useDraftsLoaded } from '@/capture/captureDrafts';
import { dateOf, isKept, type CaptureDraft } from '@/capture/draft';
import { MODE_ICONS } from '@/capture/modes';
import { useScope, useScoped, type Scope } from '@/journal/scope';
import { unsavedDrafts } from '@/memories/editorDrafts';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { formatRecentDay } from '@/ui/dates';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';
import { unsavedForm } from './unsavedForms';

/** A launch or a Save is drawn first. */
const READ_DELAY_MS = 150;

interface Work extends Unsaved {
  key: string;
  /** False where it lasts only while the app is open. */
  isKept: boolean;
}

function describeCapture(draft: CaptureDraft, today: string): Work {
  const { id, mode, words } = draft;
  const date = dateOf(draft, today);
  return {
    key: id,
    icon: MODE_ICONS[mode],
    title: t(`capture.unsaved.${mode}`),
    detail: words?.trim() || formatRecentDay(date, today),
    isKept: isKept(draft),
    open: () => goTo('Daily', { mode, draft: id }),
  };
}

async function readOthers(scope: Scope): Promise<Work[]> {
  const [edits, names] = await Promise.all([unsavedDrafts(scope), scope.drafts.names()]);
  const work: Work[] = edits.map(({ key, words, params, ...draft }) => ({
    key,
    icon: 'text-long',
    title: t('id' in params ? 'home.unsaved.edit' : 'home.unsaved.write'),
    detail: words,
    isKept: draft.isKept,
    open: () => goTo('Write', params),
  }));
  for (const key of names) {
    const form = await unsavedForm(scope, key);
    if (form) work.push({ ...form, key, isKept: scope.drafts.isKept(key) });
  }
  return work;
}

/** All that the user has begun and not saved. It rests while they type on another screen. */
export function useUnsavedWork(): Work[] {
  const scope = useScope();
  const today = useToday();
  const focused = useIsFocused();
  useDraftsLoaded();
  const captures = useScoped(
    captureDraftsOf,
    useShallow((drafts) => (focused ? unsavedIn(drafts) : null)),
  );
  const writes = useScoped(
    ({ drafts }) => drafts.writes,
    (count) => (focused ? count : null),
  );
  const [seen, setSeen] = useState({ captures, writes });
  if (focused && (captures !== seen.captures || writes !== seen.writes))
    setSeen({ captures, writes });
  const others = useLoaded('unsaved work', () => readOthers(scope), {
    version: `${seen.writes}`,
    delayMs: READ_DELAY_MS,
  });
  return [
    ...(seen.captures ?? []).map((draft) => describeCapture(draft, today)),
    ...(others.value ?? []),
  ];
}
