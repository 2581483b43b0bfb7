import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';

export const YEAR_SIZE = 88;
const ROOMY_HEIGHT = 700;
const TIGHT_SHARE = 0.75;

/** Whether the screen has sky to spare for large lettering and pictures. */
export const useIsRoomy = (): boolean => useWindowDimensions().height >= ROOMY_HEIGHT;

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
  const share = useIsRoomy() ? 1 : TIGHT_SHARE;
  const ink = [styles.centred, { color: colors.onScene }];
  return (
    <View style={[styles.plate, { backgroundColor: colors.sceneInk, borderColor: colors.onScene }]}>
      <PixelText role="heading" size={size * share} style={ink}>
        {title}
      </PixelText>
      {subtitle ? (
        <PixelText size={28 * share} style={ink}>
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
    minWidth: 260,
    paddingHorizontal: 20,
    paddingVertical: 16,
    gap: 6,
    borderWidth: 3,
    borderRadius: 10,
  },
  centred: { textAlign: 'center' },
});
