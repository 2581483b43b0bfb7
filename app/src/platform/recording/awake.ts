import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'recording';
// Not every browser has a wake lock, and a recording does without.
const ignore = (): void => undefined;

/** Android can lock its screen after 15 seconds. Returns a function that lets it again. */
export function stayAwake(): () => void {
  const awake = activateKeepAwakeAsync(TAG);
  awake.catch(ignore);
  return () => void awake.then(() => deactivateKeepAwake(TAG)).catch(ignore);
}
