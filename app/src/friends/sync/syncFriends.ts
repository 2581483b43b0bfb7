// Messages and files travel separately, so that a long video never holds up a withdrawal.
import { friendListSchema, inboxSchema, sentListSchema } from '@core/api/sharing';
import { fileOf } from '@core/entries';
import { perScope, type Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { logged } from '@/platform/log';
import { unlessGone } from '@/platform/server/failure';
import { changeSharing, readSharing, sharingOf, storedSharing } from './sharingState';
import { announceShares, uploadFiles } from './outbox';
import { discardCopiesNotIn, downloadFiles, fetchCopy, lacksCopy } from './received';

/** Lets the first screen draw, and a burst of changes settle. */
const AFTER_CHANGE_MS = 600;
const BETWEEN_SYNCS_MS = 60_000;

/** For each share, the stamp of the file in which its memory was last seen alive. */
const seenAliveOf = perScope(() => new Map<string, string | undefined>());

/** Goes by deletion markers, so it holds for a share that another device made. */
async function revokeDeleted(scope: Scope): Promise<void> {
  const { sent, outbox } = await readSharing(scope);
  const seenAlive = seenAliveOf(scope);
  const deleted = new Set<string>();
  for (const { id, memoryId } of [...sent, ...outbox.map(({ offer }) => offer)]) {
    const stamp = scope.journal.index[fileOf('memory', memoryId)]?.stamp;
    if (seenAlive.get(id) === stamp) continue;
    if ((await scope.journal.entry('memory', memoryId))?.value === null) deleted.add(id);
    else seenAlive.set(id, stamp);
  }
  if (deleted.size === 0) return;
  const revocations = [...deleted].map((key) => ({ verb: 'revoke', key }) as const);
  await changeSharing(scope, ({ endings }) => ({ endings: [...endings, ...revocations] }));
}

async function sendEndings(scope: Scope): Promise<void> {
  await revokeDeleted(scope);
  for (const { verb, key } of (await readSharing(scope)).endings) {
    const kind = verb === 'revoke' || verb === 'skip' ? 'shares' : 'friends';
    await scope.server.call('POST', `/${kind}/${key}/${verb}`).catch(unlessGone);
    await changeSharing(scope, ({ endings }) => ({
      endings: endings.filter((other) => other.verb !== verb || other.key !== key),
    }));
  }
}

async function receiveNews(scope: Scope): Promise<void> {
  const { server } = scope;
  const { friends } = await server.call('GET', '/friends', { answer: friendListSchema });
  const [inbox, sent] = friends.some(({ status }) => status === 'accepted')
    ? await Promise.all([
        server.call('GET', '/shares/inbox', { answer: inboxSchema }),
        server.call('GET', '/shares/sent', { answer: sentListSchema }),
      ])
    : [];
  const sharing = await changeSharing(scope, () => ({
    friends,
    inbox: inbox?.shares ?? [],
    sent: sent?.shares ?? [],
  }));
  await discardCopiesNotIn(scope, sharing);
  for (const { id, state } of sharing.inbox) {
    if (state === 'accepted' && (await lacksCopy(scope, id))) {
      await fetchCopy(scope, id).catch(unlessGone);
    }
  }
}

/** `request` is made after all that waits has been told, and the news that follows includes it. */
export function exchangeNews(scope: Scope, request?: () => Promise<void>): Promise<void> {
  return scope.journal.folder('friends-news').exclusively(async () => {
    await discardCopiesNotIn(scope, await readSharing(scope));
    await sendEndings(scope);
    try {
      await request?.();
      await announceShares(scope);
    } finally {
      await receiveNews(scope);
    }
    await sendEndings(scope);
  });
}

const filesTaskOf = perScope((scope) =>
  startTask(scope, {
    name: 'move shared files',
    work: () =>
      scope.journal.folder('friends-transfer').exclusively(() =>
        uploadFiles(scope)
          .then((finished) => (finished ? exchangeNews(scope) : undefined))
          .finally(() => downloadFiles(scope)),
      ),
  }),
);

const newsTaskOf = perScope((scope) =>
  startTask(scope, {
    name: 'sync with friends',
    everyMs: BETWEEN_SYNCS_MS,
    work: () => exchangeNews(scope).then(() => filesTaskOf(scope).wake()),
  }),
);

export async function syncFriends(scope: Scope): Promise<void> {
  await newsTaskOf(scope).run();
  await filesTaskOf(scope).run();
}

/** What fails here stays queued, and is tried again. */
export const syncQuietly = (scope: Scope): void => newsTaskOf(scope).wake();

/** Also syncs when a shared memory may have been deleted. */
export function runFriendSync(scope: Scope): void {
  const load = (): void => void readSharing(scope).catch(logged('read friends'));
  load();
  scope.onEnd(storedSharing(scope).watch(load));
  scope.contents.subscribe(({ index }, before) => {
    if (index !== before.index && sharingOf(scope).getState().friends.length > 0)
      newsTaskOf(scope).wake(AFTER_CHANGE_MS);
  });
  newsTaskOf(scope).wake(AFTER_CHANGE_MS);
}
