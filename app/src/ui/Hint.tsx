import type { ComponentProps, ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { useAppTheme } from './theme';

/** Secondary text. */
export function Hint({ style, ...rest }: ComponentProps<typeof Text>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...rest} />
  );
}
