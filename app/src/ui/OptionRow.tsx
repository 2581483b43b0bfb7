import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Switch, Text } from 'react-native-paper';
import { Hint } from './Hint';
import { useJournalTheme } from './theme';

interface Props {
  title: string;
  description?: string;
  /** Goes on the description. */
  testID?: string;
  icon?: string;
  /** Makes the row a switch. */
  on?: boolean;
  onPress?: () => void;
  destructive?: boolean;
}

/** A flat row: title, description, and a switch or an icon. */
export function OptionRow({
  title,
  description,
  testID,
  icon,
  on,
  onPress,
  destructive,
}: Props): ReactElement {
  const { colors } = useJournalTheme();
  const words = (
    <View style={styles.words}>
      <Text variant="bodyLarge" style={destructive && { color: colors.error }}>
        {title}
      </Text>
      {description ? <Hint testID={testID}>{description}</Hint> : null}
    </View>
  );
  if (on !== undefined) {
    return (
      <Pressable accessible={false} tabIndex={-1} style={styles.row} onPress={onPress}>
        {words}
        <Pressable accessible={false} tabIndex={-1}>
          <Switch aria-label={title} value={on} onValueChange={onPress} />
        </Pressable>
      </Pressable>
    );
  }
  const content = (
    <>
      {words}
      {icon && <Icon source={icon} size={24} color={colors.onSurfaceVariant} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={description}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      onPress={onPress}>
      {content}
    </Pressable>
  );
}

export function SectionHeading({ children }: { children: string }): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="titleSmall"
      style={[styles.heading, { color: colors.primary }]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  words: { flex: 1 },
  heading: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 4 },
});
