import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useJournalTheme } from './theme';

export function ErrorText({ children }: { children?: string | null }): ReactElement | null {
  const { colors } = useJournalTheme();
  if (!children) return null;
  return (
    <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
      {children}
    </Text>
  );
}
