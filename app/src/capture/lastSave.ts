import type { Memory } from '@core/records';
import type { Tone } from '@core/story/vocabulary';
import { storePerScope } from '@/journal/scope';

interface LastSave {
  /** Counts up as Save is tapped, so that Home can put aside whatever would slow it. */
  attempts: number;
  /** Until the user goes elsewhere. */
  memory: Memory | null;
  /** Null until that memory has been read. */
  tone: Tone | null;
}

export const lastSaveOf = storePerScope<LastSave>({ attempts: 0, memory: null, tone: null });
