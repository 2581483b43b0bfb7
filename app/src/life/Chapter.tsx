import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { placeIn } from '@core/homes';
import type { Avatar, Homes, Memory } from '@core/records';
import { useJournal } from '@/journal/store';
import { useMemoriesIn } from '@/journal/useRead';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { avatarRole } from '@/world/chapter/company';
import type { Signpost } from '@/world/chapter/plan';
import { stopAt } from '@/world/chapter/readings';
import { readableByMonth } from '@/world/chapter/signposts';
import { ActivitySheet } from './ActivitySheet';
import { ChapterNotes } from './ChapterNotes';
import { MemoryListSheet } from './MemoryListSheet';
import { MonthBar } from './MonthBar';
import { signpostHeading } from './signpostWords';
import { Caption } from './stage/Caption';
import { Targets, type Taps } from './stage/Targets';
import { Curtain } from './stage/Curtain';
import { Stage } from './stage/Stage';
import type { StageSize } from './stage/stageSize';
import { useMoment } from './stage/useMoment';
import { StageHeader } from './StageHeader';
import { useChapterWalk, type ChapterWalk } from './useChapterWalk';

const NONE: Memory[] = [];

/** The open dialog: the activities, the year's memories, or those of one signpost. */
type Opened = 'activities' | 'year' | Set<string>;

function WalkedMonths({
  chapter,
  counts,
}: {
  chapter: ChapterWalk;
  counts: number[];
}): ReactElement {
  const { walk, clock, jumpTo, stepMonth } = chapter;
  const changes = walk.stops.filter(({ month }, at) => month !== walk.stops[at - 1]?.month);
  const time = useMoment(
    clock,
    changes.map(({ from }) => from),
  );
  return (
    <MonthBar counts={counts} month={stopAt(walk, time).month} onJump={jumpTo} onStep={stepMonth} />
  );
}

interface Props {
  year: number;
  avatar: Avatar;
  homes: Homes;
  size: StageSize;
  /** False for a neighbouring page, which waits as a still. */
  viewed: boolean;
}

export const Chapter = memo(function Chapter({
  year,
  avatar,
  homes,
  size,
  viewed,
}: Props): ReactElement {
  const focused = useIsFocused();
  const today = useToday();
  const people = useJournal((state) => state.people);
  const memories = useMemoriesIn(String(year));
  const [paused, setPaused] = useState(false);
  const [opened, setOpened] = useState<Opened>();

  const months = useMemo(() => readableByMonth(memories ?? NONE), [memories]);
  const readable = useMemo(() => months.flat(), [months]);
  const story = useMemo(
    () => ({ year, today, people, memories: readable }),
    [year, today, people, readable],
  );
  const place = placeIn(homes, year);
  const chapter = useChapterWalk({
    story,
    avatar: useMemo(() => avatarRole(avatar, year), [avatar, year]),
    place,
    width: size.width,
    playing: viewed && focused && !paused && !opened && !!memories,
  });

  const close = (): void => setOpened(undefined);
  const listYear = useCallback(() => setOpened('year'), []);
  const open = useCallback(({ memories: behind }: Signpost) => {
    if (behind.length === 1) goTo('Memory', { id: behind[0]!.id });
    else setOpened(new Set(behind.map(({ id }) => id)));
  }, []);
  const taps = useMemo<Taps>(
    () => ({
      onSignpost: open,
      onWalker: ({ id, name }) => name !== null && goTo('Person', { id }),
    }),
    [open],
  );
  const listed = opened instanceof Set ? readable.filter(({ id }) => opened.has(id)) : readable;
  // The list that one comes back to may have lost its last memory.
  if (opened && opened !== 'activities' && listed.length === 0) setOpened(undefined);

  // Keeps a browser's Tab key off a neighbouring page, without restyling its whole stage.
  const reach = { inert: !viewed } as ViewProps;

  return (
    <ScrollView
      tabIndex={-1}
      testID={viewed ? `chapter-${year}` : undefined}
      showsVerticalScrollIndicator={false}>
      <Stage walk={chapter.walk} place={place} size={size} year={year} clock={chapter.clock}>
        {viewed && <Caption walk={chapter.walk} onOpen={open} />}
        {viewed && <Targets walk={chapter.walk} taps={taps} />}
        <Curtain {...chapter.curtain} />
      </Stage>
      <View style={styles.header} {...reach}>
        <StageHeader
          year={year}
          paused={paused}
          onPause={setPaused}
          onStep={chapter.step}
          onActivities={() => setOpened('activities')}
        />
      </View>
      <View {...reach}>
        <WalkedMonths chapter={chapter} counts={months.map(({ length }) => length)} />
        <ChapterNotes
          year={year}
          memories={memories}
          readableCount={readable.length}
          viewed={viewed}
          onList={listYear}
        />
      </View>

      {focused && opened === 'activities' && (
        <ActivitySheet
          company={chapter.company}
          onDismiss={close}
          onStart={(activity) => {
            close();
            setPaused(false);
            chapter.start(activity);
          }}
        />
      )}
      {focused && opened && opened !== 'activities' && listed.length > 0 && (
        <MemoryListSheet
          title={
            opened === 'year'
              ? t('life.memoriesOf', { year })
              : signpostHeading({ kind: 'group', memories: listed })
          }
          memories={listed}
          onDismiss={close}
        />
      )}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 4,
    left: 8,
    right: 4,
    pointerEvents: 'box-none',
  },
});
