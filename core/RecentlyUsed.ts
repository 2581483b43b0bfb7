/** A cache that keeps only the `limit` values used last. */
export class RecentlyUsed<T> {
  private readonly values = new Map<string, T>();

  constructor(private readonly limit: number) {}

  get(key: string): T | undefined {
    const value = this.values.get(key);
    return value === undefined ? undefined : this.set(key, value);
  }

  set(key: string, value: T): T {
    this.values.delete(key);
    this.values.set(key, value);
    if (this.values.size > this.limit) this.values.delete(this.values.keys().next().value!);
    return value;
  }

  delete(key: string): void {
    this.values.delete(key);
  }

  /** The kept value, or else a new one, which is then kept. */
  obtain(key: string, make: () => T): T {
    return this.get(key) ?? this.set(key, make());
  }
}
