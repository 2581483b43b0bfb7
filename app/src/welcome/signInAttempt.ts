// A sign-in that is under way is stored, since a phone may close the app while its user fetches the mail.
import { z } from 'zod';
import { SIGN_IN_CODE } from '@core/api/account';
import { requestCode } from '@/journal/session';
import { logged } from '@/platform/log';
import { ServerFailure } from '@/platform/server/failure';
import { keyValues } from '@/platform/storage/keyValues';

const KEY = 'sign-in';

const attemptSchema = z.object({
  contact: z.string(),
  /** When the latest code was sent. Null while the contact is being typed. */
  sentAt: z.number().nullable(),
  wrongTries: z.int(),
});
export type Attempt = z.infer<typeof attemptSchema>;

/** The server gives every bad code the same answer, so that a stranger learns nothing from it. */
export function fateOfCode({ sentAt, wrongTries }: Attempt): 'alive' | 'expired' | 'usedUp' {
  if (sentAt === null || Date.now() - sentAt >= SIGN_IN_CODE.minutes * 60_000) return 'expired';
  return wrongTries < SIGN_IN_CODE.tries ? 'alive' : 'usedUp';
}

/** Goes on with a code that still works, and otherwise starts from the contact. */
export async function resumeAttempt(knownContact?: string): Promise<Attempt> {
  const stored = await keyValues
    .get(KEY)
    .then((text) => attemptSchema.nullable().parse(JSON.parse(text ?? 'null')))
    .catch(logged('read a sign-in', null));
  if (stored && fateOfCode(stored) === 'alive') return stored;
  return { contact: knownContact ?? stored?.contact ?? '', sentAt: null, wrongTries: 0 };
}

/** Null forgets it. */
export function keepAttempt(attempt: Attempt | null): void {
  const stored = attempt ? keyValues.set(KEY, JSON.stringify(attempt)) : keyValues.remove(KEY);
  stored.catch(logged('keep a sign-in'));
}

export async function sendCode(contact: string): Promise<Attempt> {
  if (!contact.trim()) throw new ServerFailure('invalid', 'bad-contact');
  await requestCode(contact);
  return { contact, sentAt: Date.now(), wrongTries: 0 };
}
