import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';

const SETTLE_MS = 120;
/** Neighbours are made ready one at a time, once the shown year is under way. */
const NEIGHBOUR_MS = 500;
/** A quick run of swipes passes pages that show only their year. */
const NAMED_PAGES = 4;

interface Props {
  years: readonly number[];
  selected: number;
  width: number;
  onSelect: (year: number) => void;
  renderYear: (year: number) => ReactElement;
}

/** Snaps from year to year. Only the selected one and its neighbours are drawn. */
export function YearPager({ years, selected, width, onSelect, renderYear }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const focused = useIsFocused();
  const pager = useRef<ScrollView>(null);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const index = years.indexOf(selected);

  const [ready, setReady] = useState<number[]>([]);
  const neighbours = [years[index - 1], years[index + 1]].filter((year) => year !== undefined);
  const missing = [selected, ...neighbours].find((year) => !ready.includes(year));
  if (missing === selected)
    setReady([selected, ...ready.filter((year) => neighbours.includes(year))]);
  useEffect(() => {
    if (missing === undefined) return;
    const timer = setTimeout(() => setReady((before) => [missing, ...before]), NEIGHBOUR_MS);
    return () => clearTimeout(timer);
  }, [missing]);

  const align = (): void => pager.current?.scrollTo({ x: index * width, animated: false });
  useLayoutEffect(align, [index, width, focused]);
  useEffect(() => () => clearTimeout(settling.current), [index, focused]);

  const noteScroll = (offset: number): void => {
    clearTimeout(settling.current);
    const page = Math.round(offset / width);
    const isOnPage = Math.abs(offset - page * width) < 2;
    const year = years[page];
    if (!focused || !isOnPage || page === index || year === undefined) return;
    settling.current = setTimeout(() => onSelect(year), SETTLE_MS);
  };

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      testID="year-pager"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onContentSizeChange={align}
      onScroll={({ nativeEvent }) => noteScroll(nativeEvent.contentOffset.x)}>
      {years.map((year, at) => {
        const isSelected = year === selected;
        const isDrawn = isSelected || (neighbours.includes(year) && ready.includes(year));
        return (
          <View key={year} style={[styles.page, { width }]} aria-hidden={!isSelected}>
            {isDrawn
              ? renderYear(year)
              : Math.abs(at - index) <= NAMED_PAGES && (
                  <PixelText size={64} style={[styles.waiting, { color: colors.outline }]}>
                    {year}
                  </PixelText>
                )}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%', overflow: 'hidden' },
  waiting: { marginTop: 120, textAlign: 'center' },
});
