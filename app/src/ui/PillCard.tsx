import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useJournalTheme } from './theme';

interface Props {
  pill: string;
  tint?: 'amberTint' | 'friendTint';
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
}

/** A card with a pill across its top edge. */
export function PillCard({ pill, tint, onPress, testID, children }: Props): ReactElement {
  const { colors, fonts } = useJournalTheme();
  const content = (
    <>
      <Text
        style={[
          fonts.labelLarge,
          styles.pill,
          {
            color: colors.onPrimaryContainer,
            backgroundColor: colors.primaryContainer,
            borderColor: colors.primary,
          },
        ]}>
        {pill}
      </Text>
      <View
        style={[styles.card, { backgroundColor: tint ? colors[tint] : colors.elevation.level1 }]}>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View testID={testID}>{content}</View>;
  return (
    <Pressable
      role="button"
      testID={testID}
      style={({ pressed }) => pressed && styles.pressed}
      onPress={onPress}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    zIndex: 1,
    marginBottom: -11,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
  },
  card: {
    padding: 16,
    paddingTop: 20,
    gap: 4,
    borderRadius: 18,
    boxShadow: '0 1px 2px rgba(0, 0, 0, 0.2)',
  },
  pressed: { opacity: 0.7 },
});
