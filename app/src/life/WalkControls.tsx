import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { monthNumberOf } from '@core/days';
import type { YearStory } from '@core/story/story';
import { t } from '@/strings';
import { useJournalTheme } from '@/ui/theme';
import { stopAt } from '@/world/chapter/readings';
import { MonthBar } from './MonthBar';
import { SceneButton } from './stage/SceneButton';
import { useMoment } from './stage/useMoment';
import type { ChapterWalk } from './useChapterWalk';

function Months({ chapter, story }: Props): ReactElement {
  const { walk, clock, jumpTo, stepMonth } = chapter;
  const counts = useMemo(() => {
    const months = Array<number>(12).fill(0);
    for (const { memory } of story?.memories ?? []) months[monthNumberOf(memory.date) - 1]!++;
    return months;
  }, [story]);
  const turns = walk.stops.filter(({ month }, at) => month !== walk.stops[at - 1]?.month);
  const time = useMoment(
    clock,
    turns.map(({ from }) => from),
  );
  const { month } = stopAt(walk, time);
  return <MonthBar counts={counts} month={month} onJump={jumpTo} onStep={stepMonth} />;
}

interface Props {
  chapter: ChapterWalk;
  story: YearStory | undefined;
}

/** Like a player's bar: pause, the months to jump by, and a step either way. */
export function WalkControls({ chapter, story }: Props): ReactElement {
  const { colors } = useJournalTheme();
  const reducedMotion = useReducedMotion();
  const { paused, setPaused, step } = chapter;
  return (
    <View style={[styles.bar, { backgroundColor: colors.sceneShade }]}>
      <SceneButton bare icon="chevron-left" label={t('life.previous')} onPress={() => step(-1)} />
      <Months chapter={chapter} story={story} />
      <SceneButton bare icon="chevron-right" label={t('life.next')} onPress={() => step(1)} />
      {!reducedMotion && (
        <SceneButton
          bare
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'life.resume' : 'life.pause')}
          onPress={() => setPaused(!paused)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: 8, borderRadius: 12 },
});
