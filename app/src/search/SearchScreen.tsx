import { memo, useCallback, useDeferredValue, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '@core/search';
import { typingStyle } from '@/platform/display/quirks';
import { t } from '@/strings';
import { IconAction } from '@/ui/IconAction';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { Results } from './Results';
import { useSearchableYears, YearFilter } from './YearFilter';

const ClearButton = memo(function ClearButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconAction icon="close" label={t('search.clear')} style={styles.clear} onPress={onPress} />
  );
});

/** Holds the query below the app bar, so that a keystroke draws nothing but the field and results. */
function Search(): ReactElement {
  const { colors, fonts } = useJournalTheme();
  const input = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [chosenYear, setYear] = useState<number | null>(null);
  const years = useSearchableYears();
  // The filter goes with its year's last memory.
  if (chosenYear !== null && !years.includes(chosenYear)) setYear(null);
  const canClear = useDeferredValue(query !== '');
  const clear = useCallback(() => {
    setQuery('');
    input.current?.focus();
  }, []);
  return (
    <>
      <View style={[styles.box, { backgroundColor: colors.surfaceVariant }]}>
        <TextInput
          ref={input}
          autoFocus
          aria-label={t('search.label')}
          placeholder={t('search.label')}
          placeholderTextColor={colors.onSurfaceVariant}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          style={[
            styles.input,
            typingStyle(query),
            { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize },
          ]}
          onChangeText={setQuery}
        />
        {canClear ? <ClearButton onPress={clear} /> : null}
      </View>
      <YearFilter years={years} year={chosenYear} onChange={setYear} />
      <Results query={query} year={chosenYear} />
    </>
  );
}

export function SearchScreen(): ReactElement {
  return (
    <Screen title={t('search.title')}>
      <Search />
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: 16,
    marginTop: 12,
    marginBottom: 4,
    borderRadius: 24,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 20,
    paddingRight: 48,
    borderRadius: 24,
  },
  clear: { position: 'absolute', right: 0 },
});
