import { nextTurn } from './nextTurn';

/** Half a frame. */
const SLICE_MS = 8;

let awaited: Promise<unknown> = Promise.resolve();

/** Long work waits for this, where each of its steps would otherwise wait for a slice of that. */
export function aheadOfLongWork<T>(work: Promise<T>): Promise<T> {
  awaited = Promise.allSettled([awaited, work]).then(nextTurn);
  return work;
}

const giveWay = (): Promise<unknown> => nextTurn().then(() => awaited);

/**
 * A phone reads and writes files synchronously, so a chain of promises never lets the screen draw.
 * Await the returned function in each pass of a long loop. It waits only once a slice is used up.
 */
export function takeTurns(): () => Promise<void> {
  let sliceBegan = performance.now();
  return async () => {
    if (performance.now() - sliceBegan < SLICE_MS) return;
    await giveWay();
    sliceBegan = performance.now();
  };
}

/** Runs work that yields after each small step, without holding up the screen. */
export async function inSlices<T>(steps: Generator<unknown, T>): Promise<T> {
  for (;;) {
    const until = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < until);
    await giveWay();
  }
}
