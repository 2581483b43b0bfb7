import type { ReactElement } from 'react';
import { useDraftsLoaded } from './captureDrafts';
import { TypeMode } from './TypeMode';

export function DailyScreen(): ReactElement | null {
  return useDraftsLoaded() ? <TypeMode /> : null;
}
