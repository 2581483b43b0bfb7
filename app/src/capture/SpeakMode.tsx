import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useLatest } from '@/async/useLatest';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { useAccess } from '@/permissions/useAccess';
import { useSpeechSupport } from '@/permissions/useSpeechSupport';
import { recordVoice } from '@/platform/recording/voice';
import { Countdown, describeProgress } from '@/recording/Countdown';
import { LevelMeter, type LevelMeterHandle } from '@/recording/LevelMeter';
import { SpeechNotice } from '@/recording/SpeechNotice';
import { t } from '@/strings';
import { Hint } from '@/ui/Hint';
import type { Routes } from '@/ui/navigation';
import { PillCard } from '@/ui/PillCard';
import { UserText } from '@/ui/UserText';
import { hasContent, type CaptureDraft } from './draft';
import { RecordingFrame, TYPE_INSTEAD } from './RecordingFrame';
import { Review } from './Review';
import { useTakes } from './useTakes';

const SHORT_SCREEN = 760;

interface Props {
  draft: CaptureDraft;
  atOnce?: boolean;
}

export function SpeakMode({ draft, atOnce }: Props): ReactElement {
  const navigation = useNavigation<NavigationProp<Routes, 'Daily'>>();
  const { recorder, makeKeeper } = useTakes(draft);
  const { ask, refused } = useAccess('microphone');
  const support = useSpeechSupport();
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const meter = useRef<LevelMeterHandle>(null);
  const [words, setWords] = useState('');
  const idle = recorder.phase === 'idle';
  const reviewing = idle && hasContent(draft);

  function start(): void {
    recorder.start(async (onSoFar) => {
      if (!(await ask())) return null;
      setWords('');
      const onLevel = (level: number): void => meter.current?.add(level);
      return recordVoice({ onSoFar, onLevel, onWords: setWords });
    }, makeKeeper());
  }
  const startIfAsked = useLatest(() => {
    if (!atOnce) return;
    // Coming back to this screen must not open the microphone again.
    navigation.setParams({ atOnce: undefined });
    if (!hasContent(draft)) start();
  });
  useEffect(() => startIfAsked(), [startIfAsked]);

  return (
    <RecordingFrame draft={draft} recorder={recorder} reviewing={reviewing}>
      {refused && <DeniedNotice permission={refused} actions={TYPE_INSTEAD} />}
      {reviewing && <Review draft={draft} onRetake={start} />}
      {!reviewing && (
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
              <UserText variant="bodyLarge">{words || t('capture.listening')}</UserText>
            </PillCard>
          )}
          {!refused && <SpeechNotice />}
        </>
      )}
    </RecordingFrame>
  );
}

const styles = StyleSheet.create({ recorder: { alignItems: 'center', gap: 8 } });
