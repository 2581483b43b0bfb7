import { useEffect, useState } from 'react';
import { useCurrentRoute } from '@/ui/navigation';

/** The change of screen is drawn first. */
const DELAY_MS = 300;

/** While Daily 20 covers it, Home puts away whatever it would have to redraw on Save. */
export function useIsResting(): boolean {
  const [isResting, setIsResting] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = useCurrentRoute.subscribe((route, before) => {
      const isCovered = route?.name === 'Daily';
      if (isCovered === (before?.name === 'Daily')) return;
      clearTimeout(timer);
      timer = setTimeout(() => setIsResting(isCovered), DELAY_MS);
    });
    return () => {
      stopWatching();
      clearTimeout(timer);
    };
  }, []);
  return isResting;
}
