import type { Day } from '@core/days';
import type { ReadBytes } from '@core/takenDay';

/** What each platform can tell about a picked file. */
export interface PickedFacts {
  bytes: number;
  readable: boolean;
  durationSec: number | null;
  /** Null where the picker gave no id that the library knows. */
  libraryId: string | null;
  libraryDay: Day | null;
  read: ReadBytes;
}
