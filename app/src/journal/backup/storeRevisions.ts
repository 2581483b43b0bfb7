// Writes the server's versions into the journal's files, merging where this device has its own.
import type { Revision } from '@core/api/backup';
import { reconcile } from '@core/reconcile';
import type { MediaRef } from '@core/records';
import { newId } from '@/platform/ids';
import { eraseDerivedText, mediaIn, removeUnusedMedia } from '../deleteMemory';
import type { Journal } from '../Journal';

/** Answers whether a merge has left something new to send. */
export function storeRevisions(journal: Journal, revisions: readonly Revision[]): Promise<boolean> {
  const surroundings = { newId, thisYear: new Date().getFullYear() };
  const items = revisions.map((revision) => ({ ...revision.record, revision }));
  return journal.batch(async () => {
    const deleted = new Set<string>();
    const dropped: MediaRef[] = [];
    let merged = false;
    try {
      await journal.editMany(items, ({ id, revision }, stored) => {
        const before = stored.get(id);
        const after = reconcile(before, revision, surroundings);
        if (!before || after.length === 0) return after;
        merged ||= after.some(({ change }) => change && change !== before.change);
        if (before.type === 'memory' && before.value && !after[0]!.value) deleted.add(id);
        const kept = new Set(mediaIn(after).map((ref) => ref.id));
        dropped.push(...mediaIn([before]).filter((ref) => !kept.has(ref.id)));
        return after;
      });
    } finally {
      // Also after a failed write, since the files that were written will not be looked at again.
      if (deleted.size > 0) await eraseDerivedText(journal, deleted);
      await removeUnusedMedia(journal, dropped);
    }
    return merged;
  });
}
