import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import { useScene } from '@/world/render/Scene';
import { Track } from '@/world/render/Track';

/** With more episodes than this, the notches between them would leave no bar. */
const MOST_NOTCHES = 20;

interface Props {
  index: number;
  count: number;
  /** The length of the present episode. */
  endAt: number;
  label: string;
}

/** Fills its scene from the left as the life goes by. */
export function Progress({ index, count, endAt, label }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const { width, height, scale } = useScene();
  const edge = (episode: number): number => Math.round((episode * width) / count);
  const keys = [
    { at: 0, x: edge(index) - width },
    { at: endAt, x: edge(index + 1) - width },
  ];
  const notches =
    count > MOST_NOTCHES ? [] : Array.from({ length: count - 1 }, (_, at) => edge(at + 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('play.progress')}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={label}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.outline }]}>
      <Track keys={keys}>
        <View
          style={{ width: width * scale, height: height * scale, backgroundColor: colors.onScene }}
        />
      </Track>
      {notches.map((x) => (
        <View
          key={x}
          style={[styles.notch, { left: x * scale, backgroundColor: colors.sceneInk }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ notch: { position: 'absolute', top: 0, bottom: 0, width: 2 } });
