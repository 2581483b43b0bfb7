import { LIMITS } from '@core/limits';
import type { MediaRef, Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { localMediaFile } from '@/journal/localMedia';
import { transcriber } from '@/platform/recording/transcriber';
import { changeJobs, setOutcome, type Outcome } from './queue';

/** A file that crashes the recognizer must not crash every launch. */
const MOST_ATTEMPTS = 3;

export const clipsOf = ({ mediaRefs }: Memory): MediaRef[] =>
  mediaRefs.filter(({ type }) => type !== 'photo');

const clipIds = (memory: Memory): string =>
  clipsOf(memory)
    .map(({ id }) => id)
    .join();

async function transcribe(
  journal: Journal,
  id: string,
  signal: AbortSignal,
): Promise<Outcome | undefined> {
  const memory = await journal.memory(id);
  if (memory?.transcript !== null || clipsOf(memory).length === 0) return undefined;
  const parts: string[] = [];
  for (const clip of clipsOf(memory)) {
    const { uri } = await localMediaFile(journal, clip);
    if (!uri) return 'failed';
    parts.push(await transcriber.transcribe(uri, signal));
  }
  const transcript = parts.filter(Boolean).join('\n\n').slice(0, LIMITS.body);
  let clipsChanged = false;
  await journal.update('memory', id, (stored) => {
    // Words that were typed meanwhile stay.
    if (stored?.transcript !== null) return stored;
    clipsChanged = clipIds(stored) !== clipIds(memory);
    if (clipsChanged || !transcript) return stored;
    return { ...stored, transcript, updatedAt: new Date().toISOString() };
  });
  if (clipsChanged) return transcribe(journal, id, signal);
  return transcript ? undefined : 'silent';
}

/** A job that is stopped by `signal` stays in the queue. */
export async function runJob(journal: Journal, id: string, signal: AbortSignal): Promise<void> {
  let attempts = 0;
  const count = (step: number): Promise<void> =>
    changeJobs(journal, (jobs) =>
      jobs.map((job) => (job.id === id ? { id, attempts: (attempts = job.attempts + step) } : job)),
    );
  await count(1);
  setOutcome(id, 'running');
  const outcome =
    attempts > MOST_ATTEMPTS
      ? 'failed'
      : await transcribe(journal, id, signal).catch(() => 'failed' as const);
  setOutcome(id, signal.aborted ? undefined : outcome);
  if (signal.aborted) await count(-1);
  else await changeJobs(journal, (jobs) => jobs.filter((job) => job.id !== id));
}
