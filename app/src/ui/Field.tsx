import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { ErrorText } from './ErrorText';

type Props = Omit<TextInputProps, 'label' | 'error'> & {
  label: string;
  error?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
};

/** A labelled text field with its error beside it. */
export function Field({ label, error, containerStyle, ...rest }: Props): ReactElement {
  return (
    <View style={[styles.field, containerStyle]}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        {...rest}
      />
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
