import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@core/limits';
import type { MediaRef } from '@core/records';
import { useLoaded } from '@/async/useLoaded';
import { mediaPath } from '@/journal/mediaPaths';
import { useScope } from '@/journal/scope';
import { useSpeechSupport } from '@/permissions/useSpeechSupport';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { SpeechNotice } from '@/recording/SpeechNotice';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Hint } from '@/ui/Hint';
import { AudioPlayer } from '@/ui/media/AudioPlayer';
import { VideoPlayer } from '@/ui/media/VideoPlayer';
import { confirm, notifyError } from '@/ui/messages';
import { setCaptureDraft, type CaptureDraft } from './captureDrafts';
import { discardRecording, type RecordingMode } from './recordedDraft';

interface Props {
  mode: RecordingMode;
  draft: CaptureDraft;
  onRetake: () => void;
}

function Playback({
  recording,
  cacheUri,
}: {
  recording: MediaRef;
  cacheUri: string | null;
}): ReactElement | null {
  const path = mediaPath(useScope().journal, recording);
  const { value: uri } = useLoaded(cacheUri ?? path, async () => cacheUri ?? mediaFileUri(path));
  if (!uri) return null;
  if (recording.type === 'video') return <VideoPlayer uri={uri} style={styles.video} />;
  return (
    <AudioPlayer uri={uri} label={t('capture.yourRecording')} durationSec={recording.durationSec} />
  );
}

/** Listen or watch, correct the words, and retake or discard. */
export function Review({ mode, draft, onRetake }: Props): ReactElement {
  const scope = useScope();
  const support = useSpeechSupport();
  const { recording, cacheUri, words } = draft;
  const transcribedLater = support === 'ready' && words === null;
  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('capture.discardQuestion'),
      message: t('capture.discardMessage'),
      action: t('capture.discard'),
      destructive: true,
    });
    if (sure) await discardRecording(scope, mode).catch(notifyError);
  }
  return (
    <>
      {recording && <Playback recording={recording} cacheUri={cacheUri} />}
      <View style={styles.actions}>
        <Button mode="outlined" icon="refresh" style={styles.action} onPress={onRetake}>
          {t('capture.retake')}
        </Button>
        <Button mode="outlined" icon="delete-outline" style={styles.action} onPress={discard}>
          {t('capture.discard')}
        </Button>
      </View>
      {support && !(mode === 'film' && transcribedLater) && (
        <Field
          multiline
          label={t('capture.transcript')}
          value={words ?? ''}
          maxLength={LIMITS.body}
          contentStyle={mode === 'speak' && styles.words}
          onChangeText={(typed) => void setCaptureDraft(scope, mode, { ...draft, words: typed })}
        />
      )}
      {support === 'ready' && (
        <Hint>{t(transcribedLater ? 'capture.afterSaving' : 'capture.correct')}</Hint>
      )}
      <SpeechNotice />
    </>
  );
}

const styles = StyleSheet.create({
  video: { flexGrow: 1, minHeight: 200 },
  words: { minHeight: 112 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
});
