import { useEffect, type ReactElement } from 'react';
import { useJournal } from '@/journal/store';
import { useSpeechSupport } from '@/permissions/useSpeechSupport';
import { useClock } from '@/platform/clock';
import { useOpenRecorders } from './recording/openRecorders';
import { changeJobs, setOutcome, useTranscriptions } from './transcription/queue';
import { runJob } from './transcription/runJob';

let running: Promise<void> = Promise.resolve();

function NextJob({ id }: { id: string }): null {
  const journal = useJournal((state) => state.journal);
  const ready = useSpeechSupport() === 'ready';
  const foreground = useClock((clock) => clock.foreground);
  // There is one recognizer, and a person who wants to speak comes first.
  const free = useOpenRecorders((count) => count === 0);
  useEffect(() => {
    if (!journal || !ready || !foreground || !free) return;
    const stop = new AbortController();
    running = running
      .then(() => runJob(journal, id, stop.signal))
      .catch(() => setOutcome(id, 'failed'));
    return () => stop.abort();
  }, [journal, id, ready, foreground, free]);
  return null;
}

export function TranscriptionRunner(): ReactElement | null {
  const journal = useJournal((state) => state.journal);
  const next = useTranscriptions(({ jobs }) => jobs[0]);
  useEffect(() => {
    // An unreadable queue costs only the automatic start: each memory still offers "Transcribe".
    if (journal) changeJobs(journal, (jobs) => jobs).catch(() => undefined);
    return () => useTranscriptions.setState({ jobs: [], outcomes: {} });
  }, [journal]);
  // A job that gains a clip starts again.
  return next ? <NextJob key={next.added.length} id={next.id} /> : null;
}
