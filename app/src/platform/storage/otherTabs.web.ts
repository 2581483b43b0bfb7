/** Reports when another tab changes one of `keyValues`. Returns a function that stops it. */
export function watchKey(key: string, listener: () => void): () => void {
  // A null key says that the whole storage was cleared.
  const onChange = (event: StorageEvent): unknown => (event.key ?? key) === key && listener();
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}
