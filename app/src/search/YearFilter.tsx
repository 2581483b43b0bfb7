import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { yearOf } from '@core/days';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { YearPicker } from '@/ui/YearPicker';

interface Props {
  /** Null is every year. */
  year: number | null;
  onChange: (year: number | null) => void;
}

export const YearFilter = memo(function YearFilter({ year, onChange }: Props): ReactElement | null {
  const months = useJournal((state) => state.overview.months);
  const years = useMemo(() => [...new Set([...months.keys()].map(yearOf))].reverse(), [months]);
  if (years.length < 2 && year === null) return null;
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 16 },
  all: { borderRadius: 12 },
  years: { flexShrink: 1 },
});
