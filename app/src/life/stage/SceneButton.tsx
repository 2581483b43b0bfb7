import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  icon: string;
  label: string;
  disabled?: boolean;
  /** On a plate that is dark already. */
  bare?: boolean;
  onPress: () => void;
}

/** An icon button that lies over the scene, and hides less of it than its target covers. */
export function SceneButton({ icon, label, disabled, bare, onPress }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, (pressed || disabled) && styles.faded]}
      onPress={onPress}>
      <View style={[styles.face, !bare && { backgroundColor: colors.sceneShade }]}>
        <Icon source={icon} size={22} color={colors.onScene} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: 44, height: 44, padding: 4 },
  face: { flex: 1, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.45 },
});
