import { File } from 'expo-file-system';

/** A copy left in the cache would outlive the memory's deletion. */
export function releaseTake(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
