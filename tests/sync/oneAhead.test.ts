import { oneAhead } from '@/journal/backup/oneAhead';

async function* counting(log, failsAt = 0) {
  for (const number of [1, 2, 3]) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    if (number === failsAt) throw new Error('Refused');
    log.push(`made ${number}`);
    yield number;
  }
}

test('the next item is made while one is in use, and is finished before the caller leaves', async () => {
  const log = [];
  for await (const number of oneAhead(counting(log))) {
    log.push(`used ${number}`);
    break;
  }
  expect(log).toEqual(['made 1', 'used 1', 'made 2']);
});

test('a failure to make the next is raised only once the one in use is done with', async () => {
  const log = [];
  async function use() {
    for await (const number of oneAhead(counting(log, 2))) {
      await new Promise((resolve) => setTimeout(resolve, 20));
      log.push(`used ${number}`);
    }
  }
  await expect(use()).rejects.toThrow('Refused');
  expect(log).toEqual(['made 1', 'used 1']);
});
