// Decides what one change does to one stored record. No clock has a say.
import { createHash } from 'node:crypto';
import { BACKUP_LIMITS, keyOf, type BackupRecord, type Change } from '@core/api/backup';
import { keepWrappedKey, mergeRecords } from '@core/merge';
import type { Memory } from '@core/records';
import { recordIn } from './rows';
import type { RecordRow } from './tables';

export interface Write {
  record: BackupRecord;
  madeBy: string | null;
  includes: string;
}

/** The records to write, the changed one first. None if the change has no effect. */
export function resolveChange(change: Change, row: RecordRow | undefined): Write[] {
  const { record, baseRev, changeId, follows } = change;
  const included = row?.includes ? row.includes.split(' ') : [];
  if (included.includes(changeId)) return [];

  // What it follows counts as included, so that a request which arrives late undoes nothing.
  const includes = [...new Set([...included, ...follows, changeId])]
    .slice(-BACKUP_LIMITS.rememberedChanges)
    .join(' ');
  const write = (data: BackupRecord['data']): Write => ({
    record: { ...record, data },
    madeBy: data === record.data ? changeId : null,
    includes,
  });
  if (!row || record.data === null) return [write(record.data)];

  const stored = recordIn(row).data;
  const sawStored = baseRev === row.rev || (row.madeBy !== null && follows.includes(row.madeBy));
  // Only a device that knows of a deletion can bring the record back, as an import does.
  if (stored === null) return sawStored ? [write(record.data)] : [];
  if (sawStored) {
    const isMemory = record.type === 'memory';
    return [
      write(isMemory ? keepWrappedKey(stored as Memory, record.data as Memory) : record.data),
    ];
  }
  if (row.data === JSON.stringify(record.data)) return [write(record.data)];

  const merged = mergeRecords(record.type, stored, record.data, baseRev === 0);
  return merged ? [write(merged)] : [write(stored), asSecondMemory(change)];
}

function asSecondMemory({ record, changeId }: Change): Write {
  const month = record.id.slice(0, 'YYYY-MM'.length);
  const name = createHash('sha256')
    .update(`${keyOf(record)} ${changeId}`)
    .digest('hex');
  const id = `${month}-${name.slice(0, 32)}`;
  const data = { ...(record.data as Memory), id };
  return { record: { type: 'memory', id, data }, madeBy: null, includes: '' };
}
