import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../records';

export const accountSchema = z.object({
  id: idSchema,
  contact: z.string(),
  displayName: z.string().max(LIMITS.name),
  createdAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
  plan: z.enum(['trial', 'active', 'lapsed']),
  musicSubscriber: z.boolean(),
  backupOn: z.boolean(),
  aiConsent: z.boolean(),
  /** When the user last turned each on, by the server's clock, or 0. It tells a choice from a relapse. */
  turnedOnAt: z.object({ backupOn: z.int(), aiConsent: z.int() }).optional(),
  friendCode: z.string().length(8),
});
export type Account = z.infer<typeof accountSchema>;

/** The body of `PATCH /account`. */
export const accountChangeSchema = accountSchema
  .pick({ displayName: true, backupOn: true, aiConsent: true })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;

/** The answer to `POST /auth/verify`. */
export const signedInSchema = z.object({ token: z.string(), account: accountSchema });

/** How long a sign-in code works, and how often one network may try it. */
export const SIGN_IN_CODE = { minutes: 10, tries: 5 };

/** The body of `POST /auth/request`. */
export const codeRequestSchema = z.object({ contact: z.string().max(320) });
/** The body of `POST /auth/verify`. */
export const codeAnswerSchema = codeRequestSchema.extend({ code: z.string().max(40) });
