import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournalTheme } from '@/ui/theme';

const BARS = 21;
const PIXEL = 4;
const TALLEST = 7;

export interface LevelMeterHandle {
  add(level: number): void;
}

/** The last two seconds of loudness. Levels come through `ref`, so that only this redraws. */
export function LevelMeter({ ref }: { ref: Ref<LevelMeterHandle> }): ReactElement {
  const { colors } = useJournalTheme();
  const [levels, setLevels] = useState<number[]>(() => Array(BARS).fill(0));
  useImperativeHandle(ref, () => ({
    add: (level) => setLevels((earlier) => [...earlier.slice(1), level]),
  }));
  return (
    <View aria-hidden testID="level-meter" style={styles.meter}>
      {levels.map((level, at) => (
        <View
          key={at}
          style={{
            width: PIXEL,
            height: PIXEL * (1 + 2 * Math.round((level * (TALLEST - 1)) / 2)),
            backgroundColor: colors.primary,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: PIXEL, height: PIXEL * TALLEST },
});
