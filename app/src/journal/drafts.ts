import { useState } from 'react';
import type { ZodType } from 'zod';
import { useStore } from 'zustand';
import { useLoaded } from '@/async/useLoaded';
import { logged } from '@/platform/log';
import { useScope } from './scope';

export interface Draft<T> {
  /** Undefined while loading, and null where there is no draft. */
  value: T | null | undefined;
  /** False once the device has refused to store it. It then lasts only while the app is open. */
  isKept: boolean;
  set: (value: T) => void;
  /** Writes what is waiting, without the pause that typing gets. */
  flush: () => Promise<void>;
  erase: () => Promise<void>;
}

/** A form's draft. `name` must be safe as a file name. */
export function useDraft<T>(name: string, schema: ZodType<T>): Draft<T> {
  const { drafts } = useScope();
  const stored = useLoaded(name, () => drafts.read(name, schema));
  const [typed, setTyped] = useState<{ name: string; value: T | null }>();
  const isKept = useStore(drafts.writes, () => drafts.isKept(name));
  // An empty form in its place would write over the draft.
  if (stored.error) throw stored.error;
  return {
    value: typed?.name === name ? typed.value : stored.value,
    isKept,
    set(value) {
      setTyped({ name, value });
      drafts.keep(name, schema, value).catch(logged('keep a draft'));
    },
    async flush() {
      const value = await drafts.read(name, schema);
      if (value !== null) await drafts.store(name, schema, value).catch(logged('keep a draft'));
    },
    async erase() {
      await drafts.store(name, schema, null);
      setTyped({ name, value: null });
    },
  };
}
