// The whole screen as a stage: an episode's walk below, its cards in the sky, and the controls.
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { yearOf, type Day } from '@core/days';
import { useClock } from '@/platform/clock';
import { KeepAwake } from '@/platform/display/keepAwake';
import { t } from '@/strings';
import { formatDay } from '@/ui/dates';
import { useJournalTheme } from '@/ui/theme';
import type { Slide } from '@/world/chapter/episodes';
import { Curtain } from '../stage/Curtain';
import { MemorialStars } from '../stage/MemorialStars';
import { Stage } from '../stage/Stage';
import { stageFilling, type StageSize } from '../stage/stageSize';
import { Controls } from './Controls';
import { Dissolve } from './Dissolve';
import { EventPlate } from './EventPlate';
import { MemorySlide } from './MemorySlide';
import { useIsRoomy } from './Plate';
import { Progress } from './Progress';
import { SkyCard } from './SkyCard';
import { cueOf, useSlides } from './useSlides';

/** Art pixels at the bottom that belong to the walkers, and where there is room to their signposts. */
const WALK_HEIGHT = { roomy: 68, tight: 44 };

interface Props {
  slides: Slide[];
  /** False while the slides lack their memories. */
  isReady: boolean;
  /** The episode starts again whenever this changes. */
  showing: number;
  /** Every year of a show that has more than this one episode, for Next and Previous to reach. */
  years?: readonly number[];
  /** Asks for the episode that begins with this one of the `years`. */
  onShow: (index: number) => void;
  titleOf: (slide: Slide) => ReactNode;
  endingOf: (replay: () => void) => ReactNode;
  dateOf?: (day: Day) => string;
  /** For a show that the user did not go looking for. */
  foldsHeavy?: boolean;
}

function Episode(props: Props & { size: StageSize }): ReactElement {
  const { slides, isReady, showing, years = [], onShow, size, dateOf = formatDay } = props;
  const { colors } = useJournalTheme();
  const { top } = useSafeAreaInsets();
  const walkHeight = WALK_HEIGHT[useIsRoomy() ? 'roomy' : 'tight'];
  const [paused, setPaused] = useState(false);
  // A memory that has been unfolded plays its recording while the walk waits.
  const [unfolded, setUnfolded] = useState<Slide>();
  const foreground = useClock((device) => device.foreground);
  const isWatched = useIsFocused() && foreground;
  const placeOf = ({ day }: Slide): number => years.indexOf(yearOf(day));
  const { walk, clock, index, closedAt, isSlideShow, turn, skipToEnd } = useSlides({
    slides,
    showing,
    size,
    paused,
    playing: isWatched && !paused && isReady,
    onEnd: () => onShow(placeOf(slides.at(-1)!) + 1),
  });
  const slide = slides[index]!;
  const { card, backdrop, told } = slide;
  const year = yearOf(slide.day);
  const isOver = card === 'today';
  // Unwritten years share one card, whose number turns.
  const showsYear = card === 'title' || !!slide.isUnwritten;

  const turnsSlides = isSlideShow || years.length < 2;
  function skip(direction: 1 | -1): void {
    if (turnsSlides && turn(direction)) return;
    const next = placeOf(slide) + direction;
    if (direction > 0 && next >= years.length) skipToEnd();
    else onShow(Math.max(0, next));
  }
  const pause = (wanted: boolean): void => {
    setUnfolded(undefined);
    setPaused(wanted);
  };

  function contentOf(): ReactNode {
    if (card === 'title') return props.titleOf(slide);
    if (isOver) return props.endingOf(() => (pause(false), onShow(0)));
    if (!told) return <EventPlate slide={slide} />;
    return (
      <MemorySlide
        told={told}
        thread={slide.thread}
        date={dateOf(slide.day)}
        playing={isWatched && (!paused || unfolded === slide)}
        onUnfold={props.foldsHeavy ? () => (setPaused(true), setUnfolded(slide)) : undefined}
      />
    );
  }

  const ofYear = years.length < 2 ? slides : slides.filter(({ day }) => yearOf(day) === year);
  const share = (ofYear.indexOf(slide) + 1) / ofYear.length;
  // The slide at which the place has just changed, or is about to.
  const change = [index, index + 1].find(
    (at) => slides[at] && slides[at - 1] && slides[at].backdrop !== slides[at - 1]!.backdrop,
  );
  return (
    <>
      {isWatched && !paused && !isOver && <KeepAwake />}
      <Stage isScreenWalk walk={walk} size={size} clock={clock} {...backdrop}>
        {change && (
          <Dissolve
            walk={walk}
            from={slides[change - 1]!.backdrop}
            at={cueOf(walk.stops[change]!)}
          />
        )}
        <Curtain opens closedAt={closedAt} />
        {!isReady && !paused && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sceneInk }]} />
        )}
      </Stage>
      <View style={[styles.overlay, { top: top + 8 }]}>
        <Progress
          done={Math.max(0, placeOf(slide)) + share}
          count={Math.max(1, years.length)}
          label={String(year)}
        />
        <Controls
          year={showsYear || card === 'moving' || isOver ? null : year}
          paused={paused}
          canGoOn={!isOver && (isReady || !turnsSlides)}
          onPause={pause}
          onSkip={skip}
        />
        <View>
          <View style={styles.stars}>
            <MemorialStars walk={walk} clock={clock} />
          </View>
        </View>
        <View aria-live={slide.stayMs > 0 || paused ? 'polite' : 'off'} style={styles.cards}>
          <SkyCard key={`${showing} ${showsYear || index}`} slide={slide} size={size}>
            {contentOf()}
          </SkyCard>
        </View>
        <Pressable
          role="button"
          aria-label={t('play.skipAhead')}
          disabled={isOver || !isReady}
          style={{ height: walkHeight * size.scale }}
          onPress={() => turn(1) || onShow(placeOf(slide) + 1)}
        />
      </View>
    </>
  );
}

export function Show(props: Props): ReactElement {
  const { colors } = useJournalTheme();
  const [box, setBox] = useState<{ width: number; height: number }>();
  const size = useMemo(() => box && stageFilling(box.width, box.height), [box]);
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.sceneInk }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}>
      {useIsFocused() && <StatusBar style="light" />}
      {size && <Episode {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  stars: { position: 'absolute', left: 0, right: 0 },
  cards: { flex: 1 },
});
