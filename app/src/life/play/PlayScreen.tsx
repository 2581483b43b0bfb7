import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBar } from 'expo-status-bar';
import { yearOf } from '@core/days';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { useJournalTheme } from '@/ui/theme';
import { episodesOf } from '@/world/chapter/episodes';
import { stageFilling } from '../stage/stageSize';
import { useChapterYears } from '../useChapterYears';
import { EpisodeView } from './EpisodeView';

export function PlayScreen(): ReactElement {
  const { colors } = useJournalTheme();
  const avatar = useJournal((state) => state.avatar);
  const homes = useJournal((state) => state.homes);
  const { months } = useJournal((state) => state.overview);
  const years = useChapterYears();
  const thisYear = yearOf(useToday());
  const episodes = useMemo(() => {
    const written = [...months].flatMap(([month, { count }]) => (count > 0 ? yearOf(month) : []));
    return homes ? episodesOf(years, new Set(written), homes, thisYear) : [];
  }, [years, months, homes, thisYear]);

  // Each showing is counted, so that going to the present episode starts it again.
  const [showing, setShowing] = useState({ index: 0, count: 0 });
  const [paused, setPaused] = useState(false);
  const [box, setBox] = useState<{ width: number; height: number }>();
  const size = useMemo(() => box && stageFilling(box.width, box.height), [box]);
  const index = Math.min(showing.index, episodes.length - 1);
  const episode = episodes[index];

  return (
    <View
      style={[styles.screen, { backgroundColor: colors.sceneInk }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}>
      <StatusBar style="light" />
      {size && avatar && episode && (
        <EpisodeView
          episode={episode}
          showing={showing.count}
          position={{ index, count: episodes.length }}
          avatar={avatar}
          size={size}
          paused={paused}
          onPause={setPaused}
          onShow={(next) => setShowing({ index: next, count: showing.count + 1 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
