import { env } from 'node:process';
import { startTestServer } from '../server/testServer';
import { playThreeDevices } from './threeDevices';

const SEEDS = Array.from({ length: Number(env.SEEDS ?? 25) }, (_, seed) => seed + 1);
let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test.each(SEEDS)(
  'three devices converge, undo no edit of any field and revive nothing (seed %i)',
  async (seed) => {
    // Or a long run would meet the limit on sign-ins.
    server.clock.now += 1000;
    await playThreeDevices(seed, await server.signIn(), 200);
  },
);
