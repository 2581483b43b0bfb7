import { aheadOfLongWork, inSlices } from '@/platform/turns';

test('long work waits for a Save, and goes on even if that fails', async () => {
  let steps = 0;
  function* slowly() {
    for (; steps < 3; steps++) {
      for (const until = performance.now() + 10; performance.now() < until;);
      yield;
    }
  }
  let refuse;
  const saving = aheadOfLongWork(new Promise((_, reject) => (refuse = reject)));
  const work = inSlices(slowly());
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(steps).toBe(0);
  refuse(new Error('Full'));
  await expect(saving).rejects.toThrow('Full');
  await work;
  expect(steps).toBe(3);
});
