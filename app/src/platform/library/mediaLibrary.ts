// Photos and videos that stay in the phone's library. An id is a `ph://` or `content://` URI.
import { Asset, getPermissionsAsync } from 'expo-media-library';
import { logFailure, logged } from '../log';

export type AssetState = 'present' | 'missing' | 'no-access';

export async function assetState(id: string): Promise<AssetState> {
  const { granted, accessPrivileges } = await getPermissionsAsync(false, ['photo', 'video']);
  // On iOS, a look-up without access would raise the system's prompt.
  if (!granted) return 'no-access';
  try {
    // Unlike its URI, an asset's name is known without downloading it from iCloud.
    await new Asset(id).getFilename();
    return 'present';
  } catch (error) {
    logFailure('find a library asset', error);
    return accessPrivileges === 'limited' ? 'no-access' : 'missing';
  }
}

/** Null where the bytes are out of reach for now, as for an asset in iCloud while offline. */
export function assetFileUri(id: string): Promise<string | null> {
  return new Asset(id).getUri().catch(logged('read a library asset', null));
}
