import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useYearStory } from '@/journal/yearStory';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';

interface Props {
  year: number;
  /** False on a neighbouring page, which is not yet read or sent for an AI summary. */
  viewed?: boolean;
  /** Called with true when the whole recap opens, and false when it closes. */
  onOpenChange?: (open: boolean) => void;
}

/** The year and its headline, on a plate that can be read against any sky. */
export function RecapHeadline({ year, viewed = true }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const thread = useYearStory(year)?.threads[0];
  return (
    <View
      testID={viewed ? 'chapter-summary' : undefined}
      style={[styles.plate, { backgroundColor: colors.sceneShade }]}>
      <PixelText role="heading" size={24} style={{ color: colors.onScene }}>
        {thread ? `${year}: ${thread.word}` : year}
      </PixelText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignSelf: 'flex-start', flexShrink: 1, padding: 8, borderRadius: 6 },
});
