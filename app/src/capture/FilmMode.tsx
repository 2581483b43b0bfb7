import { useState, type ReactElement } from 'react';
import { useScope, useScoped } from '@/journal/scope';
import { useRecorder } from '@/recording/useRecorder';
import { Viewfinder } from '@/recording/Viewfinder';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { captureDraftsOf } from './captureDrafts';
import { draftKeeper } from './recordedDraft';
import { RecordingFrame, TYPE_INSTEAD } from './RecordingFrame';
import { Review } from './Review';

export function FilmMode(): ReactElement {
  const scope = useScope();
  const recorder = useRecorder();
  const draft = useScoped(captureDraftsOf, (drafts) => drafts.film);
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
          makeKeeper={() => draftKeeper(scope, 'film')}
          otherWays={TYPE_INSTEAD}
        />
      )}
      {idle && retaking && (
        <Button onPress={() => setRetakenId(null)}>{t('capture.keepLast')}</Button>
      )}
    </RecordingFrame>
  );
}
