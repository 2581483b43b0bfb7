// Whatever is being typed is kept on the device, and never backed up, searched or sent.
import { useCallback, useEffect, useState } from 'react';
import type { ZodType } from 'zod';
import type { Folder } from '@/platform/storage/folder';
import { readValue, writeValue } from './sideFiles';
import { currentJournal } from './store';

const draftFolder = (): Folder => currentJournal().folder('drafts');
const unwritten = new Map<string, unknown>();

/** Keystrokes that arrive during a write are folded into the next one. Null erases the draft. */
export function keepDraft(name: string, value: unknown): Promise<void> {
  const folder = draftFolder();
  unwritten.set(name, value);
  return folder.exclusively(async () => {
    if (!unwritten.has(name)) return;
    const latest = unwritten.get(name);
    unwritten.delete(name);
    await (latest === null ? folder.remove(name) : writeValue(folder, name, latest));
  });
}

export function readDraft<T>(name: string, schema: ZodType<T>): Promise<T | undefined> {
  const folder = draftFolder();
  return folder.exclusively(() => readValue(folder, name, schema));
}

export interface Draft<T> {
  /** Undefined while loading, and null where there is no draft. */
  value: T | null | undefined;
  set: (value: T) => void;
  erase: () => Promise<void>;
}

/** `name` must be safe as a file name, and `schema` a constant. */
export function useDraft<T>(name: string, schema: ZodType<T>): Draft<T> {
  const [held, setHeld] = useState<{ name: string; value: T | null }>();
  useEffect(() => {
    let wanted = true;
    const show = (value: T | undefined): void => {
      if (wanted)
        setHeld((typed) => (typed?.name === name ? typed : { name, value: value ?? null }));
    };
    readDraft(name, schema).then(show, () => show(undefined));
    return () => {
      wanted = false;
    };
  }, [name, schema]);
  const set = useCallback(
    (value: T) => {
      setHeld({ name, value });
      // The text is still on screen, and Save reports a full disk.
      keepDraft(name, value).catch(() => undefined);
    },
    [name],
  );
  const erase = useCallback(async () => {
    await keepDraft(name, null);
    setHeld({ name, value: null });
  }, [name]);
  return { value: held?.name === name ? held.value : undefined, set, erase };
}
