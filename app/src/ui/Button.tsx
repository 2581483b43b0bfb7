import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { haptics } from '@/platform/haptics';

/** Paper's button at a thumb's height. A main one, `contained`, also gives a haptic. */
export function Button({
  onPress,
  contentStyle,
  style,
  ...rest
}: Omit<ButtonProps, 'children'> & { children: string }): ReactElement {
  return (
    <PaperButton
      accessibilityLabel={rest.children}
      style={[styles.button, style]}
      contentStyle={[styles.content, contentStyle]}
      onPress={(event) => {
        if (rest.mode === 'contained') haptics.tap();
        onPress?.(event);
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 22, maxWidth: '100%' },
  content: { minHeight: 44 },
});
