import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from './Hint';
import { PixelText } from './PixelText';

interface Props {
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <PixelText role="heading" aria-level={2} size={26} style={styles.centred}>
        {title}
      </PixelText>
      <Hint style={styles.centred}>{message}</Hint>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 12, padding: 24 },
  centred: { textAlign: 'center' },
});
