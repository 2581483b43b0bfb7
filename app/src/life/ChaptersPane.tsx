import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { yearOf } from '@core/days';
import { yearSchema } from '@core/dayInput';
import { useScope } from '@/journal/scope';
import { useChapterYears, useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { goToLife } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import { YearPicker } from '@/ui/YearPicker';
import { bookmarkOf } from './bookmark';
import { Chapter } from './Chapter';
import { stageFilling } from './stage/stageSize';
import { YearPager } from './YearPager';

const MARGIN = 6;
const YEARS_HEIGHT = 44;

const select = (year: number): void => goToLife('life', year);

/** The year that was asked for, or else the one last chosen, or else the latest with a memory. */
function useSelectedYear(asked: number | undefined): number {
  const scope = useScope();
  const thisYear = yearOf(useToday());
  const latest = useJournal(
    ({ overview }) =>
      [...overview.months].findLast(
        ([month, { count }]) => count > 0 && yearOf(month) <= thisYear,
      )?.[0],
  );
  const [marked] = useState(() => bookmarkOf(scope).year);
  const chosen = yearSchema.safeParse(asked).data ?? marked;
  useEffect(() => void Object.assign(bookmarkOf(scope), { year: chosen }), [scope, chosen]);
  return chosen ?? (latest ? yearOf(latest) : thisYear);
}

export function ChaptersPane({ year }: { year?: number }): ReactElement {
  const { colors } = useJournalTheme();
  const focused = useIsFocused();
  const avatar = useJournal((state) => state.avatar);
  const homes = useJournal((state) => state.homes);
  const selected = useSelectedYear(year);
  const lived = useChapterYears();
  // A link may name a year with no chapter, and a deletion may take the shown year's last memory.
  const years = useMemo(
    () => [...new Set([...lived, selected])].sort((a, b) => a - b),
    [lived, selected],
  );
  const [[width, height], setBox] = useState([0, 0]);
  const size = useMemo(() => stageFilling(width, height), [width, height]);
  // Under another screen the strip takes some of the room, which is no reason to paint a new sky.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0 && (focused || width === 0)) setBox([layout.width, layout.height]);
  };
  const hasChoice = years.length > 1;

  return (
    <View style={styles.pane} onLayout={measure}>
      {hasChoice && (
        <View style={[styles.years, { backgroundColor: colors.sceneShade }]}>
          <YearPicker onScene years={years} selected={selected} onSelect={select} />
        </View>
      )}
      {width > 0 && avatar && homes && (
        <YearPager
          years={years}
          selected={selected}
          width={width}
          onSelect={select}
          renderYear={(shown) => (
            <Chapter
              year={shown}
              avatar={avatar}
              homes={homes}
              size={size}
              headroom={MARGIN + (hasChoice ? YEARS_HEIGHT + MARGIN : 0)}
              viewed={shown === selected}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  years: {
    position: 'absolute',
    zIndex: 1,
    top: MARGIN,
    left: 8,
    right: 8,
    borderRadius: 12,
    overflow: 'hidden',
  },
});
