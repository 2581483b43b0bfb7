// The unsaved avatar lives outside React, so that a choice renders only what shows it.
import { createStore, useStore, type StoreApi } from 'zustand';
import { STARTING_LOOK, type Hat } from '@core/looks';
import type { Avatar } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { useJournal } from '@/journal/store';

/** Only what was touched, so that saving keeps what another device changed meanwhile. */
type Edits = Partial<Omit<Avatar, 'id'>>;

export type Draft = StoreApi<Edits>;

export const createDraft = (): Draft => createStore<Edits>(() => ({}));

function edited(stored: Avatar | null, { look, hatsByYear }: Edits): Avatar {
  return {
    id: 'avatar',
    look: look ?? stored?.look ?? STARTING_LOOK,
    hatsByYear: { ...stored?.hatsByYear, ...hatsByYear },
  };
}

export function chooseHat(draft: Draft, year: number, hat: Hat): void {
  draft.setState(({ hatsByYear }) => ({ hatsByYear: { ...hatsByYear, [year]: hat } }));
}

export function useDraftAvatar(draft: Draft): Avatar {
  return edited(
    useJournal((state) => state.avatar),
    useStore(draft),
  );
}

export function useHasChanges(draft: Draft): boolean {
  const stored = useJournal((state) => state.avatar);
  return useStore(
    draft,
    (edits) => JSON.stringify(edited(stored, edits)) !== JSON.stringify(edited(stored, {})),
  );
}

export function saveDraft(journal: Journal, draft: Draft): Promise<void> {
  return journal.update('avatar', 'avatar', (stored) => edited(stored, draft.getState()));
}
