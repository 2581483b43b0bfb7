import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { haptics } from '@/platform/display/haptics';
import { useJournalTheme } from './theme';

interface Props {
  /** `contained` is a screen's main action, and also gives a haptic. */
  mode?: 'text' | 'outlined' | 'elevated' | 'contained-tonal' | 'contained';
  icon?: string;
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  textColor?: string;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  onPress: () => void;
  children: string;
}

/** A Material button. Paper's cuts its label short under large text, and its ripple delays a Save. */
export function Button({
  mode = 'text',
  icon,
  compact,
  loading,
  disabled,
  textColor,
  style,
  contentStyle,
  onPress,
  children,
}: Props): ReactElement {
  const { colors, mostTextGrowth } = useJournalTheme();
  const [fill, ink] = {
    text: [undefined, colors.primary],
    outlined: [undefined, colors.primary],
    elevated: [colors.elevation.level1, colors.primary],
    'contained-tonal': [colors.primaryContainer, colors.onPrimaryContainer],
    contained: [colors.primary, colors.onPrimary],
  }[mode] as [string | undefined, string];
  const color = disabled ? colors.onSurfaceDisabled : (textColor ?? ink);
  return (
    <Pressable
      role="button"
      aria-label={children}
      aria-busy={loading}
      disabled={disabled}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: fill && disabled ? colors.surfaceDisabled : fill },
        mode === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        style,
        pressed && styles.pressed,
      ]}
      onPress={() => {
        if (mode === 'contained') haptics.tap();
        onPress();
      }}>
      <View style={[styles.content, (compact || mode === 'text') && styles.compact, contentStyle]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon source={icon} size={18} color={color} />
        )}
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={mostTextGrowth}
          style={[styles.label, { color }]}>
          {children}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 22, maxWidth: '100%' },
  pressed: { opacity: 0.7 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: 56,
    minHeight: 44,
    paddingHorizontal: 20,
    paddingVertical: 4,
  },
  compact: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
});
