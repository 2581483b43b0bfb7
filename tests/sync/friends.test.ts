// Two friends' phones, with the real sharing code and server, on a network that drops and repeats.
import './phoneModules';
import { randomUUID } from 'node:crypto';
import { pickOne, seededRandom } from '@core/random';
import { acceptShare, end, shareMemory } from '@/friends/sync/actions';
import { filesOf, locateReceived, readCopy } from '@/friends/sync/received';
import { readSharing } from '@/friends/sync/sharingState';
import { syncFriends } from '@/friends/sync/syncFriends';
import { mediaPath } from '@/journal/mediaPaths';
import { openScope } from '@/journal/scope';
import { ServerFailure } from '@/platform/server/failure';
import { writeMediaFile } from '@/platform/storage/mediaFiles';
import { disk, File } from '../fakes/fileSystem';
import { sampleMemory, samplePhoto } from '../server/sampleRecords';
import { befriend, inboxOf, PICTURE, remainsOf } from '../server/sampleShares';
import { startTestServer } from '../server/testServer';

const SEEDS = Array.from({ length: 12 }, (_, seed) => seed + 1);
const STEPS = 50;
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

async function phoneOf(user, network) {
  const journalId = randomUUID();
  async function launch() {
    const scope = await openScope(user.account, journalId, user.token);
    async function call(method, url, body?) {
      if (scope.signal.aborted) throw new ServerFailure('signedOut');
      const answer = await network(() => user.call(method, url, body));
      if (answer.status >= 300) throw ServerFailure.fromStatus(answer.status, answer.body.error);
      return answer;
    }
    Object.assign(scope.server, {
      call: async (method, url, { body, answer } = {} as any) => {
        const answered = await call(method, url, body);
        return answer?.parse(answered.body);
      },
      upload: (url, uri) => call('PUT', url, new File(uri).bytesSync()),
      download: async (url, path, type) =>
        writeMediaFile(path, type, [(await call('GET', url)).bytes]),
    });
    return scope;
  }
  const phone = {
    scope: await launch(),
    async relaunch() {
      phone.scope.end();
      phone.scope = await launch();
    },
    sharing: () => readSharing(phone.scope),
    files: () => [...disk.files].filter(([uri]) => uri.includes(journalId)),
  };
  return phone;
}

const unlessUnreachable = (error) => {
  if (!['offline', 'notFound'].includes(error.kind)) throw error;
  return false;
};

test.each(SEEDS)(
  'a share arrives once, and one that was ended leaves nothing (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    let isFaulty = false;
    async function network(deliver) {
      const dice = isFaulty ? random() : 1;
      if (dice < 0.1) throw new ServerFailure('offline');
      const answer = await deliver();
      if (dice < 0.2) throw new ServerFailure('offline');
      return dice < 0.3 ? deliver() : answer;
    }
    const [sender, friend] = [await server.signIn(), await server.signIn()];
    await befriend(sender, friend);
    const [ana, ben] = [await phoneOf(sender, network), await phoneOf(friend, network)];
    await syncFriends(ana.scope);
    const shared = [];
    const standing = () => shared.filter(({ isEnded }) => !isEnded);

    async function share() {
      const { journal } = ana.scope;
      const memory = sampleMemory({
        question: 'Sample question?',
        body: `<words ${shared.length}>`,
        mediaRefs: random() < 0.5 ? [samplePhoto(), samplePhoto()] : [],
      });
      for (const ref of memory.mediaRefs)
        await writeMediaFile(mediaPath(journal, ref), ref.mimeType, [PICTURE]);
      await journal.put('memory', memory);
      await shareMemory(ana.scope, memory.id, friend.account.id);
      const { outbox, sent } = await ana.sharing();
      const all = [...outbox.map(({ offer }) => offer), ...sent];
      shared.push({ id: all.find(({ memoryId }) => memoryId === memory.id).id, memory });
    }

    async function withdraw() {
      const one = pickOne(random, standing());
      if (!one) return;
      if (random() < 0.5) await end(ana.scope, 'revoke', one.id);
      else await ana.scope.journal.remove('memory', one.memory.id);
      one.isEnded = true;
    }

    async function answer() {
      const offer = pickOne(random, (await ben.sharing()).inbox);
      if (!offer) return;
      const one = shared.find(({ id }) => id === offer.id);
      if (random() < 0.25) {
        await end(ben.scope, 'skip', offer.id);
        one.isEnded = true;
      } else if (await acceptShare(ben.scope, offer.id).then(() => true, unlessUnreachable)) {
        one.isAccepted = true;
      }
    }

    isFaulty = true;
    const actions = [share, share, withdraw, answer, answer, ana.relaunch, ben.relaunch];
    for (let step = 0; step < STEPS; step++) {
      await pickOne(random, actions)();
      await syncFriends(pickOne(random, [ana, ben]).scope).catch(unlessUnreachable);
    }
    isFaulty = false;
    for (const { scope } of [ana, ben, ana, ben, ana]) await syncFriends(scope);

    const idsOf = (shares) => shares.map(({ id }) => id).sort();
    expect(idsOf(await inboxOf(friend))).toEqual(idsOf(standing()));
    expect(idsOf((await ben.sharing()).inbox)).toEqual(idsOf(standing()));
    for (const phone of [ana, ben])
      expect(await phone.sharing()).toMatchObject({ outbox: [], endings: [] });
    for (const { id, memory } of standing().filter(({ isAccepted }) => isAccepted)) {
      const copy = await readCopy(ben.scope, id);
      expect(copy).toMatchObject({ body: memory.body, question: memory.question });
      expect(ben.files().filter(([uri]) => uri.includes(`${id}_`))).toHaveLength(
        memory.mediaRefs.length,
      );
      for (const file of filesOf(id, copy))
        expect(await locateReceived(ben.scope, id, file)).toHaveProperty('uri');
    }
    for (const { id, memory } of shared.filter(({ isEnded }) => isEnded)) {
      expect(await remainsOf(server, id)).toEqual([]);
      expect(
        ben.files().filter(([uri, bytes]) => uri.includes(id) || bytes.includes(memory.body)),
      ).toEqual([]);
    }
    for (const { scope } of [ana, ben]) scope.end();
  },
);
