// Memories whose speech is yet to be transcribed. The list is a file, so a kill forgets none.
import { z } from 'zod';
import { create } from 'zustand';
import { idSchema, memoryIdSchema } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { readValue, writeValue } from '@/journal/sideFiles';
import { currentJournal, useJournal } from '@/journal/store';

const FILE = 'queue';
const jobsSchema = z.array(
  z.object({ id: memoryIdSchema, added: z.array(idSchema), attempts: z.int() }),
);
export type Job = z.infer<typeof jobsSchema>[number];

export type Outcome = 'running' | 'silent' | 'failed';

export const useTranscriptions = create<{
  jobs: Job[];
  outcomes: Record<string, Outcome | undefined>;
}>(() => ({ jobs: [], outcomes: {} }));

export function setOutcome(id: string, outcome: Outcome | undefined): void {
  useTranscriptions.setState(({ outcomes }) => ({ outcomes: { ...outcomes, [id]: outcome } }));
}

/** Returning the same list only reads it. */
export function changeJobs(journal: Journal, change: (jobs: Job[]) => Job[]): Promise<void> {
  const folder = journal.folder('transcription');
  return folder.exclusively(async () => {
    const before = (await readValue(folder, FILE, jobsSchema)) ?? [];
    const jobs = change(before);
    if (jobs !== before) await writeValue(folder, FILE, jobs);
    if (useJournal.getState().journal === journal) useTranscriptions.setState({ jobs });
  });
}

/** A memory that has a transcript keeps it, and gains only the words of the clips in `added`. */
export function queueTranscription(id: string, added: string[] = []): Promise<void> {
  return changeJobs(currentJournal(), (jobs) =>
    jobs.some((job) => job.id === id)
      ? jobs.map((job) => (job.id === id ? { ...job, added: [...job.added, ...added] } : job))
      : [...jobs, { id, added, attempts: 0 }],
  );
}
