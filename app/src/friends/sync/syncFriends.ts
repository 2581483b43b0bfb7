// Messages and files travel separately, so that a long video never holds up a withdrawal.
import { friendListSchema, inboxSchema, sentListSchema } from '@core/api/sharing';
import { fileOf } from '@core/entries';
import type { Journal } from '@/journal/Journal';
import { changeCircle, readCircle } from './circle';
import { announceShares, uploadFiles } from './outbox';
import { discardCopiesNotIn, downloadFiles, fetchCopy, lacksCopy } from './received';
import { serverFor, unlessGone } from './calls';

/** For each share, the stamp of the file in which its memory was last seen alive. */
const seenAlive = new Map<string, string | undefined>();

/** Goes by deletion markers, so it holds for a share that another device made. */
async function revokeDeleted(journal: Journal): Promise<void> {
  const { sent, outbox } = await readCircle(journal);
  const deleted = new Set<string>();
  for (const { id, memoryId } of [...sent, ...outbox.map(({ offer }) => offer)]) {
    const stamp = journal.files.index[fileOf('memory', memoryId)]?.stamp;
    if (seenAlive.get(id) === stamp) continue;
    if ((await journal.entry('memory', memoryId))?.value === null) deleted.add(id);
    else seenAlive.set(id, stamp);
  }
  if (deleted.size === 0) return;
  const revocations = [...deleted].map((key) => ({ verb: 'revoke', key }) as const);
  await changeCircle(journal, ({ endings }) => ({ endings: [...endings, ...revocations] }));
}

async function sendEndings(journal: Journal): Promise<void> {
  await revokeDeleted(journal);
  for (const { verb, key } of (await readCircle(journal)).endings) {
    const kind = verb === 'revoke' || verb === 'skip' ? 'shares' : 'friends';
    await serverFor(journal)('POST', `/${kind}/${key}/${verb}`).catch(unlessGone);
    await changeCircle(journal, ({ endings }) => ({
      endings: endings.filter((other) => other.verb !== verb || other.key !== key),
    }));
  }
}

async function receiveNews(journal: Journal): Promise<void> {
  const call = serverFor(journal);
  const { friends } = await call('GET', '/friends', { answer: friendListSchema });
  const [inbox, sent] = friends.some(({ status }) => status === 'accepted')
    ? await Promise.all([
        call('GET', '/shares/inbox', { answer: inboxSchema }),
        call('GET', '/shares/sent', { answer: sentListSchema }),
      ])
    : [];
  const circle = await changeCircle(journal, () => ({
    friends,
    inbox: inbox?.shares ?? [],
    sent: sent?.shares ?? [],
  }));
  await discardCopiesNotIn(journal, circle);
  for (const { id, state } of circle.inbox) {
    if (state === 'accepted' && (await lacksCopy(journal, id))) {
      await fetchCopy(journal, id).catch(unlessGone);
    }
  }
}

const transfers = new WeakMap<Journal, Promise<void>>();

/** Callers that arrive before a round has begun share that round. */
function transferFiles(journal: Journal): Promise<void> {
  const round =
    transfers.get(journal) ??
    journal.folder('friends-transfer').exclusively(async () => {
      transfers.delete(journal);
      await uploadFiles(journal)
        .then((finished) => (finished ? exchangeNews(journal) : undefined))
        .finally(() => downloadFiles(journal));
    });
  transfers.set(journal, round);
  return round;
}

/** `request` is made after all that waits has been told, and the news that follows includes it. */
export function exchangeNews(journal: Journal, request?: () => Promise<void>): Promise<void> {
  return journal.folder('friends-news').exclusively(async () => {
    await discardCopiesNotIn(journal, await readCircle(journal));
    await sendEndings(journal);
    try {
      await request?.();
      await announceShares(journal);
    } finally {
      await receiveNews(journal);
    }
    await sendEndings(journal);
  });
}

export async function syncFriends(journal: Journal): Promise<void> {
  await exchangeNews(journal);
  await transferFiles(journal);
}

/** What fails here stays queued for the next sync. */
export function syncQuietly(journal: Journal): void {
  syncFriends(journal).catch(() => undefined);
}
