// What this device knows of friends and shares, and what it has yet to tell the server.
import { dequal } from 'dequal';
import { z } from 'zod';
import { friendSchema, incomingShareSchema, offerSchema, sentShareSchema } from '@core/api/sharing';
import { mediaRefSchema } from '@core/records';
import { storePerScope, type Scope } from '@/journal/scope';
import { StoredValue } from '@/journal/StoredValue';

const outgoingSchema = z.object({
  offer: offerSchema,
  /** The files behind `offer.memory.media`, in the same order. */
  refs: z.array(mediaRefSchema),
  /** Positions of the files that the server waits for. Null until it has heard of the share. */
  awaited: z.array(z.int()).nullable(),
  /** Format 1 also held shares back for a lapsed plan, and those are now simply sent. */
  problem: z
    .enum(['full', 'missing', 'noAccess', 'unclean', 'tooLarge'])
    .optional()
    .catch(undefined),
  /** The file that the problem lies with. */
  position: z.int().optional(),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

/** Something ended here that the server may not know of. `key` is a share's id or a friend's code. */
const endingSchema = z.object({
  verb: z.enum(['revoke', 'skip', 'decline', 'remove']),
  key: z.string(),
});
export type Ending = z.infer<typeof endingSchema>;

const sharingSchema = z.object({
  friends: z.array(friendSchema),
  inbox: z.array(incomingShareSchema),
  sent: z.array(sentShareSchema),
  outbox: z.array(outgoingSchema),
  endings: z.array(endingSchema),
});
export type SharingState = z.infer<typeof sharingSchema>;

const NOBODY: SharingState = { friends: [], inbox: [], sent: [], outbox: [], endings: [] };

export const sharingOf = storePerScope(NOBODY);

export const storedSharing = ({ journal }: Scope): StoredValue<SharingState> =>
  new StoredValue(journal, 'friends', 'circle', sharingSchema);

/** The state as it will be once the server has heard every ending. */
function afterEndings({ endings, ...sharing }: SharingState): SharingState {
  const ended = new Set(endings.filter(({ verb }) => verb !== 'decline').map(({ key }) => key));
  const declined = new Set(endings.filter(({ verb }) => verb === 'decline').map(({ key }) => key));
  const friends = sharing.friends.filter(
    ({ code, status }) => !ended.has(code) && (status === 'accepted' || !declined.has(code)),
  );
  const accepted = new Set(
    friends.filter(({ status }) => status === 'accepted').map(({ userId }) => userId),
  );
  const stands = (id: string, userId: string): boolean => !ended.has(id) && accepted.has(userId);
  return {
    endings,
    friends,
    inbox: sharing.inbox.filter(({ id, fromUserId }) => stands(id, fromUserId)),
    sent: sharing.sent.filter(({ id, toUserId }) => stands(id, toUserId)),
    outbox: sharing.outbox.filter(({ offer }) => stands(offer.id, offer.toUserId)),
  };
}

/** Resolves with the new state once it is stored. */
export async function changeSharing(
  scope: Scope,
  change: (sharing: SharingState) => Partial<SharingState>,
): Promise<SharingState> {
  const stored = await storedSharing(scope).change((before) => {
    const after = afterEndings({ ...(before ?? NOBODY), ...change(before ?? NOBODY) });
    return dequal(after, before ?? NOBODY) ? before : after;
  });
  const after = stored ?? NOBODY;
  if (!dequal(sharingOf(scope).getState(), after)) sharingOf(scope).setState(after);
  return after;
}

export const readSharing = (scope: Scope): Promise<SharingState> =>
  changeSharing(scope, () => ({}));

/** Null takes the share out of the queue. */
export function changeOutgoing(
  scope: Scope,
  id: string,
  change: Partial<Outgoing> | null,
): Promise<SharingState> {
  return changeSharing(scope, ({ outbox }) => ({
    outbox: outbox.flatMap((item) => {
      if (item.offer.id !== id) return [item];
      return change ? [{ ...item, ...change }] : [];
    }),
  }));
}
