import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { LIMITS } from '@core/limits';
import type { MediaRef } from '@core/records';
import { logged } from '@/platform/log';
import { stopPlayback } from '@/platform/playback/playback';
import { releaseTake } from '@/platform/recording/takes';
import type { OnSoFar, Recording, Take } from '@/platform/recording/types';

const LIMIT_MS = LIMITS.dailySeconds * 1000;

/** How many screens may want the microphone at any moment. */
export const openRecorders = createStore<number>(() => 0);

/** `whole` is false for what there is so far of a recording that still runs. */
export type KeepTake = (take: Take, seconds: number, whole: boolean) => Promise<void>;

export function recordedRef(id: string, { mimeType }: Take, seconds: number): MediaRef {
  return {
    id,
    source: 'recorded',
    type: mimeType.startsWith('video/') ? 'video' : 'audio',
    mimeType,
    localId: null,
    installId: null,
    cloudKey: null,
    durationSec: Math.round(seconds * 10) / 10,
  };
}

/** Resolves with null where it may not record. */
export type OpenRecording = (onSoFar: OnSoFar) => Promise<Recording | null>;

export interface Progress {
  phase: 'idle' | 'starting' | 'recording' | 'finishing';
  /** Whole seconds recorded. */
  seconds: number;
}

/** Records until `signal`, the limit, or the app leaving the front, and keeps what there is. */
export async function runRecording(
  open: OpenRecording,
  keep: KeepTake,
  signal: AbortSignal,
  report: (progress: Progress) => void,
): Promise<void> {
  let began = 0;
  let endedAfter: number | undefined;
  const elapsed = (): number => endedAfter ?? Math.min(performance.now() - began, LIMIT_MS) / 1000;
  let keeping: Promise<unknown> | null = null;
  function keepSoFar(take: Take): void {
    if (keeping) return releaseTake(take.uri);
    // A full disk is reported once, at the end.
    keeping = keep(take, elapsed(), false)
      .catch(logged('keep a take so far'))
      .then(() => (keeping = null));
  }

  stopPlayback();
  const recording = await open(keepSoFar);
  if (!recording) return;
  began = performance.now();
  report({ phase: 'recording', seconds: 0 });
  const ticks = setInterval(
    () => report({ phase: 'recording', seconds: Math.round(elapsed()) }),
    1000,
  );
  const limit = setTimeout(stop, LIMIT_MS);
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && stop());
  function end(): void {
    if (endedAfter !== undefined) return;
    endedAfter = elapsed();
    clearInterval(ticks);
    clearTimeout(limit);
    leaving.remove();
    report({ phase: 'finishing', seconds: Math.round(endedAfter) });
  }
  function stop(): void {
    if (endedAfter === undefined) recording?.stop();
    end();
  }
  signal.addEventListener('abort', stop);
  if (signal.aborted || AppState.currentState === 'background') stop();

  const take = await recording.finished.finally(end);
  await keeping;
  await keep(take, elapsed(), true);
}
