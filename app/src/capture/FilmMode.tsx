import { useState, type ReactElement } from 'react';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { useCaptureDrafts } from './captureDrafts';
import { draftKeeper } from './recording/recordedDraft';
import { RecordingFrame, TYPE_INSTEAD } from './recording/RecordingFrame';
import { Review } from './recording/Review';
import { useRecorder } from './recording/useRecorder';
import { Viewfinder } from './recording/Viewfinder';

export function FilmMode(): ReactElement {
  const recorder = useRecorder();
  const draft = useCaptureDrafts((drafts) => drafts.film);
  const [retakenId, setRetakenId] = useState<string | null>(null);
  const idle = recorder.phase === 'idle';
  const retaking = draft?.id === retakenId;
  const reviewed = idle && !retaking && draft;
  return (
    <RecordingFrame mode="film" recorder={recorder} reviewing={Boolean(reviewed)}>
      {reviewed ? (
        <Review mode="film" draft={reviewed} onRetake={() => setRetakenId(reviewed.id)} />
      ) : (
        <Viewfinder
          recorder={recorder}
          makeKeeper={() => draftKeeper('film')}
          otherWays={TYPE_INSTEAD}
        />
      )}
      {idle && retaking && (
        <Button onPress={() => setRetakenId(null)}>{t('capture.keepLast')}</Button>
      )}
    </RecordingFrame>
  );
}
