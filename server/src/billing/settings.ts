import { readFileSync } from 'node:fs';
import { z } from 'zod';

const fileContent = z.string().transform((path) => readFileSync(path));

export const billingSettingsSchema = z.object({
  PLAN_PRODUCT_ID: z.string().default('yearly'),
  STORE_APP_ID: z.string().default('app.pixeljournal.diary'),
  APPLE_ROOT_CERTIFICATE: fileContent.optional(),
  GOOGLE_SERVICE_ACCOUNT: fileContent
    .transform((content): unknown => JSON.parse(content.toString()))
    .pipe(z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() }))
    .optional(),
  GOOGLE_PLAY_URL: z.url().default('https://androidpublisher.googleapis.com'),
  /** Accepts the stores' sandbox purchases, which only their reviewers and your testers can make. */
  BILLING_SANDBOX: z.stringbool().default(false),
  /** Accepts those, and the local Billing's receipts, which anyone can make. */
  BILLING_TEST_MODE: z.stringbool().default(false),
});

export type BillingSettings = z.infer<typeof billingSettingsSchema>;

export const takesSandbox = (settings: BillingSettings): boolean =>
  settings.BILLING_SANDBOX || settings.BILLING_TEST_MODE;
