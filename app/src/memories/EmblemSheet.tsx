import type { ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { Text } from 'react-native-paper';
import type { Memory } from '@core/records';
import { readMemory } from '@core/story/reading';
import { MOTIFS } from '@core/story/vocabulary';
import { useScope } from '@/journal/scope';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { notifyError } from '@/ui/messages';
import { Sheet } from '@/ui/Sheet';
import { COLUMN_WIDTH, useJournalTheme } from '@/ui/theme';
import { Emblem } from './Emblem';
import { label } from './label';

/** Room for the longest word of a name, at ordinary text size. */
const NARROWEST_TILE = 76;
const AROUND_GRID = 72;

interface Props {
  memory: Memory;
  onDismiss: () => void;
}

/** Chooses a memory's emblem, and stores the choice. */
export function EmblemSheet({ memory, onDismiss }: Props): ReactElement {
  const { journal } = useScope();
  const { colors, textScale } = useJournalTheme();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH - 20) - AROUND_GRID;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_TILE * textScale * fontScale)));
  const shown = readMemory(memory, []).motif;

  function choose(motif: Memory['motif']): void {
    onDismiss();
    label(journal, memory.id, { motif }).catch(notifyError);
  }

  return (
    <Sheet
      title={t('memories.labels.chooseEmblem')}
      scroll={false}
      onDismiss={onDismiss}
      actions={
        <>
          {memory.motif && (
            <Button onPress={() => choose(null)}>{t('memories.labels.byWords')}</Button>
          )}
          <Button onPress={() => choose('none')}>{t('memories.labels.noEmblem')}</Button>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
        </>
      }>
      <FlatList
        key={columns}
        role="radiogroup"
        aria-label={t('memories.labels.chooseEmblem')}
        data={MOTIFS}
        numColumns={columns}
        initialNumToRender={7}
        keyExtractor={String}
        style={[styles.list, { borderColor: colors.outlineVariant }]}
        contentContainerStyle={styles.grid}
        renderItem={({ item: motif }) => (
          <Pressable
            role="radio"
            aria-checked={motif === shown}
            style={({ pressed }) => [
              styles.tile,
              { width: `${100 / columns}%` },
              (pressed || motif === shown) && { backgroundColor: colors.primaryContainer },
            ]}
            onPress={() => choose(motif)}>
            <Emblem motif={motif} />
            <Text variant="labelMedium" style={styles.name}>
              {t(`memories.motifs.${motif}`)}
            </Text>
          </Pressable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { borderTopWidth: 1, borderBottomWidth: 1 },
  grid: { paddingHorizontal: 16, paddingTop: 16 },
  tile: { alignItems: 'center', gap: 4, paddingVertical: 8, borderRadius: 12 },
  name: { textAlign: 'center' },
});
