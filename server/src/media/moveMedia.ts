import type { Settings } from '../settings';
import { mediaFolder, openBucket } from './openShelf';

const AT_ONCE = 8;

/** The operator's command. A file leaves the folder once the store has it, so a rerun resumes. */
export async function moveMedia(settings: Settings): Promise<string> {
  if (!settings.MEDIA_S3_URL)
    throw new Error('Set MEDIA_S3_URL to the store that takes the media.');
  const source = mediaFolder(settings);
  const bucket = await openBucket(settings, (cause) => {
    throw new Error('The object store is out of reach.', { cause });
  });
  let moved = 0;
  try {
    for (const folder of await source.folders()) {
      const files = [...(await source.list(folder))];
      while (files.length > 0) {
        const group = files.splice(0, AT_ONCE);
        await Promise.all(
          group.map(([key, bytes]) =>
            bucket.put(folder, key, { path: source.pathOf(folder, key), bytes }),
          ),
        );
        await source.remove(
          folder,
          group.map(([key]) => key),
        );
        moved += group.length;
      }
    }
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`Stopped after ${moved} files: ${reason}. Run it again to go on.`, { cause });
  } finally {
    bucket.close();
  }
  return `Files moved into the store: ${moved}`;
}
