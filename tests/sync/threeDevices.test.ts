import { env } from 'node:process';
import { startTestServer } from '../server/testServer';
import { playThreeDevices } from './threeDevices';

const SEEDS = Array.from({ length: Number(env.SEEDS ?? 18) }, (_, seed) => seed + 1);
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test.each(SEEDS)(
  'three devices converge, undo no edit of any field and revive nothing (seed %i)',
  async (seed) => {
    // Or a long run would meet the limit on sign-ins.
    server.clock.now += 1000;
    await playThreeDevices(seed, await server.signIn());
  },
);

test.each(SEEDS.slice(0, SEEDS.length / 3))(
  'they converge and lose no words though the server goes back twice (seed %i)',
  async (seed) => {
    const own = await startTestServer({ DATABASE_URL: '' });
    async function meanwhile(step) {
      if (step % 80 === 20) await own.keepCopy();
      if (step % 80 === 70) await own.putCopyBack();
    }
    await playThreeDevices(seed, await own.signIn(), { meanwhile, serverGoesBack: true }).finally(
      own.stop,
    );
  },
);
