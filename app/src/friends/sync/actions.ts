// What the user does. Sharing and ending work offline; asking and accepting need the server.
import { friendSchema, snapshotOf, type Friend } from '@core/api/sharing';
import type { Journal } from '@/journal/Journal';
import { newId } from '@/platform/ids';
import { changeCircle, type Ending, type Outgoing } from './circle';
import { exchangeNews, syncQuietly } from './syncFriends';
import { serverFor } from './calls';

export async function requestFriend(journal: Journal, code: string): Promise<Friend['status']> {
  let status: Friend['status'] = 'pending_out';
  await exchangeNews(journal, async () => {
    ({ status } = await serverFor(journal)('POST', '/friends', {
      body: { code },
      answer: friendSchema.pick({ status: true }),
    }));
  });
  return status;
}

export function acceptFriend(journal: Journal, code: string): Promise<void> {
  return exchangeNews(journal, () => serverFor(journal)('POST', `/friends/${code}/accept`));
}

export async function acceptShare(journal: Journal, id: string): Promise<void> {
  await exchangeNews(journal, () => serverFor(journal)('POST', `/shares/${id}/accept`));
  syncQuietly(journal);
}

export async function end(journal: Journal, verb: Ending['verb'], key: string): Promise<void> {
  await changeCircle(journal, ({ endings }) => ({ endings: [...endings, { verb, key }] }));
  syncQuietly(journal);
}

/** Queues the memory as it is now. */
export async function shareMemory(
  journal: Journal,
  memoryId: string,
  toUserId: string,
): Promise<void> {
  const memory = await journal.memory(memoryId);
  if (!memory) return;
  const offer = { id: newId(), memoryId, toUserId, memory: snapshotOf(memory) };
  await changeCircle(journal, ({ outbox }) => ({
    outbox: [...outbox, { offer, refs: memory.mediaRefs, awaited: null }],
  }));
  syncQuietly(journal);
}

/** Withdraws a share that is stuck on a file, and queues the rest of it. */
export async function shareWithoutFile(journal: Journal, stuck: Outgoing): Promise<void> {
  const { offer, refs, position } = stuck;
  const isKept = (_: unknown, at: number): boolean => at !== position;
  const memory = { ...offer.memory, media: offer.memory.media.filter(isKept) };
  await changeCircle(journal, ({ outbox, endings }) => ({
    endings: [...endings, { verb: 'revoke', key: offer.id }],
    outbox: [
      ...outbox,
      { offer: { ...offer, id: newId(), memory }, refs: refs.filter(isKept), awaited: null },
    ],
  }));
  syncQuietly(journal);
}

export async function retryShares(
  journal: Journal,
  which: (item: Outgoing) => boolean,
): Promise<void> {
  await changeCircle(journal, ({ outbox }) => ({
    outbox: outbox.map((item) =>
      which(item) ? { offer: item.offer, refs: item.refs, awaited: null } : item,
    ),
  }));
  syncQuietly(journal);
}
