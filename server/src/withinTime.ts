/** Rejects once the time is up. The work itself goes on. */
export function withinTime<T>(ms: number, work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DOMException('No answer', 'TimeoutError')), ms);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
