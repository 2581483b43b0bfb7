import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { useLatest } from '@/async/useLatest';
import { useScope, useScoped } from '@/journal/scope';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { useAccess } from '@/permissions/useAccess';
import { useSpeechSupport } from '@/permissions/useSpeechSupport';
import { recordVoice } from '@/platform/recording/voice';
import { Countdown, describeProgress } from '@/recording/Countdown';
import { LevelMeter, type LevelMeterHandle } from '@/recording/LevelMeter';
import { SpeechNotice } from '@/recording/SpeechNotice';
import { useRecorder } from '@/recording/useRecorder';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import type { Routes } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';
import { captureDraftsOf } from './captureDrafts';
import { draftKeeper } from './recordedDraft';
import { RecordingFrame, TYPE_INSTEAD } from './RecordingFrame';
import { Review } from './Review';

const SHORT_SCREEN = 700;

export function SpeakMode({ atOnce }: { atOnce?: boolean }): ReactElement {
  const scope = useScope();
  const navigation = useNavigation<NavigationProp<Routes, 'Daily'>>();
  const recorder = useRecorder();
  const draft = useScoped(captureDraftsOf, (drafts) => drafts.speak);
  const { ask, refused } = useAccess('microphone');
  const support = useSpeechSupport();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const meter = useRef<LevelMeterHandle>(null);
  const [words, setWords] = useState('');
  const idle = recorder.phase === 'idle';
  const reviewed = idle && draft;

  function start(): void {
    recorder.start(
      async (onSoFar) => {
        if (!(await ask())) return null;
        setWords('');
        const onLevel = (level: number): void => meter.current?.add(level);
        return recordVoice({ onSoFar, onLevel, onWords: setWords });
      },
      draftKeeper(scope, 'speak'),
    );
  }
  const startIfAsked = useLatest(() => {
    if (!atOnce) return;
    // Coming back to this screen must not open the microphone again.
    navigation.setParams({ atOnce: undefined });
    if (!draft) start();
  });
  useEffect(() => startIfAsked(), [startIfAsked]);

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
