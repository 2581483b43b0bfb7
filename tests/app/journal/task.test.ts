import { createStore } from 'zustand';
import { startTask } from '@/journal/task';
import { useClock } from '@/platform/clock';
import { readLog } from '@/platform/log';
import { useConnection } from '@/platform/server/connection';
import { openTestScope, scope } from '../scope';

const MINUTE = 60_000;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A task that notes when each run began. */
function taskThat(work, everyMs?) {
  const runs = [];
  const task = startTask(scope, {
    name: 'do sample work',
    everyMs,
    work: (shouldYield) => (runs.push(Date.now()), work(shouldYield)),
  });
  return { ...task, runs };
}
const fails = () => Promise.reject(new Error('Sample failure'));
const succeeds = async () => {};
const gapsOf = (runs) => runs.slice(1).map((at, before) => at - runs[before]);

beforeEach(async () => {
  useClock.setState({ foreground: true });
  useConnection.setState({ online: true });
  await openTestScope('account');
  jest.useFakeTimers();
});
afterEach(() => {
  scope.end();
  jest.useRealTimers();
});

test('after each failure it waits about twice as long, up to five minutes', async () => {
  const { wake, runs } = taskThat(fails);
  wake();
  await pass(60 * MINUTE);
  const gaps = gapsOf(runs);
  for (const [failures, gap] of gaps.entries()) {
    expect(gap).toBeGreaterThanOrEqual(Math.min(2000 * 2 ** failures, 5 * MINUTE));
    expect(gap).toBeLessThanOrEqual(Math.min(3000 * 2 ** failures, 5 * MINUTE));
  }
  expect(gaps.at(-1)).toBe(5 * MINUTE);
  expect((await readLog())[0]).toMatchObject({ where: 'do sample work', times: runs.length });
});

test('a success starts the back-off again', async () => {
  let work = fails;
  const { wake, runs } = taskThat(() => work());
  wake();
  await pass(20 * MINUTE);
  work = succeeds;
  await pass(5 * MINUTE);
  runs.length = 0;
  work = fails;
  wake();
  await pass(3000);
  expect(runs).toHaveLength(2);
});

test('a failing run that wakes itself does not spin', async () => {
  const task = taskThat(() => (task.wake(), fails()));
  task.wake();
  await pass(1999);
  expect(task.runs).toHaveLength(1);
});

test('wakes during a run ask it to yield, and make one more run after it', async () => {
  const yielded = [];
  const { wake, runs } = taskThat(async (shouldYield) => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    yielded.push(shouldYield());
  });
  wake();
  await pass(10);
  for (let times = 0; times < 5; times++) wake();
  await pass(MINUTE);
  expect(gapsOf(runs)).toEqual([100]);
  expect(yielded).toEqual([true, false]);
});

test('a steady stream of changes never puts a run off', async () => {
  const store = createStore(() => 0);
  const { wakeOn, runs } = taskThat(succeeds);
  wakeOn(store, (count) => count, 1000);
  for (let change = 0; change < 10; change++) {
    store.setState((count) => count + 1);
    await pass(100);
  }
  expect(runs).toHaveLength(1);
});

test('it cuts the wait short when the network, the session or the user returns', async () => {
  const { wake, runs } = taskThat(fails);
  wake();
  await pass(0);
  useConnection.setState({ online: false });
  useConnection.setState({ online: true });
  await pass(0);
  scope.server.token.setState('sample-token', true);
  await pass(0);
  useClock.setState({ foreground: false });
  useClock.setState({ foreground: true });
  await pass(0);
  expect(gapsOf(runs)).toEqual([0, 0, 0]);
});

test('on leaving the app, waiting work runs with no timer, since Android runs none', async () => {
  const { wake, runs } = taskThat(succeeds, MINUTE);
  wake(5000);
  useClock.setState({ foreground: false });
  await pass(0);
  wake(5000);
  await pass(0);
  expect(runs).toHaveLength(2);
  await pass(10 * MINUTE);
  expect(runs).toHaveLength(2);
});

test('it stops with its scope', async () => {
  const { wake, runs } = taskThat(fails, MINUTE);
  wake();
  await pass(0);
  scope.end();
  wake();
  useConnection.setState({ online: false });
  useConnection.setState({ online: true });
  await pass(60 * MINUTE);
  expect(runs).toHaveLength(1);
});
