import { nextTurn } from './nextTurn';

/** Half a frame. */
const SLICE_MS = 8;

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
