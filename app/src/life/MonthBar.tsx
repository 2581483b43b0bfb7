import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '@/strings';
import { formatMonthName } from '@/ui/dates';
import { useJournalTheme } from '@/ui/theme';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => formatMonthName(index + 1));
const BAR = { least: 2, most: 15 };
const KEY_STEPS: Record<string, 1 | -1> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** Memories in each month, January first. */
  counts: readonly number[];
  month: number;
  onJump: (month: number) => void;
  onStep: (direction: 1 | -1) => void;
}

/** One slider, since twelve buttons across a phone would each be too narrow for a thumb. */
export const MonthBar = memo(function MonthBar({
  counts,
  month,
  onJump,
  onStep,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<number>();
  const most = Math.max(1, ...counts);
  const monthUnder = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(1, Math.min(12, Math.ceil((nativeEvent.locationX / width) * 12)));
  const keyboard = {
    onKeyDown: ({ key }: { key: string }) => KEY_STEPS[key] && onStep(KEY_STEPS[key]),
  };
  return (
    <View
      accessible
      role="slider"
      tabIndex={0}
      aria-label={t('life.month')}
      aria-valuemin={1}
      aria-valuemax={12}
      aria-valuenow={month}
      aria-valuetext={t('life.monthValue', {
        month: MONTH_NAMES[month - 1],
        memories: t('common.memories', { count: counts[month - 1] }),
      })}
      accessibilityActions={ACTIONS}
      style={styles.bar}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setTouched(monthUnder(event))}
      onResponderTerminate={() => setTouched(undefined)}
      onResponderRelease={(event) => {
        setTouched(undefined);
        onJump(monthUnder(event));
      }}
      {...keyboard}>
      {counts.map((count, index) => {
        const isMarked = index + 1 === (touched ?? month);
        const colour = isMarked ? colors.sceneAccent : colors.onScene;
        const height =
          count > 0 ? 2 * BAR.least + ((BAR.most - 2 * BAR.least) * count) / most : BAR.least;
        return (
          <View key={index} style={styles.month}>
            <View
              style={[
                styles.amount,
                { height, backgroundColor: colour, opacity: isMarked ? 1 : 0.5 },
              ]}
            />
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={1.2}
              style={{ color: colour, fontSize: 12, lineHeight: 16 }}>
              {MONTH_NAMES[index]![0]}
            </Text>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flex: 1,
    minHeight: 44,
    paddingVertical: 4,
    cursor: 'pointer',
  },
  month: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    pointerEvents: 'none',
  },
  amount: { width: '62%' },
});
