import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useJournalTheme } from '@/ui/theme';

export function RecapCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.elevation.level1 }]}>
      {title && (
        <Text role="heading" aria-level={2} variant="titleMedium">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 16, gap: 8, borderRadius: 18, boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)' },
});
