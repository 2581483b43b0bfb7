import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { t } from '@/strings';
import { SceneButton } from './stage/SceneButton';
import { SceneTitle } from './stage/SceneTitle';

interface Props {
  year: number;
  paused: boolean;
  onPause: (paused: boolean) => void;
  onStep: (direction: 1 | -1) => void;
  onActivities: () => void;
}

/** The year and the walk's controls, across the top of a chapter's sky. */
export function StageHeader({ year, paused, onPause, onStep, onActivities }: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <View style={styles.header}>
      <SceneTitle size={34}>{year}</SceneTitle>
      <View style={styles.controls}>
        {(paused || reducedMotion) && (
          <>
            <SceneButton
              icon="chevron-left"
              label={t('life.previous')}
              onPress={() => onStep(-1)}
            />
            <SceneButton icon="chevron-right" label={t('life.next')} onPress={() => onStep(1)} />
          </>
        )}
        <SceneButton icon="party-popper" label={t('life.activities')} onPress={onActivities} />
        {!reducedMotion && (
          <SceneButton
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'life.resume' : 'life.pause')}
            onPress={() => onPause(!paused)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row' },
});
