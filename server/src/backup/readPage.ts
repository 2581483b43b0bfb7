import type { Page } from '@core/api/backup';
import type { Db } from '../db/schema';
import { latestMark, requireKnownMark } from './history';
import { lineageIn, recordIn } from './rows';

const PAGE_RECORDS = 1000;
/** In characters. A page ends with the record that passes it. */
const PAGE_SIZE = 1_000_000;

/** The records whose revision is above `after`, oldest first, read at one moment. */
export function readPage(db: Db, accountId: string, after: number, mark?: string): Promise<Page> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async (tx) => {
    await requireKnownMark(tx, accountId, mark);
    const records = tx.selectFrom('records').where('accountId', '=', accountId);

    const sizes = await records
      .where('rev', '>', after)
      .select(['rev', 'size'])
      .orderBy('rev')
      .limit(PAGE_RECORDS)
      .execute();
    const latest = await latestMark(tx, accountId);
    if (sizes.length === 0) return { mark: latest, revisions: [], remaining: 0 };

    let total = 0;
    const last = sizes.find(({ size }) => (total += size) > PAGE_SIZE) ?? sizes.at(-1)!;
    const rows = await records
      .where('rev', '>', after)
      .select(['key', 'rev', 'data', 'includes'])
      .where('rev', '<=', last.rev)
      .orderBy('rev')
      .execute();
    const { remaining } = await records
      .where('rev', '>', last.rev)
      .select(({ fn }) => fn.countAll<number>().as('remaining'))
      .executeTakeFirstOrThrow();
    const revisions = rows.map((row) => ({
      rev: row.rev,
      record: recordIn(row),
      lineage: lineageIn(row),
    }));
    return { mark: latest, revisions, remaining };
  });
}
