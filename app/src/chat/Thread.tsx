import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { fileOf } from '@core/entries';
import { hatIn } from '@core/hats';
import type { ChatMessage } from '@core/records';
import { personThumbnail } from '@/avatar/thumbnails';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { t } from '@/strings';
import { EmptyState } from '@/ui/EmptyState';
import { useJournalTheme } from '@/ui/theme';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import { readThread } from './askPast';

function Bubble({ message: { role, text, year } }: { message: ChatMessage }): ReactElement {
  const { colors } = useJournalTheme();
  const avatar = useJournal((state) => state.avatar);
  const mine = role === 'user';
  return (
    <View
      testID={`chat-${role}`}
      accessible
      accessibilityHint={t(mine ? 'chat.you' : 'chat.past', { year })}
      style={[styles.turn, mine && styles.mine]}>
      {!mine && avatar && (
        <Picture
          pixels={personThumbnail(avatar.look, 'hat', hatIn(avatar, year))}
          scale={nearestScale(2)}
        />
      )}
      <Text
        variant="bodyLarge"
        selectable
        style={[
          styles.bubble,
          { backgroundColor: mine ? colors.primaryContainer : colors.elevation.level4 },
        ]}>
        {text}
      </Text>
    </View>
  );
}

export function Thread({ year }: { year: number }): ReactElement {
  const version = useJournal((state) => state.index[fileOf('chat', String(year))]?.stamp);
  const messages = useRead(String(year), version, async (journal) =>
    (await readThread(journal, year)).reverse(),
  );
  const empty = messages?.length === 0;
  return (
    <FlatList
      inverted={!empty}
      tabIndex={0}
      aria-live="polite"
      data={messages}
      renderItem={({ item }) => <Bubble message={item} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
      ListEmptyComponent={
        empty ? (
          <EmptyState title={t('chat.emptyTitle', { year })} message={t('chat.emptyMessage')} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  thread: { padding: 16, gap: 12 },
  turn: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, maxWidth: '92%' },
  mine: { alignSelf: 'flex-end' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    overflow: 'hidden',
  },
});
