// Memories whose speech is yet to be transcribed. The list is a file, so a kill forgets none.
import { z } from 'zod';
import { idSchema, memoryIdSchema } from '@core/records';
import { storePerScope, type Scope } from '@/journal/scope';
import { StoredValue } from '@/journal/StoredValue';

const jobsSchema = z.array(
  z.object({ id: memoryIdSchema, added: z.array(idSchema), attempts: z.int() }),
);
export type Job = z.infer<typeof jobsSchema>[number];

export type Outcome = 'running' | 'silent' | 'failed';

export const transcriptionsOf = storePerScope<{
  jobs: Job[];
  outcomes: Record<string, Outcome | undefined>;
}>({ jobs: [], outcomes: {} });

export function setOutcome(scope: Scope, id: string, outcome: Outcome | undefined): void {
  transcriptionsOf(scope).setState(({ outcomes }) => ({
    outcomes: { ...outcomes, [id]: outcome },
  }));
}

/** Returning the same list only reads it. */
export async function changeJobs(scope: Scope, change: (jobs: Job[]) => Job[]): Promise<Job[]> {
  const queue = new StoredValue(scope.journal, 'transcription', 'queue', jobsSchema);
  const stored = await queue.change((before) => {
    const after = change(before ?? []);
    return after.length > 0 ? after : null;
  });
  const jobs = stored ?? [];
  transcriptionsOf(scope).setState({ jobs });
  return jobs;
}

/** A memory that has a transcript keeps it, and gains only the words of the clips in `added`. */
export async function queueTranscription(
  scope: Scope,
  id: string,
  added: string[] = [],
): Promise<void> {
  await changeJobs(scope, (jobs) =>
    jobs.some((job) => job.id === id)
      ? jobs.map((job) => (job.id === id ? { ...job, added: [...job.added, ...added] } : job))
      : [...jobs, { id, added, attempts: 0 }],
  );
}
