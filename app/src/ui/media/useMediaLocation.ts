import { useLoaded } from '@/async/useLoaded';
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
  const { value, error, retry } = useLoaded<MediaLocation | undefined>(
    'location',
    async (last) => (last?.uri || !foreground ? last : locate()),
    { version: `${online} ${foreground}` },
  );
  return { location: error ? { problem: 'offline' } : value, retry };
}
