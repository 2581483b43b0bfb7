/** A phone runs one copy of the app, so nothing else changes its keys. */
export function watchKey(_key: string, _listener: () => void): () => void {
  return () => undefined;
}
