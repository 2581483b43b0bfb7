import { useEffect, useEffectEvent, useState } from 'react';
import type { MediaLocation } from '@/journal/localMedia';
import { useClock } from '@/platform/clock';
import { useConnection } from '@/platform/server/connection';

interface Search {
  /** Undefined until the first look is done. */
  location: MediaLocation | undefined;
  retry: () => void;
}

/** Until it is found, looks again when the connection returns or the user is back from Settings. */
export function useMediaLocation(locate: () => Promise<MediaLocation>): Search {
  const online = useConnection((connection) => connection.online);
  const foreground = useClock((clock) => clock.foreground);
  const [location, setLocation] = useState<MediaLocation>();
  const [tries, setTries] = useState(0);
  const locateLatest = useEffectEvent(locate);
  const found = location?.uri !== undefined;
  useEffect(() => {
    if (found || !foreground) return;
    let wanted = true;
    locateLatest().then(
      (result) => wanted && setLocation(result),
      () => wanted && setLocation({ problem: 'offline' }),
    );
    return () => {
      wanted = false;
    };
  }, [found, online, foreground, tries]);
  return {
    location,
    retry() {
      setLocation(undefined);
      setTries(tries + 1);
    },
  };
}
