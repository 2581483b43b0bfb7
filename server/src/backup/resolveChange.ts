// Decides what one change does to one stored record. No clock has a say.
import { createHash, randomBytes } from 'node:crypto';
import { dequal } from 'dequal/lite';
import { keyOf, type BackupRecord, type Change } from '@core/api/backup';
import { descendsFrom, lineageAfter, type Lineage } from '@core/lineage';
import { keepAbsentFields } from '@core/merge/absentFields';
import { keepWrappedKey, mergeWithoutBase } from '@core/merge/withoutBase';
import { RECORD_SCHEMAS, type Memory } from '@core/records';
import { lineageIn, recordIn } from './rows';
import type { RecordRow } from './tables';

export interface Write {
  record: BackupRecord;
  madeBy: string | null;
  lineage: Lineage;
}

/** A version that no device sent. It gets a name of its own, so that none takes it for theirs. */
export function madeByServer(record: BackupRecord, from: Lineage): Write {
  return { record, madeBy: null, lineage: lineageAfter(randomBytes(8).toString('hex'), from) };
}

/** The records to write, the changed one first. None if the change has no effect. */
export function resolveChange(change: Change, row: RecordRow | undefined): Write[] {
  const { record, baseRev, changeId, follows, lineage } = change;
  const stored = row ? lineageIn(row) : [];
  if (stored.includes(changeId)) return [];
  // What it follows counts as included, so that a request which arrives late undoes nothing.
  const asSent = {
    record,
    madeBy: changeId,
    lineage: lineageAfter(changeId, stored, lineage, follows),
  };
  if (!row) return [asSent];
  if (!lineage) return resolveForDevice(change, row, asSent);

  if (descendsFrom(lineage, stored)) return [asSent];
  if (baseRev === row.rev) {
    // The device fetched that revision before it kept lineages, and perhaps dropped fields of it.
    const data = keepAbsentFields(RECORD_SCHEMAS[record.type], recordIn(row).data, record.data);
    return [dequal(data, record.data) ? asSent : madeByServer({ ...record, data }, asSent.lineage)];
  }
  if (row.data === null) return [];
  // The lineage leaves out what the deleting device never saw, so that its author can tell.
  if (record.data === null) return [{ ...asSent, lineage: lineageAfter(changeId, lineage) }];
  // The device has the version that both began from, so merging is left to it.
  return row.data === JSON.stringify(record.data) ? [asSent] : [];
}

/** For a device that sends no lineage, and so does not merge. It may not know every field either. */
function resolveForDevice(change: Change, row: RecordRow, asSent: Write): Write[] {
  const { record, baseRev, follows = [] } = change;
  if (record.data === null) return [asSent];
  const stored = recordIn(row).data;
  const sawStored = baseRev === row.rev || (row.madeBy !== null && follows.includes(row.madeBy));
  // Only a device that knows of a deletion can bring the record back, as an import does.
  if (stored === null) return sawStored ? [asSent] : [];

  const arriving = keepAbsentFields(RECORD_SCHEMAS[record.type], stored, record.data);
  const write = (data: BackupRecord['data']): Write =>
    data === arriving
      ? { ...asSent, record: { ...record, data } }
      : madeByServer({ ...record, data }, asSent.lineage);
  if (sawStored || row.data === JSON.stringify(arriving)) {
    const isMemory = record.type === 'memory';
    return [write(isMemory ? keepWrappedKey(stored as Memory, arriving as Memory) : arriving)];
  }
  const merged = mergeWithoutBase(record.type, stored, arriving, baseRev === 0);
  return merged ? [write(merged)] : [write(stored), asSecondMemory(change)];
}

function asSecondMemory({ record, changeId }: Change): Write {
  const month = record.id.slice(0, 'YYYY-MM'.length);
  const name = createHash('sha256')
    .update(`${keyOf(record)} ${changeId}`)
    .digest('hex');
  const id = `${month}-${name.slice(0, 32)}`;
  return madeByServer({ type: 'memory', id, data: { ...(record.data as Memory), id } }, []);
}
