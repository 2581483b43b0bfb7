import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet } from 'react-native';
import { t } from '@/strings';
import { PixelText } from './PixelText';
import { useJournalTheme } from './theme';

const YEAR_WIDTH = 76;
const YEARS_DRAWN_AT_FIRST = 8;

interface Props {
  years: readonly number[];
  selected: number;
  onSelect: (year: number) => void;
  /** Lies over a scene's sky, not on the page. */
  onScene?: boolean;
}

/** A row of years that keeps the selected one in view. */
export function YearPicker({ years, selected, onSelect, onScene }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const marked = onScene ? colors.onScene : colors.primaryContainer;
  const inkOf = (year: number): string => (year === selected ? colors.sceneInk : colors.onScene);
  const list = useRef<FlatList<number>>(null);
  const [width, setWidth] = useState(0);
  const index = Math.max(0, years.indexOf(selected));
  useEffect(() => {
    const offset = Math.max(0, (index + 0.5) * YEAR_WIDTH - width / 2);
    list.current?.scrollToOffset({ offset, animated: false });
  }, [index, width]);
  return (
    <FlatList
      ref={list}
      horizontal
      role="group"
      aria-label={t('common.year')}
      data={years}
      extraData={selected}
      initialNumToRender={YEARS_DRAWN_AT_FIRST}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      style={[styles.row, !onScene && { backgroundColor: colors.elevation.level2 }]}
      contentContainerStyle={[styles.years, onScene && styles.flush]}
      getItemLayout={(_, at) => ({ index: at, length: YEAR_WIDTH, offset: at * YEAR_WIDTH })}
      keyExtractor={String}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      renderItem={({ item: year }) => (
        <Pressable
          role="button"
          aria-current={year === selected}
          accessibilityState={{ selected: year === selected }}
          style={({ pressed }) => [
            styles.year,
            (pressed || year === selected) && { backgroundColor: marked },
          ]}
          onPress={() => onSelect(year)}>
          <PixelText size={24} style={onScene && { color: inkOf(year) }}>
            {year}
          </PixelText>
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  years: { flexGrow: 1, justifyContent: 'center', paddingVertical: 4 },
  flush: { paddingVertical: 0 },
  year: {
    width: YEAR_WIDTH,
    height: 44,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
