import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useJournalTheme } from './theme';

/** Secondary text. */
export function Hint({ style, ...rest }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...rest} />
  );
}
