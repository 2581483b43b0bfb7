// Sends queued shares: first the text, then the files that the server waits for.
import { offerReceiptSchema } from '@core/api/sharing';
import type { MediaRef } from '@core/records';
import type { Scope } from '@/journal/scope';
import { localMediaFile, type MediaLocation } from '@/journal/localMedia';
import { locateMedia } from '@/journal/locateMedia';
import { ServerFailure } from '@/platform/server/failure';
import { showingActivity } from '@/ui/activity';
import { changeSharing, changeOutgoing, readSharing, type Outgoing } from './sharingState';

/** Refusals that the user is told of. Any other failure is tried again at the next sync. */
const PROBLEMS: Record<string, Outgoing['problem']> = {
  'too-many-shares': 'full',
  'sharing-full': 'full',
  'cannot-clean': 'unclean',
  'too-large': 'tooLarge',
};

/** The friend or the memory has gone, or another device shared it first. */
const NOTHING_TO_SEND = ['not-found', 'memory-deleted', 'already-shared'];

async function noteRefusal(
  scope: Scope,
  id: string,
  error: unknown,
  position?: number,
): Promise<void> {
  const code = (error instanceof ServerFailure && error.code) || '';
  if (PROBLEMS[code]) await changeOutgoing(scope, id, { problem: PROBLEMS[code], position });
  else if (NOTHING_TO_SEND.includes(code)) await changeOutgoing(scope, id, null);
  else throw error;
}

async function announce(scope: Scope, { offer }: Outgoing): Promise<void> {
  const { state, awaited } = await scope.server.call('POST', '/shares', {
    body: offer,
    answer: offerReceiptSchema,
  });
  if (state === 'uploading') return void (await changeOutgoing(scope, offer.id, { awaited }));
  const { id, memoryId, toUserId } = offer;
  await changeSharing(scope, ({ outbox, sent }) => ({
    outbox: outbox.filter((item) => item.offer.id !== id),
    sent: [
      ...(state === 'revoked' ? [] : [{ id, memoryId, toUserId, state }]),
      ...sent.filter((share) => share.id !== id),
    ],
  }));
}

const nextOf = async (scope: Scope, id: string): Promise<Outgoing | undefined> =>
  (await readSharing(scope)).outbox.find(({ offer, problem }) => offer.id === id && !problem);

/** Also asks how a share stands once its last file has gone. */
export async function announceShares(scope: Scope): Promise<void> {
  for (const { offer } of (await readSharing(scope)).outbox) {
    const item = await nextOf(scope, offer.id);
    if (!item || item.awaited?.length) continue;
    await announce(scope, item).catch((error: unknown) => noteRefusal(scope, offer.id, error));
  }
}

/** On a new phone the file may be in the backup alone, and locating it brings it here. */
async function fileFor(scope: Scope, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateMedia(scope, ref);
  return found.problem ? found : localMediaFile(scope.journal, ref);
}

/** False where the file cannot be reached for now. */
async function uploadNext(scope: Scope, item: Outgoing, position: number): Promise<boolean> {
  const { id } = item.offer;
  const { uri, problem } = await fileFor(scope, item.refs[position]!);
  if (problem === 'offline') return false;
  if (problem) {
    await changeOutgoing(scope, id, {
      problem: problem === 'missing' ? problem : 'noAccess',
      position,
    });
    return true;
  }
  try {
    await showingActivity(() => scope.server.upload(`/shares/${id}/media/${position}`, uri));
    await changeOutgoing(scope, id, { awaited: item.awaited!.slice(1) });
  } catch (error) {
    // The server hangs up on a refused upload, which can look like a lost connection. Announcing
    // the share again finds out.
    await changeOutgoing(scope, id, { awaited: null });
    await noteRefusal(scope, id, error, position);
  }
  return true;
}

/** Resolves with whether some share has now sent its last file. */
export async function uploadFiles(scope: Scope): Promise<boolean> {
  let finished = false;
  for (const { offer, awaited } of (await readSharing(scope)).outbox) {
    let item = awaited?.length ? await nextOf(scope, offer.id) : undefined;
    while (item?.awaited?.length && (await uploadNext(scope, item, item.awaited[0]!))) {
      item = await nextOf(scope, offer.id);
    }
    finished ||= item?.awaited?.length === 0;
  }
  return finished;
}
