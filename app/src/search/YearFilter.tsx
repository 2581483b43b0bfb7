import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf } from '@core/days';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { YearPicker } from '@/ui/YearPicker';

/** Newest first. A year that has only a sealed capsule has nothing to find. */
export function useSearchableYears(): number[] {
  const months = useJournal((state) => state.overview.months);
  return useMemo(() => {
    const written = [...months].filter(([, { count }]) => count > 0);
    return [...new Set(written.map(([month]) => yearOf(month)))].reverse();
  }, [months]);
}

interface Props {
  years: number[];
  /** Null is every year. */
  year: number | null;
  onChange: (year: number | null) => void;
}

export const YearFilter = memo(function YearFilter({
  years,
  year,
  onChange,
}: Props): ReactElement | null {
  // The field and the first answer come before a row of buttons.
  const isDrawn = useDeferredValue(true, false);
  if (years.length < 2 && year === null) return null;
  if (!isDrawn) return <View style={styles.row} />;
  return (
    <View style={styles.row}>
      <Button
        mode={year ? 'text' : 'contained-tonal'}
        compact
        style={styles.all}
        onPress={() => onChange(null)}>
        {t('search.allYears')}
      </Button>
      <View style={styles.years}>
        <YearPicker years={years} selected={year ?? 0} onSelect={onChange} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 16, minHeight: 52 },
  all: { borderRadius: 12 },
  years: { flexShrink: 1 },
});
