// Sends queued shares: first the text, then the files that the server waits for.
import { offerReceiptSchema } from '@core/api/sharing';
import type { MediaRef } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { localMediaFile, type MediaLocation } from '@/journal/localMedia';
import { locateMedia } from '@/journal/locateMedia';
import { ServerFailure } from '@/platform/server/failure';
import { uploadMedia } from '@/platform/server/mediaTransfer';
import { showingActivity } from '@/ui/activity';
import { changeCircle, changeOutgoing, readCircle, type Outgoing } from './circle';
import { requireOpen, serverFor } from './calls';

/** Refusals that the user is told of. Any other failure is tried again at the next sync. */
const PROBLEMS: Record<string, Outgoing['problem']> = {
  'plan-lapsed': 'lapsed',
  'too-many-shares': 'full',
  'sharing-full': 'full',
  'cannot-clean': 'unclean',
  'too-large': 'tooLarge',
};

/** The friend or the memory has gone, or another device shared it first. */
const NOTHING_TO_SEND = ['not-found', 'memory-deleted', 'already-shared'];

async function noteRefusal(
  journal: Journal,
  id: string,
  error: unknown,
  position?: number,
): Promise<void> {
  const code = (error instanceof ServerFailure && error.code) || '';
  if (PROBLEMS[code]) await changeOutgoing(journal, id, { problem: PROBLEMS[code], position });
  else if (NOTHING_TO_SEND.includes(code)) await changeOutgoing(journal, id, null);
  else throw error;
}

async function announce(journal: Journal, { offer }: Outgoing): Promise<void> {
  const { state, awaited } = await serverFor(journal)('POST', '/shares', {
    body: offer,
    answer: offerReceiptSchema,
  });
  if (state === 'uploading') return void (await changeOutgoing(journal, offer.id, { awaited }));
  const { id, memoryId, toUserId } = offer;
  await changeCircle(journal, ({ outbox, sent }) => ({
    outbox: outbox.filter((item) => item.offer.id !== id),
    sent: [
      ...(state === 'revoked' ? [] : [{ id, memoryId, toUserId, state }]),
      ...sent.filter((share) => share.id !== id),
    ],
  }));
}

const nextOf = async (journal: Journal, id: string): Promise<Outgoing | undefined> =>
  (await readCircle(journal)).outbox.find(({ offer, problem }) => offer.id === id && !problem);

/** Also asks how a share stands once its last file has gone. */
export async function announceShares(journal: Journal): Promise<void> {
  for (const { offer } of (await readCircle(journal)).outbox) {
    const item = await nextOf(journal, offer.id);
    if (!item || item.awaited?.length) continue;
    await announce(journal, item).catch((error: unknown) => noteRefusal(journal, offer.id, error));
  }
}

/** On a new phone the file may be in the backup alone, and locating it brings it here. */
async function fileFor(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateMedia(journal, ref);
  return found.problem ? found : localMediaFile(journal, ref);
}

/** False where the file cannot be reached for now. */
async function uploadNext(journal: Journal, item: Outgoing, position: number): Promise<boolean> {
  const { id } = item.offer;
  const { uri, problem } = await fileFor(journal, item.refs[position]!);
  if (problem === 'offline') return false;
  if (problem) {
    await changeOutgoing(journal, id, {
      problem: problem === 'missing' ? problem : 'noAccess',
      position,
    });
    return true;
  }
  requireOpen(journal);
  try {
    await showingActivity(() => uploadMedia(`/shares/${id}/media/${position}`, uri));
    await changeOutgoing(journal, id, { awaited: item.awaited!.slice(1) });
  } catch (error) {
    // The server hangs up on a refused upload, which can look like a lost connection. Announcing
    // the share again finds out.
    await changeOutgoing(journal, id, { awaited: null });
    await noteRefusal(journal, id, error, position);
  }
  return true;
}

/** Resolves with whether some share has now sent its last file. */
export async function uploadFiles(journal: Journal): Promise<boolean> {
  let finished = false;
  for (const { offer, awaited } of (await readCircle(journal)).outbox) {
    let item = awaited?.length ? await nextOf(journal, offer.id) : undefined;
    while (item?.awaited?.length && (await uploadNext(journal, item, item.awaited[0]!))) {
      item = await nextOf(journal, offer.id);
    }
    finished ||= item?.awaited?.length === 0;
  }
  return finished;
}
