import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { useAccess } from '@/permissions/useAccess';
import { useSpeechSupport } from '@/permissions/useSpeechSupport';
import { recordVoice } from '@/platform/recording/voice';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import { PillCard } from '@/ui/PillCard';
import { useCaptureDrafts } from './captureDrafts';
import { Countdown, describeProgress } from './recording/Countdown';
import { LevelMeter, type LevelMeterHandle } from './recording/LevelMeter';
import { draftKeeper } from './recording/recordedDraft';
import { RecordingFrame, TYPE_INSTEAD } from './recording/RecordingFrame';
import { Review } from './recording/Review';
import { SpeechNotice } from './recording/SpeechNotice';
import { useRecorder } from './recording/useRecorder';
import { takeSpeakAtOnce } from './speakAtOnce';

const SHORT_SCREEN = 700;

export function SpeakMode(): ReactElement {
  const recorder = useRecorder();
  const draft = useCaptureDrafts((drafts) => drafts.speak);
  const { ask, refused } = useAccess('microphone');
  const support = useSpeechSupport();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const meter = useRef<LevelMeterHandle>(null);
  const [words, setWords] = useState('');
  const idle = recorder.phase === 'idle';
  const reviewed = idle && draft;

  function start(): void {
    recorder.start(async (onSoFar) => {
      if (!(await ask())) return null;
      setWords('');
      const onLevel = (level: number): void => meter.current?.add(level);
      return recordVoice({ onSoFar, onLevel, onWords: setWords });
    }, draftKeeper('speak'));
  }
  const startIfAsked = useEffectEvent(() => takeSpeakAtOnce() && !draft && start());
  useEffect(() => void startIfAsked(), []);

  return (
    <RecordingFrame mode="speak" recorder={recorder} reviewing={Boolean(reviewed)}>
      {refused && <DeniedNotice permission={refused} actions={TYPE_INSTEAD} />}
      {reviewed && <Review mode="speak" draft={reviewed} onRetake={start} />}
      {!reviewed && (
        <>
          <View style={styles.recorder}>
            <Countdown
              progress={recorder}
              size={short ? 136 : 216}
              icon="microphone"
              onStart={start}
              onStop={() => void recorder.stop()}
            />
            <Hint role="timer">{describeProgress(recorder)}</Hint>
            {!idle && <LevelMeter ref={meter} />}
          </View>
          {!idle && support === 'ready' && (
            <PillCard pill={t('capture.onDevice')}>
              <Text variant="bodyLarge">{words || t('capture.listening')}</Text>
            </PillCard>
          )}
          {!refused && <SpeechNotice />}
        </>
      )}
    </RecordingFrame>
  );
}

const styles = StyleSheet.create({ recorder: { alignItems: 'center', gap: 8 } });
