import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { Text } from 'react-native-paper';
import { LIMITS } from '@core/limits';
import { useLatest } from '@/async/useLatest';
import { DeniedNotice } from '@/permissions/DeniedNotice';
import { useAccess } from '@/permissions/useAccess';
import { Camera } from '@/platform/recording/Camera';
import type { CameraHandle, Facing } from '@/platform/recording/types';
import { t } from '@/strings';
import { IconAction } from '@/ui/IconAction';
import { Notice } from '@/ui/Notice';
import { useJournalTheme } from '@/ui/theme';
import { Countdown, describeProgress } from './Countdown';
import type { KeepTake } from './runRecording';
import { describeRecordingError, type Recorder } from './useRecorder';

interface Props {
  recorder: Recorder;
  /** Called as each recording begins. */
  makeKeeper: () => KeepTake;
  /** Ways on where there is no camera to be had. */
  otherWays?: { label: string; onPress: () => void }[];
}

export function Viewfinder({ recorder, makeKeeper, otherWays = [] }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { ask, refused } = useAccess('camera', 'microphone');
  const camera = useRef<CameraHandle>(null);
  const [facing, setFacing] = useState<Facing>('front');
  const [allowed, setAllowed] = useState(false);
  const [ready, setReady] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);
  const idle = recorder.phase === 'idle';
  const shown = useIsFocused() || !idle;
  const fail = (error: unknown): void => setProblem(describeRecordingError(error));
  const askForAccess = useLatest(() => ask().then(setAllowed, fail));
  useEffect(() => {
    if (!refused && !problem) void askForAccess();
  }, [refused, problem, askForAccess]);

  if (refused) return <DeniedNotice permission={refused} actions={otherWays} />;
  if (problem) {
    const retry = { label: t('common.tryAgain'), onPress: () => setProblem(null) };
    return <Notice icon="video-off" text={problem} actions={[retry, ...otherWays]} />;
  }
  const flip = (): void => {
    setReady(false);
    setFacing(facing === 'front' ? 'back' : 'front');
  };
  const start = (): void =>
    recorder.start(
      async (onSoFar) => camera.current!.record(LIMITS.dailySeconds, onSoFar),
      makeKeeper(),
    );
  return (
    <View testID="viewfinder" style={[styles.frame, { backgroundColor: colors.sceneInk }]}>
      {allowed && shown && (
        <Camera
          key={facing}
          ref={camera}
          facing={facing}
          onReady={() => setReady(true)}
          onError={fail}
        />
      )}
      <Text
        role="timer"
        variant="labelLarge"
        style={[styles.time, { color: colors.onScene, backgroundColor: colors.sceneShade }]}>
        {describeProgress(ready ? recorder : { phase: 'starting', seconds: 0 })}
      </Text>
      <View style={[styles.shutter, { backgroundColor: colors.sceneShade }]}>
        <Countdown
          overVideo
          progress={recorder}
          size={96}
          icon="video"
          disabled={!ready}
          onStart={start}
          onStop={() => void recorder.stop()}
        />
      </View>
      {idle && (
        <IconAction
          icon="camera-flip-outline"
          label={t('capture.flip')}
          iconColor={colors.onScene}
          containerColor={colors.sceneShade}
          style={styles.flip}
          onPress={flip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 240,
    padding: 12,
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: 18,
    overflow: 'hidden',
  },
  time: {
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 14,
    overflow: 'hidden',
    textAlign: 'center',
  },
  shutter: { padding: 8, borderRadius: 56 },
  flip: { position: 'absolute', right: 16, bottom: 44 },
});
