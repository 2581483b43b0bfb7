import { useState, type ReactElement } from 'react';
import type { MediaRef } from '@core/records';
import { mediaPath } from '@/journal/mediaPaths';
import { useScope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { keepMediaFile } from '@/platform/storage/mediaFiles';
import { releaseTake } from '@/platform/recording/takes';
import { t } from '@/strings';
import { Notice } from '@/ui/Notice';
import { ErrorText } from '@/ui/ErrorText';
import { useAction } from '@/ui/useAction';
import { recordedRef, type KeepTake } from './runRecording';
import { useRecorder } from './useRecorder';
import { Viewfinder } from './Viewfinder';

/** Films one clip, and hands it over once the journal has its file. */
export function VideoRecorder({
  onRecorded,
}: {
  onRecorded: (ref: MediaRef) => void;
}): ReactElement {
  const { journal } = useScope();
  const recorder = useRecorder();
  const [filmed, setFilmed] = useState<[MediaRef, string]>();
  const handOver = useAction(async (ref: MediaRef, uri: string) => {
    setFilmed([ref, uri]);
    await keepMediaFile(mediaPath(journal, ref), uri);
    releaseTake(uri);
    onRecorded(ref);
  });
  const keep: KeepTake = async (take, seconds, whole) =>
    whole ? handOver.run(recordedRef(newId(), take, seconds), take.uri) : releaseTake(take.uri);
  if (filmed && handOver.error) {
    const retry = { label: t('common.tryAgain'), onPress: () => void handOver.run(...filmed) };
    return <Notice icon="alert-circle-outline" text={handOver.error} actions={[retry]} />;
  }
  return (
    <>
      <ErrorText>{recorder.error}</ErrorText>
      <Viewfinder recorder={recorder} makeKeeper={() => keep} />
    </>
  );
}
