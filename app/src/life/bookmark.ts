import { perScope } from '@/journal/scope';
import type { Spot } from '@/world/chapter/readings';

interface Bookmark {
  /** The year that the user last chose. */
  year?: number;
  left?: { year: number; spot: Spot; paused: boolean };
}

/** Where the user was in My Life, kept while they visit its other tabs. Nothing draws from it. */
export const bookmarkOf = perScope((): Bookmark => ({}));
