import { useShallow } from 'zustand/react/shallow';
import { skyAt, type SkyState } from '@core/sky';
import { useClock } from '@/platform/clock';

/** The sky of the present quarter hour. */
export const useSky = (): SkyState => useClock(useShallow(({ now }) => skyAt(now)));
