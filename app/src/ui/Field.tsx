import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { typingStyle } from '@/platform/display/quirks';
import { ErrorText } from './ErrorText';
import { Hint } from './Hint';
import { useJournalTheme } from './theme';

type Props = Omit<TextInputProps, 'label' | 'error'> & {
  label: string;
  error?: string | null;
  /** A button at the end of the field's row. */
  beside?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A text field with its error beside it. The label stands above, where it can grow and wrap. */
export function Field({
  label,
  error,
  beside,
  containerStyle,
  contentStyle,
  style,
  ...rest
}: Props): ReactElement {
  const { fonts } = useJournalTheme();
  return (
    <View style={[styles.field, containerStyle]}>
      <Hint aria-hidden variant="labelLarge">
        {label}
      </Hint>
      <View style={styles.row}>
        <TextInput
          mode="outlined"
          aria-label={label}
          error={Boolean(error)}
          outlineStyle={styles.outline}
          contentStyle={[typingStyle(rest.value), contentStyle]}
          style={[styles.input, { fontSize: fonts.bodyLarge.fontSize }, style]}
          {...rest}
        />
        {beside}
      </View>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: { flex: 1, minWidth: 0 },
  outline: { borderRadius: 12 },
});
