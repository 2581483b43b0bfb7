import { z } from 'zod';
import { accountSchema } from './account';

/** The body of `POST /billing/receipt`, which answers with the account. */
export const receiptSchema = z.discriminatedUnion('store', [
  z.object({ store: z.literal('apple'), signedTransaction: z.string().max(15_000) }),
  z.object({ store: z.literal('google'), purchaseToken: z.string().regex(/^\w[\w.-]{0,2000}$/) }),
  z.object({ store: z.literal('local'), plan: accountSchema.shape.plan }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

/** The answer to `GET /billing`. */
export const billingStatusSchema = z.object({ localReceipts: z.boolean() });
