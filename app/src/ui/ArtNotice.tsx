import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from './Button';
import { PixelText } from './PixelText';
import { useJournalTheme } from './theme';

interface Props {
  art: ReactNode;
  /** A small line over the title. */
  overline?: string;
  title: string;
  lines: (string | false)[];
  actions: { label: string; onPress: () => void }[];
  testID: string;
}

/** A notice of something good, with a picture from the pixel world. */
export function ArtNotice({ art, overline, title, lines, actions, testID }: Props): ReactElement {
  const { colors } = useJournalTheme();
  return (
    <View
      role="status"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors.amberTint }]}>
      <View style={styles.message}>
        {art}
        <View style={styles.words}>
          {overline && (
            <Text variant="labelLarge" style={{ color: colors.secondary }}>
              {overline}
            </Text>
          )}
          <PixelText size={28}>{title}</PixelText>
          {lines.filter(Boolean).map((line, at) => (
            <Text key={at} variant="bodyMedium">
              {line}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Button key={label} textColor={colors.secondary} onPress={onPress}>
            {label}
          </Button>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: 12 },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingBottom: 0 },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
  },
});
