// What the user does. Sharing and ending work offline; asking and accepting need the server.
import { friendSchema, snapshotOf, type Friend } from '@core/api/sharing';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { changeSharing, type Ending, type Outgoing } from './sharingState';
import { exchangeNews, syncQuietly } from './syncFriends';

export async function requestFriend(scope: Scope, code: string): Promise<Friend['status']> {
  let status: Friend['status'] = 'pending_out';
  await exchangeNews(scope, async () => {
    ({ status } = await scope.server.call('POST', '/friends', {
      body: { code },
      answer: friendSchema.pick({ status: true }),
    }));
  });
  return status;
}

export function acceptFriend(scope: Scope, code: string): Promise<void> {
  return exchangeNews(scope, () => scope.server.call('POST', `/friends/${code}/accept`));
}

export async function acceptShare(scope: Scope, id: string): Promise<void> {
  await exchangeNews(scope, () => scope.server.call('POST', `/shares/${id}/accept`));
  syncQuietly(scope);
}

export async function end(scope: Scope, verb: Ending['verb'], key: string): Promise<void> {
  await changeSharing(scope, ({ endings }) => ({ endings: [...endings, { verb, key }] }));
  syncQuietly(scope);
}

/** Queues the memory as it is now. */
export async function shareMemory(scope: Scope, memoryId: string, toUserId: string): Promise<void> {
  const memory = await scope.journal.memory(memoryId);
  if (!memory) return;
  const offer = { id: newId(), memoryId, toUserId, memory: snapshotOf(memory) };
  await changeSharing(scope, ({ outbox }) => ({
    outbox: [...outbox, { offer, refs: memory.mediaRefs, awaited: null }],
  }));
  syncQuietly(scope);
}

/** Withdraws a share that is stuck on a file, and queues the rest of it. */
export async function shareWithoutFile(scope: Scope, stuck: Outgoing): Promise<void> {
  const { offer, refs, position } = stuck;
  const isKept = (_: unknown, at: number): boolean => at !== position;
  const memory = { ...offer.memory, media: offer.memory.media.filter(isKept) };
  await changeSharing(scope, ({ outbox, endings }) => ({
    endings: [...endings, { verb: 'revoke', key: offer.id }],
    outbox: [
      ...outbox,
      { offer: { ...offer, id: newId(), memory }, refs: refs.filter(isKept), awaited: null },
    ],
  }));
  syncQuietly(scope);
}

export async function retryShare(scope: Scope, id: string): Promise<void> {
  await changeSharing(scope, ({ outbox }) => ({
    outbox: outbox.map((item) =>
      item.offer.id === id ? { offer: item.offer, refs: item.refs, awaited: null } : item,
    ),
  }));
  syncQuietly(scope);
}
