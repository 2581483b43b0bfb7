import { useEffect, useMemo, useState } from 'react';
import { fromByteArray } from 'base64-js';
import { placeIn } from '@core/homes';
import { hemisphereIn } from '@core/seasons';
import type { YearStory } from '@core/story/story';
import { inSlices } from '@/platform/turns';
import { useLife } from '../play/useLife';
import { makeGroupPhoto, makeLoop, type Keepsake, type Making } from './keepsakes';

export const KINDS = ['loop', 'photo'] as const;
export type Kind = (typeof KINDS)[number];

/** Progress is drawn in steps of this many percent, since each takes time from the picture. */
const STEP = 10;

interface Progress {
  percent: number;
  keepsake?: Keepsake;
  error?: unknown;
}

/** Makes a year's picture between frames. A failure goes to the screen's error boundary. */
export function useKeepsake(
  story: YearStory | undefined,
  kind: Kind,
  withHardDays: boolean,
  isStill: boolean,
): Omit<Progress, 'error'> & { preview?: string } {
  const life = useLife();
  const make = useMemo((): (() => Making) | undefined => {
    if (!story) return undefined;
    const { homes, zone } = life;
    const [place, hemisphere] = [placeIn(homes, story.year), hemisphereIn(homes, story.year, zone)];
    const kept = { ...life, story, place, hemisphere };
    return () => (kind === 'loop' ? makeLoop(kept, withHardDays) : makeGroupPhoto(kept));
  }, [life, story, kind, withHardDays]);

  const [latest, setLatest] = useState<Progress & { of: typeof make }>();
  useEffect(() => {
    if (!make) return;
    let isWanted = true;
    const report = (progress: Progress): void =>
      void (isWanted && setLatest({ ...progress, of: make }));
    function* work(making: Making): Generator<void, void> {
      for (let shown = 0; isWanted; yield) {
        const { done, value } = making.next();
        if (done) return report({ percent: 100, keepsake: value });
        if (value * 100 >= shown + STEP) report({ percent: (shown += STEP) });
      }
    }
    inSlices(work(make())).catch((error: unknown) => report({ percent: 0, error }));
    return () => void (isWanted = false);
  }, [make]);

  const { percent, keepsake, error }: Progress =
    latest && latest.of === make ? latest : { percent: 0 };
  const preview = useMemo(() => {
    if (!keepsake) return undefined;
    const { mimeType, bytes, still } = keepsake;
    return `data:${mimeType};base64,${fromByteArray(isStill ? still : bytes)}`;
  }, [keepsake, isStill]);
  if (error) throw error;
  return { percent, keepsake, preview };
}
