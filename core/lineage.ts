// A version's lineage lists the changes that made it, its own last. Unlike a revision number it
// still orders two versions after the server has gone back in time, or been replaced.
import { BACKUP_LIMITS } from './api/backup';

export type Lineage = readonly string[];

/** The lineage of the version that `change` makes out of these. */
export function lineageAfter(change: string, ...parents: (Lineage | undefined)[]): string[] {
  const earlier = new Set(parents.flatMap((parent) => parent ?? []));
  earlier.delete(change);
  return [...earlier, change].slice(-BACKUP_LIMITS.lineage);
}

/** Whether the version with the first lineage is, or was made from, the one with the second. */
export function descendsFrom(lineage: Lineage, ancestor: Lineage): boolean {
  return ancestor.length > 0 && lineage.includes(ancestor.at(-1)!);
}
