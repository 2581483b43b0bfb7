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
import { confirm } from '@/ui/messages';
import { changeDraft } from './captureDrafts';
import { NO_CONTENT, withNextTake, type CaptureDraft } from './draft';
import { PhotoButtons, Photos } from './Photos';
import { usePhotos } from './usePhotos';

interface Props {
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
export function Review({ draft, onRetake }: Props): ReactElement {
  const scope = useScope();
  const support = useSpeechSupport();
  const adding = usePhotos(draft);
  const { began, recording, cacheUri, words } = draft;
  const mode = draft.mode === 'film' ? 'film' : 'speak';
  const [otherTake] = draft.otherTakes;
  const transcribedLater = support === 'ready' && words === null;
  async function discard(): Promise<void> {
    const sure = await confirm({
      title: t('capture.discardQuestion', { count: 1 + draft.otherTakes.length }),
      message: t('capture.discardMessage'),
      action: t('capture.discard'),
      destructive: true,
    });
    if (sure) await changeDraft(scope, draft, NO_CONTENT);
  }
  return (
    <>
      {recording && <Playback key={recording.id} recording={recording} cacheUri={cacheUri} />}
      <View style={styles.actions}>
        <Button mode="outlined" compact icon="refresh" style={styles.action} onPress={onRetake}>
          {t('capture.retake')}
        </Button>
        <Button
          mode="outlined"
          compact
          icon="delete-outline"
          style={styles.action}
          onPress={discard}>
          {t('capture.discard')}
        </Button>
        {mode === 'speak' && <PhotoButtons adding={adding} />}
      </View>
      {otherTake && (
        <Button icon="undo" onPress={() => void changeDraft(scope, draft, withNextTake(draft))}>
          {t(`capture.takes.${mode}.${otherTake.began.at > began.at ? 'newer' : 'last'}`)}
        </Button>
      )}
      <Photos draft={draft} adding={adding} />
      {support && !(mode === 'film' && transcribedLater) && (
        <Field
          multiline
          label={t('capture.transcript')}
          value={words ?? ''}
          maxLength={LIMITS.body}
          contentStyle={mode === 'speak' && styles.words}
          onChangeText={(typed) =>
            void changeDraft(scope, draft, {
              words: typed,
              isTyped: words === null || draft.isTyped,
            })
          }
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
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  action: { flexGrow: 1 },
});
