import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_PADDING } from './ChoiceGrid';

export function ChoicePage({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { padding: PAGE_PADDING, gap: 12 } });
