// Before a year is shown to someone: what it will show, and the chance to leave some of it out.
import { useState, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import type { ToldMemory } from '@core/story/story';
import { useYearStory } from '@/journal/yearStory';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatShortDay } from '@/ui/dates';
import { Hint } from '@/ui/Hint';
import { goTo, type ScreenProps } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { quotationOf } from '@/world/chapter/episodes';
import { contentsOf } from '../signpostWords';
import { Emblem } from './Emblems';

interface RowProps {
  told: ToldMemory;
  isTicked: boolean;
  onPress: () => void;
}

/** It holds all that the card will, so that nothing is shown unseen. */
function Row({ told, isTicked, onPress }: RowProps): ReactElement {
  const { colors } = useJournalTheme();
  const { date, title, mediaRefs } = told.memory;
  const words = [...new Set([title, quotationOf(told)])].filter(Boolean).join('\n');
  return (
    <Pressable
      role="checkbox"
      aria-checked={isTicked}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfaceVariant }]}
      onPress={onPress}>
      <Emblem told={told} />
      <View style={styles.words}>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {[formatShortDay(date), mediaRefs.length > 0 && contentsOf(told.memory)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {words ? (
          <UserText variant="bodyLarge" style={!isTicked && { color: colors.onSurfaceVariant }}>
            {words}
          </UserText>
        ) : null}
      </View>
      <Icon
        source={isTicked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={28}
        color={isTicked ? colors.primary : colors.onSurfaceVariant}
      />
    </Pressable>
  );
}

export function PlayListScreen({ route }: ScreenProps<'PlayList'>): ReactElement {
  const { year } = route.params;
  const today = useToday();
  const picks = useYearStory(year)?.picks.filter(({ memory }) => memory.date <= today);
  const [unticked, setUnticked] = useState<string[]>([]);
  const toggle = (id: string): void =>
    setUnticked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  const play = (): void =>
    goTo('Play', { year, ...(unticked.length > 0 && { without: unticked.join() }) });
  return (
    <Screen title={t('play.listTitle', { year })}>
      <FlatList
        data={picks}
        extraData={unticked}
        keyExtractor={({ memory }) => memory.id}
        ListHeaderComponent={
          picks && (
            <Hint style={styles.hint}>
              {t(picks.length > 0 ? 'play.listHint' : 'play.listEmpty')}
            </Hint>
          )
        }
        renderItem={({ item }) => (
          <Row
            told={item}
            isTicked={!unticked.includes(item.memory.id)}
            onPress={() => toggle(item.memory.id)}
          />
        )}
      />
      <Button mode="contained" icon="play" disabled={!picks} style={styles.play} onPress={play}>
        {t('play.listTitle', { year })}
      </Button>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { padding: 16, paddingBottom: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  play: { margin: 16 },
});
