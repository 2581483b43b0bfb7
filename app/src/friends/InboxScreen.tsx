import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { excerpt } from '@core/text';
import { currentJournal } from '@/journal/store';
import { useMemory } from '@/journal/useRead';
import { t } from '@/strings';
import { showingActivity } from '@/ui/activity';
import { formatDay } from '@/ui/dates';
import { EmptyState } from '@/ui/EmptyState';
import { IconAction } from '@/ui/IconAction';
import { notifyError } from '@/ui/messages';
import { OfflineNotice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { FriendCodeSection } from './FriendCodeSection';
import { FriendRow } from './FriendRow';
import { Heading } from './Heading';
import { ownShares, SentRow, type OwnShare } from './SentRow';
import { OfferCard, ReceivedCard } from './ShareCards';
import { useCircle, type Circle } from './sync/circle';
import { syncFriends } from './sync/syncFriends';
import { useFreshNews } from './useFreshNews';
import { byName, nameOf } from './wording';

const TITLE_LENGTH = 40;

function SentMemory({ share, name }: { share: OwnShare; name: string }): ReactElement {
  const memory = useMemory(share.memoryId);
  const words = memory && excerpt(memory.title || memory.body, TITLE_LENGTH);
  const what = words || (memory ? formatDay(memory.date) : t('friends.aMemory'));
  return <SentRow share={share} name={name} title={t('friends.sentTo', { what, name })} />;
}

function rowsOf(circle: Circle): ReactElement[] {
  const names = new Map(circle.friends.map((friend) => [friend.userId, nameOf(friend)]));
  const people = (status: string): ReactElement[] =>
    circle.friends
      .filter((friend) => friend.status === status)
      .sort(byName)
      .map((friend) => <FriendRow key={friend.userId} friend={friend} />);
  const cards = (state: string, Card: typeof OfferCard): ReactElement[] =>
    circle.inbox
      .filter((share) => share.state === state)
      .map((share) => <Card key={share.id} share={share} name={names.get(share.fromUserId)!} />);
  const own = (isStuck: boolean): ReactElement[] =>
    ownShares(circle)
      .filter(({ state, queued }) => state !== 'skipped' && Boolean(queued?.problem) === isStuck)
      .map((share) => (
        <SentMemory key={share.id} share={share} name={names.get(share.toUserId)!} />
      ));

  const sections = {
    stuck: own(true),
    requests: people('pending_in'),
    received: [...cards('offered', OfferCard), ...cards('accepted', ReceivedCard)],
    friends: [...people('accepted'), ...people('pending_out')],
    sent: own(false),
  };
  return (Object.keys(sections) as (keyof typeof sections)[]).flatMap((name) =>
    sections[name].length === 0
      ? []
      : [<Heading key={name}>{t(`friends.sections.${name}`)}</Heading>, ...sections[name]],
  );
}

export function InboxScreen(): ReactElement {
  useFreshNews();
  const rows = rowsOf(useCircle());
  const refresh = (): void =>
    void showingActivity(() => syncFriends(currentJournal())).catch(notifyError);
  return (
    <Screen
      title={t('friends.title')}
      actions={<IconAction icon="refresh" label={t('friends.refresh')} onPress={refresh} />}>
      <FlatList
        data={rows}
        keyExtractor={(row) => row.key!}
        renderItem={({ item }) => item}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={OfflineNotice}
        ListEmptyComponent={
          <EmptyState title={t('friends.empty.title')} message={t('friends.empty.message')} />
        }
        ListFooterComponent={FriendCodeSection}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, paddingTop: 8, gap: 12 },
  footer: { margin: -16, marginTop: -8 },
});
