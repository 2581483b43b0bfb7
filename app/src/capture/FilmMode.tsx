import { useState, type ReactElement } from 'react';
import { Viewfinder } from '@/recording/Viewfinder';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { hasContent, type CaptureDraft } from './draft';
import { RecordingFrame, TYPE_INSTEAD } from './RecordingFrame';
import { Review } from './Review';
import { useTakes } from './useTakes';

export function FilmMode({ draft }: { draft: CaptureDraft }): ReactElement {
  const { recorder, makeKeeper } = useTakes(draft);
  const [isRetaking, setIsRetaking] = useState(false);
  const idle = recorder.phase === 'idle';
  const reviewing = idle && !isRetaking && hasContent(draft);
  // The camera stays while it records, and the review returns once it has stopped.
  if (isRetaking && recorder.phase === 'recording') setIsRetaking(false);
  return (
    <RecordingFrame draft={draft} recorder={recorder} reviewing={reviewing}>
      {reviewing ? (
        <Review draft={draft} onRetake={() => setIsRetaking(true)} />
      ) : (
        <Viewfinder recorder={recorder} makeKeeper={makeKeeper} otherWays={TYPE_INSTEAD} />
      )}
      {idle && isRetaking && (
        <Button onPress={() => setIsRetaking(false)}>{t('capture.takes.film.last')}</Button>
      )}
    </RecordingFrame>
  );
}
