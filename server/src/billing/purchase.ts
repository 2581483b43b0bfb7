import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';

/** What a store has confirmed about a subscription. */
export interface Purchase {
  key: string;
  paidUntil: number;
  /** When the store said so. An older word never replaces a newer one, such as a refund. */
  statedAt: number;
  /** The account that the app named when buying, if it did. */
  boughtFor: string | undefined;
}

export const badReceipt = (why: string): Refusal => new Refusal(422, 'bad-receipt', why);
export const storeNotSet = (): Refusal =>
  new Refusal(422, 'store-not-set', 'This server takes no receipts from that store.');

export async function recordPurchase(
  db: Db,
  accountId: string,
  { key, paidUntil, statedAt, boughtFor }: Purchase,
): Promise<void> {
  const taken = new Refusal(409, 'receipt-taken', 'That purchase belongs to another account.');
  if (boughtFor && boughtFor.toLowerCase() !== accountId) throw taken;
  await db.transaction().execute(async (tx) => {
    // Writing first locks the row, and answers with what it held.
    const known = await tx
      .insertInto('purchases')
      .values({ key, accountId, paidUntil, statedAt })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
      .returningAll()
      .executeTakeFirstOrThrow();
    if (known.accountId !== accountId) throw taken;
    if (known.statedAt > statedAt) return;
    await tx.updateTable('purchases').set({ paidUntil, statedAt }).where('key', '=', key).execute();

    const purchases = await tx
      .selectFrom('purchases')
      .select('paidUntil')
      .where('accountId', '=', accountId)
      .execute();
    const account = await tx
      .selectFrom('accounts')
      .select('paidUntil')
      .where('id', '=', accountId)
      .executeTakeFirstOrThrow();
    // Time that the operator gave stays, whatever becomes of this purchase.
    const given = account.paidUntil === known.paidUntil ? 0 : (account.paidUntil ?? 0);
    const latest = Math.max(given, ...purchases.map((purchase) => purchase.paidUntil));
    await tx
      .updateTable('accounts')
      .set({ paidUntil: latest })
      .where('id', '=', accountId)
      .execute();
  });
}
