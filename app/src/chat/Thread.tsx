import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { hatIn } from '@core/hats';
import { compareMemories } from '@core/memories';
import type { ChatMessage } from '@core/records';
import { personThumbnail } from '@/avatar/thumbnails';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { Button } from '@/ui/Button';
import { formatShortDay } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { confirm, notifyError } from '@/ui/messages';
import { goTo } from '@/ui/navigation';
import { RowGap, UNDER_HEADER } from '@/ui/RowGap';
import { useJournalTheme } from '@/ui/theme';
import { UserText } from '@/ui/UserText';
import { Picture } from '@/world/render/Picture';
import { nearestScale } from '@/world/render/scale';
import { eraseMessages, readMessages, type Turn } from './messages';

/** More would be a list, and no help in finding one. */
const MOST_SOURCES = 5;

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
      <UserText
        variant="bodyLarge"
        selectable
        style={[
          styles.bubble,
          { backgroundColor: mine ? colors.primaryContainer : colors.elevation.level4 },
        ]}>
        {text}
      </UserText>
    </View>
  );
}

function TurnRow({ turn: { message, sources } }: { turn: Turn }): ReactElement {
  return (
    <View>
      <Bubble message={message} />
      {sources.length > 0 && sources.length <= MOST_SOURCES && (
        <View style={styles.sources}>
          {[...sources].sort(compareMemories).map(({ id, date }) => (
            <Button key={id} onPress={() => goTo('Memory', { id })}>
              {formatShortDay(date)}
            </Button>
          ))}
        </View>
      )}
    </View>
  );
}

function ClearButton({ year }: { year: number }): ReactElement {
  const { journal } = useScope();
  async function clear(): Promise<void> {
    const isSure = await confirm({
      title: t('chat.clearTitle', { year }),
      message: t('chat.clearMessage'),
      action: t('chat.clearAction'),
      destructive: true,
    });
    if (isSure) await eraseMessages(journal, await readMessages(journal, year));
  }
  return (
    <Button icon="broom" style={styles.clear} onPress={() => clear().catch(notifyError)}>
      {t('chat.clear')}
    </Button>
  );
}

export function Thread({ year, turns }: { year: number; turns: Turn[] | undefined }): ReactElement {
  const empty = turns?.length === 0;
  return (
    <FlatList
      inverted={!empty}
      tabIndex={0}
      aria-live="polite"
      data={turns && [...turns].reverse()}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <TurnRow turn={item} />}
      ListHeaderComponent={turns?.length ? <ClearButton year={year} /> : null}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.thread}
      ItemSeparatorComponent={RowGap}
      ListHeaderComponentStyle={UNDER_HEADER}
      ListEmptyComponent={
        empty ? (
          <EmptyState title={t('chat.emptyTitle', { year })} message={t('chat.emptyMessage')} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  thread: { padding: 16 },
  turn: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, maxWidth: '92%' },
  sources: { flexDirection: 'row', flexWrap: 'wrap' },
  clear: { alignSelf: 'center' },
  mine: { alignSelf: 'flex-end' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
    overflow: 'hidden',
  },
});
