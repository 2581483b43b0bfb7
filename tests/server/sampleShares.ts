import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';

export const PICTURE = PNG.sync.write(new PNG({ width: 2, height: 2 }));
export const PHOTO = { type: 'photo', mimeType: 'image/png', durationSec: null };

/** The body of `POST /shares`. */
export const offerTo = (friend, memory = {}, memoryId = `2026-03-${randomUUID()}`) => ({
  id: randomUUID(),
  memoryId,
  toUserId: friend.account.id,
  memory: {
    kind: 'text',
    date: '2026-03-14',
    title: 'Private title',
    body: 'Private words',
    transcript: null,
    songId: null,
    media: [],
    ...memory,
  },
});

export const ask = (from, to) => from.call('POST', '/friends', { code: to.account.friendCode });

export const answer = (user, verb, other) =>
  user.call('POST', `/friends/${other.account.friendCode}/${verb}`);

export async function befriend(one, other) {
  await ask(one, other);
  await answer(other, 'accept', one);
}

/** A share with one photo, which the friend has accepted. */
export async function acceptedShare(owner, friend) {
  const offer = offerTo(friend, { media: [PHOTO] });
  await owner.call('POST', '/shares', offer);
  await owner.call('PUT', `/shares/${offer.id}/media/0`, PICTURE);
  await friend.call('POST', `/shares/${offer.id}/accept`);
  return offer;
}

export const inboxOf = async (user) => (await user.call('GET', '/shares/inbox')).body.shares;
export const friendsOf = async (user) => (await user.call('GET', '/friends')).body.friends;

/** What the server still holds of a share's content. */
export async function remainsOf({ context, storage }, id) {
  const rows = (table) =>
    context.db.selectFrom(table).selectAll().where('shareId', '=', id).execute();
  const files = await storage.files();
  return [
    ...(await rows('shareSnapshots')),
    ...(await rows('shareFiles')),
    ...files.filter((name) => name.includes(id)),
  ];
}
