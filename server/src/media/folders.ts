import { cloudKeyIn } from '../backup/links';
import type { Db } from '../db/schema';

/** The files of one backup or one share. The owner's account row is the lock on them. */
export interface Folder {
  ownerId: string;
  folder: string;
}

const SHARE = 'share-';

export const backupFolder = (ownerId: string): Folder => ({ ownerId, folder: `backup-${ownerId}` });

export const shareFolder = (ownerId: string, shareId: string): Folder => ({
  ownerId,
  folder: SHARE + shareId,
});

/** The files that the database has for a folder, by key. */
export async function filesNamedIn(
  db: Db,
  { ownerId, folder }: Folder,
): Promise<Map<string, 'awaited' | 'stored' | 'unused'>> {
  if (folder.startsWith(SHARE)) {
    const files = await db
      .selectFrom('shareFiles')
      .select(['position', 'bytes'])
      .where('shareId', '=', folder.slice(SHARE.length))
      .execute();
    return new Map(
      files.map(({ position, bytes }) => [String(position), bytes === null ? 'awaited' : 'stored']),
    );
  }
  const files = await db
    .selectFrom('backupMedia')
    .select(['target', 'state'])
    .where('accountId', '=', ownerId)
    .execute();
  return new Map(files.map(({ target, state }) => [cloudKeyIn(target), state]));
}
