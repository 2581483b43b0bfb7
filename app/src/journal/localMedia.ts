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

/**
 * iOS names an asset by a UUID, which a restored phone keeps though it has a new `installId`.
 * Android counts from one, so on another phone the same id may be another photo.
 */
const isUniversal = (localId: string): boolean =>
  /^ph:\/\/[0-9A-F]{8}(-[0-9A-F]{4}){3}-[0-9A-F]{12}/i.test(localId);

/** The URI is for showing and playing, and may be the library's own kind. */
export async function locateOnDevice(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const own = await mediaFileUri(mediaPath(journal, ref));
  if (own) return { uri: own };
  const { localId, installId } = ref;
  const wasPickedHere = installId === usePreferences.getState().installId;
  if (!localId || !(wasPickedHere || isUniversal(localId))) return { problem: 'missing' };
  const state = await assetState(localId);
  if (state === 'present') return { uri: localId };
  return { problem: wasPickedHere ? state : 'missing' };
}

/** A file whose bytes can be read. `offline` is a library asset that is only in iCloud for now. */
export async function localMediaFile(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateOnDevice(journal, ref);
  if (found.uri !== ref.localId) return found;
  const uri = await assetFileUri(found.uri);
  return uri ? { uri } : { problem: 'offline' };
}
