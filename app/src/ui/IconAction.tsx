import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof IconButton>, 'accessibilityLabel'> & { label: string };

/** An icon button with a name and a target large enough for a thumb. */
export function IconAction({ label, style, ...rest }: Props): ReactElement {
  return (
    <IconButton accessibilityLabel={label} style={[styles.button, style as object]} {...rest} />
  );
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: 24, margin: 0 },
});
