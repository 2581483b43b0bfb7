import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { termsOf, type Searchable } from '@core/search';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { ResultCard } from './ResultCard';
import { useResults } from './useResults';

/** While keys are still coming, only as many results are drawn as show above a keyboard. */
const SHOWN_WHILE_TYPING = 4;
const TYPING_PAUSE_MS = 200;

const byPosition = (_: Searchable, at: number): string => String(at);

export function Results({ query, year }: { query: string; year: number | null }): ReactElement {
  const terms = useMemo(() => termsOf(query), [query]);
  const results = useResults(terms, year);
  const list = useRef<FlatList<Searchable>>(null);
  const scrolled = useRef(false);
  const [pausedAt, setPausedAt] = useState<string[]>();
  const loaded = results !== undefined;
  useEffect(() => {
    if (!loaded) return;
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
    const timer = setTimeout(() => setPausedAt(terms), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [terms, year, loaded]);

  if (terms.length === 0) {
    return <EmptyState title={t('search.startTitle')} message={t('search.startMessage')} />;
  }
  if (!results)
    return <ActivityIndicator aria-label={t('search.reading')} style={styles.reading} />;
  return (
    <>
      <Hint testID="result-count" role="status" aria-live="polite" style={styles.count}>
        {t('common.memories', { count: results.length })}
      </Hint>
      <FlatList
        ref={list}
        data={pausedAt === terms ? results : results.slice(0, SHOWN_WHILE_TYPING)}
        renderItem={({ item }) => <ResultCard memory={item.memory} terms={terms} />}
        keyExtractor={byPosition}
        initialNumToRender={SHOWN_WHILE_TYPING}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            title={t('search.noneTitle')}
            message={year ? t('search.noneInYear', { year }) : t('search.noneMessage')}
          />
        }
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reading: { padding: 32 },
  count: { paddingHorizontal: 18, paddingVertical: 4 },
  list: { padding: 18, paddingTop: 4, gap: 14 },
});
