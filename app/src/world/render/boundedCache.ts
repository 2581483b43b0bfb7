export type Cache<T> = (key: string, make: () => T) => T;

/** Keeps the `limit` most recently used values. */
export function boundedCache<T>(limit: number): Cache<T> {
  const values = new Map<string, T>();
  return (key, make) => {
    const value = values.get(key) ?? make();
    values.delete(key);
    values.set(key, value);
    if (values.size > limit) values.delete(values.keys().next().value!);
    return value;
  };
}
