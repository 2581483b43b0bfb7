// The unsaved avatar lives outside React, so that a choice renders only what shows it.
import { dequal } from 'dequal';
import { createStore, useStore, type StoreApi } from 'zustand';
import { STARTING_LOOK } from '@core/looks';
import { mergeFields } from '@core/merge/fields';
import type { Avatar } from '@core/records';
import { useJournal } from '@/journal/store';

const STARTING_AVATAR: Avatar = { id: 'avatar', look: STARTING_LOOK, hatsByYear: {} };

/** It keeps the version that it began from, so that it undoes nothing from another device. */
type Edits = { base: Avatar | null; edited: Avatar } | null;

export type Draft = StoreApi<Edits>;

export const createDraft = (): Draft => createStore<Edits>(() => null);

export function applied(edits: Edits, stored: Avatar | null): Avatar {
  const saved = stored ?? STARTING_AVATAR;
  return edits ? mergeFields(edits.base ?? STARTING_AVATAR, saved, edits.edited).merged : saved;
}

const useStored = (): Avatar | null => useJournal((state) => state.avatar);

export const useDraftAvatar = (draft: Draft): Avatar => applied(useStore(draft), useStored());

export function useChangeDraft(draft: Draft): (change: (avatar: Avatar) => Avatar) => void {
  const stored = useStored();
  return (change) =>
    draft.setState((edits) => ({ base: stored, edited: change(applied(edits, stored)) }));
}

export function useHasChanges(draft: Draft): boolean {
  const stored = useStored();
  return useStore(draft, (edits) => !dequal(applied(edits, stored), applied(null, stored)));
}
