// The operator's command that shows an account, and sets its plan and music flag.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { normaliseContact } from '../auth/contact';
import { openDatabase } from '../db/openDatabase';
import type { Settings } from '../settings';
import { describeAccount } from './accounts';
import { datesFor } from './plan';

export const ACCOUNT_USAGE = 'account <contact> [--plan trial|active|lapsed] [--music on|off]';

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    plan: z.enum(['trial', 'active', 'lapsed']).optional(),
    music: z.enum(['on', 'off']).optional(),
  }),
});

export async function runAccountCommand(
  args: string[],
  settings: Settings,
  now: number,
): Promise<string> {
  const options = { plan: { type: 'string' }, music: { type: 'string' } } as const;
  const parsed = argumentsSchema.safeParse(parseArgs({ args, options, allowPositionals: true }));
  if (!parsed.success) throw new Error(`Usage: ${ACCOUNT_USAGE}`);
  const { plan, music } = parsed.data.values;
  const contact = normaliseContact(parsed.data.positionals[0], settings.PHONE_COUNTRY);

  const db = await openDatabase(settings);
  try {
    const account = await db
      .selectFrom('accounts')
      .selectAll()
      .where('contact', '=', contact)
      .executeTakeFirst();
    if (!account) throw new Error(`${contact} has no account here.`);
    const change = {
      ...(plan && datesFor(plan, account, now)),
      ...(music && { musicSubscriber: Number(music === 'on') }),
    };
    if (plan || music) {
      await db.updateTable('accounts').set(change).where('id', '=', account.id).execute();
    }
    const result = describeAccount({ ...account, ...change }, now);
    return `${contact}: plan ${result.plan}, music ${result.musicSubscriber ? 'on' : 'off'}`;
  } finally {
    await db.destroy();
  }
}
