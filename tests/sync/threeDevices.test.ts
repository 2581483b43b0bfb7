import { between, pickOne, seededRandom } from '@core/random';
import { sampleMemory } from '../server/sampleRecords';
import { startTestServer } from '../server/testServer';
import { dropped, newPhone } from './devices';

const SEEDS = Array.from({ length: 25 }, (_, seed) => seed + 1);
const STEPS = 120;
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test.each(SEEDS)(
  'three devices converge, lose no text and revive nothing (seed %i)',
  async (seed) => {
    const random = seededRandom(seed);
    const user = await server.signIn();
    const phones = [await newPhone(user), await newPhone(user), await newPhone(user)];
    /** By memory, every word that was written and that nobody has knowingly replaced. */
    const owed = new Map();
    const deleted = new Set();
    const delayed = [];
    let words = 0;

    const newWord = () => `<${words++}>`;
    const wrongClock = () => new Date(between(random, 0, 4e9) * 1000).toISOString();

    async function change(phone) {
      const memory = pickOne(random, await phone.values());
      const dice = random();
      const word = newWord();
      if (!memory || dice < 0.25) {
        const id = `2026-0${between(random, 1, 3)}-m${words}`;
        await phone.journal.put(
          'memory',
          sampleMemory({ id, body: word, updatedAt: wrongClock() }),
        );
        owed.set(id, new Set([word]));
      } else if (dice < 0.35) {
        await phone.journal.remove('memory', memory.id);
        deleted.add(memory.id);
      } else {
        const rewrites = dice < 0.6;
        if (rewrites)
          for (const seen of memory.body.match(/<\d+>/g)) owed.get(memory.id).delete(seen);
        await phone.edit(memory.id, {
          body: rewrites ? word : memory.body + word,
          updatedAt: wrongClock(),
        });
        owed.get(memory.id).add(word);
      }
    }

    for (const phone of phones) {
      phone.network = async (deliver) => {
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

    for (let step = 0; step < STEPS; step++) {
      const [phone, dice] = [pickOne(random, phones), random()];
      if (dice < 0.5) await change(phone);
      else if (dice < 0.55) await phone.relaunch();
      else if (dice < 0.62) await delayed.splice(between(random, 0, delayed.length - 1), 1)[0]?.();
      else await phone.sync().catch((error) => expect(error.kind).toBe('offline'));
    }

    for (const phone of phones) phone.network = (deliver) => deliver();
    for (const phone of phones) await phone.sync();
    for (const deliver of delayed) await deliver();
    phones.push(await newPhone(user));
    for (const phone of phones) await phone.sync();

    const memories = await phones[0].values();
    for (const phone of phones) {
      expect(await phone.values()).toEqual(memories);
      expect(await phone.waiting()).toBe(0);
      phone.journal.close();
    }
    expect(memories.map(({ id }) => id)).toEqual(
      [...owed.keys()].filter((id) => !deleted.has(id)).sort(),
    );
    for (const { id, body } of memories)
      for (const word of owed.get(id)) expect(body).toContain(word);
  },
);
