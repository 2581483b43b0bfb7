import { join } from 'node:path';
import type { Settings } from '../settings';
import { FolderShelf } from './FolderShelf';
import type { Shelf } from './Shelf';

export const mediaFolder = ({ DATA_DIR }: Settings): FolderShelf =>
  new FolderShelf(join(DATA_DIR, 'media'));

export async function openBucket(
  settings: Settings,
  onUnreachable: (error: unknown) => void,
): Promise<Shelf> {
  // The client is large, and most servers never need it.
  const { BucketShelf } = await import('./BucketShelf');
  const bucket = new BucketShelf(settings);
  await bucket.prepare(onUnreachable);
  return bucket;
}

export async function openShelf(
  settings: Settings,
  onUnreachable: (error: unknown) => void,
): Promise<Shelf> {
  const folder = mediaFolder(settings);
  if (!settings.MEDIA_S3_URL) return folder;
  for (const name of await folder.folders()) {
    if ((await folder.list(name)).size === 0) continue;
    throw new Error(
      `MEDIA_S3_URL is set, but ${folder.pathOf()} still holds media. ` +
        'Move it into the store with the command "move-media", then start again.',
    );
  }
  return openBucket(settings, onUnreachable);
}
