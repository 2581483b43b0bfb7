import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';
import { Hint } from '../Hint';
import { useJournalTheme } from '../theme';

export const PROBLEM_ICONS = {
  missing: 'image-off-outline',
  'no-access': 'lock-outline',
  offline: 'cloud-off-outline',
};

interface Props {
  icon: string;
  text?: string;
  onPress?: () => void;
}

/** Fills the place of media that is not showing. */
export function MediaPlaceholder({ icon, text, onPress }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const style = [styles.placeholder, { backgroundColor: colors.surfaceVariant }];
  const content = (
    <>
      <Icon source={icon} size={28} color={colors.onSurfaceVariant} />
      {text ? <Hint style={styles.text}>{text}</Hint> : null}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={text}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      onPress={onPress}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 8,
    borderRadius: 12,
  },
  text: { textAlign: 'center' },
  pressed: { opacity: 0.7 },
});
