import { use, useEffect, useState } from 'react';
import type { MediaRef } from '@core/records';
import { useLatest } from '@/async/useLatest';
import type { MediaLocation } from '@/journal/localMedia';
import { ScopeContext } from '@/journal/scope';
import { logged } from '@/platform/log';
import { useConnection } from '@/platform/server/connection';
import { thumbnailOf } from './thumbnails';

/** Null for a file that could not be read. */
export type Thumbnail = MediaLocation | null;

const NONE: ReadonlyMap<string, Thumbnail> = new Map();

/** Small pictures of photos and videos, by media id. They arrive together, in one render. */
export function useThumbnails(refs: readonly MediaRef[]): ReadonlyMap<string, Thumbnail> {
  const scope = use(ScopeContext);
  const online = useConnection((connection) => connection.online);
  const [found, setFound] = useState(NONE);
  const subject = refs.map(({ id, cloudKey }) => `${id}:${cloudKey}`).join();
  const find = useLatest(async (signal: AbortSignal) => {
    if (!scope || refs.length === 0) return;
    const thumbnails = await Promise.all(
      refs.map((ref) => thumbnailOf(scope, ref, signal).catch(logged('make a thumbnail', null))),
    );
    if (!signal.aborted) setFound(new Map(refs.map(({ id }, at) => [id, thumbnails[at] ?? null])));
  });
  useEffect(() => {
    const stop = new AbortController();
    find(stop.signal).catch(logged('find thumbnails'));
    return () => stop.abort();
  }, [find, subject, online]);
  return found;
}
