import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { Memory } from '@core/records';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { MemoryCard } from '@/ui/MemoryCard';
import { RowGap } from '@/ui/RowGap';
import { Sheet } from '@/ui/Sheet';

interface Props {
  title: string;
  memories: readonly Memory[];
  onDismiss: () => void;
}

export function MemoryListSheet({ title, memories, onDismiss }: Props): ReactElement {
  return (
    <Sheet
      title={title}
      scroll={false}
      actions={<Button onPress={onDismiss}>{t('common.close')}</Button>}
      onDismiss={onDismiss}>
      <FlatList
        data={memories}
        initialNumToRender={6}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={RowGap}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MemoryCard memory={item} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 16, paddingBottom: 4 } });
