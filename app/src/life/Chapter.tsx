import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { placeIn } from '@core/homes';
import type { Avatar, Homes } from '@core/records';
import { useYearStory } from '@/journal/yearStory';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import { avatarRole } from '@/world/chapter/company';
import { MEMORY_SIGNPOST } from '@/world/motifs/signpost';
import { STAGE } from '@/world/places/place';
import { SIGNPOST_ROW } from '@/world/stage/signposts';
import { ActivitySheet } from './ActivitySheet';
import { Invitations } from './Invitations';
import { MemoryListSheet } from './MemoryListSheet';
import { signpostHeading } from './signpostWords';
import { Caption } from './stage/Caption';
import { Curtain } from './stage/Curtain';
import { MemorialStars } from './stage/MemorialStars';
import { SceneButton } from './stage/SceneButton';
import { SceneTitle } from './stage/SceneTitle';
import { Stage } from './stage/Stage';
import type { StageSize } from './stage/stageSize';
import { Targets, type Taps } from './stage/Targets';
import { RecapHeadline } from './summary/RecapHeadline';
import { useChapterWalk } from './useChapterWalk';
import { WalkControls } from './WalkControls';
import { YearSheet } from './YearSheet';

/** Art pixels from the foot of the stage to the top of a signpost. Words keep above them. */
const GROUND_HEIGHT = STAGE.height - SIGNPOST_ROW + MEMORY_SIGNPOST.height;

/** The open dialog. A set holds the ids of one signpost's memories. */
type Opened = 'activities' | 'more' | 'memories' | Set<string>;

const openPerson = ({ id }: { id: string }): void => goTo('PersonPage', { id });

interface Props {
  year: number;
  avatar: Avatar;
  homes: Homes;
  size: StageSize;
  /** Points at the top of the sky that the row of years takes. */
  headroom: number;
  /** False for a neighbouring page, which waits as a still and reads nothing. */
  viewed: boolean;
}

export const Chapter = memo(function Chapter(props: Props): ReactElement {
  const { year, avatar, homes, size, headroom, viewed } = props;
  const focused = useIsFocused();
  const story = useYearStory(year, viewed);
  const [opened, setOpened] = useState<Opened>();
  const place = placeIn(homes, year);
  const role = useMemo(() => avatarRole(avatar, year), [avatar, year]);
  const chapter = useChapterWalk(
    { year, story, avatar: role, place, width: size.width },
    focused && !opened,
  );
  const { walk, clock } = chapter;

  const taps = useMemo<Taps>(
    () => ({
      onSignpost: ({ memories }) =>
        memories.length === 1
          ? goTo('Memory', { id: memories[0]!.id })
          : setOpened(new Set(memories.map(({ id }) => id))),
      onWalker: (walker) => (walker.name === null ? goTo('Avatar') : openPerson(walker)),
    }),
    [],
  );
  const close = (): void => setOpened(undefined);
  const isListing = opened === 'memories' || opened instanceof Set;
  const listed = (isListing ? (story?.memories ?? []) : [])
    .map(({ memory }) => memory)
    .filter(({ id }) => !(opened instanceof Set) || opened.has(id));
  // The list that one comes back to may have lost its last memory.
  if (isListing && listed.length === 0) close();

  return (
    <View testID={viewed ? `chapter-${year}` : undefined} style={styles.page}>
      <Stage
        {...{ walk, place, size, year, clock }}
        isScreenWalk={viewed && focused}
        waiting={!viewed}>
        {viewed && <Targets walk={walk} taps={taps} />}
        {story && <Curtain {...chapter.curtain} />}
      </Stage>
      <View style={[styles.sky, { top: headroom, bottom: GROUND_HEIGHT * size.scale }]}>
        {viewed ? (
          <ScrollView contentContainerStyle={styles.words}>
            <WalkControls chapter={chapter} story={story} />
            <View style={styles.header}>
              <View style={styles.headline}>
                <RecapHeadline year={year} viewed />
              </View>
              <SceneButton
                icon="party-popper"
                label={t('life.activities')}
                onPress={() => setOpened('activities')}
              />
              <SceneButton
                icon="dots-horizontal"
                label={t('life.more', { year })}
                onPress={() => setOpened('more')}
              />
            </View>
            {story && <Invitations year={year} isUnwritten={story.memories.length === 0} />}
            <MemorialStars walk={walk} clock={clock} onOpen={openPerson} />
            <Caption walk={walk} clock={clock} size={size} taps={taps} />
          </ScrollView>
        ) : (
          <View style={styles.cover}>
            <SceneTitle size={56}>{year}</SceneTitle>
          </View>
        )}
      </View>

      {focused && opened === 'activities' && (
        <ActivitySheet
          company={chapter.company()}
          onDismiss={close}
          onStart={(activity) => {
            close();
            chapter.start(activity);
          }}
        />
      )}
      {focused && opened === 'more' && (
        <YearSheet
          year={year}
          onList={story?.memories.length ? () => setOpened('memories') : undefined}
          onDismiss={close}
        />
      )}
      {focused && listed.length > 0 && (
        <MemoryListSheet
          title={
            opened === 'memories'
              ? t('life.memoriesOf', { year })
              : signpostHeading({ kind: 'group', memories: listed })
          }
          memories={listed}
          onDismiss={close}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end' },
  sky: { position: 'absolute', left: 0, right: 0 },
  words: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: 6,
    paddingLeft: 8,
    paddingRight: 4,
  },
  headline: { flex: 1, flexDirection: 'row' },
  cover: { alignItems: 'center', paddingTop: 48 },
});
