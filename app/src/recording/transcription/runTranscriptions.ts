import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { speechSetUp } from '@/permissions/useSpeechSupport';
import { useClock } from '@/platform/clock';
import { readyLanguage } from '@/platform/recording/speechSupport';
import { openRecorders } from '../runRecording';
import { changeJobs, transcriptionsOf } from './queue';
import { runJob } from './runJob';

/** There is one recognizer, and a person who wants to speak comes first. */
const isRecognizerFree = (): boolean =>
  useClock.getState().foreground && openRecorders.getState() === 0;

/** Works through the queue whenever the recognizer is free. */
export function runTranscriptions(scope: Scope): void {
  const transcriptions = transcriptionsOf(scope);
  let running: { stopper: AbortController; clips: number } | undefined;

  async function transcribeNext(): Promise<void> {
    const [job] = await changeJobs(scope, (jobs) => jobs);
    if (!job || !(await readyLanguage())) return;
    if (!isRecognizerFree() || scope.signal.aborted) return;
    running = { stopper: new AbortController(), clips: job.added.length };
    await runJob(scope, job.id, running.stopper.signal);
  }

  /** A job that gains a clip starts again. */
  function stopIfOutdated(): void {
    const clips = transcriptions.getState().jobs[0]?.added.length;
    if (!isRecognizerFree() || clips !== running?.clips) running?.stopper.abort();
  }

  const task = startTask(scope, { name: 'transcribe', work: transcribeNext });
  task.wakeOn(transcriptions, ({ jobs: [next] }) => [next?.id, next?.added.length]);
  task.wakeOn(speechSetUp, (setUp) => setUp?.support);
  task.wakeOn(openRecorders, (count) => count === 0);
  for (const store of [transcriptions, openRecorders, useClock])
    scope.onEnd(store.subscribe(stopIfOutdated));
  scope.onEnd(() => running?.stopper.abort());
  task.wake();
}
