import type { Memory } from '@core/records';
import type { Tone } from '@core/story/vocabulary';
import { storePerScope } from '@/journal/scope';

interface LastSave {
  /** Until the user goes elsewhere. */
  memory: Memory | null;
  /** Null until that memory has been read. */
  tone: Tone | null;
}

export const lastSaveOf = storePerScope<LastSave>({ memory: null, tone: null });
