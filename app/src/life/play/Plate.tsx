import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  title: string;
  size?: number;
  subtitle?: string | null;
  lines?: (string | false | null | undefined)[];
  children?: ReactNode;
}

/** A heading and a few lines on a dark board, which can be read against any sky. */
export function Plate({ title, size = 36, subtitle, lines = [], children }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const ink = [styles.centred, { color: colors.onScene }];
  return (
    <View style={[styles.plate, { backgroundColor: colors.sceneInk, borderColor: colors.onScene }]}>
      <PixelText role="heading" size={size} style={ink}>
        {title}
      </PixelText>
      {subtitle ? (
        <PixelText size={28} style={ink}>
          {subtitle}
        </PixelText>
      ) : null}
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="bodyLarge" style={ink}>
          {line}
        </Text>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    maxWidth: '100%',
    minWidth: 220,
    paddingHorizontal: 20,
    paddingVertical: 16,
    gap: 6,
    borderWidth: 3,
    borderRadius: 10,
  },
  centred: { textAlign: 'center' },
});
