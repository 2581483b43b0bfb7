// Three devices edit at random over a network that drops, delays and repeats their requests.
import './phoneModules';
import { between, pickOne, seededRandom } from '@core/random';
import { deleteMemory } from '@/journal/deleteMemory';
import { ServerFailure } from '@/platform/server/failure';
import {
  sampleAvatar,
  sampleHomes,
  sampleMemory,
  samplePerson,
  sampleReply,
} from '../server/sampleRecords';
import { dropped, newPhone, syncInTurn } from './devices';
import { Edits } from './everyField';

const TYPES = ['memory', 'person', 'avatar', 'homes', 'chat', 'summary'];
const EDITED = ['memory', 'memory', 'memory', 'person', 'avatar', 'homes'];

/** `meanwhile(step)` may disturb the servers. It has put them right by the last step. */
export async function playThreeDevices(
  seed,
  user,
  { steps = 200, meanwhile = async (_step) => {}, serverGoesBack = false } = {},
) {
  const random = seededRandom(seed);
  const phones = [await newPhone(user), await newPhone(user), await newPhone(user)];
  const edits = new Edits(random);
  /** Each record that was made, with the memories whose deletion takes it along. */
  const made = new Map([
    ['avatar', []],
    ['homes', []],
  ]);
  const deleted = new Set();
  const delayed = [];
  const wrongClock = () => new Date(between(random, 0, 4e9) * 1000).toISOString();

  async function add(phone) {
    const source = pickOne(random, await phone.values());
    const type = pickOne(random, [
      'memory',
      'memory',
      'person',
      ...(source ? ['chat', 'summary'] : []),
    ]);
    const name = `r${made.size}`;
    const reply = source && { ...sampleReply([source.id]), id: `2026-${name}` };
    const value = {
      memory: sampleMemory({ id: `2026-0${between(random, 1, 3)}-${name}`, body: '' }),
      person: samplePerson({
        id: name,
        ...(random() < 0.3 && { kind: 'dog', look: { shape: 'spitz', coat: 'grey' } }),
      }),
      chat: reply,
      summary: { ...reply, generatedAt: wrongClock(), sourceHash: '' },
    }[type];
    await phone.journal.put(type, value);
    made.set(value.id, value.sourceIds ?? []);
  }

  async function change(phone) {
    const type = pickOne(random, EDITED);
    const record = pickOne(random, await phone.values(type));
    const dice = random();
    if (!record || dice < 0.06) return add(phone);
    if (dice < 0.1 && (type === 'memory' || type === 'person')) {
      deleted.add(record.id);
      return type === 'memory'
        ? deleteMemory(phone.journal, record.id)
        : phone.journal.remove(type, record.id);
    }
    const next = edits.next(type, record);
    for (const ref of next?.mediaRefs ?? []) {
      if (!record.mediaRefs.some(({ id }) => id === ref.id)) await phone.keepFile(ref, ref.id);
    }
    if (next) await phone.journal.put(type, { ...next, updatedAt: wrongClock() });
  }

  await phones[0].journal.put('avatar', sampleAvatar());
  await phones[0].journal.put('homes', sampleHomes());
  await syncInTurn(...phones);

  for (const phone of phones) {
    phone.network = async (deliver, _method, url) => {
      // Files travel a few at once, and drawing lots for them would make a run unrepeatable.
      if (url.includes('/media/')) return deliver();
      const dice = random();
      if (dice < 0.05) return dropped();
      if (dice < 0.1) {
        delayed.push(deliver);
        return dropped();
      }
      const answer = await deliver();
      if (random() < 0.15) await change(phone);
      if (dice < 0.25) return dropped();
      return dice < 0.35 ? deliver() : answer;
    };
  }

  const unlessNetwork = (error) => {
    if (!(error instanceof ServerFailure && /offline|server/.test(error.kind))) throw error;
  };
  for (let step = 0; step < steps; step++) {
    await meanwhile(step);
    const [phone, dice] = [pickOne(random, phones), random()];
    if (dice < 0.65) await change(phone);
    else if (dice < 0.68) await phone.relaunch();
    else if (dice < 0.73)
      await delayed
        .splice(between(random, 0, delayed.length - 1), 1)[0]?.()
        .catch(unlessNetwork);
    else await phone.sync().catch(unlessNetwork);
  }

  for (const phone of phones) phone.network = (deliver) => deliver();
  await syncInTurn(...phones);
  for (const deliver of delayed) await deliver();
  phones.push(await newPhone(user));
  await syncInTurn(...phones);

  const recordsOn = async (phone) =>
    (await Promise.all(TYPES.map((type) => phone.values(type)))).flat();
  const records = await recordsOn(phones[0]);
  for (const phone of phones) {
    expect(await recordsOn(phone)).toEqual(records);
    expect(await phone.waiting()).toBe(0);
  }
  expect(records.map(({ id }) => id).sort()).toEqual(
    [...made]
      .filter(([id, sources]) => ![id, ...sources].some((one) => deleted.has(one)))
      .map(([id]) => id)
      .sort(),
  );
  for (const record of records) edits[serverGoesBack ? 'checkWords' : 'check'](record);
  // A file that another device removed, and that came back with its record, may be nowhere.
  for (const ref of serverGoesBack ? [] : records.flatMap(({ mediaRefs = [] }) => mediaRefs)) {
    await phones[3].server.fetchMedia(ref);
    expect(await phones[3].fileText(ref)).toBe(ref.id);
  }
  for (const phone of phones) phone.journal.close();
}
