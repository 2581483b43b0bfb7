// Applies one upload, whole or not at all.
import { keyOf, type Change, type Receipts } from '@core/api/backup';
import type { AccountRow } from '../account/tables';
import type { Context } from '../context';
import { eraseTraces } from '../db/eraseTraces';
import type { Db } from '../db/schema';
import { backupFull, requireUploadsAllowed } from './guards';
import { extendRun, latestMark, requireKnownMark } from './history';
import { keysDrawingOn, relink, sourcesOf } from './links';
import { removeUnusedMedia } from './media';
import { madeByServer, resolveChange, type Write } from './resolveChange';
import { inGroups, lineageIn, recordIn, withBackupLocked } from './rows';
import type { RecordRow } from './tables';

/** In characters. A ten-year diary of long entries is about eight million. */
const MOST_TEXT = 1e9;
const ROW_OVERHEAD = 200;

type Rows = Map<string, RecordRow>;

export async function saveChanges(
  context: Context,
  run: string,
  accountId: string,
  { mark, changes }: { mark?: string; changes: Change[] },
): Promise<Receipts> {
  let releasedMedia = false;
  const onlyDeletions = changes.every(({ record }) => record.data === null);

  const answer = await withBackupLocked(context.db, accountId, async (tx, account) => {
    if (!onlyDeletions) requireUploadsAllowed(account, context.now());
    await requireKnownMark(tx, accountId, mark);

    const rows: Rows = new Map();
    await loadRows(
      tx,
      accountId,
      rows,
      changes.map(({ record }) => keyOf(record)),
    );
    const writes = new Map(
      changes
        .flatMap((change) => resolveChange(change, rows.get(keyOf(change.record))))
        .map((write) => [keyOf(write.record), write]),
    );
    if (writes.size === 0) {
      return { mark: await latestMark(tx, accountId), receipts: receiptsFor(changes, rows) };
    }

    await eraseDerivedText(tx, accountId, rows, writes);
    // Deletion markers go through a full backup too, though not without end.
    const lastRev = await store(tx, account, rows, writes, MOST_TEXT * (onlyDeletions ? 2 : 1));
    releasedMedia = await relink(
      tx,
      accountId,
      [...writes.values()].map(({ record }) => record),
    );
    return {
      mark: await extendRun(tx, accountId, run, lastRev),
      receipts: receiptsFor(changes, rows),
    };
  });

  // A repeated deletion finishes a removal that a kill cut short.
  const deletes = changes.some(({ record }) => record.data === null);
  if (releasedMedia || deletes) await removeUnusedMedia(context, accountId);
  if (deletes) await eraseTraces(context);
  return answer;
}

async function loadRows(tx: Db, accountId: string, rows: Rows, keys: string[]): Promise<void> {
  for (const group of inGroups(keys.filter((key) => !rows.has(key)))) {
    const found = await tx
      .selectFrom('records')
      .selectAll()
      .where('accountId', '=', accountId)
      .where('key', 'in', group)
      .execute();
    for (const row of found) rows.set(row.key, row);
  }
}

/** Summaries and chat replies that drew on a deleted memory become deletion markers. */
async function eraseDerivedText(
  tx: Db,
  accountId: string,
  rows: Rows,
  writes: Map<string, Write>,
): Promise<void> {
  const records = [...writes.values()].map(({ record }) => record);
  const deletedNow = records.filter(({ type, data }) => type === 'memory' && !data).map(keyOf);
  const dependents = await keysDrawingOn(tx, accountId, deletedNow);
  const stored = dependents.filter((key) => !writes.has(key));
  await loadRows(tx, accountId, rows, stored);

  const deleted = new Set(deletedNow);
  const sources = [...new Set(records.flatMap(sourcesOf))].filter((key) => !writes.has(key));
  for (const group of inGroups(sources)) {
    const markers = await tx
      .selectFrom('records')
      .select('key')
      .where('accountId', '=', accountId)
      .where('key', 'in', group)
      .where('data', 'is', null)
      .execute();
    for (const { key } of markers) deleted.add(key);
  }
  const arriving = records.filter((record) => sourcesOf(record).some((key) => deleted.has(key)));

  for (const key of [...stored, ...arriving.map(keyOf)]) {
    const lineage = writes.get(key)?.lineage ?? lineageIn(rows.get(key)!);
    writes.set(key, madeByServer(recordIn({ key, data: null }), lineage));
  }
}

/** Numbers and writes the records, and answers with the last revision. */
async function store(
  tx: Db,
  account: AccountRow,
  rows: Rows,
  writes: Map<string, Write>,
  mostText: number,
): Promise<number> {
  let { lastRev, backupSize } = account;
  const written = [...writes].map(([key, { record, madeBy, lineage }]): RecordRow => {
    const includes = lineage.join(' ');
    const data = record.data && JSON.stringify(record.data);
    const size = ROW_OVERHEAD + (data?.length ?? 0);
    const row = { accountId: account.id, key, rev: ++lastRev, data, size, madeBy, includes };
    backupSize += size - (rows.get(key)?.size ?? 0);
    rows.set(key, row);
    return row;
  });
  if (backupSize > Math.max(mostText, account.backupSize)) throw backupFull();

  for (const group of inGroups(written)) {
    await tx
      .insertInto('records')
      .values(group)
      .onConflict((conflict) =>
        conflict.columns(['accountId', 'key']).doUpdateSet(({ ref }) => ({
          rev: ref('excluded.rev'),
          data: ref('excluded.data'),
          size: ref('excluded.size'),
          madeBy: ref('excluded.madeBy'),
          includes: ref('excluded.includes'),
        })),
      )
      .execute();
  }
  await tx
    .updateTable('accounts')
    .set({ lastRev, backupSize })
    .where('id', '=', account.id)
    .execute();
  return lastRev;
}

function receiptsFor(changes: Change[], rows: Rows): Receipts['receipts'] {
  return changes.map(({ record, changeId, lineage }) => {
    const row = rows.get(keyOf(record))!;
    return {
      rev: row.rev,
      ...(row.madeBy !== changeId && { record: recordIn(row) }),
      ...(lineage && { lineage: lineageIn(row) }),
    };
  });
}
