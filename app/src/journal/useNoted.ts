import { useMemo } from 'react';
import type { ZodType } from 'zod';
import { useLoaded } from '@/async/useLoaded';
import { logged } from '@/platform/log';
import { storePerScope, useScope, useScoped } from './scope';
import { StoredValue } from './StoredValue';

const notesOf = storePerScope<Record<string, unknown>>({});

/**
 * What the user has already been shown on this device. It is undefined until read, and null if
 * nothing was noted. A new value holds at once, whether or not it can be stored.
 */
export function useNoted<T>(
  name: string,
  schema: ZodType<T>,
): [T | null | undefined, (value: T) => void] {
  const scope = useScope();
  const stored = useMemo(
    () => new StoredValue(scope.journal, 'seen', name, schema),
    [scope, name, schema],
  );
  const { value } = useLoaded(name, () => stored.read());
  const latest = useScoped(notesOf, (notes) => notes[name] as T | undefined);
  const note = (next: T): void => {
    notesOf(scope).setState({ [name]: next });
    stored.write(next).catch(logged('note what was seen'));
  };
  return [latest ?? value, note];
}
