// Media that is on this device: the app's own file, or an asset in the phone's library.
import type { MediaRef } from '@core/records';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { assetFileUri, assetState } from '@/platform/library/mediaLibrary';
import type { Journal } from './Journal';
import { mediaPath } from './mediaPaths';
import { usePreferences } from './preferences';

export type MediaProblem = 'missing' | 'no-access' | 'offline';
export type MediaLocation =
  { uri: string; problem?: undefined } | { uri?: undefined; problem: MediaProblem };

/** The URI is for showing and playing, and may be the library's own kind. */
export async function locateOnDevice(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const own = await mediaFileUri(mediaPath(journal, ref));
  if (own) return { uri: own };
  // On another phone the same id may be another photo.
  if (!ref.localId || ref.installId !== usePreferences.getState().installId) {
    return { problem: 'missing' };
  }
  const state = await assetState(ref.localId);
  return state === 'present' ? { uri: ref.localId } : { problem: state };
}

/** A file whose bytes can be read. `offline` is a library asset that is only in iCloud for now. */
export async function localMediaFile(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateOnDevice(journal, ref);
  if (found.uri !== ref.localId) return found;
  const uri = await assetFileUri(found.uri);
  return uri ? { uri } : { problem: 'offline' };
}
