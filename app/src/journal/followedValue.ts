import type { ZodType } from 'zod';
import { createStore, useStore } from 'zustand';
import { logged } from '@/platform/log';
import { perScope, useScope, type Scope } from './scope';
import { StoredValue } from './StoredValue';

interface FollowedValue<T> {
  /** Undefined until it has been read. */
  useValue: () => T | undefined;
  change: (scope: Scope, change: (current: T) => T) => Promise<void>;
}

/** A stored value that screens follow. It is `empty` until it is first changed. */
export function followedValue<T>(
  folder: string,
  name: string,
  schema: ZodType<T>,
  empty: T,
): FollowedValue<T> {
  const partsOf = perScope((scope) => {
    const file = new StoredValue(scope.journal, folder, name, schema);
    const store = createStore<T | undefined>(() => undefined);
    const show = (value: T | null): void => store.setState(value ?? empty, true);
    const read = (): void => void file.read().then(show, logged('read a stored value'));
    scope.onEnd(file.watch(read));
    read();
    return { file, store, show };
  });
  return {
    useValue: function useValue() {
      return useStore(partsOf(useScope()).store);
    },
    async change(scope, change) {
      const { file, show } = partsOf(scope);
      show(await file.change((current) => change(current ?? empty)));
    },
  };
}
