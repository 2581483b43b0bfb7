import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ErrorText } from '@/ui/ErrorText';
import { Hint } from '@/ui/Hint';

interface Props {
  title: string;
  detail?: string;
  error?: string | null;
  /** Buttons, which move below the words where both do not fit. */
  children?: ReactNode;
}

export function Row({ title, detail, error, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={styles.words}>
        <Text variant="bodyLarge" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {detail ? <Hint>{detail}</Hint> : null}
        <ErrorText>{error}</ErrorText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, minHeight: 48 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  title: { writingDirection: 'ltr' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    marginLeft: 'auto',
    maxWidth: '100%',
  },
});
