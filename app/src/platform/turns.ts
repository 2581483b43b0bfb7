import { nextTurn } from './nextTurn';

/** Half a frame. */
const SLICE_MS = 8;

/**
 * A phone reads and writes files synchronously, so a chain of promises never lets the screen draw.
 * Await the returned function in each pass of a long loop. It waits only once a slice is used up.
 */
export function takeTurns(): () => Promise<void> {
  let sliceBegan = performance.now();
  return async () => {
    if (performance.now() - sliceBegan < SLICE_MS) return;
    await nextTurn();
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
    await nextTurn();
  }
}
