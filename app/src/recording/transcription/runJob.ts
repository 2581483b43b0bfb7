import type { MediaRef, Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { localMediaFile } from '@/journal/localMedia';
import type { Scope } from '@/journal/scope';
import { logged } from '@/platform/log';
import { transcriber } from '@/platform/recording/transcriber';
import { changeJobs, setOutcome, type Job, type Outcome } from './queue';

/** A file that crashes the recognizer must not crash every launch. */
const MOST_ATTEMPTS = 3;

export const clipsOf = ({ mediaRefs }: Memory): MediaRef[] =>
  mediaRefs.filter(({ type }) => type !== 'photo');

function waitingClips(memory: Memory | null, added: string[]): MediaRef[] {
  if (!memory) return [];
  return clipsOf(memory).filter(({ id }) => memory.transcript === null || added.includes(id));
}

async function transcribe(
  journal: Journal,
  { id, added }: Job,
  signal: AbortSignal,
): Promise<Outcome | undefined> {
  const heard = new Map<string, string>();
  for (const clip of waitingClips(await journal.memory(id), added)) {
    const { uri } = await localMediaFile(journal, clip);
    if (!uri) return 'failed';
    heard.set(clip.id, await transcriber.transcribe(uri, signal));
  }
  await journal.update('memory', id, (stored) => {
    // Meanwhile words may have been typed or a clip removed. After a kill, these may be in already.
    const parts = waitingClips(stored, added)
      .map((clip) => heard.get(clip.id))
      .filter((words) => words && !stored?.transcript?.includes(words));
    if (!stored || parts.length === 0) return stored;
    const transcript = [stored.transcript, ...parts].filter(Boolean).join('\n\n');
    return { ...stored, transcript, updatedAt: new Date().toISOString() };
  });
  return [...heard.values()].some(Boolean) ? undefined : 'silent';
}

/** A job that is stopped by `signal` stays in the queue. */
export async function runJob(scope: Scope, id: string, signal: AbortSignal): Promise<void> {
  let job: Job | undefined;
  const count = (step: number): Promise<Job[]> =>
    changeJobs(scope, (jobs) =>
      jobs.map((one) => (one.id === id ? (job = { ...one, attempts: one.attempts + step }) : one)),
    );
  await count(1);
  // Another browser tab has done it.
  if (!job) return;
  setOutcome(scope, id, 'running');
  const outcome =
    job.attempts > MOST_ATTEMPTS
      ? 'failed'
      : await transcribe(scope.journal, job, signal).catch(logged('transcribe', 'failed'));
  setOutcome(scope, id, signal.aborted ? undefined : outcome);
  if (signal.aborted) await count(-1);
  else await changeJobs(scope, (jobs) => jobs.filter((one) => one.id !== id));
}
