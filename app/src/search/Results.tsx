import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Memory } from '@core/records';
import { termsOf } from '@core/search';
import { useLatest } from '@/async/useLatest';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { Hint } from '@/ui/Hint';
import { RowGap } from '@/ui/RowGap';
import { ResultCard } from './ResultCard';
import { useResults, type Found } from './useResults';

/** While keys are still coming, only as many results are drawn as show above a keyboard. */
const SHOWN_WHILE_TYPING = 4;
const TYPING_PAUSE_MS = 200;
const PAGE = 20;

const byPosition = (_: Memory, at: number): string => String(at);

interface ListProps {
  found: Found;
  year: number | null;
  onEndReached: () => void;
}

/** Drawn for each answer, and not for the keystroke that asks for it. */
const ResultList = memo(function ResultList({
  found,
  year,
  onEndReached,
}: ListProps): ReactElement {
  const { terms, count, memories } = found;
  const list = useRef<FlatList<Memory>>(null);
  const scrolled = useRef(false);
  useEffect(() => {
    if (scrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms, year]);
  return (
    <>
      <Hint testID="result-count" role="status" aria-live="polite" style={styles.count}>
        {t('common.memories', { count })}
      </Hint>
      <FlatList
        ref={list}
        data={memories}
        renderItem={({ item }) => <ResultCard memory={item} terms={terms} />}
        keyExtractor={byPosition}
        initialNumToRender={SHOWN_WHILE_TYPING}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={RowGap}
        ListEmptyComponent={
          <EmptyState
            title={t('search.noneTitle')}
            message={year ? t('search.noneInYear', { year }) : t('search.noneMessage')}
          />
        }
        onEndReached={onEndReached}
        onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      />
    </>
  );
});

export function Results({ query, year }: { query: string; year: number | null }): ReactElement {
  const terms = useMemo(() => termsOf(query), [query]);
  const [paged, setPaged] = useState<{ terms: string[]; most: number }>();
  const most = paged?.terms === terms ? paged.most : SHOWN_WHILE_TYPING;
  const found = useResults(terms, year, most);
  const loaded = found !== undefined;
  useEffect(() => {
    if (!loaded) return;
    const timer = setTimeout(() => setPaged({ terms, most: PAGE }), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [terms, year, loaded]);
  const showMore = useLatest(() => {
    if (most >= PAGE && found?.memories.length === most) setPaged({ terms, most: most + PAGE });
  });

  if (terms.length === 0) {
    return <EmptyState title={t('search.startTitle')} message={t('search.startMessage')} />;
  }
  if (!found) return <Hint style={styles.count}>{t('search.reading')}</Hint>;
  return <ResultList found={found} year={year} onEndReached={showMore} />;
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: 18, paddingVertical: 4 },
  list: { padding: 18, paddingTop: 4 },
});
