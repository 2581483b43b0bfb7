import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatLongDay } from '@/ui/dates';
import { InBar } from '@/ui/InBar';
import { replaceWith } from '@/ui/navigation';
import { PixelText } from '@/ui/PixelText';
import { useJournalTheme } from '@/ui/theme';
import type { Episode, Slide } from '@/world/chapter/episodes';
import type { ActivityName } from '@/world/chapter/plan';
import type { ChapterSummary } from '../summary/useChapterSummary';
import { Balloons } from './Balloons';
import { MemorySlide } from './MemorySlide';

const RISE: CSSStyle<ViewStyle> = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 16 }] } },
  animationDuration: 450,
  animationTimingFunction: 'ease-out',
};

export const yearsOf = ({ firstYear, year }: Episode): string =>
  firstYear === year ? String(year) : t('play.years', { from: firstYear, to: year });

interface PlateProps {
  title: string;
  size?: number;
  lines: (string | false | undefined)[];
  children?: ReactNode;
}

function Plate({ title, size = 36, lines, children }: PlateProps): ReactElement {
  const { colors } = useJournalTheme();
  const ink = [styles.centred, { color: colors.onScene }];
  return (
    <View style={[styles.plate, { backgroundColor: colors.sceneInk, borderColor: colors.onScene }]}>
      <PixelText role="heading" size={size} style={ink}>
        {title}
      </PixelText>
      {lines.filter(Boolean).map((line, index) => (
        <Text key={index} variant="bodyLarge" style={ink}>
          {line}
        </Text>
      ))}
      {children}
    </View>
  );
}

function Today({ onReplay }: Pick<Props, 'onReplay'>): ReactElement {
  const { colors } = useJournalTheme();
  const today = useToday();
  const count = useJournal(({ overview }) =>
    [...overview.months.values()].reduce((sum, month) => sum + month.count, 0),
  );
  return (
    <Plate
      title={t('common.today')}
      size={64}
      lines={[formatLongDay(today), count > 0 ? t('play.soFar', { count }) : t('play.notBegun')]}>
      <View style={styles.actions}>
        <Button mode="contained" icon="plus" onPress={() => replaceWith('Daily')}>
          {t('play.addToday')}
        </Button>
        <Button icon="replay" textColor={colors.onScene} onPress={onReplay}>
          {t('play.again')}
        </Button>
      </View>
    </Plate>
  );
}

interface Props {
  slide: Slide;
  episode: Episode;
  summary: ChapterSummary | undefined;
  /** Points to an art pixel. */
  scale: number;
  /** Whether there is sky to spare above the card. */
  hasHeadroom: boolean;
  onReplay: () => void;
}

function Content({ slide, episode, summary, onReplay }: Props): ReactNode {
  const { firstYear, year, place, movesTo = place } = episode;
  switch (slide.card) {
    case 'title':
      return (
        <Plate
          title={yearsOf(episode)}
          size={firstYear === year ? 96 : 52}
          lines={[summary?.facts]}
        />
      );
    case 'memory':
      return <MemorySlide memory={slide.signpost!.memories[0]!} />;
    case 'activity':
      return (
        <Plate
          title={t(`life.activity.${slide.activity as ActivityName}`)}
          size={44}
          lines={[slide.company.map(({ name }) => name).join(' · ')]}
        />
      );
    case 'summary':
      return (
        <Plate
          title={t('play.summary', { year })}
          lines={[summary?.text, summary?.byAi && t('life.byAi')]}
        />
      );
    case 'moving':
      return (
        <Plate
          title={t('play.movingDay')}
          size={48}
          lines={[t('play.move', { at: t(`summary.at.${movesTo}`) })]}
        />
      );
    case 'today':
      return <Today onReplay={onReplay} />;
  }
}

/** The words that hang in the sky over the walk. */
export function SlideCard(props: Props): ReactElement {
  const reducedMotion = useReducedMotion();
  return (
    <ScrollView contentContainerStyle={styles.sky}>
      <Animated.View
        testID={`slide-${props.slide.card}`}
        style={[styles.card, !reducedMotion && RISE]}>
        {props.hasHeadroom && <Balloons slide={props.slide} scale={props.scale} />}
        <InBar>
          <Content {...props} />
        </InBar>
      </Animated.View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sky: { flexGrow: 1, paddingHorizontal: 24, paddingVertical: 8, justifyContent: 'center' },
  card: { alignItems: 'center' },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: 24,
    paddingVertical: 16,
    gap: 6,
    borderWidth: 3,
    borderRadius: 10,
  },
  centred: { textAlign: 'center' },
  actions: { alignItems: 'center', gap: 4, marginTop: 8 },
});
