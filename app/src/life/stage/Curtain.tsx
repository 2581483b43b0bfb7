import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournalTheme } from '@/ui/theme';
import { useScene } from '@/world/render/Scene';
import { Track } from '@/world/render/Track';

const FADE_MS = 450;

interface Props {
  opens: boolean;
  closedAt: number;
}

/** Fades a walk in at its start and out at its end. */
export function Curtain({ opens, closedAt }: Props): ReactElement | null {
  const { colors } = useJournalTheme();
  const { width, height, scale, clock } = useScene();
  if (!clock.running) return null;
  const keys = [
    { at: 0, opacity: opens ? 1 : 0 },
    { at: FADE_MS, opacity: 0 },
    { at: closedAt - FADE_MS, opacity: 0 },
    { at: closedAt, opacity: 1 },
  ].filter(({ at }) => at < Infinity);
  return (
    <View style={styles.curtain}>
      <Track keys={keys}>
        <View
          style={{ width: width * scale, height: height * scale, backgroundColor: colors.sceneInk }}
        />
      </Track>
    </View>
  );
}

const styles = StyleSheet.create({ curtain: { position: 'absolute', pointerEvents: 'none' } });
