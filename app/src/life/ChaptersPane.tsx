import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf, yearSchema } from '@core/days';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { goToLife } from '@/ui/navigation';
import { YearPicker } from '@/ui/YearPicker';
import { Chapter } from './Chapter';
import { stageWithin } from './stage/stageSize';
import { useChapterYears } from './useChapterYears';
import { YearPager } from './YearPager';

/** The part of the month bar that shows under the stage on any screen, so that it invites a scroll. */
const PEEK = 24;

const select = (year: number): void => goToLife('life', year);

export function ChaptersPane({ year }: { year?: number }): ReactElement {
  const avatar = useJournal((state) => state.avatar);
  const homes = useJournal((state) => state.homes);
  const thisYear = yearOf(useToday());
  const selected = yearSchema.safeParse(year).data ?? thisYear;
  const lived = useChapterYears();
  // A link may name a year with no chapter, and a deletion may take the shown year's last memory.
  const years = useMemo(
    () => [...new Set([...lived, selected])].sort((a, b) => a - b),
    [lived, selected],
  );
  const [box, setBox] = useState<{ width: number; height: number }>();
  const size = useMemo(() => box && stageWithin(box.width, box.height - PEEK), [box]);

  return (
    <>
      <View
        style={styles.pages}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}>
        {box && size && avatar && homes && (
          <YearPager
            years={years}
            selected={selected}
            width={box.width}
            onSelect={select}
            renderYear={(shown) => (
              <Chapter
                year={shown}
                avatar={avatar}
                homes={homes}
                size={size}
                viewed={shown === selected}
              />
            )}
          />
        )}
      </View>
      {years.length > 1 && <YearPicker years={years} selected={selected} onSelect={select} />}
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
