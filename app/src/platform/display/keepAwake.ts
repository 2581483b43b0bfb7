import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while it is mounted. A browser may refuse, which changes nothing else. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
