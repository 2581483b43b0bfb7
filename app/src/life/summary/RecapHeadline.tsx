import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { Icon } from 'react-native-paper';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import { bodyOf } from './recapWords';
import { useRecap, type YearRecap } from './useRecap';

/** Longer titles are set smaller, so that the plate leaves most of the sky free. */
const sizeFor = ({ length }: string): number => (length <= 20 ? 28 : length <= 56 ? 22 : 19);
const LARGEST_GROWTH = 1.2;

function Plate({ year, recap }: { year: number; recap?: YearRecap }): ReactElement {
  const { colors } = useJournalTheme();
  const title = recap?.title ?? String(year);
  return (
    <Pressable
      role="button"
      testID={recap ? 'chapter-summary' : undefined}
      aria-label={t('summary.open', { title: recap?.text ?? title })}
      style={({ pressed }) => [
        styles.plate,
        { backgroundColor: colors.sceneShade },
        pressed && styles.pressed,
      ]}
      onPress={() => goTo('Recap', { year })}>
      <PixelText
        size={sizeFor(title)}
        numberOfLines={4}
        maxFontSizeMultiplier={LARGEST_GROWTH}
        style={[styles.title, { color: colors.onScene }]}>
        {title}
      </PixelText>
      <Icon source="chevron-right" size={20} color={colors.onScene} />
      {recap && <Text style={styles.folded}>{`\n${bodyOf(recap, recap.aiText).join('\n')}`}</Text>}
    </Pressable>
  );
}

function ViewedPlate({ year }: { year: number }): ReactElement {
  return <Plate year={year} recap={useRecap(year, { viewed: true })} />;
}

interface Props {
  year: number;
  /** False on a neighbouring page, which shows its year and reads nothing. */
  viewed?: boolean;
}

/** The year and its headline, on a plate that can be read against any sky. It opens the recap. */
export function RecapHeadline({ year, viewed = true }: Props): ReactElement {
  return viewed ? <ViewedPlate year={year} /> : <Plate year={year} />;
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    minHeight: 44,
    paddingVertical: 4,
    paddingLeft: 10,
    paddingRight: 2,
    borderRadius: 8,
  },
  pressed: { opacity: 0.7 },
  // The year leads, whatever the headline's script.
  title: { flexShrink: 1, writingDirection: 'ltr' },
  folded: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
