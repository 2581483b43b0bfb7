import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setPreferences, usePreferences } from '@/journal/preferences';
import { t } from '@/strings';
import { notifyError } from '@/ui/messages';
import { goBack } from '@/ui/navigation';
import { SceneButton } from '../stage/SceneButton';
import { SceneTitle } from '../stage/SceneTitle';

interface Props {
  year: number | null;
  paused: boolean;
  canGoOn: boolean;
  onPause: (paused: boolean) => void;
  onSkip: (direction: 1 | -1) => void;
}

export function Controls({ year, paused, canGoOn, onPause, onSkip }: Props): ReactElement {
  const playSound = usePreferences((state) => state.playSound);
  return (
    <View style={styles.controls}>
      <SceneButton icon="close" label={t('common.close')} onPress={goBack} />
      <View style={styles.year}>
        {year && (
          <SceneTitle size={28} maxFontSizeMultiplier={1}>
            {year}
          </SceneTitle>
        )}
      </View>
      <SceneButton
        icon={playSound ? 'volume-high' : 'volume-off'}
        label={t(playSound ? 'play.mute' : 'play.unmute')}
        onPress={() => void setPreferences({ playSound: !playSound }).catch(notifyError)}
      />
      <SceneButton icon="skip-previous" label={t('play.previous')} onPress={() => onSkip(-1)} />
      <SceneButton
        icon={paused ? 'play' : 'pause'}
        label={t(paused ? 'play.resume' : 'play.pause')}
        onPress={() => onPause(!paused)}
      />
      <SceneButton
        icon="skip-next"
        label={t('play.next')}
        disabled={!canGoOn}
        onPress={() => onSkip(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', padding: 4, paddingHorizontal: 8 },
  year: { flex: 1, alignItems: 'flex-start', paddingLeft: 4 },
});
