import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Avatar } from '@core/records';
import { KeepAwake } from '@/platform/display/keepAwake';
import { t } from '@/strings';
import { goBack } from '@/ui/navigation';
import { useJournalTheme } from '@/ui/theme';
import type { Episode } from '@/world/chapter/episodes';
import { stopAt } from '@/world/chapter/readings';
import { Scene } from '@/world/render/Scene';
import { Curtain } from '../stage/Curtain';
import { SceneButton } from '../stage/SceneButton';
import { SceneTitle } from '../stage/SceneTitle';
import { Stage } from '../stage/Stage';
import type { StageSize } from '../stage/stageSize';
import { useMoment } from '../stage/useMoment';
import { useChapterSummary } from '../summary/useChapterSummary';
import { Progress } from './Progress';
import { SlideCard, yearsOf } from './SlideCard';
import { useEpisode } from './useEpisode';

/** Art pixels at the bottom that belong to the walkers. */
const WALK_HEIGHT = 54;
const TALL_SCREEN = 700;

interface Props {
  episode: Episode;
  showing: number;
  position: { index: number; count: number };
  avatar: Avatar;
  size: StageSize;
  paused: boolean;
  onPause: (paused: boolean) => void;
  onShow: (index: number) => void;
}

export function EpisodeView(props: Props): ReactElement {
  const { episode, showing, position, avatar, size, paused, onPause, onShow } = props;
  const { colors } = useJournalTheme();
  const { top } = useSafeAreaInsets();
  const playing = useIsFocused() && !paused;
  const { memories, slides, walk, clock, closedAt, skip } = useEpisode({
    episode,
    showing,
    avatar,
    width: size.width,
    playing,
    onLeave: (direction) => onShow(Math.max(0, position.index + direction)),
  });
  const summary = useChapterSummary(episode.year, memories, false);
  const time = useMoment(
    clock,
    walk.stops.map(({ from }) => from),
  );
  const stop = stopAt(walk, time);
  const slide = slides[walk.stops.indexOf(stop)]!;
  const isOver = slide.card === 'today';

  return (
    <>
      {playing && !isOver && <KeepAwake />}
      <Stage
        isScreenWalk
        year={episode.year}
        walk={walk}
        place={episode.place}
        size={size}
        clock={clock}>
        <Curtain opens closedAt={closedAt} />
        {playing && !memories && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sceneInk }]} />
        )}
      </Stage>
      <View style={[styles.overlay, { top: top + 8, bottom: WALK_HEIGHT * size.scale }]}>
        <Scene
          width={size.width - 8}
          height={2}
          scale={size.scale}
          clock={clock}
          style={styles.progress}>
          <Progress {...position} endAt={walk.endAt} label={yearsOf(episode)} />
        </Scene>
        <View style={styles.controls}>
          <SceneButton icon="close" label={t('common.close')} onPress={goBack} />
          <View style={styles.year}>
            {slide.card !== 'title' && <SceneTitle size={28}>{episode.year}</SceneTitle>}
          </View>
          <SceneButton icon="skip-previous" label={t('play.previous')} onPress={() => skip(-1)} />
          <SceneButton
            icon={paused ? 'play' : 'pause'}
            label={t(paused ? 'play.resume' : 'play.pause')}
            onPress={() => onPause(!paused)}
          />
          <SceneButton
            icon="skip-next"
            label={t('play.next')}
            disabled={isOver}
            onPress={() => skip(1)}
          />
        </View>
        <View aria-live="polite" style={styles.cards}>
          {memories && (
            <SlideCard
              key={`${showing} ${stop.from}`}
              slide={slide}
              episode={episode}
              summary={summary}
              scale={size.scale}
              hasHeadroom={size.height * size.scale >= TALL_SCREEN}
              onReplay={() => {
                onPause(false);
                onShow(0);
              }}
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0 },
  progress: { alignSelf: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  year: { flex: 1, alignItems: 'flex-start', paddingLeft: 4 },
  cards: { flex: 1 },
});
