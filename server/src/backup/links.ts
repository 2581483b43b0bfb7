// Tracks what records depend on, so that media and derived text go when their memory goes.
import { cloudKeyOf, keyOf, type BackupRecord } from '@core/api/backup';
import type { Db } from '../db/schema';
import { inGroups } from './rows';

const MEDIA = 'media/';
export const mediaTarget = (cloudKey: string): string => MEDIA + cloudKey;
export const cloudKeyIn = (target: string): string => target.slice(MEDIA.length);
const isMedia = (target: string): boolean => target.startsWith(MEDIA);

/** Keys of the memories that a summary or a chat reply drew on. */
export const sourcesOf = ({ data }: BackupRecord): string[] =>
  data && 'sourceIds' in data ? data.sourceIds.map((id) => keyOf({ type: 'memory', id })) : [];

const mediaOf = ({ data }: BackupRecord): string[] =>
  data && 'mediaRefs' in data ? data.mediaRefs.map((ref) => mediaTarget(cloudKeyOf(ref))) : [];

export async function keysDrawingOn(
  tx: Db,
  accountId: string,
  memoryKeys: string[],
): Promise<string[]> {
  if (memoryKeys.length === 0) return [];
  const links = await tx
    .selectFrom('recordLinks')
    .select('key')
    .distinct()
    .where('accountId', '=', accountId)
    .where('target', 'in', memoryKeys)
    .execute();
  return links.map(({ key }) => key);
}

/** Replaces the links of these records. Answers whether some media lost a link. */
export async function relink(tx: Db, accountId: string, records: BackupRecord[]): Promise<boolean> {
  const released = new Set<string>();
  for (const keys of inGroups(records.map(keyOf))) {
    const removed = await tx
      .deleteFrom('recordLinks')
      .where('accountId', '=', accountId)
      .where('key', 'in', keys)
      .returning('target')
      .execute();
    for (const { target } of removed) if (isMedia(target)) released.add(target);
  }

  const links = records.flatMap((record) =>
    [...new Set([...sourcesOf(record), ...mediaOf(record)])].map((target) => ({
      accountId,
      key: keyOf(record),
      target,
    })),
  );
  for (const group of inGroups(links)) await tx.insertInto('recordLinks').values(group).execute();

  const needed = [...new Set(records.flatMap(mediaOf))];
  for (const target of needed) released.delete(target);
  for (const targets of inGroups(needed)) await awaitMedia(tx, accountId, targets);
  for (const targets of inGroups([...released])) await markUnused(tx, accountId, targets);
  return released.size > 0;
}

async function awaitMedia(tx: Db, accountId: string, targets: string[]): Promise<void> {
  const awaited = { state: 'awaited', bytes: 0 } as const;
  await tx
    .insertInto('backupMedia')
    .values(targets.map((target) => ({ accountId, target, ...awaited })))
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'target'])
        .doUpdateSet(awaited)
        .where('backupMedia.state', '=', 'unused'),
    )
    .execute();
}

async function markUnused(tx: Db, accountId: string, targets: string[]): Promise<void> {
  const stillLinked = tx
    .selectFrom('recordLinks')
    .select('target')
    .where('accountId', '=', accountId)
    .where('target', 'in', targets);
  await tx
    .updateTable('backupMedia')
    .set({ state: 'unused', bytes: 0 })
    .where('accountId', '=', accountId)
    .where('target', 'in', targets)
    .where('target', 'not in', stillLinked)
    .execute();
}
