// What this device knows of friends and shares, and what it has yet to tell the server.
import { z } from 'zod';
import { create } from 'zustand';
import { friendSchema, incomingShareSchema, offerSchema, sentShareSchema } from '@core/api/sharing';
import { mediaRefSchema } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { readValue, writeValue } from '@/journal/sideFiles';
import { useJournal } from '@/journal/store';
import type { Folder } from '@/platform/storage/folder';

const FILE = 'circle';

const outgoingSchema = z.object({
  offer: offerSchema,
  /** The files behind `offer.memory.media`, in the same order. */
  refs: z.array(mediaRefSchema),
  /** Positions of the files that the server waits for. Null until it has heard of the share. */
  awaited: z.array(z.int()).nullable(),
  problem: z.enum(['lapsed', 'full', 'missing', 'noAccess', 'unclean', 'tooLarge']).optional(),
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

const circleSchema = z.object({
  friends: z.array(friendSchema),
  inbox: z.array(incomingShareSchema),
  sent: z.array(sentShareSchema),
  outbox: z.array(outgoingSchema),
  endings: z.array(endingSchema),
});
export type Circle = z.infer<typeof circleSchema>;

export const NOBODY: Circle = { friends: [], inbox: [], sent: [], outbox: [], endings: [] };

export const useCircle = create<Circle>(() => NOBODY);

export const circleFolder = (journal: Journal): Folder => journal.folder('friends');

export const isOpen = (journal: Journal): boolean => useJournal.getState().journal === journal;

/** The circle as it will be once the server has heard every ending. */
function afterEndings({ endings, ...circle }: Circle): Circle {
  const ended = new Set(endings.filter(({ verb }) => verb !== 'decline').map(({ key }) => key));
  const declined = new Set(endings.filter(({ verb }) => verb === 'decline').map(({ key }) => key));
  const friends = circle.friends.filter(
    ({ code, status }) => !ended.has(code) && (status === 'accepted' || !declined.has(code)),
  );
  const accepted = new Set(
    friends.filter(({ status }) => status === 'accepted').map(({ userId }) => userId),
  );
  const stands = (id: string, userId: string): boolean => !ended.has(id) && accepted.has(userId);
  return {
    endings,
    friends,
    inbox: circle.inbox.filter(({ id, fromUserId }) => stands(id, fromUserId)),
    sent: circle.sent.filter(({ id, toUserId }) => stands(id, toUserId)),
    outbox: circle.outbox.filter(({ offer }) => stands(offer.id, offer.toUserId)),
  };
}

const same = (a: Circle, b: Circle): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Resolves with the new circle once it is stored. Nothing is written if nothing changed. */
export function changeCircle(
  journal: Journal,
  change: (circle: Circle) => Partial<Circle>,
): Promise<Circle> {
  const folder = circleFolder(journal);
  return folder.exclusively(async () => {
    const before = afterEndings((await readValue(folder, FILE, circleSchema)) ?? NOBODY);
    const after = afterEndings({ ...before, ...change(before) });
    if (!same(before, after)) await writeValue(folder, FILE, circleSchema.parse(after));
    if (isOpen(journal) && !same(afterEndings(useCircle.getState()), after)) {
      useCircle.setState(after);
    }
    return after;
  });
}

export const readCircle = (journal: Journal): Promise<Circle> => changeCircle(journal, () => ({}));

/** Null takes the share out of the queue. */
export function changeOutgoing(
  journal: Journal,
  id: string,
  change: Partial<Outgoing> | null,
): Promise<Circle> {
  return changeCircle(journal, ({ outbox }) => ({
    outbox: outbox.flatMap((item) => {
      if (item.offer.id !== id) return [item];
      return change ? [{ ...item, ...change }] : [];
    }),
  }));
}
