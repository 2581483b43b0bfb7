// Choices that belong to this device rather than to the account.
import { z } from 'zod';
import { create } from 'zustand';
import { newId } from '@/platform/ids';
import { keyValues } from '@/platform/storage/keyValues';

const KEY = 'preferences';

const preferencesSchema = z.object({
  /** Tells this installation from any other, where the same library id may be another photo. */
  installId: z.string().catch(newId),
  tourSeen: z.boolean().catch(false),
  /** The damaged files that the user has been told about. */
  damageSeen: z.array(z.string()).catch([]),
  /** The account whose lapse has been announced. */
  paywallShownTo: z.string().nullable().catch(null),
  /** Whether films and voices in Play my life are heard. */
  playSound: z.boolean().catch(true),
  reminderOn: z.boolean().catch(true),
  /** `HH:mm` on the local clock. */
  reminderTime: z.iso.time({ precision: -1 }).catch('20:00'),
});
type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferences = create<Preferences>(() => preferencesSchema.parse({}));

export function setPreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  return keyValues.set(KEY, JSON.stringify(usePreferences.getState()));
}

export async function loadPreferences(): Promise<void> {
  const stored = await keyValues.get(KEY);
  if (stored) usePreferences.setState(preferencesSchema.parse(JSON.parse(stored)));
  else await setPreferences({});
}
