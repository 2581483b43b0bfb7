import type { ReactElement } from 'react';
import type { Memory } from '@core/records';
import { useScope, useScoped } from '@/journal/scope';
import { canFixSpeech, fixSpeech, useSpeechSupport } from '@/permissions/useSpeechSupport';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { notifyError } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { queueTranscription, transcriptionsOf } from './queue';
import { clipsOf } from './runJob';

function Untranscribed({ id }: { id: string }): ReactElement | null {
  const scope = useScope();
  const support = useSpeechSupport();
  const queued = useScoped(transcriptionsOf, ({ jobs }) => jobs.some((job) => job.id === id));
  const outcome = useScoped(transcriptionsOf, ({ outcomes }) => outcomes[id]);
  if (!support) return null;
  if (support === 'absent') return <Hint>{t('capture.transcription.absent')}</Hint>;
  if (support === 'downloading') return <Hint>{t('permissions.speech.downloading')}</Hint>;
  if (canFixSpeech(support)) {
    const setUp = (): void => void queueTranscription(scope, id).then(fixSpeech).catch(notifyError);
    return (
      <Notice
        icon="text-recognition"
        text={t('capture.transcription.notSetUp')}
        actions={[{ label: t('capture.setUp'), onPress: setUp }]}
      />
    );
  }
  if (queued || outcome === 'running') {
    const step = outcome === 'running' ? 'running' : 'waiting';
    return <Hint role="status">{t(`capture.transcription.${step}`)}</Hint>;
  }
  return (
    <Notice
      icon="text-recognition"
      text={t(`capture.transcription.${outcome ?? 'none'}`)}
      actions={[
        {
          label: t(outcome ? 'common.tryAgain' : 'capture.transcription.start'),
          onPress: () => void queueTranscription(scope, id).catch(notifyError),
        },
      ]}
    />
  );
}

/** Why a memory with sound has no transcript, and the way to get one. */
export function TranscriptStatus({ memory }: { memory: Memory }): ReactElement | null {
  if (memory.transcript !== null || clipsOf(memory).length === 0) return null;
  return <Untranscribed id={memory.id} />;
}
