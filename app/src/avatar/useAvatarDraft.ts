import { useState } from 'react';
import { STARTING_LOOK, type Hat, type Look } from '@core/looks';
import type { Avatar } from '@core/records';
import { currentJournal, useJournal } from '@/journal/store';

/** Only what was touched, so that saving keeps what another device changed meanwhile. */
type Edits = Partial<Omit<Avatar, 'id'>>;

interface AvatarDraft {
  avatar: Avatar;
  changed: boolean;
  setLook: (look: Look) => void;
  setHat: (year: number, hat: Hat) => void;
  store: () => Promise<void>;
}

function edited(stored: Avatar | null, { look, hatsByYear }: Edits): Avatar {
  return {
    id: 'avatar',
    look: look ?? stored?.look ?? STARTING_LOOK,
    hatsByYear: { ...stored?.hatsByYear, ...hatsByYear },
  };
}

export function useAvatarDraft(): AvatarDraft {
  const stored = useJournal((state) => state.avatar);
  const [edits, setEdits] = useState<Edits>({});
  const avatar = edited(stored, edits);
  return {
    avatar,
    changed: JSON.stringify(avatar) !== JSON.stringify(edited(stored, {})),
    setLook: (look) => setEdits((last) => ({ ...last, look })),
    setHat: (year, hat) =>
      setEdits((last) => ({ ...last, hatsByYear: { ...last.hatsByYear, [year]: hat } })),
    store: () => currentJournal().update('avatar', 'avatar', (current) => edited(current, edits)),
  };
}
