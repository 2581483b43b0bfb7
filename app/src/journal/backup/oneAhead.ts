/** Begins each item while the one before it is in use, so that disk and network overlap. */
export async function* oneAhead<T>(items: AsyncGenerator<T, void>): AsyncGenerator<T> {
  let coming = Promise.allSettled([items.next()]);
  try {
    for (;;) {
      const [next] = await coming;
      if (next.status === 'rejected') throw next.reason;
      if (next.value.done) return;
      coming = Promise.allSettled([items.next()]);
      yield next.value.value;
    }
  } finally {
    // Nothing may still be running once the caller has gone on.
    await coming;
  }
}
